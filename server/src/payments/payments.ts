import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import type { AttemptResult } from '../core/leasedJob';
import { minutesAfter, secondsAfter } from '../core/time';
import type { CardGateway, GatewayPayment } from '../gateways/cards';
import { post } from '../ledger/entries';
import { uncollectedLines } from '../ledger/postings';
import { queueNotification } from '../notifications/outbox';
import { lockOrderMoney, setPaymentStatus, type OrderMoney } from '../orders/money';
import { closeProblems, gatewayNote } from '../problems/close';
import { openProblem, type NewProblem } from '../problems/open';
import { createGatewayJob } from './gatewayJob';
import { BANK_PAGE_HOURS, LATE_MINUTES, PAYMENTS_JOB } from './timing';

export interface UnfinishedPayment {
  id: string;
  providerRef: string;
  orderId: string | null;
  amountCents: number;
  state: 'capturing' | 'voiding';
}

interface DuePayment extends UnfinishedPayment {
  attempts: number;
  isLate: boolean;
  ageSeconds: number;
}

type Ending = 'captured' | 'voided' | 'failed';

const MAX_CAPTURE_ATTEMPTS = 3;
const MIN_BANK_POLL_SECONDS = 20;

/** How the gateway's answer ends a payment, if it does. */
function endingOf(due: DuePayment, { state }: GatewayPayment): Ending | undefined {
  const isReleased = state === 'voided' || state === 'expired';
  if (state === 'captured') {
    return 'captured';
  }
  if (due.state === 'capturing') {
    const isRefused = state === 'declined' || state === 'absent';
    return isReleased || (isRefused && due.attempts >= MAX_CAPTURE_ATTEMPTS) ? 'failed' : undefined;
  }
  if (state === 'declined') {
    // With an order, it was the void that the bank refused. Without one, it was the hold.
    return due.orderId ? 'failed' : 'voided';
  }
  if (state === 'errored' && !due.orderId) {
    return 'voided';
  }
  // A request that the gateway has not seen may yet arrive, so it is watched for a while.
  return isReleased || (state === 'absent' && due.isLate) ? 'voided' : undefined;
}

const problemWith = (due: UnfinishedPayment, answer?: GatewayPayment): NewProblem => ({
  kind: due.state === 'capturing' ? 'capture_failed' : 'void_failed',
  orderId: due.orderId,
  paymentId: due.id,
  amountCents: due.amountCents,
  note: gatewayNote(due.providerRef, answer?.state ?? 'no answer'),
});

async function reportFailure(
  ctx: OperatorContext,
  tx: Transaction,
  payment: UnfinishedPayment,
  answer?: GatewayPayment,
): Promise<void> {
  await openProblem(ctx, tx, problemWith(payment, answer));
  if (payment.orderId && payment.state === 'voiding') {
    const order = await lockOrderMoney(tx, payment.orderId);
    await queueNotification(ctx, tx, {
      userId: order.customerId,
      role: 'customer',
      kind: 'void_failed',
      order,
      amountCents: payment.amountCents,
    });
  }
}

export async function bookUncollected(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
): Promise<void> {
  await queueNotification(ctx, tx, {
    userId: order.customerId,
    role: 'customer',
    kind: 'payment_failed',
    order,
  });
  await post(ctx, tx, { kind: 'capture_failed', order, lines: uncollectedLines(order.totalCents) });
}

/** Returns false if `payment` was already finished. */
export async function finishPayment(
  ctx: OperatorContext,
  tx: Transaction,
  payment: UnfinishedPayment & { isLate?: boolean },
  ending: Ending,
  answer: GatewayPayment,
): Promise<boolean> {
  const order = payment.orderId ? await lockOrderMoney(tx, payment.orderId) : undefined;
  const isFirstToFinish = await tx.run(
    `update payment_records set state = $3, due_at = null,
       raw = (select $4::jsonb from users where id = customer_id and deletion_requested_at is null)
     where id = $1 and state = $2`,
    [payment.id, payment.state, ending, answer.raw],
  );
  if (!isFirstToFinish) {
    return false;
  }
  if (order) {
    await setPaymentStatus(ctx, tx, order.id, ending);
  }
  if (ending !== (payment.state === 'capturing' ? 'captured' : 'voided')) {
    await reportFailure(ctx, tx, payment, answer);
  } else if (payment.isLate) {
    await closeProblems(ctx, tx, 'payment', payment.id, `It was ${ending} at last.`);
  }
  if (order && payment.state === 'capturing' && ending === 'failed') {
    await bookUncollected(ctx, tx, order);
  }
  return true;
}

async function reportIfLate(ctx: Context, due: DuePayment, answer?: GatewayPayment): Promise<void> {
  if (!due.isLate && answer?.state !== 'stuck' && answer?.state !== 'errored') {
    return;
  }
  await ctx.db.transaction(async tx => {
    if (due.orderId) {
      await lockOrderMoney(tx, due.orderId);
    }
    const isUntold = await tx.run(
      'update payment_records set late_at = null where id = $1 and state = $2 and late_at is not null',
      [due.id, due.state],
    );
    if (isUntold) {
      await reportFailure(ctx, tx, due, answer);
      const logFields = { reference: due.providerRef, response: answer?.raw };
      tx.afterCommit(() => ctx.log.error(logFields, 'the card gateway left a payment unresolved'));
    }
  });
}

/** The interval is a tenth of the attempt's age, so a whole day takes under 80 requests. */
async function scheduleBankPoll(ctx: Context, due: DuePayment): Promise<void> {
  const dueAt = secondsAfter(ctx.clock.now(), Math.max(MIN_BANK_POLL_SECONDS, due.ageSeconds / 10));
  await ctx.db.run(
    `update payment_records
     set due_at = $2, late_at = case when late_at is not null then $3::timestamptz end
     where id = $1 and state = 'voiding'`,
    [due.id, dueAt, minutesAfter(dueAt, LATE_MINUTES)],
  );
}

async function settleHold(
  ctx: Context,
  gateway: CardGateway,
  due: DuePayment,
): Promise<AttemptResult> {
  const waitsForBank = !due.orderId && due.ageSeconds < BANK_PAGE_HOURS * 3600;
  const call =
    due.state === 'capturing'
      ? gateway.capturePayment(due.providerRef, due.amountCents)
      : gateway.voidPayment(due.providerRef, { waitsForBank });
  const answer = await call.catch(async error => {
    await reportIfLate(ctx, due);
    throw error;
  });
  if (waitsForBank && (answer.state === 'challenged' || answer.state === 'incomplete')) {
    await scheduleBankPoll(ctx, due);
    return 'done';
  }
  const ending = endingOf(due, answer);
  if (!ending) {
    await reportIfLate(ctx, due, answer);
    return 'retry';
  }
  await ctx.db.transaction(tx => finishPayment(ctx, tx, due, ending, answer));
  return 'done';
}

/** Captures and voids. An attempt that is due while still authorizing has lost its checkout. */
export const paymentsJob = createGatewayJob<DuePayment>({
  name: PAYMENTS_JOB,
  claimQuery: `
    update payment_records
    set state = case state when 'authorizing' then 'voiding' else state end,
      due_at = $2, tries = tries + 1
    where id = any (array(
      select id from payment_records where due_at <= $1
      order by due_at limit $3 for update skip locked))
    returning id, provider_ref, order_id, amount_cents, state, tries as attempts,
      coalesce(late_at <= $1, true) as is_late, date_part('epoch', $1 - created_at) as age_seconds`,
  rescheduleQuery: 'update payment_records set due_at = $2 where id = $1 and due_at is not null',
  processRow: settleHold,
});
