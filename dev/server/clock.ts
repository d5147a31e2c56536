import type { Clock } from '@huacal/server/core/context';

export interface MovableClock extends Clock {
  advance(seconds: number): void;
  set(moment: Date | string): void;
}

/** Ticks like the real clock, from wherever it was last moved to. */
export function movableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(seconds) {
      offsetMs += seconds * 1000;
    },
    set(moment) {
      offsetMs = new Date(moment).getTime() - Date.now();
    },
  };
}
