import type { Release, RequestOf } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

export type Handoff = RequestOf<'deliverOrder'>['body'];

interface DeliveryState {
  /** The orders whose ending the driver has yet to read, earliest first, then those in hand. */
  orderIds: string[];
  /** The latest releases that the driver has read and closed, by `getReleaseKey`. */
  dismissedReleaseKeys: string[];
}

export const useDelivery = createPersistedSlice<DeliveryState>(
  'delivery',
  () => ({ orderIds: [], dismissedReleaseKeys: [] }),
  [
    // Version 1 also held `unsent`, which `migrateQueuesToOutbox` has read by now.
    ({ lastOrderId }: { lastOrderId: string | null }) => ({ lastOrderId }),
    ({ lastOrderId }: { lastOrderId: string | null }) => ({
      orderIds: lastOrderId ? [lastOrderId] : [],
    }),
  ],
);

/** Orders that share no trip with the recorded ones replace them. */
export function recordOpenOrders(openIds: string[]): void {
  const { orderIds } = useDelivery.getState();
  const endedIds = orderIds.filter(id => !openIds.includes(id));
  const isNewTrip = openIds.length > 0 && endedIds.length === orderIds.length;
  const nextIds = isNewTrip ? openIds : [...endedIds, ...openIds];
  if (nextIds.join() !== orderIds.join()) {
    useDelivery.setState({ orderIds: nextIds });
  }
}

/** For news of an ending, which may reach a phone that never saw the order or has dismissed it. */
export function recordEndedOrder(orderId: string): void {
  useDelivery.setState(({ orderIds }) => ({
    orderIds: orderIds.includes(orderId) ? orderIds : [...orderIds, orderId],
  }));
}

export function dismissEndedOrders(endedIds: string[]): void {
  useDelivery.setState(({ orderIds }) => ({
    orderIds: orderIds.filter(id => !endedIds.includes(id)),
  }));
}

const MAX_DISMISSED_RELEASES = 50;

export const getReleaseKey = ({ orderId, releasedAt }: Release): string =>
  `${orderId} ${releasedAt}`;

export function dismissRelease(release: Release): void {
  useDelivery.setState(({ dismissedReleaseKeys }) => ({
    dismissedReleaseKeys: [...dismissedReleaseKeys, getReleaseKey(release)].slice(
      -MAX_DISMISSED_RELEASES,
    ),
  }));
}
