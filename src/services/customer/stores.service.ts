import type { Point } from '@huacal/contract';
import { keepPreviousData, queryOptions, skipToken } from '@tanstack/react-query';
import { translator } from '../../copy';
import { api } from '../core/api';
import { ApiError, isRefusal } from '../core/ApiError';
import { queryClient } from '../core/queries';

/** Where stores are measured from: a saved address, or else the phone. */
export interface Origin {
  /** Stays the same while the phone's position wanders, so that the kept list is found offline. */
  name: string;
  point: Point | undefined;
}

export const nearbyStoresQuery = ({ name, point }: Origin) =>
  queryOptions({
    queryKey: ['nearbyStores', name],
    queryFn: point
      ? async ({ signal }) => (await api('listStores', { query: point, signal })).items
      : skipToken,
    meta: { keepOffline: true },
  });

export const storeSearchQuery = ({ name, point }: Origin, q: string) =>
  queryOptions({
    queryKey: ['storeSearch', name, q],
    queryFn:
      point && q
        ? async ({ signal }) => (await api('listStores', { query: { ...point, q }, signal })).items
        : skipToken,
    placeholderData: q ? keepPreviousData : undefined,
    gcTime: 60_000,
  });

/** A cart or a receipt can refer to a suspended or deleted store, which responds `not_found`. */
function rethrowStoreError(error: unknown): never {
  if (isRefusal(error, 'not_found')) {
    const message = translator.t('account:failure.storeUnlisted');
    throw new ApiError({ code: 'not_found', message }, error.status);
  }
  throw error;
}

export const storefrontQuery = (id: string, point?: Point) =>
  queryOptions({
    queryKey: ['storefront', id, point],
    queryFn: ({ signal }) =>
      api('getStore', { params: { id }, query: point ?? {}, signal }).catch(rethrowStoreError),
  });

export const storeLinkQuery = (slug: string) =>
  queryOptions({
    queryKey: ['storeLink', slug],
    queryFn: ({ signal }) =>
      api('resolveStoreLink', { query: { slug }, signal }).catch(rethrowStoreError),
  });

export const shelvesQuery = (id: string) =>
  queryOptions({
    queryKey: ['shelves', id],
    queryFn: ({ signal }) => api('getMenu', { params: { id }, signal }).catch(rethrowStoreError),
  });

/** Marks a store and its menu as stale. They are fetched when their screen is next in front. */
export const invalidateStore = (id: string) =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: ['storefront', id] }),
    queryClient.invalidateQueries({ queryKey: shelvesQuery(id).queryKey }),
  ]);
