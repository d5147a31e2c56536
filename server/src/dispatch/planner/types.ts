import type { Point, Stop, Vehicle } from '@huacal/contract';

// In this folder, a time is in seconds since the epoch and a duration is in seconds.

export interface PlannerOrder {
  id: string;
  store: Point;
  customer: Point;
  /** Where it is picked up from another driver, in place of `store`. */
  transfer?: Point | null;
  /** When the food was ready, or is promised to be. */
  readyAt: number;
  /** The trip from `store` to `customer`. */
  ride: { meters: number; seconds: number };
  /** The delivery time that was planned at the claim. Null while the order has no driver. */
  plannedAt: number | null;
}

export type PlannerStop = Omit<Stop<PlannerOrder>, 'rank'>;

export interface PlannerDriver {
  id: string;
  vehicle: Vehicle;
  capacity: number;
  position: Point;
  /** When the driver can leave `position`. */
  startAt: number;
  /** The remaining stops, in sequence. */
  stops: readonly PlannerStop[];
}

export interface PlannerModel {
  /** The duration of a stop. Its pickup or drop-off counts as done halfway through. */
  stopSeconds: number;
  /** The greatest straight distance from a driver to the store of an offer. */
  radiusMeters: number;
  /** The most that sharing a driver may delay an order. */
  maxDelaySeconds: number;
  getTravelSeconds(from: Point, to: Point, vehicle: Vehicle): number;
  getRideSeconds(ride: PlannerOrder['ride'], vehicle: Vehicle): number;
}

export interface Fleet<Driver = PlannerDriver, Order = PlannerOrder> {
  now: number;
  drivers: readonly Driver[];
  /** The accepted orders that have no driver. */
  orders: readonly Order[];
  /** The rules that do not depend on the route, such as cash limits. */
  isAllowed(driver: Driver, order: Order): boolean;
}
