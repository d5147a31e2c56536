import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { addProduct, customerWithAddress, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const shop = await openStore(server);
const customer = await customerWithAddress(server);
const cheese = await addProduct(shop, {
  name: 'Quesillo',
  priceCents: 18_550,
  soldBy: 'weight',
  stepGrams: 250,
});

test('a weighed line costs the price of its weight, rounded half up', async () => {
  const order = await placeOrder(customer, shop, { lines: [{ product: cheese, grams: 750 }] });

  expect(order).toMatchObject({
    subtotalCents: 13_913,
    items: [{ qty: 1, grams: 750, kiloPriceCents: 18_550, unitPriceCents: 13_913 }],
  });
});

test.each([
  ['no weight', { qty: 1 }],
  ['a weight between two steps', { grams: 600 }],
  ['a quantity above 1', { qty: 2, grams: 500 }],
])('a product sold by weight cannot be ordered with %s', async (_name, line) => {
  const error = await refusalOf(
    placeOrder(customer, shop, { lines: [{ product: cheese, ...line }] }),
  );

  expect(error.message).toContain('Quesillo is sold by the kilo, in steps of 250 g.');
});

test('a product sold by the unit cannot be ordered by weight', async () => {
  const lines = [{ product: shop.products[0], grams: 2_000 }];

  const error = await refusalOf(placeOrder(customer, shop, { lines }));

  expect(error.message).toContain('Tacos al pastor is sold by the piece.');
});

test('an edit of another field keeps how a product is sold', async () => {
  const updated = await shop.owner.call('updateProduct', {
    params: { ...shop.params, pid: cheese.id },
    body: { description: 'De Etla' },
  });

  expect(updated).toMatchObject({ soldBy: 'weight', stepGrams: 250 });
});
