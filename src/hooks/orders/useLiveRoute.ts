import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { liveRouteQuery } from '../../services/orders/liveRoute';
import { openOrdersQuery } from '../../services/orders/orderCache';
import { saveRoute, type OrderRoute } from '../../state/savedRoutes';
import { advanceRoute } from '../../services/orders/advanceRoute';

/** An open delivery's route. It changes every few seconds, so only the map and the ETA should read it. */
export function useLiveRoute(orderId: string): OrderRoute | undefined {
  const { data: order } = useQuery({
    ...openOrdersQuery,
    select: orders =>
      orders.find(({ id, fulfillment }) => id === orderId && fulfillment !== 'pickup'),
  });
  const { data } = useQuery({ ...liveRouteQuery(orderId), enabled: order !== undefined });
  const route = useMemo(() => order && data && advanceRoute(data, order), [order, data]);

  useEffect(() => {
    if (route) {
      saveRoute(route);
    }
  }, [route]);
  return route;
}
