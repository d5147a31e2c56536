import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseLimits, DatabaseUnavailable, openDatabase } from '@huacal/server/core/database';
import { createLog } from '@huacal/server/core/log';
import { connectOrExplain } from '@huacal/server/core/migrate';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { eventually, refusalOf } from '../../support/client';
import { runCommand } from '../../support/operator';
import { act, customerWithAddress, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const log = createLog('silent');
const server = await startTestServer({ log });
afterAll(() => server.close());

/** Locks the store's row from another connection. Returns the function that unlocks it. */
async function lockStoreRow({ store }) {
  const client = await connectOrExplain(server.databaseUrl);
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from stores where id = $1 for update', [store.id]);
  return () => client.query('rollback');
}

const waitUntilBlocked = () =>
  eventually(() =>
    server.ctx.db.run(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    ),
  );

function openTestDatabase(limits) {
  const db = openDatabase(server.databaseUrl, log, { ...databaseLimits.requests, ...limits });
  onTestFinished(() => db.close());
  return db;
}

test.each([10, 50])('%i orders fail on a locked store while another is served', async count => {
  const [lockedStore, otherStore] = [await openStore(server), await openStore(server)];
  const [otherCustomer, ...customers] = await Promise.all(
    Array.from({ length: count + 1 }, () => customerWithAddress(server)),
  );
  await lockStoreRow(lockedStore);
  const failures = customers.map(customer => refusalOf(placeOrder(customer, lockedStore)));
  await waitUntilBlocked();

  const firstResult = await Promise.race([placeOrder(otherCustomer, otherStore), ...failures]);

  expect(firstResult.status).toBe('placed');
  expect(await Promise.all(failures)).toMatchObject(
    Array(count).fill({ status: 503, code: 'unavailable' }),
  );
});

test('a transaction that meets a brief lock is retried, and runs its effects once', async () => {
  const shop = await openStore(server);
  const unlock = await lockStoreRow(shop);
  const counts = { attempts: 0, effects: 0 };

  await server.ctx.db.transaction(async tx => {
    tx.afterCommit(() => counts.effects++);
    if (++counts.attempts === 3) {
      await unlock();
    }
    await tx.run('select from stores where id = $1 for update', [shop.store.id]);
  });

  expect(counts).toEqual({ attempts: 3, effects: 1 });
});

test('a locked store delays only its own deadlines', async () => {
  const [locked, other] = [await orderAt(server, 'placed'), await orderAt(server, 'placed')];
  const getStatus = async ({ customer, order }) => (await act(customer, 'getOrder', order)).status;
  const unlock = await lockStoreRow(locked.shop);

  await server.advance(600);
  expect([await getStatus(locked), await getStatus(other)]).toEqual(['placed', 'cancelled']);

  await unlock();
  await server.runJobs();
  expect(await getStatus(locked)).toBe('cancelled');
});

test('jobs run while requests hold every connection of their pool', async () => {
  const { customer, order } = await orderAt(server, 'placed');
  const releases = [];
  const transactions = Array.from({ length: databaseLimits.requests.connections }, () =>
    server.ctx.db.transaction(() => new Promise(resolve => releases.push(resolve))),
  );
  await eventually(() => releases.length === transactions.length);

  await server.advance(600);

  releases.forEach(release => release());
  await Promise.all(transactions);
  expect((await act(customer, 'getOrder', order)).cancelCause).toBe('timeout');
});

test('a statement is canceled after statementTimeoutMs', async () => {
  const db = openTestDatabase({ statementTimeoutMs: 200 });

  await expect(db.run('select pg_sleep(30)')).rejects.toThrow(DatabaseUnavailable);
});

test('an idle transaction loses its locks after idleTransactionTimeoutMs', async () => {
  const db = openTestDatabase({ idleTransactionTimeoutMs: 200 });
  const tryLock = () => server.ctx.db.run('select where pg_try_advisory_xact_lock(1)');

  const idleTransaction = db.transaction(async tx => {
    await tx.run('select pg_advisory_xact_lock(1)');
    await eventually(tryLock);
  });

  await expect(idleTransaction).rejects.toThrow(DatabaseUnavailable);
});

test('the operator’s connections have no statement or idle-transaction timeout', async () => {
  const timeouts = await openTestDatabase(databaseLimits.operator).one(
    `select current_setting('statement_timeout') as statement,
       current_setting('idle_in_transaction_session_timeout') as idle_transaction`,
  );

  expect(timeouts).toEqual({ statement: '0', idleTransaction: '0' });
});

test('an export that meets a brief lock still writes its file', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'huacal-export-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const client = await connectOrExplain(server.databaseUrl);
  onTestFinished(() => client.end());
  await client.query('begin; lock table ledger_entries');
  const attemptStartTimes = new Set();

  const result = runCommand(server, 'export', 'ledger', join(directory, 'ledger.csv'));
  await eventually(async () => {
    const attempts = await server.ctx.db.rows(
      `select xact_start::text from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query like 'declare%'`,
    );
    attempts.forEach(({ xactStart }) => attemptStartTimes.add(xactStart));
    return attemptStartTimes.size > 1;
  });
  await client.query('rollback');

  expect(await result).toMatchObject({ exitCode: 0, errors: '' });
});
