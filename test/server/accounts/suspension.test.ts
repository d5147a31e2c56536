import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { earningsOf, handOver, payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const REASON = ['--reason', 'Quejas'];

test('a suspended driver finishes the order in hand and hands its cash over', async () => {
  const { driver, shop, order } = await orderAt(server, 'claimed');
  await operator(server, 'suspend-driver', driver.id, ...REASON);

  await act(driver, 'pickUpOrder', order);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await handOver(driver, shop, order.subtotalCents);

  expect(await earningsOf(driver)).toMatchObject({ todayCents: 3000, cashHeldCents: 0 });
});

test('a suspended driver cannot claim a new order', async () => {
  const { driver } = await orderAt(server, 'claimed');
  const { order } = await orderAt(server, 'ready');

  await operator(server, 'suspend-driver', driver.id, ...REASON);

  expect(await driver.call('getDriver')).toMatchObject({ approved: false, online: false });
  expect((await refusalOf(act(driver, 'claimOrder', order))).code).toBe('driver_not_approved');
});

test('a driver whose account is suspended loses an order that is still at the store', async () => {
  const { customer, driver, order } = await orderAt(server, 'claimed');

  await operator(server, 'suspend', driver.id, ...REASON);

  expect(await act(customer, 'getOrder', order)).toMatchObject({ status: 'ready', driver: null });
});

test('a suspended store finishes an open order and reads its payouts', async () => {
  const { owner, shop, order } = await orderAt(server, 'placed');
  await operator(server, 'suspend-store', shop.store.id, ...REASON);

  await act(owner, 'acceptOrder', order, { prepMinutes: 10 });

  expect((await act(owner, 'readyOrder', order)).status).toBe('ready');
  expect((await payoutsOf(shop)).balanceCents).toBe(0);
});

test('a suspended store gets no new order', async () => {
  const { customer, shop } = await orderAt(server, 'placed');

  await operator(server, 'suspend-store', shop.store.id, ...REASON);

  expect((await refusalOf(placeOrder(customer, shop))).code).toBe('cart_changed');
});
