import type { Sql } from '../core/database';

/** The stores' cash that each driver carries. One who holds none is left out. */
export async function cashHeldBy(
  sql: Sql,
  driverIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await sql.rows<{ driverId: string; cents: number }>(
    `select driver_id, sum(held_cents) as cents from cash_held
     where driver_id = any ($1) group by driver_id`,
    [driverIds],
  );
  return new Map(rows.map(row => [row.driverId, row.cents]));
}

/** What `userId` owes and is owed, as a driver, a store's owner or a customer. */
export const getOpenBalance = (sql: Sql, userId: string) =>
  sql.one<{ isOpen: boolean; debtCents: number; creditCents: number }>(
    `with own as (select id from stores where owner_id = $1),
     credits (cents) as (
       select cents from balances where party_id in ($1, (table own))
       union all select -cents from cash_holdings where driver_id = $1
       union all select cents from cash_holdings where store_id = (table own)
       union all select -total_cents from orders
         where customer_id = $1 and status = 'delivered' and payment_status = 'failed'
       union all select refund_owed_cents from orders
         where customer_id = $1 and refund_owed_cents > 0
       union all select amount_cents from refunds r
         where due_at is not null and $1 = (select customer_id from orders where id = r.order_id)
     )
     select count(*) > 0 as is_open,
       coalesce(-sum(cents) filter (where cents < 0), 0) as debt_cents,
       coalesce(sum(cents) filter (where cents > 0), 0) as credit_cents
     from credits where cents <> 0`,
    [userId],
  );

/** Everyone with whom money is open, and the platform's own accounts. */
export async function listBalances(sql: Sql) {
  const open = await sql.rows<{ party: 'store' | 'driver' }>(
    `with holders as (
       select 'store' as party, id, name as store_name, owner_id as user_id from stores
       union all select 'driver', user_id, null, user_id from drivers),
     cash as (
       select id, sum(cents) as cents
       from cash_holdings, unnest(array[driver_id, store_id]) id
       where cents <> 0 group by id)
     select h.party, h.id, coalesce(store_name, u.name, kept_name) as name,
       coalesce(phone, kept_phone) as phone,
       coalesce(b.cents, 0) as balance_cents, coalesce(cash.cents, 0) as cash_to_hand_over_cents
     from holders h
     join users u on u.id = h.user_id
     left join deletions d on d.user_id = h.user_id
     left join balances b on b.party_id = h.id
     left join cash on cash.id = h.id
     where b.cents <> 0 or cash.cents <> 0
     order by balance_cents desc, name`,
  );
  const platform = await sql.one<Record<string, number>>(
    `select coalesce(sum(cents) filter (where account = 'commission'), 0) as commission_cents,
       coalesce(-sum(cents) filter (where account in ('refunds', 'shortfalls', 'adjustments')), 0)
         as costs_borne_cents,
       coalesce(-sum(cents) filter (where account = 'gateway'), 0) as taken_by_card_cents,
       coalesce(-sum(cents) filter (where account = 'uncollected'), 0) as uncollected_cents,
       coalesce(sum(cents) filter (where account = 'refunds_owed'), 0) as refunds_owed_cents,
       coalesce(sum(cents) filter (where account = 'withheld'), 0) as withheld_cents,
       coalesce(sum(cents) filter (where account = 'transfers'), 0) as net_paid_out_cents
     from platform_totals`,
  );
  const only = (wanted: string) =>
    open.flatMap(({ party, ...row }) => (party === wanted ? [row] : []));
  return { ...platform, stores: only('store'), drivers: only('driver') };
}
