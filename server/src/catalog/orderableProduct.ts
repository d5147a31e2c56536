import type { ReplacementProduct } from '@huacal/contract';
import type { Sql } from '../core/database';

export type OrderableProduct = ReplacementProduct & { available: boolean };

/** An `OrderableProduct` from `products p`. */
export const ORDERABLE_PRODUCT = `json_build_object(
  'id', p.id, 'name', p.name, 'priceCents', price_cents, 'optionGroups', option_groups,
  'available', available and not archived, 'soldBy', sold_by, 'stepGrams', step_grams,
  'sectionName', (select name from menu_sections where id = p.section_id))`;

export async function readOrderableProduct(sql: Sql, storeId: string, productId: string) {
  const row = await sql.row<{ product: OrderableProduct }>(
    `select ${ORDERABLE_PRODUCT} as product from products p where id = $2 and store_id = $1`,
    [storeId, productId],
  );
  return row?.product;
}
