-- Up Migration

-- Cards. The gateway keeps the number; these rows keep its token.

create table cards (
  user_id uuid primary key references users,
  device_hash text not null,
  token text not null,
  brand text,
  last_four text not null
);

create table card_pages (
  id uuid primary key default gen_random_uuid(),
  provider_ref text not null,
  user_id uuid not null references users,
  device_hash text not null,
  language text not null,
  state text not null default 'waiting' check (state in ('waiting', 'saved', 'declined', 'closed')),
  created_at timestamptz not null
);
create index on card_pages (user_id);

-- What the gateway has yet to forget.
create table card_removals (
  kind text not null check (kind in ('card', 'customer')),
  token text not null,
  due_at timestamptz not null,
  primary key (kind, token)
);

-- One attempt to hold money on a card, written before the gateway is called.
create table payment_records (
  id uuid primary key default gen_random_uuid(),
  provider_ref text not null,
  customer_id uuid not null references users,
  idempotency_key text not null,
  order_id uuid references orders,
  amount_cents int not null check (amount_cents > 0),
  state text not null default 'authorizing' check (
    state in (
      'authorizing', 'authorized', 'capturing', 'captured', 'voiding', 'voided', 'declined', 'failed'
    )
  ),
  raw jsonb,
  created_at timestamptz not null,
  due_at timestamptz,
  tries int not null default 0,
  -- When the operator is told that it has not settled. Null once told.
  late_at timestamptz,
  constraint unfinished_work_is_due check (
    (due_at is not null) = (state in ('authorizing', 'capturing', 'voiding'))
  )
);
create unique index one_hold_per_key on payment_records (customer_id, idempotency_key, amount_cents)
  where state = 'authorizing' or order_id is not null;
create unique index one_hold_per_order on payment_records (order_id) where order_id is not null;
create index on payment_records (due_at) where due_at is not null;
create index on payment_records (customer_id, created_at) where order_id is null;

create type party as enum ('driver', 'store', 'platform');

create table refunds (
  id uuid primary key default gen_random_uuid(),
  provider_ref text not null,
  order_id uuid not null references orders,
  amount_cents int not null check (amount_cents > 0),
  bearer party not null,
  -- Null once a party to the order has deleted their data.
  reason text,
  state text not null default 'pending' check (state in ('pending', 'paid', 'refused')),
  created_at timestamptz not null,
  due_at timestamptz check ((due_at is not null) = (state = 'pending')),
  late_at timestamptz
);
create index on refunds (order_id);
create index on refunds (due_at) where due_at is not null;

-- The sum of the order's paid refunds, so that reading an order needs no join.
alter table orders add column refunded_cents int not null default 0;

-- The ledger.

create type ledger_kind as enum (
  'delivery', 'capture_failed', 'handover',
  'refund', 'adjustment', 'shortfall_allowed', 'payout', 'payment_received'
);

create type ledger_account as enum (
  'sales', 'commission', 'fees', 'tips', 'refunds', 'shortfalls', 'adjustments',
  'cash_kept', 'cash_with_driver', 'gateway', 'uncollected', 'transfers'
);

-- Driver and store are not foreign keys: checking them would lock rows that orders contend for.
create table ledger_entries (
  id bigint generated always as identity primary key,
  kind ledger_kind not null,
  at timestamptz not null,
  day date not null,
  order_id uuid references orders,
  method text check (method in ('card', 'cash')),
  driver_id uuid,
  store_id uuid,
  -- The refund or handover that it books.
  source_id uuid,
  note text
);
create unique index booked_once_per_order on ledger_entries (order_id, kind)
  where kind in ('delivery', 'capture_failed');
create unique index booked_once_per_source on ledger_entries (source_id)
  where source_id is not null;
create index on ledger_entries (order_id)
  where kind not in ('delivery', 'capture_failed', 'handover');
create index on ledger_entries (driver_id, day) where kind = 'delivery';
create index on ledger_entries (driver_id, day)
  where kind not in ('delivery', 'capture_failed', 'handover');
create index on ledger_entries (store_id, day)
  where kind not in ('delivery', 'capture_failed', 'handover');
create index on ledger_entries (day, id);
create index ledger_entries_with_note on ledger_entries (id) where note is not null;

-- What a party earns is positive, and what it receives or is charged is negative. So a driver's or
-- a store's lines add up to what the platform owes them.
create table ledger_lines (
  entry_id bigint not null references ledger_entries,
  party party not null,
  account ledger_account not null,
  cents int not null,
  primary key (entry_id, party, account)
);

-- Running sums of the lines, kept by the trigger below, so that no read grows with history.

create table balances (
  party_id uuid primary key,
  party party not null,
  cents bigint not null
);

create table cash_holdings (
  driver_id uuid not null,
  store_id uuid not null,
  cents bigint not null,
  primary key (driver_id, store_id)
);
create index on cash_holdings (store_id);
-- In time, every driver has a settled row for every store.
create index open_cash_holdings on cash_holdings (driver_id) where cents <> 0;

create table store_days (
  store_id uuid not null,
  day date not null,
  method text not null,
  orders int not null,
  sales_cents bigint not null,
  refunds_cents bigint not null,
  commission_cents bigint not null,
  primary key (store_id, day, method)
);

-- Spread over slots, so that deliveries do not queue for one row.
create table platform_totals (
  account ledger_account not null,
  slot int not null,
  cents bigint not null,
  primary key (account, slot)
);

-- Every posting locks the four tables in this order, and their rows in key order: two cannot deadlock.
create function sum_up_lines() returns trigger language plpgsql as $$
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
    count(*) filter (where account = 'sales'),
    coalesce(sum(cents) filter (where account = 'sales'), 0),
    coalesce(-sum(cents) filter (where account = 'refunds'), 0),
    coalesce(-sum(cents) filter (where account = 'commission'), 0)
  from added l, lateral (select * from ledger_entries where id = l.entry_id limit 1) e
  where party = 'store' and account in ('sales', 'refunds', 'commission')
  group by 1, 2, 3 order by 1, 2, 3
  on conflict (store_id, day, method) do update set
    orders = d.orders + excluded.orders,
    sales_cents = d.sales_cents + excluded.sales_cents,
    refunds_cents = d.refunds_cents + excluded.refunds_cents,
    commission_cents = d.commission_cents + excluded.commission_cents;

  insert into platform_totals as t (account, slot, cents)
  select account, entry_id % 16, sum(cents)
  from added
  where party = 'platform'
  group by 1, 2 order by 1, 2
  on conflict (account, slot) do update set cents = t.cents + excluded.cents;

  return null;
end $$;

create trigger balanced_and_summed after insert on ledger_lines
  referencing new table as added for each statement execute function sum_up_lines();

create function refuse_rewriting() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only: correct an entry with another'
    using errcode = 'restrict_violation';
end $$;

-- Every column but `note`, from which a deletion must erase personal data.
create trigger append_only
  before update of id, kind, at, day, order_id, method, driver_id, store_id, source_id
  or delete or truncate on ledger_entries
  for each statement execute function refuse_rewriting();
create trigger append_only before update or delete or truncate on ledger_lines
  for each statement execute function refuse_rewriting();

-- Cash on its way from a driver to a store. The ledger books it once it is confirmed or settled.

create table handovers (
  id uuid primary key,
  driver_id uuid not null,
  store_id uuid not null,
  amount_cents int not null check (amount_cents > 0),
  status text not null default 'pending'
    check (status in ('pending', 'confirmed', 'disputed', 'settled')),
  note text,
  created_at timestamptz not null,
  -- When the store's silence becomes a problem.
  due_at timestamptz,
  foreign key (driver_id, store_id) references cash_holdings
);
create index on handovers (driver_id) where status in ('pending', 'disputed');
create index on handovers (store_id) where status in ('pending', 'disputed');
create index on handovers (driver_id);
create index on handovers (store_id);
create index on handovers (store_id) where note is not null;
create index on handovers (due_at) where due_at is not null;

-- Cash whose handover awaits the store's answer does not count as held.
create view cash_held as
select driver_id, store_id, cents - (
  select coalesce(sum(amount_cents), 0) from handovers
  where driver_id = h.driver_id and store_id = h.store_id and status = 'pending'
) as held_cents
from cash_holdings h
where cents > 0;

-- For the export. Open orders come last.
create index orders_by_closing on orders ((coalesce(closed_at, 'infinity')));
