import { languages, noticeKinds, roles } from '@huacal/contract';
import { queueNotification } from '@huacal/server/notifications/outbox';
import { wordNotice } from '@huacal/server/notifications/wording';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startDevServer } from '../../dev/server';
import { refusalOf, signIn } from '../support/client';
import { acknowledgeAll, kindsMissedBy, listenForPush, missedBy } from '../support/notices';
import { act, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';
import { openStore } from '../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const refund = (person, amountCents = 5000) => ({
  userId: person.id,
  role: 'customer',
  kind: 'refund_issued',
  amountCents,
});
const tell = (...notices) =>
  server.ctx.db.transaction(tx => queueNotification(server.ctx, tx, ...notices));

test('each step reaches the right people once, by socket and push, in their language', async () => {
  const shop = await openStore(server);
  const customer = await customerWithAddress(server, { language: 'es' });
  const driver = await onlineDriver(server);
  const people = [customer, shop.owner, driver];
  const sockets = await Promise.all(people.map(person => person.connect()));
  const pushes = await Promise.all(people.map(person => listenForPush(server, person)));

  const { order } = await orderAt(server, 'placed', { shop, customer });
  // A driver is notified only when the order is almost ready.
  await act(shop.owner, 'acceptOrder', order, { prepMinutes: 5 });
  await server.runJobs();
  await sockets[2].waitFor('notice');
  await act(driver, 'claimOrder', order);
  await act(customer, 'sendMessage', order, { body: 'Soy Mariana, de Hidalgo 214' });
  await act(shop.owner, 'readyOrder', order);
  await act(driver, 'pickUpOrder', order);
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

  const expected = [
    ['order_accepted', 'driver_assigned', 'order_ready', 'order_picked_up', 'order_delivered'],
    ['order_placed', 'driver_assigned', 'chat_message', 'order_picked_up', 'order_delivered'],
    ['offer_nearby', 'chat_message', 'order_ready'],
  ];
  for (const [index, kinds] of expected.entries()) {
    const heard = () => sockets[index].received('notice');
    await expect.poll(() => heard().map(notice => notice.kind)).toEqual(kinds);
    const pushed = await pushes[index]();
    expect(pushed.map(({ data, title, body }) => ({ ...data, title, body }))).toMatchObject(
      heard(),
    );
    expect(heard().every(notice => notice.role === roles[index])).toBe(true);
    expect(JSON.stringify(pushed)).not.toMatch(/Mariana|Beto|Lupe|Hidalgo|\+52/);
  }
  expect(sockets[0].received('notice')[0]).toMatchObject({
    orderId: order.id,
    title: `Pedido aceptado #${order.code}`,
    body: 'Ya lo están preparando. Estará listo en 5 min.',
  });
  expect(sockets[2].received('notice')[0].body).toBe('Earn $30.00 for delivering it.');
  await driver.call('updateDriver', { body: { online: false } });
});

test('every notice is fully worded for every role, in both languages', () => {
  const facts = { code: 'K7M4QD', minutes: 10, amountCents: 125_050 };
  for (const kind of noticeKinds) {
    for (const role of roles) {
      const [es, en] = languages.map(language => wordNotice({ kind, role, facts, language }));
      expect(es.title + es.body + en.title + en.body).not.toMatch(/[{}]|undefined/);
      expect(es.body).not.toBe(en.body);
    }
  }
});

test('a change that is rolled back tells nobody', async () => {
  const person = await signIn(server);
  const [socket, pushed] = [await person.connect(), await listenForPush(server, person)];
  const failing = server.ctx.db.transaction(async tx => {
    await queueNotification(server.ctx, tx, refund(person, 100));
    throw new Error('The change failed');
  });
  await expect(failing).rejects.toThrow('The change failed');
  await tell(refund(person, 200));

  await socket.waitFor('notice');
  for (const notices of [socket.received('notice'), await pushed(), await missedBy(person)]) {
    expect(notices.map(notice => notice.body)).toEqual(['We refunded you $2.00.']);
  }
});

test("settings silence updates, chat and offers, but not a new order or the driver's knock", async () => {
  const shop = await openStore(server);
  const customer = await customerWithAddress(server);
  const driver = await onlineDriver(server);
  const notifications = { orderUpdates: false, chat: false, offers: false };
  for (const person of [customer, shop.owner, driver]) {
    await person.call('updateMe', { body: { notifications } });
  }
  const socket = await customer.connect();

  const { order } = await orderAt(server, 'picked_up', { shop, customer, driver });
  await act(driver, 'sendMessage', order, { body: 'Ya estoy afuera' });
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);

  const aboutOrder = async person =>
    (await missedBy(person)).filter(notice => notice.orderId).map(notice => notice.kind);
  expect(await aboutOrder(customer)).toEqual(['nobody_at_door']);
  expect(await aboutOrder(shop.owner)).toEqual(['order_placed']);
  expect(await aboutOrder(driver)).toEqual([]);
  await socket.waitFor('order:changed', changed => changed.status === 'picked_up');
});

test('the progress switch does not silence a rejection', async () => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  await customer.call('updateMe', { body: { notifications: { orderUpdates: false } } });
  await act(owner, 'rejectOrder', order, { reason: 'Sin gas' });
  expect(await missedBy(customer)).toMatchObject([{ kind: 'order_rejected' }]);
});

test('each phone acknowledges for itself, and a new one is spared what was shown before', async () => {
  const first = await signIn(server);
  const second = await signIn(server, { phone: first.phone });
  const stranger = await signIn(server);
  await tell(refund(first, 100));
  const [notice] = await missedBy(first);

  await stranger.call('acknowledgeNotices', { body: { ids: [notice.id] } });
  expect(await missedBy(first)).toEqual([notice]);
  await acknowledgeAll(first);
  expect(await missedBy(first)).toEqual([]);
  expect(await missedBy(second)).toEqual([notice]);

  await tell(refund(first, 200));
  const third = await signIn(server, { phone: first.phone });
  expect(await missedBy(third)).toMatchObject([{ body: 'We refunded you $2.00.' }]);
});

test('a failed push is retried, without repeating it on the phone that got it', async () => {
  const first = await signIn(server);
  const second = await signIn(server, { phone: first.phone });
  const toFirst = await listenForPush(server, first);
  const toSecond = await listenForPush(server, second, 'up-of-the-unlucky-phone');
  const { send } = server.push;
  vi.spyOn(server.push, 'send').mockImplementation(message =>
    message.token === 'up-of-the-unlucky-phone' ? Promise.reject(new Error('429')) : send(message),
  );

  await tell(refund(first));
  await server.advance(5);
  expect([(await toFirst()).length, (await toSecond()).length]).toEqual([1, 0]);
  vi.restoreAllMocks();
  await server.advance(60);
  await server.advance(60);
  expect([(await toFirst()).length, (await toSecond()).length]).toEqual([1, 1]);
});

test('two servers share a burst of pushes, and send each once', async () => {
  const person = await signIn(server);
  const pushed = await listenForPush(server, person);
  const gateways = { ...server.options.gateways, push: server.push };
  const twin = await startDevServer({ ...server.options, gateways });
  try {
    await tell(...Array.from({ length: 300 }, (_, index) => refund(person, index + 1)));
    await Promise.all([twin.runJobs(), server.runJobs()]);
  } finally {
    await twin.close();
  }
  const bodies = (await pushed()).map(message => message.body);
  expect([bodies.length, new Set(bodies).size]).toEqual([300, 300]);
});

test('a push token ends with its sign-in, and follows the phone to its next account', async () => {
  const [leaver, forgetful, next] = [
    await signIn(server),
    await signIn(server),
    await signIn(server),
  ];
  const toLeaver = await listenForPush(server, leaver);
  await leaver.call('signOut', { body: leaver.connection.tokens });
  await listenForPush(server, forgetful, 'up-of-one-shared-phone');
  const toShared = await listenForPush(server, next, 'up-of-one-shared-phone');

  await tell(refund(leaver, 100), refund(forgetful, 200), refund(next, 300));
  expect(await toLeaver()).toEqual([]);
  expect(await toShared()).toMatchObject([{ body: 'We refunded you $3.00.' }]);
});

test('a push token is a plain name, and can be withdrawn', async () => {
  const person = await signIn(server);
  const pushed = await listenForPush(server, person);
  const withPath = person.call('setPushToken', { body: { token: 'one-topic/and another' } });
  expect((await refusalOf(withPath)).code).toBe('invalid_input');
  await person.call('setPushToken', { body: { token: null } });
  await tell(refund(person));
  expect(await pushed()).toEqual([]);
});

test('old news is no longer listed, and its rows are pruned', async () => {
  const { customer } = await orderAt(server, 'delivered');
  await tell(refund(customer));
  await server.advance(3 * 3600);
  expect(await kindsMissedBy(customer)).toEqual(['refund_issued']);

  await server.advance(3 * 24 * 3600);
  const rows = await server.ctx.db.rows('select from notices where user_id = $1', [customer.id]);
  expect(rows).toEqual([]);
});
