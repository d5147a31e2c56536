-- Up Migration

-- A row is an invitation to `phone` until `user_id` is set.
create table store_staff (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references stores,
  phone text not null,
  user_id uuid unique references users,
  -- Hidden from the store, which would otherwise learn that the number has an account.
  is_declined boolean not null default false,
  invited_at timestamptz not null,
  unique (store_id, phone)
);
create index on store_staff (phone);

create or replace view store_members as
select id as store_id, owner_id as user_id, true as is_owner from stores
union all
select store_id, user_id, false from store_staff where user_id is not null;

-- Which member acted for the store.
alter table order_history add column member_id uuid;
alter table handovers add column answered_by uuid references users;

-- A call to a store rings all of its members. Once it is answered, only that member is listed.
alter table calls add column callee_ids uuid[];
update calls set callee_ids = array[to_id];
alter table calls alter column callee_ids set not null, drop column to_id;
