import type { RequestOf } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { onServerEvent } from '../core/connection';
import { queryClient } from '../core/queries';

export const driverQuery = queryOptions({
  queryKey: ['driver'],
  queryFn: ({ signal }) => api('getDriver', { signal }),
  meta: { keepOffline: true },
});

export async function updateDriver(body: RequestOf<'updateDriver'>['body']): Promise<void> {
  const driver = await api('updateDriver', { body });
  await queryClient.cancelQueries({ queryKey: driverQuery.queryKey, exact: true });
  queryClient.setQueryData(driverQuery.queryKey, driver);
}

export const offersQuery = queryOptions({
  queryKey: ['offers'],
  queryFn: ({ signal }) => api('listOffers', { signal }),
  // Offers from before a delivery or a break are all gone by now.
  gcTime: 0,
  // No event says that the driver has ridden into reach of a store, or been found again.
  refetchInterval: ({ state }) => (state.data?.paused ? 5_000 : 30_000),
});

const BURST_MS = 1_000;

/** On a busy night offers change several times a second; a burst costs one request. */
export function followOffers(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = onServerEvent('offers:changed', () => {
    timer ??= setTimeout(async () => {
      // A slow request under way may predate the change, and restarting it could starve the list.
      if (queryClient.isFetching({ queryKey: offersQuery.queryKey })) {
        await queryClient.prefetchQuery(offersQuery);
      }
      timer = undefined;
      await queryClient.invalidateQueries({ queryKey: offersQuery.queryKey });
    }, BURST_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
