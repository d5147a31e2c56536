import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { post, type Party } from '../ledger/entries';
import { listOrderLines, lockBalances } from '../ledger/orderEntries';
import { reversalLines } from '../ledger/postings';
import { lockOrderMoney, setPaymentStatus, type OrderMoney } from '../orders/money';
import { changeOrder, notify, type OrderTransaction } from '../orders/transaction';
import { bookUncollected } from '../payments/payments';
import { settleOrder } from '../payments/settle';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';
import { setReturnStatus } from '../returns/returns';
import { openShortfall, type CashReport } from './cashReport';
import { applyTransition } from './transitions';

/** The problem row is the record of the driver's report. */
const findLateDelivery = (sql: Sql, orderId: string) =>
  sql.row<CashReport & { reportedAt: Date }>(
    `select opened_at as reported_at, amount_cents as kept_cents, note as shortfall_reason
     from problems where order_id = $1 and kind = 'late_delivery'`,
    [orderId],
  );

/** Keeps a Delivered that arrives after the order's cancellation, for the operator to rule on. */
export async function recordLateDelivery(
  orderTx: OrderTransaction,
  report: CashReport,
  metersFromPin: number | null,
): Promise<void> {
  const { ctx, tx, order } = orderTx;
  if (await findLateDelivery(tx, order.id)) {
    return;
  }
  await applyTransition(orderTx, 'driver', 'reportLateDelivery', {
    cash_collected_cents: report.keptCents,
    delivered_meters_from_pin: metersFromPin,
  });
  await setReturnStatus(orderTx, 'reported_delivered');
  await notify(orderTx, 'delivery_under_review', ['customer', 'store']);
  await openProblem(ctx, tx, {
    kind: 'late_delivery',
    orderId: order.id,
    reporterId: order.driverId ?? undefined,
    note: report.shortfallReason,
    amountCents: report.keptCents ?? undefined,
  });
}

/** Deletes the order's return and the decision on its food, and takes back what they paid. */
async function undoReturn(ctx: OperatorContext, tx: Transaction, order: OrderMoney, note: string) {
  await tx.run(
    `with deleted as (delete from order_returns where order_id = $1)
     update orders set food_bearer = null, food_paid_cents = null where id = $1`,
    [order.id],
  );
  const lines = reversalLines(await listOrderLines(tx, order.id, ['return_fee', 'food_paid']));
  const hasLines = (party: Party) => lines.some(([lineParty]) => lineParty === party);
  if (lines.length > 0) {
    await post(ctx, tx, {
      kind: 'reversal',
      order,
      driverId: hasLines('driver') ? order.driverId : null,
      storeId: hasLines('store') ? order.storeId : null,
      note,
      lines,
    });
  }
}

/** Books the delivery. A hold that the bank refused to void is captured; a voided one is uncollected. */
async function settleBookedOrder(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
  reason: string,
) {
  const { id: orderId, paymentMethod, paymentStatus, totalCents } = order;
  if (paymentStatus === 'failed') {
    const payment = await tx.one<{ id: string }>(
      `update payment_records set state = 'authorized', tries = 0 where order_id = $1 returning id`,
      [orderId],
    );
    await closeProblems(ctx, tx, 'payment', payment.id, reason);
    await setPaymentStatus(ctx, tx, orderId, 'authorized');
  }
  await settleOrder(ctx, tx, orderId);
  if (paymentMethod === 'card' && paymentStatus === 'voided') {
    await setPaymentStatus(ctx, tx, orderId, 'failed');
    await openProblem(ctx, tx, { kind: 'capture_failed', orderId, amountCents: totalCents });
    await bookUncollected(ctx, tx, order);
  }
}

/** The operator accepts a Delivered that arrived after the cancellation. */
export const bookLateDelivery = (
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  reason: string,
) =>
  changeOrder(ctx, tx, orderId, async orderTx => {
    const report = await findLateDelivery(tx, orderId);
    if (!report || orderTx.order.cancelCause === 'delivery_reversed') {
      throw new DomainError('no_late_delivery');
    }
    await applyTransition(orderTx, 'admin', 'bookDelivery', {
      cancel_cause: null,
      cancel_reason: null,
      cancelled_at: null,
      delivered_at: report.reportedAt,
      closed_at: ctx.clock.now(),
    });
    const order = await lockOrderMoney(tx, orderId);
    if (order.paymentStatus === 'authorized') {
      throw new DomainError('card_still_settling');
    }
    for (const subject of ['lateDelivery', 'door', 'return', 'food'] as const) {
      await closeProblems(ctx, tx, subject, orderId, reason, {
        isPublic: subject === 'lateDelivery',
      });
    }
    await notify(orderTx, 'delivery_booked');
    await openShortfall(orderTx, report);
    await lockBalances(tx, order);
    await undoReturn(ctx, tx, order, reason);
    await settleBookedOrder(ctx, tx, order, reason);
  });
