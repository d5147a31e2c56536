import { indexByStore, selectCandidates } from './candidates';
import { compareCosts, findInsertion, type Insertion } from './insertion';
import { countOrders } from './schedule';
import type { Fleet, PlannerDriver, PlannerModel, PlannerOrder } from './types';

/** A free driver who would wait longer at the store is not asked yet. */
const MAX_STORE_WAIT_SECONDS = 10 * 60;
/** A busy driver is asked only for a pickup within a horizon, which grows with the fleet's load. */
const HORIZON_SECONDS = { base: 4 * 60, perLoad: 9 * 60, max: 26 * 60 };
/** An order whose second-best driver is much worse gets priority for its best one. */
const REGRET_WEIGHT = 0.5;
const MAX_REGRET_SECONDS = 15 * 60;

interface Match<Driver, Order> {
  driver: Driver;
  order: Order;
  insertion: Insertion;
  cost: number;
}

/** With few orders per driver, waiting for a free one is better than queueing on a busy one. */
function getHorizonSeconds(drivers: readonly PlannerDriver[], waitingCount: number): number {
  const orderCount = drivers.reduce((sum, { stops }) => sum + countOrders(stops), waitingCount);
  const { base, perLoad, max } = HORIZON_SECONDS;
  return Math.min(max, base + (perLoad * orderCount) / drivers.length);
}

/** Whether to ask the driver now. Until then, a better match may still appear. */
function isDue(
  model: PlannerModel,
  { driver, order, insertion }: Match<PlannerDriver, PlannerOrder>,
  now: number,
  horizonSeconds: number,
): boolean {
  if (driver.stops.length > 0) {
    return insertion.pickupAt <= now + horizonSeconds;
  }
  const arrivalAt = now + model.getTravelSeconds(driver.position, order.store, driver.vehicle);
  return order.readyAt <= arrivalAt + MAX_STORE_WAIT_SECONDS;
}

/** Matches greedily by cost: at most one order for each driver, and one driver for each order. */
export function recommendOffers<Driver extends PlannerDriver, Order extends PlannerOrder>(
  model: PlannerModel,
  { now, drivers, orders, isAllowed }: Fleet<Driver, Order>,
): Match<Driver, Order>[] {
  const listInReach = indexByStore(
    model,
    drivers.filter(driver => countOrders(driver.stops) < driver.capacity),
    driver => driver.position,
  );

  // Loops, since `flatMap` is slow on this hot path.
  const matches: Match<Driver, Order>[] = [];
  for (const order of orders) {
    const options: Match<Driver, Order>[] = [];
    for (const driver of selectCandidates(listInReach(order.store), each =>
      isAllowed(each, order),
    )) {
      const insertion = findInsertion(model, driver, order);
      if (insertion) {
        options.push({ driver, order, insertion, cost: insertion.cost });
      }
    }
    const [best, second] = options.sort(compareCosts);
    if (best) {
      const regretSeconds = Math.min((second?.cost ?? Infinity) - best.cost, MAX_REGRET_SECONDS);
      best.cost -= REGRET_WEIGHT * regretSeconds;
    }
    matches.push(...options);
  }

  const matched = new Set<Driver | Order>();
  const selected: Match<Driver, Order>[] = [];
  for (const match of matches.sort(compareCosts)) {
    if (!matched.has(match.driver) && !matched.has(match.order)) {
      matched.add(match.driver).add(match.order);
      selected.push(match);
    }
  }
  const horizonSeconds = getHorizonSeconds(drivers, orders.length);
  return selected.filter(match => isDue(model, match, now, horizonSeconds));
}
