-- Up Migration

-- From the driver to the customer's pin when Delivered was tapped. Null with no fresh position.
alter table orders add delivered_meters_from_pin int check (delivered_meters_from_pin >= 0);
