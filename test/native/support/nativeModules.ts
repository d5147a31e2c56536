// Fakes of the native halves only: the libraries' own JavaScript still validates each call.
import { clearTimeout, setTimeout } from 'node:timers';

const createMocks = (names, implementation) =>
  Object.fromEntries(names.split(' ').map(name => [name, jest.fn(implementation)]));

export function installNotifeeModule() {
  const methods =
    'addListener removeListeners createChannel isChannelBlocked displayNotification cancelNotification cancelAllNotificationsWithIds getInitialNotification isBatteryOptimizationEnabled openNotificationSettings';
  return (require('react-native').NativeModules.NotifeeApiModule = {
    ...createMocks(methods, async () => {}),
    ANDROID_API_LEVEL: 34,
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    getDisplayedNotifications: jest.fn(async () => []),
  });
}

/** BackgroundModule.kt. Its timers are Node's, which Jest's fake timers do not replace. */
export function installBackgroundModule() {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const methods =
    'startService stopService setResumePrompt acquireWakeLock releaseWakeLock playAlarm stopAlarm';
  const timers = new Map();
  return (NativeModules.HuacalBackground = {
    ...createMocks(methods),
    getAlarmVolume: jest.fn(async () => 1),
    startTimer(id, delayMs) {
      timers.set(id, setTimeout(() => DeviceEventEmitter.emit('HuacalTimer', id), delayMs).unref());
    },
    cancelTimer: id => clearTimeout(timers.get(id)),
  });
}
