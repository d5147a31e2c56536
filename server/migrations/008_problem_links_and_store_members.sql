-- Up Migration

alter table problems
  add column payment_id uuid references payment_records,
  add column refund_id uuid references refunds;
create index on problems (payment_id) where payment_id is not null;
create index on problems (refund_id) where refund_id is not null;

-- Earlier rows name their payment or refund only by the gateway reference that starts the note.
update problems set payment_id = payment.id from payment_records payment
where kind in ('capture_failed', 'void_failed') and split_part(note, ' ', 1) = payment.provider_ref;

update problems set refund_id = refund.id from refunds refund
where kind = 'refund_failed' and split_part(note, ' ', 1) = refund.provider_ref;

-- The one definition of who acts for a store and hears about it.
create view store_members as select id as store_id, owner_id as user_id from stores;
