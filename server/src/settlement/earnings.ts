import {
  businessDayOf,
  countDeliveries,
  sumEarnings,
  weekOf,
  type DaySpan,
  type Earning,
  type Earnings,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import {
  CASH_LIMIT_FIELDS,
  getDeliveriesToFullLimit,
  getDriverCashLimit,
  type CashLimitData,
} from '../drivers/cashLimit';
import { readBalanceSummary } from './balanceSummary';

interface EarningRow extends Omit<Earning, 'deliveredAt'> {
  deliveredAt: Date;
  /** When `workedSeconds` end, in seconds since the epoch. */
  workEnd: number;
}

/** Time in which orders were carried together stays only in the `workedSeconds` of the first to end. */
function subtractSharedTime(rows: EarningRow[]): void {
  const countedPeriods: { start: number; end: number }[] = [];
  for (const row of [...rows].sort((first, second) => first.workEnd - second.workEnd)) {
    const start = row.workEnd - row.workedSeconds;
    const overlaps = countedPeriods.splice(
      countedPeriods.findLastIndex(({ end }) => end <= start) + 1,
    );
    for (const period of overlaps) {
      row.workedSeconds -= Math.floor(period.end - Math.max(period.start, start));
    }
    countedPeriods.push({ start: Math.min(start, overlaps[0]?.start ?? start), end: row.workEnd });
  }
}

/** The deliveries and paid returns in `span`, without those that were later reversed. */
async function listEarnings(ctx: Context, driverId: string, span: DaySpan): Promise<Earning[]> {
  const rows = await ctx.db.rows<EarningRow>(
    // The union lets each kind of entry use its own partial index.
    `select e.order_id, e.method as payment_method, e.day, e.at as delivered_at, o.*, earned.*,
       e.kind = 'return_fee' as is_return
     from (
       select * from ledger_entries where kind = 'delivery'
       union all select * from ledger_entries where kind = 'return_fee') e,
     lateral (
       select code, store_name,
         greatest(0, round(extract(epoch from coalesce(delivered_at, cancelled_at) - claimed_at)))::int
           as worked_seconds,
         date_part('epoch', coalesce(delivered_at, cancelled_at)) as work_end,
         case when status = 'delivered' and cash_collected_cents < total_cents
         then total_cents - cash_collected_cents - (
           select coalesce(sum(cents), 0) from ledger_entries join ledger_lines on entry_id = id
           where order_id = e.order_id and kind = 'shortfall_allowed' and party = 'driver'
         ) else 0 end as shortfall_cents
       from orders
       where id = e.order_id and case e.kind when 'delivery' then status = 'delivered'
         else (select true from order_returns where order_id = e.order_id) end
       limit 1) o,
     lateral (
       select coalesce(sum(cents) filter (where account <> 'tips'), 0) as delivery_fee_cents,
         coalesce(sum(cents) filter (where account = 'tips'), 0) as tip_cents,
         coalesce(sum(cents), 0) as driver_payout_cents
       from ledger_lines
       where entry_id = e.id and party = 'driver'
         and account in ('fees', 'tips', 'adjustments')) earned
     where e.driver_id = $1 and e.day between $2 and $3
     order by e.at desc`,
    [driverId, span.from, span.to],
  );
  subtractSharedTime(rows);
  return rows.map(({ workEnd: _workEnd, ...row }) => ({
    ...row,
    deliveredAt: row.deliveredAt.toISOString(),
  }));
}

/** A suspended driver still sees what they earned and owe. */
export async function earningsOf(
  ctx: Context,
  driverId: string,
  weeksAgo: number,
): Promise<Earnings> {
  const today = businessDayOf(ctx.clock.now(), ctx.town.timeZone);
  const week = weekOf(today, weeksAgo);
  const [driver, summary, items] = await Promise.all([
    ctx.db.row<{ limitData: CashLimitData }>(
      `select json_build_object(${CASH_LIMIT_FIELDS}) as limit_data from drivers d where user_id = $1`,
      [driverId],
    ),
    readBalanceSummary(ctx, 'driver', driverId, today, week),
    listEarnings(ctx, driverId, week),
  ]);
  if (!driver) {
    throw new DomainError('forbidden');
  }
  const todays =
    weeksAgo === 0
      ? items.filter(item => item.day === today)
      : await listEarnings(ctx, driverId, { from: today, to: today });
  return {
    ...summary,
    todayCents: sumEarnings(todays).driverPayoutCents,
    todayDeliveries: countDeliveries(todays),
    weekCents: sumEarnings(items).driverPayoutCents,
    cashLimitCents: getDriverCashLimit(ctx.rules, driver.limitData),
    deliveriesToFullLimit: getDeliveriesToFullLimit(ctx.rules, driver.limitData),
    items,
  };
}
