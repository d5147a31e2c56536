import { afterAll, beforeAll, expect, test } from 'vitest';
import { demoPlaces, demoTown } from '../../../dev/town';
import { connectSocket, eventually } from '../../support/client';
import { customerWithAddress, placeOrder } from '../../support/orders';
import { prepareProduction, runEntry } from '../../support/production';
import { openStore } from '../../support/stores';

let production;
beforeAll(async () => {
  production = await prepareProduction();
});
afterAll(() => production.close());

const statusOf = async (url, headers) => (await fetch(url, { headers })).status;
const NO_CERTIFICATE = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };

test('two servers that start together on an empty database both come up', async () => {
  const servers = await Promise.all([production.start(), production.start()]);
  for (const server of servers) {
    expect(await statusOf(`${server.url}/health`)).toBe(200);
    server.child.kill('SIGTERM');
    expect(await server.exitCode).toBe(0);
  }
});

test('an order is placed over TLS, the log holds nothing personal, and the server stops cleanly', async () => {
  const server = { ...(await production.start()), ctx: { town: demoTown() } };
  const shop = await openStore(server, { approved: false });
  const kitchen = await shop.owner.connect();
  const approval = runEntry('operator/main', { DATABASE_URL: production.settings.DATABASE_URL }, [
    'approve-store',
    shop.store.id,
  ]);
  expect(await approval.exitCode, approval.output()).toBe(0);
  await kitchen.waitFor('account:changed');

  const customer = await customerWithAddress(server, { at: demoPlaces.home });
  await customer.call('listStores', { query: demoPlaces.home });
  const order = await placeOrder(customer, shop);
  expect(await kitchen.waitFor('order:changed')).toMatchObject({ id: order.id, status: 'placed' });

  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();
  for (const path of ['/dev/sms', '/dev/route', '/metrics']) {
    expect(await statusOf(server.url + path)).toBe(404);
  }
  const metrics = await (await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`)).text();
  expect(metrics).toContain('huacal_open_orders 1');
  expect(metrics).toContain('huacal_request_seconds_count{route="placeOrder",status="201"} 1');
  expect(await (await fetch(`${server.url}/privacy`)).text()).toContain(
    'Cooperativa &lt;Huacal&gt;',
  );

  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  await eventually(() => kitchen.socket.disconnected);
  const { accessToken, refreshToken } = customer.connection.tokens;
  const log = server.output().replace(/"time":\d+/g, '');
  expect(log).toContain('"route":"placeOrder"');
  const codes = production.texts.map(({ text }) => text.slice(0, 6));
  for (const personal of [
    ...codes,
    accessToken,
    refreshToken,
    customer.phone.slice(3),
    'Hidalgo',
    String(demoPlaces.home.lat),
  ]) {
    expect(log).not.toContain(personal);
  }
});

test('behind a proxy, only what that proxy received over https is served', async () => {
  const https = { 'x-forwarded-proto': 'https' };
  const { url } = await production.start({ ...NO_CERTIFICATE, TRUSTED_PROXY: '127.0.0.1' });
  expect(await statusOf(`${url}/health`, https)).toBe(200);
  expect(await statusOf(`${url}/health`, { 'x-forwarded-proto': 'http' })).toBe(403);
  expect(await statusOf(`${url}/health`)).toBe(403);
  await expect(connectSocket(url, '', { extraHeaders: https })).rejects.toThrow('unauthorized');
  await expect(connectSocket(url, '')).rejects.toThrow('websocket error');

  const behindAnother = await production.start({ ...NO_CERTIFICATE, TRUSTED_PROXY: '127.0.0.2' });
  expect(await statusOf(`${behindAnother.url}/health`, https)).toBe(403);
});

test('with neither a certificate nor a proxy, the server does not start', async () => {
  const entry = runEntry('main', { ...production.settings, ...NO_CERTIFICATE });
  expect(await entry.exitCode).toBe(1);
  expect(entry.output()).toContain('all traffic uses TLS');
});

test('a server behind a proxy survives SIGHUP', async () => {
  const server = await production.start({ ...NO_CERTIFICATE, TRUSTED_PROXY: '127.0.0.1' });
  server.child.kill('SIGHUP');
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
});

test('a port that is in use is reported by its setting, with no stack trace', async () => {
  const { port } = new URL(production.settings.KANNEL_URL);
  const entry = runEntry('main', { ...production.settings, PORT: port });
  expect(await entry.exitCode).toBe(1);
  expect(entry.output().trim()).toMatch(/^Can't listen on PORT: .*address already in use.*$/);
});
