import { beforeEach, expect, test, vi } from 'vitest';
import { locator } from '../../platform/locator';
import { askPermission } from '../../platform/permissions';

const system = vi.hoisted(() => ({ granted: [], listener: undefined }));

vi.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));
vi.mock('react-native-geolocation-service', () => ({ default: {} }));
vi.mock('react-native-permissions', () => {
  const getStatus = name => (system.granted.includes(name) ? 'granted' : 'denied');
  const getStatuses = names => Object.fromEntries(names.map(name => [name, getStatus(name)]));
  return {
    PERMISSIONS: { ANDROID: new Proxy({}, { get: (_, name) => name }) },
    check: async name => getStatus(name),
    checkMultiple: async names => getStatuses(names),
    // ReactActivityDelegate.java keeps one listener, which a second request replaces.
    requestMultiple: names =>
      new Promise(resolve => {
        system.listener = () => resolve(getStatuses(names));
        setTimeout(() => system.listener());
      }),
  };
});

beforeEach(() => {
  system.granted = ['ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'];
});

test('two requests at once each get their answer', async () => {
  const answers = await Promise.all([askPermission('location'), askPermission('camera')]);
  expect(answers).toEqual(['granted', 'denied']);
});

test('an approximate location is enough for a customer', async () => {
  expect(await locator.ask('foreground')).toBe('granted');
});

test('an approximate location is not enough for a driver', async () => {
  expect(await locator.isAllowed('background')).toBe(false);
  expect(await locator.ask('background')).toBe('blocked');
});

test('a precise location with the background permission is enough for a driver', async () => {
  system.granted.push('ACCESS_FINE_LOCATION');
  expect(await locator.isAllowed('background')).toBe(true);
});
