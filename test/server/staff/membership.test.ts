import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { tablesHolding } from '../../support/everyTable';
import { operator } from '../../support/operator';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaff, removeStaff } from '../../support/staff';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createFixture(stage, person) {
  const shop = await openStore(server);
  const member = await addStaff(server, shop, person);
  return { member, ...(await orderAt(server, stage, { shop })) };
}

const listNotifications = async person => (await person.call('listMissedNotices')).items;
const listCalls = async person => (await person.call('listCalls')).items;
const hasSmsAbout = (person, order) =>
  server.sms.read(person.phone).some(({ text }) => text.includes(order.code));

test('a new order that nobody acknowledges reaches every member by SMS', async () => {
  const { member, owner, order } = await createFixture('placed');
  await server.advance(61);
  expect([hasSmsAbout(member, order), hasSmsAbout(owner, order)]).toEqual([true, true]);
});

test("one member's acknowledgement spares the others the SMS", async () => {
  const { member, owner, order } = await createFixture('placed');
  const ids = (await listNotifications(member)).map(({ id }) => id);
  await member.call('acknowledgeNotices', { body: { ids } });
  await server.advance(61);
  expect(hasSmsAbout(owner, order)).toBe(false);
});

test("the order's history names the member who accepted it", async () => {
  const { member, order } = await createFixture('placed');
  await act(member, 'acceptOrder', order, { prepMinutes: 20 });
  const { history } = await operator(server, 'order', order.code);
  expect(history.at(-1)).toMatchObject({ actor: 'store', member: member.name });
});

test("staff chat under their own name, and the owner under the store's", async () => {
  const { member, owner, customer, order, shop } = await createFixture('placed');
  await act(member, 'sendMessage', order, { id: randomUUID(), body: '¿Con cebolla?' });
  await act(owner, 'sendMessage', order, { id: randomUUID(), body: 'Ya casi' });
  const { items } = await act(customer, 'listMessages', order);
  expect(items.map(({ senderName }) => senderName)).toEqual([member.name, shop.store.name]);
});

test('staff confirm cash under their own name', async () => {
  const { member, driver, shop } = await createFixture('delivered');
  const params = { id: randomUUID() };
  await driver.call('recordHandover', {
    params,
    body: { storeId: shop.store.id, amountCents: 5000 },
  });
  expect(await member.call('confirmHandover', { params })).toMatchObject({
    status: 'confirmed',
    staffName: member.name,
  });
});

test('staff can mark a product sold out, but not change its price with it', async () => {
  const shop = await openStore(server);
  const member = await addStaff(server, shop);
  const updateProduct = body =>
    member.call('updateProduct', { params: { ...shop.params, pid: shop.products[0].id }, body });
  expect((await refusalOf(updateProduct({ available: false, priceCents: 1 }))).status).toBe(403);
  expect(await updateProduct({ available: false })).toEqual({
    ...shop.products[0],
    available: false,
  });
});

describe("a driver's call to the store", () => {
  async function startStoreCall() {
    const fixture = await createFixture('claimed');
    const { id } = await act(fixture.driver, 'startCall', fixture.order, { to: 'store' });
    return { ...fixture, params: { id } };
  }

  test('rings every member until the first answers', async () => {
    const { member, owner, params } = await startStoreCall();
    const ownerSocket = await owner.connect();
    expect(await listCalls(owner)).toMatchObject([{ status: 'ringing' }]);
    await member.call('answerCall', { params });
    expect((await ownerSocket.waitFor('call:ended')).ending).toBe('answered_elsewhere');
    expect((await refusalOf(owner.call('answerCall', { params }))).status).toBe(404);
  });

  test('names the member of staff who answered', async () => {
    const { member, driver, shop, params } = await startStoreCall();
    await member.call('answerCall', { params });
    expect(await listCalls(driver)).toMatchObject([
      { other: { name: `${member.name} · ${shop.store.name}` } },
    ]);
  });

  test('is declined only when every member has declined', async () => {
    const { member, owner, driver, params } = await startStoreCall();
    await owner.call('endCall', { params, body: {} });
    expect(await listCalls(driver)).toMatchObject([{ status: 'ringing' }]);
    await member.call('endCall', { params, body: {} });
    expect(await listCalls(driver)).toEqual([]);
  });

  test('ends when the member who holds it is removed', async () => {
    const { member, driver, shop, params } = await startStoreCall();
    await member.call('answerCall', { params });
    await removeStaff(shop, member);
    expect(await listCalls(driver)).toEqual([]);
  });

  test('is possible during a return, unlike a call to the customer', async () => {
    const { member, driver, order } = await createFixture('picked_up');
    await operator(server, 'cancel', order.code, '--reason', 'Dirección falsa');
    expect((await refusalOf(act(driver, 'startCall', order, { to: 'customer' }))).code).toBe(
      'call_not_possible',
    );
    await act(driver, 'startCall', order, { to: 'store' });
    await server.runJobs();
    expect(await listCalls(member)).toMatchObject([{ status: 'ringing' }]);
  });
});

test("a removed member's open socket hears nothing more of the store", async () => {
  const { member, owner, shop, order } = await createFixture('placed');
  const socket = await member.connect();
  await removeStaff(shop, member);
  await act(owner, 'acceptOrder', order, { prepMinutes: 20 });
  await server.advance(0);
  await socket.waitFor('resync');
  expect(socket.events.map(({ name }) => name)).toEqual(['account:changed', 'notice', 'resync']);
});

test("a removal replaces the member's pending notifications with its own", async () => {
  const { member, shop } = await createFixture('placed');
  await removeStaff(shop, member);
  expect(await listNotifications(member)).toMatchObject([{ kind: 'staff_removed' }]);
});

test("a member's deletion leaves the store and its open order as they are", async () => {
  const { member, owner, order } = await createFixture('placed', { name: 'Yatzil Bautista' });
  await act(member, 'acceptOrder', order, { prepMinutes: 20 });
  const readState = () => Promise.all([owner.call('getOwnStore'), act(owner, 'getOrder', order)]);
  const stateBefore = await readState();
  await member.call('deleteMe');
  expect(await readState()).toEqual(stateBefore);
  expect(await tablesHolding(server, 'Yatzil', member.phone.slice(3))).toEqual([]);
});

test("an owner's deletion removes the staff", async () => {
  const shop = await openStore(server);
  const member = await addStaff(server, shop);
  await shop.owner.call('deleteMe');
  expect(await member.call('getMe')).toMatchObject({ roles: ['customer'], workplace: null });
});

test("a member's suspension takes them off the staff and leaves the store approved", async () => {
  const shop = await openStore(server);
  const member = await addStaff(server, shop);
  await operator(server, 'suspend', member.id, '--reason', 'Fraude');
  expect((await shop.owner.call('listStaff', { params: shop.params })).items).toEqual([]);
  expect((await shop.owner.call('getOwnStore')).approved).toBe(true);
});
