import { useQuery } from '@tanstack/react-query';
import { liveRouteQuery, type OrderRoute } from '../services/orders/liveRoute';
import { openOrdersQuery } from '../services/orders/orderCache';

/** An open order's route. It changes every few seconds, so only the map and the ETA should read it. */
export function useLiveRoute(orderId: string): OrderRoute | undefined {
  const { data: isOpen = false } = useQuery({
    ...openOrdersQuery,
    select: orders => orders.some(order => order.id === orderId),
  });
  const { data } = useQuery({ ...liveRouteQuery(orderId), enabled: isOpen });
  return isOpen ? data : undefined;
}
