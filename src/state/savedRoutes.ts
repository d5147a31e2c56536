import { routes as apiRoutes, type ReplyOf } from '@huacal/contract';
import { migrateResponse } from '../services/core/migrateResponse';
import { createPersistedSlice } from '../services/core/persisted';

export type OrderRoute = ReplyOf<'getOrderRoute'>;

/**
 * The last route of each open order, for a restart while offline. A route changes every 5 s, so it
 * has its own storage key: as a persisted query, it would rewrite all the others each time.
 */
export const useSavedRoutes = createPersistedSlice<{ routes: OrderRoute[] }>('routes', () => ({
  routes: [],
}));

export function getSavedRoute(orderId: string): OrderRoute | undefined {
  const saved = useSavedRoutes.getState().routes.find(route => route.orderId === orderId);
  return saved && migrateResponse(apiRoutes.getOrderRoute.reply, saved);
}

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
