import type { DaySpan } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { DAY_START, IS_CLOSED_IN_SPAN } from './exportSql';

/** Among deliveries by a driver, the share that arrived by the time promised at accept. */
const ON_TIME_PERCENT = `round(100 * avg((delivered_at <= eta_at_accept)::int)
  filter (where status = 'delivered' and driver_id is not null)) as on_time_percent`;

const ORDER_COUNTS = `count(*) as orders,
  count(*) filter (where status = 'delivered') as delivered,
  count(*) filter (where status <> 'delivered') as cancelled,
  ${ON_TIME_PERCENT}`;

const TAKINGS = `coalesce(sum(sales_cents), 0) as sales_cents,
  coalesce(sum(commission_cents), 0) as commission_cents`;

const TOTALS = `
  select * from
    (select ${ORDER_COUNTS} from orders where ${IS_CLOSED_IN_SPAN}) counts,
    (select ${TAKINGS},
       coalesce(sum(sales_cents) filter (where method = 'card'), 0) as card_sales_cents,
       coalesce(sum(sales_cents) filter (where method = 'cash'), 0) as cash_sales_cents,
       coalesce(sum(refunds_cents), 0) as refunded_by_stores_cents
     from store_days where day between $1 and $2) takings`;

const CUSTOMERS = `
  select count(*) filter (where is_returning is null) as new_customers,
    count(is_returning) as returning_customers
  from (select distinct customer_id from orders where ${IS_CLOSED_IN_SPAN} and status = 'delivered') c
  left join lateral (
    select true as is_returning from orders
    where customer_id = c.customer_id and status = 'delivered'
      and closed_at < ($1::date + ${DAY_START}) at time zone $3
    order by created_at limit 1
  ) earlier on true`;

const CANCELLATIONS = `
  select coalesce(cancel_cause, status) as cause, count(*) as orders, sum(total_cents) as total_cents
  from orders where ${IS_CLOSED_IN_SPAN} and status <> 'delivered'
  group by 1 order by 2 desc, 1`;

const STORES = `
  select (select name from stores where id = store_id) as store, orders, delivered, cancelled,
    on_time_percent, coalesce(sales_cents, 0) as sales_cents,
    coalesce(commission_cents, 0) as commission_cents
  from (select store_id, ${ORDER_COUNTS} from orders where ${IS_CLOSED_IN_SPAN} group by 1) counts
  full join (select store_id, ${TAKINGS} from store_days where day between $1 and $2 group by 1) takings
    using (store_id)
  order by sales_cents desc, store`;

const HOURS = `
  select to_char(created_at at time zone $3, 'HH24":00"') as hour, ${ORDER_COUNTS}
  from orders where ${IS_CLOSED_IN_SPAN} group by 1 order by 1`;

/** Summarizes the orders that closed in `span`. Sales and commission come from the ledger. */
export async function buildReport({ db, town }: OperatorContext, span: DaySpan) {
  const values = [span.from, span.to, town.timeZone];
  const [totals, customers, cancellations, stores, hours] = await Promise.all([
    db.one<object>(TOTALS, values),
    db.one<object>(CUSTOMERS, values),
    db.rows<object>(CANCELLATIONS, values),
    db.rows<object>(STORES, values),
    db.rows<object>(HOURS, values),
  ]);
  return { ...span, ...totals, ...customers, cancellations, stores, hours };
}
