import type { Point } from '@huacal/contract';
import type { Context } from '../core/context';
import { COMMIT_WITHOUT_FLUSH } from '../core/database';
import { publishLiveRoutes } from './liveRoute';
import { TRACKED_DRIVER, type TrackedDriver } from './tracking';

// About 55 m, which is more than GPS noise.
const MOVED_DEGREES = 0.0005;

/** Stores the position only while the driver is online or has an order in hand. */
export async function reportPosition(ctx: Context, driverId: string, { lat, lng }: Point) {
  const row = await ctx.db.row<{ driver: TrackedDriver }>(
    `update drivers d set lat = $2, lng = $3, last_seen_at = $4,
       (drift, moved_at) = (
         select case when is_still then total else point(0, 0) end,
           case when is_still then coalesce(moved_at, $4) else $4 end
         from (select drift + point($3 - lng, $2 - lat) as total) as displacement,
           lateral (select total <-> point(0, 0) < ${MOVED_DEGREES} as is_still) as test
       )
     where user_id = $1 and (online or exists (select from orders_in_hand where driver_id = $1))
     returning ${TRACKED_DRIVER} as driver, ${COMMIT_WITHOUT_FLUSH}`,
    [driverId, lat, lng, ctx.clock.now()],
  );
  if (row) {
    await publishLiveRoutes(ctx, row.driver);
  }
}
