import { setTimeout as sleep } from 'node:timers/promises';
import { languageOf } from '@huacal/contract';
import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { createCustomer, deleteCard, deleteCustomer } from './customers';
import { SwitchError } from './errors';
import type { Fault, FaultPlan, Operation } from './faults';
import {
  cancelPayment,
  capturePayment,
  createOffSessionPayment,
  createPaymentLink,
  getPayment,
} from './payments';
import { syncPayment } from './processor';
import type { PaymentRecord, Records } from './records';
import { createRefund, getRefund, syncRefund } from './refunds';
import { captureRequest, customerRequest, paymentRequest, refundRequest } from './requests';
import { toCardListResponse, toPaymentResponse, toRefundResponse } from './responses';
import { testCardNumbered } from './testCards';

type ApiRequest = Request<{ id: string }>;
type Handler<Result = unknown> = (request: ApiRequest, fault?: Fault) => Result;

const identifiersSchema = z.looseObject({
  payment_id: z.string().optional(),
  customer: z.object({ id: z.string() }).optional(),
  recurring_details: z.object({ data: z.string() }).optional(),
});

const FAULT_ERRORS: Partial<Record<Fault, SwitchError>> = {
  locked: new SwitchError(422, 'HE_00', 'There was an issue processing the webhook body'),
  processor_missing: new SwitchError(
    404,
    'HE_02',
    'Merchant connector account does not exist in our records',
  ),
  unavailable: new SwitchError(500, 'HE_00', 'Something went wrong'),
};

function runHandler(handler: () => unknown): { status: number; body: unknown } {
  try {
    return { status: 200, body: handler() };
  } catch (error) {
    const { status, code, message } =
      error instanceof SwitchError ? error : { status: 400, code: 'IR_06', message: String(error) };
    return { status, body: { error: { type: 'invalid_request', message, code } } };
  }
}

/** The part of Hyperswitch's v1 API that concerns Huacal, with Stripe as its processor. */
export function createSwitchApi(records: Records, plan: FaultPlan, apiKey: string): Router {
  /** A fault planned for this call takes precedence over the test card's own. */
  async function takeFault(operation: Operation, request: ApiRequest): Promise<Fault | undefined> {
    const body = identifiersSchema.safeParse(request.body).data;
    const payment = records.payments[body?.payment_id ?? request.params.id];
    const card = records.cards[body?.recurring_details?.data ?? request.params.id];
    const customerId = body?.customer?.id ?? (card ?? payment)?.customerId ?? request.params.id;
    const planned = plan.take(operation, customerId);
    await planned?.before?.();
    if (planned?.delayMs) {
      await sleep(planned.delayMs, undefined, { ref: false });
    }
    const testCard = testCardNumbered(card?.number ?? payment?.cardNumber ?? '');
    return planned?.fault ?? testCard?.faults?.[operation];
  }

  const serve =
    (operation: Operation | null, handler: Handler): RequestHandler<{ id: string }> =>
    async (request, response) => {
      const fault = operation ? await takeFault(operation, request) : undefined;
      const { status, body } = runHandler(() => {
        if (request.get('api-key') !== apiKey) {
          throw new SwitchError(401, 'IR_01', 'API key not provided or invalid API key used');
        }
        const error = fault && FAULT_ERRORS[fault];
        if (error) {
          throw error;
        }
        return handler(request, fault);
      });
      if (fault === 'lose_answer') {
        request.socket.destroy();
      } else if (fault !== 'hang') {
        response.status(status).json(body);
      }
    };

  const servePayment = (operation: Operation, handler: Handler<PaymentRecord>) =>
    serve(operation, (request, fault) =>
      toPaymentResponse(records, handler(request, fault), `http://${request.get('host')}`),
    );

  const serveCreation = (operation: Operation, create: typeof createPaymentLink) =>
    servePayment(operation, (request, fault) => {
      const language = languageOf(request.get('Accept-Language'));
      return create(records, paymentRequest.parse(request.body), language, fault);
    });
  const postLink = serveCreation('link', createPaymentLink);
  const postOffSession = serveCreation('hold', createOffSessionPayment);
  const postPayment: RequestHandler<{ id: string }> = (request, response, next) =>
    (request.body?.payment_link ? postLink : postOffSession)(request, response, next);

  const readPayment = servePayment('find', ({ params, query }) => {
    const payment = getPayment(records, params.id);
    return query.force_sync === 'true' ? syncPayment(payment) : payment;
  });
  const postCapture = servePayment('capture', ({ params, body }, fault) => {
    const amount = captureRequest.parse(body).amount_to_capture;
    return capturePayment(getPayment(records, params.id), amount, fault);
  });
  const postCancel = servePayment('void', ({ params }, fault) =>
    cancelPayment(getPayment(records, params.id), fault),
  );

  const postRefund = serve('refund', ({ body }, fault) =>
    toRefundResponse(createRefund(records, refundRequest.parse(body), fault)),
  );
  const readRefund = serve(null, ({ params, query }) => {
    const refund = getRefund(records, params.id);
    return toRefundResponse(query.force_sync === 'true' ? syncRefund(refund) : refund);
  });

  const postCustomer = serve(null, ({ body }) => {
    const { customer_id } = customerRequest.parse(body);
    return { customer_id, created_at: createCustomer(records, customer_id).createdAt };
  });
  const removeCustomer = serve('forget', ({ params }) => {
    deleteCustomer(records, params.id);
    return {
      customer_id: params.id,
      customer_deleted: true,
      address_deleted: true,
      payment_methods_deleted: true,
    };
  });
  const readCards = serve(null, ({ params }) => toCardListResponse(records, params.id));
  const removeCard = serve('forget', ({ params }) => {
    deleteCard(records, params.id);
    return { payment_method_id: params.id, deleted: true };
  });

  return Router()
    .post('/payments', postPayment)
    .get('/payments/:id', readPayment)
    .post('/payments/:id/capture', postCapture)
    .post('/payments/:id/cancel', postCancel)
    .post('/refunds', postRefund)
    .get('/refunds/:id', readRefund)
    .post('/customers', postCustomer)
    .delete('/customers/:id', removeCustomer)
    .get('/customers/:id/payment_methods', readCards)
    .delete('/payment_methods/:id', removeCard);
}
