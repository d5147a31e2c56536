import { afterAll, beforeAll, expect, test } from 'vitest';
import { handOver } from '../../support/money';
import { operator, runCommand } from '../../support/operator';
import { onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server, shop, driver, namesake;
beforeAll(async () => {
  server = await startTestServer();
  shop = await openStore(server, { name: 'Panadería La Espiga' });
  await openStore(server, { name: 'Panadería La Espiga Centro' });
  driver = await onlineDriver(server, { name: 'José Núñez' });
  namesake = await onlineDriver(server, { name: 'José' });
});
afterAll(() => server?.close());

const buildAdjustment = (pesos, party, reference) => [
  ...['adjust', pesos, '--to', party, '--bearer', 'platform'],
  ...[`--${party}`, reference, '--reason', 'Bono'],
];

test.each([
  ['a name with no accents', () => ' jose  NUNEZ '],
  ['the beginning of a word', () => 'núñ'],
  ['a number with spaces', () => driver.phone.slice(3).replace(/^\d{3}/, '($&) ')],
  ['an id', () => driver.id.toUpperCase()],
])('a command finds a driver by %s', async (_, getReference) => {
  expect((await operator(server, 'approve-driver', getReference())).userId).toBe(driver.id);
});

test("a store's full name outranks a longer name that contains it", async () => {
  const { balances } = await operator(
    server,
    ...buildAdjustment('1', 'store', 'panaderia la espiga'),
  );
  expect(balances).toMatchObject([{ id: shop.store.id }]);
});

test("an open handover is found by its driver's name", async () => {
  await orderAt(server, 'delivered', { shop, driver });
  await handOver(driver, shop, 5000);
  await operator(server, 'settle-handover', 'nunez', '--received', '50');
  expect(await operator(server, 'handovers')).toEqual([]);
});

test('several matches are listed, and nothing changes', async () => {
  const { exitCode, errors } = await runCommand(server, 'suspend-driver', 'José', '--reason', 'x');
  expect(exitCode).toBe(1);
  expect(errors).toContain(driver.id);
  expect(errors).toContain(namesake.phone);
  expect((await namesake.call('getDriver')).approved).toBe(true);
});

test.each(['', '%', '¿?'])('%j matches nobody', async reference => {
  expect((await runCommand(server, 'restore', reference)).errors).toContain('No person has');
});

test('a command by id is recognized as a repeat of one by name', async () => {
  await operator(server, ...buildAdjustment('7', 'driver', 'José Núñez'));
  const { errors } = await runCommand(server, ...buildAdjustment('7', 'driver', driver.id));
  expect(errors).toContain('Add --again');
});

test('the audit table stores the id in place of the typed number', async () => {
  await operator(server, 'approve-driver', driver.phone);
  const [action] = await operator(server, 'audit', '--last', '1');
  expect(action.arguments).toBe(driver.id);
});
