-- Once true, signing in on a phone in another language no longer changes `language`.
alter table users add column is_language_chosen boolean not null default false;
