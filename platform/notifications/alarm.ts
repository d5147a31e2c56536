import { AndroidCategory, type NotificationIOS } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alarm, AlertText } from '../../src/ports/alarm';
import { hide, show } from './show';

const SOUND_MS = 4_000;
// iOS cannot loop a sound. Android can, but falls silent once the notification shade is opened.
const REPEAT_MS = Platform.OS === 'ios' ? SOUND_MS : 30_000;
const RESTART_DELAY_MS = 2_000;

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

const android = {
  category: AndroidCategory.ALARM,
  loopSound: true,
  ongoing: true,
  autoCancel: false,
  lightUpScreen: true,
};

let ringingText: AlertText | undefined;
let repeatTimer: ReturnType<typeof setTimeout> | undefined;
let restartTimer: ReturnType<typeof setTimeout> | undefined;

function postAlarm() {
  clearTimeout(repeatTimer);
  repeatTimer = setTimeout(repeatAlarm, REPEAT_MS);
  return show('newOrders', { id: 'alarm', ...ringingText, android, ios });
}

function repeatAlarm() {
  if (ringingText) {
    postAlarm().catch(() => undefined);
  }
}

/**
 * Call it after posting another audible notification. Android plays one notification sound at a
 * time and drops any that follows another within 1 s, so a new order's own notice can mute its alarm.
 */
export function scheduleAlarmRestart(delayMs = RESTART_DELAY_MS): void {
  if (Platform.OS === 'android') {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(repeatAlarm, delayMs);
  }
}

export const alarm: Alarm = {
  ring(text) {
    ringingText = text;
    return postAlarm();
  },

  silence() {
    ringingText = undefined;
    clearTimeout(repeatTimer);
    return hide('alarm');
  },

  async chime(text) {
    await show('newOrders', { id: 'chime', ...text, ios });
    setTimeout(() => hide('chime'), SOUND_MS);
    scheduleAlarmRestart(SOUND_MS);
  },
};
