import { textOperator } from '@huacal/server/notifications/outbox';
import { afterEach, expect, test, vi } from 'vitest';
import { signIn } from '../support/client';
import { acknowledgeAll, textsTo } from '../support/notices';
import { act, customerWithAddress, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';

let server;
afterEach(() => server.close());

test('a new order that no phone acknowledges within 60 s is texted, once', async () => {
  server = await startTestServer();
  const { owner, order } = await orderAt(server, 'placed');
  await server.advance(40);
  expect(textsTo(server, owner.phone)).toEqual([]);
  await server.advance(21);
  await server.advance(120);
  expect(textsTo(server, owner.phone)).toEqual([
    `Huacal: New order #${order.code}. Open it to accept or reject it.`,
  ]);
});

test('no text follows an acknowledged notice, or one that the order has outgrown', async () => {
  server = await startTestServer();
  const seen = await orderAt(server, 'placed');
  await acknowledgeAll(seen.owner);
  const done = await orderAt(server, 'delivered');
  await server.advance(61);
  for (const person of [seen.owner, done.owner, done.customer, done.driver]) {
    expect(textsTo(server, person.phone)).toEqual([]);
  }
});

test('a customer is texted a rejection, a timeout, the pickup and the knock, each in one SMS', async () => {
  server = await startTestServer();
  const customer = await customerWithAddress(server, { language: 'es' });
  const rejected = await orderAt(server, 'placed', { customer });
  await act(rejected.owner, 'rejectOrder', rejected.order, { reason: 'Sin gas' });
  const ignored = await orderAt(server, 'placed', { customer });
  await server.advance(601);
  await server.advance(61);
  const { driver, owner, order } = await orderAt(server, 'picked_up', { customer });
  await server.advance(61);
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);
  await server.advance(61);

  const texts = textsTo(server, customer.phone);
  expect(texts).toEqual([
    `Huacal: Pedido rechazado #${rejected.order.code}. No se te cobrará nada.`,
    `Huacal: Pedido cancelado #${ignored.order.code}. La tienda no respondió. Sin cargo.`,
    `Huacal: Pedido en camino #${order.code}. El repartidor ya lo recogió.`,
    `Huacal: Tu repartidor llegó #${order.code}. Te espera 10 min en la puerta.`,
  ]);
  expect(texts.filter(text => text.length > 70)).toEqual([]);
  expect(textsTo(server, owner.phone)).toEqual([]);
});

test('texts stop at their own daily budget, which spares codes, and the operator hears once', async () => {
  server = await startTestServer({ rules: { fallbackTextsPerDay: 2 } });
  const { shop, owner } = await orderAt(server, 'placed');
  await orderAt(server, 'placed', { shop });
  await orderAt(server, 'placed', { shop });
  await server.advance(61);
  await orderAt(server, 'placed', { shop });
  await server.advance(61);

  expect(textsTo(server, owner.phone)).toHaveLength(2);
  expect(textsTo(server, server.ctx.operator.phone)).toEqual([
    'Huacal: se agotaron los 2 avisos diarios por SMS.',
  ]);
  expect((await signIn(server, { phone: owner.phone })).id).toBe(owner.id);

  await server.advance(3600);
  await server.advance(24 * 3600);
  const nextDay = await orderAt(server, 'placed');
  await server.advance(61);
  expect(textsTo(server, nextDay.owner.phone)).toHaveLength(1);
});

test('a text to the operator outlasts a gateway failure and a restart', async () => {
  server = await startTestServer();
  const text = `Problema: ${'el repartidor no llega. '.repeat(10)}`;
  const failing = vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('Kannel is down'));
  await server.ctx.db.transaction(tx => textOperator(server.ctx, tx, text));
  await server.runJobs();
  expect(failing).toHaveBeenCalled();

  await server.stop();
  failing.mockRestore();
  await server.start();
  await server.advance(60);
  await server.advance(60);
  expect(textsTo(server, server.ctx.operator.phone)).toEqual([text]);
});
