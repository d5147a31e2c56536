import { isLegalPath, refusals } from '@huacal/contract';
import { historyOf, reassignOrder } from '@huacal/server/fulfillment/operator';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { act, customerWithAddress, onlineDriver, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const several = (length, make) => Promise.all(Array.from({ length }, () => make(server)));

test('everyone acting at once on the same orders gets answers, and leaves legal histories', async () => {
  const { ctx } = server;
  const [shop, customer] = [await openStore(server), await customerWithAddress(server)];
  const drivers = await several(4, onlineDriver);
  const orders = await several(6, () => placeOrder(customer, shop));
  const calls = [
    order => act(shop.owner, 'acceptOrder', order, { prepMinutes: 5 }),
    order => act(shop.owner, 'readyOrder', order),
    order => act(customer, 'sendMessage', order, { body: '¿Ya viene?' }),
    order => act(customer, 'rateOrder', order, { stars: 5 }),
    order => act(customer, 'reportProblem', order, { reason: 'late' }),
    (order, driver) => act(driver, 'claimOrder', order),
    (order, driver) => act(driver, 'releaseOrder', order),
    (order, driver) => act(driver, 'pickUpOrder', order),
    (order, driver) => act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents }),
    (order, driver) => ctx.db.transaction(tx => reassignOrder(ctx, tx, order.id, driver.id)),
    (_, driver) => driver.moveTo(),
  ];
  const call = fc.tuple(...[calls, orders, drivers].map(each => fc.constantFrom(...each)));
  const wave = fc.array(call, { minLength: 24, maxLength: 24 });

  for (const together of fc.sample(fc.noBias(wave), { seed: 5, numRuns: 30 })) {
    const tries = await Promise.allSettled(together.map(([make, ...on]) => make(...on)));
    const faults = tries
      .flatMap(({ reason }) => reason ?? [])
      .filter(({ code }) => !(refusals[code]?.status < 500));
    expect(faults).toEqual([]);
  }

  const delivered = [];
  for (const { id } of orders) {
    const order = await act(customer, 'getOrder', { id });
    const path = (await historyOf(ctx.db, id)).flatMap(entry => entry.status ?? []);
    expect([isLegalPath(path), path.at(-1)]).toEqual([true, order.status]);
    delivered.push(...(order.deliveredAt ? [order.driverId] : []));
  }
  expect(delivered).not.toEqual([]);
  for (const driver of drivers) {
    const trips = delivered.filter(driverId => driverId === driver.id).length;
    expect((await driver.call('getEarnings')).cashHeldCents).toBe(trips * 10_000);
  }
});
