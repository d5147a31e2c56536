import { randomUUID } from 'node:crypto';
import { callerOf } from '@huacal/server/users/caller';
import { authorizeCard } from '@huacal/server/payments/authorizations';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { eventually, refusalOf } from '../../support/client';
import { earningsOf, holdsOf, openProblemsWith, paymentBecomes } from '../../support/money';
import {
  act,
  cartOf,
  customerWithAddress,
  orderAt,
  placeOrder,
  saveCard,
} from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer({ cardTimeoutMs: 4_000, rules: { operatorTextsPerHour: 100 } });
});
afterEach(() => server.cards.clearFaults());
afterAll(() => server?.close());

const byCard = { paymentMethod: 'card' };
const atGateway = customer => holdsOf(server, customer).map(hold => hold.status);
const plan = ({ id }, operation, fault, more) =>
  server.cards.planFault({ customerId: id, operation, fault, ...more });
const kitchenOf = async ({ owner }) =>
  (await owner.call('listOrders', { query: { role: 'store', state: 'open' } })).items;

async function readyToPay(cardName) {
  const [shop, customer] = await Promise.all([openStore(server), customerWithAddress(server)]);
  await saveCard(customer, cardName);
  return { shop, customer };
}

async function pass(times, seconds) {
  for (let turn = 0; turn < times; turn++) {
    await server.runJobs();
    await server.advance(seconds);
  }
}

test('acceptance 9: delivery captures the card, and the driver earns fee plus tip', async () => {
  const scene = await orderAt(server, 'picked_up', { ...byCard, tipCents: 1000 });
  const { customer, driver, order } = scene;
  const [customers, drivers] = await Promise.all([customer.connect(), driver.connect()]);
  onTestFinished(() => [customers, drivers].forEach(live => live.socket.close()));
  expect(atGateway(customer)).toEqual(['requires_capture']);

  const delivered = await act(driver, 'deliverOrder', order, {});

  const captured = await customers.waitFor(
    'order:changed',
    sent => sent.paymentStatus === 'captured',
  );
  expect(captured.version).toBeGreaterThan(delivered.version);
  expect(holdsOf(server, customer)).toMatchObject([
    { status: 'succeeded', capturedAmount: 14_000 },
  ]);
  await drivers.waitFor('money:changed');
  expect((await earningsOf(driver)).todayCents).toBe(4000);
});

test.each([
  ['a rejection', ({ owner, order }) => act(owner, 'rejectOrder', order, { reason: 'Sin gas' })],
  ['a cancellation', ({ customer, order }) => act(customer, 'cancelOrder', order)],
  ['acceptance 11: ten minutes with no answer', () => server.advance(601)],
])('%s voids the hold', async (_name, close) => {
  const scene = await orderAt(server, 'placed', byCard);
  await close(scene);

  await paymentBecomes(scene, 'voided');
  expect(atGateway(scene.customer)).toEqual(['cancelled']);
});

test('one key sent four times, the first answer dropped, gives one order and one hold', async () => {
  const { shop, customer } = await readyToPay();
  const key = randomUUID();
  const link = new AbortController();
  plan(customer, 'hold', undefined, { before: async () => link.abort(), delayMs: 300 });
  const first = fetch(`${server.url}/orders`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${customer.connection.tokens.accessToken}`,
      'content-type': 'application/json',
      'idempotency-key': key,
    },
    body: JSON.stringify(cartOf(customer, shop, byCard)),
    signal: link.signal,
  });
  await expect(first).rejects.toThrow('aborted');

  const resend = () => placeOrder(customer, shop, { ...byCard, key });
  const orders = [...(await Promise.all([resend(), resend()])), await resend()];
  await pass(2, 60);

  expect(new Set(orders.map(order => order.id)).size).toBe(1);
  expect(await kitchenOf(shop)).toHaveLength(1);
  expect(atGateway(customer)).toEqual(['requires_capture']);
});

test('twenty requests at once with one key share one hold', async () => {
  const { shop, customer } = await readyToPay();
  const cart = { ...byCard, key: randomUUID() };

  const orders = await Promise.all(
    Array.from({ length: 20 }, () => placeOrder(customer, shop, cart)),
  );
  await pass(2, 60);

  expect(new Set(orders.map(order => order.id)).size).toBe(1);
  expect(atGateway(customer)).toEqual(['requires_capture']);
});

test('a card order with no saved card is refused, and the store sees nothing', async () => {
  const [shop, customer] = await Promise.all([openStore(server), customerWithAddress(server)]);

  const refusal = await refusalOf(placeOrder(customer, shop, byCard));

  expect(refusal).toMatchObject({ status: 402, code: 'card_missing' });
  expect(refusal.message).toMatch(/no card saved on this phone/);
  expect(await kitchenOf(shop)).toEqual([]);
});

test.each([
  ['noFunds', 'card_no_funds', 'failed'],
  ['slowBank', 'card_bank_down', 'cancelled'],
])(
  'the card %s gets %s, no money stays held, and the key serves again',
  async (card, code, end) => {
    const { shop, customer } = await readyToPay(card);
    const cart = { ...byCard, key: randomUUID() };

    expect((await refusalOf(placeOrder(customer, shop, cart))).code).toBe(code);
    expect(await kitchenOf(shop)).toEqual([]);

    await saveCard(customer);
    expect((await placeOrder(customer, shop, cart)).paymentStatus).toBe('authorized');
    await eventually(() => atGateway(customer)[0] === end);
    expect(atGateway(customer)).toEqual([end, 'requires_capture']);
  },
);

test.each(['lose_answer', 'hang', 'unavailable'])(
  'a hold that meets "%s" once still gives one order and one hold',
  async fault => {
    const { shop, customer } = await readyToPay();
    plan(customer, 'hold', fault);

    expect((await placeOrder(customer, shop, byCard)).paymentStatus).toBe('authorized');
    expect(atGateway(customer)).toEqual(['requires_capture']);
  },
);

test('a hold whose fate cannot be learnt places no order, and is voided', async () => {
  const { shop, customer } = await readyToPay('losesAnswer');
  plan(customer, 'find', 'unavailable');

  expect((await refusalOf(placeOrder(customer, shop, byCard))).code).toBe('card_unavailable');
  await server.runJobs();
  expect(atGateway(customer)).toEqual(['cancelled']);
});

test('an attempt is committed, and no transaction holds it, while the gateway is called', async () => {
  const { shop, customer } = await readyToPay();
  const seen = [];
  const before = async () =>
    seen.push(
      ...(await server.ctx.db.rows(
        'select state from payment_records where customer_id = $1 for update skip locked',
        [customer.id],
      )),
    );
  plan(customer, 'hold', undefined, { before });
  plan(customer, 'capture', undefined, { before });

  await paymentBecomes(
    await orderAt(server, 'delivered', { shop, customer, ...byCard }),
    'captured',
  );

  expect(seen).toEqual([{ state: 'authorizing' }, { state: 'capturing' }]);
});

async function holdThenRestart(customer, idempotencyKey) {
  const caller = await callerOf(server.ctx, customer.connection.tokens.accessToken);
  const orderRequest = { totalCents: 13_000 };
  await authorizeCard(server.ctx, caller, { idempotencyKey, orderRequest, language: 'es' });
  await server.stop();
  await server.start();
}

test('a hold whose server died before placing the order is voided within a minute', async () => {
  const { customer } = await readyToPay();
  await holdThenRestart(customer, randomUUID());
  expect(atGateway(customer)).toEqual(['requires_capture']);

  await server.advance(55);
  expect(atGateway(customer)).toEqual(['cancelled']);
});

test('a retry after such a death takes over the hold, waiting for the bank if need be', async () => {
  const { shop, customer } = await readyToPay();
  const key = randomUUID();
  await holdThenRestart(customer, key);
  Object.assign(holdsOf(server, customer)[0], {
    status: 'processing',
    unsynced: { result: { status: 'requires_capture' }, readableAt: Date.now() + 1500 },
  });

  await placeOrder(customer, shop, { ...byCard, key });
  await pass(2, 60);
  expect(atGateway(customer)).toEqual(['requires_capture']);
});

test('an order is never placed on a hold that the sweep has begun to void', async () => {
  const { shop, customer } = await readyToPay();
  plan(customer, 'hold', undefined, { before: () => server.advance(55) });

  expect((await refusalOf(placeOrder(customer, shop, byCard))).code).toBe('card_bank_down');
  await pass(1, 30);
  expect(atGateway(customer)).toEqual(['cancelled']);
  expect(await kitchenOf(shop)).toEqual([]);
});

test.each(['lose_answer', 'hang', 'unavailable'])(
  'a capture that meets "%s" is finished after a restart',
  async fault => {
    const { customer, driver, order } = await orderAt(server, 'picked_up', byCard);
    plan(customer, 'capture', fault);
    await act(driver, 'deliverOrder', order, {});
    await server.stop();
    await server.start();

    await server.advance(30);
    expect((await act(customer, 'getOrder', order)).paymentStatus).toBe('captured');
    expect(holdsOf(server, customer)).toMatchObject([{ capturedAmount: order.totalCents }]);
  },
);

test('a hung capture does not delay the capture of a later delivery', async () => {
  const slowSale = await orderAt(server, 'picked_up', byCard);
  const laterSale = await orderAt(server, 'picked_up', byCard);
  // The adapter's timeout would end a call that hangs in the stand-in, so this one hangs before it.
  let endHungCall;
  const capture = vi.spyOn(server.ctx.gateways.cards, 'capturePayment');
  capture.mockImplementationOnce(() => new Promise(resolve => (endHungCall = resolve)));
  onTestFinished(() => {
    capture.mockRestore();
    endHungCall({ state: 'undecided', raw: null });
  });
  await act(slowSale.driver, 'deliverOrder', slowSale.order, {});
  await eventually(() => endHungCall);

  await act(laterSale.driver, 'deliverOrder', laterSale.order, {});

  await paymentBecomes(laterSale, 'captured');
  expect(atGateway(slowSale.customer)).toEqual(['requires_capture']);
});

test('a hold is not recorded as voided while the gateway lacks its processor account', async () => {
  const { customer, order } = await orderAt(server, 'placed', byCard);
  server.cards.planFault({ customerId: customer.id, fault: 'processor_missing', times: 1000 });
  await act(customer, 'cancelOrder', order);

  await pass(1, 660);

  expect((await act(customer, 'getOrder', order)).paymentStatus).toBe('authorized');
  expect(await openProblemsWith(server, order)).toEqual(['void_failed']);
});

test('an expired hold leaves the order delivered, its payment failed and the operator told', async () => {
  const scene = await orderAt(server, 'picked_up', byCard);
  server.cards.expireHold(holdsOf(server, scene.customer)[0].id);

  await act(scene.driver, 'deliverOrder', scene.order, {});

  expect((await paymentBecomes(scene, 'failed')).status).toBe('delivered');
  expect(await openProblemsWith(server, scene.order)).toEqual(['capture_failed']);
  await server.runJobs();
  expect(JSON.stringify(await server.sms.read(server.ctx.operator.phone))).toContain(
    scene.order.code,
  );
});

test('a customer whose capture failed has an open balance', async () => {
  const sale = await orderAt(server, 'picked_up', byCard);
  server.cards.expireHold(holdsOf(server, sale.customer)[0].id);
  await act(sale.driver, 'deliverOrder', sale.order, {});
  await paymentBecomes(sale, 'failed');

  expect((await sale.customer.call('previewDeletion')).hasOpenBalance).toBe(true);
});

test('a long outage goes before the operator once, and clears itself when the capture succeeds', async () => {
  const scene = await orderAt(server, 'picked_up', byCard);
  plan(scene.customer, 'capture', 'unavailable', { times: 1000 });
  await act(scene.driver, 'deliverOrder', scene.order, {});

  await pass(2, 240);
  expect(await openProblemsWith(server, scene.order)).toEqual([]);
  await pass(3, 240);
  expect(await openProblemsWith(server, scene.order)).toEqual(['capture_failed']);

  server.cards.clearFaults();
  await pass(1, 30);
  expect((await paymentBecomes(scene, 'captured')).hasOpenProblem).toBe(false);
  expect(await openProblemsWith(server, scene.order)).toEqual([]);
});

test('a void that the bank refuses goes before the operator', async () => {
  const scene = await orderAt(server, 'placed', byCard);
  plan(scene.customer, 'void', 'decline');
  await act(scene.customer, 'cancelOrder', scene.order);

  await paymentBecomes(scene, 'failed');
  expect(await openProblemsWith(server, scene.order)).toEqual(['void_failed']);
});
