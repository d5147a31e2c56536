-- Up Migration

alter table orders
  -- A driver's stops are sorted by these. They are fractional, so a claim rewrites no other order.
  add pickup_rank float8 not null default 0,
  add dropoff_rank float8 not null default 1,
  -- The delivery time that the planner expected at the claim.
  add planned_at timestamptz,
  add eta_at_accept timestamptz,
  add is_eta_earliest boolean not null default false,
  -- The drivers who have been asked to take the offer, the latest one last.
  add asked_driver_ids uuid[] not null default '{}',
  add recommended_at timestamptz;

update orders set eta_at_accept = eta_at, planned_at = case when driver_id is not null then eta_at end
where closed_at is null;

alter table drivers
  add moved_at timestamptz,
  -- The displacement in degrees since moved_at. Unlike a second position, it locates nobody.
  add drift point not null default point(0, 0),
  add alerted_at timestamptz;

alter table users add notify_waiting_orders boolean not null default false;

drop index one_order_per_driver;
create index open_orders_of_driver on orders (driver_id)
  where closed_at is null and driver_id is not null;

-- Each row counts against its driver's capacity.
create view orders_in_hand as
select driver_id, id as order_id from orders where closed_at is null and driver_id is not null;

create function check_driver_capacity() returns trigger language plpgsql as $$
declare
  checked_id uuid := to_jsonb(new) ->> tg_argv[0];
  capacity int;
begin
  -- The row lock serializes concurrent claims, and the count then takes a new snapshot.
  select case vehicle when 'bike' then 2 else 3 end into capacity
  from drivers where user_id = checked_id for no key update;
  if (select count(*) from orders_in_hand where driver_id = checked_id) > capacity then
    raise check_violation using constraint = 'driver_capacity',
      message = format('driver %s would hold more than %s orders', checked_id, capacity);
  end if;
  return null;
end $$;

create trigger driver_capacity after insert or update of driver_id, closed_at on orders
  for each row when (new.driver_id is not null and new.closed_at is null)
  execute function check_driver_capacity('driver_id');
create trigger driver_capacity after update of vehicle on drivers
  for each row when (new.vehicle <> old.vehicle)
  execute function check_driver_capacity('user_id');
