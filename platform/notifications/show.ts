import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { device } from '../device';

const { HIGH, LOW } = AndroidImportance;

// Android keeps a channel's sound and importance as first created: to change either, change its id.
const CHANNELS = {
  newOrders: {
    es: 'Pedidos nuevos',
    en: 'New orders',
    importance: HIGH,
    sound: 'new_order',
    vibrationPattern: [100, 700, 300, 700],
  },
  notices: {
    es: 'Avisos y mensajes',
    en: 'Updates and messages',
    importance: HIGH,
    sound: 'default',
  },
  // The phone's own ringtone sounds instead.
  calls: { es: 'Llamadas', en: 'Calls', importance: HIGH, vibration: false },
  background: {
    es: 'Huacal activo',
    en: 'Huacal running',
    importance: LOW,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, Partial<AndroidChannel> & { es: string; en: string }>;

let lastStep: Promise<unknown> = Promise.resolve();

/** Notifee works on several threads, so a cancel could overtake the display that it follows. */
export function inOrder(step: () => Promise<void>): Promise<void> {
  const done = lastStep.then(step);
  lastStep = done.catch(() => undefined);
  return done;
}

/** Shows a notification, or replaces the one with the same id. A tap on it opens the app. */
export const show = (channelId: keyof typeof CHANNELS, notification: Notification) =>
  inOrder(async () => {
    const { es, en, ...channel } = CHANNELS[channelId];
    // A channel's name appears in the system's settings, so it follows the system's language.
    const name = device.languageTag().startsWith('en') ? en : es;
    await notifee.createChannel({ id: channelId, name, ...channel });
    await notifee.displayNotification({
      ...notification,
      android: {
        // Android 7 has no channels, and reads sound and importance from here.
        ...channel,
        channelId,
        smallIcon: 'ic_notification',
        color: '#FF4700',
        visibility: AndroidVisibility.PUBLIC,
        pressAction: { id: 'default' },
        ...notification.android,
      },
    });
  });

export const hide = (id: string) => inOrder(() => notifee.cancelNotification(id));
