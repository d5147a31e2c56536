import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPorts } from '../../services/core/ports';
import { finishDelivery } from '../../services/driver/finishDelivery';
import { useDelivery, type Handoff } from '../../state/delivery';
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

export function useFinishDelivery(orderId: string) {
  const isKept = useDelivery(state => state.unsent?.orderId === orderId);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (handoff: Handoff) => finishDelivery(orderId, handoff),
    onSettled: (_, failure) => getPorts().device.haptic(failure ? 'error' : 'success'),
  });
  return { finish: mutate, isPending, isUnsent: isKept && !isPending, failure: error?.message };
}
