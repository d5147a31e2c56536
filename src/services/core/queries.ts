import { QueryClient, type Query } from '@tanstack/react-query';
import { useLink } from '../../state/link';
import { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The answer is stored on the phone, and opens after a restart with no signal. */
      keepOffline?: boolean;
    };
  }
}

const DAY_MS = 86_400_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: DAY_MS,
      // The connection decides when to fetch again; with none, a query fails at once and says so.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      // By default only properties that were already read cause a render. A screen's body mounts
      // late, so a response that arrived before it would leave its skeleton showing.
      // A refetch of loaded data renders nothing, so a hook that shows one must pass 'all'.
      notifyOnChangeProps: ['data', 'error', 'isLoading'],
      retry: (failures, error) =>
        failures < 1 &&
        error instanceof ApiError &&
        error.isUnreachable &&
        useLink.getState().status === 'online',
    },
    // A paused mutation would place an order minutes after the customer gave up on it.
    mutations: { networkMode: 'always' },
  },
});

/** After a gap in which events may have been missed. */
export async function refetchEverything(): Promise<void> {
  // Invalidating does not restart a first fetch, whose answer may date from inside the gap.
  const firstFetches: Query[] = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: query => query.state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: query => firstFetches.includes(query) });
}
