-- Up Migration

create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique check (phone ~ '^\+[1-9][0-9]{6,14}$'),
  name text check (char_length(name) between 1 and 40),
  email text,
  roles text[] not null default '{customer}',
  language text not null default 'es' check (language in ('es', 'en')),
  notify_order_updates boolean not null default true,
  notify_chat boolean not null default true,
  notify_offers boolean not null default true,
  suspended_at timestamptz,
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  constraint known_roles check (roles <@ '{customer,store,driver}' and 'customer' = any (roles)),
  constraint store_or_driver check (not roles @> '{store,driver}'),
  constraint deleted_means_scrubbed check (
    case when deletion_requested_at is null then phone is not null
    else num_nonnulls(phone, name, email) = 0 end
  )
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_hash text not null,
  -- The number of the newest refresh token that has been used. Tokens themselves are not stored.
  used_generation int not null default 0,
  refreshed_at timestamptz not null
);
create index on sign_ins (user_id);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  phone_hash text not null,
  network_hash text not null,
  -- Null once used. The row stays for a day, because the send limits count it.
  code_hash text,
  guesses int not null default 0,
  for_new_account boolean not null,
  sent_at timestamptz not null
);
create index on sign_in_codes (phone_hash, id);
create index on sign_in_codes (network_hash, sent_at);
create index on sign_in_codes (sent_at);

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  label text not null,
  text text not null,
  reference text check (char_length(reference) <= 200),
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  created_at timestamptz not null
);
create index on addresses (user_id);

-- Name and number are here only while money is still owed, and only the operator reads them.
create table deletions (
  user_id uuid primary key references users,
  requested_at timestamptz not null,
  kept_name text,
  kept_phone text,
  -- Set by the last scrub, DELETION_DAYS after the request.
  is_complete boolean not null default false
);
create index on deletions (requested_at) where not is_complete;

create table operator_actions (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  operator text not null,
  command text not null,
  arguments jsonb not null
);

-- Socket events from the operator's commands, on their way to the servers.
create table relayed_events (
  id bigint generated always as identity primary key,
  event jsonb not null,
  created_at timestamptz not null
);
