-- Up Migration

-- The bank wanted 3-D Secure, so `provider_ref` now names a payment on the gateway's own page.
alter table payment_records add column uses_hosted_page boolean not null default false;

-- An order that waits for its customer to pass 3-D Secure. It is pending while its payment is
-- `authorizing`, and placed once its payment has an order.
create table card_verifications (
  payment_id uuid primary key references payment_records,
  -- Not jsonb, which would reorder the keys and so change the request's hash.
  order_request json not null,
  language text not null,
  -- Why no order was placed: `{code, details}`.
  error jsonb,
  created_at timestamptz not null
);
