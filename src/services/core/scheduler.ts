export type CancelTask = () => void;

/** Runs `task` once after `delayMs`. The socket and the outbox use no other timer. */
export function scheduleTask(task: () => void, delayMs: number): CancelTask {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
}

export interface Backoff {
  initialMs: number;
  maxMs: number;
}

/** Doubles with each failure after the first. Jitter keeps a town's phones from retrying together. */
export const getBackoffDelay = ({ initialMs, maxMs }: Backoff, failureCount: number): number =>
  Math.min(initialMs * 2 ** (failureCount - 1), maxMs) * (0.5 + Math.random() / 2);
