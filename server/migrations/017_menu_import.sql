-- Up Migration

-- Roughly a product's bytes in the menu's JSON. Flags, prices and the photo are counted as a
-- constant, so that changing them never takes a menu over its size limit.
create function estimate_product_bytes(name text, description text, option_groups jsonb) returns int
language sql immutable parallel safe
return 300 + octet_length(name) + coalesce(octet_length(description), 0)
  + octet_length(jsonb_path_query_array(option_groups, 'strict $.**.name')::text)
  + 100 * jsonb_array_length(jsonb_path_query_array(option_groups, 'strict $.**.name'));

alter table products
  -- The till's code or barcode. Tills repeat codes, so it is not unique.
  add code text,
  -- The names at creation, by which an import still finds a renamed or moved product.
  add original_name text,
  add original_section text,
  add size_bytes int not null
    generated always as (estimate_product_bytes(name, description, option_groups)) stored;

alter table products disable trigger bump_on_update;
update products p set original_name = p.name, original_section = s.name
from menu_sections s where s.id = p.section_id and not p.archived;
alter table products enable trigger bump_on_update;

-- Deleting archived products and sections checks these foreign keys, which needs whole indexes.
drop index products_store_id_section_id_idx;
create index on products (store_id, section_id);
create index on order_items (product_id);

-- The owner's column choices for recent files, newest first.
create table import_layouts (
  store_id uuid primary key references stores on delete cascade,
  layouts jsonb not null
);
