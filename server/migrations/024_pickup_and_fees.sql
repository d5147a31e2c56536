-- Up Migration

alter table stores
  add allows_pickup boolean not null default false,
  add fee_per_km_cents int not null default 0 check (fee_per_km_cents >= 0),
  add included_meters int not null default 0 check (included_meters >= 0);

alter table orders
  add fulfillment text not null default 'delivery' check (fulfillment in ('delivery', 'pickup')),
  -- Set once a pickup order is ready. Past it, the store may cancel the order as not collected.
  add collect_by timestamptz,
  add constraint pickup_has_no_delivery check (
    fulfillment = 'delivery'
    or (driver_id is null and address_snapshot is null and driver_payout_cents = 0)
  ),
  drop constraint carried_by_a_driver,
  add constraint carried_by_a_driver check (
    case when status = 'picked_up' then driver_id is not null
    when status = 'delivered' then driver_id is not null or fulfillment = 'pickup'
    when status in ('placed', 'rejected') then driver_id is null else true end
  ),
  drop constraint orders_cancel_cause_check,
  add constraint orders_cancel_cause_check check (cancel_cause in (
    'customer', 'timeout', 'operator', 'preparing_too_long', 'no_driver', 'nobody_at_door',
    'cannot_prepare', 'customer_gave_up', 'store_gave_up', 'customer_withdrew', 'refused_to_pay',
    'delivery_reversed', 'not_collected'
  ));

-- What the operator adds to every delivery fee for a few hours.
create table surcharge (
  amount_cents int not null check (amount_cents > 0),
  expires_at timestamptz not null
);
create unique index one_surcharge on surcharge ((true));
