import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { finishOpenWork } from '../upgrade/finishOpenWork';
import { getOrder, replayQuery, requestAs } from '../upgrade/requests';
import {
  FIXTURE_DIRECTORY,
  manifest,
  readFixture,
  startRestoredServer,
} from '../upgrade/restoredServer';

/** The tile that holds the stored town's centre. */
const CENTER_TILE = '16/14745/29243';
const STORED_DOOR_DEADLINE = '2027-01-06T19:29:57.083Z';

let server;
async function startServer() {
  server = await startRestoredServer();
}
const closeServer = () => server?.close();

describe('reading the released data', () => {
  beforeAll(startServer);
  afterAll(closeServer);

  test('an answer that the operator stored stays private', async () => {
    const { problems } = await getOrder(server, manifest.orders.refundedCash);

    expect(problems).toMatchObject([{ settledAt: expect.any(String), resolution: null }]);
  });

  test.each(readFixture('expected/restored.json'))(
    '$name matches the released response',
    async ({ query, expected }) => {
      expect(await replayQuery(server, query)).toMatchObject(expected);
    },
  );

  test('each gateway problem refers to the payment or refund that its note names', async () => {
    const problems = await server.ctx.db.rows(
      `select distinct kind, starts_with(note, coalesce(p.provider_ref, r.provider_ref)) as is_linked
       from problems
       left join payment_records p on p.id = payment_id
       left join refunds r on r.id = refund_id
       where kind like '%failed' order by kind`,
    );

    expect(problems).toEqual([
      { kind: 'capture_failed', isLinked: true },
      { kind: 'refund_failed', isLinked: true },
      { kind: 'void_failed', isLinked: true },
    ]);
  });

  test('the door timer is extended by no more than the time that the upgrade took', async () => {
    const { doorDeadlineAt } = await getOrder(server, manifest.orders.atDoorCard);

    const extensionMs = Date.parse(doorDeadlineAt) - Date.parse(STORED_DOOR_DEADLINE);
    expect(extensionMs).toBeGreaterThanOrEqual(0);
    expect(extensionMs).toBeLessThan(60_000);
  });

  test('every photo and thumbnail is served unchanged', async () => {
    const fileNames = await readdir(join(FIXTURE_DIRECTORY, 'photos'));

    expect(fileNames).toHaveLength(6);
    for (const fileName of fileNames) {
      const response = await fetch(`${server.url}/photos/${fileName}`);
      const expected = await readFile(join(FIXTURE_DIRECTORY, 'photos', fileName));
      expect(Buffer.from(await response.arrayBuffer())).toEqual(expected);
    }
  });

  test('a map tile is drawn from the town directory', async () => {
    const response = await fetch(`${server.url}/dev/tiles/${CENTER_TILE}.png`);

    const { entropy } = await sharp(await response.arrayBuffer()).stats();
    expect(entropy).toBeGreaterThan(0);
  });

  test('an unacknowledged new order is sent as one SMS message', async () => {
    const { accounts, orders } = manifest;

    await server.advance(1);

    const messages = server.sms.read(accounts.owner.phone);
    expect(messages.filter(({ text }) => text.includes(orders.placedCash.code))).toHaveLength(1);
  });

  test.each(['suspendedCustomer', 'deletedCustomer'])('%s stays signed out', async accountName => {
    await expect(requestAs(server, accountName, 'GET /me')).rejects.toThrow(/returned 40[13]/);
  });
});

describe('continuing from the released data', () => {
  beforeEach(startServer);
  afterEach(closeServer);

  test('open orders and handovers finish with the released figures', async () => {
    await finishOpenWork(server);

    for (const { name, query, expected } of readFixture('expected/finished.json')) {
      expect.soft(await replayQuery(server, query), name).toMatchObject(expected);
    }
  });

  test('a saved card pays for a new order', async () => {
    const { cardOrderRequest } = manifest;
    const headers = { 'idempotency-key': randomUUID() };

    const order = await requestAs(server, 'customer', 'POST /orders', cardOrderRequest, headers);

    expect(order).toMatchObject({ paymentStatus: 'authorized', totalCents: 13_000 });
  });

  test('running timers still cancel their orders', async () => {
    const expectedCauses = {
      placedCash: 'timeout',
      preparingCash: 'preparing_too_long',
      readyCard: 'no_driver',
      atDoorCard: 'nobody_at_door',
    };

    await server.advance(2 * 3600);

    for (const [name, cancelCause] of Object.entries(expectedCauses)) {
      const order = await getOrder(server, manifest.orders[name]);
      expect.soft(order, name).toMatchObject({ status: 'cancelled', cancelCause });
    }
  });
});

test('two hours of downtime for the upgrade cancel no order that is under way', async () => {
  const upgradedServer = await startRestoredServer({ downtimeSeconds: 2 * 3600 });
  onTestFinished(() => upgradedServer.close());

  for (const name of ['preparingCash', 'readyCard', 'atDoorCard']) {
    expect
      .soft((await getOrder(upgradedServer, manifest.orders[name])).cancelCause, name)
      .toBeNull();
  }
});

test('two stored stores with one name get distinct slugs', async () => {
  const restored = await startRestoredServer();
  onTestFinished(() => restored.close());
  const stores = await restored.ctx.db.rows(
    `select slug from stores where name in (select name from stores group by name having count(*) > 1)
     order by slug`,
  );
  const [{ slug }] = stores;
  expect(stores).toEqual([{ slug }, { slug: `${slug}-2` }]);
  expect((await fetch(`${restored.url}/tienda/${slug}`)).status).toBe(200);
});
