import type { Point } from '@huacal/contract';
import { batchCalls } from '../core/batch';
import type { Context } from '../core/context';
import { COMMIT_WITHOUT_FLUSH, type Sql } from '../core/database';
import { publishLiveRoutes } from './liveRoute';
import { TRACKED_DRIVER, type TrackedDriver } from './tracking';

// About 55 m, which is more than GPS noise.
const MOVED_DEGREES = 0.0005;
const BATCH_WINDOW_MS = 10;

interface PositionReport extends Point {
  id: string;
  at: Date;
}

/** Returns the driver of each of `reports`, or undefined where the position was not stored. */
async function storePositions(
  sql: Sql,
  reports: readonly PositionReport[],
  { skipLocked = false } = {},
) {
  const rows = await sql.rows<{ driver: TrackedDriver }>(
    `update drivers d set (lat, lng, last_seen_at, drift, moved_at) = (
       select r.lat, r.lng, r.at, case when is_still then total else point(0, 0) end,
         case when is_still then coalesce(moved_at, r.at) else r.at end
       from jsonb_to_record($2::jsonb -> user_id::text) as r (lat float8, lng float8, at timestamptz),
         lateral (select drift + point(r.lng - d.lng, r.lat - d.lat) as total) as displacement,
         lateral (select total <-> point(0, 0) < ${MOVED_DEGREES} as is_still) as test
     )
     where user_id = any (array(
       select user_id from drivers where user_id = any (array(select unnest($1::uuid[])))
       for no key update ${skipLocked ? 'skip locked' : ''}
     )) and (online or exists (select from orders_in_hand where driver_id = d.user_id offset 0))
     returning ${TRACKED_DRIVER} as driver, ${COMMIT_WITHOUT_FLUSH}`,
    [reports.map(({ id }) => id), Object.fromEntries(reports.map(report => [report.id, report]))],
  );
  return reports.map(({ id }) => rows.find(({ driver }) => driver.id === id)?.driver);
}

const storePositionUnlessLocked = batchCalls(
  (db, reports: readonly PositionReport[]) => storePositions(db, reports, { skipLocked: true }),
  BATCH_WINDOW_MS,
);

/** Stores the position only while the driver is online or has an order in hand. */
export async function reportPosition(ctx: Context, driverId: string, { lat, lng }: Point) {
  const report = { id: driverId, lat, lng, at: ctx.clock.now() };
  const driver =
    (await storePositionUnlessLocked(ctx.db, report)) ??
    (await storePositions(ctx.db, [report]))[0];
  if (driver) {
    await publishLiveRoutes(ctx, driver);
  }
}
