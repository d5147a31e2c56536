-- Up Migration

-- Earlier answers were written for the operator alone, so they keep the default and stay private.
alter table problems
  add column is_resolution_public boolean not null default false,
  add column reporter_role text check (reporter_role in ('customer', 'store', 'driver'));

update problems p set reporter_role = case
  when reporter_id = (select customer_id from orders where id = p.order_id) then 'customer'
  when exists (select from drivers where user_id = p.reporter_id) then 'driver'
  else 'store' end
where reporter_id is not null;

-- The part of refunded_cents that the operator has yet to pay by hand.
alter table orders add column refund_owed_cents int not null default 0;
create index orders_with_refund_owed on orders (customer_id) where refund_owed_cents > 0;

alter type ledger_account add value 'refunds_owed';
