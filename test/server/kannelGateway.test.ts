import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createLog } from '@huacal/server/core/log';
import { createKannel } from '@huacal/server/gateways/kannel';
import { textOperator } from '@huacal/server/notifications/outbox';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { apiClient } from '../../dev/server/apiClient';
import { freePorts } from '../support/programs';
import { startTestServer } from '../support/server';

// The responses are those of `delayed_http_reply` in Kannel's gw/smsbox.c.
const responders = {
  accept: response => response.writeHead(202).end('0: Accepted for delivery'),
  queue: response => response.writeHead(202).end('3: Queued for later delivery'),
  fail: response => response.writeHead(503).end('Temporal failure, try again later.'),
  disconnect: response => response.socket.destroy(),
  hang: () => {},
};
const longMessage = { to: '+529510000001', text: 'ó'.repeat(100), validMinutes: 5 };

let smsbox;
let settings;
let server;
let respond;
let requests;
let logLines = [];

beforeAll(async () => {
  smsbox = createServer(async (request, response) => {
    requests.push({ header: request.headers['x-kannel-udh'], text: await readText(request) });
    respond(response);
  });
  await once(smsbox.listen(0, '127.0.0.1'), 'listening');
  settings = { url: `http://127.0.0.1:${smsbox.address().port}`, username: 'a', password: 'b' };
  server = await startTestServer({
    gateways: { sms: createKannel(settings) },
    log: createLog('warn', { write: line => logLines.push(line) }),
  });
});
beforeEach(() => {
  respond = responders.accept;
  requests = [];
  logLines = [];
});
afterAll(async () => {
  await server?.close();
  smsbox.close().closeAllConnections();
});

const requestCode = phone => apiClient({ url: server.url })('requestCode', { body: { phone } });

async function sendNotificationForFiveMinutes() {
  await server.ctx.db.transaction(tx => textOperator(server.ctx, tx, 'Problema 1'));
  for (let minute = 0; minute < 5; minute++) {
    await server.runJobs();
    await server.advance(60);
  }
}

test('a Kannel that times out still gets every part, and the message is unconfirmed', async () => {
  respond = responders.hang;

  const outcome = await createKannel({ ...settings, timeoutMs: 1000 }).send(longMessage);

  expect(outcome).toBe('unconfirmed');
  await expect.poll(() => requests).toHaveLength(2);
});

test('a Kannel that is not listening rejects the message', async () => {
  const [port] = await freePorts(1);
  const gateway = createKannel({ ...settings, url: `http://127.0.0.1:${port}` });
  await expect(gateway.send(longMessage)).rejects.toThrow('ECONNREFUSED');
});

test('a multipart SMS that is retried reuses its concatenation headers', async () => {
  await createKannel(settings).send(longMessage);
  await createKannel(settings).send(longMessage);

  const headers = requests.map(request => request.header);
  expect(headers).toHaveLength(4);
  expect(headers.slice(2).sort()).toEqual(headers.slice(0, 2).sort());
});

test('an unconfirmed sign-in code opens the account', async () => {
  respond = responders.disconnect;
  const { phone } = await requestCode('951 234 5001');

  const body = { phone, code: requests[0].text.slice(0, 6) };
  expect(await apiClient({ url: server.url })('verifyCode', { body })).toMatchObject({
    isNew: true,
  });
});

test('an unconfirmed notification is sent twice at most', async () => {
  respond = responders.disconnect;
  await sendNotificationForFiveMinutes();
  expect(requests).toHaveLength(2);
});

test('a notification that Kannel rejects is retried until it is taken', async () => {
  respond = response => (requests.length < 4 ? responders.fail : responders.accept)(response);
  await sendNotificationForFiveMinutes();
  expect(requests).toHaveLength(4);
});

test('a queued notification is not sent again', async () => {
  respond = responders.queue;
  await sendNotificationForFiveMinutes();
  expect(requests).toHaveLength(1);
});

test('a queued message is logged', async () => {
  respond = responders.queue;
  await requestCode('951 234 5002');
  expect(logLines).toEqual([expect.stringContaining('carrier link is down')]);
});

test('a queued message is counted in the metrics', async () => {
  server.metrics.registry.resetMetrics();
  respond = responders.queue;
  await requestCode('951 234 5003');
  expect(await server.metrics.registry.metrics()).toContain('huacal_sms_total{outcome="queued"} 1');
});
