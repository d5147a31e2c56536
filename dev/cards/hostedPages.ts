import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { paymentErrors } from './errors';
import { renderCardForm, renderChallenge, renderStatusPage } from './pageHtml';
import { approveOnSession, confirmPayment } from './payments';
import { failPayment } from './processor';
import type { PaymentRecord, Records } from './records';
import { getChallengePath } from './responses';
import { testCardNumbered } from './testCards';

const formSchema = z.object({ number: z.string(), decision: z.string() }).partial().catch({});

function redirectToNextStep(payment: PaymentRecord, response: Response): void {
  if (payment.status === 'requires_customer_action') {
    response.redirect(303, getChallengePath(payment));
    return;
  }
  const returnUrl = new URL(payment.returnUrl ?? '');
  returnUrl.searchParams.set('status', payment.status);
  response.redirect(303, returnUrl.href);
}

/** Fakes the pages that a customer sees: the switch's payment link and the bank's 3-D Secure step. */
export function createHostedPages(records: Records): Router {
  function serveCardForm(payment: PaymentRecord, request: Request, response: Response): void {
    if (payment.status !== 'requires_payment_method' || (payment.linkExpiresAt ?? 0) < Date.now()) {
      response.send(renderStatusPage(payment));
      return;
    }
    const { number } = formSchema.parse(request.body);
    const card = testCardNumbered(number ?? '');
    if (card) {
      redirectToNextStep(confirmPayment(records, payment, card), response);
      return;
    }
    response.send(renderCardForm(payment, { isCardUnknown: number !== undefined }));
  }

  function serveChallenge(payment: PaymentRecord, request: Request, response: Response): void {
    const { decision } = formSchema.parse(request.body);
    if (payment.status !== 'requires_customer_action') {
      response.send(renderStatusPage(payment));
    } else if (decision === undefined) {
      response.send(renderChallenge(payment));
    } else if (decision === 'approve') {
      redirectToNextStep(approveOnSession(records, payment), response);
    } else {
      redirectToNextStep(failPayment(payment, paymentErrors.authenticationFailed), response);
    }
  }

  const withPayment =
    (servePage: typeof serveCardForm): RequestHandler<{ id: string }> =>
    (request, response, next) => {
      const payment = records.payments[request.params.id];
      return payment ? servePage(payment, request, response) : next();
    };

  return Router()
    .use(express.urlencoded())
    .all('/payment_link/:merchant/:id', withPayment(serveCardForm))
    .all('/payments/redirect/:id/:merchant/:attempt', withPayment(serveChallenge));
}
