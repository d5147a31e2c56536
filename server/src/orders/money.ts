import type { Order, PaymentStatus } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { readAndPublishOrder } from './publish';

export type OrderMoney = Pick<
  Order,
  | 'id'
  | 'code'
  | 'status'
  | 'fulfillment'
  | 'customerId'
  | 'storeId'
  | 'driverId'
  | 'paymentMethod'
  | 'paymentStatus'
  | 'pickupPayment'
  | 'subtotalCents'
  | 'deliveryFeeCents'
  | 'tipCents'
  | 'totalCents'
  | 'driverPayoutCents'
  | 'commissionBasisPoints'
  | 'commissionCents'
> & {
  /** The total, less any cash that the driver came short of. */
  paidCents: number;
};

/** An order is always locked before its payment, its refunds and the ledger. */
export const lockOrderMoney = async (tx: Transaction, orderId: string): Promise<OrderMoney> =>
  requireFound(
    await tx.row<OrderMoney>(
      `select id, code, status, customer_id, store_id, driver_id, payment_method, payment_status,
         subtotal_cents, delivery_fee_cents, tip_cents, total_cents, driver_payout_cents,
         commission_basis_points, commission_cents, fulfillment, pickup_payment,
         coalesce(cash_collected_cents, total_cents) as paid_cents
       from orders where id = $1 for no key update`,
      [orderId],
    ),
  );

export async function setPaymentStatus(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  status: PaymentStatus,
): Promise<void> {
  await tx.run('update orders set payment_status = $2, version = version + 1 where id = $1', [
    orderId,
    status,
  ]);
  tx.afterCommit(() => readAndPublishOrder(ctx, orderId));
}
