-- Up Migration

create type approval as enum ('pending', 'approved', 'refused', 'suspended');

create table stores (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  name text not null,
  category text not null check (category in ('restaurant', 'grocery', 'pharmacy', 'other')),
  logo_url text,
  cover_url text,
  lat float8 not null,
  lng float8 not null,
  hours jsonb not null,
  is_open boolean not null default true,
  paused_until timestamptz,
  timeouts_in_a_row int not null default 0,
  approval approval not null default 'pending',
  approval_reason text,
  approved boolean generated always as (approval = 'approved') stored,
  delivery_fee_cents int not null check (delivery_fee_cents >= 0),
  min_order_cents int not null check (min_order_cents >= 0),
  accepts_card boolean not null,
  rating_count int not null default 0,
  rating_stars int not null default 0,
  menu_version int not null default 0,
  created_at timestamptz not null
);

create table menu_sections (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  name text not null,
  position int not null,
  archived boolean not null default false,
  unique (store_id, id)
);

create table products (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  section_id uuid not null,
  name text not null,
  description text,
  price_cents int not null check (price_cents >= 0),
  photo_url text,
  available boolean not null default true,
  position int not null,
  option_groups jsonb not null default '[]',
  archived boolean not null default false,
  foreign key (store_id, section_id) references menu_sections (store_id, id)
);
create index on products (store_id);
