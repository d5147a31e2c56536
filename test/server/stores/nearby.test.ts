import { searchable } from '@huacal/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { demoPlaces } from '../../../dev/town';
import { signIn } from '../../support/client';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const { plaza, market, home, acrossRiver, village } = demoPlaces;
// 5 March 2027 is a Friday.
const local = text => new Date(`2027-03-${text}-06:00`).toISOString();

let server, customer, tacos, bakery, pharmacy, remote;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(local('05T09:00'));
  customer = await signIn(server);
  tacos = await openStore(server, { ...plaza });
  bakery = await openStore(server, {
    ...home,
    name: 'Panadería La Espiga',
    category: 'other',
    hours: {
      fri: [
        { open: '08:00', close: '12:00' },
        { open: '18:00', close: '23:00' },
      ],
    },
    products: [
      { name: 'Pay de limón', priceCents: 3500 },
      { name: 'Concha', priceCents: 1200, available: false },
    ],
  });
  pharmacy = await openStore(server, {
    ...acrossRiver,
    name: 'Farmacia de Noche',
    category: 'pharmacy',
    hours: { fri: [{ open: '19:00', close: '02:00' }] },
    products: [{ name: 'Gasas', priceCents: 1500 }],
  });
  remote = await openStore(server, { ...village, name: 'Tacos del Cerro' });
  return server.close;
});

const list = async (query = {}) =>
  (await customer.call('listStores', { query: { ...home, ...query } })).items;
const ids = stores => stores.map(each => each.id ?? each.store.id);
const read = (shop, query) => customer.call('getStore', { params: shop.params, query });

describe("Home's list", () => {
  test('open stores come first, then closed ones with their next opening', async () => {
    expect(ids(await list())).toEqual(ids([bakery, tacos, pharmacy]));
    server.clock.set(local('05T15:00'));
    const stores = await list();
    expect(ids(stores)).toEqual(ids([tacos, bakery, pharmacy]));
    expect(stores[1]).toMatchObject({ openNow: false, opensAt: local('05T18:00') });
  });

  test('distance is by road from the store, and a store past 8 km is out of reach', async () => {
    const [meters] = server.ctx.town.roadMeters([plaza], home, 8000);
    expect(await read(tacos, home)).toMatchObject({ distanceMeters: meters, etaMinutes: 35 });
    expect(await read(remote, market)).toMatchObject({ distanceMeters: null, etaMinutes: null });
    expect(ids(await list(village))).toEqual(ids([remote]));
    expect(await list({ lat: 40.4, lng: -3.7 })).toEqual([]);
  });

  test('a store is listed only while it has a product', async () => {
    const { owner, store, products } = await openStore(server, {
      ...plaza,
      products: [{ name: 'Pan', priceCents: 500 }],
    });
    expect(ids(await list())).toContain(store.id);
    await owner.call('archiveProduct', { params: { id: store.id, pid: products[0].id } });
    expect(ids(await list())).not.toContain(store.id);
  });

  test('a category narrows it', async () => {
    expect(ids(await list({ category: 'pharmacy' }))).toEqual(ids([pharmacy]));
    expect(await list({ category: '', q: '' })).toHaveLength(3);
  });

  test.each([
    ['  PANADERIA ', [['Panadería La Espiga']]],
    ['dona lupe', [['Taquería Doña Lupe']]],
    ['limones', [['Panadería La Espiga', 'Pay de limón']]],
    ['taco de pastór', [['Taquería Doña Lupe', 'Tacos al pastor']]],
    ['agua de la casa', [['Taquería Doña Lupe', 'Agua de jamaica']]],
    ['concha', []],
    ['%', []],
    ["'\\_\0", []],
  ])('searching %j finds %j', async (q, expected) => {
    const stores = await list({ q });
    expect(stores.map(store => [store.name, ...store.matches.map(m => m.name)])).toEqual(expected);
  });

  test('the database and the app fold names alike', async () => {
    const unit = fc.constantFrom(...'aZ9 áÉíÓúÜñÑçß-_%.,\'"¿¡½°🌮\u0301');
    const names = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 7, numRuns: 500 });
    const rows = await server.ctx.db.rows('select searchable(unnest($1::text[]))', [names]);
    expect(rows.map(row => row.searchable.trim())).toEqual(
      names.map(name => searchable(name).trim()),
    );
  });
});

describe('opening and closing', () => {
  test('a Friday night store is open on Saturday until 02:00', async () => {
    server.clock.set(local('06T01:59'));
    expect(await read(pharmacy)).toMatchObject({ openNow: true, closesAt: local('06T02:00') });
    server.clock.set(local('06T02:00'));
    expect(await read(pharmacy)).toMatchObject({ openNow: false, opensAt: local('12T19:00') });
  });

  const change = body => tacos.owner.call('updateStore', { params: tacos.params, body });

  test('a pause ends by itself after 30 minutes, and other settings leave it alone', async () => {
    const { pausedUntil } = await change({ paused: true });
    await change({ minOrderCents: 100 });
    server.clock.advance(29 * 60);
    expect(await read(tacos)).toMatchObject({ openNow: false, opensAt: pausedUntil });
    server.clock.advance(60);
    expect(await read(tacos)).toMatchObject({ openNow: true, pausedUntil: null });
  });

  test("Home's list shows a change at once", async () => {
    await list();
    await change({ deliveryFeeCents: 1234 });
    expect((await list({ q: 'lupe' }))[0].deliveryFeeCents).toBe(1234);
  });

  test('the switch closes with no promised opening, and turning it on ends a pause', async () => {
    await change({ paused: true });
    expect(await change({ isOpen: false })).toMatchObject({ openNow: false, opensAt: null });
    expect(await change({ isOpen: true })).toMatchObject({ openNow: true, pausedUntil: null });
  });
});
