import { roles } from '@huacal/contract';
import { lockHeldCash } from '../cash/handoverRecords';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { post, type Entry } from '../ledger/entries';
import { listOrderLines, lockBalances } from '../ledger/orderEntries';
import { reversalLines } from '../ledger/postings';
import { lockOrderMoney, setPaymentStatus, type OrderMoney } from '../orders/money';
import { changeOrder, notifyRoles } from '../orders/transaction';
import { cancelOwedRefunds } from '../payments/manualRefunds';
import { refundOrder } from '../payments/refunds';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';
import { applyTransition } from './transitions';

/** The entries that follow from a delivery. The operator's adjustments are not among them. */
const DELIVERY_ENTRY_KINDS: Entry['kind'][] = [
  'delivery',
  'capture_failed',
  'payment_received',
  'shortfall_allowed',
  'refund',
];

/** Cash is pooled per driver and store, so whatever the driver still holds is taken back first. */
async function getHandedOverCents(tx: Transaction, order: OrderMoney): Promise<number> {
  if (order.paymentMethod !== 'cash' || !order.driverId || order.pickupPayment === 'applied') {
    return 0;
  }
  const heldCents = await lockHeldCash(tx, { driverId: order.driverId, storeId: order.storeId });
  return Math.max(0, order.subtotalCents - heldCents);
}

async function postReversal(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
  note: string,
) {
  const { driverId, storeId } = order;
  await lockBalances(tx, order);
  const lines = reversalLines(
    await listOrderLines(tx, order.id, DELIVERY_ENTRY_KINDS),
    await getHandedOverCents(tx, order),
  );
  await post(ctx, tx, { kind: 'reversal', order, driverId, storeId, note, lines });
}

async function repayCustomer(
  ctx: OperatorContext,
  tx: Transaction,
  order: OrderMoney,
  reason: string,
) {
  const orderId = order.id;
  await cancelOwedRefunds(tx, orderId);
  // No cash changed hands at a delivery that never happened.
  if (order.paymentMethod === 'cash' || order.paymentStatus === 'failed') {
    await setPaymentStatus(ctx, tx, orderId, 'voided');
    return;
  }
  const { refundedCents } = await tx.one<{ refundedCents: number }>(
    // A pending refund is booked after the reversal, when store and driver have nothing to bear it with.
    `with pending as (update refunds set bearer = 'platform' where order_id = $1 and state = 'pending')
     select coalesce(sum(amount_cents), 0) as refunded_cents from refunds
     where order_id = $1 and state <> 'refused'`,
    [orderId],
  );
  const amountCents = order.paidCents - refundedCents;
  if (amountCents > 0) {
    await refundOrder(ctx, tx, { orderId, amountCents, bearer: 'platform', reason });
  }
}

/** Cancels an order that was falsely marked delivered. It starts no return: it may come days later. */
export const reverseDelivery = (
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  reason: string,
) =>
  changeOrder(ctx, tx, orderId, async orderTx => {
    const order = await lockOrderMoney(tx, orderId);
    await applyTransition(orderTx, 'admin', 'reverseDelivery', {
      cancel_cause: 'delivery_reversed',
      cancel_reason: reason,
      delivered_at: null,
      cash_collected_cents: null,
    });
    if (order.paymentStatus === 'authorized') {
      throw new DomainError('card_still_settling');
    }
    await notifyRoles(orderTx, roles, { kind: 'order_cancelled', cause: 'delivery_reversed' });
    await closeProblems(ctx, tx, 'shortfall', orderId, reason);
    await closeProblems(ctx, tx, 'capture', orderId, reason);
    await openProblem(ctx, tx, { kind: 'food_undecided', orderId });
    await postReversal(ctx, tx, order, reason);
    await repayCustomer(ctx, tx, order, reason);
  });
