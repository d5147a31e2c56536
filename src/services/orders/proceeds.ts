import type { Order } from '@huacal/contract';
import { getShortfallCents } from './paymentSummary';

/** What a delivered `order` leaves `role`, after any shortfall and the operator's corrections. */
export function getProceedsCents(order: Order, role: 'store' | 'driver'): number {
  const earnedCents =
    role === 'store' ? order.storeNetCents : order.driverPayoutCents - getShortfallCents(order);
  return order.corrections.reduce((sum, { amountCents }) => sum + amountCents, earnedCents);
}
