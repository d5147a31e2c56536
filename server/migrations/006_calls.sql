-- Up Migration

-- Live calls only: a row is deleted when its call ends, so no call history is kept.
create table calls (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  from_id uuid not null unique references users,
  from_role text not null,
  -- Not a foreign key: the row must outlive a sign-out until the other party has been told.
  from_sign_in_id uuid not null,
  to_id uuid not null unique references users,
  to_role text not null,
  -- The phone that answered. Null while all of the account's phones ring.
  to_sign_in_id uuid,
  rings_until timestamptz not null,
  constraint one_party_drives check ((from_role = 'driver') <> (to_role = 'driver'))
);
