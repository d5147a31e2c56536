import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { createLeasedJob, type AttemptResult } from '../core/leasedJob';
import { notificationLeasePolicy } from './leasePolicy';

// Each unconfirmed attempt may be delivered, and paid for: Kannel has no idempotency key.
const MAX_UNCONFIRMED_ATTEMPTS = 2;

interface NewText {
  /** Null for the operator. */
  userId: string | null;
  orderId?: string | null;
  body: string;
  expiresAt: Date;
}

interface DueText extends NewText {
  id: number;
  phone: string | null;
  attempts: number;
}

export async function queueText(
  ctx: OperatorContext,
  tx: Transaction,
  text: NewText,
): Promise<void> {
  await tx.run(
    `insert into texts (user_id, body, expires_at, created_at, due_at, order_id)
     values ($1, $2, $3, $4, $4, $5)`,
    [text.userId, text.body, text.expiresAt, ctx.clock.now(), text.orderId],
  );
  tx.afterCommit(() => ctx.wake(sendTexts.name));
}

const finishSms = (ctx: Context, { id }: DueText) =>
  ctx.db.run('update texts set due_at = null, body = null where id = $1', [id]);

async function sendSms(ctx: Context, message: DueText): Promise<AttemptResult> {
  const { userId, phone, body, expiresAt } = message;
  const to = userId ? phone : ctx.operator.phone;
  const validMinutes = Math.ceil((expiresAt.getTime() - ctx.clock.now().getTime()) / 60_000);
  if (to && validMinutes > 0) {
    const outcome = await ctx.gateways.sms.send({ to, text: body, validMinutes });
    if (outcome === 'unconfirmed' && message.attempts < MAX_UNCONFIRMED_ATTEMPTS) {
      return 'retry';
    }
  }
  await finishSms(ctx, message);
  return 'done';
}

export const sendTexts = createLeasedJob<DueText>({
  name: 'texts',
  policy: notificationLeasePolicy,
  claimRows: (ctx, values) =>
    ctx.db.rows(
      `update texts set due_at = $2, attempts = attempts + 1
       where id = any (array(
         select id from texts where due_at <= $1 order by due_at limit $3 for update skip locked))
       returning id, user_id, body, expires_at, attempts,
         (select phone from users where users.id = user_id)`,
      values,
    ),
  processRow: sendSms,
  rescheduleRow: (ctx, { id }, dueAt) =>
    ctx.db.run('update texts set due_at = $2 where id = $1 and body is not null', [id, dueAt]),
  abandonRow: finishSms,
});
