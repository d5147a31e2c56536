import { decideOnStore } from '@huacal/server/accounts/storeApproval';
import { beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { startTestServer } from '../../support/server';
import { openStore, storeApplication } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const apply = (person, fields) =>
  person.call('applyAsStore', { body: storeApplication(server, fields) });

test('customers see nothing of a store until it is approved, and its owner hears at once', async () => {
  const { owner, params } = await openStore(server, { approved: false });
  const customer = await signIn(server);
  const listed = async q =>
    (await customer.call('listStores', { query: { ...server.ctx.town.center, q } })).items.some(
      store => store.id === params.id,
    );
  expect([await listed(), await listed('pastor')]).toEqual([false, false]);
  expect((await refusalOf(customer.call('getMenu', { params }))).status).toBe(404);
  expect((await refusalOf(customer.call('getStore', { params }))).status).toBe(404);
  expect((await owner.call('getMenu', { params })).sections[0].products).toHaveLength(2);

  const phone = await owner.connect();
  await server.ctx.db.transaction(tx =>
    decideOnStore(server.ctx, tx, params.id, { approval: 'approved' }),
  );
  await phone.waitFor('account:changed');
  expect((await owner.call('getMe')).store).toMatchObject({ approval: 'approved' });
  expect(await listed()).toBe(true);
  await customer.call('getMenu', { params });

  await server.ctx.db.transaction(tx =>
    decideOnStore(server.ctx, tx, params.id, { approval: 'suspended', reason: 'Adeudo' }),
  );
  expect(await listed()).toBe(false);
  expect((await refusalOf(customer.call('getMenu', { params }))).status).toBe(404);
  expect((await refusalOf(apply(owner))).code).toBe('store_already_registered');
});

test('a refused applicant reads why, and applies again with the menu intact', async () => {
  const { owner, params } = await openStore(server, { approved: false });
  await server.ctx.db.transaction(tx =>
    decideOnStore(server.ctx, tx, params.id, { approval: 'refused', reason: 'Falta el local' }),
  );
  expect(await owner.call('getOwnStore')).toMatchObject({ approvalReason: 'Falta el local' });

  expect(await apply(owner, { addressText: ' Juárez 12 ' })).toMatchObject({
    id: params.id,
    approval: 'pending',
    approvalReason: null,
    addressText: 'Juárez 12',
  });
  expect((await owner.call('getMenu', { params })).sections).toHaveLength(1);
});

test('an application sent several times at once makes one store', async () => {
  const person = await signIn(server);
  const stores = await Promise.all([1, 2, 3].map(() => apply(person)));
  expect(new Set(stores.map(store => store.id)).size).toBe(1);
  expect((await person.call('getMe')).roles).toEqual(['customer', 'store']);
});

test('a driver cannot also sell', async () => {
  const driver = await signIn(server);
  await driver.call('applyAsDriver', { body: { vehicle: 'bike' } });
  expect((await refusalOf(apply(driver))).code).toBe('driver_cannot_sell');
  expect((await driver.call('getMe')).store).toBeNull();
});

test('an owner cannot approve their own store', async () => {
  const { owner, params } = await openStore(server, { approved: false });
  const body = { approved: true, approval: 'approved' };
  expect((await apply(owner, body)).approved).toBe(false);
  expect((await owner.call('updateStore', { params, body })).approved).toBe(false);
});

test('a pin outside the town is refused, and nothing else of that request is saved', async () => {
  const faraway = { lat: 40.4, lng: -3.7 };
  expect((await refusalOf(apply(await signIn(server), faraway))).code).toBe('store_outside_town');

  const { owner, store, params } = await openStore(server);
  const body = { name: 'Otra', lat: faraway.lat };
  expect((await refusalOf(owner.call('updateStore', { params, body }))).code).toBe(
    'store_outside_town',
  );
  expect(await owner.call('getOwnStore')).toEqual(store);
});

test('settings change only what is sent, zero and false included', async () => {
  const { owner, store, params } = await openStore(server, { addressText: 'Juárez 12' });
  const body = { deliveryFeeCents: 0, minOrderCents: 8000, acceptsCard: false };
  expect(await owner.call('updateStore', { params, body })).toEqual({ ...store, ...body });
  const cleared = await owner.call('updateStore', { params, body: { addressText: '' } });
  expect(cleared).toEqual({ ...store, ...body, addressText: null });
});
