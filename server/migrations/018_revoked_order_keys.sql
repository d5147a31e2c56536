-- Idempotency keys whose customer was told that they placed no order. None can place one later.
create table revoked_order_keys (
  customer_id uuid not null references users,
  idempotency_key text not null,
  revoked_at timestamptz not null,
  primary key (customer_id, idempotency_key)
);
