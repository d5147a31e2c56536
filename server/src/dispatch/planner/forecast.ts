import type { DriverAvailability, Point } from '@huacal/contract';
import { getPointKey, indexByStore, selectCandidates } from './candidates';
import { compareCosts, findInsertion } from './insertion';
import { getEarliestDelivery, getStopPoint, scheduleStops } from './schedule';
import type { Fleet, PlannerDriver, PlannerModel, PlannerOrder } from './types';

/** The time that a driver takes to notice an offer and accept it. */
const RESPONSE_SECONDS = 120;
/** A driver who finishes within this time counts as available. */
const NEARLY_FREE_SECONDS = 5 * 60;
/** No store is expected to have an order ready sooner, so a shorter wait changes no time. */
const NEGLIGIBLE_WAIT_SECONDS = 10 * 60;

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
type Projection<Driver> = PlannerDriver & { driver: Driver; finished: PlannerDriver };

/** The position, start time and stops of `driver` after their last stop. */
function finishStops(model: PlannerModel, driver: PlannerDriver): PlannerDriver {
  const lastStop = driver.stops.at(-1);
  if (!lastStop) {
    return driver;
  }
  const startAt = scheduleStops(model, driver).at(-1)! + model.stopSeconds / 2;
  const { id, vehicle, capacity } = driver;
  return { id, vehicle, capacity, position: getStopPoint(lastStop), startAt, stops: [] };
}

export const sortByReadyTime = <Order extends PlannerOrder>(orders: readonly Order[]): Order[] =>
  orders.toSorted((left, right) => left.readyAt - right.readyAt);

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
      const finished = finishStops(model, driver);
      return { id, vehicle, capacity, position, startAt, stops, driver, finished };
    });
    this.listInReach = indexByStore(model, projections, ({ driver }) => driver.position);
    for (const order of sortByReadyTime(fleet.orders)) {
      this.addOrder(order);
    }
  }

  /** The number of drivers and waiting orders. */
  getSize(): number {
    return this.fleet.drivers.length + this.etas.size;
  }

  /** `orderId` must be that of an order in the fleet, or of one added since. */
  getEta(orderId: string): Eta {
    return this.etas.get(orderId)!;
  }

  /** The ETA that `addOrder` would give `order`. It changes nothing. */
  previewEta(order: Order): Eta {
    const best = this.findCheapestTrip(order, driver => this.fleet.isAllowed(driver, order));
    return this.toEta(order, best?.insertion.deliveryAt);
  }

  /** Puts `order` at the end of the queue. */
  addOrder(order: Order): void {
    const { model, fleet } = this;
    const { id, store, customer, readyAt, ride } = order;
    const plannedOrder: PlannerOrder = { id, store, customer, readyAt, ride, plannedAt: null };
    const best = this.findCheapestTrip(plannedOrder, driver => fleet.isAllowed(driver, order));
    this.etas.set(id, this.toEta(order, best?.insertion.deliveryAt));
    if (!best) {
      return;
    }
    const { projection, trip, insertion } = best;
    plannedOrder.plannedAt = insertion.deliveryAt;
    Object.assign(projection, trip, { stops: insertion.stops });
    projection.finished = finishStops(model, projection);
    const times = scheduleStops(model, projection);
    insertion.stops.forEach((stop, index) => {
      if (stop.kind === 'dropoff' && this.etas.has(stop.order.id)) {
        this.etas.set(stop.order.id, this.toEta(stop.order, times[index]));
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

  /** `deliveryAt` is undefined if no driver can take `order`. */
  private toEta(order: PlannerOrder, deliveryAt: number | undefined): Eta {
    return deliveryAt === undefined
      ? { etaAt: getEarliestDelivery(this.model, order, this.fleet.now), isEarliest: true }
      : { etaAt: deliveryAt + RESPONSE_SECONDS, isEarliest: false };
  }

  private computeCoverage({ lat, lng }: Point): StoreCoverage {
    const { now } = this.fleet;
    const store = { lat, lng };
    const ride = { meters: 0, seconds: 0 };
    const probe = { id: '', store, customer: store, readyAt: now, ride, plannedAt: null };
    const nearestFree = this.listInReach(store).find(({ stops }) => stops.length === 0);
    const pickupAt = nearestFree && findInsertion(this.model, nearestFree, probe)!.pickupAt;
    if (pickupAt !== undefined && pickupAt - now <= NEGLIGIBLE_WAIT_SECONDS) {
      return { driverAvailability: 'available', waitSeconds: pickupAt - now };
    }
    const best = this.findCheapestTrip(probe, () => true);
    if (!best) {
      return { driverAvailability: 'none', waitSeconds: 0 };
    }
    const isAnyFree = this.listInReach(store).some(
      ({ finished }) => finished.startAt <= now + NEARLY_FREE_SECONDS,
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
        const trip = shared ? projection : projection.finished;
        const insertion = shared ?? findInsertion(this.model, trip, order)!;
        return { projection, trip, insertion, cost: insertion.cost };
      })
      .sort(compareCosts)[0];
  }
}
