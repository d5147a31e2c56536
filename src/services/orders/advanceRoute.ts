import type { Order, ReplyOf } from '@huacal/contract';

/**
 * Switches a `route` that still leads to the store to its `storeToCustomer` leg once `order` is
 * picked up. The connection can drop between the pickup and the refetch of the route.
 */
export function advanceRoute(
  route: ReplyOf<'getOrderRoute'>,
  order: Order,
): ReplyOf<'getOrderRoute'> {
  const { pickedUpAt, etaAt } = order;
  const isToCustomer = !order.return && !order.transfer && !route.stopsBefore;
  if (route.nextStop === 'customer' || !isToCustomer || !pickedUpAt || !etaAt) {
    return route;
  }
  return {
    ...route,
    nextStop: 'customer',
    line: route.storeToCustomer,
    meters: order.distanceMeters,
    seconds: Math.round((Date.parse(etaAt) - Date.parse(pickedUpAt)) / 1000),
    etaAt,
  };
}
