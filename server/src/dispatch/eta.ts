import { straightMeters, type OrderStatus, type Point, type Vehicle } from '@huacal/contract';
import type { Town, Trip } from '@huacal/town';
import type { Context } from '../core/context';
import { requireFound } from '../core/errors';
import { secondsAfter } from '../core/time';
import type { OrderTransaction } from '../orders/transaction';

const BIKE_METERS_PER_SECOND = 15 / 3.6;
// More than the diagonal of the largest town box, which is 60 km a side.
const MAX_DRIVER_DISTANCE_METERS = 100_000;

export interface Journey {
  status: OrderStatus;
  store: Point;
  addressSnapshot: Point | null;
  promisedAt: Date | null;
  distanceMeters: number;
  rideSeconds: number | null;
}

export interface DriverState {
  vehicle: Vehicle;
  position: Point | null;
}

/** An SQL expression over `drivers d` that yields a `DriverState`. */
export const DRIVER_STATE_JSON = `json_build_object(
  'vehicle', d.vehicle,
  'position', case when d.lat is not null then json_build_object('lat', d.lat, 'lng', d.lng) end
)`;

export interface EtaEstimate {
  nextStop: 'store' | 'customer';
  /** From the driver to the next stop, or from store to customer when no driver is in sight. */
  leg: Trip;
  etaAt: Date;
}

const secondsOn = (driver: DriverState | null, { meters, seconds }: Omit<Trip, 'line'>) =>
  Math.round(
    driver?.vehicle === 'bike' ? Math.max(seconds, meters / BIKE_METERS_PER_SECOND) : seconds,
  );

/** Null for a position too far from the store to be real, such as the 0, 0 of a failed GPS fix. */
export function getValidPosition(order: Journey, driver: DriverState | null): Point | null {
  const position = driver?.position;
  const isValid = position && straightMeters(position, order.store) <= MAX_DRIVER_DISTANCE_METERS;
  return isValid ? position : null;
}

export const rideOf = (town: Town, order: Journey): Trip =>
  town.quickestTrip(order.store, requireFound(order.addressSnapshot));

function cookingSeconds(now: Date, { status, promisedAt }: Journey): number {
  const isCooking = status === 'accepted' || status === 'preparing';
  return isCooking && promisedAt ? Math.max(0, promisedAt.getTime() - now.getTime()) / 1000 : 0;
}

/** For an accepted order, until a driver's next position says better. */
export const estimateEtaWithoutDriver = (now: Date, order: Journey): Date =>
  secondsAfter(now, cookingSeconds(now, order) + (order.rideSeconds ?? 0));

/** The later of food ready and driver at the store, plus the ride. */
export function estimateEta(
  { town, clock }: Pick<Context, 'town' | 'clock'>,
  order: Journey,
  driver: DriverState | null,
): EtaEstimate {
  const now = clock.now();
  const position = getValidPosition(order, driver);
  const nextStop = position && order.status !== 'picked_up' ? 'store' : 'customer';
  const trip = town.quickestTrip(
    position ?? order.store,
    nextStop === 'store' ? order.store : requireFound(order.addressSnapshot),
  );
  const leg = { ...trip, seconds: secondsOn(driver, trip) };

  const [toStoreSeconds, rideSeconds] =
    nextStop === 'store'
      ? [
          leg.seconds,
          secondsOn(driver, { meters: order.distanceMeters, seconds: order.rideSeconds ?? 0 }),
        ]
      : [0, leg.seconds];
  const etaAt = secondsAfter(
    now,
    Math.max(cookingSeconds(now, order), toStoreSeconds) + rideSeconds,
  );
  return { nextStop, leg, etaAt };
}

/** The ETA of the locked order with `change` applied, from its driver's last position. */
export async function estimateArrival(
  { ctx, tx, order }: OrderTransaction,
  change: Partial<Journey & { driverId: string | null }>,
): Promise<Date> {
  const changed = { ...order, ...change };
  const row = await tx.row<{ driver: DriverState }>(
    `select ${DRIVER_STATE_JSON} as driver from drivers d where user_id = $1`,
    [changed.driverId],
  );
  return estimateEta(ctx, changed, row?.driver ?? null).etaAt;
}
