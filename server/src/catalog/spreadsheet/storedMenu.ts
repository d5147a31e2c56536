import type { Product } from '@huacal/contract';
import type { Sql, Transaction } from '../../core/database';
import { BATCH_BYTES } from '../menuJson';
import type { SavedLayout } from './layout';

export type ProductUpdate = Pick<
  Product,
  'id' | 'description' | 'priceCents' | 'available' | 'soldBy' | 'optionGroups'
> & {
  code: string | null;
  /** What customers pay during a sale. `priceCents` is always the regular price here. */
  salePriceCents: number | null;
};

export interface StoredProduct extends ProductUpdate {
  name: string;
  sectionId: string;
  section: string;
  originalName: string;
  originalSection: string;
}

export interface StoredMenu {
  sections: { id: string; name: string }[];
  products: StoredProduct[];
  savedLayouts: SavedLayout[];
}

/** A `StoredMenu` as JSON text, which the worker parses so that the main thread does not. */
export interface SerializedMenu {
  /** All of it except `products`. */
  outlineJson: string;
  /** Arrays of about `BATCH_BYTES`, since decoding a single text would block the main thread. */
  productBatches: string[];
}

export const parseStoredMenu = ({ outlineJson, productBatches }: SerializedMenu): StoredMenu => ({
  ...JSON.parse(outlineJson),
  products: productBatches.flatMap(batch => JSON.parse(batch)),
});

/** `version` is read first, so `menu` is consistent if the version is still the same afterwards. */
export async function readStoredMenu(
  sql: Sql,
  storeId: string,
): Promise<{ version: number; menu: SerializedMenu }> {
  const { version, outlineJson } = await sql.one<{ version: number; outlineJson: string }>(
    `select menu_version as version, json_build_object(
       'sections', array(
         select json_build_object('id', id, 'name', name) from menu_sections
         where store_id = $1 and not archived order by position, id),
       'savedLayouts', coalesce((select layouts from import_layouts where store_id = $1), '[]')
     )::text as outline_json
     from stores where id = $1`,
    [storeId],
  );
  const batches = await sql.rows<{ json: string }>(
    `select json_agg(product order by position, id)::text as json
     from (
       select p.id, p.position, sum(size_bytes) over (order by p.position, p.id) / $2 as batch,
         json_build_object(
           'id', p.id, 'name', p.name, 'sectionId', s.id, 'section', s.name, 'code', p.code,
           'originalName', coalesce(p.original_name, p.name),
           'originalSection', coalesce(p.original_section, s.name),
           'description', p.description, 'available', p.available,
           'priceCents', coalesce(p.regular_price_cents, p.price_cents),
           'salePriceCents', case when p.regular_price_cents is not null then p.price_cents end,
           'soldBy', p.sold_by, 'optionGroups', p.option_groups) as product
       from products p join menu_sections s on s.id = p.section_id
       where p.store_id = $1 and not p.archived
     ) numbered
     group by batch order by batch`,
    [storeId, BATCH_BYTES],
  );
  return { version, menu: { outlineJson, productBatches: batches.map(({ json }) => json) } };
}

/** Converts to the prices of `Product`, in which `priceCents` is what customers pay. */
export const toStoredPrices = ({ salePriceCents, ...values }: Omit<ProductUpdate, 'id'>) => ({
  ...values,
  priceCents: salePriceCents ?? values.priceCents,
  regularPriceCents: salePriceCents === null ? null : values.priceCents,
});

/** `updatesJson` is an array of `ProductUpdate`, after `toStoredPrices`. */
export const updateImportedProducts = (tx: Transaction, updatesJson: string): Promise<number> =>
  tx.run(
    `update products p
     set description = n.description, available = n.available,
       price_cents = n."priceCents", regular_price_cents = n."regularPriceCents",
       code = n.code, sold_by = n."soldBy", option_groups = n."optionGroups"
     from jsonb_to_recordset($1) as n (id uuid, description text, "priceCents" int,
       "regularPriceCents" int, available boolean, code text, "soldBy" text, "optionGroups" jsonb)
     where p.id = n.id`,
    [updatesJson],
  );

export const saveLayouts = (
  tx: Transaction,
  storeId: string,
  layouts: SavedLayout[],
): Promise<number> =>
  tx.run(
    `insert into import_layouts (store_id, layouts) values ($1, $2)
     on conflict (store_id) do update set layouts = excluded.layouts`,
    [storeId, JSON.stringify(layouts)],
  );
