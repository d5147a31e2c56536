import type { Order } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPorts } from '../../services/core/ports';
import { dismissRejectedDelivery, finishDelivery } from '../../services/driver/finishDelivery';
import { getFreshPosition } from '../../services/driver/latestFix';
import { recordOpenOrders, useDelivery, type Handoff } from '../../state/delivery';
import { useOutboxEntries } from '../../state/outbox';
import { useOpenOrders } from '../orders/useOrders';

export function useActiveDelivery() {
  const query = useOpenOrders('driver');
  const orders = query.data ?? [];
  const orderIds = useDelivery(state => state.orderIds);

  useEffect(() => {
    if (query.data) {
      recordOpenOrders(query.data.map(({ id }) => id));
    }
  }, [query.data]);

  const endedOrderIds = orderIds.filter(orderId => !orders.some(({ id }) => id === orderId));
  return { query, orders, endedOrderIds };
}

export function useFinishDelivery(order: Order) {
  const entry = useOutboxEntries('delivery').find(({ orderId }) => orderId === order.id);
  const { mutate, isPending } = useMutation({
    mutationFn: (handoff: Handoff) =>
      finishDelivery(order, { ...handoff, position: getFreshPosition() ?? null }),
    onSuccess: isSaved => getPorts().device.haptic(isSaved ? 'success' : 'error'),
  });
  return {
    finish: mutate,
    isPending,
    isUnsent: entry !== undefined && !entry.rejection && !isPending,
    failure: entry?.rejection?.message,
  };
}

export function useRejectedDeliveries() {
  const entries = useOutboxEntries('delivery').filter(entry => entry.rejection);
  return { entries, dismiss: dismissRejectedDelivery };
}
