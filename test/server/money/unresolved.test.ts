import { createLog } from '@huacal/server/core/log';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { holdsOf, openProblemsWith, paymentBecomes, payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act, customerWithAddress, orderAt, placeOrder, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const byCard = { paymentMethod: 'card' };

let server;
beforeAll(async () => {
  server = await startTestServer({ log: createLog('silent') });
  server.clock.set('2031-03-04T19:00:00Z');
});
afterEach(() => server.cards.clearFaults());
afterAll(() => server?.close());

const planFault = (customer, operation, fault) =>
  server.cards.planFault({ customerId: customer.id, operation, fault });
const getPaymentStatus = async ({ customer, order }) =>
  (await act(customer, 'getOrder', order)).paymentStatus;
const findUnresolved = async ({ code }) =>
  (await operator(server, 'unresolved-payments')).find(row => row.orderCode === code);

async function getUncollectedCents({ id }) {
  const { cents } = await server.ctx.db.one(
    `select coalesce(-sum(cents), 0) as cents from ledger_lines join ledger_entries on id = entry_id
     where order_id = $1 and account = 'uncollected'`,
    [id],
  );
  return cents;
}

async function createUnresolvedCapture(fault = 'processor_timeout') {
  const sale = await orderAt(server, 'picked_up', byCard);
  planFault(sale.customer, 'capture', fault);
  await act(sale.driver, 'deliverOrder', sale.order, {});
  await server.runJobs();
  return { ...sale, reference: (await findUnresolved(sale.order)).reference };
}

async function createUnresolvedRefund() {
  const sale = await orderAt(server, 'delivered', byCard);
  await paymentBecomes(sale, 'captured');
  planFault(sale.customer, 'refund', 'processor_timeout');
  await operator(server, 'refund', sale.order.code, '50', '--bearer', 'store', '--reason', 'Frío');
  await server.runJobs();
  return { ...sale, reference: (await findUnresolved(sale.order)).reference };
}

test('a capture that timed out at the processor is resolved by its webhook', async () => {
  const sale = await createUnresolvedCapture();

  server.cards.deliverWebhooks(sale.reference);
  await server.advance(30);

  expect(await getPaymentStatus(sale)).toBe('captured');
});

test('closing a capture as captured marks the order paid and closes its problem', async () => {
  const sale = await createUnresolvedCapture();
  await server.advance(660);
  expect(await openProblemsWith(server, sale.order)).toEqual(['capture_failed']);

  await operator(server, 'close-payment', sale.reference, 'captured');

  expect(await getPaymentStatus(sale)).toBe('captured');
  expect(await openProblemsWith(server, sale.order)).toEqual([]);
  expect(await findUnresolved(sale.order)).toBeUndefined();
});

test('closing a capture as voided books the total as uncollected', async () => {
  const sale = await createUnresolvedCapture();
  await server.advance(660);

  await operator(server, 'close-payment', sale.reference, 'voided');

  expect(await getPaymentStatus(sale)).toBe('failed');
  expect(await getUncollectedCents(sale.order)).toBe(sale.order.totalCents);
  expect(await openProblemsWith(server, sale.order)).toEqual(['capture_failed']);
});

test('a payment cannot be closed twice', async () => {
  const { reference } = await createUnresolvedCapture();
  await operator(server, 'close-payment', reference, 'captured');

  await expect(operator(server, 'close-payment', reference, 'voided')).rejects.toThrow(
    'No unresolved payment',
  );
});

test('the payment of an open order cannot be closed', async () => {
  const { customer } = await orderAt(server, 'placed', byCard);
  const [{ id }] = holdsOf(server, customer);

  await expect(operator(server, 'close-payment', id, 'captured')).rejects.toThrow(
    'No unresolved payment',
  );
});

test('a capture that the processor rejects goes to the operator, and is no debt of the customer', async () => {
  const sale = await createUnresolvedCapture('processor_key_invalid');
  for (let retry = 0; retry < 3; retry++) {
    await server.advance(30);
  }

  expect(await openProblemsWith(server, sale.order)).toEqual(['capture_failed']);
  expect(await getPaymentStatus(sale)).toBe('authorized');
  expect(await getUncollectedCents(sale.order)).toBe(0);
});

test('an authorization that timed out and placed no order can be closed', async () => {
  const [store, customer] = await Promise.all([openStore(server), customerWithAddress(server)]);
  await saveCard(customer);
  planFault(customer, 'hold', 'processor_timeout');
  await refusalOf(placeOrder(customer, store, byCard));
  await server.runJobs();
  await server.advance(660);
  const [{ id }] = holdsOf(server, customer);
  const listProblems = async () => JSON.stringify(await operator(server, 'problems'));
  expect(await listProblems()).toContain(id);

  await operator(server, 'close-payment', id, 'voided');

  expect(await listProblems()).not.toContain(id);
});

test('a refund that is closed as paid is booked once, though its webhook follows', async () => {
  const sale = await createUnresolvedRefund();

  await operator(server, 'close-refund', sale.reference, 'paid');
  server.cards.deliverWebhooks(holdsOf(server, sale.customer)[0].id);
  await server.advance(30);

  expect((await payoutsOf(sale.shop)).total.refundsCents).toBe(5000);
});

test('closing a late refund as refused costs nobody and closes its problem', async () => {
  const sale = await createUnresolvedRefund();
  await server.advance(24 * 3600);
  expect(await openProblemsWith(server, sale.order)).toEqual(['refund_failed']);

  await operator(server, 'close-refund', sale.reference, 'refused');

  expect((await payoutsOf(sale.shop)).total.refundsCents).toBe(0);
  expect(await openProblemsWith(server, sale.order)).toEqual([]);
});
