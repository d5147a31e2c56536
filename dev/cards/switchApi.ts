import { setTimeout as sleep } from 'node:timers/promises';
import { languageOf } from '@huacal/contract';
import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { cardListAnswer, paymentAnswer, refundAnswer } from './answers';
import * as bank from './bank';
import type { Fault, FaultPlan, Operation } from './faults';
import type { Records } from './records';
import { testCardNumbered } from './testCards';

type Call = Request<{ id: string }>;
type Work = (request: Call, fault?: Fault) => unknown;

const subject = z.looseObject({
  payment_id: z.string().optional(),
  recurring_details: z.object({ data: z.string() }).optional(),
});

const FAULT_ERRORS: Partial<Record<Fault, bank.SwitchRefusal>> = {
  locked: new bank.SwitchRefusal(422, 'HE_00', 'Resource is busy'),
  processor_missing: new bank.SwitchRefusal(
    404,
    'HE_02',
    'Merchant connector account does not exist',
  ),
  unavailable: new bank.SwitchRefusal(500, 'HE_00', 'Something went wrong'),
};

function outcomeOf(work: () => unknown): { status: number; body: unknown } {
  try {
    return { status: 200, body: work() };
  } catch (error) {
    const { status, code, message } =
      error instanceof bank.SwitchRefusal
        ? error
        : { status: 400, code: 'IR_06', message: String(error) };
    return { status, body: { error: { type: 'invalid_request', message, code } } };
  }
}

/** The part of Hyperswitch's v1 API that Huacal calls. */
export function switchApi(records: Records, plan: FaultPlan, apiKey: string): Router {
  /** A fault planned for this call wins over the test card's own habit. */
  async function faultFor(operation: Operation, request: Call): Promise<Fault | undefined> {
    const body = subject.safeParse(request.body).data;
    const payment = records.payments[body?.payment_id ?? request.params.id];
    const card = records.cards[body?.recurring_details?.data ?? request.params.id];
    if (operation === 'hold' && !card) {
      return undefined;
    }
    const planned = plan.take(operation, (card ?? payment)?.customerId ?? request.params.id);
    await planned?.before?.();
    if (planned?.delayMs) {
      await sleep(planned.delayMs, undefined, { ref: false });
    }
    const testCard = testCardNumbered(card?.number ?? payment?.cardNumber ?? '');
    return planned?.fault ?? testCard?.faults?.[operation];
  }

  const serve =
    (operation: Operation | null, work: Work): RequestHandler<{ id: string }> =>
    async (request, response) => {
      const fault = operation ? await faultFor(operation, request) : undefined;
      const { status, body } = outcomeOf(() => {
        if (request.get('api-key') !== apiKey) {
          throw new bank.SwitchRefusal(401, 'IR_01', 'API key not provided or invalid');
        }
        const error = fault && FAULT_ERRORS[fault];
        if (error) {
          throw error;
        }
        return work(request, fault);
      });
      if (fault === 'lose_answer') {
        request.socket.destroy();
      } else if (fault !== 'hang') {
        response.status(status).json(body);
      }
    };

  const servePayment = (
    operation: Operation,
    work: (request: Call, fault?: Fault) => ReturnType<typeof bank.findPayment>,
  ) =>
    serve(operation, (request, fault) =>
      paymentAnswer(work(request, fault), `http://${request.get('host')}`),
    );
  const paymentIn = (request: Call) => bank.findPayment(records, request.params.id);

  const createCustomer: Work = request => {
    const { customer_id } = z.strictObject({ customer_id: z.string() }).parse(request.body);
    if (records.customers[customer_id]) {
      throw new bank.SwitchRefusal(400, 'IR_12', 'Customer already exists');
    }
    const createdAt = new Date().toISOString();
    records.customers[customer_id] = { createdAt };
    return { customer_id, created_at: createdAt };
  };

  const deleteCustomer: Work = ({ params: { id } }) => {
    bank.known(records.customers[id], 'Customer');
    delete records.customers[id];
    for (const method of cardListAnswer(records, id).customer_payment_methods) {
      delete records.cards[method.payment_method_id];
    }
    return {
      customer_id: id,
      customer_deleted: true,
      address_deleted: true,
      payment_methods_deleted: true,
    };
  };

  const listCards: Work = ({ params }) => cardListAnswer(records, params.id);

  const deleteCard: Work = ({ params: { id } }) => {
    bank.known(records.cards[id], 'Payment method');
    delete records.cards[id];
    return { payment_method_id: id, deleted: true };
  };

  const createRefund: Work = ({ body }, fault) =>
    refundAnswer(bank.createRefund(records, bank.refundRequest.parse(body), fault));

  const readRefund: Work = ({ params, query }) => {
    const refund = bank.known(records.refunds[params.id], 'Refund');
    if (refund.status === 'pending' && query.force_sync === 'true') {
      refund.status = 'succeeded';
    }
    return refundAnswer(refund);
  };

  const createPayment = servePayment('hold', (request, fault) => {
    const language = languageOf(request.get('Accept-Language'));
    return bank.createPayment(records, bank.paymentRequest.parse(request.body), language, fault);
  });
  const capture = servePayment('capture', (request, fault) => {
    const amount = bank.captureRequest.parse(request.body).amount_to_capture;
    return bank.capturePayment(paymentIn(request), amount, fault);
  });
  const cancel = servePayment('void', (request, fault) =>
    bank.cancelPayment(paymentIn(request), fault),
  );

  return Router()
    .post('/payments', createPayment)
    .get('/payments/:id', servePayment('find', paymentIn))
    .post('/payments/:id/capture', capture)
    .post('/payments/:id/cancel', cancel)
    .post('/refunds', serve('refund', createRefund))
    .get('/refunds/:id', serve(null, readRefund))
    .post('/customers', serve(null, createCustomer))
    .delete('/customers/:id', serve('forget', deleteCustomer))
    .get('/customers/:id/payment_methods', serve(null, listCards))
    .delete('/payment_methods/:id', serve('forget', deleteCard));
}
