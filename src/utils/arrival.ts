const MINUTE_MS = 60_000;

/** Six missed reports in a row. */
const STALE_AFTER_MS = 30_000;

/** Whole minutes to go, never under one. Null once the order is over a minute late. */
export function minutesUntil(etaAt: string, now: number): number | null {
  const leftMs = Date.parse(etaAt) - now;
  return leftMs < -MINUTE_MS ? null : Math.max(1, Math.round(leftMs / MINUTE_MS));
}

/** How old the driver's marker is. Null while it is fresh enough to be called live. */
export function stalenessOf(seenAt: string, now: number) {
  const ageMs = now - Date.parse(seenAt);
  if (ageMs < STALE_AFTER_MS) {
    return null;
  }
  return ageMs < MINUTE_MS
    ? ({ unit: 'seconds', age: Math.floor(ageMs / 1_000) } as const)
    : ({ unit: 'minutes', age: Math.floor(ageMs / MINUTE_MS) } as const);
}

/** The values for a text that agrees in number with the hour. */
export const atTime = (time: string) => ({ time, count: parseInt(time, 10) });
