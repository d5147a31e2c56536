import { randomUUID } from 'node:crypto';
import { createLog } from '@huacal/server/core/log';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer } from '../../dev/server';
import { eventually } from '../support/client';
import { cuttableProxy } from '../support/cuttableProxy';
import { act, beside, customerWithAddress, onlineDriver, placeOrder } from '../support/orders';
import { startRedis } from '../support/redis';
import { startTestServer } from '../support/server';
import { openStore } from '../support/stores';

let redis, link, one, other;
beforeAll(async () => {
  redis = await startRedis();
  link = await cuttableProxy(redis.url);
  one = await startTestServer({ redisUrl: link.url, log: createLog('error') });
  other = await startDevServer({ ...one.options, redisUrl: redis.url });
});
afterAll(async () => {
  await other.close();
  await one.close();
  await link.close();
  await redis.stop();
});

const hears = (app, order, status) =>
  app.waitFor('order:changed', changed => changed.id === order.id && changed.status === status);

test('an order runs with its three parties spread over two servers', async () => {
  const [customer, shop, driver] = [
    await customerWithAddress(one),
    await openStore(other),
    await onlineDriver(other),
  ];
  const [atHome, kitchen, onTheRoad] = await Promise.all(
    [customer, shop.owner, driver].map(person => person.connect()),
  );

  const order = await placeOrder(customer, shop);
  await hears(kitchen, order, 'placed');
  shop.owner.connection.url = one.url;
  await act(shop.owner, 'acceptOrder', order, { prepMinutes: 10 });
  await onTheRoad.waitFor('offers:changed');
  await act(driver, 'claimOrder', order);
  await act(shop.owner, 'readyOrder', order);
  await hears(onTheRoad, order, 'ready');
  await act(driver, 'pickUpOrder', order);
  onTheRoad.socket.emit('driver:position', beside(shop.store, 200));
  await atHome.waitFor('order:position');
  await act(customer, 'sendMessage', order, { id: randomUUID(), body: 'Es el portón verde' });
  await onTheRoad.waitFor('chat:message');
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

  expect((await hears(atHome, order, 'delivered')).paymentStatus).toBe('cash_collected');
  expect(kitchen.received('order:position')).toEqual([]);

  customer.connection.url = other.url;
  await customer.call('signOut', { body: customer.connection.tokens });
  await eventually(() => atHome.socket.disconnected);
});

test('a server that lost Redis goes on serving, and its phones catch up afterwards', async () => {
  const [customer, shop] = [await customerWithAddress(one), await openStore(other)];
  const [atHome, kitchen] = [await customer.connect(), await shop.owner.connect()];
  link.cut();
  const order = await placeOrder(customer, shop);
  await act(shop.owner, 'acceptOrder', order, { prepMinutes: 10 });
  link.mend();

  await atHome.waitFor('resync');
  await kitchen.waitFor('resync');
  await act(shop.owner, 'readyOrder', order);
  expect((await hears(atHome, order, 'ready')).prepMinutes).toBe(10);
});
