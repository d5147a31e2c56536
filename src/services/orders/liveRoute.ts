import type { LiveRoute, ReplyOf } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

export type OrderRoute = ReplyOf<'getOrderRoute'>;

const routeKey = (orderId: string) => ['orderRoute', orderId];

const isOlder = (one: LiveRoute, other?: LiveRoute) =>
  Boolean(one.seenAt && other?.seenAt && one.seenAt < other.seenAt);

export const liveRouteQuery = (orderId: string) =>
  queryOptions({
    queryKey: routeKey(orderId),
    async queryFn({ signal }): Promise<OrderRoute> {
      const answer = await api('getOrderRoute', { params: { id: orderId }, signal });
      const shown = queryClient.getQueryData<OrderRoute>(routeKey(orderId));
      return shown?.nextStop === answer.nextStop && isOlder(answer, shown) ? shown : answer;
    },
  });

export function moveDriver(position: LiveRoute): void {
  queryClient.setQueryData<OrderRoute>(routeKey(position.orderId), shown =>
    shown && !isOlder(position, shown) ? { ...shown, ...position } : undefined,
  );
}

export async function refreshRoute(orderId: string): Promise<void> {
  // Invalidating alone would keep a first fetch, whose answer may be from before the change.
  await queryClient.cancelQueries({ queryKey: routeKey(orderId) });
  await queryClient.invalidateQueries({ queryKey: routeKey(orderId) });
}
