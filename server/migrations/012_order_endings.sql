-- Up Migration

alter table orders
  drop constraint orders_cancel_cause_check,
  add constraint orders_cancel_cause_check check (cancel_cause in (
    'customer', 'timeout', 'operator', 'preparing_too_long', 'no_driver', 'nobody_at_door',
    'cannot_prepare', 'customer_gave_up', 'store_gave_up', 'customer_withdrew', 'refused_to_pay',
    'delivery_reversed'
  )),
  add door_report_count int not null default 0,
  -- The operator's decision on a cancelled order's food: who bears it, and what the store is paid.
  add food_bearer party,
  add food_paid_cents int check (food_paid_cents >= 0),
  add constraint food_decision_is_whole check ((food_bearer is null) = (food_paid_cents is null));

update orders o
set door_report_count = (
  select count(*) from order_history where order_id = o.id and move = 'reportNobody'
)
where status = 'picked_up';

-- The goods of an order that was cancelled after pickup, on their way back to the store.
create table order_returns (
  order_id uuid primary key references orders,
  driver_id uuid not null,
  store_id uuid not null,
  status text not null default 'returning' check (status in (
    'returning', 'handed_back', 'disputed', 'reported_delivered', 'received', 'lost'
  )),
  is_open boolean generated always as (status not in ('received', 'lost')) stored,
  -- What the platform owes the driver once the status is `received`.
  fee_cents int not null check (fee_cents >= 0),
  started_at timestamptz not null
);
create index open_returns_of_driver on order_returns (driver_id) where is_open;
create index open_returns_of_store on order_returns (store_id) where is_open;

alter type ledger_kind add value 'return_fee';
alter type ledger_kind add value 'food_paid';
alter type ledger_kind add value 'reversal';

alter table store_days add column reversed_orders int not null default 0;

-- As in 004_money.sql, except that the `sales` line of a reversal counts in `reversed_orders`.
create or replace function sum_up_lines() returns trigger language plpgsql as $$
begin
  if exists (
    select from added
    group by entry_id
    having sum(cents) <> 0
      or count(*) <> (select count(*) from ledger_lines l where l.entry_id = added.entry_id)
  ) then
    raise exception 'The lines of a ledger entry are written at once and sum to zero'
      using errcode = 'check_violation';
  end if;

  insert into balances as b (party_id, party, cents)
  select (
    select case l.party when 'driver' then driver_id else store_id end
    from ledger_entries where id = l.entry_id
  ), party, sum(cents)
  from added l
  where party <> 'platform'
  group by 1, 2 having sum(cents) <> 0 order by 1
  on conflict (party_id) do update set cents = b.cents + excluded.cents;

  -- `limit 1` keeps the join a lookup by key, even in a plan made while the ledger was empty.
  insert into cash_holdings as h (driver_id, store_id, cents)
  select e.driver_id, e.store_id, -sum(cents)
  from added l, lateral (select * from ledger_entries where id = l.entry_id limit 1) e
  where account = 'cash_with_driver'
  group by 1, 2 order by 1, 2
  on conflict (driver_id, store_id) do update set cents = h.cents + excluded.cents;

  insert into store_days as d
  select e.store_id, e.day, e.method,
    count(*) filter (where account = 'sales' and e.kind <> 'reversal'),
    coalesce(sum(cents) filter (where account = 'sales'), 0),
    coalesce(-sum(cents) filter (where account = 'refunds'), 0),
    coalesce(-sum(cents) filter (where account = 'commission'), 0),
    count(*) filter (where account = 'sales' and e.kind = 'reversal')
  from added l, lateral (select * from ledger_entries where id = l.entry_id limit 1) e
  where party = 'store' and account in ('sales', 'refunds', 'commission')
  group by 1, 2, 3 order by 1, 2, 3
  on conflict (store_id, day, method) do update set
    orders = d.orders + excluded.orders,
    sales_cents = d.sales_cents + excluded.sales_cents,
    refunds_cents = d.refunds_cents + excluded.refunds_cents,
    commission_cents = d.commission_cents + excluded.commission_cents,
    reversed_orders = d.reversed_orders + excluded.reversed_orders;

  insert into platform_totals as t (account, slot, cents)
  select account, entry_id % 16, sum(cents)
  from added
  where party = 'platform'
  group by 1, 2 order by 1, 2
  on conflict (account, slot) do update set cents = t.cents + excluded.cents;

  return null;
end $$;
