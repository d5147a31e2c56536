-- Up Migration

create table drivers (
  user_id uuid primary key references users,
  approval approval not null default 'pending',
  approval_reason text,
  approved boolean generated always as (approval = 'approved') stored,
  online boolean not null default false,
  lat float8,
  lng float8,
  last_seen_at timestamptz,
  vehicle text not null check (vehicle in ('bike', 'motorbike', 'car')),
  created_at timestamptz not null
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (char_length(code) = 6),
  customer_id uuid not null references users,
  idempotency_key text not null,
  store_id uuid not null references stores,
  driver_id uuid references drivers check (driver_id <> customer_id),
  -- Null once the customer's data is deleted.
  address_snapshot jsonb,
  status text not null,
  version int not null default 1,
  payment_method text not null check (payment_method in ('card', 'cash')),
  payment_status text not null,
  cash_pay_with_cents int,
  cash_collected_cents int,
  subtotal_cents int not null,
  delivery_fee_cents int not null,
  tip_cents int not null,
  total_cents int not null,
  driver_payout_cents int not null,
  commission_basis_points int not null,
  commission_cents int not null,
  created_at timestamptz not null,
  claimed_at timestamptz,
  delivered_at timestamptz,
  -- Null while the order is open.
  closed_at timestamptz,
  unique (customer_id, idempotency_key)
);

create table order_items (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  product_id uuid not null references products,
  name_snapshot text not null,
  unit_price_cents int not null,
  qty int not null,
  note text
);

create table ratings (
  order_id uuid primary key references orders,
  store_id uuid not null references stores,
  stars int not null check (stars between 1 and 5),
  comment text,
  created_at timestamptz not null
);
