import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { eventually, refusalOf } from '../../support/client';
import {
  act,
  beside,
  cartOf,
  customerWithAddress,
  placeOrder,
  saveCard,
} from '../../support/orders';
import { NO_NEW_ACCOUNT_LIMITS, startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer({
  rules: { ...NO_NEW_ACCOUNT_LIMITS, cancellationsPerHour: 100 },
});
afterAll(() => server.close());

const cast = async store => [await customerWithAddress(server), await openStore(server, store)];
const ordersOf = async (person, query) => (await person.call('listOrders', { query })).items;
const changesIn = async placing => (await refusalOf(placing)).details.changes;
const updateStore = (shop, body) => shop.owner.call('updateStore', { params: shop.params, body });
const productParams = (shop, product) => ({ ...shop.params, pid: product.id });

test('acceptance 5: a placed order reaches the store at once, with a notice', async () => {
  const [customer, shop] = await cast();
  const kitchen = await shop.owner.connect();
  const order = await placeOrder(customer, shop, {
    lines: [{ product: shop.products[0], qty: 4, note: '  Sin cebolla ' }],
    tipCents: 1_000,
    cashPayWithCents: 50_000,
  });

  expect(order).toMatchObject({
    status: 'placed',
    paymentStatus: 'cash_due',
    subtotalCents: 20_000,
    totalCents: 24_000,
    driverPayoutCents: 4_000,
    commissionCents: 2_000,
    storeNetCents: 18_000,
    changeCents: 26_000,
    addressSnapshot: { text: 'Hidalgo 214, Col. Centro' },
    items: [{ nameSnapshot: 'Tacos al pastor', qty: 4, note: 'Sin cebolla' }],
  });
  expect(await kitchen.waitFor('order:changed')).toEqual({
    ...order,
    roles: ['store'],
    addressSnapshot: null,
  });
  expect(await kitchen.waitFor('notice')).toMatchObject({
    kind: 'order_placed',
    orderId: order.id,
  });
  expect(JSON.stringify(kitchen.events)).not.toContain(customer.phone);
});

test('one order sent four times with one key makes one order and one hold', async () => {
  const [customer, shop] = await cast();
  await saveCard(customer);
  const holdsBefore = server.cards.payments().length;
  const send = () => placeOrder(customer, shop, { key: 'case-1', paymentMethod: 'card' });

  const answers = [...(await Promise.all([send(), send(), send()])), await send()];
  await server.runJobs();

  expect(new Set(answers.map(order => order.id)).size).toBe(1);
  expect(await ordersOf(shop.owner)).toMatchObject([{ paymentStatus: 'authorized' }]);
  expect(server.cards.payments().slice(holdsBefore)).toMatchObject([
    { status: 'requires_capture', amount: 13_000 },
  ]);
});

test('a repeat finds its order after the store has closed, and another cart cannot use the key', async () => {
  const [customer, shop] = await cast();
  const key = randomUUID();
  const twins = await Promise.all([1, 2, 3, 4].map(() => placeOrder(customer, shop, { key })));
  await updateStore(shop, { isOpen: false });

  expect(await placeOrder(customer, shop, { key })).toEqual(twins[0]);
  expect(await refusalOf(placeOrder(customer, shop, { key, tipCents: 500 }))).toMatchObject({
    code: 'key_reused',
    details: { orderId: twins[0].id },
  });
  expect(await ordersOf(customer)).toHaveLength(1);
  expect(await ordersOf(customer, { idempotencyKey: key })).toEqual([twins[0]]);
  expect(await ordersOf(shop.owner, { idempotencyKey: key })).toEqual([]);
});

test('a store that closes while the gateway answers gets no order, and the hold is voided', async () => {
  const [customer, shop] = await cast();
  await saveCard(customer);
  server.cards.planFault({ operation: 'hold', before: () => updateStore(shop, { isOpen: false }) });

  expect(await changesIn(placeOrder(customer, shop, { paymentMethod: 'card' }))).toEqual([
    { kind: 'closed', opensAt: null },
  ]);
  await eventually(() => server.cards.payments().at(-1).status === 'cancelled');
  expect(await ordersOf(shop.owner)).toEqual([]);
});

const group = (name, min, max, ...options) => ({
  name,
  min,
  max,
  options: options.map(([option, priceCents = 0]) => ({ name: option, priceCents })),
});

test('too few choices are refused, naming the group', async () => {
  const meats = group('Choose 3 meats', 3, 3, ['Tasajo'], ['Cecina'], ['Chorizo']);
  const [customer, shop] = await cast({
    products: [{ name: 'Parrillada', priceCents: 20_000, optionGroups: [meats] }],
  });
  const [product] = shop.products;
  const lines = [{ product, optionIds: [product.optionGroups[0].options[0].id] }];

  expect(await refusalOf(placeOrder(customer, shop, { lines }))).toMatchObject({
    status: 409,
    message: 'Parrillada: choose at least 3 in “Choose 3 meats”.',
  });
});

test('an extra stays on its own line', async () => {
  const [customer, shop] = await cast({
    products: [
      { name: 'Taco', priceCents: 2_000, optionGroups: [group('Extras', 0, 1, ['Queso', 500])] },
    ],
  });
  const [product] = shop.products;
  const lines = [{ product, optionIds: [product.optionGroups[0].options[0].id] }, { product }];

  expect(await placeOrder(customer, shop, { lines })).toMatchObject({
    subtotalCents: 4_500,
    items: [
      { unitPriceCents: 2_500, options: [{ group: 'Extras', name: 'Queso', priceCents: 500 }] },
      { unitPriceCents: 2_000, options: [] },
    ],
  });
});

test('every change since the customer looked is listed, the same in the quote and the refusal', async () => {
  const names = ['Tacos', 'Agua', 'Tamal', 'Torta'];
  const [customer, shop] = await cast({
    products: names.map(name => ({ name, priceCents: 2_000 })),
  });
  const [tacos, agua, tamal] = shop.products;
  const change = (product, body) =>
    shop.owner.call('updateProduct', { params: productParams(shop, product), body });
  await change(tacos, { priceCents: 1_500 });
  await change(agua, { available: false });
  await shop.owner.call('archiveProduct', { params: productParams(shop, tamal) });
  await updateStore(shop, { deliveryFeeCents: 3_500, minOrderCents: 5_000, acceptsCard: false });

  const cart = { lines: shop.products.map(product => ({ product })), paymentMethod: 'card' };
  const quote = await customer.call('quoteOrder', { body: cartOf(customer, shop, cart) });
  expect(quote).toMatchObject({
    totalCents: 7_000,
    changes: [
      { kind: 'price', line: 0, name: 'Tacos', fromCents: 2_000, toCents: 1_500 },
      { kind: 'unavailable', line: 1, name: 'Agua' },
      { kind: 'unavailable', line: 2, name: 'Tamal' },
      { kind: 'fee', fromCents: 3_000, toCents: 3_500 },
      { kind: 'minimum', shortCents: 1_500 },
      { kind: 'no_cards' },
    ],
  });
  expect(await changesIn(placeOrder(customer, shop, cart))).toEqual(quote.changes);
  expect(await ordersOf(shop.owner)).toEqual([]);
});

test("another store's product, another's address and a far address are refused", async () => {
  const [customer, shop] = await cast();
  const [neighbour, rival] = await cast();
  const far = await customerWithAddress(server, { at: beside(shop.store, 8_100) });

  expect(
    await changesIn(placeOrder(customer, shop, { lines: [{ product: rival.products[0] }] })),
  ).toMatchObject([{ kind: 'unavailable', name: null }]);
  expect(
    await refusalOf(placeOrder(customer, shop, { addressId: neighbour.address.id })),
  ).toMatchObject({ code: 'address_gone' });
  expect(await changesIn(placeOrder(far, shop))).toEqual([{ kind: 'too_far' }]);
});

test('a store that is not approved, or is outside its hours, takes no order', async () => {
  const [customer, pending] = await cast({ approved: false });
  const shut = await openStore(server, { hours: {} });
  for (const shop of [pending, shut]) {
    expect(await changesIn(placeOrder(customer, shop))).toMatchObject([{ kind: 'closed' }]);
  }
});

test('cash must cover the total, and stops at the limit', async () => {
  const [customer, shop] = await cast({ products: [{ name: 'Despensa', priceCents: 297_000 }] });
  const lines = [{ product: shop.products[0] }];

  expect(
    await refusalOf(placeOrder(customer, shop, { lines, cashPayWithCents: 299_999 })),
  ).toMatchObject({ status: 400, message: 'You must pay with at least $3,000.00.' });
  expect(await changesIn(placeOrder(customer, shop, { lines, tipCents: 1 }))).toEqual([
    { kind: 'cash_limit', limitCents: 300_000 },
  ]);
  expect(await placeOrder(customer, shop, { lines })).toMatchObject({ changeCents: 0 });
});

test('a customer has ten open orders at most, also when sending them together', async () => {
  const [customer, shop] = await cast();
  const tries = await Promise.allSettled(
    Array.from({ length: 12 }, () => placeOrder(customer, shop)),
  );
  expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'too_many_open_orders',
    'too_many_open_orders',
  ]);

  await act(customer, 'cancelOrder', (await ordersOf(customer))[0]);
  expect(await placeOrder(customer, shop)).toMatchObject({ status: 'placed' });
});

test('the totals of any cart add up to the centavo', async () => {
  const prices = [1, 5, 995, 1_234, 2_505];
  const [customer, shop] = await cast({
    products: prices.map(priceCents => ({ name: `De ${priceCents}`, priceCents })),
  });
  const line = fc.record({
    product: fc.constantFrom(...shop.products),
    qty: fc.integer({ min: 1, max: 20 }),
  });
  const carts = fc.record({
    lines: fc.array(line, { minLength: 1, maxLength: 5 }),
    tipCents: fc.nat(10_000),
  });

  await fc.assert(
    fc.asyncProperty(carts, async cart => {
      const order = await placeOrder(customer, shop, cart);
      const pieces = cart.lines.flatMap(({ product, qty }) => Array(qty).fill(product.priceCents));
      const subtotalCents = pieces.reduce((sum, cents) => sum + cents);
      const commissionCents = Math.trunc(subtotalCents / 10) + (subtotalCents % 10 >= 5 ? 1 : 0);
      expect(order).toMatchObject({
        subtotalCents,
        commissionCents,
        storeNetCents: subtotalCents - commissionCents,
        driverPayoutCents: 3_000 + cart.tipCents,
        totalCents: order.storeNetCents + order.commissionCents + order.driverPayoutCents,
      });
      await act(customer, 'cancelOrder', order);
    }),
    { seed: 12, numRuns: 40 },
  );
});
