import type { Notice } from '@huacal/contract';
import type { NotificationTray, PushChannel } from '../../src/ports/push';
import type { KeyValueStorage } from '../../src/ports/storage';
import type { ScheduleTask } from '../../src/ports/timers';
import { listenToNtfy } from './ntfyListener';

const TOPIC = 'push/topic';
const LAST_ID = 'push/lastId';

interface Parts {
  /** The operator's ntfy. */
  url: string;
  storage: KeyValueStorage;
  randomId(): string;
  scheduleTask: ScheduleTask;
  tray: NotificationTray;
}

/** The release channel. Its token is an ntfy topic that nobody can guess, new for each sign-in. */
export function createNtfyChannel({
  url,
  storage,
  randomId,
  scheduleTask,
  tray,
}: Parts): PushChannel {
  const handlers = new Set<(notice: Notice) => void>();
  let stopListening: (() => void) | undefined;
  let subscription: Promise<string> | undefined;
  let signOuts = 0;

  function onMessage(id: string, heard: Notice | null) {
    if (heard) {
      handlers.forEach(handler => handler(heard));
    }
    // Without it the message is replayed, and the app shows no notice twice.
    storage.setItem(LAST_ID, id).catch(() => {});
  }

  async function subscribe(): Promise<string> {
    const topic = (await storage.getItem(TOPIC)) ?? `up${randomId().replace(/-/g, '')}`;
    await storage.setItem(TOPIC, topic);
    const lastId = await storage.getItem(LAST_ID);
    stopListening = listenToNtfy({ url, topic, lastId, scheduleTask, onMessage });
    return topic;
  }

  return {
    async register() {
      const signOutsBefore = signOuts;
      if (!(await tray.ask()) || signOuts !== signOutsBefore) {
        return null;
      }
      subscription ??= subscribe().catch(error => {
        subscription = undefined;
        throw error;
      });
      return subscription;
    },

    async unregister() {
      signOuts++;
      await subscription?.catch(() => {});
      subscription = undefined;
      stopListening?.();
      await Promise.all([storage.removeItem(TOPIC), storage.removeItem(LAST_ID), tray.clear()]);
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },

    isAllowed: tray.isAllowed,
    display: tray.display,
    onOpen: tray.onOpen,
  };
}
