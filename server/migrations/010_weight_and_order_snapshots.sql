-- Up Migration

-- With sold_by 'weight', price_cents is the price of a kilo.
alter table products
  add sold_by text not null default 'unit' check (sold_by in ('unit', 'weight')),
  add step_grams int not null default 50 check (step_grams > 0);

alter table order_items
  add section_name text,
  add grams int check (grams > 0),
  add kilo_price_cents int,
  add constraint weighed_line check (
    (grams is null) = (kilo_price_cents is null) and (grams is null or qty <= 1)
  );

alter table orders
  add store_name text,
  add store_address_text text,
  add store_lat float8,
  add store_lng float8;

-- Earlier orders kept no copy, so they take the values that their receipts show today.
update order_items i set section_name = m.name
from products p join menu_sections m on m.id = p.section_id
where p.id = i.product_id;

update orders o
set (store_name, store_address_text, store_lat, store_lng) = (s.name, s.address_text, s.lat, s.lng)
from stores s where s.id = o.store_id;

alter table order_items alter section_name set not null;
alter table orders
  alter store_name set not null,
  alter store_lat set not null,
  alter store_lng set not null;
