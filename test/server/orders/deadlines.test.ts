import { problemsOf } from '@huacal/server/problems/settle';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { eventually, refusalOf } from '../../support/client';
import { act, customerWithAddress, orderAt, placeOrder, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const wait = minutes => server.advance(minutes * 60);
const now = ({ customer, order }) => act(customer, 'getOrder', order);
const problemKindsOf = async ({ order }) =>
  (await problemsOf(server.ctx.db, order.id)).map(({ kind }) => kind);

async function expectCancelledAfter(minutes, scene, cause) {
  await wait(minutes - 0.5);
  expect((await now(scene)).cancelledAt).toBeNull();
  await wait(0.5);
  expect(await now(scene)).toMatchObject({ status: 'cancelled', cancelCause: cause });
  expect(await problemKindsOf(scene)).toEqual(cause === 'timeout' ? [] : [cause]);
}

test('acceptance 11: ten minutes with no answer cancel the order and void its hold', async () => {
  const scene = await orderAt(server, 'placed', { paymentMethod: 'card' });
  const phone = await scene.customer.connect();
  await expectCancelledAfter(10, scene, 'timeout');

  await phone.waitFor('notice', ({ kind }) => kind === 'order_timed_out');
  await phone.waitFor('order:changed', ({ paymentStatus }) => paymentStatus === 'voided');
  expect(server.cards.payments().at(-1).status).toBe('cancelled');
});

test('the deadline survives a restart, and a late accept does not beat it', async () => {
  const scene = await orderAt(server, 'placed');
  await server.stop();
  server.clock.advance(600);
  await server.start();

  const accepting = act(scene.owner, 'acceptOrder', scene.order, { prepMinutes: 10 });
  expect((await refusalOf(accepting)).code).toBe('order_cancelled');
  await eventually(async () => (await now(scene)).cancelCause === 'timeout');
});

test('two timeouts in a row close the store, and an answer between them does not', async () => {
  const { shop, owner, customer } = await orderAt(server, 'placed');
  const kitchen = await owner.connect();
  async function missAnother() {
    await placeOrder(customer, shop);
    await wait(10);
    return owner.call('getOwnStore');
  }
  await wait(10);
  await act(owner, 'rejectOrder', await placeOrder(customer, shop), { reason: 'Sin gas' });

  expect(await missAnother()).toMatchObject({ isOpen: true });
  expect(await missAnother()).toMatchObject({ isOpen: false, closedByTimeouts: true });
  await kitchen.waitFor('notice', ({ kind }) => kind === 'store_closed');
  await kitchen.waitFor('store:changed');

  await owner.call('updateStore', { params: shop.params, body: { isOpen: true } });
  expect(await missAnother()).toMatchObject({ isOpen: true });
});

test('a driver silent for ten minutes is released before pickup, and not after it', async () => {
  const [silent, moving] = [await orderAt(server, 'claimed'), await orderAt(server, 'claimed')];
  const carrying = await orderAt(server, 'picked_up');
  await wait(9);
  await moving.driver.moveTo();
  expect((await now(silent)).driverId).toBe(silent.driver.id);
  await wait(1);

  expect(await now(silent)).toMatchObject({ status: 'ready', driverId: null });
  expect((await now(moving)).driverId).toBe(moving.driver.id);
  expect((await now(carrying)).driverId).toBe(carrying.driver.id);
});

test('an order still preparing an hour past its promise is cancelled', async () => {
  await expectCancelledAfter(20 + 60, await orderAt(server, 'preparing'), 'preparing_too_long');
});

test('an order ready for 45 minutes with no driver is cancelled', async () => {
  await expectCancelledAfter(45, await orderAt(server, 'ready'), 'no_driver');
});

test('a release restarts the 45 minutes without a driver', async () => {
  const claimed = await orderAt(server, 'claimed');
  await wait(5);
  await act(claimed.driver, 'releaseOrder', claimed.order);

  await expectCancelledAfter(45, claimed, 'no_driver');
});

test('an hour late on the road opens one problem, though the driver keeps reporting', async () => {
  const scene = await orderAt(server, 'picked_up');
  await wait(59);
  await scene.driver.moveTo();
  expect(await problemKindsOf(scene)).toEqual([]);
  await wait(15);
  await wait(1);
  expect(await problemKindsOf(scene)).toEqual(['late_on_road']);
  expect(await now(scene)).toMatchObject({ status: 'picked_up', hasOpenProblem: true });
});

test('a ready order that its driver has not picked up after 45 minutes opens one problem', async () => {
  const claimed = await orderAt(server, 'claimed');
  // A position every 5 minutes keeps the driver from being released as silent.
  async function advanceWithPositions(minutes) {
    for (let elapsed = 0; elapsed < minutes; elapsed += 5) {
      await claimed.driver.moveTo();
      await wait(5);
    }
  }

  await advanceWithPositions(40);
  expect(await problemKindsOf(claimed)).toEqual([]);
  await advanceWithPositions(10);
  expect(await problemKindsOf(claimed)).toEqual(['not_picked_up']);
});

test('accept races the timeout 200 times, and the hold always matches the outcome', async () => {
  const race = await startTestServer({
    rules: { timeoutsToClose: 1_000, latePreparingMinutes: 1e5 },
  });
  onTestFinished(() => race.close());
  const shop = await openStore(race);
  const raced = [];

  for (let round = 0; round < 20; round++) {
    const customer = await customerWithAddress(race);
    await saveCard(customer);
    const orders = await Promise.all(
      Array.from({ length: 10 }, (_, place) =>
        placeOrder(customer, shop, { paymentMethod: 'card', tipCents: round * 10 + place }),
      ),
    );
    await shop.owner.call('getMe');
    const accepts = orders.map(order => act(shop.owner, 'acceptOrder', order, { prepMinutes: 20 }));
    // The deadline passes before any accept has begun, or while they are under way.
    await (round % 4 && Promise.any(accepts));
    const [tries] = await Promise.all([Promise.allSettled(accepts), race.advance(600)]);
    raced.push(...orders.map((order, place) => ({ order, won: Boolean(tries[place].value) })));
  }
  await race.runJobs();
  const lost = raced.filter(({ won }) => !won);
  const voids = () => race.cards.payments().filter(({ status }) => status === 'cancelled');
  await eventually(() => voids().length >= lost.length);
  await race.runJobs();

  const outcomes = new Set();
  for (const { order, won } of raced) {
    const { status, paymentStatus } = await act(shop.owner, 'getOrder', order);
    const holds = race.cards.payments().filter(({ amount }) => amount === order.totalCents);
    outcomes.add([won, status, paymentStatus, ...holds.map(hold => hold.status)].join());
  }
  expect([...outcomes].sort()).toEqual([
    'false,cancelled,voided,cancelled',
    'true,preparing,authorized,requires_capture',
  ]);
}, 180_000);
