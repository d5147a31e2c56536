-- Up Migration

-- The app that the person last started is release 1.0.0. A driver sees one delivery in it, and
-- cannot give up at a door or hand back a return.
alter table users add uses_v1_app boolean not null default false;

update users set uses_v1_app = true
where id in (select user_id from sign_ins join push_tokens on sign_in_id = id);
