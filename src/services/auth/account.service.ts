import type { RequestOf, User } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { settleRole } from '../../state/role';
import { api } from '../core/api';
import { isOutcomeUnknown } from '../core/ApiError';
import { queryClient } from '../core/queries';
import { endSignIn } from '../core/tokens';

const ME_KEY = ['me'];
const launchedAt = Date.now();

/** True until the user has been fetched since the launch or the sign-in. */
const isFirstLoad = () => (queryClient.getQueryState(ME_KEY)?.dataUpdatedAt ?? 0) < launchedAt;

export const meQuery = queryOptions({
  queryKey: ME_KEY,
  async queryFn() {
    const me = await api('getMe');
    settleRole(me, isFirstLoad());
    return me;
  },
  staleTime: Infinity,
  meta: { keepOffline: true },
});

export const refreshMe = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: meQuery.queryKey, exact: true });

export async function updateMe(body: RequestOf<'updateMe'>['body']): Promise<User> {
  const me = await api('updateMe', { body });
  queryClient.setQueryData(meQuery.queryKey, me);
  return me;
}

export const privacyNoticeQuery = (language: string) =>
  queryOptions({
    queryKey: ['privacyNotice', language],
    queryFn: () => api('getPrivacyNotice'),
    meta: { keepOffline: true },
  });

export const termsQuery = (language: string) =>
  queryOptions({
    queryKey: ['terms', language],
    queryFn: () => api('getTerms'),
    meta: { keepOffline: true },
  });

export const previewDeletion = () => api('previewDeletion');

export async function deleteAccount(acceptOpenBalance: boolean): Promise<void> {
  try {
    await api('deleteMe', { body: { acceptOpenBalance } });
  } catch (error) {
    if (isOutcomeUnknown(error)) {
      // If only the response was lost, the next request learns of the deletion and signs out.
      await api('getMe');
    }
    throw error;
  }
  await endSignIn({ wasDeleted: true });
}
