import { beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { copyProduct, LARGEST_OPTION_GROUPS, placeLargeOrders } from '../../support/largeMenus';
import { importFile, listProducts } from '../../support/menuImport';
import { customerWithAddress, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const SMALL_PRODUCT = { name: 'Agua', priceCents: 2000 };
const LARGE_PRODUCT = { name: 'Combo', priceCents: 9000, optionGroups: LARGEST_OPTION_GROUPS };

async function openLargeStore(copyCount) {
  const store = await openStore(server, { products: [SMALL_PRODUCT, LARGE_PRODUCT] });
  await copyProduct(server.ctx.db, store.products[1].id, copyCount);
  return store;
}

const updateSmallProduct = ({ owner, params, products }, body) =>
  owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });

/** About 570 KB of menu. */
const PRICE_LIST = [
  'Nombre,Precio,Descripción',
  ...Array.from({ length: 700 }, (_, index) => `Lata ${index},20,${'a'.repeat(500)}`),
].join('\n');

describe('a menu at the size limit', () => {
  let store;
  beforeAll(async () => {
    store = await openLargeStore();
  });

  test.each([
    [
      'a new product',
      ({ owner, params, section }) =>
        owner.call('addProduct', { params, body: { ...LARGE_PRODUCT, sectionId: section.id } }),
    ],
    ['more options', each => updateSmallProduct(each, { optionGroups: LARGEST_OPTION_GROUPS })],
    ['an import', each => importFile(each, PRICE_LIST)],
  ])('refuses %s, and states the limit', async (_name, write) => {
    expect(await refusalOf(write(store))).toMatchObject({
      code: 'menu_too_large',
      message: expect.stringContaining('10 MB'),
    });
  });
});

describe('a menu that was stored over the size limit', () => {
  let store;
  beforeAll(async () => {
    store = await openLargeStore(160);
  });

  test('opens whole', async () => {
    expect(await listProducts(store)).toHaveLength(162);
  });

  test('takes a new price', async () => {
    expect((await updateSmallProduct(store, { priceCents: 250_000 })).priceCents).toBe(250_000);
  });

  test('cannot grow', async () => {
    const error = await refusalOf(updateSmallProduct(store, { description: 'Fría' }));
    expect(error.code).toBe('menu_too_large');
  });
});

test('a list of very large orders comes in shorter pages', async () => {
  const { store, orderIds } = await placeLargeOrders(server, 4);
  const listPage = cursor => store.owner.call('listOrders', { query: { state: 'active', cursor } });

  const first = await listPage();
  const second = await listPage(first.nextCursor);

  expect([first, second].map(({ items }) => items.map(({ id }) => id))).toEqual([
    orderIds.slice(0, 3),
    orderIds.slice(3),
  ]);
  expect(second.nextCursor).toBeUndefined();
});

test('importing and deleting repeatedly stores only the last batch and what was ordered', async () => {
  const store = await openStore(server, { products: [SMALL_PRODUCT] });
  const { owner, params } = store;
  await placeOrder(await customerWithAddress(server), store);
  for (let round = 0; round < 3; round++) {
    await importFile(store, PRICE_LIST);
    for (const { id } of (await owner.call('getMenu', { params })).sections) {
      await owner.call('archiveSection', { params: { ...params, sid: id } });
    }
  }
  const rowCount = await server.ctx.db.run('select from products where store_id = $1', [params.id]);
  expect(rowCount).toBe(701);
});

test('adding and deleting sections repeatedly stores a bounded number of them', async () => {
  const { owner, params, section } = await openStore(server);
  await server.ctx.db.run(
    `insert into menu_sections (store_id, name, position, archived)
     select $1, 'Vieja', 0, true from generate_series(1, 501)`,
    [params.id],
  );
  await owner.call('archiveSection', { params: { ...params, sid: section.id } });
  expect(
    await server.ctx.db.run('select from menu_sections where store_id = $1', [params.id]),
  ).toBe(1);
});
