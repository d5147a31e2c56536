-- Up Migration

-- What the server that started last was set to, for the operator's commands.
create table server_settings (
  time_zone text not null,
  rules jsonb not null
);
create unique index one_row on server_settings ((true));
