import { useNow } from './useNow';

const TICK_MS = 1_000;

/** Started minutes until `deadline` by the server's clock, and 0 once it has passed. */
export function useMinutesLeft(deadline: string): number {
  // `useNow` and the clock offset each lag by up to a second, and 5 minutes must not read as 6.
  const leftMs = Date.parse(deadline) - useNow(TICK_MS) - 2 * TICK_MS;
  return Math.max(0, Math.ceil(leftMs / 60_000));
}
