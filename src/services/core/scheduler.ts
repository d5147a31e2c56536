import type { CancelTask, ScheduleTask } from '../../ports/timers';
import { getPorts } from './ports';

export type { CancelTask };

/** For work that must continue in the background: `setTimeout` stops while an Android phone is locked. */
export const scheduleTask: ScheduleTask = (task, delayMs) => getPorts().scheduleTask(task, delayMs);

export function scheduleRepeatingTask(task: () => void, intervalMs: number): CancelTask {
  function runTask() {
    cancelNextRun = scheduleTask(runTask, intervalMs);
    task();
  }
  let cancelNextRun = scheduleTask(runTask, intervalMs);
  return () => cancelNextRun();
}

export interface Backoff {
  initialMs: number;
  maxMs: number;
}

/** Doubles with each failure after the first. Jitter keeps a town's phones from retrying together. */
export const getBackoffDelay = ({ initialMs, maxMs }: Backoff, failureCount: number): number =>
  Math.min(initialMs * 2 ** (failureCount - 1), maxMs) * (0.5 + Math.random() / 2);
