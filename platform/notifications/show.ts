import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { device } from '../device';
import { createSerialQueue } from '../serialQueue';

const { HIGH, LOW } = AndroidImportance;

// Android keeps a channel's sound and importance as first created: to change either, change its id.
const CHANNELS = {
  // alarm.ts plays the sound.
  orderAlarm: {
    es: 'Pedidos nuevos',
    en: 'New orders',
    importance: HIGH,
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

type ChannelId = keyof typeof CHANNELS;

/** Notifee works on several threads, so a cancel could overtake the display that it follows. */
export const inOrder = createSerialQueue();

/** Returns the channel's settings. */
export async function createChannel(channelId: ChannelId) {
  const { es, en, ...settings } = CHANNELS[channelId];
  // A channel's name appears in the system's settings, so it follows the system's language.
  const name = device.languageTag().startsWith('en') ? en : es;
  await notifee.createChannel({ id: channelId, name, ...settings });
  return settings;
}

/** Version 1's alarm channel, which Settings would list beside `orderAlarm` under the same name. */
export function deleteObsoleteChannel(): void {
  notifee.deleteChannel('newOrders').catch(() => undefined);
}

/** Shows a notification, or replaces the one with the same id. A tap on it opens the app. */
export const show = (channelId: ChannelId, notification: Notification) =>
  inOrder(async () => {
    const channel = await createChannel(channelId);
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
