import type { EntryKind, OutboxEntry } from '../../state/outbox';
import type { ApiError } from '../core/ApiError';
import { getBackoffDelay, scheduleTask, type CancelTask } from '../core/scheduler';
import { findEntry, getEntries, removeEntries, subscribeToEntries, updateEntries } from './entries';
import { selectNextByLane } from './lanes';
import { isInternalError, isRejection, RETRY_BACKOFF } from './retryPolicy';

export interface EntryHandler<Kind extends EntryKind> {
  /** Sends the request and applies the response to the cache. */
  send(entry: OutboxEntry<Kind>): Promise<unknown>;
  /** Alerts the user, who may not be on the screen that shows the rejected entry. */
  onRejected?(entry: OutboxEntry<Kind>, error: ApiError): void;
}

export type EntryHandlers = { [Kind in EntryKind]: EntryHandler<Kind> };

/** Sends the outbox's entries, one at a time in each lane, between `start` and `stop`. */
export class OutboxWorker {
  private readonly handlers: EntryHandlers;
  private readonly busyLanes = new Set<string>();
  private readonly retries = new Map<string, { failureCount: number; cancel: CancelTask }>();
  private unsubscribe?: () => void;

  constructor(handlers: EntryHandlers) {
    this.handlers = handlers;
  }

  start(): void {
    this.unsubscribe ??= subscribeToEntries(() => this.sendNextEntries());
    this.sendNextEntries();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.retries.forEach(retry => retry.cancel());
    this.retries.clear();
  }

  private get isRunning(): boolean {
    return this.unsubscribe !== undefined;
  }

  private sendNextEntries() {
    for (const [lane, entry] of selectNextByLane(getEntries())) {
      if (this.isRunning && !this.busyLanes.has(lane)) {
        this.busyLanes.add(lane);
        void this.sendEntry(entry).finally(() => {
          this.busyLanes.delete(lane);
          this.sendNextEntries();
        });
      }
    }
  }

  private async sendEntry<Kind extends EntryKind>(entry: OutboxEntry<Kind>) {
    const handler: EntryHandler<Kind> = this.handlers[entry.kind];
    const previousRetry = this.retries.get(entry.id);
    previousRetry?.cancel();
    this.retries.delete(entry.id);
    try {
      await handler.send(entry);
      removeEntries([entry]);
    } catch (error) {
      if (!this.isRunning || !findEntry(entry.id)) {
        return;
      }
      if (isRejection(error)) {
        updateEntries([entry], { rejection: { code: error.code, message: error.message } });
        handler.onRejected?.(entry, error);
      } else {
        this.scheduleRetry(entry.id, (previousRetry?.failureCount ?? 0) + 1);
        const errorCount = isInternalError(error) ? (entry.errorCount ?? 0) + 1 : 0;
        updateEntries([entry], { isStalled: true, errorCount });
      }
    }
  }

  private scheduleRetry(id: string, failureCount: number) {
    const cancel = scheduleTask(
      () => updateEntries([{ id }], { isStalled: false }),
      getBackoffDelay(RETRY_BACKOFF, failureCount),
    );
    this.retries.set(id, { failureCount, cancel });
  }
}
