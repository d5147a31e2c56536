import { randomBytes, randomUUID } from 'node:crypto';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { getFailureCause } from '@huacal/server/gateways/hyperswitchFailures';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startCardStandIn, submitCardPage } from '../../dev/cards';

let fake;
let gateway;
let customerId;
beforeAll(async () => {
  fake = await startCardStandIn();
  gateway = createHyperswitch(fake);
});
beforeEach(() => {
  customerId = randomUUID();
});
afterAll(() => fake?.close());

const generateReference = () => randomBytes(15).toString('hex');
const planFault = (operation, fault, options) =>
  fake.planFault({ customerId, operation, fault, ...options });
const getRecord = reference => fake.payments().find(payment => payment.id === reference);

const createPageRequest = () => ({
  reference: generateReference(),
  customerId,
  returnUrl: `${fake.url}/return`,
  language: 'es',
  validSeconds: 900,
});

async function saveCard() {
  const request = createPageRequest();
  await submitCardPage(await gateway.openCardPage(request));
  return (await gateway.readCardPage(request.reference)).card;
}

async function authorizePayment(fault) {
  const request = {
    ...createPageRequest(),
    cardToken: (await saveCard()).token,
    amountCents: 6000,
  };
  planFault('hold', fault);
  return { reference: request.reference, ...(await gateway.authorizePayment(request)) };
}

test('a card is read from the payment that saved it', async () => {
  expect(await saveCard()).toEqual({
    token: expect.stringMatching(/^pm_/),
    brand: 'Visa',
    lastFour: '4242',
  });
});

test.each([
  ['decline', { state: 'declined', reason: 'no_funds' }],
  ['blocked', { state: 'declined', reason: 'declined' }],
  ['challenge', { state: 'declined', reason: 'not_verified' }],
  ['redirect', { state: 'challenged', url: expect.stringContaining('/payments/redirect/') }],
  ['processor_timeout', { state: 'undecided' }],
  ['processor_key_invalid', { state: 'errored' }],
  ['integrity_failure', { state: 'stuck' }],
])('an authorization that meets "%s" is %o', async (fault, expected) => {
  expect(await authorizePayment(fault)).toMatchObject(expected);
});

test('an authorization with no eligible connector rejects with what to fix', async () => {
  await expect(authorizePayment('no_connector')).rejects.toThrow(/IR_39.*Enable credit and debit/);
});

test('a wrong API key rejects with the setting to fix', async () => {
  const misconfigured = createHyperswitch({ url: fake.url, apiKey: 'wrong' });
  await expect(misconfigured.getPayment(generateReference())).rejects.toThrow(
    'HYPERSWITCH_API_KEY',
  );
});

test('a repeated void finishes', async () => {
  const { reference } = await authorizePayment();
  await gateway.voidPayment(reference);
  expect((await gateway.voidPayment(reference)).state).toBe('voided');
});

test.each([
  ['void', 'voided', reference => gateway.voidPayment(reference)],
  ['capture', 'captured', reference => gateway.capturePayment(reference, 6000)],
])('a %s that another one overtakes is %s', async (operation, state, update) => {
  const { reference } = await authorizePayment();
  planFault(operation, undefined, { before: () => update(reference) });
  expect((await update(reference)).state).toBe(state);
});

test.each([
  ['void', 'voided', reference => gateway.voidPayment(reference)],
  ['capture', 'captured', reference => gateway.capturePayment(reference, 6000)],
])('a pending %s is %s only after the webhook', async (operation, state, update) => {
  const { reference } = await authorizePayment();
  planFault(operation, 'processor_timeout');
  await update(reference);
  expect((await update(reference)).state).toBe('undecided');

  fake.deliverWebhooks(reference);
  expect((await update(reference)).state).toBe(state);
});

test('a capture that the switch failed to record is found, and not sent again', async () => {
  const { reference } = await authorizePayment();
  planFault('capture', 'unrecorded');
  await expect(gateway.capturePayment(reference, 6000)).rejects.toThrow('500');

  expect((await gateway.capturePayment(reference, 6000)).state).toBe('captured');
});

test('a repeated partial capture takes its amount once', async () => {
  const { reference } = await authorizePayment();
  await gateway.capturePayment(reference, 2000);

  expect((await gateway.capturePayment(reference, 2000)).state).toBe('captured');
  expect(getRecord(reference).capturedAmount).toBe(2000);
});

test.each([
  [2000, 'paid'],
  [2001, 'refused'],
])('after a partial capture of 2000, a refund of %i is %s', async (amountCents, state) => {
  const { reference: paymentReference } = await authorizePayment();
  await gateway.capturePayment(paymentReference, 2000);

  const refund = { reference: generateReference(), paymentReference, amountCents };
  expect(await gateway.refundPayment(refund)).toBe(state);
});

test('a void does not hide a partial capture', async () => {
  const { reference } = await authorizePayment();
  await gateway.capturePayment(reference, 2000);
  expect((await gateway.voidPayment(reference)).state).toBe('captured');
});

test('a void does not hide a conflicted payment', async () => {
  const { reference } = await authorizePayment('integrity_failure');
  expect((await gateway.voidPayment(reference)).state).toBe('stuck');
});

test.each([
  [{ error_code: 'expired_card' }, 'expired'],
  [{ error_code: 'card_declined', issuer_error_message: 'issuer_not_available' }, 'bank_down'],
  [{ error_code: 'card_declined', issuer_error_message: 'stolen_card' }, 'declined'],
  [{ error_code: 'card_declined', issuer_error_message: 'test_mode_live_card' }, 'request_error'],
  [{ connector: 'checkout', error_code: '20051', issuer_error_code: '51' }, 'no_funds'],
  [
    {
      error_code: 'card_declined',
      error_details: { unified_details: { standardised_code: 'credit_limit_exceeded' } },
    },
    'no_funds',
  ],
])('a failure with %o is %s', (codes, cause) => {
  expect(getFailureCause({ connector: 'stripe', ...codes })).toBe(cause);
});
