import type { RequestOf } from '@huacal/contract';
import { useAccount } from '../../state/account';
import { restorePersistedSlices } from '../../state/persistedSlices';
import { accountStorage } from '../core/accountStorage';
import { api } from '../core/api';
import { restorePersistedQueries } from '../core/persistedQueries';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { beginSignIn, currentSignIn, endSignIn, loadTokens } from '../core/tokens';
import { townQuery } from '../core/town.service';
import { addEntry, removeEntries, resumeStalledEntries, waitForAttempt } from '../outbox/entries';
import { clearLostEntries, restoreLostEntries } from '../outbox/lostEntries';
import { migrateQueuesToOutbox } from '../outbox/migrateQueues';
import { resolveOrphanedOutbox, saveOrphanedOutbox } from '../outbox/orphanedOutbox';
import type { EntryHandler } from '../outbox/OutboxWorker';
import { flushPendingSignOuts, restorePendingSignOuts } from '../outbox/pendingSignOuts';
import { meQuery } from './account.service';

/** It belongs to the phone, not the account, so a saved card still works after signing in again. */
async function deviceKey(): Promise<string> {
  const { secrets, device } = getPorts();
  const key = (await secrets.read('deviceKey')) ?? device.randomId();
  await secrets.write('deviceKey', key);
  return key;
}

/** Requires `accountStorage` to be open. */
async function restoreAccountState() {
  await restorePersistedQueries();
  await migrateQueuesToOutbox();
  restorePersistedSlices();
}

/** At start-up. It needs no connection. */
export async function resumeSignIn(): Promise<void> {
  if (useAccount.getState().isSignedIn) {
    // Android can draw the app anew in a process that never stopped.
    return;
  }
  const [isSignedIn] = await Promise.all([
    loadTokens(),
    restorePendingSignOuts(),
    restoreLostEntries(),
  ]);
  await accountStorage.open();
  if (isSignedIn) {
    await restoreAccountState();
  } else {
    // With no tokens, wiping finishes a sign-out that was cut short.
    await saveOrphanedOutbox();
    await accountStorage.wipe();
  }
  useAccount.setState({ isSignedIn });
}

export const requestCode = (body: RequestOf<'requestCode'>['body']) => api('requestCode', { body });

export async function signInWithCode(
  phoneNumber: string,
  code: string,
  attemptId: string,
): Promise<void> {
  const { accessToken, refreshToken, isNew } = await api('verifyCode', {
    body: { phone: phoneNumber, code, attemptId, deviceKey: await deviceKey() },
  });
  await beginSignIn({ accessToken, refreshToken });
  await accountStorage.open();
  await resolveOrphanedOutbox({ phone: phoneNumber, isNew });
  await Promise.all([restoreAccountState(), clearLostEntries()]);
  await Promise.all([queryClient.prefetchQuery(meQuery), queryClient.prefetchQuery(townQuery)]);
  useAccount.setState({ isSignedIn: true, suspension: undefined });
  resumeStalledEntries();
}

/** Deletes the account from the phone at once. The outbox tells the server, now or when it can. */
export async function signOut(): Promise<void> {
  const refreshToken = currentSignIn()?.tokens.refreshToken;
  const id = getPorts().device.randomId();
  if (refreshToken) {
    addEntry({ id, kind: 'signOut', refreshToken });
  }
  await Promise.all([endSignIn(), waitForAttempt(id)]);
  await flushPendingSignOuts();
}

export const signOutHandler: EntryHandler<'signOut'> = {
  send: ({ refreshToken }) => api('signOut', { body: { refreshToken } }),
  // A token that the server rejects has no session to end.
  onRejected: entry => removeEntries([entry]),
};
