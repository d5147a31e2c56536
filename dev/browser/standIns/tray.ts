import type { Notice } from '@huacal/contract';
import { askFor, handset, isGranted } from './thisPhone';

const TRAY_SIZE = 50;

const tapHandlers = new Set<(notice: Notice) => void>();

export const notificationTray = {
  ask: async () => askFor('notifications') === 'granted',

  isAllowed: async () => isGranted('notifications'),

  async display(title: string, body: string, notice?: Notice) {
    if (!isGranted('notifications')) {
      throw new Error('Notifications are not allowed.');
    }
    const shown = { id: crypto.randomUUID(), title, body, notice };
    handset.setState(({ notifications }) => ({
      notifications: [...notifications, shown].slice(-TRAY_SIZE),
    }));
  },

  onOpen(handler: (notice: Notice) => void) {
    tapHandlers.add(handler);
    return () => {
      tapHandlers.delete(handler);
    };
  },

  async clear() {
    handset.setState({ notifications: [] });
  },
};

export function tapNotification(id: string): void {
  const { notifications } = handset.getState();
  const notice = notifications.find(shown => shown.id === id)?.notice;
  handset.setState({ notifications: notifications.filter(shown => shown.id !== id) });
  if (notice) {
    tapHandlers.forEach(handler => handler(notice));
  }
}
