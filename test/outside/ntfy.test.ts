import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { scheduleWithJsTimer } from '../../platform/jsTimer';
import { createNtfy } from '@huacal/server/gateways/ntfy';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createNtfyChannel } from '../../platform/push/ntfyChannel';
import { missedBy } from '../support/notices';
import { startNtfy } from '../support/ntfy';
import { act, customerWithAddress, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';

let ntfy, server;
beforeAll(async () => {
  ntfy = await startNtfy();
  server = await startTestServer({ gateways: { push: createNtfy(ntfy.settings) } });
});
afterAll(async () => {
  await server?.close();
  await ntfy?.stop();
});

/** The release channel, on a phone whose storage holds `stored`. It has no socket to our server. */
async function launchApp(person, stored = new Map()) {
  const channel = createNtfyChannel({
    scheduleTask: scheduleWithJsTimer,
    url: ntfy.settings.url,
    randomId: randomUUID,
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
      removeItem: async key => stored.delete(key),
    },
    tray: { ask: async () => true, clear: async () => {} },
  });
  onTestFinished(channel.unregister);
  const heard = [];
  channel.onMessage(notice => heard.push(notice));
  const token = await channel.register();
  await person.call('setPushToken', { body: { token } });
  return {
    channel,
    token,
    heard,
    kinds: () => expect.poll(() => heard.map(notice => notice.kind), { timeout: 60_000 }),
    /** Answers what the phone's storage held at that moment. */
    async kill() {
      const kept = new Map(stored);
      await channel.unregister();
      return kept;
    },
  };
}

test("an order's push reaches the release channel whole, and is replayed after a gap", async () => {
  const customer = await customerWithAddress(server, { language: 'es' });
  const app = await launchApp(customer);
  const { owner, order } = await orderAt(server, 'preparing', { customer });
  await app.kinds().toEqual(['order_accepted']);
  expect(app.heard).toEqual(await missedBy(customer));
  expect(app.heard[0].body).toBe('Ya lo están preparando. Estará listo en 20 min.');

  const stored = await app.kill();
  await act(owner, 'extendOrder', order, {});
  await act(owner, 'readyOrder', order);
  await server.runJobs();
  const again = await launchApp(customer, stored);
  expect(again.token).toBe(app.token);
  await again.kinds().toEqual(['order_delayed', 'order_ready']);
});

test('when ntfy dies, the server retries and the channel finds its way back', async () => {
  const customer = await customerWithAddress(server);
  const app = await launchApp(customer);
  const { owner, order } = await orderAt(server, 'preparing', { customer });
  await app.kinds().toEqual(['order_accepted']);
  await server.runJobs();

  await ntfy.crash();
  await act(owner, 'readyOrder', order);
  await server.runJobs();
  // Long enough for the channel's first attempt to be refused.
  await sleep(1_500);
  await ntfy.restart();
  await server.advance(60);
  await app.kinds().toEqual(['order_accepted', 'order_ready']);
});

test('a replay leaves out what went out of date meanwhile', async () => {
  const customer = await customerWithAddress(server);
  const app = await launchApp(customer);
  const stored = await app.kill();
  for (const [kind, secondsLeft] of Object.entries({ offer_nearby: '1', payout_recorded: '600' })) {
    const data = { id: randomUUID(), role: 'driver', kind, secondsLeft };
    await server.ctx.gateways.push.send({ token: app.token, title: 'Aviso', body: 'Texto', data });
  }
  await sleep(2_100);
  await (await launchApp(customer, stored)).kinds().toEqual(['payout_recorded']);
});

test("after a sign-out that never reached the server, the phone gets only its new account's pushes", async () => {
  const { shop, owner } = await orderAt(server, 'placed');
  const app = await launchApp(owner);
  await app.channel.unregister();

  const customer = await customerWithAddress(server);
  const token = await app.channel.register();
  expect(token).not.toBe(app.token);
  await customer.call('setPushToken', { body: { token } });
  await orderAt(server, 'preparing', { shop, customer });
  await app.kinds().toEqual(['order_accepted']);
});

test("ntfy's refusal is an error, so the outbox keeps the notice", async () => {
  const gateway = createNtfy({ ...ntfy.settings, token: `tk_${'x'.repeat(29)}` });
  const message = { token: `up${'0'.repeat(32)}`, title: 'Aviso', body: 'Texto', data: {} };
  await expect(gateway.send(message)).rejects.toThrow('401');
});
