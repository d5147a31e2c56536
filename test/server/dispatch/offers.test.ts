import { afterAll, afterEach, expect, test } from 'vitest';
import { act, beside, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';
import { countNotifications, resetDispatch } from './support';

// Long enough that a recommendation expires only when a test moves the clock.
const RECOMMENDATION_SECONDS = 60;

const server = await startTestServer({ rules: { recommendationSeconds: RECOMMENDATION_SECONDS } });
afterEach(() => resetDispatch(server));
afterAll(() => server.close());

const { center } = server.ctx.town;
const shop = await openStore(server);
const listOffers = async driver => (await driver.call('listOffers')).items;
const createDriver = meters => onlineDriver(server, { at: beside(center, meters) });

async function countAfterJobs(drivers, kind = 'offer_nearby') {
  await server.runJobs();
  return Promise.all(drivers.map(driver => countNotifications(server, driver, kind)));
}

test('an offer says what the load is', async () => {
  const driver = await onlineDriver(server);
  const [tacos, water] = shop.products;
  await orderAt(server, 'ready', { shop, lines: [{ product: tacos }, { product: water, qty: 4 }] });

  expect(await listOffers(driver)).toMatchObject([
    {
      itemCount: 5,
      largestLines: [
        { name: water.name, qty: 4 },
        { name: tacos.name, qty: 1 },
      ],
    },
  ]);
});

test("a pharmacy's offer names no product", async () => {
  const driver = await onlineDriver(server);
  await orderAt(server, 'ready', { shop: await openStore(server, { category: 'pharmacy' }) });

  expect(await listOffers(driver)).toMatchObject([{ itemCount: 2, largestLines: [] }]);
});

test('a ready order ranks above a nearer one that is still cooking', async () => {
  const driver = await createDriver(0);
  const cooking = await orderAt(server, 'preparing', { shop });
  const ready = await orderAt(server, 'ready', {
    shop: await openStore(server, beside(center, 900)),
  });
  await server.runJobs();

  expect(await listOffers(driver)).toMatchObject([
    { id: ready.order.id, isRecommended: true },
    { id: cooking.order.id, isRecommended: false },
  ]);
});

test('the best driver is notified first, and the next one if the order stays unclaimed', async () => {
  const drivers = [await createDriver(200), await createDriver(1_500)];
  await orderAt(server, 'ready', { shop });
  expect(await countAfterJobs(drivers)).toEqual([1, 0]);

  await server.advance(RECOMMENDATION_SECONDS);

  expect(await countAfterJobs(drivers)).toEqual([1, 1]);
});

test('a driver can take an offer that is recommended to another', async () => {
  await createDriver(200);
  const other = await createDriver(1_500);
  const { order } = await orderAt(server, 'ready', { shop });
  await server.runJobs();

  expect(await listOffers(other)).toMatchObject([{ id: order.id, isRecommended: false }]);
  expect((await act(other, 'claimOrder', order)).driverId).toBe(other.id);
});

test('a released order is not recommended to the driver who released it', async () => {
  const drivers = [await createDriver(0), await createDriver(1_500)];
  const { owner, order } = await orderAt(server, 'preparing', { shop });
  await act(drivers[0], 'claimOrder', order);
  await act(owner, 'readyOrder', order);

  await act(drivers[0], 'releaseOrder', order);

  expect(await countAfterJobs(drivers)).toEqual([0, 1]);
});

test('the event of a new offer carries what the list would', async () => {
  const driver = await onlineDriver(server);
  const phone = await driver.connect();

  await orderAt(server, 'preparing', { shop });

  const { offer } = await phone.waitFor('offers:changed');
  expect(await listOffers(driver)).toEqual([{ ...offer, rank: expect.any(Number) }]);
});

test('a claim tells the other drivers which offer went', async () => {
  const phone = await (await onlineDriver(server)).connect();

  const { order } = await orderAt(server, 'claimed', { shop });

  const event = await phone.waitFor('offers:changed', ({ offer }) => !offer);
  expect(event).toEqual({ removedId: order.id, isTaken: true });
});

async function createOfflineDriver(notifications) {
  const driver = await onlineDriver(server);
  await driver.call('updateDriver', { body: { online: false } });
  await driver.call('updateMe', { body: { notifications } });
  return driver;
}

test('an offline driver hears once of waiting orders, and only after opting in', async () => {
  const drivers = [
    await createOfflineDriver({ waitingOrders: true }),
    await createOfflineDriver({}),
  ];
  await orderAt(server, 'ready', { shop });

  await server.advance(10 * 60);

  expect(await countAfterJobs(drivers, 'orders_waiting')).toEqual([1, 0]);
});

test('an offline driver hears nothing while an online one is free', async () => {
  const driver = await createOfflineDriver({ waitingOrders: true });
  await onlineDriver(server);

  await orderAt(server, 'ready', { shop });

  expect(await countAfterJobs([driver], 'orders_waiting')).toEqual([0]);
});
