import { straightMeters, type OrderStatus, type Point, type Vehicle } from '@huacal/contract';
import type { Town, Trip } from '@huacal/town';
import type { Context } from '../core/context';
import { found } from '../core/refusal';
import { secondsAfter } from '../core/time';
import type { Turn } from './moves';

const BIKE_METERS_PER_SECOND = 15 / 3.6;
// More than the diagonal of the largest town box, which is 60 km a side.
const MAX_RIDER_DISTANCE_METERS = 100_000;

export interface Journey {
  status: OrderStatus;
  store: Point;
  addressSnapshot: Point | null;
  promisedAt: Date | null;
  distanceMeters: number;
  rideSeconds: number | null;
}

export interface Rider {
  vehicle: Vehicle;
  position: Point | null;
}

/** An SQL expression over `drivers d` that yields a `Rider`. */
export const RIDER_JSON = `json_build_object(
  'vehicle', d.vehicle,
  'position', case when d.lat is not null then json_build_object('lat', d.lat, 'lng', d.lng) end
)`;

export interface Outlook {
  nextStop: 'store' | 'customer';
  /** From the driver to the next stop, or from store to customer when no driver is in sight. */
  leg: Trip;
  etaAt: Date;
}

const secondsOn = (rider: Rider | null, { meters, seconds }: Omit<Trip, 'line'>) =>
  Math.round(
    rider?.vehicle === 'bike' ? Math.max(seconds, meters / BIKE_METERS_PER_SECOND) : seconds,
  );

/** Null for a position too far from the store to be real, such as the 0, 0 of a failed GPS fix. */
export function getValidPosition(order: Journey, rider: Rider | null): Point | null {
  const position = rider?.position;
  const isValid = position && straightMeters(position, order.store) <= MAX_RIDER_DISTANCE_METERS;
  return isValid ? position : null;
}

export const rideOf = (town: Town, order: Journey): Trip =>
  town.quickestTrip(order.store, found(order.addressSnapshot));

function cookingSeconds(now: Date, { status, promisedAt }: Journey): number {
  const isCooking = status === 'accepted' || status === 'preparing';
  return isCooking && promisedAt ? Math.max(0, promisedAt.getTime() - now.getTime()) / 1000 : 0;
}

/** For an accepted order, until a driver's next position says better. */
export const etaWithoutRider = (now: Date, order: Journey): Date =>
  secondsAfter(now, cookingSeconds(now, order) + (order.rideSeconds ?? 0));

/** The later of food ready and driver at the store, plus the ride. */
export function outlookOf(
  { town, clock }: Pick<Context, 'town' | 'clock'>,
  order: Journey,
  rider: Rider | null,
): Outlook {
  const now = clock.now();
  const position = getValidPosition(order, rider);
  const nextStop = position && order.status !== 'picked_up' ? 'store' : 'customer';
  const trip = town.quickestTrip(
    position ?? order.store,
    nextStop === 'store' ? order.store : found(order.addressSnapshot),
  );
  const leg = { ...trip, seconds: secondsOn(rider, trip) };

  const [toStoreSeconds, rideSeconds] =
    nextStop === 'store'
      ? [
          leg.seconds,
          secondsOn(rider, { meters: order.distanceMeters, seconds: order.rideSeconds ?? 0 }),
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
  { ctx, tx, order }: Turn,
  change: Partial<Journey & { driverId: string | null }>,
): Promise<Date> {
  const changed = { ...order, ...change };
  const driver = await tx.row<{ rider: Rider }>(
    `select ${RIDER_JSON} as rider from drivers d where user_id = $1`,
    [changed.driverId],
  );
  return outlookOf(ctx, changed, driver?.rider ?? null).etaAt;
}
