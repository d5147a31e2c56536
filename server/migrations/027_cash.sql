-- Up Migration

-- Handovers.

alter table handovers
  drop constraint handovers_status_check,
  add constraint handovers_status_check
    check (status in ('pending', 'confirmed', 'disputed', 'settled', 'withdrawn')),
  add recorded_by party not null default 'driver',
  add received_by party not null default 'store' check (received_by <> 'driver'),
  add answered_at timestamptz,
  -- The operator's reason.
  add ruling text;
drop index handovers_driver_id_idx1, handovers_store_id_idx1;
create index handovers_of_driver on handovers (driver_id, created_at, id);
create index handovers_of_store on handovers (store_id, created_at, id);
create index on handovers using gin (compact_text(ruling) gin_trgm_ops) where ruling is not null;

alter type ledger_kind add value 'cash_received';

-- Paying the store at pickup.

create table pickup_payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  driver_id uuid not null,
  store_id uuid not null,
  amount_cents int not null check (amount_cents > 0),
  -- applied: the driver has the order, or delivered it. owed: the debt is in both balances.
  -- repaid: the store gave the cash back. settled: the debt has gone into a settlement.
  status text not null default 'applied' check (status in ('applied', 'owed', 'repaid', 'settled')),
  paid_at timestamptz not null
);
create unique index one_pickup_payment_per_driver on pickup_payments (order_id, driver_id)
  where status in ('applied', 'owed');
create index pickup_debts_to_driver on pickup_payments (driver_id) where status = 'owed';
create index pickup_debts_of_store on pickup_payments (store_id) where status = 'owed';

-- A summary of pickup_payments, so that reading an order needs no join.
alter table orders add pickup_payment text check (pickup_payment in ('applied', 'lapsed'));

alter type ledger_account add value 'paid_at_pickup';
alter type ledger_kind add value 'pickup_debt';
alter type ledger_kind add value 'pickup_repaid';

-- Once either balance has been paid, the store must not repay the driver in cash as well. A row of a
-- settlement file does not include a debt that arose after it was written.
create function settle_pickup_debts() returns trigger language plpgsql as $$
begin
  update pickup_payments p set status = 'settled'
  where status = 'owed' and (driver_id = new.driver_id or store_id = new.store_id)
    and not exists (
      select from ledger_entries e
      where e.order_id = p.order_id and e.driver_id = p.driver_id and e.kind = 'pickup_debt'
        and e.id > (select last_entry_id from settlement_rows r where r.id = new.source_id));
  return null;
end $$;

create trigger settle_pickup_debts after insert on ledger_entries
  for each row when (new.kind in ('payout', 'payment_received'))
  execute function settle_pickup_debts();

-- Drivers' limits, and old cash.

alter table drivers
  -- Set by the operator. Null means the town's limit for delivery_count.
  add cash_limit_cents int check (cash_limit_cents >= 0),
  add delivery_count int not null default 0,
  add cash_reminded_at timestamptz,
  -- A problem was opened for the cash that is overdue now.
  add is_cash_overdue boolean not null default false;

update drivers d
set delivery_count = (select count(*) from orders where driver_id = d.user_id and status = 'delivered');

create function count_delivery() returns trigger language plpgsql as $$
begin
  update drivers set delivery_count = delivery_count + case new.status when 'delivered' then 1 else -1 end
  where user_id = new.driver_id;
  return null;
end $$;

create trigger count_delivery after update of status on orders
  for each row when ((old.status = 'delivered') <> (new.status = 'delivered'))
  execute function count_delivery();

alter table problems add driver_id uuid;

-- Customers' limits.

alter table users add is_cash_off boolean not null default false;

alter table orders
  -- At placing, the customer had never had an order delivered.
  add is_new_customer boolean not null default false,
  -- The operator ruled that the customer is to blame for losing it.
  add is_loss_upheld boolean not null default false;

create view lost_orders as
select o.id as order_id, o.customer_id, o.cancelled_at as lost_at, o.is_loss_upheld as is_upheld,
  -- Until this problem is settled, the order awaits the operator's ruling.
  (select id from problems
   where order_id = o.id and kind = o.cancel_cause and settled_at is null limit 1) as open_problem_id
from orders o
where payment_method = 'cash' and cancel_cause in ('nobody_at_door', 'refused_to_pay', 'not_collected');

create index lost_orders_of_customer on orders (customer_id)
  where payment_method = 'cash' and cancel_cause in ('nobody_at_door', 'refused_to_pay', 'not_collected');
create index upheld_losses on orders (cancelled_at) where is_loss_upheld;
create index cancellations_by_customer on orders (customer_id, cancelled_at)
  where cancel_cause = 'customer';

-- SMS floods.

alter table problems add awaits_digest boolean not null default false;
create index problems_awaiting_digest on problems (opened_at) where awaits_digest;

alter table texts add order_id uuid;
