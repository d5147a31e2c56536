-- Up Migration

-- A line's columns hold its current values, and qty 0 marks a removed line.
alter table order_items
  drop constraint order_items_qty_check,
  add constraint order_items_qty_check check (qty between 0 and 20),
  -- The line as it was placed. Null while the line is unchanged.
  add original jsonb,
  -- The replacement as the customer accepted it.
  add replacement jsonb,
  -- The last replacement that was proposed and not accepted. It has a deadline while pending.
  add proposal jsonb,
  add proposal_deadline_at timestamptz,
  -- So the card's authorization and the cash to pay with always cover the total.
  add constraint never_above_original check (
    unit_price_cents * qty <= (original ->> 'unitPriceCents')::int * (original ->> 'qty')::int
  );

alter table orders
  add awaits_replacement boolean not null default false,
  add withdrawal_deadline_at timestamptz;
