import type { LiveRoute } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { getSavedRoute, type OrderRoute } from '../../state/savedRoutes';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

const routeKey = (orderId: string) => ['orderRoute', orderId];

const isOlder = (one: LiveRoute, other?: LiveRoute) =>
  Boolean(one.seenAt && other?.seenAt && one.seenAt < other.seenAt);

export const liveRouteQuery = (orderId: string) =>
  queryOptions({
    queryKey: routeKey(orderId),
    async queryFn({ signal }): Promise<OrderRoute> {
      const response = await api('getOrderRoute', { params: { id: orderId }, signal });
      const cached = queryClient.getQueryData<OrderRoute>(routeKey(orderId));
      return cached?.nextStop === response.nextStop && isOlder(response, cached)
        ? cached
        : response;
    },
    initialData: () => getSavedRoute(orderId),
  });

export function moveDriver(position: LiveRoute): void {
  queryClient.setQueryData<OrderRoute>(routeKey(position.orderId), shown =>
    shown && !isOlder(position, shown)
      ? { ...position, storeToCustomer: shown.storeToCustomer }
      : undefined,
  );
}

export async function refreshRoute(orderId: string): Promise<void> {
  // Invalidating alone would keep a first fetch, whose answer may be from before the change.
  await queryClient.cancelQueries({ queryKey: routeKey(orderId) });
  await queryClient.invalidateQueries({ queryKey: routeKey(orderId) });
}
