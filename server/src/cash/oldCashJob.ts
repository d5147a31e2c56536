import { businessDayOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { minutesAfter } from '../core/time';
import { getUptimeCutoff } from '../core/uptime';
import { queueNotification } from '../notifications/outbox';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';

/**
 * The cash that each driver has held for `hours` of uptime. A handover counts against the oldest
 * cash first, so this is what they hold for a store beyond what they have collected for it since.
 */
async function getOldCashByDriver(ctx: Context, tx: Transaction, hours: number) {
  const cutoff = await getUptimeCutoff(ctx, tx, hours * 60);
  const rows = await tx.rows<{ driverId: string; cents: number }>(
    `with recent as materialized (
       select driver_id, store_id, -sum((
         select cents from ledger_lines where entry_id = e.id and account = 'cash_with_driver'
       )) as cents
       from ledger_entries e
       where day >= $2 and at > $1 and kind = 'delivery' and method = 'cash'
         and (select status from orders where id = order_id) = 'delivered'
       group by 1, 2)
     select driver_id, sum(held_cents - coalesce(recent.cents, 0)) as cents
     from cash_held left join recent using (driver_id, store_id)
     where held_cents > coalesce(recent.cents, 0) group by 1`,
    [cutoff, businessDayOf(cutoff, ctx.town.timeZone)],
  );
  return new Map(rows.map(({ driverId, cents }) => [driverId, cents]));
}

async function remindDrivers(ctx: Context, tx: Transaction): Promise<void> {
  const { cashReminderHours } = ctx.rules;
  const now = ctx.clock.now();
  const oldCash = await getOldCashByDriver(ctx, tx, cashReminderHours);
  const drivers = await tx.rows<{ userId: string }>(
    `update drivers set cash_reminded_at = $2
     where user_id = any ($1) and coalesce(cash_reminded_at, '-infinity') <= $3 returning user_id`,
    [[...oldCash.keys()], now, minutesAfter(now, -cashReminderHours * 60)],
  );
  const notification = { role: 'driver', kind: 'cash_reminder' } as const;
  await queueNotification(
    ctx,
    tx,
    ...drivers.map(({ userId }) => ({ ...notification, userId, amountCents: oldCash.get(userId) })),
  );
}

/** Opens one problem when a driver's cash becomes overdue, and closes it when none is. */
async function updateOverdueProblems(ctx: Context, tx: Transaction): Promise<void> {
  const overdueCash = await getOldCashByDriver(ctx, tx, ctx.rules.cashOverdueHours);
  const changed = await tx.rows<{ driverId: string }>(
    `update drivers set is_cash_overdue = not is_cash_overdue
     where is_cash_overdue <> (user_id = any ($1)) returning user_id as driver_id`,
    [[...overdueCash.keys()]],
  );
  for (const { driverId } of changed) {
    const amountCents = overdueCash.get(driverId);
    if (amountCents) {
      await openProblem(ctx, tx, { kind: 'cash_overdue', driverId, amountCents });
    } else {
      await closeProblems(ctx, tx, 'overdueCash', driverId, 'The driver no longer holds it.');
    }
  }
}

export const oldCashJob: Job = {
  name: 'oldCash',
  everySeconds: 300,
  async run(ctx) {
    await ctx.db.transaction(tx => remindDrivers(ctx, tx));
    await ctx.db.transaction(tx => updateOverdueProblems(ctx, tx));
  },
};
