import {
  encodeLine,
  isOpenOrder,
  type LiveRoute,
  type Point,
  type ReplyOf,
} from '@huacal/contract';
import simplify from 'simplify-js';
import type { Context } from '../core/context';
import { found, Refusal } from '../core/refusal';
import { outlookOf, rideOf, type Journey, type Rider } from '../orders/eta';
import { RIDER } from './rider';

// About 3 m, which is less than the drawn line's width.
const LINE_TOLERANCE_DEGREES = 0.00003;
const ETA_DRIFT_MS = 60_000;

interface Tracked extends Journey {
  id: string;
  version: number;
  customerId: string;
  etaAt: Date | null;
  rider: Rider | null;
  lastSeenAt: Date | null;
}

const trackedOrders = (drivers: string) => `
  select o.id, o.version, o.status, o.customer_id, o.address_snapshot, o.promised_at, o.eta_at,
    o.distance_meters, o.ride_seconds, json_build_object('lat', s.lat, 'lng', s.lng) as store,
    case when o.driver_id is not null then ${RIDER} end as rider, d.last_seen_at
  from orders o join stores s on s.id = o.store_id ${drivers} d on d.user_id = o.driver_id`;

function shortLine(line: Point[]) {
  const corners = simplify(
    line.map(({ lat, lng }) => ({ x: lng, y: lat })),
    LINE_TOLERANCE_DEGREES,
  );
  return encodeLine(corners.map(({ x, y }) => ({ lat: y, lng: x })));
}

const trimmed = (degrees: number) => Number(degrees.toFixed(6));

function liveRouteOf(ctx: Context, order: Tracked): LiveRoute {
  const { nextStop, leg, etaAt } = outlookOf(ctx, order, order.rider);
  const position = order.rider?.position ?? null;
  return {
    orderId: order.id,
    driver: position && { lat: trimmed(position.lat), lng: trimmed(position.lng) },
    seenAt: (position && order.lastSeenAt?.toISOString()) ?? null,
    nextStop,
    line: shortLine(leg.line),
    meters: Math.round(leg.meters),
    seconds: leg.seconds,
    etaAt: order.etaAt && etaAt.toISOString(),
  };
}

export async function readRoute(
  ctx: Context,
  userId: string,
  orderId: string,
): Promise<ReplyOf<'getOrderRoute'>> {
  const order = found(
    await ctx.db.row<Tracked>(
      `${trackedOrders('left join drivers')} where o.id = $1 and $2 in (o.customer_id, o.driver_id)`,
      [orderId, userId],
    ),
  );
  if (!isOpenOrder(order)) {
    throw new Refusal('not_found');
  }
  const route = liveRouteOf(ctx, order);
  const storeToCustomer = route.driver ? shortLine(rideOf(ctx.town, order).line) : route.line;
  return { ...route, storeToCustomer };
}

/** Kept only while the driver is at work, and passed on only to the customer of their order. */
export async function reportPosition(ctx: Context, driverId: string, { lat, lng }: Point) {
  const order = await ctx.db.row<Tracked>(
    `with moved as (
       update drivers set lat = $2, lng = $3, last_seen_at = $4
       where user_id = $1
         and (online or exists (select from orders where driver_id = $1 and closed_at is null))
       returning *
     )
     ${trackedOrders('join moved')} where o.driver_id = $1 and o.closed_at is null`,
    [driverId, lat, lng, ctx.clock.now()],
  );
  if (!order) {
    return;
  }
  const route = liveRouteOf(ctx, order);
  ctx.live.send([order.customerId, driverId], 'order:position', route);

  // The version stays: apps have this ETA from the position, and need not redraw the order.
  if (Math.abs(Date.parse(route.etaAt ?? '') - Number(order.etaAt)) >= ETA_DRIFT_MS) {
    await ctx.db.run('update orders set eta_at = $3 where id = $1 and version = $2', [
      order.id,
      order.version,
      route.etaAt,
    ]);
  }
}
