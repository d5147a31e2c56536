import { batchCalls } from '../core/batch';
import type { Context } from '../core/context';
import { COMMIT_WITHOUT_FLUSH } from '../core/database';
import { createLeasedJob, type AttemptResult } from '../core/leasedJob';
import type { PushMessage } from '../gateways/push';
import { notificationLeasePolicy } from './leasePolicy';
import { policyOf } from './policy';
import { wordNotice, type StoredNotice } from './wording';

interface DuePush extends StoredNotice {
  userId: string;
  expiresAt: Date;
  attempts: number;
  phones: { signInId: string; token: string }[];
  /** Shared by the rows of one claim, so that a hung gateway costs one timeout per phone. */
  failedSignInIds: Set<string>;
}

async function claimPushes(ctx: Context, values: unknown[]): Promise<DuePush[]> {
  const rows = await ctx.db.rows<Omit<DuePush, 'failedSignInIds'>>(
    `with claimed as (
       update notices set push_due_at = $2, push_attempts = push_attempts + 1
       where id = any (array(
         select id from notices where push_due_at <= (select $1::timestamptz)
         order by push_due_at, serial limit (select $3::int) for update skip locked))
       returning *
     )
     select n.id, n.user_id, n.role, n.kind, n.order_id, n.facts, n.expires_at,
       n.push_attempts as attempts, (select language from users where id = n.user_id),
       array(
         select jsonb_build_object('signInId', sign_in_id, 'token', token) from push_tokens
         where sign_in_id = any (n.push_to) and sign_in_id = any (n.unseen_by) and n.expires_at > $1
       ) as phones
     from claimed n order by n.serial`,
    values,
  );
  const failedSignInIds = new Set<string>();
  return rows.map(row => ({ ...row, failedSignInIds }));
}

function asPush(due: DuePush, token: string, now: Date): PushMessage {
  const { title, body, orderId, ...data } = wordNotice(due);
  const secondsLeft = String(Math.ceil((due.expiresAt.getTime() - now.getTime()) / 1000));
  return {
    token,
    title,
    body,
    isUrgent: policyOf(due).matters ?? false,
    data: { ...data, ...(orderId && { orderId }), secondsLeft },
  };
}

// A locked row is being acknowledged or deleted. If it stays due, it is claimed again.
const clearDueTime = batchCalls(async (db, ids: readonly string[]) => {
  await db.run(
    `update notices set push_to = '{}', push_due_at = null
     where id = any (array(
       select id from notices where id = any (array(select unnest($1::uuid[])))
       for no key update skip locked))
     returning ${COMMIT_WITHOUT_FLUSH}`,
    [ids],
  );
  return [...ids];
});

const finishPush = (ctx: Context, { id }: DuePush) => clearDueTime(ctx.db, id);

async function pushToPhones(ctx: Context, due: DuePush): Promise<AttemptResult> {
  const { phones, failedSignInIds } = due;
  const requests = phones
    .filter(({ signInId }) => !failedSignInIds.has(signInId))
    .map(({ signInId, token }) =>
      ctx.gateways.push.send(asPush(due, token, ctx.clock.now())).catch(err => {
        ctx.log.warn({ err, noticeId: due.id }, 'a push failed and will be retried');
        failedSignInIds.add(signInId);
      }),
    );
  await Promise.all(requests);
  const remainingIds = phones.map(phone => phone.signInId).filter(id => failedSignInIds.has(id));
  if (remainingIds.length === 0) {
    await finishPush(ctx, due);
    return 'done';
  }
  await ctx.db.run('update notices set push_to = $2 where id = $1', [due.id, remainingIds]);
  return 'retry';
}

export const sendPushes = createLeasedJob<DuePush>({
  name: 'pushes',
  policy: notificationLeasePolicy,
  claimRows: claimPushes,
  processRow: pushToPhones,
  rescheduleRow: (ctx, { id }, dueAt) =>
    ctx.db.run('update notices set push_due_at = $2 where id = $1', [id, dueAt]),
  abandonRow: finishPush,
  getSequenceKey: due => due.userId,
});
