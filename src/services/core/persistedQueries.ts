import type { DehydratedState, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { migrateQueryData } from './persistedSchemas';
import { queryClient } from './queries';
import { scheduleTask, type CancelTask } from './scheduler';

const STORAGE_KEY = 'queries';
/** Never change it: the library deletes a cache that was stored with another value. */
const BUSTER = '1';
/** In characters. Android cannot read back a stored value of more than 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;
const QUERY_OVERHEAD_LENGTH = 600;
const SAVE_DELAY_MS = 100;

type PersistedQuery = DehydratedState['queries'][number];

const isPersisted = (query: Pick<Query, 'meta' | 'state'>) =>
  query.meta?.keepOffline === true && query.state.data !== undefined;

/** The data from before a failed refetch is still valid. */
const clearError = (query: PersistedQuery): PersistedQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

const lengthCache = new WeakMap<object, number>();

/** Cached, so that an oversized response is not serialized again at every order event. */
function getSerializedLength({ state }: PersistedQuery): number {
  const data = Object(state.data);
  const length = lengthCache.get(data) ?? JSON.stringify(data).length;
  lengthCache.set(data, length);
  return length + QUERY_OVERHEAD_LENGTH;
}

/** Active queries come first, then the newest. */
function selectWithinLimit(queries: PersistedQuery[]): PersistedQuery[] {
  const getPriority = ({ queryHash, state }: PersistedQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive()
      ? Number.MAX_SAFE_INTEGER
      : state.dataUpdatedAt;
  let remainingLength = MAX_CACHE_LENGTH;
  return queries
    .sort((one, other) => getPriority(other) - getPriority(one))
    .filter(query => {
      const length = getSerializedLength(query);
      const fits = length <= remainingLength;
      remainingLength -= fits ? length : 0;
      return fits;
    });
}

function migrateQuery(query: PersistedQuery): PersistedQuery[] {
  const data = migrateQueryData(query.queryKey, query.state.data);
  return data === undefined ? [] : [{ ...query, state: { ...query.state, data } }];
}

const replaceQueries = (client: PersistedClient, queries: PersistedQuery[]): PersistedClient => ({
  ...client,
  clientState: { queries, mutations: [] },
});

const persister: Persister = {
  persistClient(client) {
    const queries = selectWithinLimit(client.clientState.queries.map(clearError));
    return accountStorage.setItem(STORAGE_KEY, JSON.stringify(replaceQueries(client, queries)));
  },
  restoreClient() {
    const client: PersistedClient | null = JSON.parse(
      accountStorage.getItem(STORAGE_KEY) ?? 'null',
    );
    return client
      ? replaceQueries(client, client.clientState.queries.flatMap(migrateQuery))
      : undefined;
  },
  removeClient: () => accountStorage.removeItem(STORAGE_KEY),
};

const options = { queryClient, persister, buster: BUSTER };

// The data can be fetched again, so a corrupt value or a full disk is not fatal.
const ignoreError = () => {};

/** Saves the `keepOffline` queries after each change, until the returned function is called. */
export function startQueryPersistence(): () => void {
  let cancelSave: CancelTask | undefined;

  function saveQueries() {
    cancelSave = undefined;
    const dehydrateOptions = { shouldDehydrateQuery: isPersisted };
    persistQueryClientSave({ ...options, dehydrateOptions }).catch(ignoreError);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if ((hasNewData || event.type === 'removed') && isPersisted(event.query)) {
      cancelSave ??= scheduleTask(saveQueries, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    cancelSave?.();
  };
}

export const restorePersistedQueries = (): Promise<void> =>
  persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(ignoreError);
