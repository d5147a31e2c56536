// Notifee's own JavaScript checks every call here. Only its native half is replaced.
import { Platform } from 'react-native';
import { installBackgroundModule, installNotifeeModule } from './support/nativeModules';

jest.mock('../../platform/device', () => ({ device: { languageTag: () => 'es-MX' } }));
jest.mock('../../platform/permissions', () => ({ isPermitted: jest.fn(async () => true) }));

const isAndroid = Platform.OS === 'android';
const text = { title: 'Pedido nuevo', body: '#K7M4QD' };
const notice = (kind, id = kind) => ({ ...text, id, kind, role: 'customer', orderId: 'order-1' });
const [LOCATION, MICROPHONE, SPECIAL_USE] = [8, 128, 2 ** 30];

let native, backgroundModule, appState, events, isPermitted, tray, listenForTaps, alarm, background;
const shown = () => native.displayNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  const { AppState, DeviceEventEmitter } = require('react-native');
  native = installNotifeeModule();
  backgroundModule = installBackgroundModule();
  appState = Object.assign(AppState, { currentState: 'active' });
  events = DeviceEventEmitter;
  ({ isPermitted } = require('../../platform/permissions'));
  ({ tray, listenForTaps } = require('../../platform/notifications/tray'));
  ({ alarm } = require('../../platform/notifications/alarm'));
  background = require('../../platform/background').createBackgroundWork();
});

const cancelled = () =>
  native[isAndroid ? 'cancelAllNotificationsWithIds' : 'cancelNotification'].mock.calls.flatMap(
    ([ids]) => ids,
  );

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

async function keepAlive(state, needs, resumePrompt) {
  appState.currentState = state;
  await background.keepAlive(needs, text, resumePrompt);
}

const runChecks = () => require('../../platform/systemSettings').systemSettings.runChecks();

if (isAndroid) {
  test('the service is never given a type that Android would reject', async () => {
    await keepAlive('background', ['listening']);
    isPermitted.mockResolvedValueOnce(false);
    await keepAlive('active', ['listening', 'location']);
    await keepAlive('active', ['listening', 'location']);
    await keepAlive('background', ['listening', 'location', 'call']);
    await keepAlive('active', ['listening', 'location', 'call']);
    await keepAlive('background', []);

    expect(backgroundModule.startService.mock.calls.map(([types]) => types)).toEqual([
      SPECIAL_USE,
      SPECIAL_USE + LOCATION,
      SPECIAL_USE + LOCATION,
      SPECIAL_USE + LOCATION + MICROPHONE,
    ]);
    expect(backgroundModule.stopService).toHaveBeenCalledTimes(1);
  });

  test('the resume prompt is saved with the service, and deleted when the app stops it', async () => {
    await keepAlive('active', ['listening'], text);
    await keepAlive('active', []);
    expect(backgroundModule.setResumePrompt.mock.calls).toEqual([
      [text.title, text.body],
      [null, null],
    ]);
  });

  test('the alarm loops on the alarm stream, uninterrupted, until it is silenced', async () => {
    await alarm.ring(text);
    await alarm.ring(text);
    await alarm.chime(text);
    expect(backgroundModule.playAlarm.mock.calls).toEqual([[true]]);

    await alarm.silence();
    expect(backgroundModule.stopAlarm).toHaveBeenCalledTimes(1);
    expect(cancelled()).toEqual(['alarm']);
  });

  test("the alarm's notification takes none of Notifee's wake locks", async () => {
    await alarm.ring(text);
    expect(shown()).toMatchObject([{ android: { channelId: 'orderAlarm', lightUpScreen: false } }]);
  });

  test('a blocked channel, a low volume and battery optimization fail their checks', async () => {
    expect(await runChecks()).toEqual({ alarmChannel: true, alarmVolume: true, battery: true });
    native.isChannelBlocked.mockImplementation(async id => id === 'orderAlarm');
    native.isBatteryOptimizationEnabled.mockResolvedValue(true);
    backgroundModule.getAlarmVolume.mockResolvedValue(1 / 7);
    expect(await runChecks()).toEqual({ alarmChannel: false, alarmVolume: false, battery: false });
  });
} else {
  test("the alarm repeats Huacal's sound until it is silenced", async () => {
    await alarm.ring(text);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(shown()).toHaveLength(16);
    expect(shown()[0]).toMatchObject({ ios: { sound: 'new_order.wav' } });

    await alarm.silence();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(shown()).toHaveLength(16);
    expect(cancelled()).toEqual(['alarm']);
  });

  test('there is no service to start', async () => {
    await keepAlive('active', ['listening']);
    expect(backgroundModule.startService).not.toHaveBeenCalled();
  });

  test("notification sounds that are turned off fail the alarm's check", async () => {
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, ios: { sound: 0 } });
    expect(await runChecks()).toEqual({ alarmChannel: false });
  });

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
