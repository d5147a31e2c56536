import {
  businessDayOf,
  sumEarnings,
  weekOf,
  type DaySpan,
  type Earning,
  type Earnings,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import { readBalanceSummary } from './balanceSummary';

async function deliveriesOf(ctx: Context, driverId: string, span: DaySpan): Promise<Earning[]> {
  const rows = await ctx.db.rows<Omit<Earning, 'deliveredAt'> & { deliveredAt: Date }>(
    `select e.order_id, e.method as payment_method, e.day, e.at as delivered_at, o.*, earned.*,
       (select name from stores where id = e.store_id) as store_name
     from ledger_entries e,
     lateral (
       select code,
         greatest(0, round(extract(epoch from delivered_at - claimed_at)))::int as worked_seconds,
         case when cash_collected_cents < total_cents then total_cents - cash_collected_cents - (
           select coalesce(sum(cents), 0) from ledger_entries join ledger_lines on entry_id = id
           where order_id = e.order_id and kind = 'shortfall_allowed' and party = 'driver'
         ) else 0 end as shortfall_cents
       from orders where id = e.order_id and status = 'delivered' limit 1) o,
     lateral (
       select coalesce(sum(cents) filter (where account = 'fees'), 0) as delivery_fee_cents,
         coalesce(sum(cents) filter (where account = 'tips'), 0) as tip_cents,
         coalesce(sum(cents), 0) as driver_payout_cents
       from ledger_lines
       where entry_id = e.id and party = 'driver' and account in ('fees', 'tips')) earned
     where e.kind = 'delivery' and e.driver_id = $1 and e.day between $2 and $3
     order by e.at desc`,
    [driverId, span.from, span.to],
  );
  return rows.map(row => ({ ...row, deliveredAt: row.deliveredAt.toISOString() }));
}

/** A suspended driver still sees what they earned and owe. */
export async function earningsOf(
  ctx: Context,
  driverId: string,
  weeksAgo: number,
): Promise<Earnings> {
  const today = businessDayOf(ctx.clock.now(), ctx.town.timeZone);
  const week = weekOf(today, weeksAgo);
  const [isDriver, summary, items] = await Promise.all([
    ctx.db.run('select from drivers where user_id = $1', [driverId]),
    readBalanceSummary(ctx, 'driver', driverId, today, week),
    deliveriesOf(ctx, driverId, week),
  ]);
  if (!isDriver) {
    throw new DomainError('forbidden');
  }
  const todays =
    weeksAgo === 0
      ? items.filter(item => item.day === today)
      : await deliveriesOf(ctx, driverId, { from: today, to: today });
  return {
    ...summary,
    todayCents: sumEarnings(todays).driverPayoutCents,
    todayDeliveries: todays.length,
    weekCents: sumEarnings(items).driverPayoutCents,
    items,
  };
}
