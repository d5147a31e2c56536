import type { IdentityChanges } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

/** Not persisted, so that no bank or tax details are stored on the phone. */
export const identityQuery = queryOptions({
  queryKey: ['identity'],
  queryFn: ({ signal }) => api('getIdentity', { signal }),
  staleTime: 0,
});

export const refreshIdentity = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: identityQuery.queryKey });

export async function updateIdentity(body: IdentityChanges): Promise<void> {
  const identity = await api('updateIdentity', { body });
  await queryClient.cancelQueries({ queryKey: identityQuery.queryKey });
  queryClient.setQueryData(identityQuery.queryKey, identity);
}
