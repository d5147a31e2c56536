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
 * Takes offline the drivers among `userIds` who have no sign-in left. Their last position is often
 * their home, so it is erased unless they still carry an order.
 */
const setDriversOffline = (sql: Sql, userIds: string[]) =>
  sql.run(
    `update drivers d set online = false, (lat, lng) = (
       select d.lat, d.lng from orders where driver_id = d.user_id and closed_at is null
     )
     where user_id = any ($1) and not exists (select from sign_ins where user_id = d.user_id)`,
    [userIds],
  );

export async function endSignIn(ctx: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(ctx, refreshToken);
  if (!token) {
    return;
  }
  const ended = await ctx.db.row<{ userId: string }>(
    'delete from sign_ins where id = $1 returning user_id',
    [token.signInId],
  );
  ctx.events.closeSockets({ signInId: token.signInId });
  if (ended) {
    await setDriversOffline(ctx.db, [ended.userId]);
  }
}

export async function endAllSignIns(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.run('delete from sign_ins where user_id = $1', [userId]);
  await setDriversOffline(tx, [userId]);
  tx.afterCommit(() => ctx.events.closeSockets({ userId }));
}

export async function endIdleSignIns(ctx: Context): Promise<void> {
  const ended = await ctx.db.rows<{ userId: string }>(
    'delete from sign_ins where refreshed_at < $1 returning user_id',
    [daysAfter(ctx.clock.now(), -ctx.rules.idleSignInDays)],
  );
  const userIds = ended.map(signIn => signIn.userId);
  await setDriversOffline(ctx.db, userIds);
}

export async function endedAmong(sql: Sql, signInIds: string[]): Promise<string[]> {
  const ended = await sql.rows<{ id: string }>(
    'select id from unnest($1::uuid[]) as open (id) where not exists (select from sign_ins where id = open.id)',
    [signInIds],
  );
  return ended.map(({ id }) => id);
}
