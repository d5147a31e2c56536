import { queryOptions } from '@tanstack/react-query';
import { api } from './api';

export const townQuery = queryOptions({
  queryKey: ['town'],
  queryFn: () => api('getTown'),
  staleTime: Infinity,
  meta: { keepOffline: true },
});
