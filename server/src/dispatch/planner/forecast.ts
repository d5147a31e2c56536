import type { Point } from '@huacal/contract';
import { indexByStore, selectCandidates } from './candidates';
import { compareCosts, findInsertion } from './insertion';
import { getEarliestDelivery, getStopPoint, scheduleStops } from './schedule';
import type { Fleet, PlannerDriver, PlannerModel, PlannerOrder } from './types';

/** The time that a driver takes to notice an offer and accept it. */
const RESPONSE_SECONDS = 120;

export interface Eta {
  etaAt: number;
  /** No driver is in reach, so `etaAt` is only a lower bound. */
  isEarliest: boolean;
}

export interface Forecast {
  /** By the id of each waiting order. */
  etas: Map<string, Eta>;
  /** The drivers in reach of `store`, as each will be once every waiting order is delivered. */
  listFinishedDrivers(store: Point): PlannerDriver[];
}

/** The position, start time and stops of `driver` after their last stop. */
function finishStops(model: PlannerModel, driver: PlannerDriver): PlannerDriver {
  const lastStop = driver.stops.at(-1);
  if (!lastStop) {
    return driver;
  }
  const startAt = scheduleStops(model, driver).at(-1)! + model.stopSeconds / 2;
  return { ...driver, position: getStopPoint(lastStop), startAt, stops: [] };
}

/** Adds `order` to the current trip of `driver` if it fits, or else starts a trip after that one. */
function planTrip(model: PlannerModel, driver: PlannerDriver, order: PlannerOrder) {
  const insertion = findInsertion(model, driver, order);
  if (insertion) {
    return { trip: driver, insertion };
  }
  const trip = finishStops(model, driver);
  return { trip, insertion: findInsertion(model, trip, order)! };
}

/** Plays the queue forward: each waiting order, by ready time, goes to its cheapest driver. */
export function forecastDeliveries<Driver extends PlannerDriver, Order extends PlannerOrder>(
  model: PlannerModel,
  { now, drivers, orders, isAllowed }: Fleet<Driver, Order>,
): Forecast {
  const projections = drivers.map(driver => {
    const { id, vehicle, capacity, position, startAt, stops } = driver;
    return { id, vehicle, capacity, position, startAt, stops, driver };
  });
  // The index keeps the present positions, while each projection moves on.
  const listInReach = indexByStore(model, projections, ({ driver }) => driver.position);
  const etas = new Map<string, Eta>();

  for (const order of orders.toSorted((left, right) => left.readyAt - right.readyAt)) {
    const plannedOrder: PlannerOrder = { ...order };
    const [best] = selectCandidates(listInReach(order.store), ({ driver }) =>
      isAllowed(driver, order),
    )
      .map(projection => {
        const { trip, insertion } = planTrip(model, projection, plannedOrder);
        return { projection, trip, insertion, cost: insertion.cost };
      })
      .sort(compareCosts);

    etas.set(order.id, { etaAt: getEarliestDelivery(model, order, now), isEarliest: !best });
    if (best) {
      const { projection, trip, insertion } = best;
      plannedOrder.plannedAt = insertion.deliveryAt;
      Object.assign(projection, trip, { stops: insertion.stops });
      const times = scheduleStops(model, projection);
      insertion.stops.forEach((stop, index) => {
        const eta = etas.get(stop.order.id);
        if (eta && stop.kind === 'dropoff') {
          eta.etaAt = times[index]! + RESPONSE_SECONDS;
        }
      });
    }
  }

  for (const projection of projections) {
    Object.assign(projection, finishStops(model, projection));
  }
  return { etas, listFinishedDrivers: listInReach };
}
