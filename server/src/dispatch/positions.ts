import type { Point } from '@huacal/contract';
import type { Context } from '../core/context';
import { publishLiveRoute, TRACKED_ORDER_COLUMNS, type TrackedOrder } from './liveRoute';

/** Stores the position only while the driver is online or has an open order. */
export async function reportPosition(ctx: Context, driverId: string, { lat, lng }: Point) {
  const order = await ctx.db.row<TrackedOrder>(
    `with moved as (
       update drivers set lat = $2, lng = $3, last_seen_at = $4
       where user_id = $1
         and (online or exists (select from orders where driver_id = $1 and closed_at is null))
       returning *
     )
     select ${TRACKED_ORDER_COLUMNS}
     from orders o join stores s on s.id = o.store_id join moved d on d.user_id = o.driver_id
     where o.driver_id = $1 and o.closed_at is null`,
    [driverId, lat, lng, ctx.clock.now()],
  );
  if (order) {
    await publishLiveRoute(ctx, order, driverId);
  }
}
