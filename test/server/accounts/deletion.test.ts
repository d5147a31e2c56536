import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventually, refusalOf, signIn } from '../../support/client';
import { tablesHolding } from '../../support/everyTable';
import { operator, runCommand } from '../../support/operator';
import { act, beside, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const say = (person, order, body) => act(person, 'sendMessage', order, { id: randomUUID(), body });
const books = () =>
  server.ctx.db.one('select sum(cents) as total, count(*) as lines from ledger_lines');
const DAY = 86_400;

test('nothing of a deleted customer is left in any table, and the books still balance', async () => {
  const at = beside(server.ctx.town.center, 431, 377);
  const customer = await customerWithAddress(server, { name: 'Xóchitl Quiñones', at });
  await customer.call('updateMe', { body: { email: 'xq77@correo.mx' } });
  await customer.call('addAddress', {
    body: {
      ...customer.address,
      label: 'Nido',
      text: 'Privada Colibrí 77',
      reference: 'Zaguán morado',
    },
  });
  await customer.call('setPushToken', { body: { token: `up${'7a'.repeat(16)}` } });
  const shop = await openStore(server);
  const lines = [{ product: shop.products[0], note: 'Alergia al ajonjolí' }];
  const { order, driver } = await orderAt(server, 'picked_up', {
    shop,
    customer,
    lines,
    paymentMethod: 'card',
  });
  await say(customer, order, 'Toque el timbre descompuesto');
  await say(driver, order, 'Ya llegué a Colibrí, Xóchitl');
  await act(driver, 'reportProblem', order, {
    reason: 'wrong_address',
    note: 'No hallo a Xóchitl Quiñones',
  });
  await act(driver, 'deliverOrder', order);
  await act(customer, 'rateOrder', order, { stars: 4, comment: 'Riquísimo todo' });
  const rejected = await orderAt(server, 'placed', { shop, customer });
  await act(shop.owner, 'rejectOrder', rejected.order, { reason: 'Perdón, Xochitl Quiñones' });
  await server.runJobs();

  const traces = [
    'Xóchitl',
    'Quiñones',
    customer.phone.slice(3),
    'xq77',
    'Nido',
    'Colibrí',
    'Zaguán',
    'ajonjolí',
    'timbre',
    'Riquísimo',
    '7a7a7a7a',
    String(at.lat),
  ];
  const before = await books();
  expect((await tablesHolding(server, ...traces)).length).toBeGreaterThan(6);
  const { socket } = await customer.connect();
  await customer.call('deleteMe');
  await server.runJobs();

  // The driver's message names her street, and stays for 30 days.
  expect(await tablesHolding(server, ...traces)).toEqual(['messages']);
  await server.advance(30 * DAY);
  expect(await tablesHolding(server, ...traces)).toEqual([]);
  expect(
    await server.ctx.db.run(
      'select from cards where user_id = $1 union all select from payment_records where customer_id = $1 and raw is not null',
      [customer.id],
    ),
  ).toBe(0);
  expect(await books()).toEqual({ total: 0, lines: before.lines });
  expect(await act(shop.owner, 'getOrder', order)).toMatchObject({
    totalCents: order.totalCents,
    customer: { name: null },
    rating: { stars: 4, comment: null },
  });
  await eventually(() => socket.disconnected);
  expect((await refusalOf(customer.call('getMe'))).status).toBe(401);
});

test('the number starts a new account, with the send limit where it stood', async () => {
  const old = await customerWithAddress(server);
  await old.call('deleteMe');
  const fresh = await signIn(server, { phone: old.phone });
  expect(fresh.id).not.toBe(old.id);
  expect((await fresh.call('listAddresses')).items).toEqual([]);

  const request = () => fresh.call('requestCode', { body: { phone: old.phone } });
  await Promise.all([request(), request(), request()]);
  expect((await refusalOf(request())).status).toBe(429);
});

test('an active order blocks deletion in every role', async () => {
  const { customer, owner, driver } = await orderAt(server, 'claimed');
  for (const person of [customer, owner, driver]) {
    expect((await person.call('previewDeletion')).hasActiveOrder).toBe(true);
    expect(
      (await refusalOf(person.call('deleteMe', { body: { acceptOpenBalance: true } }))).code,
    ).toBe('active_order');
  }
});

test('a deletion that races an order never leaves the order with a deleted party', async () => {
  for (let round = 0; round < 6; round++) {
    const [shop, customer] = [await openStore(server), await customerWithAddress(server)];
    const waiting = await orderAt(server, 'ready');
    const driver = await onlineDriver(server);
    await Promise.allSettled([
      orderAt(server, 'placed', { shop, customer }),
      (round % 2 ? customer : shop.owner).call('deleteMe'),
      act(driver, 'claimOrder', waiting.order),
      driver.call('deleteMe'),
    ]);
  }
  const stranded = await server.ctx.db.rows(
    `select o.code from orders o join stores s on s.id = o.store_id
     join users u on u.id in (o.customer_id, o.driver_id, s.owner_id)
     where o.closed_at is null and u.deletion_requested_at is not null`,
  );
  expect(stranded).toEqual([]);
});

test('with money owed, the person is told first and the operator alone keeps them, for 30 days', async () => {
  const driver = await onlineDriver(server, { name: 'Cuauhtémoc Zárate' });
  await orderAt(server, 'delivered', { driver });
  const traces = ['Zárate', driver.phone.slice(3)];
  expect((await refusalOf(driver.call('deleteMe'))).code).toBe('open_balance');
  await driver.call('deleteMe', { body: { acceptOpenBalance: true } });

  await server.advance(29 * DAY);
  expect(await tablesHolding(server, ...traces)).toEqual(['deletions']);
  expect((await operator(server, 'deletions'))[0]).toMatchObject({
    keptName: driver.name,
    keptPhone: driver.phone,
  });
  expect((await runCommand(server, 'approve-driver', driver.id)).exitCode).toBe(1);

  await server.advance(DAY);
  expect(await tablesHolding(server, ...traces)).toEqual([]);
  expect((await books()).total).toBe(0);
});

test("an owner's store is unlisted, and they are forgotten as soon as they are paid", async () => {
  const owner = await signIn(server, { name: 'Eréndira Yescas' });
  const shop = await openStore(server, { owner });
  const { customer } = await orderAt(server, 'delivered', {
    shop,
    paymentMethod: 'card',
    subtotalCents: 20_000,
  });
  await owner.call('deleteMe', { body: { acceptOpenBalance: true } });

  const { items } = await customer.call('listStores', { query: server.ctx.town.center });
  expect(items.map(store => store.id)).not.toContain(shop.store.id);
  expect(await tablesHolding(server, 'Yescas')).toEqual(['deletions']);
  await operator(server, 'record-payout', shop.store.id, '180');
  await server.runJobs();
  expect(await tablesHolding(server, 'Yescas', owner.phone.slice(3))).toEqual([]);
});

test('the preview gives what a driver owes', async () => {
  const { driver } = await orderAt(server, 'delivered', { subtotalCents: 20_000 });
  expect(await driver.call('previewDeletion')).toMatchObject({ debtCents: 20_000, creditCents: 0 });
});

test('the preview gives what an owner owes and is owed', async () => {
  const { owner } = await orderAt(server, 'delivered', { subtotalCents: 20_000 });
  expect(await owner.call('previewDeletion')).toMatchObject({
    debtCents: 2_000,
    creditCents: 20_000,
  });
});

test('a session that a deletion ended is told so when it refreshes', async () => {
  const person = await signIn(server);
  const { refreshToken } = person.connection.tokens;
  await person.call('deleteMe');
  expect(await refusalOf(person.call('refreshTokens', { body: { refreshToken } }))).toMatchObject({
    status: 401,
    details: { isDeleted: true },
  });
});
