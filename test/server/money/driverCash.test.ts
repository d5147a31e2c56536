import { afterAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { earningsOf, handOver, payAtPickup } from '../../support/money';
import { missedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const HOUR = 3600;

const getLimit = async driver => (await earningsOf(driver)).cashLimitCents;

const listReminders = async driver =>
  (await missedBy(driver)).filter(({ kind }) => kind === 'cash_reminder').map(({ body }) => body);

const listProblems = async driver =>
  (await operator(server, 'problems')).filter(({ about }) => about === driver.id);

test('a new driver’s limit counts cash held and cash still to collect', async () => {
  const { driver, shop } = await orderAt(server, 'delivered', { subtotalCents: 50_000 });
  await orderAt(server, 'claimed', { driver, shop, subtotalCents: 40_000 });
  const { order } = await orderAt(server, 'ready', { shop, subtotalCents: 10_001 });

  expect(await refusalOf(act(driver, 'claimOrder', order))).toMatchObject({
    code: 'cash_limit_reached',
    details: { limitCents: 100_000 },
  });
});

test('an order that was paid at pickup does not count against the limit', async () => {
  const fixture = await orderAt(server, 'claimed', { subtotalCents: 90_000 });
  const { order } = await orderAt(server, 'ready', { shop: fixture.shop, subtotalCents: 90_000 });

  await payAtPickup(fixture);

  expect((await act(fixture.driver, 'claimOrder', order)).driverId).toBe(fixture.driver.id);
});

test('the limit rises with the tenth delivery, and falls if that is reversed', async () => {
  const { driver, shop, customer } = await orderAt(server, 'delivered');
  for (let count = 1; count < 9; count++) {
    await orderAt(server, 'delivered', { driver, shop, customer });
  }
  expect(await earningsOf(driver)).toMatchObject({
    cashLimitCents: 100_000,
    deliveriesToFullLimit: 1,
  });

  const { order } = await orderAt(server, 'delivered', { driver, shop, customer });
  expect(await getLimit(driver)).toBe(300_000);

  await operator(server, 'cancel', order.code, '--reason', 'No llegó');
  expect(await getLimit(driver)).toBe(100_000);
});

test('the operator sets a driver’s limit, and restores the default', async () => {
  const driver = await onlineDriver(server);
  const { order } = await orderAt(server, 'ready');

  await operator(server, 'set-cash-limit', driver.id, '0');
  expect((await refusalOf(act(driver, 'claimOrder', order))).code).toBe('cash_limit_reached');
  expect((await driver.call('listOffers')).heldBack.limitCents).toBe(0);

  await operator(server, 'set-cash-limit', driver.id, 'default');
  expect(await getLimit(driver)).toBe(100_000);
});

test('cash held for 24 hours reminds the driver, once', async () => {
  const { driver } = await orderAt(server, 'delivered');

  await server.advance(23 * HOUR);
  expect(await listReminders(driver)).toEqual([]);
  await server.advance(HOUR);
  await server.advance(HOUR);
  expect(await listReminders(driver)).toEqual([expect.stringContaining('$100.00')]);
});

test('a handover counts against the oldest cash first', async () => {
  const { driver, shop, owner } = await orderAt(server, 'delivered');
  await server.advance(20 * HOUR);
  await orderAt(server, 'delivered', { driver, shop });
  await act(owner, 'confirmHandover', await handOver(driver, shop, 7_000));

  await server.advance(5 * HOUR);

  expect(await listReminders(driver)).toEqual([expect.stringContaining('$30.00')]);
});

test('cash held for 48 hours opens one problem, which a handover closes', async () => {
  const { driver, shop, owner } = await orderAt(server, 'delivered');

  await server.advance(47 * HOUR);
  expect(await listProblems(driver)).toEqual([]);
  await server.advance(HOUR);
  await server.advance(HOUR);
  expect(await listProblems(driver)).toMatchObject([{ kind: 'cash_overdue', amountCents: 10_000 }]);

  await act(owner, 'confirmHandover', await handOver(driver, shop, 10_000));
  await server.runJobs();
  expect(await listProblems(driver)).toEqual([]);
});

test('an outage does not age cash', async () => {
  const { driver } = await orderAt(server, 'delivered');

  await server.advance(49 * HOUR, { asOutage: true });

  expect(await listProblems(driver)).toEqual([]);
});
