import type { Context } from '../core/context';
import type { Job } from '../core/module';
import type { PushMessage } from '../gateways/push';
import { policyOf } from './policy';
import { BATCH, inBatches, leaseEnd, nextTry } from './retries';
import { wordNotice, type StoredNotice } from './wording';

interface DuePush extends StoredNotice {
  userId: string;
  expiresAt: Date;
  pushAttempts: number;
  phones: { signInId: string; token: string }[];
}

function claimDue(ctx: Context) {
  const now = ctx.clock.now();
  return ctx.db.rows<DuePush>(
    `with claimed as (
       update notices set push_due_at = $2, push_attempts = push_attempts + 1
       where id = any (array(
         select id from notices where push_due_at <= $1
         order by push_due_at, serial limit $3 for update skip locked))
       returning *
     )
     select n.id, n.user_id, n.role, n.kind, n.order_id, n.facts, n.expires_at, n.push_attempts,
       (select language from users where id = n.user_id),
       array(
         select jsonb_build_object('signInId', sign_in_id, 'token', token) from push_tokens
         where sign_in_id = any (n.push_to) and sign_in_id = any (n.unseen_by) and n.expires_at > $1
       ) as phones
     from claimed n order by n.serial`,
    [now, leaseEnd(now), BATCH],
  );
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

/**
 * Answers the sign-ins that did not get it. One that has failed in this batch is not tried again,
 * so that a hung gateway costs one timeout and not one for each notice.
 */
async function pushToPhones(ctx: Context, due: DuePush, failed: Set<string>): Promise<string[]> {
  const sending = due.phones
    .filter(({ signInId }) => !failed.has(signInId))
    .map(({ signInId, token }) =>
      ctx.gateways.push.send(asPush(due, token, ctx.clock.now())).catch(err => {
        ctx.log.warn({ err, noticeId: due.id }, 'a push failed and will be retried');
        failed.add(signInId);
      }),
    );
  await Promise.all(sending);
  return due.phones.map(({ signInId }) => signInId).filter(signInId => failed.has(signInId));
}

async function sendBatch(ctx: Context): Promise<number> {
  const batch = await claimDue(ctx);
  if (batch.length === 0) {
    return 0;
  }
  const failed = new Set<string>();
  // People are served side by side, and each one's notices in order.
  const turns = new Map<string, Promise<unknown>>();
  const outcomes = batch.map(due => {
    const turn = Promise.resolve(turns.get(due.userId)).then(async () => {
      const left = await pushToPhones(ctx, due, failed);
      const retryAt = left.length > 0 ? nextTry(ctx.clock.now(), due.pushAttempts) : null;
      return { id: due.id, push_to: left, push_due_at: retryAt };
    });
    turns.set(due.userId, turn);
    return turn;
  });
  await ctx.db.run(
    `update notices n set push_to = o.push_to, push_due_at = o.push_due_at
     from jsonb_to_recordset($1) as o (id uuid, push_to uuid[], push_due_at timestamptz)
     where n.id = o.id and n.id = any ($2)`,
    [JSON.stringify(await Promise.all(outcomes)), batch.map(due => due.id)],
  );
  return batch.length;
}

export const sendPushes: Job = { name: 'pushes', run: ctx => inBatches(() => sendBatch(ctx)) };
