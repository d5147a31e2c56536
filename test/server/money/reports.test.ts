import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { earningsOf, exported, handOver } from '../../support/money';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server, month;
let monthNumber = 0;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

// Each test has a month of its own, and starts at noon in the town.
beforeEach(() => {
  month = `2031-${String(++monthNumber).padStart(2, '0')}`;
  server.clock.set(new Date(`${month}-10T18:00:00Z`));
});

const advanceMinutes = minutes =>
  server.clock.set(new Date(server.clock.now().getTime() + minutes * 60_000));
const readReport = day =>
  operator(server, 'report', '--from', `${month}-${day}`, '--to', `${month}-${day}`);
const exportParty = async id =>
  (await exported(server, 'parties', '--month', month)).find(row => row.id === id);

test('the report tells new customers from returning ones', async () => {
  const { customer, shop, driver } = await orderAt(server, 'delivered');
  advanceMinutes(24 * 60);
  await orderAt(server, 'delivered', { customer, shop, driver });
  const { customer: newCustomer } = await orderAt(server, 'delivered', { shop, driver });
  await orderAt(server, 'delivered', { customer: newCustomer, shop, driver });
  expect(await readReport(11)).toMatchObject({ orders: 3, newCustomers: 1, returningCustomers: 1 });
});

test('the report counts cancellations by cause', async () => {
  const { customer, shop, order } = await orderAt(server, 'placed');
  await act(customer, 'cancelOrder', order);
  const second = await orderAt(server, 'placed', { customer, shop });
  await act(shop.owner, 'rejectOrder', second.order, { reason: 'Sin gas' });
  expect(await readReport(10)).toMatchObject({
    salesCents: 0,
    cancellations: [
      { cause: 'customer', orders: 1 },
      { cause: 'rejected', orders: 1 },
    ],
  });
});

test('the report gives the share on time by store and by hour', async () => {
  const { shop, driver } = await orderAt(server, 'delivered');
  advanceMinutes(60);
  const { order } = await orderAt(server, 'picked_up', { shop, driver });
  advanceMinutes(90);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  expect(await readReport(10)).toMatchObject({
    stores: [{ orders: 2, onTimePercent: 50, salesCents: 20_000, commissionCents: 2000 }],
    hours: [
      { hour: '12:00', onTimePercent: 100 },
      { hour: '13:00', onTimePercent: 0 },
    ],
  });
});

test('the export by party has identity and amounts by payment method', async () => {
  const shop = await openStore(server, {
    legalName: 'Lupe SA',
    rfc: 'LUP010203AB1',
    clabe: '002010077777777771',
  });
  const { driver } = await orderAt(server, 'delivered', { shop, tipCents: 500 });
  await orderAt(server, 'delivered', {
    shop,
    driver,
    paymentMethod: 'card',
    subtotalCents: 25_000,
  });
  expect(await exportParty(shop.store.id)).toMatchObject({
    month,
    legal_name: 'Lupe SA',
    rfc: 'LUP010203AB1',
    clabe: '002 010 07777777777 1',
    card_sales: '250.00',
    cash_sales: '100.00',
    commission: '35.00',
    minutes_worked: '',
  });
  expect(await exportParty(driver.id)).toMatchObject({
    card_fees: '30.00',
    cash_fees: '30.00',
    card_tips: '0.00',
    cash_tips: '5.00',
  });
});

test('minutes worked count orders that were carried together once', async () => {
  const { order: first, shop, driver } = await orderAt(server, 'claimed');
  const { order: second } = await orderAt(server, 'claimed', { shop, driver });
  for (const order of [first, second]) {
    advanceMinutes(10);
    await act(driver, 'pickUpOrder', order);
    await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  }
  expect(await exportParty(driver.id)).toMatchObject({
    minutes_worked: '20',
    minutes_online: '20',
  });
});

test('Earnings count the time of orders that were carried together once', async () => {
  const { order: first, shop, driver } = await orderAt(server, 'picked_up');
  advanceMinutes(1);
  const { order: second } = await orderAt(server, 'picked_up', { shop, driver });
  for (const order of [second, first]) {
    advanceMinutes(10);
    await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  }

  const { items } = await earningsOf(driver);

  expect(items.map(item => Math.round(item.workedSeconds / 60))).toEqual([11, 10]);
});

test('minutes online leave out time offline and time with no signal', async () => {
  const driver = await onlineDriver(server);
  for (const minutes of [4, 4, 60, 3]) {
    advanceMinutes(minutes);
    await driver.moveTo();
  }
  await driver.call('updateDriver', { body: { online: false } });
  for (const minutes of [2, 1]) {
    advanceMinutes(minutes);
    await driver.moveTo();
  }
  expect((await exportParty(driver.id)).minutes_online).toBe(String(4 + 4 + 3 + 1));
});

test('minutes worked include an order that the driver gave back', async () => {
  const { order, driver } = await orderAt(server, 'claimed');
  advanceMinutes(7);
  await act(driver, 'releaseOrder', order);

  expect((await exportParty(driver.id)).minutes_worked).toBe('7');
});

test('minutes worked include an order that the operator reassigned', async () => {
  const { order, driver } = await orderAt(server, 'picked_up');
  advanceMinutes(8);
  const nextDriver = await onlineDriver(server);
  await operator(server, 'reassign', order.code, nextDriver.id);

  expect((await exportParty(driver.id)).minutes_worked).toBe('8');
});

test('a shift is split where the business month ends', async () => {
  server.clock.set(new Date(`${month}-01T03:59:00-06:00`));
  const driver = await onlineDriver(server);
  advanceMinutes(4);
  await driver.moveTo();

  const rows = (await exported(server, 'parties')).filter(row => row.id === driver.id);

  expect(rows.map(row => row.minutes_online)).toEqual(['1', '3']);
});

test('`drivers` shows who is online, what they carry and what they hold', async () => {
  const { driver, shop } = await orderAt(server, 'delivered');
  await handOver(driver, shop, 4000);
  const { order } = await orderAt(server, 'picked_up', { driver, shop });
  const [first, ...others] = await operator(server, 'drivers');
  expect(first).toMatchObject({
    userId: driver.id,
    status: 'online',
    carrying: `${order.code} picked_up`,
    cashHeldCents: 6000,
    awaitingStoreCents: 4000,
    cashLimitCents: 100_000,
  });
  expect(others.map(other => other.status)).not.toContain('online');
});
