import { afterAll, beforeAll, expect, test } from 'vitest';
import { exported } from '../../support/money';
import { operator } from '../../support/operator';
import { customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { recordSettlement, writeSettlement } from '../../support/settlement';
import { openStore } from '../../support/stores';

const LATE_PAYERS = ['Tienda 01', 'Tienda 03'];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

/** Each of 30 stores sells $100, the odd ones in cash. Each of 15 drivers delivers one of each kind. */
async function seedWeek() {
  for (let driverIndex = 0; driverIndex < 15; driverIndex++) {
    const driver = await onlineDriver(server, { name: `Repartidor ${driverIndex}` });
    const customer = await customerWithAddress(server);
    for (const [offset, paymentMethod] of ['card', 'cash'].entries()) {
      const name = `Tienda ${String(driverIndex * 2 + offset).padStart(2, '0')}`;
      const shop = await openStore(server, { name });
      await orderAt(server, 'delivered', { shop, driver, customer, paymentMethod, tipCents: 1000 });
    }
    await driver.call('updateDriver', { body: { online: false } });
  }
}

test('a week of 30 stores and 15 drivers is settled in three commands, and two stores still owe', async () => {
  server.clock.set(new Date('2031-03-05T18:00:00Z'));
  await seedWeek();
  await server.advance(5 * 86_400);

  const { rows } = await writeSettlement(server);
  const paidRows = rows.map(row => ({ ...row, paid: row.amount.replace('-', '') }));
  const recorded = await recordSettlement(
    server,
    paidRows.map(row => (LATE_PAYERS.includes(row.name) ? { ...row, paid: '' } : row)),
  );
  const report = await operator(server, 'report');

  expect(rows).toHaveLength(45);
  expect(recorded).toMatchObject({
    recorded: 43,
    paidOutCents: 15 * 9000 + 15 * 4000,
    receivedCents: 13 * 1000,
    stillOwing: LATE_PAYERS.map(name => ({ name, amountCents: 1000, dueOn: '2031-03-14' })),
  });
  expect(report).toMatchObject({
    from: '2031-03-03',
    to: '2031-03-09',
    delivered: 30,
    salesCents: 300_000,
    commissionCents: 30_000,
  });
  const { stores, drivers } = await operator(server, 'balances');
  const unsettled = [...stores, ...drivers].filter(party => party.balanceCents !== 0);
  expect(unsettled).toMatchObject(LATE_PAYERS.map(name => ({ name, balanceCents: -1000 })));

  expect(await recordSettlement(server, paidRows)).toMatchObject({
    recorded: 2,
    alreadyRecorded: 43,
    stillOwing: [],
  });
  expect(await exported(server, 'parties', '--month', '2031-03')).toHaveLength(45);
}, 120_000);
