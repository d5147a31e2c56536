import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { scheduleWithJsTimer } from '../../../platform/jsTimer';

/** The app is in the background, with no React tree. */
vi.mock('react-native', () => ({
  AppState: { currentState: 'background', addEventListener: () => ({ remove() {} }) },
}));

const importApp = async () => ({
  ...(await import('../../../src/services/auth/account.service')),
  ...(await import('../../../src/services/auth/signIn.service')),
  ...(await import('../../../src/services/background/session')),
  ...(await import('../../../src/services/chat/outgoingMessages')),
  ...(await import('../../../src/services/core/api')),
  ...(await import('../../../src/services/core/persisted')),
  ...(await import('../../../src/services/core/ports')),
  ...(await import('../../../src/services/core/queries')),
  ...(await import('../../../src/services/driver/finishDelivery')),
  ...(await import('../../../src/services/orders/orderActions')),
  ...(await import('../../../src/services/outbox/entries')),
  ...(await import('../../../src/services/store/edits.service')),
  ...(await import('../../../src/state/account')),
  ...(await import('../../../src/state/chat')),
  ...(await import('../../../src/state/link')),
  ...(await import('../../../src/state/outbox')),
});

/**
 * Starts the session of a new process, whose storage and secrets are the Map `disk`. Its socket
 * never opens, so only the outbox's own timers cause a retry.
 */
export async function launchApp({ disk, apiUrl, httpAdapter }) {
  vi.resetModules();
  const app = await importApp();
  const read = async key => disk.get(key) ?? null;
  const write = async (key, value) => disk.set(key, value);
  const remove = async key => disk.delete(key);
  const doNothing = async () => {};
  const subscribe = () => () => {};
  const ports = {
    storage: { getItem: read, setItem: write, removeItem: remove },
    secrets: { read, write, remove },
    device: { randomId: randomUUID, languageTag: () => 'es-MX' },
    push: {
      register: doNothing,
      isAllowed: async () => true,
      unregister: doNothing,
      display: vi.fn(doNothing),
      onMessage: subscribe,
      onOpen: subscribe,
    },
    camera: { discardAll: doNothing },
    alarm: { ring: doNothing, chime: doNothing, silence: doNothing },
    background: { keepAlive: doNothing, setWakeLock() {}, setAutoLockPrevented() {} },
    scheduleTask: scheduleWithJsTimer,
    systemSettings: { runChecks: async () => ({}) },
    location: { watch: subscribe },
    openSocket: () => ({ close() {} }),
    network: { apiUrl, appBuild: 1, httpAdapter, watch: subscribe },
  };
  app.setPorts(ports);
  await app.session.start(doNothing);
  return { ...app, ports };
}
