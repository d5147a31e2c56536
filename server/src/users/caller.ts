import { batchCalls } from '../core/batch';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import { readAccessToken } from './accessTokens';

const readCaller = batchCalls(async (db, signInIds: readonly string[]) => {
  const callers = await db.rows<Caller>(
    `select u.id as user_id, i.id as sign_in_id, i.device_hash, u.language, m.store_id,
       m.is_owner is true as is_store_owner
     from sign_ins i
     join users u on u.id = i.user_id
     left join lateral (select * from store_members where user_id = u.id limit 1) m on true
     where i.id = any (array(select unnest($1::uuid[])))
       and u.suspended_at is null and u.deletion_requested_at is null`,
    [signInIds],
  );
  return signInIds.map(signInId => callers.find(caller => caller.signInId === signInId));
});

/** Read on every call, so that sign-out, suspension and deletion never wait for a token to expire. */
export async function callerOf(ctx: Context, token: unknown): Promise<Caller> {
  const signInId = typeof token === 'string' && (await readAccessToken(ctx, token));
  const caller = signInId && (await readCaller(ctx.db, signInId));
  if (!caller) {
    throw new DomainError('unauthorized');
  }
  return caller;
}
