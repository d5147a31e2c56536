import type { SecretVault } from '../../../src/ports/secrets';
import type { KeyValueStorage } from '../../../src/ports/storage';
import { shelfOf } from '../handset';
import { phoneName } from './thisPhone';

const storageOn = (shelf: string): KeyValueStorage => ({
  getItem: async key => localStorage.getItem(`${shelf}/${key}`),
  setItem: async (key, value) => localStorage.setItem(`${shelf}/${key}`, value),
  removeItem: async key => localStorage.removeItem(`${shelf}/${key}`),
});

export const storage = storageOn(shelfOf(phoneName, 'storage'));

const vault = storageOn(shelfOf(phoneName, 'secrets'));

export const secrets: SecretVault = {
  read: vault.getItem,
  write: vault.setItem,
  remove: vault.removeItem,
};
