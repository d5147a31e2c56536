-- A keyed hash of the code and the `attemptId` that used it, so that only that attempt can repeat.
alter table sign_in_codes add column attempt_hash text;

-- The sessions that the suspension ended, so that their phones can be told why.
alter table users add column suspended_sign_in_ids uuid[];
create index on users (suspended_at) where suspended_at is not null;
