import type { Point } from '@huacal/contract';
import type { PlannerDriver, PlannerModel, PlannerOrder, PlannerStop } from './types';

export const getStopPoint = ({ kind, order }: PlannerStop): Point =>
  kind === 'dropoff' ? order.customer : (order.transfer ?? order.store);

export const isSamePoint = (left: Point, right: Point): boolean =>
  left.lat === right.lat && left.lng === right.lng;

/** Each order in hand ends in one drop-off or return. */
export const countOrders = (stops: readonly PlannerStop[]): number =>
  stops.reduce((count, stop) => count + Number(stop.kind !== 'pickup'), 0);

/** The time at which each of `stops` is done. Consecutive stops at one point share one visit. */
export function scheduleStops(
  model: PlannerModel,
  driver: PlannerDriver,
  stops = driver.stops,
): number[] {
  const halfStopSeconds = model.stopSeconds / 2;
  let from = driver.position;
  let time = driver.startAt;
  return stops.map((stop, index) => {
    const { kind, order } = stop;
    const to = getStopPoint(stop);
    if (index === 0 || !isSamePoint(from, to)) {
      const travelSeconds =
        kind === 'dropoff' && isSamePoint(from, order.store)
          ? model.getRideSeconds(order.ride, driver.vehicle)
          : model.getTravelSeconds(from, to, driver.vehicle);
      time += (index === 0 ? 0 : halfStopSeconds) + travelSeconds + halfStopSeconds;
    }
    if (kind === 'pickup') {
      time = Math.max(time, order.readyAt);
    }
    from = to;
    return time;
  });
}

/** The delivery time of `order` if a driver were waiting at its store from `fromTime` on. */
export const getEarliestDelivery = (
  model: PlannerModel,
  order: PlannerOrder,
  fromTime = 0,
): number => Math.max(fromTime, order.readyAt) + model.stopSeconds + order.ride.seconds;
