import { notice, type Notice, type NoticeKind } from '@huacal/contract';
import { z } from 'zod';
import type { CancelTask, ScheduleTask } from '../../src/ports/timers';

const RETRY_MS = { first: 1_000, longest: 30_000 };
/** A link that died in silence never reports it, so each is replaced after this long. */
const LINK_LIFE_MS = 4 * 60_000;

const ntfyEvent = z.object({
  id: z.string(),
  /** Seconds, by ntfy's clock. */
  time: z.number(),
  event: z.string(),
  title: z.string().optional(),
  message: z.string().optional(),
  tags: z.array(z.string()).default([]),
});

/** The server writes the title and body, so a kind that this build does not know is still shown. */
const pushedNotification = notice.extend({
  kind: z.custom<NoticeKind>(kind => typeof kind === 'string'),
});

interface Subscription {
  url: string;
  topic: string;
  /** The last message heard. ntfy replays those after it. */
  lastId: string | null;
  scheduleTask: ScheduleTask;
  /** `heard` is null for a message that is out of date or not ours. */
  onMessage(id: string, heard: Notice | null): void;
}

/** Listens to one topic until the returned function is called, and asks for what it missed after every gap. */
export function listenToNtfy({
  url,
  topic,
  lastId,
  scheduleTask,
  onMessage,
}: Subscription): () => void {
  const address = `${url.replace(/^http/, 'ws').replace(/\/+$/, '')}/${topic}/ws`;
  let since = lastId ?? 'all';
  let link: WebSocket | undefined;
  let cancelReconnect: CancelTask | undefined;
  let failures = 0;
  let openedAt = 0;

  function hear({ id, time, event, title, message, tags }: z.infer<typeof ntfyEvent>) {
    if (event === 'open') {
      failures = 0;
      openedAt = time;
    } else if (event === 'message') {
      since = id;
      const data = Object.fromEntries(tags.map(tag => tag.split('=')));
      const heard = pushedNotification.safeParse({ orderId: null, ...data, title, body: message });
      // Both times are ntfy's, so a phone with a wrong clock loses nothing.
      const isStale = openedAt - time > Number(data.secondsLeft);
      onMessage(id, heard.success && !isStale ? heard.data : null);
    }
  }

  function stop() {
    cancelReconnect?.();
    if (link) {
      link.onmessage = null;
      link.onerror = null;
      link.onclose = null;
      link.close();
      link = undefined;
    }
  }

  function reconnect() {
    stop();
    cancelReconnect = scheduleTask(reconnect, LINK_LIFE_MS);
    link = new WebSocket(`${address}?since=${since}`);
    link.onmessage = ({ data }) => hear(ntfyEvent.parse(JSON.parse(String(data))));
    // A connection that is refused may report an error and never a close.
    link.onerror = retryLater;
    link.onclose = retryLater;
  }

  function retryLater() {
    stop();
    const wait = Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest);
    cancelReconnect = scheduleTask(reconnect, wait * (0.5 + Math.random() / 2));
  }

  reconnect();
  return stop;
}
