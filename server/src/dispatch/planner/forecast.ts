import type { DriverAvailability, Point } from '@huacal/contract';
import { getPointKey, indexByStore, selectCandidates } from './candidates';
import { compareCosts, findInsertion } from './insertion';
import { getEarliestDelivery, getStopPoint, scheduleStops } from './schedule';
import type { Fleet, PlannerDriver, PlannerModel, PlannerOrder } from './types';

/** The time that a driver takes to notice an offer and accept it. */
const RESPONSE_SECONDS = 120;
/** A driver who finishes within this time counts as available. */
const NEARLY_FREE_SECONDS = 5 * 60;

export interface Eta {
  etaAt: number;
  /** No driver is in reach, so `etaAt` is only a lower bound. */
  isEarliest: boolean;
}

export interface StoreCoverage {
  driverAvailability: DriverAvailability;
  /** Until a driver could pick up one more order there. Zero when there is none in reach. */
  waitSeconds: number;
}

/** The last trip of `driver`, given the waiting orders that the forecast has assigned so far. */
type Projection<Driver> = PlannerDriver & { driver: Driver };

/** The position, start time and stops of `driver` after their last stop. */
function finishStops(model: PlannerModel, driver: PlannerDriver): PlannerDriver {
  const lastStop = driver.stops.at(-1);
  if (!lastStop) {
    return driver;
  }
  const startAt = scheduleStops(model, driver).at(-1)! + model.stopSeconds / 2;
  return { ...driver, position: getStopPoint(lastStop), startAt, stops: [] };
}

/** Plays the queue forward: each waiting order, by ready time, goes to its cheapest driver. */
export class Forecast<Driver extends PlannerDriver, Order extends PlannerOrder> {
  private readonly etas = new Map<string, Eta>();
  private readonly coverages = new Map<string, StoreCoverage>();
  private readonly listInReach: (store: Point) => Projection<Driver>[];

  constructor(
    private readonly model: PlannerModel,
    private readonly fleet: Fleet<Driver, Order>,
  ) {
    const projections = fleet.drivers.map(driver => {
      const { id, vehicle, capacity, position, startAt, stops } = driver;
      return { id, vehicle, capacity, position, startAt, stops, driver };
    });
    this.listInReach = indexByStore(model, projections, ({ driver }) => driver.position);
    for (const order of fleet.orders.toSorted((left, right) => left.readyAt - right.readyAt)) {
      this.addOrder(order);
    }
  }

  /** `orderId` must be that of an order in the fleet, or of one added since. */
  getEta(orderId: string): Eta {
    return this.etas.get(orderId)!;
  }

  /** Puts `order` at the end of the queue. */
  addOrder(order: Order): void {
    const { model, fleet } = this;
    const { id, store, customer, readyAt, ride } = order;
    const plannedOrder: PlannerOrder = { id, store, customer, readyAt, ride, plannedAt: null };
    const best = this.findCheapestTrip(plannedOrder, driver => fleet.isAllowed(driver, order));
    this.etas.set(id, { etaAt: getEarliestDelivery(model, order, fleet.now), isEarliest: !best });
    if (!best) {
      return;
    }
    const { projection, trip, insertion } = best;
    plannedOrder.plannedAt = insertion.deliveryAt;
    Object.assign(projection, trip, { stops: insertion.stops });
    const times = scheduleStops(model, projection);
    insertion.stops.forEach((stop, index) => {
      const eta = this.etas.get(stop.order.id);
      if (eta && stop.kind === 'dropoff') {
        eta.etaAt = times[index]! + RESPONSE_SECONDS;
      }
    });
  }

  /** Memoized, so it leaves out the orders added after the first call for `store`. */
  getCoverage(store: Point): StoreCoverage {
    const key = getPointKey(store);
    const coverage = this.coverages.get(key) ?? this.computeCoverage(store);
    this.coverages.set(key, coverage);
    return coverage;
  }

  private computeCoverage({ lat, lng }: Point): StoreCoverage {
    const { now } = this.fleet;
    const store = { lat, lng };
    const ride = { meters: 0, seconds: 0 };
    const probe = { id: '', store, customer: store, readyAt: now, ride, plannedAt: null };
    const best = this.findCheapestTrip(probe, () => true);
    if (!best) {
      return { driverAvailability: 'none', waitSeconds: 0 };
    }
    const isAnyFree = this.listInReach(store).some(
      projection => finishStops(this.model, projection).startAt <= now + NEARLY_FREE_SECONDS,
    );
    return {
      driverAvailability: isAnyFree ? 'available' : 'busy',
      waitSeconds: best.insertion.pickupAt - now,
    };
  }

  /** A driver adds `order` to their last trip if it fits, or else starts a trip after that one. */
  private findCheapestTrip(order: PlannerOrder, isAllowed: (driver: Driver) => boolean) {
    return selectCandidates(this.listInReach(order.store), ({ driver }) => isAllowed(driver))
      .map(projection => {
        const shared = findInsertion(this.model, projection, order);
        const trip = shared ? projection : finishStops(this.model, projection);
        const insertion = shared ?? findInsertion(this.model, trip, order)!;
        return { projection, trip, insertion, cost: insertion.cost };
      })
      .sort(compareCosts)[0];
  }
}
