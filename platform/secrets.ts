import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretVault } from '../src/ports/secrets';

const INSTALL_MARKER_KEY = 'installed';
/** The index of `accountStorage`. Version 1 wrote no marker, but has this key while signed in. */
const ACCOUNT_INDEX_KEY = 'kept';
const READ_ATTEMPTS = 3;
const READ_RETRY_MS = 500;

const entry = (name: string) => ({ service: `mx.huacal.app.${name}` });

/** The Keychain outlives an uninstall, and AsyncStorage does not. */
async function deleteTokensOfPreviousInstall() {
  if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) {
    return;
  }
  if (!(await AsyncStorage.getItem(ACCOUNT_INDEX_KEY))) {
    await resetGenericPassword(entry('tokens'));
  }
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

async function readSecret(name: string) {
  const stored = await getGenericPassword(entry(name));
  return stored ? stored.password : null;
}

/** A busy Keystore fails briefly. One that has lost its key fails for good, and the entry is deleted. */
async function readFromKeystore(name: string) {
  for (let attempt = 1; attempt <= READ_ATTEMPTS; attempt++) {
    try {
      return await readSecret(name);
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, READ_RETRY_MS));
    }
  }
  await resetGenericPassword(entry(name)).catch(() => undefined);
  return null;
}

export const secrets: SecretVault = {
  async read(name) {
    if (name === 'tokens') {
      await deleteTokensOfPreviousInstall();
    }
    // The Keychain fails before the first unlock, which must not sign the user out.
    return Platform.OS === 'ios' ? readSecret(name) : readFromKeystore(name);
  },
  async write(name, value) {
    await setGenericPassword(name, value, {
      ...entry(name),
      // A locked phone in a driver's pocket must renew its tokens, and no backup may carry them off.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(name) {
    await resetGenericPassword(entry(name));
  },
};
