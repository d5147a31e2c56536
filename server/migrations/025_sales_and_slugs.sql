-- Up Migration

-- Set during a sale. price_cents is always what the customer pays.
alter table products add regular_price_cents int check (regular_price_cents > price_cents);

-- Servers search their own in-memory copy of search_text.
drop index products_search_text_idx;

alter table stores add slug text unique;

create function create_store_slug(store_id uuid, store_name text) returns text
language plpgsql as $$
declare
  base text := coalesce(nullif(replace(trim(searchable(store_name)), ' ', '-'), ''), 'tienda');
  candidate text := base;
  suffix int := 1;
begin
  -- Two concurrent applications would otherwise choose the same free slug.
  perform pg_advisory_xact_lock(hashtext('store_slug'));
  while exists (select from stores where slug = candidate and id <> store_id) loop
    suffix := suffix + 1;
    candidate := base || '-' || suffix;
  end loop;
  return candidate;
end $$;

do $$
declare
  store record;
begin
  for store in select id from stores order by approved desc, created_at, id loop
    update stores set slug = create_store_slug(id, name) where id = store.id;
  end loop;
end $$;

alter table stores alter slug set not null;

create function set_store_slug() returns trigger language plpgsql as $$
begin
  new.slug := create_store_slug(new.id, new.name);
  return new;
end $$;

create trigger set_slug_on_insert before insert on stores
  for each row execute function set_store_slug();
-- After approval the slug is in sent links and on printed posters, so a rename keeps it.
create trigger set_slug_on_rename before update of name on stores
  for each row when (old.approval in ('pending', 'refused') and old.name <> new.name)
  execute function set_store_slug();
