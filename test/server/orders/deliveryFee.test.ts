import { computeDeliveryFee } from '@huacal/contract';
import { afterAll, afterEach, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { operator } from '../../support/operator';
import { cartOf, customerWithAddress, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer({ rules: { minDeliveryFeeCents: 1_500 } });
afterEach(() => operator(server, 'end-surcharge'));
afterAll(() => server.close());

const setSurcharge = (pesos, hours) => operator(server, 'set-surcharge', pesos, '--hours', hours);

async function createFixture(storeFields) {
  return {
    shop: await openStore(server, storeFields),
    customer: await customerWithAddress(server),
  };
}

/** The fee on Home, on the Store screen and in the quote. */
async function getShownFees({ shop, customer }) {
  const query = { lat: customer.address.lat, lng: customer.address.lng };
  const replies = [
    (await customer.call('listStores', { query })).items.find(({ id }) => id === shop.store.id),
    await customer.call('getStore', { params: shop.params, query }),
    await customer.call('quoteOrder', { body: cartOf(customer, shop) }),
  ];
  return replies.map(reply => reply.deliveryFeeCents);
}

test.each([
  [null, 0, 0, 2_000],
  [2_000, 0, 0, 2_000],
  [2_001, 0, 0, 2_500],
  [3_000, 0, 0, 2_500],
  [3_001, 1_000, 0, 4_000],
  [500, 1_000, 2_500, 3_000],
  [500, 1_000, 3_500, 3_500],
])(
  'at %s m, with surcharge %i and minimum %i, the fee is %i',
  (meters, surchargeCents, minFeeCents, expected) => {
    const store = { deliveryFeeCents: 2_000, feePerKmCents: 500, includedMeters: 2_000 };
    expect(computeDeliveryFee(store, { surchargeCents, minFeeCents }, meters)).toBe(expected);
  },
);

test('Home, the store, the quote and the order agree, and the driver earns all of it', async () => {
  const fixture = await createFixture({ feePerKmCents: 700 });
  const { shop, customer } = fixture;
  const { distanceMeters } = await customer.call('quoteOrder', { body: cartOf(customer, shop) });
  const body = { includedMeters: distanceMeters - 1 };
  await shop.owner.call('updateStore', { params: shop.params, body });
  await setSurcharge('10', '2');

  expect(await getShownFees(fixture)).toEqual([4_700, 4_700, 4_700]);
  expect(await placeOrder(customer, shop, { totalCents: 14_700 })).toMatchObject({
    deliveryFeeCents: 4_700,
    driverPayoutCents: 4_700,
  });
  expect((await shop.owner.call('getOwnStore')).deliveryFeeCents).toBe(3_000);
});

test("the town's minimum raises a lower fee", async () => {
  expect(await getShownFees(await createFixture({ deliveryFeeCents: 0 }))).toEqual([
    1_500, 1_500, 1_500,
  ]);
});

test('pickup pays neither the minimum nor the surcharge', async () => {
  const { shop, customer } = await createFixture({ allowsPickup: true });
  await setSurcharge('10', '2');
  expect((await placeOrder(customer, shop, { fulfillment: 'pickup' })).deliveryFeeCents).toBe(0);
});

test('a surcharge that the customer has not seen stops the order', async () => {
  const { shop, customer } = await createFixture();
  await setSurcharge('10', '2');
  const { details } = await refusalOf(placeOrder(customer, shop));
  expect(details.changes).toEqual([{ kind: 'fee', fromCents: 3_000, toCents: 4_000 }]);
});

test('a surcharge expires', async () => {
  const fixture = await createFixture();
  await setSurcharge('10', '1.5');
  await server.advance(89 * 60);
  expect((await operator(server, 'surcharge')).amountCents).toBe(1_000);
  await server.advance(60);
  expect(await getShownFees(fixture)).toEqual([3_000, 3_000, 3_000]);
});

test.each([
  ['10', '0'],
  ['10', '25'],
  ['10', 'dos'],
  ['1500', '2'],
])('a surcharge of %s for %s hours is refused', async (pesos, hours) => {
  await expect(setSurcharge(pesos, hours)).rejects.toThrow('up to');
});
