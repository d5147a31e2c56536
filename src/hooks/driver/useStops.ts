import { listStops, type Order, type Role, type Stop } from '@huacal/contract';
import { useMemo, useState } from 'react';
import { useOutboxEntries } from '../../state/outbox';

export const getStopKey = ({ kind, order }: Stop): string => `${kind} ${order.id}`;

/** Whom the driver meets at the stop. */
export function getStopParty({ kind, order }: Stop): Role {
  if (kind === 'dropoff') {
    return 'customer';
  }
  return order.transfer ? 'driver' : 'store';
}

/**
 * The stops of `orders`, which must not be empty, with the current one first. That is the planner's
 * next stop unless the driver selects another. It needs no connection.
 */
export function useStops(orders: Order[]) {
  const [selectedKey, setSelectedKey] = useState<string>();
  const deliveries = useOutboxEntries('delivery');

  const isUnsent = ({ order }: Stop) =>
    deliveries.some(entry => entry.orderId === order.id && entry.isStalled && !entry.rejection);
  const isActionable = (stop: Stop) =>
    !isUnsent(stop) &&
    (stop.kind !== 'dropoff' || (stop.order.pickedUpAt !== null && !stop.order.transfer));

  const planned = useMemo(() => listStops(orders), [orders]);
  const actionable = planned.filter(isActionable);
  const currentStop =
    actionable.find(stop => getStopKey(stop) === selectedKey) ?? actionable[0] ?? planned[0]!;

  return {
    stops: [...new Set([currentStop, ...planned.filter(stop => !isUnsent(stop)), ...planned])],
    currentStop,
    isUnsent,
    canSelect: (stop: Stop) => stop !== currentStop && isActionable(stop),
    selectStop: (stop: Stop) => setSelectedKey(getStopKey(stop)),
  };
}

export type DeliveryStops = ReturnType<typeof useStops>;
