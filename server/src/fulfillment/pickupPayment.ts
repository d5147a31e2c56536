import type { ParsedRequestOf } from '@huacal/contract';
import { bookPickupPayment } from '../cash/pickupPayments';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { changeOrderAs, notifyRoles, type OrderCommand } from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

/** `payment` holds the driver and the amount that the store saw, so that a stale screen is refused. */
export const confirmPickupPayment = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  payment: ParsedRequestOf<'confirmPickupPayment'>['body'],
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { order } = orderTx;
    const { driverId, amountCents } = payment;
    const isCurrent = driverId === order.driverId && amountCents === order.subtotalCents;
    if (isCurrent && order.pickupPayment === 'applied') {
      return;
    }
    if (order.paymentMethod !== 'cash') {
      throw new DomainError('nothing_to_collect');
    }
    requireTransition(order, 'store', 'confirmPickupPayment');
    if (!isCurrent || amountCents === 0) {
      throw new DomainError('pickup_payment_differs');
    }
    await applyTransition(orderTx, 'store', 'confirmPickupPayment', { pickup_payment: 'applied' });
    await notifyRoles(orderTx, ['driver'], { kind: 'pickup_paid', amountCents });
    await bookPickupPayment(orderTx, payment);
  });
