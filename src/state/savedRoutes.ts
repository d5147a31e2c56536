import type { ReplyOf } from '@huacal/contract';
import { keptSlice } from '../services/core/kept';

export type OrderRoute = ReplyOf<'getOrderRoute'>;

/**
 * The last route of each open order, for a restart while offline. A route changes every 5 s, so it
 * has its own storage key: as a persisted query, it would rewrite all the others each time.
 */
const useSavedRoutes = keptSlice<{ routes: OrderRoute[] }>('routes', 1, () => ({ routes: [] }));

export const getSavedRoute = (orderId: string): OrderRoute | undefined =>
  useSavedRoutes.getState().routes.find(route => route.orderId === orderId);

export function saveRoute(route: OrderRoute): void {
  useSavedRoutes.setState(({ routes }) => ({
    routes: [...routes.filter(({ orderId }) => orderId !== route.orderId), route],
  }));
}

/** A route ends at the customer's address, so it is deleted once its order leaves `openOrders`. */
export function pruneSavedRoutes(openOrders: { id: string }[]): void {
  useSavedRoutes.setState(({ routes }) => ({
    routes: routes.filter(route => openOrders.some(({ id }) => id === route.orderId)),
  }));
}
