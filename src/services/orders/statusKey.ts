import type { Order } from '@huacal/contract';

/** The key of a status's label in the `order` namespace. */
export function getStatusKey({ status, fulfillment }: Pick<Order, 'status' | 'fulfillment'>) {
  const isCollected = status === 'delivered' && fulfillment === 'pickup';
  return `status.${isCollected ? 'collected' : status}` as const;
}
