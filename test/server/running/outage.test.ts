import { randomBytes } from 'node:crypto';
import { createLog } from '@huacal/server/core/log';
import { connectOrExplain, migrate } from '@huacal/server/core/migrate';
import { expect, onTestFinished, test } from 'vitest';
import { devDatabaseUrl } from '../../../dev/server/databases';
import { refusalOf } from '../../support/client';
import { cuttableProxy } from '../../support/cuttableProxy';
import { operator } from '../../support/operator';
import { act, orderAt } from '../../support/orders';
import { freePorts } from '../../support/programs';
import { startTestServer } from '../../support/server';

test('the server rides out losing PostgreSQL', async () => {
  const server = await startTestServer({ log: createLog('silent') });
  const link = await cuttableProxy(server.databaseUrl, 5432);
  onTestFinished(() => server.close().then(link.close));
  await server.stop();
  server.options.databaseUrl = link.url;
  await server.start();
  const { order, owner, customer } = await orderAt(server, 'placed');
  const app = await customer.connect();
  const accept = () => act(owner, 'acceptOrder', order, { prepMinutes: 20 });

  const midTransaction = server.ctx.db.transaction(async tx => {
    await tx.run("update users set name = 'Half done'");
    link.cut();
  });
  await expect(midTransaction).rejects.toThrow('unavailable');
  await server.runJobs();
  expect((await refusalOf(customer.call('health'))).status).toBe(503);
  expect(await refusalOf(accept())).toMatchObject({ status: 503, code: 'unavailable' });

  link.mend();
  await app.waitFor('resync');
  expect(await accept()).toMatchObject({ status: 'preparing', customer: { name: customer.name } });
  await operator(server, 'cancel', order.code, '--reason', 'Sin luz');
  await app.waitFor('order:changed', changed => changed.status === 'cancelled');
});

test('a database that cannot be reached gets one sentence, without its password', async () => {
  const [port] = await freePorts(1);
  await expect(migrate(`postgres://huacal:hunter2@127.0.0.1:${port}/huacal`)).rejects.toThrow(
    `Can't reach PostgreSQL at 127.0.0.1:${port}: start it, or set DATABASE_URL to its address.`,
  );
});

test('a database that is not in UTF8 is refused', async () => {
  const name = `huacal_test_${randomBytes(6).toString('hex')}`;
  const getUrl = pathname => Object.assign(new URL(devDatabaseUrl), { pathname }).href;
  const admin = await connectOrExplain(getUrl('/postgres'));
  onTestFinished(() =>
    admin.query(`drop database ${name} with (force)`).finally(() => admin.end()),
  );
  await admin.query(`create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`);

  await expect(migrate(getUrl(`/${name}`))).rejects.toThrow('is not in UTF8');
});
