import type { OrderItem } from '@huacal/contract';
import type { Sql } from '../core/database';

/**
 * The `OrderItem[]` of `orders o`. A closed order has no pending proposal. The column `product_id`
 * keeps referencing the product that was ordered, so that it cannot be deleted.
 */
export const ORDER_ITEMS = `(
  select json_agg(json_build_object(
    'id', id, 'orderId', order_id, 'nameSnapshot', name_snapshot,
    'productId', coalesce((replacement ->> 'productId')::uuid, product_id),
    'unitPriceCents', unit_price_cents, 'qty', qty, 'note', note, 'options', options,
    'sectionName', section_name, 'grams', grams, 'kiloPriceCents', kilo_price_cents,
    'original', original, 'replacement', replacement,
    'proposal', case when proposal is not null and (o.closed_at is null or proposal_deadline_at is null)
      then proposal || jsonb_build_object('deadlineAt',
        to_char(proposal_deadline_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) end
  ) order by position) from order_items where order_id = o.id)`;

export async function readOrderItems(sql: Sql, orderId: string): Promise<OrderItem[]> {
  const { items } = await sql.one<{ items: OrderItem[] }>(
    `select ${ORDER_ITEMS} as items from orders o where id = $1`,
    [orderId],
  );
  return items;
}

export const updateOrderItems = (sql: Sql, orderId: string, items: OrderItem[]) =>
  sql.run(
    `update order_items i
     set name_snapshot = n."nameSnapshot", section_name = n."sectionName",
       unit_price_cents = n."unitPriceCents", qty = n.qty, grams = n.grams,
       kilo_price_cents = n."kiloPriceCents", options = n.options, original = n.original,
       replacement = n.replacement, proposal = n.proposal - 'deadlineAt',
       proposal_deadline_at = (n.proposal ->> 'deadlineAt')::timestamptz
     from jsonb_to_recordset($2) as n (id uuid, "productId" uuid, "nameSnapshot" text,
       "sectionName" text, "unitPriceCents" int, qty int, grams int, "kiloPriceCents" int,
       options jsonb, original jsonb, replacement jsonb, proposal jsonb)
     where i.order_id = $1 and i.id = n.id`,
    [orderId, JSON.stringify(items)],
  );
