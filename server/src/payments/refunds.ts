import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { AttemptResult, LeasedRow } from '../core/leasedJob';
import { daysAfter } from '../core/time';
import type { CardGateway } from '../gateways/cards';
import { post, type Line, type Party } from '../ledger/entries';
import { refundLines } from '../ledger/postings';
import { queueNotification } from '../notifications/outbox';
import { lockOrderMoney, setPaymentStatus, type OrderMoney } from '../orders/money';
import { markOrderChanged } from '../orders/publish';
import { closeProblems, gatewayNote } from '../problems/close';
import { openProblem } from '../problems/open';
import { createGatewayJob } from './gatewayJob';
import { newReference } from './reference';
import { REFUNDS_JOB } from './timing';

interface RefundRequest {
  orderId: string;
  amountCents: number;
  bearer: Party;
  reason: string | null;
}
export type Refund = RefundRequest & { id: string };
type DueRefund = Refund & LeasedRow & { reference: string; paymentReference: string };

/** What the order's refunds in these states add up to, in all and for one bearer. */
const refundedSoFar = (tx: Transaction, { orderId, bearer }: RefundRequest, states: string[]) =>
  tx.one<{ inAll: number; borne: number }>(
    `select coalesce(sum(amount_cents), 0) as in_all,
       coalesce(sum(amount_cents) filter (where bearer = $2), 0) as borne
     from refunds where order_id = $1 and state = any ($3)`,
    [orderId, bearer, states],
  );

export const closeRefund = (tx: Transaction, refund: Refund, state: 'paid' | 'refused') =>
  tx.run(`update refunds set state = $2, due_at = null where id = $1 and state = 'pending'`, [
    refund.id,
    state,
  ]);

/** Tells the driver, or the store's owner, what `lines` take off their balance. */
async function notifyBearer(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
  role: 'store' | 'driver',
  lines: Line[],
) {
  const { userId } = await tx.one<{ userId: string }>(
    'select coalesce($2, owner_id) as user_id from stores where id = $1',
    [order.storeId, role === 'driver' ? order.driverId : null],
  );
  const amountCents = lines
    .filter(([party]) => party === role)
    .reduce((total, [, , cents]) => total - cents, 0);
  await queueNotification(ctx, tx, { userId, role, kind: 'refund_charged', order, amountCents });
}

export async function bookPaid(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
  refund: Refund,
) {
  const { amountCents, bearer } = refund;
  const before = await refundedSoFar(tx, refund, ['paid']);
  if (!(await closeRefund(tx, refund, 'paid'))) {
    return;
  }
  const refundedCents = before.inAll + amountCents;
  const isOwed = order.paymentStatus === 'cash_collected';
  await tx.run(
    `update orders set refunded_cents = $2, refund_owed_cents = refund_owed_cents + $3
     where id = $1`,
    [order.id, refundedCents, isOwed ? amountCents : 0],
  );
  const isFullyRepaid = !isOwed && refundedCents === order.paidCents;
  const paymentStatus = isFullyRepaid ? 'refunded' : order.paymentStatus;
  await setPaymentStatus(ctx, tx, order.id, paymentStatus);
  const userId = order.customerId;
  await queueNotification(ctx, tx, {
    userId,
    role: 'customer',
    kind: isOwed ? 'refund_owed' : 'refund_issued',
    order,
    amountCents,
  });
  const lines = refundLines(order, bearer, amountCents, before.borne);
  if (bearer !== 'platform') {
    await notifyBearer(ctx, tx, order, bearer, lines);
  }
  await post(ctx, tx, {
    kind: 'refund',
    order,
    driverId: bearer === 'driver' ? order.driverId : null,
    storeId: bearer === 'store' ? order.storeId : null,
    sourceId: refund.id,
    note: refund.reason,
    lines,
  });
}

/**
 * A card refund is booked once the gateway has paid it. A cash one is booked at once, and is owed
 * to the customer until `recordRefundPaid`.
 */
export async function refundOrder(
  ctx: OperatorContext,
  tx: Transaction,
  request: RefundRequest,
): Promise<'owed' | 'pending'> {
  const { orderId, amountCents, bearer, reason } = request;
  const order = await lockOrderMoney(tx, orderId);
  if (!['captured', 'cash_collected', 'refunded'].includes(order.paymentStatus)) {
    throw new DomainError('nothing_collected', { paymentStatus: order.paymentStatus });
  }
  // A bank may capture a hold that was to be voided, and then only the platform has the money.
  const isEarned = order.status === 'delivered';
  const share = {
    store: isEarned ? order.subtotalCents : 0,
    driver: isEarned ? order.driverPayoutCents : 0,
    platform: order.paidCents,
  }[bearer];
  const { inAll, borne } = await refundedSoFar(tx, request, ['paid', 'pending']);
  const limitCents = Math.min(order.paidCents - inAll, share - borne);
  if (amountCents > limitCents) {
    throw new DomainError('refund_too_large', { limitCents });
  }

  const now = ctx.clock.now();
  const { id } = await tx.one<{ id: string }>(
    `insert into refunds
       (provider_ref, order_id, amount_cents, bearer, reason, created_at, due_at, late_at)
     values ($1, $2, $3, $4, $5, $6, $6, $7) returning id`,
    // Banks often take hours over a refund.
    [newReference('ref'), orderId, amountCents, bearer, reason, now, daysAfter(now, 1)],
  );
  if (order.paymentStatus === 'cash_collected') {
    await bookPaid(ctx, tx, order, { ...request, id });
    return 'owed';
  }
  await markOrderChanged(ctx, tx, orderId);
  tx.afterCommit(() => ctx.wake(REFUNDS_JOB));
  return 'pending';
}

async function payRefund(
  ctx: Context,
  gateway: CardGateway,
  refund: DueRefund,
): Promise<AttemptResult> {
  const outcome = await gateway.refundPayment(refund).catch(err => {
    ctx.log.warn({ err }, 'the card gateway did not answer a refund');
    return 'pending' as const;
  });
  await ctx.db.transaction(async tx => {
    const order = await lockOrderMoney(tx, refund.orderId);
    if (outcome === 'paid') {
      await closeProblems(ctx, tx, 'refund', refund.id, 'It was paid at last.');
      return bookPaid(ctx, tx, order, refund);
    }
    const needsOperator = await (outcome === 'refused'
      ? closeRefund(tx, refund, 'refused')
      : tx.run(
          `update refunds set late_at = null where id = $1 and state = 'pending' and late_at <= $2`,
          [refund.id, ctx.clock.now()],
        ));
    if (needsOperator) {
      await openProblem(ctx, tx, {
        kind: 'refund_failed',
        orderId: order.id,
        refundId: refund.id,
        amountCents: refund.amountCents,
        note: gatewayNote(refund.reference, outcome),
      });
    }
  });
  return outcome === 'pending' ? 'retry' : 'done';
}

export const refundsJob = createGatewayJob<DueRefund>({
  name: REFUNDS_JOB,
  claimQuery: `
    update refunds r set due_at = $2, attempts = attempts + 1
    where id = any (array(
      select id from refunds where due_at <= $1 order by due_at limit $3 for update skip locked))
    returning id, provider_ref as reference, order_id, amount_cents, bearer, reason, attempts,
      (select provider_ref from payment_records where order_id = r.order_id) as payment_reference`,
  rescheduleQuery: `update refunds set due_at = $2 where id = $1 and state = 'pending'`,
  processRow: payRefund,
  // A pending refund is waiting for the bank, which a quick retry does not hurry.
  policyOverrides: { minBackoffSeconds: 10 },
});
