import type { RequestOf } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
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
