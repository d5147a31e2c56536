-- Up Migration

alter table deletions
  -- Orders that were open at the deletion. They are scrubbed once they have closed.
  add column open_order_ids uuid[],
  -- Matches the person's name, number and e-mail. Stored only until then.
  add column mention_pattern jsonb,
  -- The sessions that the deletion ended, so that their phones can be told why.
  add column sign_in_ids uuid[],
  -- Whether the id has been written to the deletion log, outside the database.
  add column is_logged boolean not null default false,
  -- What carries over to the number's next account. Cleared when is_complete is set.
  add column phone_hash text,
  add column successor_id uuid references users,
  add column was_suspended boolean not null default false,
  add column blocks_cash boolean not null default false,
  add column debt_cents bigint not null default 0;
create index on deletions (user_id) where not is_logged;
create index on deletions (phone_hash) where phone_hash is not null;
create index on deletions (successor_id) where successor_id is not null;

-- The operator may name a person in a text about anyone. These indexes find such texts without a scan.
create function compact_text(text) returns text language sql immutable parallel safe
return replace(searchable($1), ' ', '');

drop index orders_with_cancel_reason, ledger_entries_with_note;
create index on orders using gin (compact_text(cancel_reason) gin_trgm_ops)
  where cancel_reason is not null;
create index on ledger_entries using gin (compact_text(note) gin_trgm_ops) where note is not null;
create index on refunds using gin (compact_text(reason) gin_trgm_ops) where reason is not null;
create index on problems using gin (compact_text(resolution) gin_trgm_ops)
  where resolution is not null;
create index on operator_actions using gin (compact_text(arguments::text) gin_trgm_ops);
