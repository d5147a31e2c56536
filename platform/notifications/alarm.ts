import { AndroidCategory, type NotificationIOS } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alarm } from '../../src/ports/alarm';
import type { CancelTask } from '../../src/ports/timers';
import { getBackgroundModule } from '../backgroundModule';
import { scheduleTask } from '../timers';
import { hide, show } from './show';

const SOUND_MS = 4_000;

const scheduleChimeRemoval = () =>
  scheduleTask(() => hide('chime').catch(() => undefined), SOUND_MS);

/**
 * The app plays the sound itself, so it needs no notification permission. A notification's sound
 * is muted by vibrate mode, by an opened shade and by any other notification.
 */
function createAndroidAlarm(): Alarm {
  // `loopSound` repeats the vibration. `lightUpScreen` is not set, because it leaks wake locks.
  const android = {
    category: AndroidCategory.ALARM,
    loopSound: true,
    ongoing: true,
    autoCancel: false,
  };
  let isRinging = false;

  return {
    ring(text) {
      if (!isRinging) {
        isRinging = true;
        getBackgroundModule().playAlarm(true);
      }
      return show('orderAlarm', { id: 'alarm', ...text, android });
    },
    silence() {
      if (isRinging) {
        isRinging = false;
        getBackgroundModule().stopAlarm();
      }
      return hide('alarm');
    },
    chime(text) {
      if (!isRinging) {
        getBackgroundModule().playAlarm(false);
      }
      scheduleChimeRemoval();
      return show('orderAlarm', { id: 'chime', ...text });
    },
  };
}

/** iOS cannot loop a notification's sound, so the notification is posted again when it ends. */
function createIosAlarm(): Alarm {
  // With the app open the order is on screen already, and a banner would cover its buttons.
  const ios: NotificationIOS = {
    sound: 'new_order.wav',
    foregroundPresentationOptions: {
      sound: true,
      list: true,
      banner: false,
      alert: false,
      badge: false,
    },
  };
  let cancelRepeat: CancelTask | undefined;

  const ring: Alarm['ring'] = text => {
    cancelRepeat?.();
    cancelRepeat = scheduleTask(() => ring(text).catch(() => undefined), SOUND_MS);
    return show('orderAlarm', { id: 'alarm', ...text, ios });
  };

  return {
    ring,
    silence() {
      cancelRepeat?.();
      return hide('alarm');
    },
    chime(text) {
      scheduleChimeRemoval();
      return show('orderAlarm', { id: 'chime', ...text, ios });
    },
  };
}

export const alarm = Platform.OS === 'ios' ? createIosAlarm() : createAndroidAlarm();
