import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { holdsOf, openProblemsWith, paymentBecomes, payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act, cartOf, onlineDriver, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const REASON = ['--reason', 'Revisado'];
const getErrorCode = async request => (await refusalOf(request)).code;
const getLastNotification = async user => (await user.call('listMissedNotices')).items.at(-1);
const getOrder = ({ customer, order }) => act(customer, 'getOrder', order);
const listOfferIds = async driver => (await driver.call('listOffers')).items.map(({ id }) => id);

/** A subtotal of $200, at a store that offers pickup. */
async function createOrder(stage, options) {
  const shop = await openStore(server, { allowsPickup: true });
  return orderAt(server, stage, {
    shop,
    lines: [{ product: shop.products[0], qty: 4 }],
    ...options,
  });
}
const createPickup = (stage, options) => createOrder(stage, { fulfillment: 'pickup', ...options });

describe('placing', () => {
  test('needs no address, and has no fee', async () => {
    const { order } = await createPickup('placed', { customer: await signIn(server) });
    expect(order).toMatchObject({
      fulfillment: 'pickup',
      addressSnapshot: null,
      deliveryFeeCents: 0,
      totalCents: 20_000,
    });
  });

  test('is refused by a store that does not offer it', async () => {
    const error = await refusalOf(orderAt(server, 'placed', { fulfillment: 'pickup' }));
    expect(error.details.changes).toEqual([{ kind: 'no_pickup' }]);
  });

  test('is refused with a tip', async () => {
    expect(await getErrorCode(createPickup('placed', { tipCents: 500 }))).toBe('invalid_input');
  });

  test('a delivery still needs an address', async () => {
    const { customer, shop } = await createOrder('placed');
    const body = cartOf(customer, shop, { addressId: undefined });
    expect(await getErrorCode(customer.call('quoteOrder', { body }))).toBe('invalid_input');
    expect(await getErrorCode(placeOrder(customer, shop, { addressId: null }))).toBe(
      'invalid_input',
    );
  });
});

describe('an open pickup order', () => {
  test('is due when the store promised it', async () => {
    const { owner, order } = await createPickup('preparing');
    const extended = await act(owner, 'extendOrder', order, {});
    expect([order.etaAt, extended.etaAt]).toEqual([order.promisedAt, extended.promisedAt]);
  });

  test('tells its customer when to collect it', async () => {
    const { customer } = await createPickup('ready');
    expect((await getLastNotification(customer)).body).toBe('You can collect it at the store.');
  });

  test('never gets a driver', async () => {
    const driver = await onlineDriver(server);
    const { order } = await createPickup('ready');
    expect(await listOfferIds(driver)).not.toContain(order.id);
    expect(await getErrorCode(act(driver, 'claimOrder', order))).toBe('order_is_pickup');
  });

  test('outlasts the timers about drivers, and is cancelled after a day', async () => {
    const fixture = await createPickup('ready');
    await server.advance(24 * 3_600);
    expect((await getOrder(fixture)).status).toBe('ready');
    await server.advance(3_600);
    expect((await getOrder(fixture)).cancelCause).toBe('not_collected');
  });
});

describe('collected', () => {
  test('with cash, the store keeps it and owes the commission once', async () => {
    const { owner, shop, order } = await createPickup('ready');
    const [collected] = await Promise.all([1, 2].map(() => act(owner, 'markCollected', order, {})));
    expect(collected).toMatchObject({
      status: 'delivered',
      paymentStatus: 'cash_collected',
      cashCollectedCents: 20_000,
    });
    expect(await payoutsOf(shop)).toMatchObject({ balanceCents: -2_000, cashHeldCents: 0 });
  });

  test('a store that takes less cash bears the difference', async () => {
    const { owner, shop, order } = await createPickup('ready');
    await act(owner, 'markCollected', order, { cashCollectedCents: 15_000 });
    expect((await payoutsOf(shop)).balanceCents).toBe(-2_000);
  });

  test('a card is captured for the amended total', async () => {
    const fixture = await createPickup('ready', { paymentMethod: 'card' });
    const { owner, customer, shop, order } = fixture;
    await act(owner, 'amendOrder', order, { items: [{ id: order.items[0].id, qty: 3 }] });
    await act(owner, 'markCollected', order, {});
    await paymentBecomes(fixture, 'captured');
    expect(holdsOf(server, customer).at(-1).capturedAmount).toBe(15_000);
    expect((await payoutsOf(shop)).balanceCents).toBe(13_500);
  });

  test('the operator can reverse it', async () => {
    const { owner, shop, order } = await createPickup('ready');
    await act(owner, 'markCollected', order, {});
    await operator(server, 'cancel', order.code, ...REASON);
    expect(await payoutsOf(shop)).toMatchObject({
      balanceCents: 0,
      total: { orders: 1, reversedOrders: 1, salesCents: 0 },
    });
  });

  test.each([
    ['pickup', 'preparing', {}, 'not_ready_yet'],
    ['pickup', 'ready', { cashCollectedCents: 20_001 }, 'cash_over_total'],
    ['delivery', 'ready', {}, 'order_is_delivery'],
  ])('a %s order that is %s, with %o, gets %s', async (fulfillment, stage, body, expected) => {
    const { owner, order } = await createOrder(stage, { fulfillment });
    expect(await getErrorCode(act(owner, 'markCollected', order, body))).toBe(expected);
  });
});

describe('not collected', () => {
  test('after an hour it cancels, voids the card and opens a problem', async () => {
    const fixture = await createPickup('ready', { paymentMethod: 'card' });
    await server.advance(3_600);
    await act(fixture.owner, 'reportNotCollected', fixture.order);
    expect((await paymentBecomes(fixture, 'voided')).cancelCause).toBe('not_collected');
    expect(await openProblemsWith(server, fixture.order)).toEqual(['not_collected']);
  });

  test('an outage does not count towards the hour', async () => {
    const { owner, order } = await createPickup('ready');
    await server.advance(50 * 60);
    await server.advance(20 * 60, { asOutage: true });
    expect(await getErrorCode(act(owner, 'reportNotCollected', order))).toBe(
      'too_early_to_give_up',
    );
  });
});

describe('switching to pickup', () => {
  test('removes the fee, the tip and the offer', async () => {
    const driver = await onlineDriver(server);
    const { customer, owner, order } = await createOrder('preparing', { tipCents: 1_000 });
    expect(await listOfferIds(driver)).toContain(order.id);

    const switched = await act(customer, 'switchToPickup', order);

    expect(switched).toMatchObject({
      fulfillment: 'pickup',
      driverPayoutCents: 0,
      totalCents: 20_000,
    });
    expect(await listOfferIds(driver)).not.toContain(order.id);
    expect((await getLastNotification(owner)).kind).toBe('switched_to_pickup');
  });

  test('captures only the subtotal', async () => {
    const fixture = await createOrder('ready', { paymentMethod: 'card', tipCents: 1_000 });
    await act(fixture.customer, 'switchToPickup', fixture.order);
    await act(fixture.owner, 'markCollected', fixture.order, {});
    await paymentBecomes(fixture, 'captured');
    expect(holdsOf(server, fixture.customer).at(-1).capturedAmount).toBe(20_000);
  });

  test('starts the hour anew, which a repeat does not', async () => {
    const { customer, owner, order } = await createOrder('ready');
    await server.advance(40 * 60);
    const { collectBy } = await act(customer, 'switchToPickup', order);
    await server.advance(58 * 60);
    expect((await act(customer, 'switchToPickup', order)).collectBy).toBe(collectBy);
    expect(await getErrorCode(act(owner, 'reportNotCollected', order))).toBe(
      'too_early_to_give_up',
    );
  });

  test('is refused by a store that does not offer it', async () => {
    const { customer, order } = await orderAt(server, 'ready');
    expect(await getErrorCode(act(customer, 'switchToPickup', order))).toBe('pickup_not_offered');
  });

  test('is refused once a driver has the order', async () => {
    const { customer, order } = await createOrder('claimed');
    expect(await getErrorCode(act(customer, 'switchToPickup', order))).toBe('driver_found');
  });

  test('in a race with a claim, exactly one succeeds', { repeats: 3 }, async () => {
    const fixture = await createOrder('ready', { driver: await onlineDriver(server) });
    const [claim, pickup] = await Promise.allSettled([
      act(fixture.driver, 'claimOrder', fixture.order),
      act(fixture.customer, 'switchToPickup', fixture.order),
    ]);
    const { driverId, totalCents } = await getOrder(fixture);
    expect([claim.reason?.code, pickup.reason?.code, driverId, totalCents]).toBeOneOf([
      [undefined, 'driver_found', fixture.driver.id, 23_000],
      ['order_is_pickup', undefined, null, 20_000],
    ]);
  });
});
