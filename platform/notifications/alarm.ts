import { AndroidCategory, type NotificationIOS } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Alarm } from '../../src/ports/alarm';
import { hide, show } from './show';

const SOUND_MS = 4_000;
// iOS cannot loop a sound. Android can, but falls silent once the notification shade is opened.
const REPEAT_MS = Platform.OS === 'ios' ? SOUND_MS : 30_000;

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

let repetition: ReturnType<typeof setInterval> | undefined;

export const alarm: Alarm = {
  ring(text) {
    const android = {
      category: AndroidCategory.ALARM,
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      lightUpScreen: true,
    };
    const sound = () => show('newOrders', { id: 'alarm', ...text, android, ios });
    clearInterval(repetition);
    repetition = setInterval(() => sound().catch(() => undefined), REPEAT_MS);
    return sound();
  },

  silence() {
    clearInterval(repetition);
    return hide('alarm');
  },

  async chime(text) {
    await show('newOrders', { id: 'chime', ...text, ios });
    setTimeout(() => hide('chime'), SOUND_MS);
  },
};
