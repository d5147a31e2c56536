import type { Tokens } from '@huacal/contract';
import { useAccount } from '../../state/account';
import { resetPersistedSlices } from '../../state/persistedSlices';
import { showToast } from '../../state/toasts';
import { recordLostEntries } from '../outbox/lostEntries';
import { accountStorage } from './accountStorage';
import { isRefusal } from './ApiError';
import { getPorts } from './ports';
import { queryClient } from './queries';
import { runSignOutTasks } from './signOutTasks';
import { send } from './transport';

/** One object lasts from sign-in to sign-out, so comparing it tells whose answer a late one is. */
export interface SignIn {
  tokens: Tokens;
  renewal?: Promise<void>;
}

let current: SignIn | null = null;

export const currentSignIn = (): SignIn | null => current;

export async function loadTokens(): Promise<boolean> {
  const stored = await getPorts().secrets.read('tokens');
  current = stored ? { tokens: JSON.parse(stored) } : null;
  return current !== null;
}

const storeTokens = (tokens: Tokens) => getPorts().secrets.write('tokens', JSON.stringify(tokens));

function emptyMemory() {
  queryClient.clear();
  resetPersistedSlices();
  return runSignOutTasks();
}

export async function beginSignIn(tokens: Tokens): Promise<void> {
  // Work that was under way at the last sign-out may have left something in memory since.
  await Promise.all([emptyMemory(), storeTokens(tokens)]);
  current = { tokens };
}

/** Removes every trace of the account from the phone. It needs no connection. */
export async function endSignIn({ wasDeleted = false } = {}): Promise<void> {
  const { secrets, push, camera, alarm } = getPorts();
  current = null;
  useAccount.setState({ isSignedIn: false, wasDeleted });
  await Promise.allSettled([
    secrets.remove('tokens'),
    accountStorage.wipe(),
    push.unregister(),
    camera.discardAll(),
    alarm.silence(),
    emptyMemory(),
  ]);
}

/** Only the server's own word signs a person out: never a network error, a 429 or a 5xx. */
export async function endIfTurnedAway(signIn: SignIn, error: unknown): Promise<void> {
  const isTurnedAway = isRefusal(error, 'unauthorized') || isRefusal(error, 'account_suspended');
  if (!isTurnedAway || signIn !== current) {
    return;
  }
  if (error.details.isDeleted) {
    await endSignIn({ wasDeleted: true });
    return;
  }
  if (error.details.isSuspended) {
    useAccount.setState({ suspension: { contact: String(error.details.contact) } });
  } else {
    showToast(error.message, 'red');
  }
  await Promise.allSettled([recordLostEntries(), endSignIn()]);
}

async function renew(signIn: SignIn) {
  try {
    const { refreshToken } = signIn.tokens;
    const tokens = await send('refreshTokens', { body: { refreshToken } });
    if (signIn === current) {
      // Stored before use: once the new token is used, the old one would end the sign-in.
      await storeTokens(tokens);
      signIn.tokens = tokens;
    }
  } catch (error) {
    await endIfTurnedAway(signIn, error);
    throw error;
  } finally {
    signIn.renewal = undefined;
  }
}

/** Replaces tokens that the server turned down. Callers that hold the same ones share one refresh. */
export async function renewTokens(signIn: SignIn, turnedDown: Tokens): Promise<void> {
  if (signIn === current && signIn.tokens === turnedDown) {
    await (signIn.renewal ??= renew(signIn));
  }
}
