import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

export const releasesQuery = queryOptions({
  queryKey: ['releases'],
  queryFn: async ({ signal }) => (await api('listReleases', { signal })).items,
  meta: { keepOffline: true },
});

export const refreshReleases = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: releasesQuery.queryKey });

/** News of a released order means that it is the driver's again. */
export function refreshReleasesIfListed(order: { id: string }): void {
  if (
    queryClient.getQueryData(releasesQuery.queryKey)?.some(({ orderId }) => orderId === order.id)
  ) {
    void refreshReleases();
  }
}
