import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../../support/client';
import { tablesHolding } from '../../support/everyTable';
import { operator } from '../../support/operator';
import { act, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const SECONDS_PER_DAY = 86_400;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const deleteAccount = person => person.call('deleteMe', { body: { acceptOpenBalance: true } });
const refundOrder = (order, reason) =>
  operator(server, 'refund', order.code, '10', '--bearer', 'platform', '--reason', reason);
const getLastAuditRow = async () => (await operator(server, 'audit', '--last', '1'))[0];

test("a customer's deletion erases the reason for their refund from every table", async () => {
  const { order, customer } = await orderAt(server, 'delivered');
  await refundOrder(order, 'La Güera de la privada');
  expect(await tablesHolding(server, 'Güera')).toEqual([
    'ledger_entries',
    'operator_actions',
    'refunds',
  ]);

  await deleteAccount(customer);
  expect(await tablesHolding(server, 'Güera')).toEqual([]);
});

test('the audit row keeps its command and amount after its reason is erased', async () => {
  const { order, customer } = await orderAt(server, 'delivered');
  await refundOrder(order, 'Llegó frío');
  await deleteAccount(customer);
  expect(await getLastAuditRow()).toMatchObject({
    command: 'refund',
    arguments: `${order.code} $10.00 --bearer platform`,
    note: null,
  });
});

test("a deletion leaves the operator's reasons on other people's orders", async () => {
  const { order, shop } = await orderAt(server, 'delivered');
  await refundOrder(order, 'Faltó el guacamole');
  await deleteAccount((await orderAt(server, 'delivered', { shop })).customer);
  expect(await tablesHolding(server, 'guacamole')).toHaveLength(3);
});

test('a cancellation by the operator leaves no copy of the order after a deletion', async () => {
  const customer = await customerWithAddress(server, { name: 'Nicté Balam' });
  const { order } = await orderAt(server, 'placed', { customer });
  await operator(server, 'cancel', order.code, '--reason', 'Llamó su cuñada');
  await deleteAccount(customer);
  expect(await tablesHolding(server, 'Balam', 'cuñada')).toEqual([]);
});

test('a note written after the deletion is erased within the 30 days', async () => {
  const { order, customer } = await orderAt(server, 'delivered');
  await act(customer, 'reportProblem', order, { reason: 'other', note: 'Faltó algo' });
  await deleteAccount(customer);
  const problem = (await operator(server, 'problems')).find(({ about }) => about === order.code);
  await operator(server, 'settle-problem', String(problem.id), '--note', 'Hablé con Chayito');

  await server.advance(30 * SECONDS_PER_DAY);
  expect(await tablesHolding(server, 'Chayito')).toEqual([]);
});

test("the note on a deleted owner's last payout is erased with their name", async () => {
  const { owner, shop } = await orderAt(server, 'delivered', {
    paymentMethod: 'card',
    subtotalCents: 20_000,
  });
  await deleteAccount(owner);
  await operator(server, 'record-payout', shop.store.id, '180', '--note', 'CLABE de Lupita');
  await server.runJobs();
  expect(await tablesHolding(server, 'Lupita')).toEqual([]);
});

test("the operator's notes on a driver who owes money last 30 days", async () => {
  const { driver } = await orderAt(server, 'delivered');
  const parties = ['--to', 'platform', '--bearer', 'driver', '--driver', driver.id];
  await operator(server, 'adjust', '50', ...parties, '--reason', 'Perdió la mochila');
  await deleteAccount(driver);

  await server.advance(29 * SECONDS_PER_DAY);
  expect(await tablesHolding(server, 'mochila')).toEqual(['ledger_entries', 'operator_actions']);
  await server.advance(SECONDS_PER_DAY);
  expect(await tablesHolding(server, 'mochila')).toEqual([]);
});

test("a name, number and e-mail are redacted from the operator's reason about someone else", async () => {
  const customer = await signIn(server, { name: 'Ítzel Núñez', phone: '+529511234567' });
  await customer.call('updateMe', { body: { email: 'itzel+1@correo.mx' } });
  const driver = await onlineDriver(server);
  const reason = 'Insultó a ITZEL NUÑEZ, 951 123-45-67, Itzel+1@correo.mx';
  await operator(server, 'suspend-driver', driver.id, '--reason', reason);
  await deleteAccount(customer);

  const expected = 'Insultó a …, …, …';
  expect((await driver.call('getMe')).driver.reason).toBe(expected);
  expect((await getLastAuditRow()).note).toBe(expected);
});

test("a driver's name is redacted from what the customer wrote, and the rest stays", async () => {
  const driver = await onlineDriver(server, { name: 'Noé del Río' });
  const { order, customer } = await orderAt(server, 'picked_up', { driver });
  await act(customer, 'sendMessage', order, { id: randomUUID(), body: 'Gracias, noe' });
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await act(customer, 'rateOrder', order, { stars: 3, comment: 'Noé lo trajo frío del local' });
  await deleteAccount(driver);

  expect((await act(customer, 'listMessages', order)).items[0].body).toBe('Gracias, …');
  expect((await act(customer, 'getOrder', order)).rating.comment).toBe('… lo trajo frío del local');
});

test("an owner's deletion erases their reasons for rejecting orders", async () => {
  const shop = await openStore(server);
  const { order } = await orderAt(server, 'placed', { shop });
  await act(shop.owner, 'rejectOrder', order, { reason: 'Estoy en el hospital' });
  await deleteAccount(shop.owner);
  expect(await tablesHolding(server, 'hospital')).toEqual([]);
});

test.each(['🌮🌮', '(a[ \\', '.*', "O'Brien-ß", '李 小龍', 'İpek ǅ'])(
  'the name %s is not read as a regular expression',
  async name => {
    const driver = await onlineDriver(server, { name });
    const { order, customer } = await orderAt(server, 'delivered', { driver });
    await act(customer, 'rateOrder', order, { stars: 5, comment: 'Todo bien' });
    await deleteAccount(driver);
    expect((await act(customer, 'getOrder', order)).rating.comment).toBe('Todo bien');
  },
);
