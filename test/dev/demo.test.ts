import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isInBox, storeCategories } from '@huacal/contract';
import { surveyStreets } from '@huacal/town';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDemoServer } from '../../dev/demoServer';
import { prepareDemo } from '../../dev/seed';
import { demoPeople } from '../../dev/seed/people';
import { signInByInbox } from '../../dev/server/apiClient';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { demoStreets, demoTown } from '../../dev/town';
import { freePorts } from '../support/programs';
import { sketchTown } from '../support/sketchedTown';

let plan;
beforeAll(async () => {
  const filesRoot = await mkdtemp(join(tmpdir(), 'huacal-demo-'));
  plan = { town: demoTown(), streets: demoStreets(), filesRoot };
});
afterAll(() => rm(plan.filesRoot, { recursive: true, force: true }));

async function rowsOf(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

test('refuses a database that it did not seed, before migrating it', async () => {
  const { url, drop } = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(drop);
  await rowsOf(url, 'create table invoices (id int)');
  await expect(prepareDemo({ ...plan, databaseUrl: url })).rejects.toThrow(/left untouched/);
  const tables = await rowsOf(url, 'select relname from pg_stat_user_tables');
  expect(tables).toEqual([{ relname: 'invoices' }]);
});

test('names the address of a database that it cannot reach', async () => {
  const [port] = await freePorts(1);
  const starting = prepareDemo({ ...plan, databaseUrl: `postgres://127.0.0.1:${port}/huacal` });
  await expect(starting).rejects.toThrow(new RegExp(`127.0.0.1:${port}.*DATABASE_URL`));
});

test.each(['huacal dev', 'localhost:5432/huacal'])(
  'rejects the malformed DATABASE_URL %j with the expected form',
  async databaseUrl => {
    await expect(prepareDemo({ ...plan, databaseUrl })).rejects.toThrow('must have the form');
  },
);

describe('after a first start that failed halfway', () => {
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase({ isMigrated: false });
    const noStreets = { ...plan, databaseUrl: database.url, streets: { links: [] } };
    await expect(prepareDemo(noStreets)).rejects.toThrow();
  });
  afterAll(() => database.drop());

  async function start(changes) {
    const options = { ...plan, databaseUrl: database.url, onSeeding: vi.fn(), ...changes };
    const server = await startDemoServer({ ...options, filesDir: await prepareDemo(options) });
    onTestFinished(server.close);
    const signIn = async ({ phone }) => (await signInByInbox(server.url, phone)).call;
    const customer = await signIn(demoPeople.customer);
    const [{ lat, lng }] = (await customer('listAddresses')).items;
    const stores = (await customer('listStores', { query: { lat, lng } })).items;
    return { server, signIn, customer, stores, onSeeding: options.onSeeding };
  }

  test('seeds a dozen stores and a week of trade, with nothing left open', async () => {
    const { server, signIn, customer, stores } = await start();
    expect(stores).toHaveLength(12);
    expect(stores[0].name).toBe('Taquería Doña Lupe');
    expect(new Set(stores.map(store => store.category))).toEqual(new Set(storeCategories));
    expect(stores.filter(store => store.openNow && store.closesAt === null)).toHaveLength(3);
    const past = await customer('listOrders', { query: { role: 'customer', state: 'past' } });
    expect(past.items.length).toBeGreaterThan(5);

    const driver = await signIn(demoPeople.driver);
    expect((await driver('getEarnings')).cashHeldCents).toBeGreaterThan(0);
    const loose = await server.ctx.db.rows(
      `select 'order' from orders where status not in ('delivered', 'rejected') or created_at > now()
       union select 'hold' from orders where payment_status = 'authorized'
       union select 'problem' from problems
       union select 'driver' from drivers where online
       union select 'picture' from products where photo_url is null`,
    );
    expect(loose).toEqual([]);
  });

  test('seeds only once, and carries the demo to another town', async () => {
    const sketch = sketchTown();
    sketch.street('-900,0 0,0 900,0', { name: 'Calle Larga' });
    const town = sketch.routed();
    const { stores, onSeeding } = await start({ town, streets: surveyStreets(sketch.entities) });
    expect(onSeeding).not.toHaveBeenCalled();
    expect(stores.filter(store => isInBox(store, town.box))).toHaveLength(12);
    expect(stores[0].addressText).toMatch(/^Calle Larga \d+$/);
  });

  test('draws the pictures again for a checkout that lacks them', async () => {
    await rm(plan.filesRoot, { recursive: true });
    const { server, stores } = await start();
    expect(stores).toHaveLength(12);
    expect((await fetch(server.url + stores[0].coverUrl)).status).toBe(200);
  });
});
