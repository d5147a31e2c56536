// A locked Android phone fires no JavaScript timer: see JavaTimerManager.kt in react-native.
import { setTimeout as sleep } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';
import { scheduleTask } from '../../platform/timers';
import { session } from '../../src/services/background/session';
import { setPorts } from '../../src/services/core/ports';
import { queryClient } from '../../src/services/core/queries';
import { endSignIn } from '../../src/services/core/tokens';
import { installBackgroundModule, installNotifeeModule } from './support/nativeModules';
import { portsFor } from './support/ports';
import { setUpServerProcess } from './support/server';

jest.mock('../../platform/device', () => ({ device: { languageTag: () => 'es-MX' } }));

const town = setUpServerProcess();
installNotifeeModule();
const native = installBackgroundModule();
const { alarm } = require('../../platform/notifications/alarm');

/** Native timers run this many times faster, so that the 60 s poll takes 3 s. */
const TIME_SCALE = 20;

let sockets, isOrderPlaced, emitNetworkState;

async function waitUntil(isMet) {
  for (let attempt = 0; attempt < 1_500 && !isMet(); attempt++) {
    await sleep(20);
  }
}

async function launchAndLock({ timeScale = 1 } = {}) {
  const ports = portsFor(town.url, town.tokens.owner);
  sockets = [];
  isOrderPlaced = false;

  /** Omits the server's new order until `isOrderPlaced`. */
  async function httpAdapter(request) {
    const response = await ports.network.httpAdapter(request);
    const isHidden = !isOrderPlaced && response.data.includes(town.newOrder.id);
    return isHidden
      ? { ...response, data: JSON.stringify({ ...JSON.parse(response.data), items: [] }) }
      : response;
  }

  setPorts({
    ...ports,
    alarm,
    scheduleTask: (task, delayMs) => scheduleTask(task, delayMs / timeScale),
    network: {
      ...ports.network,
      httpAdapter,
      watch(listener) {
        emitNetworkState = listener;
        listener(true, 'wifi');
        return () => {};
      },
    },
    openSocket(_, listeners) {
      sockets.push(listeners);
      void Promise.resolve().then(listeners.onOpen);
      return { send() {}, close() {} };
    },
  });
  AppState.currentState = 'background';
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  await session.start(() => {});
  await waitUntil(() => queryClient.getQueryData(['orders', 'open']) && !queryClient.isFetching());
  native.playAlarm.mockClear();
}

afterEach(async () => {
  await endSignIn();
  session.stop();
  jest.useRealTimers();
});

test('a change from Wi-Fi to mobile data replaces the socket', async () => {
  await launchAndLock();

  emitNetworkState(true, 'wifi');
  expect(sockets).toHaveLength(1);
  emitNetworkState(true, 'cellular');
  expect(sockets).toHaveLength(2);
});

if (Platform.OS === 'android') {
  test('with timers frozen, a dropped socket reconnects and the missed order rings', async () => {
    await launchAndLock();

    sockets[0].onClose('lost');
    isOrderPlaced = true;
    await waitUntil(() => native.playAlarm.mock.lastCall);

    expect(sockets).toHaveLength(2);
    expect(native.playAlarm.mock.calls).toEqual([[true]]);
  });

  test('with timers frozen and a silent socket, polling finds the order and it rings', async () => {
    await launchAndLock({ timeScale: TIME_SCALE });

    isOrderPlaced = true;
    await waitUntil(() => native.playAlarm.mock.lastCall);

    expect(sockets).toHaveLength(1);
    expect(native.playAlarm.mock.calls).toEqual([[true]]);
  });
}
