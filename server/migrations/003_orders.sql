-- Up Migration

create table drivers (
  user_id uuid primary key references users,
  approval approval not null default 'pending',
  approval_reason text,
  approved boolean generated always as (approval = 'approved') stored,
  online boolean not null default false,
  lat float8 check (lat between -90 and 90),
  lng float8 check (lng between -180 and 180),
  last_seen_at timestamptz,
  vehicle text not null check (vehicle in ('bike', 'motorbike', 'car')),
  created_at timestamptz not null
  -- Each row is rewritten every few seconds, which spare room keeps within its page.
) with (fillfactor = 50);

create table orders (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (char_length(code) = 6),
  customer_id uuid not null references users,
  idempotency_key text not null,
  -- Tells a repeat from a different cart sent under the same key.
  request_hash text,
  store_id uuid not null references stores,
  driver_id uuid references drivers,
  -- Both are null once the customer's data is deleted.
  address_snapshot jsonb,
  area text,
  distance_meters int not null,
  ride_seconds int,
  status text not null check (status in (
    'placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered', 'rejected', 'cancelled'
  )),
  version int not null default 1,

  payment_method text not null check (payment_method in ('card', 'cash')),
  payment_status text not null check (payment_status in (
    'pending', 'authorized', 'captured', 'refunded', 'failed', 'voided', 'cash_due', 'cash_collected'
  )),
  cash_pay_with_cents int,
  cash_collected_cents int,
  subtotal_cents int not null check (subtotal_cents >= 0),
  delivery_fee_cents int not null check (delivery_fee_cents >= 0),
  tip_cents int not null check (tip_cents >= 0),
  total_cents int not null,
  driver_payout_cents int not null,
  commission_basis_points int not null,
  commission_cents int not null,

  prep_minutes int,
  answer_by timestamptz not null,
  promised_at timestamptz,
  eta_at timestamptz,
  -- Lateness is measured from this one, since eta_at slides on while a driver stands still.
  eta_at_pickup timestamptz,
  door_deadline_at timestamptz,
  reject_reason text,
  cancel_cause text check (cancel_cause in (
    'customer', 'timeout', 'operator', 'preparing_too_long', 'no_driver', 'nobody_at_door'
  )),
  cancel_reason text,

  created_at timestamptz not null,
  accepted_at timestamptz,
  preparing_at timestamptz,
  ready_at timestamptz,
  claimed_at timestamptz,
  picked_up_at timestamptz,
  delivered_at timestamptz,
  rejected_at timestamptz,
  cancelled_at timestamptz,
  closed_at timestamptz,

  constraint one_order_per_key unique (customer_id, idempotency_key),
  constraint never_their_own check (driver_id <> customer_id),
  constraint totals_add_up check (
    driver_payout_cents = delivery_fee_cents + tip_cents
    and total_cents = subtotal_cents + driver_payout_cents
    and commission_cents between 0 and subtotal_cents
  ),
  constraint cash_covers_total check (
    (payment_method = 'cash') = (cash_pay_with_cents is not null)
    and cash_pay_with_cents >= total_cents
    and cash_collected_cents between 0 and total_cents
  ),
  constraint closed_when_final check (
    (closed_at is not null) = (status in ('delivered', 'rejected', 'cancelled'))
  ),
  constraint carried_by_a_driver check (
    case when status in ('picked_up', 'delivered') then driver_id is not null
    when status in ('placed', 'rejected') then driver_id is null else true end
  )
);

create index on orders (customer_id, created_at, id);
create index on orders (store_id, created_at, id);
create index on orders (driver_id, created_at, id) where driver_id is not null;
create index unpaid_orders on orders (customer_id) where payment_status = 'failed';
-- Account deletion searches the operator's text for the person's name.
create index orders_with_cancel_reason on orders (id) where cancel_reason is not null;

-- These hold only open orders, so the work of the day does not grow with the past. Statistics
-- taken at night show them all empty, and so alike: each `is not null` keeps the planner from
-- reading one of them whole in place of another.
create unique index one_order_per_driver on orders (driver_id)
  where closed_at is null and driver_id is not null;
create index open_orders_of_customer on orders (customer_id, created_at)
  where closed_at is null and customer_id is not null;
create index open_orders_of_store on orders (store_id, created_at)
  where closed_at is null and store_id is not null;
create index unanswered_orders on orders (answer_by) where status = 'placed';
create index orders_under_way on orders (status)
  where status in ('accepted', 'preparing', 'ready', 'picked_up');

create table order_items (
  id uuid not null default gen_random_uuid(),
  order_id uuid not null references orders,
  position int not null,
  product_id uuid not null references products,
  name_snapshot text not null,
  unit_price_cents int not null check (unit_price_cents >= 0),
  qty int not null check (qty between 1 and 20),
  note text check (char_length(note) <= 140),
  options jsonb not null default '[]',
  primary key (order_id, position)
);

create table order_history (
  order_id uuid not null references orders,
  id bigint generated always as identity,
  at timestamptz not null,
  move text not null,
  -- Null for a move that leaves the status as it is, such as a claim.
  status text,
  actor text not null check (actor in ('customer', 'store', 'driver', 'system', 'admin')),
  -- The driver who had the order, or was given it.
  driver_id uuid,
  note text,
  primary key (order_id, id)
);
create index on order_history (driver_id) where driver_id is not null;

create table ratings (
  order_id uuid primary key references orders,
  store_id uuid not null references stores,
  stars int not null check (stars between 1 and 5),
  comment text check (char_length(comment) <= 500),
  created_at timestamptz not null
);
create index on ratings (store_id, created_at, order_id);

create table problems (
  id bigint generated always as identity primary key,
  kind text not null,
  order_id uuid references orders,
  handover_id uuid,
  reporter_id uuid references users,
  reason text,
  note text,
  amount_cents int,
  opened_at timestamptz not null,
  settled_at timestamptz,
  resolution text
);
create index on problems (order_id);
create index on problems (handover_id) where handover_id is not null;
create index on problems (reporter_id) where reporter_id is not null;
create index open_problems on problems (kind) where settled_at is null;
