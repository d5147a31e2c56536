import { randomUUID } from 'node:crypto';
import {
  applyOptionAvailability,
  DEFAULT_STEP_GRAMS,
  withOptionIds,
  type ParsedRequestOf,
  type Product,
} from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { requireNoConflict } from '../core/editConflict';
import { DomainError, requireFound } from '../core/errors';
import { beginMenuEdit, idsWithOneMoved } from './menu';
import { PRODUCT_COLUMNS } from './menuJson';
import { checkMenuSize, checkProductCount, readMenuBytes } from './menuLimits';
import { checkSection } from './sections';

type NewProduct = ParsedRequestOf<'addProduct'>['body'];

const readProduct = (tx: Transaction, storeId: string, id: string) =>
  tx
    .row<Product>(`select ${PRODUCT_COLUMNS} from products where store_id = $1 and id = $2`, [
      storeId,
      id,
    ])
    .then(requireFound);

export async function productOnMenu(tx: Transaction, storeId: string, id: string) {
  const product = await tx.row<Product>(
    `select ${PRODUCT_COLUMNS} from products where store_id = $1 and id = $2 and not archived`,
    [storeId, id],
  );
  if (!product) {
    throw new DomainError('product_archived');
  }
  return product;
}

async function moveProduct(
  tx: Transaction,
  { id, storeId, sectionId }: Pick<Product, 'id' | 'storeId' | 'sectionId'>,
  position?: number,
) {
  if (position === undefined) {
    return;
  }
  const neighbours = await tx.rows<{ id: string }>(
    `select id from products
     where store_id = $1 and section_id = $2 and not archived order by position, id`,
    [storeId, sectionId],
  );
  await tx.run(
    `update products p set position = n.place - 1
     from unnest($1::uuid[]) with ordinality as n (id, place)
     where p.id = n.id and p.position <> n.place - 1`,
    [idsWithOneMoved(neighbours, id, position)],
  );
}

function checkSalePrice(priceCents: number, regularPriceCents?: number | null): void {
  if (priceCents >= (regularPriceCents ?? Infinity)) {
    throw new DomainError('sale_price_not_lower');
  }
}

/** Each goes to the end of its section. Returns how many were new. */
export const appendProducts = (
  tx: Transaction,
  storeId: string,
  products: (NewProduct & { code?: string | null; originalSection?: string })[],
): Promise<number> =>
  tx.run(
    `with ends as materialized (
       select section_id, max(position) as position from products
       where store_id = $1 and not archived group by section_id
     )
     insert into products
       (id, store_id, section_id, name, description, price_cents, available, option_groups, position,
        sold_by, step_grams, code, original_name, original_section, regular_price_cents)
     select coalesce(n.id, gen_random_uuid()), $1, "sectionId", name, description, "priceCents",
       coalesce(available, true), "optionGroups",
       coalesce(ends.position, -1) + row_number() over (partition by "sectionId" order by place),
       coalesce("soldBy", 'unit'), coalesce("stepGrams", ${DEFAULT_STEP_GRAMS}), code, name,
       coalesce("originalSection", (select s.name from menu_sections s where s.id = "sectionId")),
       "regularPriceCents"
     from jsonb_to_recordset($2) as n (place int, id uuid, "sectionId" uuid, name text,
       description text, "priceCents" int, available boolean, "optionGroups" jsonb,
       "soldBy" text, "stepGrams" int, code text, "originalSection" text, "regularPriceCents" int)
     left join ends on ends.section_id = "sectionId"
     on conflict (id) do nothing`,
    [
      storeId,
      JSON.stringify(
        products.map((each, place) => ({
          ...each,
          place,
          optionGroups: withOptionIds(each.optionGroups ?? [], randomUUID),
        })),
      ),
    ],
  );

export async function addProduct(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  { id = randomUUID(), position, ...form }: NewProduct,
): Promise<Product> {
  checkSalePrice(form.priceCents, form.regularPriceCents);
  await beginMenuEdit(ctx, tx, storeId);
  await checkSection(tx, storeId, form.sectionId);
  if (await appendProducts(tx, storeId, [{ ...form, id }])) {
    const { count } = await tx.one<{ count: number }>(
      'select count(*) from products where store_id = $1 and not archived',
      [storeId],
    );
    checkProductCount(count);
    await checkMenuSize(tx, storeId);
    await moveProduct(tx, { id, storeId, sectionId: form.sectionId }, position);
  }
  return readProduct(tx, storeId, id);
}

export async function updateProduct(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  id: string,
  { position, expected, optionAvailability, ...changes }: ParsedRequestOf<'updateProduct'>['body'],
): Promise<Product> {
  await beginMenuEdit(ctx, tx, storeId);
  const before = await productOnMenu(tx, storeId, id);
  requireNoConflict(before, changes, expected);
  const after = { ...before, ...changes };
  checkSalePrice(after.priceCents, changes.regularPriceCents);
  // Raising only the price to the regular one, or past it, ends the sale.
  const isOnSale = after.priceCents < (after.regularPriceCents ?? 0);
  const optionGroups = withOptionIds(after.optionGroups, randomUUID);
  const changesSection = after.sectionId !== before.sectionId;
  if (changesSection) {
    await checkSection(tx, storeId, after.sectionId);
  }
  const bytesBefore = await readMenuBytes(tx, storeId);
  await tx.run(
    `update products
     set (section_id, name, description, price_cents, available, option_groups, sold_by, step_grams,
         regular_price_cents)
       = ($2, $3, $4, $5, $6, $7, $8, $9, $10)
     where id = $1`,
    [
      id,
      after.sectionId,
      after.name,
      after.description,
      after.priceCents,
      after.available,
      JSON.stringify(applyOptionAvailability(optionGroups, optionAvailability)),
      after.soldBy,
      after.stepGrams,
      isOnSale ? after.regularPriceCents : null,
    ],
  );
  await checkMenuSize(tx, storeId, bytesBefore);
  await moveProduct(tx, after, position ?? (changesSection ? Infinity : undefined));
  return readProduct(tx, storeId, id);
}
