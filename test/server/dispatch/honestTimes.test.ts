import { getRecentForecast } from '@huacal/server/dispatch/forecasts';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import {
  act,
  beside,
  cartOf,
  customerWithAddress,
  onlineDriver,
  orderAt,
} from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';
import { resetDispatch } from './support';

const server = await startTestServer();
afterEach(() => resetDispatch(server));
afterAll(() => server.close());

const { center } = server.ctx.town;
const shop = await openStore(server);
const shopper = await customerWithAddress(server);
const query = { lat: shopper.address.lat, lng: shopper.address.lng };

const readListedStore = async () => (await shopper.call('listStores', { query })).items[0];

async function expectAvailability(driverAvailability) {
  const replies = [
    await readListedStore(),
    await shopper.call('getStore', { params: shop.params, query }),
    await shopper.call('quoteOrder', { body: cartOf(shopper, shop) }),
  ];
  expect(replies).toMatchObject(Array(3).fill({ driverAvailability }));
}

async function acceptOrders(count) {
  const orders = [];
  while (orders.length < count) {
    orders.push((await orderAt(server, 'preparing', { shop })).order);
  }
  return orders;
}

const getPromisedMinutes = order =>
  (Date.parse(order.etaAt) - Date.parse(order.acceptedAt)) / 60_000;

test('Home, the store and the quote say when no driver is in reach', async () => {
  await onlineDriver(server, { at: beside(center, 5_100) });

  await expectAvailability('none');
});

test('a driver who goes online is counted at once', async () => {
  await expectAvailability('none');

  await onlineDriver(server);

  await expectAvailability('available');
});

test('a driver with a stale position is not counted', async () => {
  await onlineDriver(server);

  await server.advance(121);

  await expectAvailability('none');
});

test("a queue makes the drivers busy, and lengthens Home's time", async () => {
  await onlineDriver(server);
  const { etaMinutes } = await readListedStore();

  await acceptOrders(6);

  await expectAvailability('busy');
  expect((await readListedStore()).etaMinutes).toBeGreaterThanOrEqual(etaMinutes + 20);
});

test('concurrent requests share one forecast', async () => {
  await onlineDriver(server);

  const [first, second] = await Promise.all([server.ctx, server.ctx].map(getRecentForecast));

  expect(first).toBe(second);
});

test("with a large fleet, a request reads the job's forecast and makes none", async () => {
  await Promise.all(Array.from({ length: 21 }, () => onlineDriver(server)));
  await server.runJobs();
  server.ctx.clock.advance(20);
  const db = { one: vi.fn() };

  const forecast = await getRecentForecast({ ...server.ctx, db });

  expect(forecast.getSize()).toBe(21);
  expect(db.one).not.toHaveBeenCalled();
});

test('an order that must wait for a third trip is promised later than the first', async () => {
  await onlineDriver(server);

  const minutes = (await acceptOrders(7)).map(getPromisedMinutes);

  expect(minutes[0]).toBeLessThan(30);
  expect(minutes[6]).toBeGreaterThan(minutes[0] + 20);
});

test('with no driver in reach, the ETA is a lower bound until one appears', async () => {
  const { customer, order } = await orderAt(server, 'preparing', { shop });
  expect(order).toMatchObject({ isEtaEarliest: true, etaAt: expect.any(String) });

  await onlineDriver(server);
  await server.runJobs();

  expect((await act(customer, 'getOrder', order)).isEtaEarliest).toBe(false);
});

test('the ETA of a waiting order moves on, and the time promised at accept stays', async () => {
  const { customer, order } = await orderAt(server, 'ready', { shop });
  const phone = await customer.connect();

  await server.advance(40 * 60);

  const { etaAt, etaAtAccept } = await phone.waitFor('order:changed');
  expect(Date.parse(etaAt)).toBeGreaterThan(server.ctx.clock.now().getTime());
  expect(etaAtAccept).toBe(order.etaAtAccept);
});

test('a stale position gives no ETA', async () => {
  const { customer, order } = await orderAt(server, 'picked_up', { shop });

  await server.advance(121);

  expect((await act(customer, 'getOrderRoute', order)).etaAt).toBeNull();
});

/** Reports one position a minute, each `getNorthMeters(minute)` from the town's centre. */
async function rideForMinutes({ driver, customer, order }, minutes, getNorthMeters) {
  for (let minute = 0; minute <= minutes; minute++) {
    await server.advance(60);
    await driver.moveTo(beside(center, getNorthMeters(minute)));
  }
  return act(customer, 'getOrderRoute', order);
}

test('a driver who stands still gives no ETA, whatever the GPS noise', async () => {
  const fixture = await orderAt(server, 'picked_up', { shop });

  const route = await rideForMinutes(fixture, 6, minute => (minute % 2) * 30);

  expect(route).toMatchObject({ etaAt: null, stoppedSince: expect.any(String) });
});

test('a slow driver is not taken for one who stands still', async () => {
  const fixture = await orderAt(server, 'picked_up', { shop });

  expect((await rideForMinutes(fixture, 6, minute => minute * 30)).etaAt).not.toBeNull();
});

test('a driver who waits for the food is not taken for one who stands still', async () => {
  const fixture = await orderAt(server, 'preparing', { shop, driver: await onlineDriver(server) });
  await act(fixture.driver, 'claimOrder', fixture.order);

  expect((await rideForMinutes(fixture, 6, () => 0)).etaAt).not.toBeNull();
});
