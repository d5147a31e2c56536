import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';

export const driverQuery = queryOptions({
  queryKey: ['driver'],
  queryFn: ({ signal }) => api('getDriver', { signal }),
  meta: { keepOffline: true },
});
