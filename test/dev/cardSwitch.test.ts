import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startCardStandIn, submitCardPage, submitChallenge } from '../../dev/cards';

// Each group names the file of juspay/hyperswitch 2027.01.01.0 that its behaviours were read from.
const CORE = 'crates/router/src/core';
const STRIPE = 'crates/hyperswitch_connectors/src/connectors/stripe';
const CYPRESS = 'cypress-tests/cypress/e2e/spec/Payment';

let fake;
let customerId;
beforeAll(async () => {
  fake = await startCardStandIn();
});
beforeEach(() => {
  customerId = randomUUID();
});
afterAll(() => fake?.close());

const generateId = () => randomBytes(15).toString('hex');
const planFault = (operation, fault) => fake.planFault({ customerId, operation, fault });
const errorResponse = (httpStatus, code) => ({ httpStatus, error: { code } });

async function send(method, path, body) {
  const response = await fetch(fake.url + path, {
    method,
    headers: { 'api-key': fake.apiKey, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { httpStatus: response.status, ...(await response.json()) };
}

const createPayment = fields =>
  send('POST', '/payments', {
    payment_id: generateId(),
    currency: 'MXN',
    customer: { id: customerId },
    authentication_type: 'three_ds',
    return_url: `${fake.url}/return`,
    ...fields,
  });
const createLink = fields =>
  createPayment({ amount: 0, confirm: false, payment_link: true, ...fields });
const syncPayment = ({ payment_id }) => send('GET', `/payments/${payment_id}?force_sync=true`);
const cancelPayment = ({ payment_id }) => send('POST', `/payments/${payment_id}/cancel`, {});
const capturePayment = ({ payment_id }, amount = 6000) =>
  send('POST', `/payments/${payment_id}/capture`, { amount_to_capture: amount });
const refundPayment = ({ payment_id }, amount, refund_id = generateId()) =>
  send('POST', '/refunds', { payment_id, refund_id, amount });
const syncRefund = ({ refund_id }) => send('GET', `/refunds/${refund_id}?force_sync=true`);

async function saveCard() {
  const setup = await createLink();
  await submitCardPage(setup.payment_link.link);
  return syncPayment(setup);
}

async function authorizePayment(fault, payment_id = generateId()) {
  const { payment_method_id: data } = await saveCard();
  planFault('hold', fault);
  const response = await createPayment({
    payment_id,
    amount: 6000,
    confirm: true,
    off_session: true,
    recurring_details: { type: 'payment_method_id', data },
  });
  return { payment_id, ...response };
}

describe(`${CYPRESS}/15-ZeroAuthMandate.cy.js`, () => {
  test('a zero-amount payment succeeds with an active payment method', async () => {
    expect(await saveCard()).toMatchObject({
      status: 'succeeded',
      payment_method_status: 'active',
      payment_method_data: { card: { last4: '4242' } },
    });
  });
});

describe(`${CYPRESS}/20-MandatesUsingPMID.cy.js`, () => {
  test('an off-session payment with manual capture awaits its capture', async () => {
    expect(await authorizePayment()).toMatchObject({
      status: 'requires_capture',
      amount_capturable: 6000,
    });
  });
});

describe(`${CYPRESS}/06-NoThreeDSManualCapture.cy.js`, () => {
  test.each([
    [6000, 'succeeded'],
    [2000, 'partially_captured'],
  ])('capturing %i of 6000 gives %s and leaves nothing capturable', async (amount, status) => {
    expect(await capturePayment(await authorizePayment(), amount)).toMatchObject({
      status,
      amount: 6000,
      amount_capturable: 0,
      amount_received: amount,
    });
  });
});

describe(`${CYPRESS}/16-ThreeDSManualCapture.cy.js`, () => {
  test('a payment is authorized once the customer follows its next action', async () => {
    const payment = await authorizePayment('redirect');
    expect(payment.status).toBe('requires_customer_action');

    await submitChallenge(payment.next_action.redirect_to_url, 'approve');

    expect((await syncPayment(payment)).status).toBe('requires_capture');
  });
});

describe(`${CYPRESS}/07-VoidPayment.cy.js`, () => {
  test.each([
    ['an authorized payment', authorizePayment],
    ['a payment with no card', createLink],
  ])('%s can be cancelled', async (_name, create) => {
    expect((await cancelPayment(await create())).status).toBe('cancelled');
  });
});

describe(`${CYPRESS}/23-Variations.cy.js`, () => {
  test('a capture above the authorized amount is IR_06', async () => {
    const payment = await authorizePayment();
    expect(await capturePayment(payment, 6001)).toMatchObject(errorResponse(422, 'IR_06'));
  });

  test.each([6000, 2000])('a capture after one of %i is IR_14', async amount => {
    const payment = await capturePayment(await authorizePayment(), amount);
    expect(await capturePayment(payment, 1000)).toMatchObject(errorResponse(400, 'IR_14'));
  });

  test('cancelling a captured payment is IR_16', async () => {
    const payment = await capturePayment(await authorizePayment());
    expect(await cancelPayment(payment)).toMatchObject(errorResponse(400, 'IR_16'));
  });

  test('a refund above the captured amount is IR_13', async () => {
    const payment = await capturePayment(await authorizePayment(), 2000);
    expect(await refundPayment(payment, 2001)).toMatchObject(errorResponse(400, 'IR_13'));
  });

  test('a refund of an uncaptured payment is IR_14', async () => {
    const payment = await authorizePayment();
    expect(await refundPayment(payment, 100)).toMatchObject(errorResponse(400, 'IR_14'));
  });

  test('a repeated payment id is HE_01', async () => {
    const { payment_id } = await createLink();
    expect(await createLink({ payment_id })).toMatchObject(errorResponse(400, 'HE_01'));
  });

  test('a repeated refund id is HE_01', async () => {
    const payment = await capturePayment(await authorizePayment());
    const { refund_id } = await refundPayment(payment, 2000);
    expect(await refundPayment(payment, 2000, refund_id)).toMatchObject(
      errorResponse(400, 'HE_01'),
    );
  });

  test('a repeated customer id is IR_12', async () => {
    const createCustomer = () => send('POST', '/customers', { customer_id: customerId });
    await createCustomer();
    expect(await createCustomer()).toMatchObject(errorResponse(400, 'IR_12'));
  });
});

describe(`${STRIPE}.rs`, () => {
  test('a decline is HTTP 200, with the decline code in issuer_error_message', async () => {
    expect(await authorizePayment('decline')).toMatchObject({
      httpStatus: 200,
      status: 'failed',
      error_code: 'card_declined',
      issuer_error_message: 'insufficient_funds',
    });
  });

  test('an off-session payment that needs 3-D Secure fails with no next action', async () => {
    expect(await authorizePayment('challenge')).toMatchObject({
      status: 'failed',
      error_code: 'authentication_required',
      next_action: null,
    });
  });
});

describe(`${STRIPE}/transformers.rs`, () => {
  test('an authorization that Stripe let expire syncs as cancelled', async () => {
    const payment = await authorizePayment();
    fake.expireHold(payment.payment_id);
    expect((await syncPayment(payment)).status).toBe('cancelled');
  });
});

describe('crates/hyperswitch_connectors/src/connectors/adyen/transformers.rs', () => {
  test.each([
    ['capture', capturePayment],
    ['void', cancelPayment],
  ])('a processor can answer a %s as pending', async (operation, update) => {
    const payment = await authorizePayment();
    planFault(operation, 'answer_late');
    expect((await update(payment)).status).toBe('processing');
  });
});

describe(`${CORE}/payment_methods/cards.rs`, () => {
  test('a customer’s list shows a chargeable card with recurring_enabled false', async () => {
    await saveCard();
    const list = await send('GET', `/customers/${customerId}/payment_methods`);
    expect(list.customer_payment_methods).toMatchObject([{ recurring_enabled: false }]);
  });
});

describe(`${CORE}/payments/tokenization.rs`, () => {
  test('saving the same card again reuses its payment method', async () => {
    const { payment_method_id } = await saveCard();
    expect(await saveCard()).toMatchObject({ payment_method_id });
  });
});

describe(`${CORE}/payments/operations/payment_cancel.rs`, () => {
  test('a repeated cancel is IR_16', async () => {
    const payment = await cancelPayment(await authorizePayment());
    expect(await cancelPayment(payment)).toMatchObject(errorResponse(400, 'IR_16'));
  });

  test.each(['decline', 'processor_timeout'])('a cancel after "%s" is IR_16', async fault => {
    const payment = await authorizePayment(fault);
    expect(await cancelPayment(payment)).toMatchObject(errorResponse(400, 'IR_16'));
  });

  test('a partly captured payment is marked cancelled, though its money stays taken', async () => {
    const payment = await capturePayment(await authorizePayment(), 2000);
    expect(await cancelPayment(payment)).toMatchObject({
      status: 'cancelled',
      amount_received: 2000,
    });
  });
});

describe(`${CORE}/payments/operations/payment_response.rs`, () => {
  test('saving a card again keeps its old mandate', async () => {
    await saveCard();
    fake.revokeMandates(customerId);
    await saveCard();
    expect((await authorizePayment()).error_code).toBe('resource_missing');
  });

  test('a decline has no standardised code', async () => {
    const { error_details } = await authorizePayment('decline');
    expect(error_details.unified_details.standardised_code).toBeNull();
  });

  test('a capture that the processor has already made fails the payment for good', async () => {
    const payment = await authorizePayment();
    planFault('capture', 'unrecorded');
    await capturePayment(payment);
    await capturePayment(payment);
    expect((await syncPayment(payment)).status).toBe('failed');
  });

  test('an integrity failure leaves the payment conflicted', async () => {
    expect(await authorizePayment('integrity_failure')).toMatchObject({
      status: 'conflicted',
      error_code: 'IE',
    });
  });
});

describe(`${CORE}/payments/transformers.rs`, () => {
  test('a processor error without a code has a null error_code', async () => {
    expect(await authorizePayment('processor_key_invalid')).toMatchObject({
      status: 'failed',
      error_code: null,
    });
  });
});

describe(`${CORE}/payments/flows/psync_flow.rs`, () => {
  test('only a webhook resolves a payment that timed out at the processor', async () => {
    const payment = await authorizePayment('processor_timeout');
    expect((await syncPayment(payment)).status).toBe('processing');

    fake.deliverWebhooks(payment.payment_id);
    expect((await syncPayment(payment)).status).toBe('requires_capture');
  });
});

describe(`${CORE}/refunds.rs`, () => {
  test('only a webhook resolves a refund that timed out at the processor', async () => {
    const payment = await capturePayment(await authorizePayment());
    planFault('refund', 'processor_timeout');
    const refund = await refundPayment(payment, 2000);
    expect((await syncRefund(refund)).status).toBe('pending');

    fake.deliverWebhooks(payment.payment_id);
    expect((await syncRefund(refund)).status).toBe('succeeded');
  });
});

describe(`${CORE}/payments.rs`, () => {
  test('with no eligible connector, the payment is IR_39 and still awaits a card', async () => {
    const payment = await authorizePayment('no_connector');
    expect(payment).toMatchObject(errorResponse(400, 'IR_39'));
    expect((await syncPayment(payment)).status).toBe('requires_payment_method');
  });
});

describe(`${CORE}/payments/helpers.rs`, () => {
  test('a link is IR_39 if no connector takes its allowed method types', async () => {
    planFault('link', 'no_connector');
    const response = await createLink({ allowed_payment_method_types: ['credit'] });
    expect(response).toMatchObject(errorResponse(400, 'IR_39'));
  });

  test('a link without a return URL is IR_06', async () => {
    expect(await createLink({ return_url: undefined })).toMatchObject(errorResponse(422, 'IR_06'));
  });
});

describe(`${CORE}/blocklist/utils.rs and crates/api_models/src/errors/actix.rs`, () => {
  test('a blocked payment fails, and is an error body with HTTP 200', async () => {
    const payment = await authorizePayment('blocked');
    expect(payment).toMatchObject(errorResponse(200, 'HE_03'));
    expect((await syncPayment(payment)).status).toBe('failed');
  });
});

describe(`${CORE}/payment_link.rs`, () => {
  test('the link of a cancelled payment takes no card', async () => {
    const { payment_link } = await cancelPayment(await createLink());
    await expect(submitCardPage(payment_link.link)).rejects.toThrow('200 with no redirect');
  });
});

describe(`${CORE}/customers.rs`, () => {
  test('deleting a customer again is IR_11', async () => {
    await saveCard();
    const deleteCustomer = () => send('DELETE', `/customers/${customerId}`);
    await deleteCustomer();
    expect(await deleteCustomer()).toMatchObject(errorResponse(400, 'IR_11'));
  });
});
