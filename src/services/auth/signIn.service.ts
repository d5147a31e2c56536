import { useAccount } from '../../state/account';
import { accountStorage } from '../core/accountStorage';
import { api } from '../core/api';
import { restoreKeptSlices } from '../core/kept';
import { restoreKeptQueries } from '../core/keptQueries';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { beginSignIn, currentSignIn, endSignIn, loadTokens } from '../core/tokens';
import { townQuery } from '../core/town.service';
import { meQuery } from './account.service';

/** It belongs to the phone, not the account, so a saved card still works after signing in again. */
async function deviceKey(): Promise<string> {
  const { secrets, device } = getPorts();
  const key = (await secrets.read('deviceKey')) ?? device.randomId();
  await secrets.write('deviceKey', key);
  return key;
}

async function openAccountStorage() {
  await accountStorage.open();
  restoreKeptSlices();
  await restoreKeptQueries();
}

/** At start-up. It needs no connection. */
export async function resumeSignIn(): Promise<void> {
  if (useAccount.getState().isSignedIn) {
    // Android can draw the app anew in a process that never stopped.
    return;
  }
  const isSignedIn = await loadTokens();
  // With no tokens, wiping finishes a sign-out that was cut short.
  await (isSignedIn ? openAccountStorage() : accountStorage.wipe());
  useAccount.setState({ isSignedIn });
}

export const requestCode = (phoneNumber: string) =>
  api('requestCode', { body: { phone: phoneNumber } });

export async function signInWithCode(phoneNumber: string, code: string): Promise<void> {
  const { accessToken, refreshToken } = await api('verifyCode', {
    body: { phone: phoneNumber, code, deviceKey: await deviceKey() },
  });
  await beginSignIn({ accessToken, refreshToken });
  await openAccountStorage();
  await Promise.all([queryClient.prefetchQuery(meQuery), queryClient.prefetchQuery(townQuery)]);
  useAccount.setState({ isSignedIn: true });
}

/** The phone forgets the account at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const refreshToken = currentSignIn()?.tokens.refreshToken;
  await Promise.allSettled([
    endSignIn(),
    refreshToken && api('signOut', { body: { refreshToken } }),
  ]);
}
