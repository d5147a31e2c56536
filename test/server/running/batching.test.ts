import { connectOrExplain } from '@huacal/server/core/migrate';
import { reportPosition } from '@huacal/server/dispatch/positions';
import { callerOf } from '@huacal/server/users/caller';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { beside, onlineDriver } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const { ctx } = server;
const drivers = [await onlineDriver(server), await onlineDriver(server)];
const [firstId, secondId] = drivers.map(driver => driver.id);

const readPosition = driverId =>
  ctx.db.one('select lat, lng from drivers where user_id = $1', [driverId]);

test('simultaneous requests each get their own caller', async () => {
  const [firstToken, secondToken] = drivers.map(driver => driver.connection.tokens.accessToken);

  const callers = await Promise.all(
    [secondToken, firstToken, secondToken].map(token => callerOf(ctx, token)),
  );

  expect(callers.map(caller => caller.userId)).toEqual([secondId, firstId, secondId]);
});

describe('simultaneous positions', () => {
  test('are each stored for their own driver', async () => {
    const expected = [beside(ctx.town.center, 100), beside(ctx.town.center, 200)];

    await Promise.all([
      reportPosition(ctx, firstId, expected[0]),
      reportPosition(ctx, secondId, expected[1]),
    ]);

    expect([await readPosition(firstId), await readPosition(secondId)]).toEqual(expected);
  });

  test('wait only for the lock on their own driver', async () => {
    const expected = beside(ctx.town.center, 300);
    const client = await connectOrExplain(server.databaseUrl);
    onTestFinished(() => client.end());
    await client.query('begin');
    await client.query('select from drivers where user_id = $1 for update', [firstId]);

    const blockedReport = reportPosition(ctx, firstId, expected);
    await reportPosition(ctx, secondId, expected);
    expect(await readPosition(secondId)).toEqual(expected);

    await client.query('rollback');
    await blockedReport;
    expect(await readPosition(firstId)).toEqual(expected);
  });
});

test('a transaction that has rolled back runs no further statement', async () => {
  let transaction;
  await ctx.db
    .transaction(async tx => {
      transaction = tx;
      throw new Error('rejected');
    })
    .catch(() => undefined);

  await expect(transaction.run('select 1')).rejects.toMatchObject({
    cause: { message: 'rejected' },
  });
});

describe('after a statement of a transaction fails', () => {
  const DIVISION_BY_ZERO = { code: '22012' };

  test('one that was started with it reports the same error', async () => {
    const transaction = ctx.db.transaction(tx =>
      Promise.all([tx.run('select 1 / 0').catch(() => undefined), tx.run('select 1')]),
    );

    await expect(transaction).rejects.toMatchObject(DIVISION_BY_ZERO);
  });

  test('the commit fails, even if the error was caught', async () => {
    const transaction = ctx.db.transaction(tx => tx.run('select 1 / 0').catch(() => undefined));

    await expect(transaction).rejects.toMatchObject(DIVISION_BY_ZERO);
  });
});
