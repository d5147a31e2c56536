import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { toGatewayPayment } from '@huacal/server/gateways/hyperswitchResponses';
import { newReference } from '@huacal/server/payments/reference';
import Ajv from 'ajv';
import { request as mockedRequest } from 'undici';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startCardStandIn, submitCardPage } from '../../dev/cards';

vi.mock('undici', () => ({ request: vi.fn() }));

const { REFERENCE_DIR } = process.env;
const CARD_LIST = 'get /customers/{customer_id}/payment_methods';

/** OpenAPI 3.0's `nullable`, as JSON Schema says it. */
function allowNull(_key, value) {
  if (value?.nullable !== true) {
    return value;
  }
  delete value.nullable;
  return { anyOf: [value, { type: 'null' }] };
}

function openDescription() {
  const file = join(REFERENCE_DIR, 'hyperswitch-v1.openapi.json');
  const { paths, components } = JSON.parse(readFileSync(file, 'utf8'), allowNull);
  const { schemas } = components;
  // Against its own file, the switch sends no method until a card is entered, and 0 as the
  // capturable amount of a captured payment.
  for (const { properties } of [schemas.PaymentsResponse, schemas.PaymentsCreateResponseOpenApi]) {
    properties.payment_method = { anyOf: [properties.payment_method, { type: 'null' }] };
    properties.amount_capturable.minimum = 0;
  }
  // The file omits `force_sync`, which `refunds_retrieve` in the switch's routes/refunds.rs reads.
  paths['/refunds/{refund_id}'].get.parameters.push({ name: 'force_sync' });
  const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema({ components }, 'api');

  function fieldsOf(schema) {
    const { properties, allOf, anyOf, oneOf } = schemas[schema.$ref?.split('/').pop()] ?? schema;
    const parts = allOf ?? anyOf ?? oneOf ?? (schema.items ? [schema.items] : []);
    return Object.assign({}, ...parts.map(fieldsOf), properties);
  }
  /** A misspelt field passes the schema, though the switch refuses it or never sends it. */
  function strayFields(schema, value) {
    if (Array.isArray(value)) {
      return value.flatMap(item => strayFields(schema, item));
    }
    const fields = fieldsOf(schema);
    return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
      ([name, inner]) =>
        fields[name] ? strayFields(fields[name], inner) : [`unknown field ${name}`],
    );
  }
  function faultsIn(schema, value) {
    const validate = ajv.getSchema(`api${schema.$ref}`);
    return validate(value) ? strayFields(schema, value) : [ajv.errorsText(validate.errors)];
  }

  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { requestBody, responses, parameters = [] }]) => ({
      name: `${method} ${path}`,
      pattern: new RegExp(`^${method} ${path.replace(/\{\w+\}/g, '[^/]+')}$`, 'i'),
      parameters: parameters.map(parameter => parameter.name),
      request: requestBody?.content['application/json'].schema,
      // Cancel describes no answer, and sends a payment.
      reply: responses[200].content?.['application/json'].schema ?? {
        $ref: '#/components/schemas/PaymentsResponse',
      },
    })),
  );
  return { operations, faultsIn, schemas };
}

/** Takes the adapter through everything that it can do, checking what it makes of each answer. */
async function exercise(gateway, standIn) {
  const customerId = randomUUID();
  const page = { customerId, returnUrl: `${standIn.url}/back`, language: 'es', validSeconds: 900 };
  async function save(cardName) {
    const reference = newReference('pay');
    const url = await gateway.openCardPage({ ...page, reference });
    expect(await gateway.readCardPage(reference)).toEqual({ state: 'waiting' });
    await submitCardPage(url, cardName);
    return gateway.readCardPage(reference);
  }
  async function hold(cardName, expected) {
    const cardToken = cardName && (await save(cardName)).card.token;
    const request = { ...page, reference: newReference('pay'), cardToken, amountCents: 24_000 };
    expect(await gateway.authorizePayment(request)).toMatchObject(expected);
    return request;
  }

  expect((await save('cannotBeSaved')).state).toBe('declined');
  await hold('noFunds', { state: 'declined', reason: 'no_funds' });
  await hold('slowBank', { state: 'undecided' });
  await hold('challenged', { state: 'declined', reason: 'not_verified' });
  standIn.planFault({ operation: 'hold', fault: 'redirect' });
  await hold('approves', { state: 'challenged' });
  const challenged = await hold(null, { state: 'challenged' });
  const expiring = await hold('losesAnswer', { state: 'authorized' });
  const held = await hold('approves', { state: 'authorized' });
  expect((await gateway.authorizePayment(held)).state).toBe('authorized');
  standIn.expireHold(expiring.reference);

  const refund = {
    reference: newReference('ref'),
    paymentReference: held.reference,
    amountCents: 5000,
  };
  for (let repeat = 0; repeat < 2; repeat++) {
    expect((await gateway.voidPayment(challenged.reference)).state).toBe('voided');
    expect((await gateway.capturePayment(expiring.reference, 24_000)).state).toBe('voided');
    expect((await gateway.capturePayment(held.reference, 24_000)).state).toBe('captured');
    expect(await gateway.refundPayment(refund)).toBe('paid');
    await gateway.deleteCard(held.cardToken);
  }
  expect(
    await gateway.refundPayment({ ...refund, reference: newReference('ref'), amountCents: 19_001 }),
  ).toBe('refused');
  expect((await gateway.authorizePayment({ ...held, reference: newReference('pay') })).reason).toBe(
    'save_again',
  );
  expect((await gateway.voidPayment(newReference('pay'))).state).toBe('absent');
  await gateway.deleteCustomer(customerId);
  await gateway.deleteCustomer(customerId);
  expect(standIn.cards()).toEqual([]);
}

describe.skipIf(!REFERENCE_DIR)(
  'Hyperswitch’s OpenAPI file (skipped without REFERENCE_DIR)',
  () => {
    const exchanges = [];
    let description;
    let standIn;

    beforeAll(async () => {
      description = openDescription();
      standIn = await startCardStandIn();
      const { request: sendRequest } = await vi.importActual('undici');
      mockedRequest.mockImplementation(async (url, options) => {
        const { statusCode, body } = await sendRequest(url, options);
        const responseBody = await body.json();
        const { pathname, searchParams } = new URL(url);
        exchanges.push({
          operation: description.operations.find(({ pattern }) =>
            pattern.test(`${options.method} ${pathname}`),
          ),
          query: [...searchParams.keys()],
          sent: options.body && JSON.parse(options.body),
          answer: statusCode < 300 && responseBody,
        });
        return { statusCode, body: Response.json(responseBody) };
      });
      await exercise(createHyperswitch(standIn), standIn);
    });
    afterAll(() => standIn?.close());

    test('describes every call of the adapter, and the adapter uses each but the card list', () => {
      expect(new Set(exchanges.map(({ operation }) => operation?.name))).toEqual(
        new Set(description.operations.map(({ name }) => name).filter(name => name !== CARD_LIST)),
      );
    });

    test('accepts everything that the adapter sends', () => {
      const faults = exchanges.flatMap(({ operation, sent, query }) => [
        ...(operation.request ? description.faultsIn(operation.request, sent) : []),
        ...query.filter(name => !operation.parameters.includes(name)),
      ]);
      expect(faults).toEqual([]);
    });

    // The file's error schema is flat, unlike the switch's real errors, so those are not checked.
    test('accepts every successful answer of the stand-in', () => {
      const faults = exchanges.flatMap(({ operation, answer }) =>
        answer ? description.faultsIn(operation.reply, answer) : [],
      );
      expect(faults).toEqual([]);
    });

    test('would refuse a misspelt field or a reference of the wrong length', () => {
      const { operation, sent } = exchanges.find(exchange => exchange.sent?.off_session);
      const faultsWith = change => description.faultsIn(operation.request, { ...sent, ...change });

      expect(faultsWith({ customer: { id: 'a', nmae: 'b' } })).toEqual(['unknown field nmae']);
      expect(faultsWith({ payment_id: randomUUID() })).toEqual([expect.stringContaining('30')]);
    });

    test('lists no status but one that the adapter takes for money held', () => {
      const statuses = description.schemas.IntentStatus.enum;
      expect(
        statuses.filter(status => toGatewayPayment({ status }).state === 'authorized'),
      ).toEqual(['requires_capture']);
    });
  },
);
