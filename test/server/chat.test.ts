import { randomUUID } from 'node:crypto';
import { limits } from '@huacal/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../support/client';
import { act, onlineDriver, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const write = (person, order, body, id) => act(person, 'sendMessage', order, { id, body });
const thread = async (person, order) => (await act(person, 'listMessages', order)).items;
const unread = async person => (await person.call('listUnreadCounts')).items;

test('customer, store and driver share one thread, live, and nobody else does', async () => {
  const { customer, owner, driver, order, shop } = await orderAt(server, 'claimed');
  const stranger = await signIn(server);
  const [outsider, ...sockets] = await Promise.all(
    [stranger, customer, owner, driver].map(person => person.connect()),
  );

  await write(customer, order, '  Toca el timbre\ndos veces ');
  await write(owner, order, `'); drop table messages; --`);
  const last = await write(driver, order, 'Voy en camino 🛵');

  const messages = await thread(customer, order);
  expect(messages.map(each => [each.senderRole, each.senderName, each.body])).toEqual([
    ['customer', customer.name, 'Toca el timbre\ndos veces'],
    ['store', shop.store.name, `'); drop table messages; --`],
    ['driver', driver.name, 'Voy en camino 🛵'],
  ]);
  for (const socket of sockets) {
    await socket.waitFor('chat:message', message => message.id === last.id);
    expect(socket.received('chat:message')).toEqual(messages);
    expect(JSON.stringify(socket.events)).not.toMatch(/\+52/);
  }
  expect(outsider.events).toEqual([]);
  for (const attempt of [
    () => thread(stranger, order),
    () => write(stranger, order, 'Hola'),
    () => act(stranger, 'markMessagesRead', order, { position: 1 }),
  ]) {
    expect((await refusalOf(attempt())).status).toBe(404);
  }
});

test('messages sent at once, each three times, are stored once and numbered without gaps', async () => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  const ids = Array.from({ length: 8 }, () => randomUUID());
  await Promise.all(
    [...ids, ...ids, ...ids].map((id, index) => write(index % 2 ? customer : owner, order, id, id)),
  );

  const messages = await thread(owner, order);
  expect(messages.map(message => message.position)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(messages.map(message => message.id).sort()).toEqual([...ids].sort());
  const { items } = await owner.call('listMissedNotices');
  expect(items.filter(notice => notice.kind === 'chat_message')).toHaveLength(4);
});

test("another message's id reveals nothing of it", async () => {
  const first = await orderAt(server, 'placed');
  const second = await orderAt(server, 'placed');
  const { id } = await write(first.customer, first.order, 'La clave es 1234');
  expect((await refusalOf(write(second.customer, second.order, 'Hola', id))).code).toBe(
    'message_id_taken',
  );
  expect(await thread(second.customer, second.order)).toEqual([]);
});

test('a closed order is read-only, yet a repeat of what did arrive still succeeds', async () => {
  const { customer, order } = await orderAt(server, 'placed');
  const sent = await write(customer, order, 'Mejor no');
  await act(customer, 'cancelOrder', order);

  expect(await write(customer, order, 'Mejor no', sent.id)).toEqual(sent);
  expect(await refusalOf(write(customer, order, '¿Hola?'))).toMatchObject({
    status: 409,
    code: 'chat_closed',
  });
  expect(await thread(customer, order)).toEqual([sent]);
});

test('a released driver loses the thread, and the next one gets it', async () => {
  const { customer, driver, order } = await orderAt(server, 'claimed');
  const socket = await driver.connect();
  await write(customer, order, 'Portón verde');
  await act(driver, 'releaseOrder', order);
  await write(customer, order, 'La llave está bajo la maceta');

  expect((await refusalOf(thread(driver, order))).status).toBe(404);
  expect((await refusalOf(write(driver, order, 'Hola'))).status).toBe(404);
  expect(await unread(driver)).toEqual([]);

  const next = await onlineDriver(server);
  await act(next, 'claimOrder', order);
  expect(await unread(next)).toEqual([{ orderId: order.id, count: 2 }]);
  expect(socket.received('chat:message').map(message => message.body)).toEqual(['Portón verde']);
});

test("unread counts leave out one's own messages, and a bookmark stays within the thread", async () => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  const countFor = async person => (await unread(person))[0]?.count ?? 0;
  await write(customer, order, 'Uno');
  await write(owner, order, 'Dos');
  await write(customer, order, 'Tres');
  expect([await countFor(customer), await countFor(owner)]).toEqual([1, 2]);

  await act(owner, 'markMessagesRead', order, { position: 999 });
  await act(owner, 'markMessagesRead', order, { position: 1 });
  expect(await countFor(owner)).toBe(0);
  await write(customer, order, 'Cuatro');
  expect([await countFor(customer), await countFor(owner)]).toEqual([1, 1]);
});

test("the customer's message stops the door timer, and the driver's does not", async () => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);

  await write(driver, order, 'Ya estoy afuera');
  expect((await act(driver, 'getOrder', order)).doorDeadlineAt).not.toBeNull();
  await write(customer, order, 'Ya bajo');
  await server.advance(11 * 60);
  expect(await act(driver, 'getOrder', order)).toMatchObject({
    status: 'picked_up',
    doorDeadlineAt: null,
  });
});

test('a message has 1 to 500 characters, and one chatty person cannot fill the thread for all', async () => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  for (const body of [' \n ', 'a'.repeat(501), 'a\u0000']) {
    expect((await refusalOf(write(customer, order, body))).code).toBe('invalid_input');
  }
  for (let sent = 0; sent < limits.messagesPerOrder; sent++) {
    await write(customer, order, 'ñ'.repeat(500));
  }
  expect((await refusalOf(write(customer, order, 'Otro'))).code).toBe('too_many_messages');
  expect((await write(owner, order, 'Entendido')).position).toBe(501);
});

test("a deletion erases that person's messages, and their full name in the others", async () => {
  const { customer, owner, driver, order } = await orderAt(server, 'claimed');
  await write(customer, order, 'Soy Mariana');
  await write(owner, order, 'Ya va, Mariana Ortiz');
  await write(driver, order, 'Soy Beto');
  await act(driver, 'pickUpOrder', order);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  const bodies = async () => (await thread(owner, order)).map(message => message.body);

  await driver.call('deleteMe', { body: { acceptOpenBalance: true } });
  expect(await bodies()).toEqual(['Soy Mariana', 'Ya va, Mariana Ortiz', null]);
  await customer.call('deleteMe', { body: {} });
  expect(await bodies()).toEqual([null, 'Ya va, …', null]);
  expect(JSON.stringify(await thread(owner, order))).not.toMatch(/Mariana|Beto/);
});
