// Notifee's own JavaScript checks every call here. Only its native half is replaced.
import { Platform } from 'react-native';

jest.mock('../../platform/device', () => ({ device: { languageTag: () => 'es-MX' } }));
jest.mock('../../platform/permissions', () => ({ isPermitted: jest.fn(async () => true) }));

const isAndroid = Platform.OS === 'android';
const text = { title: 'Pedido nuevo', body: '#K7M4QD' };
const notice = (kind, id = kind) => ({ ...text, id, kind, role: 'customer', orderId: 'order-1' });
const [LOCATION, MICROPHONE, SPECIAL_USE] = [8, 128, 2 ** 30];

let native, wakeLock, appState, events, isPermitted, tray, listenForTaps, alarm, background;
const shown = () => native.displayNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  const { NativeModules, AppState, DeviceEventEmitter } = require('react-native');
  const methods =
    'addListener removeListeners createChannel isChannelBlocked displayNotification cancelNotification cancelAllNotificationsWithIds getInitialNotification stopForegroundService';
  native = NativeModules.NotifeeApiModule = {
    ...Object.fromEntries(methods.split(' ').map(name => [name, jest.fn(async () => {})])),
    ANDROID_API_LEVEL: 34,
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    getDisplayedNotifications: jest.fn(async () => []),
  };
  wakeLock = NativeModules.WakeLock = { setHeld: jest.fn() };
  appState = Object.assign(AppState, { currentState: 'active' });
  events = DeviceEventEmitter;
  ({ isPermitted } = require('../../platform/permissions'));
  ({ tray, listenForTaps } = require('../../platform/notifications/tray'));
  ({ alarm } = require('../../platform/notifications/alarm'));
  background = require('../../platform/notifications/background').registerBackgroundWork();
});

const cancelled = () =>
  native[isAndroid ? 'cancelAllNotificationsWithIds' : 'cancelNotification'].mock.calls.flatMap(
    ([ids]) => ids,
  );

test("the alarm sounds again and again, with Huacal's sound, until it is silenced", async () => {
  await alarm.ring(text);
  await jest.advanceTimersByTimeAsync(60_000);
  const times = shown().length;
  expect(times).toBe(isAndroid ? 3 : 16);
  expect(shown()[0]).toMatchObject(
    isAndroid
      ? { android: { channelId: 'newOrders', sound: 'new_order', loopSound: true } }
      : { ios: { sound: 'new_order.wav' } },
  );

  await alarm.silence();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(shown()).toHaveLength(times);
  expect(cancelled()).toEqual(['alarm']);
});

test("an order's newest status replaces its last, and the oldest notices make room", async () => {
  for (const kind of ['order_accepted', 'order_ready', 'chat_message']) {
    await tray.display(text.title, text.body, notice(kind));
  }
  expect(shown().map(({ id }) => id)).toEqual([
    'order-1/status',
    'order-1/status',
    'order-1/chat_message',
  ]);

  native.getDisplayedNotifications.mockResolvedValue([
    { id: 'alarm', date: '0', notification: {} },
    ...Array.from({ length: 20 }, (_, n) => ({
      id: `n${n}`,
      date: `${n + 1}`,
      notification: shown()[0],
    })),
  ]);
  await tray.display(text.title, text.body, notice('order_delivered'));
  expect(cancelled()).toEqual(['n0']);
});

test('with notifications turned off, a notice is not taken for shown', async () => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  await expect(tray.display(text.title, text.body, notice('order_ready'))).rejects.toThrow(
    'turned off',
  );
  expect(shown()).toEqual([]);
});

test('the tap that started the app opens its notice once, when the app is ready', async () => {
  await tray.display(text.title, text.body, notice('order_ready'));
  const detail = { notification: shown()[0] };
  native.getInitialNotification.mockResolvedValue(detail);
  listenForTaps();
  await jest.advanceTimersByTimeAsync(0);

  const opened = jest.fn();
  tray.onOpen(opened);
  events.emit('app.notifee.notification-event', { type: 1, detail });
  await tray.display(text.title, text.body, notice('order_picked_up'));
  events.emit('app.notifee.notification-event', { type: 1, detail: { notification: shown()[1] } });
  expect(opened.mock.calls).toEqual([[notice('order_ready')], [notice('order_picked_up')]]);
});

test('the service is never given a type that Android would crash on, and iOS has none', async () => {
  const keepAlive = async (state, needs) => {
    appState.currentState = state;
    await background.keepAlive(needs, text);
  };
  await keepAlive('background', ['listening']);
  isPermitted.mockResolvedValueOnce(false);
  await keepAlive('active', ['listening', 'location']);
  await keepAlive('active', ['listening', 'location']);
  await keepAlive('background', ['listening', 'location', 'call']);
  await keepAlive('active', ['listening', 'location', 'call']);
  await keepAlive('background', []);

  expect(shown().map(({ android }) => android.foregroundServiceTypes)).toEqual(
    isAndroid
      ? [
          [SPECIAL_USE],
          [SPECIAL_USE, LOCATION],
          [SPECIAL_USE, LOCATION],
          [SPECIAL_USE, LOCATION, MICROPHONE],
        ]
      : [],
  );
  expect(native.stopForegroundService).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test('an alarm posted within 1 s of a notice, which Android mutes, is posted again', async () => {
    await tray.display(text.title, text.body, notice('order_placed'));
    await alarm.ring(text);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(shown().map(({ id }) => id)).toEqual(['order-1/status', 'alarm', 'alarm']);
  });

  test('the alarm resumes after a chime interrupts it', async () => {
    await alarm.ring(text);
    await alarm.chime(text);
    await jest.advanceTimersByTimeAsync(4_000);
    expect(shown().map(({ id }) => id)).toEqual(['alarm', 'chime', 'alarm']);
  });
} else {
  test('an incoming call has a notification sound while the app is in the background', async () => {
    appState.currentState = 'background';
    require('../../platform/notifications/incomingCall').announceCall(text);
    await jest.advanceTimersByTimeAsync(0);
    expect(shown()).toMatchObject([{ id: 'call', ios: { sound: 'default' } }]);
  });
}

test('a notice does not restart a silenced alarm', async () => {
  await alarm.ring(text);
  await tray.display(text.title, text.body, notice('chat_message'));
  await alarm.silence();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(shown().map(({ id }) => id)).toEqual(['alarm', 'order-1/chat_message']);
});

test('the wake lock is held only while the foreground service runs', async () => {
  await background.keepAlive(['listening'], text);
  await background.keepAlive([], text);
  expect(wakeLock.setHeld.mock.calls).toEqual(isAndroid ? [[true], [false]] : []);
});
