import {
  encodeLine,
  isOpenOrder,
  listStops,
  type LiveRoute,
  type Point,
  type ReplyOf,
  type Vehicle,
} from '@huacal/contract';
import type { Trip } from '@huacal/town';
import simplify from 'simplify-js';
import type { Context } from '../core/context';
import { COMMIT_WITHOUT_FLUSH } from '../core/database';
import { requireFound } from '../core/errors';
import { getFreshPosition, toPlannerDriver } from './eligibility';
import { estimateDeliveries, getValidPosition } from './eta';
import { fromEpochSeconds, getRideSeconds } from './model';
import { getStopPoint, isSamePoint } from './planner/schedule';
import { getStoppedSince, toCustomerRoute, TRACKED_DRIVER, type TrackedDriver } from './tracking';

// About 3 m, which is less than the drawn line's width.
const LINE_TOLERANCE_DEGREES = 0.00003;
const ETA_DRIFT_SECONDS = 60;

function compressLine(line: Point[]) {
  const simplified = simplify(
    line.map(({ lat, lng }) => ({ x: lng, y: lat })),
    LINE_TOLERANCE_DEGREES,
  );
  return encodeLine(simplified.map(({ x, y }) => ({ lat: y, lng: x })));
}

const describeLeg = (trip: Trip, vehicle: Vehicle = 'motorbike') => ({
  line: compressLine(trip.line),
  meters: Math.round(trip.meters),
  seconds: Math.round(getRideSeconds(trip, vehicle)),
});

const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));
const toTimestamp = (epochSeconds: number) => fromEpochSeconds(epochSeconds).toISOString();

/** For each order that `driver` has in hand, the way to that order's next stop. */
function buildLiveRoutes(ctx: Context, driver: TrackedDriver) {
  const stops = listStops(driver.orders);
  const [firstStop] = stops;
  if (!firstStop) {
    return [];
  }
  const position = getValidPosition(driver, firstStop.order.store);
  const origin = position ?? { ...firstStop.order.store };
  const { firstLeg, etas } = estimateDeliveries(ctx, toPlannerDriver(ctx, driver, origin));
  const isFresh = getFreshPosition(ctx, driver) !== null;
  const stoppedSince = isFresh && getStoppedSince(ctx, driver, firstStop);

  return driver.orders.map(order => {
    const stop = stops.find(each => each.order === order)!;
    // With no position, the line of an open order runs from the store to the customer.
    const isToCustomer = stop.kind === 'dropoff' || (!position && stop.kind === 'pickup');
    const nextStop = isToCustomer ? 'customer' : 'store';
    const destination = isToCustomer ? order.customer : getStopPoint(stop);
    const leg = isSamePoint(destination, getStopPoint(firstStop))
      ? firstLeg
      : ctx.town.quickestTrip(position ?? order.store, destination, {
          isFromVehicle: Boolean(position),
        });
    const driverRoute: LiveRoute = {
      orderId: order.id,
      driver: position && { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) },
      seenAt: position && driver.lastSeenAt ? toTimestamp(driver.lastSeenAt) : null,
      nextStop,
      ...describeLeg(leg, driver.vehicle),
      etaAt: isFresh && !stoppedSince ? etas.get(order.id)!.toISOString() : null,
      ...(stoppedSince && { stoppedSince: toTimestamp(stoppedSince) }),
    };
    return { order, driverRoute, customerRoute: toCustomerRoute(ctx, driverRoute, order, stops) };
  });
}

export async function readLiveRoute(
  ctx: Context,
  userId: string,
  orderId: string,
): Promise<ReplyOf<'getOrderRoute'>> {
  const { store, address, etaAt, driver } = requireFound(
    await ctx.db.row<{
      store: Point;
      address: Point | null;
      etaAt: Date | null;
      driver: TrackedDriver | null;
    }>(
      `select json_build_object('lat', lat, 'lng', lng) as store, eta_at,
         case when closed_at is null then address_snapshot end as address,
         (select ${TRACKED_DRIVER} from drivers d where d.user_id = orders.driver_id) as driver
       from orders join stores on stores.id = store_id
       where orders.id = $1 and case when closed_at is null then $2 in (customer_id, driver_id)
         else exists (select from orders_in_hand h where h.driver_id = $2 and h.order_id = $1) end`,
      [orderId, userId],
    ),
  );
  // A return has no leg to the customer, whose address the driver no longer sees.
  const ride = describeLeg(ctx.town.quickestTrip(store, address ?? store));
  const routes = driver && buildLiveRoutes(ctx, driver).find(({ order }) => order.id === orderId);
  const route: LiveRoute = routes?.[userId === driver?.id ? 'driverRoute' : 'customerRoute'] ?? {
    orderId,
    driver: null,
    seenAt: null,
    nextStop: 'customer',
    ...ride,
    etaAt: etaAt && etaAt.toISOString(),
  };
  return { ...route, storeToCustomer: ride.line };
}

/** Sends each route to its customer and to `driver` only, and stores each ETA that drifted. */
export async function publishLiveRoutes(ctx: Context, driver: TrackedDriver) {
  const routes = buildLiveRoutes(ctx, driver);
  for (const { order, driverRoute, customerRoute } of routes) {
    const customerIds = isOpenOrder(order) ? [order.customerId] : [];
    if (customerRoute === driverRoute) {
      // One event for both is serialized once.
      ctx.events.publish([...customerIds, driver.id], 'order:position', driverRoute);
    } else {
      ctx.events.publish(customerIds, 'order:position', customerRoute);
      ctx.events.publish([driver.id], 'order:position', driverRoute);
    }
  }
  for (const { order, driverRoute } of routes.filter(route => isOpenOrder(route.order))) {
    const { etaAt } = driverRoute;
    // `version` is not incremented: the apps already have this ETA from `order:position`.
    if (etaAt && Math.abs(Date.parse(etaAt) / 1000 - order.etaAt) >= ETA_DRIFT_SECONDS) {
      await ctx.db.run(
        `update orders set eta_at = $3 where id = $1 and version = $2
         returning ${COMMIT_WITHOUT_FLUSH}`,
        [order.id, order.version, etaAt],
      );
    }
  }
}

/** For when the stops of the driver have changed between two positions. */
export async function readAndPublishLiveRoutes(ctx: Context, driverId: string) {
  const { driver } = await ctx.db.one<{ driver: TrackedDriver }>(
    `select ${TRACKED_DRIVER} as driver from drivers d where user_id = $1`,
    [driverId],
  );
  await publishLiveRoutes(ctx, driver);
}
