import { listStops } from '@huacal/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { act, beside, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { NO_NEW_ACCOUNT_LIMITS, startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer({ rules: NO_NEW_ACCOUNT_LIMITS });
afterAll(() => server.close());

const { db, town } = server.ctx;
const shop = await openStore(server);

/** One order at `stage` for each of `offsets`, which places its customer's address. */
async function createOrders(driver, stage, offsets, cart = {}) {
  const fixtures = [];
  for (const offset of offsets) {
    const customer = await customerWithAddress(server, { at: beside(town.center, ...offset) });
    fixtures.push(await orderAt(server, stage, { shop, driver, customer, ...cart }));
  }
  return fixtures;
}

const NEAR = [600, 0];
const FAR = [1_400, 0];
const deliverOrder = (driver, order) =>
  act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
const assignBySql = (driver, { order }) =>
  db.run('update orders set driver_id = $1 where id = $2', [driver.id, order.id]);

describe.each([
  ['motorbike', 3],
  ['bike', 2],
])('on a %s', (vehicle, capacity) => {
  const createReadyOrders = () => createOrders(undefined, 'ready', Array(4).fill(NEAR));

  test(`simultaneous claims give ${capacity} orders`, async () => {
    const driver = await onlineDriver(server, { vehicle });
    const claims = (await createReadyOrders()).map(({ order }) => act(driver, 'claimOrder', order));

    const errorCodes = (await Promise.allSettled(claims)).flatMap(
      ({ reason }) => reason?.code ?? [],
    );

    expect(errorCodes).toEqual(Array(4 - capacity).fill('driver_busy'));
    expect(await driver.call('listOffers')).toMatchObject({ items: [], paused: 'on_delivery' });
  });

  test(`PostgreSQL refuses more than ${capacity} orders`, async () => {
    const driver = await onlineDriver(server, { vehicle });
    const updates = (await createReadyOrders()).map(fixture => assignBySql(driver, fixture));

    const results = await Promise.allSettled(updates);

    expect(results.flatMap(({ reason }) => reason?.constraint ?? [])).toEqual(
      Array(4 - capacity).fill('driver_capacity'),
    );
  });
});

test('a driver with three orders cannot switch to a bicycle', async () => {
  const driver = await onlineDriver(server);
  await createOrders(driver, 'claimed', [NEAR, NEAR, NEAR]);

  const error = await refusalOf(driver.call('updateDriver', { body: { vehicle: 'bike' } }));

  expect(error.code).toBe('driver_busy');
});

test('the nearer door comes first, though its order was claimed second', async () => {
  const driver = await onlineDriver(server);
  const [far, near] = await createOrders(driver, 'claimed', [FAR, NEAR]);

  const stops = listStops([far.order, near.order]);

  expect(stops.map(({ kind }) => kind)).toEqual(['pickup', 'pickup', 'dropoff', 'dropoff']);
  expect(stops.slice(2).map(({ order }) => order.id)).toEqual([near.order.id, far.order.id]);
});

test("an ETA counts the driver's earlier stop", async () => {
  const [far] = await createOrders(await onlineDriver(server), 'claimed', [FAR, NEAR]);

  const { etaAt } = await act(far.customer, 'getOrder', far.order);

  const delayMinutes = (Date.parse(etaAt) - Date.parse(far.order.etaAt)) / 60_000;
  expect(delayMinutes).toBeGreaterThan(2);
  expect(delayMinutes).toBeLessThanOrEqual(10);
});

test('cash that is still to collect counts towards the limit', async () => {
  const driver = await onlineDriver(server);
  await createOrders(driver, 'claimed', [NEAR], { subtotalCents: 200_000 });
  const [{ order }] = await createOrders(driver, 'ready', [NEAR], { subtotalCents: 100_001 });

  expect((await refusalOf(act(driver, 'claimOrder', order))).code).toBe('cash_limit_reached');
});

describe('with two bags picked up', () => {
  async function pickUpTwoOrders() {
    const driver = await onlineDriver(server, { at: town.center });
    const [first, second] = await createOrders(driver, 'claimed', [NEAR, FAR]);
    await act(driver, 'pickUpOrder', first.order);
    await act(driver, 'pickUpOrder', second.order);
    return { driver, first, second };
  }
  const readRoute = ({ customer, order }) => act(customer, 'getOrderRoute', order);
  const NO_LINE = { line: [], meters: 0, seconds: 0 };

  test('only the customer of the next drop-off gets a line', async () => {
    const { first, second } = await pickUpTwoOrders();

    expect((await readRoute(first)).line).not.toEqual([]);
    expect(await readRoute(second)).toMatchObject({ ...NO_LINE, stopsBefore: 1, driver: {} });
  });

  test("a position is withheld within 300 m of another customer's address", async () => {
    const { driver, first, second } = await pickUpTwoOrders();
    const phone = await second.customer.connect();

    await driver.moveTo(beside(first.customer.address, -610));
    await driver.moveTo(beside(first.customer.address, -290));

    await phone.waitFor('order:position', route => route.driver === null);
    expect(phone.received('order:position').map(route => route.driver !== null)).toEqual([
      true,
      false,
    ]);
    expect((await readRoute(first)).driver).not.toBeNull();
  });

  test('an ETA behind another stop is in whole minutes, so it measures no distance', async () => {
    const { second } = await pickUpTwoOrders();

    expect((await readRoute(second)).etaAt).toMatch(/:00\.000Z$/);
  });

  test('the address of a delivered order stays hidden until the driver has left it', async () => {
    const { driver, first, second } = await pickUpTwoOrders();
    await driver.moveTo(first.customer.address);
    await deliverOrder(driver, first.order);
    expect(await readRoute(second)).toMatchObject({ ...NO_LINE, driver: null });

    await driver.moveTo(beside(first.customer.address, 610));

    expect((await readRoute(second)).line).not.toEqual([]);
  });
});

test('two orders of one customer hide nothing from each other', async () => {
  const { driver, customer } = await orderAt(server, 'claimed', { shop });
  const { order } = await orderAt(server, 'picked_up', { shop, driver, customer });

  await driver.moveTo(beside(customer.address, 200));

  const route = await act(customer, 'getOrderRoute', order);
  expect(route.driver).not.toBeNull();
  expect(route.stopsBefore).toBeUndefined();
});

test('a driver whose order is over 10 minutes behind its plan gets no further one', async () => {
  const { driver } = await orderAt(server, 'picked_up', { shop });
  await server.advance(20 * 60);
  await driver.moveTo();
  const { order } = await orderAt(server, 'ready', { shop });

  expect(await driver.call('listOffers')).toMatchObject({ items: [], paused: null });
  expect((await refusalOf(act(driver, 'claimOrder', order))).code).toBe('order_off_route');
});
