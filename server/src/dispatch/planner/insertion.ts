import { countOrders, getEarliestDelivery, isSamePoint, scheduleStops } from './schedule';
import type { PlannerDriver, PlannerModel, PlannerOrder, PlannerStop } from './types';

// These are tuned with `npm run bench -- dispatch`; docs/dispatch.md has the method.
/** A delivery this long after the earliest possible one costs `LATE_PENALTY_SECONDS` more. */
const LATE_SECONDS = 20 * 60;
const LATE_PENALTY_SECONDS = 15 * 60;
/** A driver's time is a cost too, since later orders wait for it. */
const WORK_WEIGHT = 0.5;

/** A driver's route with one more order in it. */
export interface Insertion {
  stops: PlannerStop[];
  pickupAt: number;
  deliveryAt: number;
  /** How much later the driver finishes. */
  addedSeconds: number;
  /** In seconds. Only differences between costs have meaning, and lower is better. */
  cost: number;
}

export const compareCosts = (left: { cost: number }, right: { cost: number }): number =>
  left.cost - right.cost;

function getDeliveryCost(model: PlannerModel, order: PlannerOrder, deliveryAt: number): number {
  const isLate = deliveryAt > getEarliestDelivery(model, order) + LATE_SECONDS;
  return deliveryAt + (isLate ? LATE_PENALTY_SECONDS : 0);
}

const sumDeliveryCosts = (model: PlannerModel, stops: readonly PlannerStop[], times: number[]) =>
  stops.reduce(
    (sum, { kind, order }, index) =>
      sum + (kind === 'dropoff' ? getDeliveryCost(model, order, times[index]!) : 0),
    0,
  );

const exceedsPlan = (model: PlannerModel, stops: readonly PlannerStop[], times: number[]) =>
  stops.some(
    ({ kind, order }, index) =>
      kind === 'dropoff' &&
      order.plannedAt !== null &&
      times[index]! > order.plannedAt + model.maxDelaySeconds,
  );

/** The indexes are those in the result. A loop, since `splice` is slow on this hot path. */
function insertStops(
  stops: readonly PlannerStop[],
  order: PlannerOrder,
  pickupIndex: number,
  dropoffIndex: number,
): PlannerStop[] {
  const result = new Array<PlannerStop>(stops.length + 2);
  result[pickupIndex] = { kind: 'pickup', order };
  result[dropoffIndex] = { kind: 'dropoff', order };
  for (let index = 0, nextIndex = 0; index < result.length; index++) {
    result[index] ??= stops[nextIndex++]!;
  }
  return result;
}

/**
 * The insertion of `order` into `driver.stops` with the least cost. Null if the driver is at
 * capacity, or if every insertion delays an order in hand past its `plannedAt`, or lengthens the
 * ride of `order`, by more than `model.maxDelaySeconds`.
 */
export function findInsertion(
  model: PlannerModel,
  driver: PlannerDriver,
  order: PlannerOrder,
): Insertion | null {
  if (countOrders(driver.stops) >= driver.capacity) {
    return null;
  }
  const currentTimes = scheduleStops(model, driver);
  // The ride is unavoidable, so a long one does not count as delay.
  const baseCost =
    sumDeliveryCosts(model, driver.stops, currentTimes) + order.ride.seconds + model.stopSeconds;
  const currentEndAt = currentTimes.at(-1) ?? driver.startAt;
  const workStartAt = Math.max(currentEndAt, order.readyAt);
  const maxRideSeconds =
    model.stopSeconds + model.getRideSeconds(order.ride, driver.vehicle) + model.maxDelaySeconds;
  // A driver who is heading for a door is not diverted.
  const firstIndex = driver.stops[0]?.kind === 'dropoff' ? 1 : 0;
  const hasRide = !isSamePoint(order.store, order.customer);

  let best: Insertion | null = null;
  for (let pickupIndex = driver.stops.length; pickupIndex >= firstIndex; pickupIndex--) {
    const lastIndex = hasRide ? driver.stops.length + 1 : pickupIndex + 1;
    for (let dropoffIndex = lastIndex; dropoffIndex > pickupIndex; dropoffIndex--) {
      const stops = insertStops(driver.stops, order, pickupIndex, dropoffIndex);
      const times = scheduleStops(model, driver, stops);
      const pickupAt = times[pickupIndex]!;
      const deliveryAt = times[dropoffIndex]!;
      const cost =
        sumDeliveryCosts(model, stops, times) -
        baseCost +
        WORK_WEIGHT * (times.at(-1)! - workStartAt);
      if (
        cost < (best?.cost ?? Infinity) &&
        deliveryAt - pickupAt <= maxRideSeconds &&
        !exceedsPlan(model, stops, times)
      ) {
        best = { stops, pickupAt, deliveryAt, addedSeconds: times.at(-1)! - currentEndAt, cost };
      }
    }
  }
  return best;
}
