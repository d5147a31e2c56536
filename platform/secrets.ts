import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretVault } from '../src/ports/secrets';

const entry = (name: string) => ({ service: `mx.huacal.app.${name}` });

export const secrets: SecretVault = {
  async read(name) {
    const stored = await getGenericPassword(entry(name));
    return stored ? stored.password : null;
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
