import type { Order } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPorts } from '../../services/core/ports';
import { dismissRejectedDelivery, finishDelivery } from '../../services/driver/finishDelivery';
import { useDelivery, type Handoff } from '../../state/delivery';
import { useOutboxEntries } from '../../state/outbox';
import { useOpenOrders } from '../orders/useOrders';

export function useActiveDelivery() {
  const query = useOpenOrders('driver');
  const order = query.data?.[0];
  const orderId = order?.id;
  const lastOrderId = useDelivery(state => state.lastOrderId);

  useEffect(() => {
    if (orderId) {
      useDelivery.setState({ lastOrderId: orderId });
    }
  }, [orderId]);

  return {
    query,
    order,
    endedOrderId: order ? null : lastOrderId,
    dismissEnding: () => useDelivery.setState({ lastOrderId: null }),
  };
}

export function useFinishDelivery(order: Order) {
  const entry = useOutboxEntries('delivery').find(({ orderId }) => orderId === order.id);
  const { mutate, isPending } = useMutation({
    mutationFn: (handoff: Handoff) => finishDelivery(order, handoff),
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
