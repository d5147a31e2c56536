-- Up Migration

create extension if not exists pg_trgm;

-- The same form as `searchable` in the contract, which makes the search terms.
create function searchable(text) returns text language sql immutable parallel safe
return ' ' || regexp_replace(
  lower(regexp_replace(normalize($1, nfd), '[\u0300-\u036f]', '', 'g')), '[^a-z0-9]+', ' ', 'g');

create type approval as enum ('pending', 'approved', 'refused', 'suspended');

create table stores (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  name text not null,
  category text not null check (category in ('restaurant', 'grocery', 'pharmacy', 'other')),
  address_text text,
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
  search_text text generated always as (searchable(name)) stored,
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
  search_text text generated always as (searchable(name)) stored,
  foreign key (store_id, section_id) references menu_sections (store_id, id)
);
create index on products (store_id, section_id) where not archived;
create index on products using gin (search_text gin_trgm_ops) where not archived;

-- Photo files that a crash could orphan. At due_at they are deleted unless a row references the URL.
create table photo_cleanups (
  id bigint primary key generated always as identity,
  url text not null,
  due_at timestamptz not null
);

-- Servers keep each menu by its version, so no write may leave the version behind.
create function bump_menu_version() returns trigger language plpgsql as $$
begin
  update stores set menu_version = menu_version + 1 where id in (select store_id from written);
  return null;
end $$;

create trigger bump_on_insert after insert on menu_sections referencing new table as written
  for each statement execute function bump_menu_version();
create trigger bump_on_update after update on menu_sections referencing new table as written
  for each statement execute function bump_menu_version();
create trigger bump_on_insert after insert on products referencing new table as written
  for each statement execute function bump_menu_version();
create trigger bump_on_update after update on products referencing new table as written
  for each statement execute function bump_menu_version();
