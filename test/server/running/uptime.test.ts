import { connectOrExplain } from '@huacal/server/core/migrate';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../dev/server';
import { handOver } from '../../support/money';
import { acknowledgeAll, textsTo } from '../../support/notices';
import { act, customerWithAddress, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const serveMinutes = minutes => server.advance(minutes * 60);
const loseMinutes = minutes => server.advance(minutes * 60, { asOutage: true });
const getOrder = ({ customer, order }) => act(customer, 'getOrder', order);
const getMinutesLeft = deadline => (Date.parse(deadline) - server.clock.now()) / 60_000;

async function createUnansweredDoor(target, options) {
  const fixture = await orderAt(target, 'picked_up', options);
  await fixture.driver.moveTo(fixture.customer.address);
  await act(fixture.driver, 'reportNobodyAtDoor', fixture.order);
  return fixture;
}

/** Ten stores, each with two unanswered orders and a third under one of the other timers. */
async function startBusyTown() {
  const town = await startTestServer();
  onTestFinished(() => town.close());
  async function addStoreWithOrders(stage) {
    const parties = { shop: await openStore(town), customer: await customerWithAddress(town) };
    await orderAt(town, 'placed', parties);
    await orderAt(town, 'placed', parties);
    await (stage === 'at_door'
      ? createUnansweredDoor(town, parties)
      : orderAt(town, stage, parties));
  }
  const stages = ['preparing', 'ready', 'claimed', 'picked_up', 'at_door'];
  await Promise.all([...stages, ...stages].map(addStoreWithOrders));
  return town;
}

const countPenalties = town =>
  town.ctx.db.one(
    `select (select count(*) from stores where not is_open) as closed_stores,
       (select count(*) from order_history where move = 'release') as released_drivers,
       (select count(*) from orders where cancel_cause = 'timeout') as timed_out_orders,
       (select count(*) from orders where cancel_cause <> 'timeout') as cancelled_orders,
       (select count(*) from problems) as problems`,
  );

test.each([12, 120])('an outage of %i minutes ends only the unanswered orders', async minutes => {
  const town = await startBusyTown();

  await fetch(`${town.url}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceSeconds: minutes * 60, asOutage: true }),
  });
  await town.advance(5 * 60);

  expect(await countPenalties(town)).toEqual({
    timedOutOrders: 20,
    closedStores: 0,
    releasedDrivers: 0,
    cancelledOrders: 0,
    problems: 0,
  });
  expect(textsTo(town, town.ctx.operator.phone)).toEqual([]);
});

test('a timer adds up the uptime around several outages', async () => {
  const claimed = await orderAt(server, 'claimed');
  for (const outageMinutes of [30, 2, 600]) {
    await serveMinutes(3);
    await loseMinutes(outageMinutes);
  }
  expect((await getOrder(claimed)).driverId).toBe(claimed.driver.id);

  await serveMinutes(1.1);

  expect((await getOrder(claimed)).driverId).toBeNull();
});

test('the door countdown resumes where the outage stopped it, on open apps too', async () => {
  const door = await createUnansweredDoor(server);
  const app = await door.customer.connect();
  await serveMinutes(4);

  await loseMinutes(12);

  const { doorDeadlineAt } = await app.waitFor('order:changed');
  expect(getMinutesLeft(doorDeadlineAt)).toBeCloseTo(6, 0);
  await serveMinutes(55);
  expect((await getOrder(door)).cancelCause).toBeNull();
  await serveMinutes(1);
  expect((await getOrder(door)).cancelCause).toBe('nobody_at_door');
});

test('two servers that start after an outage postpone the door deadline once', async () => {
  const door = await createUnansweredDoor(server);
  const client = await connectOrExplain(server.databaseUrl);
  onTestFinished(() => client.end());
  await server.stop();
  server.clock.advance(12 * 60);
  await client.query(`update heartbeat set received_at = received_at - interval '12 minutes'`);

  const [secondServer] = await Promise.all([startDevServer(server.options), server.start()]);
  onTestFinished(() => secondServer.close());

  expect(getMinutesLeft((await getOrder(door)).doorDeadlineAt)).toBeCloseTo(10, 0);
});

test('time counts while one of two servers is down', async () => {
  const claimed = await orderAt(server, 'claimed');
  const secondServer = await startDevServer(server.options);
  onTestFinished(() => secondServer.close());
  await server.stop();
  await secondServer.advance(9 * 60);
  await server.start();

  await serveMinutes(1);

  expect((await getOrder(claimed)).driverId).toBeNull();
});

test('a store has a day of uptime to answer a handover', async () => {
  const { driver, shop } = await orderAt(server, 'delivered');
  const { id } = await handOver(driver, shop, 5000);
  const listProblems = () =>
    server.ctx.db.rows('select kind from problems where handover_id = $1', [id]);

  await loseMinutes(25 * 60);
  await serveMinutes(23 * 60);
  expect(await listProblems()).toEqual([]);

  await serveMinutes(61);
  expect(await listProblems()).toEqual([{ kind: 'handover_unanswered' }]);
});

test('orders placed after an outage count towards closing the store', async () => {
  await loseMinutes(12);
  const { shop, customer, owner } = await orderAt(server, 'placed');
  await placeOrder(customer, shop);

  await serveMinutes(10);

  expect((await owner.call('getOwnStore')).isOpen).toBe(false);
});

test('timeouts do not close a store that has answered another order meanwhile', async () => {
  const { shop, customer, owner, order } = await orderAt(server, 'placed');
  await serveMinutes(5);
  await placeOrder(customer, shop);
  await placeOrder(customer, shop);
  await act(owner, 'acceptOrder', order, { prepMinutes: 20 });

  await serveMinutes(10);

  expect((await owner.call('getOwnStore')).isOpen).toBe(true);
});

test('a store closed for timeouts gets one SMS, even if its app acknowledges', async () => {
  const { shop, customer, owner } = await orderAt(server, 'placed');
  await placeOrder(customer, shop);

  await serveMinutes(10);
  await acknowledgeAll(owner);
  await serveMinutes(2);

  expect(textsTo(server, owner.phone).filter(text => text.includes('closed'))).toEqual([
    'Huacal: We closed your store. Orders went unanswered. Open it when you are ready.',
  ]);
});
