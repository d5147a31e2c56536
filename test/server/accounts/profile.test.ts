import { randomUUID } from 'node:crypto';
import { limits } from '@huacal/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const home = () => ({ label: 'Casa', text: "O'Gorman 12; int. 3", ...server.ctx.town.center });

test('a profile is tidied, and changes only in the fields that are sent', async () => {
  const ana = await signIn(server);
  const update = body => ana.call('updateMe', { body });
  await update({ name: '  Ana   Mari\u0301a 🌮', email: ' Ana@Correo.MX ' });
  expect(await update({ notifications: { chat: false } })).toMatchObject({
    name: 'Ana María 🌮',
    email: 'ana@correo.mx',
    notifications: { orderUpdates: true, chat: false, offers: true, waitingOrders: false },
  });
  expect((await update({ email: ' ' })).email).toBeNull();
});

test.each([
  ['es', { name: ' A ' }, 'name: Mínimo 2 caracteres'],
  ['en', { name: 'A'.repeat(41) }, 'name: At most 40 characters'],
  ['en', { name: 'An\u0000a' }, 'name: Contains characters that cannot be saved'],
  ['es', { email: 'ana@' }, 'email: Revisa tu correo'],
])('a bad profile is refused in %s: %j', async (language, body, message) => {
  const ana = await signIn(server, { language });
  expect(await refusalOf(ana.call('updateMe', { body }))).toMatchObject({ status: 400, message });
});

test('an address is saved once under its id, edited and deleted, by its owner alone', async () => {
  const [ana, other] = [await signIn(server), await signIn(server)];
  const body = { ...home(), id: randomUUID(), reference: 'Portón verde' };
  const params = { id: body.id };
  await ana.call('addAddress', { body });
  await ana.call('addAddress', { body });
  await ana.call('addAddress', { body: { ...body, label: 'Trabajo' } });

  expect((await refusalOf(other.call('addAddress', { body }))).status).toBe(404);
  await other.call('deleteAddress', { params });
  expect((await ana.call('listAddresses')).items).toEqual([
    { ...body, userId: ana.id, label: 'Trabajo' },
  ]);

  await ana.call('deleteAddress', { params });
  expect((await ana.call('listAddresses')).items).toEqual([]);
});

test('addresses stop at the limit', async () => {
  const ana = await signIn(server);
  const results = await Promise.allSettled(
    Array.from({ length: limits.addressesPerPerson + 1 }, () =>
      ana.call('addAddress', { body: home() }),
    ),
  );
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['too_many_addresses']);
});

test("signing out erases a driver's last position", async () => {
  const driver = await onlineDriver(server);
  await driver.call('signOut', { body: driver.connection.tokens });
  expect(
    await server.ctx.db.one('select online, lat, lng from drivers where user_id = $1', [driver.id]),
  ).toEqual({ online: false, lat: null, lng: null });
});

test('a driver who signs out with two orders goes offline and keeps their position', async () => {
  const { shop, customer, driver } = await orderAt(server, 'claimed');
  const { order } = await orderAt(server, 'ready', { shop, customer });
  await act(driver, 'claimOrder', order);

  await driver.call('signOut', { body: driver.connection.tokens });

  expect(
    await server.ctx.db.one('select online, lat from drivers where user_id = $1', [driver.id]),
  ).toEqual({ online: false, lat: expect.any(Number) });
});
