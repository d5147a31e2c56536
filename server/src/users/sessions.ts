import { randomUUID } from 'node:crypto';
import type { Language, Tokens } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { daysAfter } from '../core/time';
import { issueAccessToken } from './accessTokens';

// A refresh token is a signed "sign-in, generation". A phone that lost an answer asks again with
// the same token and gets the same successor, so a weak signal never signs anyone out.
function readRefreshToken(ctx: Context, token: string) {
  const [signInId, generation] = ctx.keys.unseal('refresh', token)?.split('.') ?? [];
  return signInId ? { signInId, generation: Number(generation) } : undefined;
}

const tokensOf = async (ctx: Context, signInId: string, generation: number): Promise<Tokens> => ({
  accessToken: await issueAccessToken(ctx, signInId),
  refreshToken: ctx.keys.seal('refresh', `${signInId}.${generation}`),
});

export async function startSignIn(
  ctx: Context,
  person: { phone: string; language: Language; deviceKey?: string },
) {
  const signIn = await ctx.db.row<{ id: string; isNew: boolean }>(
    `with account as (
       insert into users (phone, language, created_at) values ($1, $2, $3)
       on conflict (phone) do update set phone = excluded.phone
       returning id, name, suspended_at
     ), carried_over as (
       update deletions set successor_id = (select id from account) where phone_hash = $5
     )
     insert into sign_ins (user_id, device_hash, refreshed_at)
     select id, $4, $3 from account where suspended_at is null
     returning id, (select name is null from account) as is_new`,
    [
      person.phone,
      person.language,
      ctx.clock.now(),
      ctx.keys.hash('device', person.deviceKey ?? randomUUID()),
      ctx.keys.hash('phone', person.phone),
    ],
  );
  if (!signIn) {
    throw new DomainError('account_suspended', { contact: ctx.operator.contact });
  }
  return { ...(await tokensOf(ctx, signIn.id, 1)), isNew: signIn.isNew };
}

async function explainEndedSession(ctx: Context, signInId?: string): Promise<DomainError> {
  const isSuspended = await ctx.db.run(
    'select from users where suspended_at is not null and $1 = any (suspended_sign_in_ids)',
    [signInId],
  );
  if (isSuspended) {
    return new DomainError('unauthorized', { isSuspended: true, contact: ctx.operator.contact });
  }
  // The phone that asked for the deletion may never have received the response.
  const isDeleted = await ctx.db.run(
    'select from deletions where not is_complete and $1 = any (sign_in_ids)',
    [signInId],
  );
  return new DomainError('unauthorized', isDeleted ? { isDeleted: true } : undefined);
}

export async function refreshSignIn(ctx: Context, refreshToken: string): Promise<Tokens> {
  const token = readRefreshToken(ctx, refreshToken);
  const isCurrent =
    token &&
    (await ctx.db.run(
      'update sign_ins set used_generation = $2, refreshed_at = $3 where id = $1 and used_generation <= $2',
      [token.signInId, token.generation, ctx.clock.now()],
    ));
  if (!isCurrent) {
    // A token that returns after its successor was used has been copied.
    await endSignIn(ctx, refreshToken);
    throw await explainEndedSession(ctx, token?.signInId);
  }
  return tokensOf(ctx, token.signInId, token.generation + 1);
}

/**
 * Deletes the sessions that match `condition` and takes offline each driver who has none left. It is
 * one statement, because a retry after a partial failure would find no session. A driver's last
 * position is often their home, so it is erased unless they still carry an order.
 */
const deleteSessions = (sql: Sql, condition: string, value: unknown) =>
  sql.run(
    `with deleted as (delete from sign_ins where ${condition} returning id, user_id)
     update drivers d set online = false, (lat, lng) = (
       select d.lat, d.lng where exists (select from orders_in_hand where driver_id = d.user_id)
     )
     where user_id in (select user_id from deleted) and not exists (
       select from sign_ins where user_id = d.user_id and id not in (select id from deleted)
     )`,
    [value],
  );

export async function endSignIn(ctx: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(ctx, refreshToken);
  if (!token) {
    return;
  }
  await deleteSessions(ctx.db, 'id = $1', token.signInId);
  ctx.events.closeSockets({ signInId: token.signInId });
}

export async function endAllSignIns(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await deleteSessions(tx, 'user_id = $1', userId);
  tx.afterCommit(() => ctx.events.closeSockets({ userId }));
}

export async function endIdleSignIns(ctx: Context): Promise<void> {
  const cutoff = daysAfter(ctx.clock.now(), -ctx.rules.idleSignInDays);
  await deleteSessions(ctx.db, 'refreshed_at < $1', cutoff);
}

export async function endedAmong(sql: Sql, signInIds: string[]): Promise<string[]> {
  const ended = await sql.rows<{ id: string }>(
    'select id from unnest($1::uuid[]) as open (id) where not exists (select from sign_ins where id = open.id)',
    [signInIds],
  );
  return ended.map(({ id }) => id);
}
