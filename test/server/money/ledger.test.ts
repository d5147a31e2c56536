import { getOpenBalance } from '@huacal/server/ledger/balances';
import { post } from '@huacal/server/ledger/entries';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { earningsOf, openProblemsWith, paymentBecomes, payoutsOf } from '../../support/money';
import { operator, runCommand } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  // Wednesday, 13:00 in town.
  server.clock.set('2031-03-05T19:00:00Z');
});
afterAll(() => server?.close());

const why = ['--reason', 'Lo acordamos por teléfono'];

/** An order of 200, with a fee of 30 and a tip of 10. `books` lists what is not zero since. */
async function tableOrder(stage, paymentMethod) {
  const before = await operator(server, 'balances');
  const scene = await orderAt(server, stage, {
    paymentMethod,
    subtotalCents: 20_000,
    tipCents: 1000,
  });
  async function books() {
    await server.runJobs();
    const after = await operator(server, 'balances');
    const earnings = await earningsOf(scene.driver);
    const figures = {
      driverEarned: earnings.todayCents,
      driverIsOwed: earnings.balanceCents,
      driverOwesStore: earnings.cashHeldCents,
      storeIsOwed: (await payoutsOf(scene.shop)).balanceCents,
    };
    for (const name of Object.keys(after).filter(key => key.endsWith('Cents'))) {
      figures[name.replace('Cents', '')] = after[name] - before[name];
    }
    return Object.fromEntries(
      Object.entries(figures).flatMap(([name, cents]) => (cents ? [[name, cents / 100]] : [])),
    );
  }
  return { ...scene, books };
}

const CASH = { driverEarned: 40, driverOwesStore: 200, storeIsOwed: -20, commission: 20 };
const CARD = {
  driverEarned: 40,
  driverIsOwed: 40,
  storeIsOwed: 180,
  commission: 20,
  takenByCard: 240,
};

describe('who is owed what for an order of 200, with a fee of 30 and a tip of 10', () => {
  test('cash', async () => {
    expect(await (await tableOrder('delivered', 'cash')).books()).toEqual(CASH);
  });

  test('card', async () => {
    expect(await (await tableOrder('delivered', 'card')).books()).toEqual(CARD);
  });

  test('card, with a capture that is retried and fails for good, until the customer pays by hand', async () => {
    const { customer, driver, order, books } = await tableOrder('picked_up', 'card');
    server.cards.planFault({ operation: 'capture', fault: 'decline', customerId: customer.id });
    await act(driver, 'deliverOrder', order, {});
    expect(await books()).toEqual(CARD);

    await server.advance(30);
    await server.advance(30);
    expect(await books()).toEqual({ ...CARD, takenByCard: undefined, uncollected: 240 });
    expect(await openProblemsWith(server, order)).toEqual(['capture_failed']);

    await operator(server, 'record-collection', order.code);
    await expect(operator(server, 'record-collection', order.code)).rejects.toThrow(
      'Nothing is left',
    );
    expect(await books()).toEqual({ ...CARD, takenByCard: undefined, netPaidOut: -240 });
    expect(await openProblemsWith(server, order)).toEqual([]);

    await operator(server, 'refund', order.code, '40', '--bearer', 'platform', ...why);
    await operator(server, 'record-refund', order.code);
    expect(await books()).toEqual({
      ...CARD,
      takenByCard: undefined,
      netPaidOut: -200,
      costsBorne: 40,
    });
  });

  test('cash, 50 short', async () => {
    const { driver, order, books } = await tableOrder('picked_up', 'cash');
    await act(driver, 'deliverOrder', order, {
      cashCollectedCents: 19_000,
      shortfallReason: 'No completó',
    });
    expect(await books()).toEqual(CASH);

    await operator(server, 'allow-shortfall', order.code, '20', ...why);
    await expect(operator(server, 'allow-shortfall', order.code, '31', ...why)).rejects.toThrow(
      '$30.00',
    );
    await operator(server, 'allow-shortfall', order.code, ...why);
    await expect(operator(server, 'allow-shortfall', order.code, '1', ...why)).rejects.toThrow(
      'no shortfall',
    );

    expect(await books()).toEqual({ ...CASH, driverIsOwed: 50, costsBorne: 50 });
    expect(await openProblemsWith(server, order)).toEqual([]);
  });

  test('cancelled, until the operator pays for the food and the trip', async () => {
    const { order, books } = await tableOrder('picked_up', 'card');
    await operator(server, 'cancel', order.code, ...why);
    expect(await books()).toEqual({});

    const onOrder = ['--bearer', 'platform', '--order', order.code, ...why];
    await operator(server, 'adjust', '180', '--to', 'store', ...onOrder);
    await operator(server, 'adjust', '30', '--to', 'driver', ...onOrder);
    expect(await books()).toEqual({ storeIsOwed: 180, driverIsOwed: 30, costsBorne: 210 });
  });

  test.each([
    ['a refund of 80 that the store bears', 'store', { storeIsOwed: 108, commission: 12 }],
    ['a refund of 80 that the platform bears', 'platform', { costsBorne: 80 }],
  ])('%s', async (_name, bearer, changes) => {
    const scene = await tableOrder('delivered', 'card');
    await paymentBecomes(scene, 'captured');

    await operator(server, 'refund', scene.order.code, '80', '--bearer', bearer, ...why);
    expect(await scene.books()).toEqual({ ...CARD, takenByCard: 160, ...changes });
  });

  test('a cash refund of 80 that the operator hands back and the store bears', async () => {
    const { order, shop, books } = await tableOrder('delivered', 'cash');

    await operator(server, 'refund', order.code, '80', '--bearer', 'store', ...why);
    expect(await books()).toEqual({ ...CASH, storeIsOwed: -92, commission: 12, refundsOwed: 80 });
    await operator(server, 'record-refund', order.code);
    expect(await books()).toEqual({ ...CASH, storeIsOwed: -92, commission: 12, netPaidOut: 80 });
    expect(await payoutsOf(shop)).toMatchObject({
      cash: {
        orders: 1,
        salesCents: 20_000,
        refundsCents: 8000,
        commissionCents: 1200,
        netCents: 10_800,
      },
      movements: [{ kind: 'refund', amountCents: -7200, orderCode: order.code, note: why[1] }],
    });
  });

  test('a payout and a commission payment bring balances to zero and no further', async () => {
    const card = await tableOrder('delivered', 'card');
    const cash = await tableOrder('delivered', 'cash');
    const payOut = () => runCommand(server, 'record-payout', card.shop.store.id, '$180.00');
    expect((await getOpenBalance(server.ctx.db, card.owner.id)).isOpen).toBe(true);

    const twice = await Promise.all([payOut(), payOut()]);
    expect(twice.map(run => run.exitCode).sort()).toEqual([0, 1]);
    expect((await getOpenBalance(server.ctx.db, card.owner.id)).isOpen).toBe(false);

    await expect(operator(server, 'record-payout', cash.shop.store.id, '1')).rejects.toThrow(
      '$0.00',
    );
    expect(await operator(server, 'record-payment', cash.shop.store.id, '20')).toMatchObject({
      balanceCents: 0,
    });
    for (const stillOwed of [cash.owner, cash.driver, card.driver]) {
      expect((await getOpenBalance(server.ctx.db, stillOwed.id)).isOpen).toBe(true);
    }
  });
});

describe('PostgreSQL itself', () => {
  beforeAll(() => orderAt(server, 'delivered'));

  test('refuses an entry that does not sum to zero', async () => {
    const lopsided = { kind: 'adjustment', lines: [['platform', 'adjustments', 1]] };
    await expect(server.ctx.db.transaction(tx => post(server.ctx, tx, lopsided))).rejects.toThrow(
      'sum to zero',
    );
  });

  test('refuses lines added to an old entry', async () => {
    const adding = server.ctx.db.run(
      `insert into ledger_lines
       select (select max(id) from ledger_entries), 'platform', account::ledger_account, cents
       from (values ('transfers', 5), ('uncollected', -5)) lines (account, cents)`,
    );
    await expect(adding).rejects.toThrow('written at once');
  });

  test.each([
    'update ledger_lines set cents = 0',
    'delete from ledger_lines',
    'truncate ledger_lines',
    'update ledger_entries set store_id = null',
    'delete from ledger_entries',
  ])('refuses to %s', async statement => {
    await expect(server.ctx.db.run(statement)).rejects.toThrow('append-only');
  });

  test('books crossing entries at once with no deadlock', async () => {
    const [shop, driver] = await Promise.all([openStore(server), onlineDriver(server)]);
    let runs = 0;
    const move = (to, from, cents) =>
      server.ctx.db.transaction(tx => {
        runs++;
        const lines = [
          [to, 'adjustments', cents],
          [from, 'adjustments', -cents],
        ];
        return post(server.ctx, tx, {
          kind: 'adjustment',
          driverId: driver.id,
          storeId: shop.store.id,
          lines,
        });
      });

    await Promise.all(
      Array.from({ length: 100 }).flatMap(() => [
        move('driver', 'store', 3),
        move('store', 'driver', 2),
      ]),
    );

    expect(runs).toBe(200);
    expect((await earningsOf(driver)).balanceCents).toBe(100);
    expect((await payoutsOf(shop)).balanceCents).toBe(-100);
  });
});

test('the list, the day’s total and the ledger all say 105', async () => {
  const driver = await onlineDriver(server);
  for (const [deliveryFeeCents, tipCents] of [
    [3000, 1000],
    [2500, 0],
    [3500, 500],
  ]) {
    const shop = await openStore(server, { deliveryFeeCents });
    await orderAt(server, 'delivered', { shop, driver, tipCents, paymentMethod: 'card' });
  }

  const earnings = await earningsOf(driver);
  expect(earnings.items.map(item => [item.deliveryFeeCents, item.tipCents])).toEqual([
    [3500, 500],
    [2500, 0],
    [3000, 1000],
  ]);
  expect(earnings).toMatchObject({
    todayCents: 10_500,
    weekCents: 10_500,
    balanceCents: 10_500,
    todayDeliveries: 3,
  });
  const ledger = await server.ctx.db.one(
    `select sum(cents) from ledger_lines join ledger_entries on id = entry_id
     where driver_id = $1 and party = 'driver'`,
    [driver.id],
  );
  expect(ledger.sum).toBe(10_500);
});

test('only a driver reads earnings, and only its owner a store’s payouts', async () => {
  const { shop, customer, driver } = await orderAt(server, 'delivered');
  const rival = await openStore(server);

  expect((await refusalOf(earningsOf(customer))).status).toBe(403);
  for (const owner of [customer, driver, rival.owner]) {
    expect((await refusalOf(payoutsOf({ ...shop, owner }))).status).toBe(403);
  }
});

test('Sunday night’s work belongs to Sunday until 04:00 on Monday', async () => {
  server.clock.set('2031-03-10T03:33:00-06:00');
  const { shop, driver, order } = await orderAt(server, 'picked_up');
  server.clock.advance(25 * 60);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  expect(await earningsOf(driver)).toMatchObject({ today: '2031-03-09', todayCents: 3000 });

  server.clock.set('2031-03-10T04:00:00-06:00');
  await orderAt(server, 'delivered', { shop, driver, tipCents: 500 });

  expect(await earningsOf(driver)).toMatchObject({
    from: '2031-03-10',
    todayCents: 3500,
    weekCents: 3500,
  });
  const lastWeek = await earningsOf(driver, { weeksAgo: 1 });
  expect(lastWeek).toMatchObject({ to: '2031-03-09', todayCents: 3500, weekCents: 3000 });
  expect(Math.round(lastWeek.items[0].workedSeconds / 60)).toBe(25);
  const month = await payoutsOf(shop, { period: 'month' });
  expect(month.days.map(({ day, cash }) => [day, cash.netCents])).toEqual([
    ['2031-03-10', 9000],
    ['2031-03-09', 9000],
  ]);
});
