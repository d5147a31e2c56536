import { afterEach, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { textsTo } from '../../support/notices';
import { act, customerWithAddress, orderAt, placeOrder } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
afterEach(() => server.close());

async function startTown(rules) {
  server = await startTestServer({ rules });
  return { customer: await customerWithAddress(server), shop: await openStore(server) };
}

const placeAndCancel = async ({ customer, shop }) =>
  act(customer, 'cancelOrder', await placeOrder(customer, shop));

const reportProblem = (person, order, note) =>
  act(person, 'reportProblem', order, { reason: 'other', note });

async function reportTenProblems(fixture) {
  for (const order of [await placeAndCancel(fixture), await placeAndCancel(fixture)]) {
    for (let index = 0; index < 5; index++) {
      await reportProblem(fixture.customer, order, `Queja ${index}`);
    }
  }
}

test('after 5 cancellations a customer cannot place for an hour', async () => {
  const fixture = await startTown();
  for (let count = 0; count < 5; count++) {
    await placeAndCancel(fixture);
  }

  expect(await refusalOf(placeAndCancel(fixture))).toMatchObject({
    code: 'too_many_cancellations',
    details: { minutes: 60 },
  });
  await server.advance(3600);
  expect((await placeOrder(fixture.customer, fixture.shop)).status).toBe('placed');
});

test('after 10 reports a customer cannot report for a day', async () => {
  const fixture = await startTown();
  await reportTenProblems(fixture);
  const order = await placeAndCancel(fixture);
  const reportAgain = () => reportProblem(fixture.customer, order, 'Otra');

  expect((await refusalOf(reportAgain())).code).toBe('too_many_reports_today');
  await server.advance(24 * 3600);
  expect((await reportAgain()).problems).toHaveLength(1);
});

test('a store has no daily limit on reports', async () => {
  const fixture = await startTown({ reportsPerCustomerPerDay: 1 });
  const order = await placeAndCancel(fixture);
  await reportProblem(fixture.shop.owner, order, 'Una');

  expect((await reportProblem(fixture.shop.owner, order, 'Otra')).problems).toHaveLength(2);
});

test('after 5 messages in an hour the operator gets one digest, rarest kind first', async () => {
  const fixture = await startTown();
  await reportTenProblems(fixture);
  const { owner, order } = await orderAt(server, 'preparing');
  await act(owner, 'reportCannotPrepare', order, {});
  const readMessages = () => textsTo(server, server.ctx.operator.phone);

  await server.advance(29 * 60);
  expect(readMessages()).toHaveLength(5);
  await server.advance(60);
  await server.advance(3600);
  expect(readMessages().slice(5)).toEqual([
    'Más problemas sin atender: cancelado, la tienda no pudo prepararlo (1); alguien reportó un problema (5).',
  ]);
});

test('real orders reach the owner by SMS after 200 cancellations', async () => {
  const fixture = await startTown({ cancellationsPerHour: 1_000 });
  const { shop } = fixture;
  for (let count = 0; count < 200; count++) {
    await placeAndCancel(fixture);
  }
  await server.advance(61);

  const { order } = await orderAt(server, 'placed', { shop });
  await server.advance(61);

  const messages = textsTo(server, shop.owner.phone);
  expect(messages).toHaveLength(11);
  expect(messages.at(-1)).toContain(`New order #${order.code}`);
}, 120_000);

test('new-order messages stop counting against the owner once the customer cancels', async () => {
  const { customer, shop } = await startTown();
  const prankOrder = await placeOrder(customer, shop);
  await server.advance(61);
  // As if 200 orders had each waited for their SMS.
  await server.ctx.db.run(
    `insert into texts (user_id, order_id, created_at, expires_at)
     select user_id, order_id, created_at, expires_at from texts, generate_series(2, 200)`,
  );
  await act(customer, 'cancelOrder', prankOrder);

  const { order } = await orderAt(server, 'placed', { shop });
  await server.advance(61);

  expect(textsTo(server, shop.owner.phone).at(-1)).toContain(`New order #${order.code}`);
});
