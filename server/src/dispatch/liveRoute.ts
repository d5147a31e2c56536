import {
  encodeLine,
  isOpenOrder,
  type LiveRoute,
  type Point,
  type ReplyOf,
} from '@huacal/contract';
import simplify from 'simplify-js';
import type { Context } from '../core/context';
import { DomainError, requireFound } from '../core/errors';
import {
  DRIVER_STATE_JSON,
  estimateEta,
  getValidPosition,
  rideOf,
  type DriverState,
  type Journey,
} from './eta';

// About 3 m, which is less than the drawn line's width.
const LINE_TOLERANCE_DEGREES = 0.00003;
const ETA_DRIFT_MS = 60_000;

export interface TrackedOrder extends Journey {
  id: string;
  version: number;
  customerId: string;
  etaAt: Date | null;
  driver: DriverState | null;
  lastSeenAt: Date | null;
}

/** The columns of a `TrackedOrder`, over `orders o`, `stores s` and `drivers d`. */
export const TRACKED_ORDER_COLUMNS = `
  o.id, o.version, o.status, o.customer_id, o.address_snapshot, o.promised_at, o.eta_at,
  o.distance_meters, o.ride_seconds, json_build_object('lat', s.lat, 'lng', s.lng) as store,
  case when o.driver_id is not null then ${DRIVER_STATE_JSON} end as driver, d.last_seen_at`;

function compressLine(line: Point[]) {
  const simplified = simplify(
    line.map(({ lat, lng }) => ({ x: lng, y: lat })),
    LINE_TOLERANCE_DEGREES,
  );
  return encodeLine(simplified.map(({ x, y }) => ({ lat: y, lng: x })));
}

const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

function buildLiveRoute(ctx: Context, order: TrackedOrder): LiveRoute {
  const { nextStop, leg, etaAt } = estimateEta(ctx, order, order.driver);
  const position = getValidPosition(order, order.driver);
  return {
    orderId: order.id,
    driver: position && { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) },
    seenAt: (position && order.lastSeenAt?.toISOString()) ?? null,
    nextStop,
    line: compressLine(leg.line),
    meters: Math.round(leg.meters),
    seconds: leg.seconds,
    etaAt: order.etaAt && etaAt.toISOString(),
  };
}

export async function readLiveRoute(
  ctx: Context,
  userId: string,
  orderId: string,
): Promise<ReplyOf<'getOrderRoute'>> {
  const order = requireFound(
    await ctx.db.row<TrackedOrder>(
      `select ${TRACKED_ORDER_COLUMNS}
       from orders o join stores s on s.id = o.store_id left join drivers d on d.user_id = o.driver_id
       where o.id = $1 and $2 in (o.customer_id, o.driver_id)`,
      [orderId, userId],
    ),
  );
  if (!isOpenOrder(order)) {
    throw new DomainError('not_found');
  }
  const route = buildLiveRoute(ctx, order);
  const storeToCustomer = route.driver ? compressLine(rideOf(ctx.town, order).line) : route.line;
  return { ...route, storeToCustomer };
}

/** Sends the route to the order's customer and to `driverId` only, and stores an ETA that drifted. */
export async function publishLiveRoute(ctx: Context, order: TrackedOrder, driverId: string) {
  const route = buildLiveRoute(ctx, order);
  ctx.events.publish([order.customerId, driverId], 'order:position', route);

  // `version` is not incremented: the apps already have this ETA from `order:position`.
  if (Math.abs(Date.parse(route.etaAt ?? '') - Number(order.etaAt)) >= ETA_DRIFT_MS) {
    await ctx.db.run('update orders set eta_at = $3 where id = $1 and version = $2', [
      order.id,
      order.version,
      route.etaAt,
    ]);
  }
}
