import type { Address, RequestOf } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { changedFields } from '../core/changedFields';
import { queryClient } from '../core/queries';

export type AddressBody = RequestOf<'addAddress'>['body'];

export const addressesQuery = queryOptions({
  queryKey: ['addresses'],
  queryFn: async ({ signal }) => (await api('listAddresses', { signal })).items,
  meta: { keepOffline: true },
});

export const refreshAddresses = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: addressesQuery.queryKey });

async function changeList(change: (addresses: Address[]) => Address[]): Promise<void> {
  const { queryKey } = addressesQuery;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (addresses = []) => change(addresses));
  void refreshAddresses();
}

/** Adds or replaces by id, so that trying again after a lost answer makes no twin. */
export async function keepAddress(body: AddressBody): Promise<Address> {
  const kept = await api('addAddress', { body });
  await changeList(addresses =>
    addresses.some(({ id }) => id === kept.id)
      ? addresses.map(address => (address.id === kept.id ? kept : address))
      : [kept, ...addresses],
  );
  return kept;
}

/** Saves what differs from `before`, so that another phone's edit of other fields is kept. */
export async function updateAddress(before: Address, after: AddressBody): Promise<Address> {
  const latest = (await queryClient.fetchQuery(addressesQuery)).find(({ id }) => id === before.id);
  return keepAddress({ ...after, ...latest, ...changedFields<AddressBody>(before, after) });
}

export async function forgetAddress(id: string): Promise<void> {
  await api('deleteAddress', { params: { id } });
  await changeList(addresses => addresses.filter(address => address.id !== id));
}
