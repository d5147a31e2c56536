-- Up Migration

-- The last moment at which any server reached the database.
create table heartbeat (
  -- By PostgreSQL's clock, so that a server whose clock differs or jumps causes no false outage.
  received_at timestamptz not null,
  -- By the server's clock, like the times in every other table. Null before any activity.
  sent_at timestamptz
);
create unique index one_heartbeat on heartbeat ((true));

-- Release 1.0.0 sent no heartbeat, so its downtime starts at the last activity that it recorded.
insert into heartbeat (received_at, sent_at) values ('-infinity', greatest(
  (select max(created_at) from orders),
  (select max(at) from order_history where actor <> 'admin'),
  (select max(last_seen_at) from drivers),
  (select max(created_at) from handovers)
));

-- The gaps between heartbeats, by the servers' clock.
create table outages (
  started_at timestamptz not null,
  ended_at timestamptz not null check (ended_at > started_at)
);
create index on outages (ended_at);

-- The leased-job runner needs an id and an attempt count on every row.
alter table refunds add column attempts int not null default 0;
alter table card_removals
  add column id bigint generated always as identity unique,
  add column attempts int not null default 0;
