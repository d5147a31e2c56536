-- Up Migration

create table push_tokens (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  token text not null unique
);

-- The outbox. A row is written in the transaction of the change that it announces.
create table notices (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  role text not null check (role in ('customer', 'store', 'driver')),
  kind text not null,
  order_id uuid references orders,
  facts jsonb not null,
  expires_at timestamptz not null,
  -- The sign-ins that have yet to acknowledge it, and those whose push has yet to go out.
  unseen_by uuid[] not null,
  push_to uuid[] not null,
  push_due_at timestamptz,
  push_attempts int not null default 0,
  -- When it goes out as an SMS, unless a phone acknowledges it first.
  text_due_at timestamptz,
  acknowledged_at timestamptz
);
create index on notices (user_id, expires_at);
create index on notices (expires_at);
create index on notices (push_due_at) where push_due_at is not null;
create index on notices (text_due_at) where text_due_at is not null;

create table texts (
  id bigint generated always as identity primary key,
  -- Null for a text to the operator.
  user_id uuid references users,
  -- Null once sent. The row stays for a day, because the budget counts it.
  body text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  due_at timestamptz,
  attempts int not null default 0
);
create index on texts (created_at);
create index on texts (due_at) where due_at is not null;

create table text_budget_warnings (warned_at timestamptz primary key);

create table messages (
  id uuid primary key,
  order_id uuid not null references orders,
  position int not null,
  sender_id uuid not null references users,
  sender_role text not null check (sender_role in ('customer', 'store', 'driver')),
  -- Null once the sender's or the customer's data is deleted.
  body text check (char_length(body) between 1 and 500),
  sent_at timestamptz not null,
  unique (order_id, position)
);
create index on messages (sender_id);

create table chat_bookmarks (
  order_id uuid not null references orders,
  user_id uuid not null references users,
  read_position int not null,
  primary key (order_id, user_id)
);
