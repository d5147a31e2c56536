import { canTransition, isLegalPath } from '@huacal/contract';
import { cancelAsOperator, historyOf } from '@huacal/server/fulfillment/operator';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { act, customerWithAddress, onlineDriver, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer({ rules: { cancellationsPerHour: 100 } });
afterAll(() => server.close());

const codeOf = async pending => (await refusalOf(pending)).code;
const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 60_000;
const pathOf = async order =>
  (await historyOf(server.ctx.db, order.id)).flatMap(entry => entry.status ?? []);
const abort = order =>
  server.ctx.db.transaction(tx => cancelAsOperator(server.ctx, tx, order.id, 'Lluvia'));

test('each step reaches the customer in order, with one notice, however often it is sent', async () => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const driver = await onlineDriver(server);
  const phone = await customer.connect();
  for (const [person, route, body] of [
    [owner, 'acceptOrder', { prepMinutes: 20 }],
    [owner, 'extendOrder', { fromPrepMinutes: 20 }],
    [driver, 'claimOrder'],
    [owner, 'readyOrder'],
    [driver, 'pickUpOrder'],
    [driver, 'deliverOrder', { cashCollectedCents: order.totalCents }],
  ]) {
    const [first, second] = await Promise.all([1, 2].map(() => act(person, route, order, body)));
    expect(second).toEqual(first);
  }
  await phone.waitFor('order:changed', ({ status }) => status === 'delivered');

  const versions = new Set(phone.received('order:changed').map(({ version }) => version));
  expect([...versions]).toEqual([2, 3, 4, 5, 6, 7]);
  expect(phone.received('notice').map(({ kind }) => kind)).toEqual([
    'order_accepted',
    'order_delayed',
    'driver_assigned',
    'order_ready',
    'order_picked_up',
    'order_delivered',
  ]);
  expect((await pathOf(order)).join()).toBe('placed,accepted,preparing,ready,picked_up,delivered');
  expect(await act(customer, 'getOrder', order)).toMatchObject({
    paymentStatus: 'cash_collected',
    prepMinutes: 30,
    driver: { name: 'Beto Ramírez', vehicle: 'motorbike' },
  });
});

test('acceptance 6: accepting sets the promise and the ETA, and extra time moves both', async () => {
  const { owner, order } = await orderAt(server, 'preparing');
  expect(order.preparingAt).toBe(order.acceptedAt);
  expect(minutesBetween(order.acceptedAt, order.promisedAt)).toBeCloseTo(20, 1);
  const rideMinutes = minutesBetween(order.promisedAt, order.etaAt);
  expect(rideMinutes).toBeGreaterThan(1);

  const later = await act(owner, 'extendOrder', order, {});
  expect(minutesBetween(order.promisedAt, later.promisedAt)).toBe(10);
  expect(minutesBetween(order.etaAt, later.etaAt)).toBeCloseTo(10, 1);

  const ready = await act(owner, 'readyOrder', order);
  expect(minutesBetween(ready.readyAt, ready.etaAt)).toBeCloseTo(rideMinutes, 1);
});

test('extra time runs out at three hours', async () => {
  const { owner, order } = await orderAt(server, 'preparing');
  for (let minutes = 20; minutes < 180; minutes += 10) {
    await act(owner, 'extendOrder', order, {});
  }
  expect(await codeOf(act(owner, 'extendOrder', order, {}))).toBe('prep_too_long');
});

test('a customer cancels only while the order is placed', async () => {
  const placed = await orderAt(server, 'placed');
  expect(await act(placed.customer, 'cancelOrder', placed.order)).toMatchObject({
    status: 'cancelled',
    cancelCause: 'customer',
    paymentStatus: 'voided',
  });
  expect(await codeOf(act(placed.owner, 'acceptOrder', placed.order, { prepMinutes: 5 }))).toBe(
    'order_cancelled',
  );

  const { customer, order } = await orderAt(server, 'preparing');
  expect(await codeOf(act(customer, 'cancelOrder', order))).toBe('too_late_to_cancel');
});

test('a rejection needs a reason, which the customer reads', async () => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  expect(await codeOf(act(owner, 'rejectOrder', order, { reason: ' ' }))).toBe('invalid_input');
  await act(owner, 'rejectOrder', order, { reason: 'Se acabó el pastor' });
  expect(await act(customer, 'getOrder', order)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Se acabó el pastor',
  });
});

test("nobody makes another role's move, and a stranger finds no order", async () => {
  const { customer, owner, driver, order } = await orderAt(server, 'claimed');
  const stranger = await signIn(server);
  expect(await codeOf(act(customer, 'readyOrder', order))).toBe('forbidden');
  expect(await codeOf(act(owner, 'pickUpOrder', order))).toBe('forbidden');
  expect(await codeOf(act(driver, 'cancelOrder', order))).toBe('forbidden');
  for (const route of ['getOrder', 'getOrderRoute', 'pickUpOrder', 'releaseOrder', 'cancelOrder']) {
    expect(await codeOf(act(stranger, route, order))).toBe('not_found');
  }
});

test('the driver sees the address only while the order is open', async () => {
  const { driver, order } = await orderAt(server, 'picked_up');
  expect(order.addressSnapshot).toMatchObject({ reference: 'Portón verde' });
  const body = { cashCollectedCents: order.totalCents };
  expect((await act(driver, 'deliverOrder', order, body)).addressSnapshot).toBeNull();
});

test('a delivered order is rated once, and the rating counts for the store', async () => {
  const early = await orderAt(server, 'ready');
  expect(await codeOf(act(early.customer, 'rateOrder', early.order, { stars: 1 }))).toBe(
    'order_moved_on',
  );

  const { customer, owner, order } = await orderAt(server, 'delivered');
  await Promise.all([1, 2].map(() => act(customer, 'rateOrder', order, { stars: 4 })));
  expect(await codeOf(act(customer, 'rateOrder', order, { stars: 1 }))).toBe('already_rated');
  expect((await owner.call('getOwnStore')).rating).toEqual({ average: 4, count: 1 });
});

test.each(['placed', 'preparing', 'claimed', 'picked_up'])(
  'the operator cancels an order that is %s',
  async stage => {
    const { customer, order } = await orderAt(server, stage);
    await abort(order);
    expect(await act(customer, 'getOrder', order)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'operator',
      cancelReason: 'Lluvia',
      paymentStatus: 'voided',
    });
  },
);

test('lists are by role and state, and pages neither skip nor repeat', async () => {
  const [customer, shop] = [await customerWithAddress(server), await openStore(server)];
  const past = [];
  for (let count = 0; count < 32; count++) {
    past.unshift((await act(customer, 'cancelOrder', await placeOrder(customer, shop))).id);
  }
  const list = (person, query) => person.call('listOrders', { query });
  const first = await list(shop.owner, { role: 'store', state: 'past' });
  const open = await placeOrder(customer, shop);
  const second = await list(shop.owner, { role: 'store', state: 'past', cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(past);
  expect(second.nextCursor).toBeUndefined();
  expect((await list(customer, { state: 'open' })).items).toEqual([open]);
  expect((await list(shop.owner, {})).items[0].id).toBe(open.id);
  expect((await list(shop.owner, { role: 'customer' })).items).toEqual([]);
});

test('in any sequence of calls, an order changes exactly when the table allows it', async () => {
  const [shop, customer] = [await openStore(server), await customerWithAddress(server)];
  const driver = await onlineDriver(server);
  const people = { store: shop.owner, customer, driver };
  const onward = fc.constantFrom(
    ['store', 'accept', 'acceptOrder', { prepMinutes: 5 }],
    ['store', 'ready', 'readyOrder'],
    ['driver', 'claim', 'claimOrder'],
    ['driver', 'pickup', 'pickUpOrder'],
    ['driver', 'deliver', 'deliverOrder', { cashCollectedCents: 13_000 }],
  );
  const aside = fc.constantFrom(
    ['store', 'reject', 'rejectOrder', { reason: 'No hay' }],
    ['store', 'extend', 'extendOrder', {}],
    ['customer', 'cancel', 'cancelOrder'],
    ['driver', 'release', 'releaseOrder'],
  );
  const call = fc.oneof({ arbitrary: onward, weight: 5 }, aside);
  const ends = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(call, { minLength: 24, maxLength: 24 }), async calls => {
      let order = await placeOrder(customer, shop);
      await driver.moveTo();
      for (const [actor, move, route, body] of calls) {
        const { version } = order;
        const isAllowed = canTransition(order, actor, move);
        await act(people[actor], route, order, body).catch(refusal =>
          expect(refusal.status).toBeLessThan(500),
        );
        order = await act(customer, 'getOrder', order);
        expect(order.version).toBe(version + Number(isAllowed));
      }
      expect(isLegalPath(await pathOf(order))).toBe(true);
      ends.add(order.status);
      if (canTransition(order, 'admin', 'abort')) {
        await abort(order);
      }
      // An open return would take one of the driver's places in the next run.
      if (order.status === 'picked_up') {
        await act(shop.owner, 'confirmReturn', order);
      }
    }),
    { seed: 3, numRuns: 20 },
  );
  expect([...ends]).toEqual(expect.arrayContaining(['delivered', 'rejected', 'cancelled']));
});
