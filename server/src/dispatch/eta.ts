import { straightMeters, type Point } from '@huacal/contract';
import type { Trip } from '@huacal/town';
import type { Context, OperatorContext } from '../core/context';
import { requireFound } from '../core/errors';
import type { LockedOrder } from '../orders/lock';
import type { OrderTransaction } from '../orders/transaction';
import { toPlannerDriver } from './eligibility';
import { forecastNewOrder } from './forecasts';
import { createPlannerModel, fromEpochSeconds, getRideSeconds, toEpochSeconds } from './model';
import { countOrders, getEarliestDelivery, getStopPoint, scheduleStops } from './planner/schedule';
import type { PlannerDriver } from './planner/types';
import { readDispatchDriver, toOfferTerms, type DriverState } from './records';

// More than the diagonal of the largest town box, which is 60 km a side.
const MAX_DRIVER_DISTANCE_METERS = 100_000;

/** Null for a position too far from `store` to be real, such as the 0, 0 of a failed GPS fix. */
export const getValidPosition = ({ position }: DriverState, store: Point): Point | null =>
  position && straightMeters(position, store) <= MAX_DRIVER_DISTANCE_METERS ? position : null;

/** The delivery time of each order of `driver`, by id. `driver.stops` must not be empty. */
export function estimateDeliveries(ctx: Context, driver: PlannerDriver) {
  const model = createPlannerModel(ctx.rules);
  const firstLeg: Trip = ctx.town.quickestTrip(driver.position, getStopPoint(driver.stops[0]!), {
    isFromVehicle: true,
  });
  const times = scheduleStops(
    {
      ...model,
      getTravelSeconds: (from, to, vehicle) =>
        from === driver.position
          ? getRideSeconds(firstLeg, vehicle)
          : model.getTravelSeconds(from, to, vehicle),
    },
    driver,
  );
  // Exact times from several positions would give the distances to another customer's stop.
  const isShared = countOrders(driver.stops) > 1;
  const reportedTimes = isShared ? times.map(time => Math.round(time / 60) * 60) : times;
  // An order's last stop overwrites its pickup.
  const etas = new Map(
    driver.stops.map(({ order }, index) => [order.id, fromEpochSeconds(reportedTimes[index]!)]),
  );
  return { firstLeg, etas };
}

/** The ETA columns of the locked order, which its store is accepting for `promisedAt`. */
export async function estimateAtAccept({ ctx, tx, order }: OrderTransaction, promisedAt: Date) {
  if (order.fulfillment === 'pickup') {
    return { eta_at: promisedAt, eta_at_accept: promisedAt };
  }
  const terms = toOfferTerms({ ...order, promisedAt });
  const { seconds } = ctx.town.quickestTrip(terms.store, terms.customer);
  const eta = await forecastNewOrder(ctx, tx, { ...terms, ride: { ...terms.ride, seconds } });
  const etaAt = fromEpochSeconds(eta.etaAt);
  return {
    ride_seconds: seconds,
    eta_at: etaAt,
    eta_at_accept: etaAt,
    is_eta_earliest: eta.isEarliest,
  };
}

/** The ETA of `order` with `change` applied. It keeps the wait for a driver that was last forecast. */
export function estimateEtaWithoutDriver(
  { rules, clock }: OperatorContext,
  order: LockedOrder,
  change: Partial<LockedOrder> = {},
): Date {
  const model = createPlannerModel(rules);
  const now = toEpochSeconds(clock.now());
  const earliestAt = getEarliestDelivery(model, toOfferTerms(order), now);
  const waitSeconds = order.etaAt ? Math.max(0, toEpochSeconds(order.etaAt) - earliestAt) : 0;
  return fromEpochSeconds(
    getEarliestDelivery(model, toOfferTerms({ ...order, ...change }), now) + waitSeconds,
  );
}

/** The ETA of the locked order with `change` applied, from its driver's last position. */
export async function estimateArrival(
  { ctx, tx, order }: OrderTransaction,
  change: Partial<Pick<LockedOrder, 'status' | 'promisedAt' | 'readyAt' | 'transfer'>>,
): Promise<Date> {
  const changed = { ...order, ...change };
  if (order.fulfillment === 'pickup') {
    return requireFound(changed.readyAt ?? changed.promisedAt);
  }
  if (!order.driverId) {
    return estimateEtaWithoutDriver(ctx, order, change);
  }
  const driver = await readDispatchDriver(tx, order.driverId);
  const orders = driver.orders.map(held =>
    held.id === order.id ? { ...held, ...toOfferTerms(changed), status: changed.status } : held,
  );
  const position = getValidPosition(driver, order.store) ?? { ...order.store };
  const { etas } = estimateDeliveries(ctx, toPlannerDriver(ctx, { ...driver, orders }, position));
  return etas.get(order.id)!;
}
