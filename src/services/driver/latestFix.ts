import type { Point } from '@huacal/contract';

/** The server timestamps a position on arrival, so an older fix is not used. */
export const MAX_FIX_AGE_MS = 30_000;

let latestFix: { position: Point; receivedAt: number } | undefined;

/** With no `position`, the fix is lost. */
export function setLatestFix(position?: Point): void {
  latestFix = position && { position, receivedAt: Date.now() };
}

/** Defined only while `reportPosition` runs and the phone can locate itself. */
export const getFreshPosition = (): Point | undefined =>
  latestFix && Date.now() - latestFix.receivedAt < MAX_FIX_AGE_MS ? latestFix.position : undefined;
