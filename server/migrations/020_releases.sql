-- Up Migration

alter table orders
  -- Why the order last lost its driver before pickup.
  add release_cause text check (release_cause in ('driver', 'silent_driver', 'operator')),
  -- After a reassignment on the road: who still has the bag, and where the new driver collects it.
  add transfer_driver_id uuid references drivers,
  add transfer_point jsonb,
  add constraint transfer_is_on_the_road check (
    (transfer_driver_id is null) = (transfer_point is null)
    and (transfer_driver_id is null or (status = 'picked_up' and transfer_driver_id <> driver_id))
  );
create index on orders (transfer_driver_id) where transfer_driver_id is not null;

-- The orders that were taken from a driver, who can then no longer read them.
create table order_releases (
  order_id uuid not null references orders,
  driver_id uuid not null,
  cause text not null check (cause in ('silent_driver', 'operator', 'order_ended')),
  had_bag boolean not null,
  released_at timestamptz not null,
  primary key (order_id, driver_id)
);
create index on order_releases (driver_id, released_at);

create or replace view orders_in_hand as
select driver_id, id as order_id from orders where closed_at is null and driver_id is not null
union all
select driver_id, order_id from order_returns where is_open and status = 'returning';

-- The two drivers of a transfer can call each other.
alter table calls
  drop constraint one_party_drives,
  add constraint a_party_drives check ('driver' in (from_role, to_role));
