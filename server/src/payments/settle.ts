import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { minutesAfter } from '../core/time';
import { post } from '../ledger/entries';
import { deliveryLines } from '../ledger/postings';
import { lockOrderMoney } from '../orders/money';
import { LATE_MINUTES, PAYMENTS_JOB } from './timing';

/** Runs once, in the transaction that closes an order, which also publishes the change. */
export async function settleOrder(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
): Promise<void> {
  const order = await lockOrderMoney(tx, orderId);
  const isDelivered = order.status === 'delivered';

  if (order.paymentMethod === 'cash') {
    await tx.run('update orders set payment_status = $2 where id = $1', [
      orderId,
      isDelivered ? 'cash_collected' : 'voided',
    ]);
  } else {
    const now = ctx.clock.now();
    // Amendments may have lowered the total below the authorized amount, even to 0.
    const captureCents = isDelivered && order.totalCents > 0 ? order.totalCents : null;
    await tx.run(
      `update payment_records
       set state = $2, due_at = $3, late_at = $4, amount_cents = coalesce($5, amount_cents)
       where order_id = $1 and state = 'authorized'`,
      [
        orderId,
        captureCents ? 'capturing' : 'voiding',
        now,
        minutesAfter(now, LATE_MINUTES),
        captureCents,
      ],
    );
    tx.afterCommit(() => ctx.wake(PAYMENTS_JOB));
  }

  if (isDelivered) {
    const { driverId, storeId } = order;
    await post(ctx, tx, {
      kind: 'delivery',
      order,
      driverId,
      storeId,
      lines: deliveryLines(order),
    });
  }
}
