import {
  businessDayOf,
  spanOf,
  sumTakings,
  type BusinessDay,
  type PaymentMethod,
  type Payouts,
  type Period,
  type Takings,
  type TakingsByMethod,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { readBalanceSummary } from './balanceSummary';

type StoreDay = Takings & { day: BusinessDay; method: PaymentMethod };

const byMethod = (rows: StoreDay[]): TakingsByMethod => ({
  card: sumTakings(rows.filter(row => row.method === 'card')),
  cash: sumTakings(rows.filter(row => row.method === 'cash')),
  total: sumTakings(rows),
});

export async function payoutsOf(
  ctx: Context,
  storeId: string,
  { period, ago }: { period: Period; ago: number },
): Promise<Payouts> {
  const today = businessDayOf(ctx.clock.now(), ctx.town.timeZone);
  const span = spanOf(period, ago, today);
  const [summary, rows] = await Promise.all([
    readBalanceSummary(ctx, 'store', storeId, today, span),
    ctx.db.rows<StoreDay>(
      `select day, method, orders, reversed_orders, sales_cents, refunds_cents, commission_cents,
         sales_cents - refunds_cents - commission_cents as net_cents
       from store_days where store_id = $1 and day between $2 and $3 order by day desc`,
      [storeId, span.from, span.to],
    ),
  ]);
  const days = [...new Set(rows.map(row => row.day))].map(day => ({
    day,
    ...byMethod(rows.filter(row => row.day === day)),
  }));
  return { ...summary, ...byMethod(rows), days };
}
