import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { steadyZone } from './steadyZone';

export const townQuery = queryOptions({
  queryKey: ['town'],
  async queryFn() {
    const town = await api('getTown');
    return { ...town, timeZone: steadyZone(town.timeZone) };
  },
  staleTime: Infinity,
  meta: { keepOffline: true },
});
