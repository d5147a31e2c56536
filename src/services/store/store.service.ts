import type { OwnStore, RequestOf } from '@huacal/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { refreshMe } from '../auth/account.service';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

export type StoreChanges = RequestOf<'updateStore'>['body'];

export const ownStoreQuery = queryOptions({
  queryKey: ['ownStore'],
  queryFn: ({ signal }) => api('getOwnStore', { signal }),
  meta: { keepOffline: true },
});

export const refreshOwnStore = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ownStoreQuery.queryKey });

async function keep(store: OwnStore): Promise<OwnStore> {
  // A read that set out before the change would put the old values back.
  await queryClient.cancelQueries({ queryKey: ownStoreQuery.queryKey });
  queryClient.setQueryData(ownStoreQuery.queryKey, store);
  return store;
}

export const updateStore = (id: string, body: StoreChanges): Promise<OwnStore> =>
  api('updateStore', { params: { id }, body }).then(keep);

export async function applyAsStore(body: RequestOf<'applyAsStore'>['body']): Promise<void> {
  await keep(await api('applyAsStore', { body }));
  await refreshMe();
}

export const storeRatingsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['storeRatings', id],
    queryFn: ({ pageParam, signal }) =>
      api('listStoreRatings', { params: { id }, query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
