import type { LiveRoute, Order } from '@huacal/contract';

const MINUTE_MS = 60_000;

/** Six missed reports in a row. */
const STALE_AFTER_MS = 30_000;
const NO_COUNTDOWN_AFTER_MS = 2 * MINUTE_MS;

export type EtaEstimate =
  | { kind: 'expected' | 'earliest'; etaAt: string; minutes: number }
  | { kind: 'overdue'; etaAt: string }
  | { kind: 'atDoor' | 'kitchenLate' | 'noSignal' | 'stopped' };

const hasPassed = (moment: string, now: number) => now - Date.parse(moment) > MINUTE_MS;

/** Whether the time that was promised at accept has passed. */
export const isOrderLate = ({ etaAtAccept }: Order, now: number): boolean =>
  etaAtAccept !== null && hasPassed(etaAtAccept, now);

/**
 * What to tell a waiting customer. The live estimate assumes that the food is ready when promised
 * and that a driver is at hand, so without them it would say "3 min" for as long as they wait.
 */
export function estimateEta(
  order: Order,
  route: LiveRoute | undefined,
  now: number,
): EtaEstimate | null {
  if (order.doorDeadlineAt) {
    return { kind: 'atDoor' };
  }
  if (order.status === 'preparing' && order.promisedAt && hasPassed(order.promisedAt, now)) {
    return { kind: 'kitchenLate' };
  }
  if (order.driver && route?.seenAt) {
    // The server withholds `etaAt` for a stale position, but sends no event when one goes stale.
    if (!route.etaAt || now - Date.parse(route.seenAt) >= NO_COUNTDOWN_AFTER_MS) {
      return { kind: route.stoppedSince ? 'stopped' : 'noSignal' };
    }
  }
  const etaAt = (order.driver && route?.etaAt) ?? order.etaAt;
  if (!etaAt) {
    return null;
  }
  const minutes = Math.max(1, Math.round((Date.parse(etaAt) - now) / MINUTE_MS));
  const kind = order.isEtaEarliest ? 'earliest' : 'expected';
  return hasPassed(etaAt, now) ? { kind: 'overdue', etaAt } : { kind, etaAt, minutes };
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
