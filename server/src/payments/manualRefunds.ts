import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { post } from '../ledger/entries';
import { queueNotification } from '../notifications/outbox';
import { lockOrderMoney, setPaymentStatus } from '../orders/money';

/** The refunds that the operator has yet to pay by hand, oldest order first. */
export const listOwedRefunds = (sql: Sql) =>
  sql.rows<object>(
    `select o.code, coalesce(u.name, d.kept_name) as name, coalesce(u.phone, d.kept_phone) as phone,
       o.refund_owed_cents as owed_cents
     from orders o join users u on u.id = o.customer_id left join deletions d on d.user_id = u.id
     where o.refund_owed_cents > 0 order by o.created_at`,
  );

/** Records that the customer received all that the order owed them. Returns that amount, or 0. */
export async function recordRefundPaid(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
): Promise<number> {
  const order = await lockOrderMoney(tx, orderId);
  const { amountCents, refundedCents } = await tx.one<{
    amountCents: number;
    refundedCents: number;
  }>('select refund_owed_cents as amount_cents, refunded_cents from orders where id = $1', [
    orderId,
  ]);
  if (amountCents === 0) {
    return 0;
  }
  await tx.run('update orders set refund_owed_cents = 0 where id = $1', [orderId]);
  const paymentStatus = refundedCents === order.paidCents ? 'refunded' : order.paymentStatus;
  await setPaymentStatus(ctx, tx, orderId, paymentStatus);
  await queueNotification(ctx, tx, {
    userId: order.customerId,
    role: 'customer',
    kind: 'refund_issued',
    order,
    amountCents,
  });
  await post(ctx, tx, {
    kind: 'refund',
    order,
    lines: [
      ['platform', 'refunds_owed', -amountCents],
      ['platform', 'transfers', amountCents],
    ],
  });
  return amountCents;
}

/**
 * For a reversal, which undoes the postings of the refunds that were never handed back. Those are
 * the newest ones, since `recordRefundPaid` pays all that is owed at once.
 */
export const cancelOwedRefunds = (tx: Transaction, orderId: string) =>
  tx.run(
    `with cancelled as (
       update refunds set state = 'refused' where id in (
         select id from (
           select id, sum(amount_cents) over (order by created_at desc, id) as running_cents
           from refunds where order_id = $1 and state = 'paid') booked
         where running_cents <= (select refund_owed_cents from orders where id = $1)))
     update orders set refunded_cents = refunded_cents - refund_owed_cents, refund_owed_cents = 0
     where id = $1`,
    [orderId],
  );
