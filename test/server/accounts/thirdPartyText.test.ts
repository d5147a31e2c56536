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
  operator(server, 'refund', order.code, '10', '--bearer', 'store', '--reason', reason);
const getLastAuditRow = async () => (await operator(server, 'audit', '--last', '1'))[0];

const sendMessage = (person, order, body) =>
  act(person, 'sendMessage', order, { id: randomUUID(), body });
const listMessageBodies = async (person, order) =>
  (await act(person, 'listMessages', order)).items.map(({ body }) => body);

/** An order still in the kitchen, whose driver wrote on it, released it and deleted her account. */
async function createReleasedOrder(driverName) {
  const driver = await onlineDriver(server, { name: driverName });
  const shop = await openStore(server);
  const lines = [{ product: shop.products[0], note: 'Sin limón, soy alérgico' }];
  const fixture = await orderAt(server, 'preparing', { shop, lines });
  await act(driver, 'claimOrder', fixture.order);
  await sendMessage(driver, fixture.order, 'Se me ponchó la llanta');
  await sendMessage(fixture.customer, fixture.order, `Suerte, ${driverName}`);
  await act(driver, 'releaseOrder', fixture.order);
  // Her going offline changes the ETA, which is not the deletion's doing.
  await driver.call('updateDriver', { body: { online: false } });
  await server.runJobs();
  const orderBeforeDeletion = await act(shop.owner, 'getOrder', fixture.order);
  await deleteAccount(driver);
  await server.runJobs();
  return { ...fixture, orderBeforeDeletion };
}

test("a former driver's deletion leaves the open order as it is", async () => {
  const { owner, order, orderBeforeDeletion } = await createReleasedOrder('Rosa Limón');
  expect(orderBeforeDeletion.items[0].note).toBe('Sin limón, soy alérgico');
  expect(await act(owner, 'getOrder', order)).toEqual(orderBeforeDeletion);
  expect(await listMessageBodies(owner, order)).toEqual([
    'Se me ponchó la llanta',
    'Suerte, Rosa Limón',
  ]);
});

test('an order that was open at the deletion is scrubbed when it closes', async () => {
  const { owner, order } = await createReleasedOrder('Flor Naranjo');
  await operator(server, 'cancel', order.code, '--reason', 'Flor Naranjo lo devolvió');
  await server.runJobs();
  expect(await listMessageBodies(owner, order)).toEqual([null, 'Suerte, …']);
  expect(await tablesHolding(server, 'Naranjo')).toEqual([]);
});

test("a customer's deletion leaves the reason on the store's refund line", async () => {
  const { order, customer, shop } = await orderAt(server, 'delivered');
  await refundOrder(order, 'Faltó el guacamole');
  await deleteAccount(customer);
  const { movements } = await shop.owner.call('getPayouts', { params: shop.params });
  expect(movements).toMatchObject([{ kind: 'refund', note: 'Faltó el guacamole' }]);
});

test("the store's open app is told to drop a deleted customer's name", async () => {
  const { order, customer, owner } = await orderAt(server, 'placed');
  const cancelled = await act(customer, 'cancelOrder', order);
  const socket = await owner.connect();
  await deleteAccount(customer);
  await socket.waitFor('resync');
  expect(await act(owner, 'getOrder', order)).toMatchObject({
    version: cancelled.version + 1,
    customer: { name: null },
  });
});

test('a cancellation by the operator leaves no copy of the name after a deletion', async () => {
  const customer = await customerWithAddress(server, { name: 'Nicté Balam' });
  const { order } = await orderAt(server, 'placed', { customer });
  await operator(server, 'cancel', order.code, '--reason', 'Llamó Nicte Balam');
  await deleteAccount(customer);
  expect(await tablesHolding(server, 'Balam')).toEqual([]);
});

test("the note on a deleted owner's last payout loses their name", async () => {
  const owner = await signIn(server, { name: 'Lupita Cruz' });
  const shop = await openStore(server, { owner });
  await orderAt(server, 'delivered', { shop, paymentMethod: 'card', subtotalCents: 20_000 });
  await deleteAccount(owner);
  await operator(server, 'record-payout', shop.store.id, '180', '--note', 'SPEI a Lupita Cruz');
  await server.runJobs();
  expect((await getLastAuditRow()).note).toBe('SPEI a …');
  expect(await tablesHolding(server, 'Lupita')).toEqual([]);
});

test("the whole chat of a deleted person's orders is erased after 30 days", async () => {
  const { order, customer, driver } = await orderAt(server, 'picked_up');
  await sendMessage(customer, order, 'Es el portón verde');
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await deleteAccount(driver);
  await server.advance(29 * SECONDS_PER_DAY);
  expect(await listMessageBodies(customer, order)).toEqual(['Es el portón verde']);
  await server.advance(SECONDS_PER_DAY);
  expect(await listMessageBodies(customer, order)).toEqual([null]);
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

test.each([
  ['Rosa Limón', 'ROSA LIMON trajo agua de limón', '… trajo agua de limón'],
  ['Rosa Limón', 'Nieves de rosa, limón y tuna', 'Nieves de rosa, limón y tuna'],
  ['Rosa', 'El pastel rosa', 'El pastel rosa'],
  ['Ana Paz', 'Gracias, Mariana Paz', 'Gracias, Mariana Paz'],
  ['Ma. del Río', 'Bien por Ma. del Rio.', 'Bien por ….'],
])('after %s deletes her account, the comment "%s" reads "%s"', async (name, comment, expected) => {
  const driver = await onlineDriver(server, { name });
  const { order, customer } = await orderAt(server, 'delivered', { driver });
  await act(customer, 'rateOrder', order, { stars: 3, comment });
  await deleteAccount(driver);
  expect((await act(customer, 'getOrder', order)).rating.comment).toBe(expected);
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
