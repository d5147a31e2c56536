import { NOTICE_BATCH, type Notice } from '@huacal/contract';
import type { Context } from '../core/context';
import { COMMIT_WITHOUT_FLUSH } from '../core/database';
import type { Caller } from '../core/module';
import { wordNotice, type StoredNotice } from './wording';

/** A new sign-in is shown only what no other phone has shown. */
export async function missedNotices(ctx: Context, caller: Caller): Promise<Notice[]> {
  const missed = await ctx.db.rows<StoredNotice>(
    `select id, role, kind, order_id, facts, (select language from users where users.id = $1)
     from notices
     where user_id = $1 and expires_at > $2 and (acknowledged_at is null or $3 = any (unseen_by))
     order by serial limit $4`,
    [caller.userId, ctx.clock.now(), caller.signInId, NOTICE_BATCH],
  );
  return missed.map(wordNotice);
}

export async function acknowledgeNotices(ctx: Context, caller: Caller, ids: string[]) {
  // The subquery hides the length of `ids` from the planner, which would otherwise replan every call.
  // `=` on user_id would let it scan all the user's rows, and a store has hundreds.
  await ctx.db.run(
    `update notices set unseen_by = array_remove(unseen_by, $3), text_due_at = null,
       acknowledged_at = coalesce(acknowledged_at, $4), push_to = array_remove(push_to, $3),
       push_due_at = case when array_remove(push_to, $3) <> '{}' then push_due_at end
     where id = any (array(select unnest($1::uuid[]))) and user_id is not distinct from $2
     returning ${COMMIT_WITHOUT_FLUSH}`,
    [ids, caller.userId, caller.signInId, ctx.clock.now()],
  );
}
