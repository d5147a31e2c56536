import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { submitCardPage, submitChallenge } from '../../../dev/cards';
import { refusalOf } from '../../support/client';
import { holdsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { customerWithAddress, placeOrder, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.cards.clearFaults());
afterAll(() => server?.close());

const loadPage = async url => (await fetch(url)).text();

async function createCheckout() {
  const [store, customer] = await Promise.all([
    openStore(server, { allowsPickup: true }),
    customerWithAddress(server),
  ]);
  await saveCard(customer, 'challenged');
  const key = randomUUID();
  return {
    store,
    customer,
    submit: changes => placeOrder(customer, store, { paymentMethod: 'card', key, ...changes }),
    resolveKey: () => customer.call('resolveOrderKey', { headers: { 'idempotency-key': key } }),
    listStoreOrders: async () =>
      (await store.owner.call('listOrders', { query: { role: 'store' } })).items,
    async listGatewayStatuses() {
      await server.runJobs();
      return holdsOf(server, customer).map(payment => payment.status);
    },
  };
}

async function startVerification(cart = {}) {
  const checkout = await createCheckout();
  const error = await refusalOf(checkout.submit(cart));
  const params = { id: error.details.verificationId };
  return {
    ...checkout,
    error,
    url: error.details.url,
    read: () => checkout.customer.call('getCardVerification', { params }),
    cancel: () => checkout.customer.call('cancelCardVerification', { params }),
  };
}

test('the store sees nothing while the bank waits for the customer', async () => {
  const { error, url, read, listStoreOrders } = await startVerification();

  expect(error).toMatchObject({ status: 402, code: 'card_verification_required' });
  expect(await read()).toEqual({ status: 'pending', url });
  expect(await listStoreOrders()).toEqual([]);
});

test('returning from the gateway’s page after five minutes places the order', async () => {
  const { url, listStoreOrders, listGatewayStatuses } = await startVerification();
  await server.advance(300);

  expect(await loadPage(await submitCardPage(url, 'challenged'))).toContain('Order placed');

  expect(await listStoreOrders()).toMatchObject([
    { status: 'placed', paymentStatus: 'authorized' },
  ]);
  expect(await listGatewayStatuses()).toEqual(['failed', 'requires_capture']);
});

test('an approved pickup order is placed as a pickup', async () => {
  const { url, read } = await startVerification({ fulfillment: 'pickup' });
  await submitCardPage(url, 'challenged');

  expect(await read()).toMatchObject({
    order: { fulfillment: 'pickup', deliveryFeeCents: 0, paymentStatus: 'authorized' },
  });
});

test.each(['cancel', 'resolveKey'])(
  'an approval that races with %s is either placed or voided, as reported',
  async action => {
    const verification = await startVerification();
    const returnUrl = await submitCardPage(verification.url, 'challenged');

    const [, result] = await Promise.all([loadPage(returnUrl), verification[action]()]);

    const isPlaced = result.status === 'placed';
    expect(await verification.listStoreOrders()).toHaveLength(isPlaced ? 1 : 0);
    expect(await verification.listGatewayStatuses()).toEqual([
      'failed',
      isPlaced ? 'requires_capture' : 'cancelled',
    ]);
  },
);

test('a processor that redirects to the bank needs no second payment', async () => {
  const { customer, submit, listGatewayStatuses } = await createCheckout();
  server.cards.planFault({ customerId: customer.id, operation: 'hold', fault: 'redirect' });
  const { details } = await refusalOf(submit());

  expect(await loadPage(await submitChallenge(details.url, 'approve'))).toContain('Order placed');
  expect(await listGatewayStatuses()).toEqual(['requires_capture']);
});

test('the return page, the app and a repeated request together place one order', async () => {
  const { url, read, submit, listStoreOrders, listGatewayStatuses } = await startVerification();
  const returnUrl = await submitCardPage(url, 'challenged');

  const [page, result, order] = await Promise.all([loadPage(returnUrl), read(), submit()]);

  expect(page).toContain('Order placed');
  expect(result).toMatchObject({ status: 'placed', order: { id: order.id } });
  expect(await listStoreOrders()).toHaveLength(1);
  expect(await listGatewayStatuses()).toEqual(['failed', 'requires_capture']);
});

test('concurrent requests with one key share one verification', async () => {
  const { submit, listGatewayStatuses } = await createCheckout();

  const errors = await Promise.all(Array.from({ length: 8 }, () => refusalOf(submit())));

  expect(new Set(errors.map(error => error.details.url)).size).toBe(1);
  expect(await listGatewayStatuses()).toEqual(['failed', 'requires_payment_method']);
});

test('the return page believes the gateway, not its own URL', async () => {
  const { error, listStoreOrders } = await startVerification();

  await loadPage(`${server.url}/cards/verified/${error.details.verificationId}?status=succeeded`);

  expect(await listStoreOrders()).toEqual([]);
});

test('a failed 3-D Secure step gives its reason', async () => {
  const { url, read } = await startVerification();
  await submitCardPage(url, 'challenged', 'reject');

  expect(await read()).toMatchObject({ status: 'failed', code: 'card_not_verified' });
});

test('a gateway outage leaves an approved verification to be placed later', async () => {
  const { customer, url, read } = await startVerification();
  await submitCardPage(url, 'challenged');
  server.cards.planFault({ customerId: customer.id, operation: 'find', fault: 'unavailable' });

  expect(await read()).toEqual({ status: 'processing' });
  expect((await read()).status).toBe('placed');
});

test.each([
  ['before the bank approves', async () => {}],
  ['after the bank approves', url => submitCardPage(url, 'challenged')],
])('a verification that is abandoned %s is voided in 15 minutes', async (_name, visitPage) => {
  const { url, read, listGatewayStatuses } = await startVerification();
  await visitPage(url);

  await server.advance(901);

  expect(await listGatewayStatuses()).toEqual(['failed', 'cancelled']);
  expect(await read()).toMatchObject({ status: 'failed', code: 'card_verification_ended' });
});

test('a cancelled verification is voided, and its return page places nothing', async () => {
  const { url, cancel, listGatewayStatuses } = await startVerification();
  const returnUrl = await submitCardPage(url, 'challenged');

  await cancel();

  expect(await loadPage(returnUrl)).toContain('The order was not placed');
  expect(await listGatewayStatuses()).toEqual(['failed', 'cancelled']);
});

describe('a verification that is cancelled while the bank’s page is open', () => {
  async function cancelAtBankPage() {
    const checkout = await createCheckout();
    const { customer, submit } = checkout;
    server.cards.planFault({ customerId: customer.id, operation: 'hold', fault: 'redirect' });
    const { details } = await refusalOf(submit());
    await customer.call('cancelCardVerification', { params: { id: details.verificationId } });
    await server.runJobs();
    return { ...checkout, url: details.url };
  }

  test('releases an approval that comes an hour later', async () => {
    const { url, listGatewayStatuses } = await cancelAtBankPage();
    await server.advance(3600);

    expect(await submitChallenge(url, 'approve')).toContain('status=requires_capture');

    await server.advance(400);
    expect(await listGatewayStatuses()).toEqual(['cancelled']);
  });

  test('is closed after a day, with no problem for the operator', async () => {
    const { listGatewayStatuses } = await cancelAtBankPage();

    await server.advance(3600);
    await server.advance(23 * 3600 + 1);

    expect(await listGatewayStatuses()).toEqual(['cancelled']);
    expect(await server.ctx.db.rows(`select from problems where kind = 'void_failed'`)).toEqual([]);
  });
});

test('cancelling from a stale screen returns the placed order and voids nothing', async () => {
  const { url, cancel, listGatewayStatuses } = await startVerification();
  await loadPage(await submitCardPage(url, 'challenged'));

  expect((await cancel()).status).toBe('placed');
  expect(await listGatewayStatuses()).toEqual(['failed', 'requires_capture']);
});

test.each([
  [
    'the store closes',
    ({ store: { owner, store } }) =>
      owner.call('updateStore', { params: { id: store.id }, body: { isOpen: false } }),
  ],
  ['the key is revoked', ({ resolveKey }) => resolveKey()],
  ['the customer orders in cash', ({ submit }) => submit({ paymentMethod: 'cash' })],
  [
    'the customer orders in cash with a new key',
    ({ submit }) => submit({ paymentMethod: 'cash', key: randomUUID() }),
  ],
  [
    'the customer is suspended',
    ({ customer }) => operator(server, 'suspend', customer.id, '--reason', 'Fraude'),
  ],
])('an approval is voided if %s first', async (_name, interrupt) => {
  const verification = await startVerification();
  await interrupt(verification);

  const page = await loadPage(await submitCardPage(verification.url, 'challenged'));

  expect(page).toContain('The order was not placed');
  expect(page).toMatch(/won\S+t be charged/);
  expect(await verification.listGatewayStatuses()).toEqual(['failed', 'cancelled']);
});

test('deleting the account deletes the waiting order', async () => {
  const { customer, error } = await startVerification();

  await customer.call('deleteMe', { body: {} });

  const rows = await server.ctx.db.rows('select from card_verifications where payment_id = $1', [
    error.details.verificationId,
  ]);
  expect(rows).toEqual([]);
});

test('payment pages count towards the limit on failed card attempts', async () => {
  const { submit } = await createCheckout();
  for (let count = 0; count < 10; count++) {
    await refusalOf(submit({ key: randomUUID() }));
  }

  expect((await refusalOf(submit())).code).toBe('card_tried_too_often');
});
