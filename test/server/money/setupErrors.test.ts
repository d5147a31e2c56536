import { createLog } from '@huacal/server/core/log';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { customerWithAddress, placeOrder, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
let store;
let customer;
let errorLog = '';
beforeAll(async () => {
  server = await startTestServer({
    log: createLog('error', { write: line => (errorLog += line) }),
  });
  store = await openStore(server);
});
beforeEach(async () => {
  customer = await customerWithAddress(server);
  await saveCard(customer);
  errorLog = '';
});
afterAll(() => server?.close());

const placeCardOrder = () => placeOrder(customer, store, { paymentMethod: 'card' });
const planFault = (operation, fault, times) =>
  server.cards.planFault({ customerId: customer.id, operation, fault, times });

test.each([
  ['no_connector', 'IR_39'],
  ['processor_missing', 'Merchant connector account does not exist'],
  ['processor_key_invalid', "check its processor's account"],
  ['unavailable', '500 HE_00'],
])('"%s" is logged with "%s", and not blamed on the bank', async (fault, expectedLog) => {
  planFault('hold', fault, 2);

  expect((await refusalOf(placeCardOrder())).code).toBe('card_unavailable');
  expect(errorLog).toContain(expectedLog);
});

test('set-up errors do not use up the customer’s card attempts', async () => {
  planFault('hold', 'processor_key_invalid', 10);
  for (let count = 0; count < 10; count++) {
    await refusalOf(placeCardOrder());
  }

  expect((await placeCardOrder()).paymentStatus).toBe('authorized');
});

test('a card page that no processor can serve is logged', async () => {
  planFault('link', 'no_connector');

  expect((await refusalOf(customer.call('openCardPage'))).code).toBe('card_page_unavailable');
  expect(errorLog).toContain('IR_39');
});

test('a card whose mandate was revoked works once it is added again', async () => {
  server.cards.revokeMandates(customer.id);
  expect((await refusalOf(placeCardOrder())).code).toBe('card_save_again');
  await server.runJobs();

  await saveCard(customer);

  expect((await placeCardOrder()).paymentStatus).toBe('authorized');
});
