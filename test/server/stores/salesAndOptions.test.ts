import { beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { PRODUCT_ON_SALE, switchOptions, TACO_WITH_MEATS } from '../../support/menuFixtures';
import { importFile, listProducts, openEmptyStore, previewFile } from '../../support/menuImport';
import { customerWithAddress, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaff } from '../../support/staff';
import { openStore } from '../../support/stores';

let server, customer;
beforeAll(async () => {
  server = await startTestServer();
  customer = await customerWithAddress(server);
  return server.close;
});

describe('a sold-out option', () => {
  test('blocks a cart that holds it until it is switched on again', async () => {
    const store = await openStore(server, { products: [TACO_WITH_MEATS] });
    const [product] = store.products;
    const cart = { lines: [{ product, optionIds: [product.optionGroups[0].options[0].id] }] };
    await switchOptions(store.owner, product, [0], false);
    const { details } = await refusalOf(placeOrder(customer, store, cart));
    expect(details.changes).toMatchObject([
      { kind: 'options', fault: { kind: 'gone', name: 'Suadero' } },
    ]);
    await switchOptions(store.owner, product, [0], true);
    expect(await placeOrder(customer, store, cart)).toMatchObject({ status: 'placed' });
  });

  test("is kept when the owner's and a cook's switches arrive together", async () => {
    const store = await openStore(server, { products: [TACO_WITH_MEATS] });
    const members = [store.owner, await addStaff(server, store)];
    await Promise.all(
      members.map((member, index) => switchOptions(member, store.products[0], [index], false)),
    );
    const [{ optionGroups }] = await listProducts(store);
    expect(optionGroups[0].options).toMatchObject([{ available: false }, { available: false }]);
  });
});

describe('a sale', () => {
  const openSale = fields => openStore(server, { products: [{ ...PRODUCT_ON_SALE, ...fields }] });
  const updateProduct = ({ owner, params, products }, body) =>
    owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });

  test.each([
    ['unit', { qty: 2 }, 14_000],
    ['weight', { grams: 500 }, 3500],
  ])('sets what an order by %s costs', async (soldBy, measure, subtotalCents) => {
    const store = await openSale({ soldBy });
    const lines = [{ product: store.products[0], ...measure }];
    expect(await placeOrder(customer, store, { lines })).toMatchObject({ subtotalCents });
  });

  test('must be cheaper than the regular price', async () => {
    const error = await refusalOf(updateProduct(await openSale(), { regularPriceCents: 7000 }));
    expect(error.code).toBe('sale_price_not_lower');
  });

  test.each([
    [{ name: 'Tlayuda grande' }, 9000],
    [{ priceCents: 9000 }, null],
    [{ regularPriceCents: null }, null],
  ])('after the update %j has the regular price %j', async (body, regularPriceCents) => {
    expect(await updateProduct(await openSale(), body)).toMatchObject({ regularPriceCents });
  });

  test('survives an export that is imported again', async () => {
    const store = await openSale();
    const { csv } = await store.owner.call('exportMenu', { params: store.params });
    await importFile(store, csv);
    expect(await listProducts(store)).toMatchObject([PRODUCT_ON_SALE]);
  });

  test.each([
    [95, { priceCents: 7000, regularPriceCents: 9500 }],
    [65, { priceCents: 6500, regularPriceCents: null }],
  ])('after importing a price of %i becomes %j', async (price, expected) => {
    const store = await openSale();
    await importFile(store, `Nombre,Precio\nTlayuda,${price}`);
    expect(await listProducts(store)).toMatchObject([expected]);
  });

  test.each([
    [95, 7000],
    [65, undefined],
  ])('is reported, on importing a price of %i, with the sale price %s', async (price, expected) => {
    const { changes } = await previewFile(await openSale(), `Nombre,Precio\nTlayuda,${price}`);
    expect([changes[0].before.salePriceCents, changes[0].salePriceCents]).toEqual([7000, expected]);
  });
});

describe('a sale price column', () => {
  test.each(['Precio rebajado', 'Precio promocional', 'P. Oferta', 'Oferta', 'Sale price'])(
    'is recognized by the heading %s',
    async heading => {
      const csv = `Nombre,${heading},Precio\nTlayuda,70,90`;
      const { columns } = await previewFile(await openEmptyStore(server), csv);
      expect(columns).toMatchObject({ salePrice: 1, price: 2 });
    },
  );

  test.each([
    ['Oferta', '1'],
    ['Oferta', '0.15'],
    ['Oferta', '2x1'],
    ['% Oferta', '15'],
  ])('is not the column %s that holds %s', async (heading, value) => {
    const csv = `Nombre,Precio,${heading}\nTlayuda,90,${value}`;
    expect((await previewFile(await openEmptyStore(server), csv)).columns.salePrice).toBeNull();
  });

  test('puts a new product on sale', async () => {
    const store = await openEmptyStore(server);
    await importFile(store, 'Nombre,Precio,Precio oferta\nTlayuda,90,70');
    expect(await listProducts(store)).toMatchObject([PRODUCT_ON_SALE]);
  });

  test.each([
    ['60', { priceCents: 6000, regularPriceCents: 9000 }],
    ['', { priceCents: 9000, regularPriceCents: null }],
    ['$0.00', { priceCents: 9000, regularPriceCents: null }],
    ['90', { priceCents: 9000, regularPriceCents: null }],
  ])('with the value "%s" changes a sale to %j', async (value, expected) => {
    const store = await openStore(server, { products: [PRODUCT_ON_SALE] });
    await importFile(store, `Nombre,Precio,Precio oferta\nTlayuda,90,${value}`);
    expect(await listProducts(store)).toMatchObject([expected]);
  });

  test('makes a row faulty if it exceeds the price', async () => {
    const csv = 'Nombre,Precio,Precio oferta\nTlayuda,90,95';
    expect(await previewFile(await openEmptyStore(server), csv)).toMatchObject({
      added: 0,
      faulty: 1,
    });
  });

  test.each(['20', '0.15', '1'])('makes a row faulty if %s may be a discount', async value => {
    const csv = `Nombre,Precio,Oferta\nTlayuda,90,${value}\nMemela,40,30`;
    expect(await previewFile(await openEmptyStore(server), csv)).toMatchObject({
      added: 1,
      faulty: 1,
    });
  });

  test('sets what each variant costs', async () => {
    const store = await openEmptyStore(server);
    await importFile(store, 'Nombre,Variante,Precio,Oferta\nAgua,Chica,30,25\nAgua,Grande,45,');
    expect(await listProducts(store)).toMatchObject([
      { priceCents: 2500, optionGroups: [{ options: [{ priceCents: 0 }, { priceCents: 2000 }] }] },
    ]);
  });
});
