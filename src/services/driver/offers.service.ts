import type { Offer } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { onServerEvent } from '../core/connection';
import { queryClient } from '../core/queries';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import { markRecommended, removeOffer, upsertOffer } from './offerList';

export const offersQuery = queryOptions({
  queryKey: ['offers'],
  queryFn: ({ signal }) => api('listOffers', { signal }),
  // Offers from before a break are all gone by now.
  gcTime: 0,
  staleTime: 0,
});

const { queryKey } = offersQuery;
const BURST_MS = 1_000;

export const refreshOffers = (): Promise<void> => queryClient.invalidateQueries({ queryKey });

const takenIds = new Set<string>();

/** Whether the offer was last removed because another driver claimed it. */
export const isOfferTaken = (orderId: string): boolean => takenIds.has(orderId);

/** Keeps the cached offers current until the returned function is called. */
export function subscribeToOffers(): () => void {
  let cancelRefresh: CancelTask | undefined;

  /** A burst of calls costs one request. */
  function scheduleRefresh() {
    cancelRefresh ??= scheduleTask(async () => {
      // A slow request under way may predate the change, and restarting it could starve the list.
      if (queryClient.isFetching({ queryKey })) {
        await queryClient.prefetchQuery(offersQuery);
      }
      cancelRefresh = undefined;
      await refreshOffers();
    }, BURST_MS);
  }

  function updateOffers(update: (offers: Offer[]) => Offer[]) {
    const applyUpdate = () =>
      queryClient.setQueryData(queryKey, list =>
        list && !list.paused ? { ...list, items: update(list.items) } : undefined,
      );
    applyUpdate();
    // The response under way may predate the event. Every update is idempotent.
    if (queryClient.isFetching({ queryKey })) {
      void queryClient.prefetchQuery(offersQuery).then(applyUpdate);
    }
  }

  const cleanups = [
    () => cancelRefresh?.(),
    () => takenIds.clear(),
    onServerEvent('offers:changed', ({ offer, removedId, isTaken }) => {
      if (offer) {
        takenIds.delete(offer.id);
        updateOffers(offers => upsertOffer(offers, offer));
      } else if (removedId) {
        if (isTaken) {
          takenIds.add(removedId);
        }
        updateOffers(offers => removeOffer(offers, removedId));
      } else {
        scheduleRefresh();
      }
    }),
    onServerEvent('offer:recommended', ({ orderId }) => {
      updateOffers(offers => markRecommended(offers, orderId));
      if (!queryClient.getQueryData(queryKey)?.items.some(({ id }) => id === orderId)) {
        scheduleRefresh();
      }
    }),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}
