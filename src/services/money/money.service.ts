import type { Holding, Period } from '@huacal/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

export const earningsQuery = (weeksAgo: number) =>
  queryOptions({
    queryKey: ['money', 'earnings', weeksAgo],
    queryFn: ({ signal }) => api('getEarnings', { query: { weeksAgo }, signal }),
    meta: { keepOffline: weeksAgo === 0 },
  });

export const payoutsQuery = (storeId: string, period: Period, ago: number) =>
  queryOptions({
    queryKey: ['money', 'payouts', storeId, period, ago],
    queryFn: ({ signal }) =>
      api('getPayouts', { params: { id: storeId }, query: { period, ago }, signal }),
    meta: { keepOffline: ago === 0 },
  });

export const storeHandoversQuery = (id: string) =>
  queryOptions({
    queryKey: ['money', 'handovers', id],
    queryFn: async ({ signal }) =>
      (await api('listStoreHandovers', { params: { id }, signal })).items,
  });

export const handoverHistoryQuery = infiniteQueryOptions({
  queryKey: ['money', 'handoverHistory'],
  initialPageParam: null as string | null,
  queryFn: ({ pageParam, signal }) =>
    api('listHandovers', { query: { cursor: pageParam ?? undefined }, signal }),
  getNextPageParam: page => page.nextCursor,
  select: ({ pages }) => pages.flatMap(page => page.items),
});

export const pickupDebtsQuery = queryOptions({
  queryKey: ['money', 'pickupDebts'],
  queryFn: async ({ signal }) => (await api('listPickupDebts', { signal })).items,
  // `money:changed` is missed while no money screen is mounted.
  staleTime: 0,
});

export async function refreshMoney(): Promise<void> {
  // Invalidating alone would let a first fetch finish with figures from before the change.
  await queryClient.cancelQueries({ queryKey: ['money'] });
  await queryClient.invalidateQueries({ queryKey: ['money'] });
}

export const recordHandover = (id: string, storeId: string, amountCents: number) =>
  api('recordHandover', { params: { id }, body: { storeId, amountCents } });

export const confirmHandover = (id: string) => api('confirmHandover', { params: { id } });

export const disputeHandover = (id: string, note?: string | null) =>
  api('disputeHandover', { params: { id }, body: { note } });

export const withdrawHandover = (id: string) => api('withdrawHandover', { params: { id } });

export const recordCashReceived = (
  id: string,
  { storeId, driverId, heldCents }: Holding,
  amountCents: number,
) =>
  api('recordCashReceived', {
    params: { id: storeId, hid: id },
    body: { driverId, amountCents, expectedHeldCents: heldCents },
  });

export const confirmPickupRepayment = (id: string) =>
  api('confirmPickupRepayment', { params: { id } });
