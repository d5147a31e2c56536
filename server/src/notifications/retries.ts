import { secondsAfter } from '../core/time';

const LEASE_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 60;

/** How many rows a job claims at once. */
export const BATCH = 50;

/** When another server may take over a row whose sender has died. */
export const leaseEnd = (now: Date): Date => secondsAfter(now, LEASE_SECONDS);

export const nextTry = (now: Date, attempts: number): Date =>
  secondsAfter(now, Math.min(2 ** attempts, LONGEST_WAIT_SECONDS));

/** Repeats a step, which answers how many rows it took, until one comes up short. */
export async function inBatches(step: () => Promise<number>): Promise<void> {
  let taken: number;
  do {
    taken = await step();
  } while (taken === BATCH);
}
