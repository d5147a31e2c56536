import { limits } from '@huacal/contract';
import { orderAt } from './orders';
import { openStore } from './stores';

const createName = index => String(index).padEnd(limits.optionName, 'ñ');

/** As many groups and options as a product can have, with the longest names. */
export const LARGEST_OPTION_GROUPS = Array.from({ length: limits.optionGroups }, (_, group) => ({
  name: createName(group),
  min: 0,
  max: limits.optionsPerGroup,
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

/** Places orders of 2,400 options each at a new store. `orderIds` are newest first. */
export async function placeLargeOrders(server, orderCount) {
  const products = [{ name: 'Combo', priceCents: 9000, optionGroups: LARGEST_OPTION_GROUPS }];
  const store = await openStore(server, { products });
  const [product] = store.products;
  const optionIds = product.optionGroups.flatMap(group => group.options.map(({ id }) => id));
  const cart = { shop: store, lines: Array(8).fill({ product, optionIds }), paymentMethod: 'card' };
  const orderIds = [];
  while (orderIds.length < orderCount) {
    orderIds.unshift((await orderAt(server, 'placed', cart)).order.id);
  }
  return { store, orderIds };
}
