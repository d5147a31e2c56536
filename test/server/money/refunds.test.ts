import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  earningsOf,
  holdsOf,
  openProblemsWith,
  paymentBecomes,
  payoutsOf,
} from '../../support/money';
import { kindsMissedBy, missedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaff } from '../../support/staff';

let server;
beforeAll(async () => {
  server = await startTestServer({ cardTimeoutMs: 4_000 });
  server.clock.set('2031-03-05T19:00:00Z');
});
afterAll(() => server?.close());

const refund = ({ order }, pesos, bearer = 'platform') =>
  operator(
    server,
    'refund',
    order.code,
    pesos,
    '--bearer',
    bearer,
    '--reason',
    'Llegó frío',
    '--again',
  );

async function captured(cart) {
  const scene = await orderAt(server, 'delivered', { paymentMethod: 'card', ...cart });
  await paymentBecomes(scene, 'captured');
  return scene;
}

const paidBack = ({ customer }) =>
  server.cards
    .refunds()
    .filter(
      each => each.paymentId === holdsOf(server, customer)[0].id && each.status === 'succeeded',
    )
    .map(each => each.amount);

async function twoSweeps() {
  await server.runJobs();
  await server.advance(30);
}

test.each(['hang', 'lose_answer', 'unavailable', 'locked', 'answer_late'])(
  'a refund of 50 that meets "%s" and is retried pays 50 in all',
  async fault => {
    const scene = await captured();
    server.cards.planFault({ operation: 'refund', fault, customerId: scene.customer.id });

    await refund(scene, '50', 'store');
    await server.runJobs();
    expect((await payoutsOf(scene.shop)).total.refundsCents).toBe(0);
    await twoSweeps();

    expect(paidBack(scene)).toEqual([5000]);
    expect((await payoutsOf(scene.shop)).total.refundsCents).toBe(5000);
    expect((await act(scene.customer, 'getOrder', scene.order)).paymentStatus).toBe('captured');
  },
);

test('a whole refund whose answer is lost is paid once, and the open app hears of it', async () => {
  const scene = await captured();
  const live = await scene.customer.connect();
  onTestFinished(() => live.socket.close());
  server.cards.planFault({
    operation: 'refund',
    fault: 'lose_answer',
    customerId: scene.customer.id,
  });

  await refund(scene, '130');
  await twoSweeps();

  await live.waitFor('order:changed', order => order.paymentStatus === 'refunded');
  expect(paidBack(scene)).toEqual([13_000]);
});

test('a refund that the bank refuses costs nobody, goes before the operator and can be tried again', async () => {
  const scene = await captured();
  server.cards.planFault({ operation: 'refund', fault: 'decline', customerId: scene.customer.id });

  await refund(scene, '100', 'store');
  await twoSweeps();
  expect((await payoutsOf(scene.shop)).balanceCents).toBe(9000);
  expect(await openProblemsWith(server, scene.order)).toEqual(['refund_failed']);

  await refund(scene, '100', 'store');
  await twoSweeps();
  expect(paidBack(scene)).toEqual([10_000]);
});

test('a refund that the gateway rejects as too old opens a problem at once', async () => {
  const sale = await captured();
  const customerId = sale.customer.id;
  server.cards.planFault({ operation: 'refund', fault: 'refund_too_old', customerId });

  await refund(sale, '50');
  await server.runJobs();

  expect(await openProblemsWith(server, sale.order)).toEqual(['refund_failed']);
});

test.each(['refund_too_old', 'processor_missing'])(
  'a paid refund is booked although its retry is rejected with "%s"',
  async fault => {
    const sale = await captured();
    const customerId = sale.customer.id;
    server.cards.planFault({ operation: 'refund', fault: 'lose_answer', customerId });
    server.cards.planFault({ operation: 'refund', fault, customerId });

    await refund(sale, '50', 'store');
    await twoSweeps();

    expect((await payoutsOf(sale.shop)).total.refundsCents).toBe(5000);
  },
);

test('a refund that takes a day goes before the operator, until it is paid', async () => {
  const scene = await captured();
  const customerId = scene.customer.id;
  server.cards.planFault({ operation: 'refund', fault: 'unavailable', customerId, times: 1000 });
  await refund(scene, '50');
  await server.advance(24 * 3600);
  await twoSweeps();
  expect(await openProblemsWith(server, scene.order)).toEqual(['refund_failed']);

  server.cards.clearFaults();
  await twoSweeps();
  expect(paidBack(scene)).toEqual([5000]);
  expect(await openProblemsWith(server, scene.order)).toEqual([]);
});

test('nobody bears more than their share, and the customer gets no more than was paid', async () => {
  const scene = await captured();

  await expect(refund(scene, '100.01', 'store')).rejects.toThrow('Only $100.00');
  await expect(refund(scene, '30.01', 'driver')).rejects.toThrow('Only $30.00');
  await refund(scene, '30', 'driver');
  const atOnce = await Promise.allSettled([refund(scene, '60'), refund(scene, '60')]);
  await twoSweeps();

  expect(atOnce.map(outcome => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(paidBack(scene).sort()).toEqual([3000, 6000]);
  expect((await earningsOf(scene.driver)).balanceCents).toBe(0);
});

test('a sale refunded in parts returns exactly its commission', async () => {
  const scene = await captured({ subtotalCents: 10_005 });
  for (const pesos of ['33.35', '33.35', '33.35']) {
    await refund(scene, pesos, 'store');
  }
  await twoSweeps();

  expect(await payoutsOf(scene.shop)).toMatchObject({
    balanceCents: 0,
    total: { refundsCents: 10_005, commissionCents: 0, netCents: 0 },
  });
});

test('an order that has not been paid cannot be refunded', async () => {
  const scene = await orderAt(server, 'preparing', { paymentMethod: 'card' });
  await expect(refund(scene, '10')).rejects.toThrow('its payment is "authorized"');
});

test.each([
  { bearer: 'store', notified: 'owner', other: 'driver', amount: '$18.00' },
  { bearer: 'driver', notified: 'driver', other: 'owner', amount: '$20.00' },
])(
  'only the $notified is told what a refund took off their balance',
  async ({ bearer, notified, other, amount }) => {
    const fixture = await orderAt(server, 'delivered');
    const staff = await addStaff(server, fixture.shop);

    await refund(fixture, '20', bearer);

    expect(
      (await missedBy(fixture[notified])).filter(({ kind }) => kind === 'refund_charged'),
    ).toMatchObject([{ orderId: fixture.order.id, body: expect.stringContaining(amount) }]);
    expect(await kindsMissedBy(fixture[other])).not.toContain('refund_charged');
    expect(await kindsMissedBy(staff)).not.toContain('refund_charged');
  },
);
