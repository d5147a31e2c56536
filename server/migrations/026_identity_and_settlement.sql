-- Up Migration

alter table users add terms_accepted_at timestamptz;

-- Read only by the person and the operator, except for the plate.
create table identities (
  user_id uuid primary key references users,
  legal_name text,
  clabe text check (clabe ~ '^[0-9]{18}$'),
  rfc text,
  curp text,
  fiscal_address text,
  plate text,
  emergency_name text,
  emergency_phone text,
  -- Counts the changes of the CLABE after approval. A settlement flags it while the two differ.
  clabe_version int not null default 0,
  paid_clabe_version int not null default 0
);

alter type ledger_kind add value 'withholding';
alter type ledger_account add value 'withheld';

-- One row of a settlement file.
create table settlement_rows (
  id uuid primary key default gen_random_uuid(),
  -- A SPEI transfer takes a numeric reference of 7 digits. A spreadsheet would drop a leading zero.
  reference int not null unique generated always as identity (start 1000001 maxvalue 9999999),
  party_id uuid not null references balances,
  -- The balance when the row was written. Negative when the party owes the platform.
  amount_cents bigint not null check (amount_cents <> 0),
  -- The last ledger entry that amount_cents includes.
  last_entry_id bigint not null,
  clabe_version int not null,
  written_on date not null,
  due_on date check ((due_on is not null) = (amount_cents < 0)),
  -- Not null while the row is the party's current payment request.
  remind_at timestamptz,
  paid_cents bigint,
  withheld_cents bigint check ((withheld_cents is null) = (paid_cents is null))
);
create index on settlement_rows (party_id, reference);
create unique index one_payment_request on settlement_rows (party_id) where remind_at is not null;

-- Each period runs from a driver's first position to their last, with no gap over 5 minutes.
create table online_periods (
  driver_id uuid not null,
  started_at timestamptz not null,
  ended_at timestamptz not null
);
create index on online_periods (ended_at);

-- The moves by which an order leaves a driver, whose time with it still counts as worked.
create index on order_history (at) where move in ('reassign', 'release');

alter table drivers add online_since timestamptz;

create function track_online_period() returns trigger language plpgsql as $$
begin
  if old.last_seen_at > old.online_since then
    insert into online_periods values (old.user_id, old.online_since, old.last_seen_at);
  end if;
  new.online_since := case
    when new.online and new.last_seen_at is distinct from old.last_seen_at then new.last_seen_at
  end;
  return new;
end $$;

-- The condition is false for a routine position report, which therefore calls no function.
create trigger online_period before update of online, last_seen_at on drivers
  for each row when (
    new.online = (old.online_since is null)
    or new.last_seen_at > old.last_seen_at + interval '5 minutes'
  )
  execute function track_online_period();

-- A report, an export and the check for a repeated command read only their own days.
create index on store_days (day);
create index on order_releases (released_at);
create index on operator_actions (at);
