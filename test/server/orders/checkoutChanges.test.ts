import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { customerWithAddress, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
const shop = await openStore(server);
afterAll(() => server.close());

const resolveKey = (customer, key) =>
  customer.call('resolveOrderKey', { headers: { 'idempotency-key': key } });

describe('resolving an idempotency key', () => {
  test('returns the order that it placed', async () => {
    const customer = await customerWithAddress(server);
    const { id } = await placeOrder(customer, shop, { key: 'sent' });

    expect(await resolveKey(customer, 'sent')).toMatchObject({ status: 'placed', order: { id } });
  });

  test('revokes an unused one, so that a late request places nothing', async () => {
    const customer = await customerWithAddress(server);

    expect(await resolveKey(customer, 'late')).toEqual({ status: 'revoked' });

    expect((await refusalOf(placeOrder(customer, shop, { key: 'late' }))).code).toBe('key_revoked');
    expect(await resolveKey(customer, 'late')).toEqual({ status: 'revoked' });
  });

  test("leaves another customer's equal key usable", async () => {
    await resolveKey(await customerWithAddress(server), 'shared');

    const order = await placeOrder(await customerWithAddress(server), shop, { key: 'shared' });

    expect(order.status).toBe('placed');
  });

  test('agrees with a request that races it', async () => {
    const customer = await customerWithAddress(server);
    for (let round = 0; round < 8; round++) {
      const key = randomUUID();
      const [placing, resolution] = await Promise.allSettled([
        placeOrder(customer, shop, { key }),
        resolveKey(customer, key),
      ]);
      expect(resolution.value.order?.id).toBe(placing.value?.id);
    }
  });
});

test('a renamed product or option blocks the order', async () => {
  const options = [{ name: 'Res', priceCents: 0 }];
  const optionGroups = [{ name: 'Carne', min: 1, max: 1, options }];
  const store = await openStore(server, {
    products: [{ name: 'Torta', priceCents: 5000, optionGroups }],
  });
  const [product] = store.products;
  const optionIds = [product.optionGroups[0].options[0].id];
  const lines = [{ product, name: 'Taco', optionIds, optionNames: ['Pollo'] }];

  const error = await refusalOf(placeOrder(await customerWithAddress(server), store, { lines }));

  expect(error.details.changes).toMatchObject([
    {
      kind: 'renamed',
      renamings: [
        { from: 'Taco', to: 'Torta' },
        { from: 'Pollo', to: 'Res' },
      ],
    },
  ]);
});

test.each([{ text: 'Morelos 5' }, { reference: null }, { lat: 17 }])(
  'an address that the customer saw with %o blocks the order',
  async seen => {
    const customer = await customerWithAddress(server);
    const address = { ...customer.address, ...seen };

    expect((await refusalOf(placeOrder(customer, shop, { address }))).code).toBe('address_changed');
  },
);

test('change is capped at $1,000', async () => {
  const customer = await customerWithAddress(server);
  const payWith = cashPayWithCents => placeOrder(customer, shop, { cashPayWithCents });

  expect((await refusalOf(payWith(113_001))).code).toBe('pay_with_too_high');
  expect((await payWith(113_000)).totalCents).toBe(13_000);
});
