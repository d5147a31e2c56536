import type { Notice } from '@huacal/contract';
import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { NotificationTray } from '../../src/ports/push';
import { queuePermissionRequest } from '../serialQueue';
import { inOrder, show } from './show';

// Android drops new notifications, the alarm too, from an app that has about 50 showing.
const MOST_SHOWN = 20;

const openers = new Set<(notice: Notice) => void>();
let unopened: Notice | undefined;
let lastTapped: string | undefined;

function open(notification?: Notification) {
  const carried = notification?.data?.notice;
  // The tap that starts the app is reported twice: as an event, and as the initial notification.
  if (typeof carried !== 'string' || carried === lastTapped) {
    return;
  }
  lastTapped = carried;
  const notice: Notice = JSON.parse(carried);
  unopened = openers.size === 0 ? notice : undefined;
  openers.forEach(opener => opener(notice));
}

export function listenForTaps(): void {
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      open(detail.notification);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee.getInitialNotification().then(initial => open(initial?.notification));
}

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const isAllowed = async () =>
  allows(await notifee.getNotificationSettings()) && !(await notifee.isChannelBlocked('notices'));

/** An order's newest status replaces its last one, and so do its newest message and missed call. */
function slotOf({ id, orderId, kind }: Notice) {
  const isStatus = kind.startsWith('order_') || kind.startsWith('driver_');
  return orderId ? `${orderId}/${isStatus ? 'status' : kind}` : id;
}

async function dropOldest() {
  const surplus = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => notification.data?.notice)
    .sort((a, b) => Number(b.date) - Number(a.date))
    .slice(MOST_SHOWN - 1);
  await Promise.all(surplus.map(({ id }) => id && notifee.cancelNotification(id)));
}

export const tray: NotificationTray = {
  ask: async () => allows(await queuePermissionRequest(() => notifee.requestPermission())),
  isAllowed,

  async display(title, body, notice) {
    if (!(await isAllowed())) {
      throw new Error('Notifications are turned off.');
    }
    await inOrder(dropOldest);
    await show('notices', {
      ...(notice && { id: slotOf(notice), data: { notice: JSON.stringify(notice) } }),
      title,
      body,
      android: { showTimestamp: true, style: { type: AndroidStyle.BIGTEXT, text: body } },
      ios: { sound: 'default' },
    });
  },

  onOpen(opener) {
    openers.add(opener);
    if (unopened) {
      opener(unopened);
      unopened = undefined;
    }
    return () => openers.delete(opener);
  },

  clear() {
    unopened = undefined;
    return inOrder(() => notifee.cancelDisplayedNotifications());
  },
};
