import { limits } from '@huacal/contract';

const createName = index => String(index).padEnd(limits.optionName, 'ñ');

/** As many groups and options as a product can have, with the longest names. */
export const LARGEST_OPTION_GROUPS = Array.from({ length: limits.optionGroups }, (_, group) => ({
  name: createName(group),
  min: 0,
  max: 1,
  options: Array.from({ length: limits.optionsPerGroup }, (__, option) => ({
    name: createName(option),
    priceCents: 100,
  })),
}));

/** Copies a product with SQL, which no limit checks. By default, as often as the size limit allows. */
export const copyProduct = (db, productId, copyCount) =>
  db.run(
    `insert into products (store_id, section_id, name, price_cents, position, option_groups)
     select store_id, section_id, name, price_cents, copy_number, option_groups
     from products, generate_series(1, coalesce($2, $3 / size_bytes - 1)) as copy_number
     where id = $1`,
    [productId, copyCount, limits.menuBytes],
  );
