import type { Clock, Context } from './context';
import type { Sql, Transaction } from './database';
import type { Job, OutageHandler } from './module';
import { minutesAfter, secondsAfter } from './time';

const HEARTBEAT_INTERVAL_SECONDS = 3;
// A shorter gap between heartbeats counts as uptime.
const IS_HEARTBEAT_STALE = `received_at < now() - interval '15 seconds'`;

// The recorded outages, and the one that no heartbeat has ended yet. `$1` is the current time.
const ALL_OUTAGES = `(
  select started_at, ended_at from outages where started_at < $1
  union all
  select sent_at, $1 from heartbeat where ${IS_HEARTBEAT_STALE} and sent_at < $1
) outage`;

/**
 * Returns the latest moment since which `minutes` of uptime have passed. A timer of that length is
 * due if it started at or before the result. With 0 minutes, the result is the time to compare with
 * a stored deadline that an `OutageHandler` postpones.
 */
export async function getUptimeCutoff(
  { clock }: { clock: Clock },
  sql: Sql,
  minutes: number,
): Promise<Date> {
  const now = clock.now();
  let cutoff = minutesAfter(now, -minutes);
  let skippedSeconds = 0;
  // Skipping one outage can move the cutoff past the end of an earlier one.
  for (;;) {
    const { outageSeconds } = await sql.one<{ outageSeconds: number }>(
      `select coalesce(extract(epoch from sum(least(ended_at, $1) - started_at)), 0) as outage_seconds
       from ${ALL_OUTAGES} where ended_at >= $2`,
      [now, cutoff],
    );
    if (outageSeconds <= skippedSeconds) {
      return cutoff;
    }
    cutoff = secondsAfter(cutoff, skippedSeconds - outageSeconds);
    skippedSeconds = outageSeconds;
  }
}

export async function hasOutageBetween(sql: Sql, start: Date, end: Date): Promise<boolean> {
  return (await sql.run(`select from ${ALL_OUTAGES} where ended_at > $2`, [end, start])) > 0;
}

async function endOutage(ctx: Context, tx: Transaction, handlers: OutageHandler[]): Promise<void> {
  // Of several servers that return together, only the first finds the heartbeat stale.
  const staleHeartbeat = await tx.row<{ sentAt: Date | null }>(
    `select sent_at from heartbeat where ${IS_HEARTBEAT_STALE} for update`,
  );
  if (!staleHeartbeat) {
    return;
  }
  const startedAt = staleHeartbeat.sentAt;
  const endedAt = ctx.clock.now();
  await tx.run('update heartbeat set received_at = now(), sent_at = $1', [endedAt]);
  if (startedAt && startedAt < endedAt) {
    await tx.run('insert into outages (started_at, ended_at) values ($1, $2)', [
      startedAt,
      endedAt,
    ]);
    for (const handleOutage of handlers) {
      await handleOutage(ctx, tx, { startedAt, endedAt });
    }
  }
}

/** Records that this server reaches the database, and ends the outage if no server did before. */
export const createHeartbeatJob = (handlers: OutageHandler[]): Job => ({
  name: 'heartbeat',
  everySeconds: HEARTBEAT_INTERVAL_SECONDS,
  async run(ctx) {
    const isRenewed = await ctx.db.run(
      `update heartbeat set received_at = now(), sent_at = $1 where not (${IS_HEARTBEAT_STALE})`,
      [ctx.clock.now()],
    );
    if (!isRenewed) {
      await ctx.db.transaction(tx => endOutage(ctx, tx, handlers));
    }
  },
});
