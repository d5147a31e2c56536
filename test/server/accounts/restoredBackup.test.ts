import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { refusalOf } from '../../support/client';
import { tablesHolding } from '../../support/everyTable';
import { act, customerWithAddress, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

let server, backup, delivered, open;

beforeAll(async () => {
  server = await startTestServer();
  const customer = await customerWithAddress(server, { name: 'Donají Toledo' });
  delivered = await orderAt(server, 'delivered', { customer });
  const { shop } = delivered;
  const lines = [{ product: shop.products[0], note: 'Sin chapulines' }];
  open = await orderAt(server, 'placed', { shop, lines });

  await server.stop();
  backup = await createTemporaryDatabase({ copyOf: server.databaseUrl });
  await server.start();
  await act(open.customer, 'cancelOrder', open.order);
  await open.customer.call('deleteMe');
  await delivered.customer.call('deleteMe');

  await server.stop();
  server.options.databaseUrl = backup.url;
  await server.start();
});
afterAll(async () => {
  await server.close();
  await backup.drop();
});

test('an account deleted after the backup is deleted again before the first request', async () => {
  const { customer } = delivered;
  expect((await refusalOf(customer.call('getMe'))).status).toBe(401);
  expect(await tablesHolding(server, 'Toledo', customer.phone.slice(3))).toEqual([]);
});

test('other accounts survive the restore', async () => {
  expect((await delivered.owner.call('getMe')).name).toBe(delivered.owner.name);
});

test('an order that is open in the backup is scrubbed only when it closes', async () => {
  expect((await refusalOf(open.customer.call('getMe'))).status).toBe(401);
  expect(await tablesHolding(server, 'chapulines')).toEqual(['order_items']);
  await act(open.owner, 'rejectOrder', open.order, { reason: 'Ya cerramos' });
  await server.runJobs();
  expect(await tablesHolding(server, 'chapulines')).toEqual([]);
});

test('the deletion log is not served with the photos', async () => {
  const fileNames = await readdir(join(server.ctx.photoDir, '.deletions'));
  expect(fileNames).toHaveLength(2);
  expect((await fetch(`${server.url}/photos/.deletions/${fileNames[0]}`)).status).toBe(404);
});

test('a deletion log that was lost is written again from the database', async () => {
  const logDirectory = join(server.ctx.photoDir, '.deletions');
  await server.stop();
  await rm(logDirectory, { recursive: true });

  await server.start();
  await server.runJobs();

  expect(await readdir(logDirectory)).toHaveLength(2);
});
