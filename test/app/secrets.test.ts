import { beforeEach, expect, test, vi } from 'vitest';
import { secrets } from '../../platform/secrets';

const { storage, keychain, Platform, getGenericPassword } = vi.hoisted(() => ({
  storage: new Map(),
  keychain: new Map(),
  Platform: {},
  getGenericPassword: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async key => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
  },
}));
vi.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword,
  setGenericPassword: async (_, password, { service }) => keychain.set(service, { password }),
  resetGenericPassword: async ({ service }) => keychain.delete(service),
}));

beforeEach(async () => {
  Platform.OS = 'ios';
  storage.clear();
  keychain.clear();
  getGenericPassword.mockImplementation(async ({ service }) => keychain.get(service) ?? false);
  await secrets.read('tokens');
  await secrets.write('tokens', 'secret');
});

test('a restart keeps the tokens', async () => {
  expect(await secrets.read('tokens')).toBe('secret');
});

test('a reinstall, which keeps only the Keychain, starts signed out', async () => {
  storage.clear();
  expect(await secrets.read('tokens')).toBeNull();
});

test('an upgrade from version 1, which wrote no install marker, stays signed in', async () => {
  storage.clear();
  storage.set('kept', 'role');
  expect(await secrets.read('tokens')).toBe('secret');
});

test('an unreadable Keystore reads as signed out, and its entry is deleted', async () => {
  Platform.OS = 'android';
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  expect(await secrets.read('tokens')).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a Keystore that fails once keeps the tokens', async () => {
  Platform.OS = 'android';
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore busy'));
  expect(await secrets.read('tokens')).toBe('secret');
});

test('a Keychain that is still locked keeps the tokens', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(secrets.read('tokens')).rejects.toThrow('not allowed');
  expect(await secrets.read('tokens')).toBe('secret');
});
