import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { insertCard, listCards } from './customers';
import { createFaultPlan, plannedFault } from './faults';
import { createHostedPages } from './hostedPages';
import { getPayment } from './payments';
import { applyWebhook } from './processor';
import { loadRecords, saveRecords } from './records';
import { applyRefundWebhook } from './refunds';
import { createSwitchApi } from './switchApi';
import { testCards } from './testCards';

export { submitCardPage, submitChallenge, testCards } from './testCards';

const API_KEY = 'dev_card_gateway_key';

/**
 * A card gateway on loopback that speaks Hyperswitch's HTTP API, so that the real adapter runs in
 * development and in every test. With `file`, its cards and holds outlive a restart.
 *
 * Another process steers it over HTTP: `GET /control/records`, `POST` and `DELETE /control/faults`,
 * and `POST /control/expire/:paymentId`.
 */
export async function startCardStandIn({ port = 0, file }: { port?: number; file?: string } = {}) {
  const records = loadRecords(file);
  const plan = createFaultPlan();

  const payments = () => Object.values(records.payments).filter(payment => payment.amount > 0);
  const refunds = () => Object.values(records.refunds);

  /** Stripe cancels an authorization that is not captured in time. The switch learns of it later. */
  function expireHold(paymentId: string): void {
    const payment = getPayment(records, paymentId);
    if (payment.status === 'requires_capture') {
      payment.unsynced = { result: { status: 'cancelled' }, readableAt: 0 };
    }
  }

  /** The processor loses the customer's saved cards, while the switch keeps them. */
  function revokeMandates(customerId: string): void {
    for (const { id, ...card } of listCards(records, customerId)) {
      records.cards[id] = { ...card, isMandateRevoked: true };
    }
  }

  /** Delivers the processor's webhooks for the payment `paymentId` and its refunds to the switch. */
  function deliverWebhooks(paymentId: string): void {
    applyWebhook(getPayment(records, paymentId));
    refunds()
      .filter(refund => refund.paymentId === paymentId)
      .forEach(applyRefundWebhook);
  }

  /** Without the card page, for filling a town. Returns the card's token. */
  const saveCard = (customerId: string) =>
    insertCard(records, customerId, testCards.approves.number);

  const app = express().set('etag', false).use(express.json());
  if (file) {
    app.use((_request, response, next) => {
      response.once('close', () => saveRecords(file, records));
      next();
    });
  }
  app.use(createSwitchApi(records, plan, API_KEY), createHostedPages(records));
  app.get('/control/records', (_request, response) => {
    response.json({ payments: payments(), refunds: refunds() });
  });
  app.post('/control/faults', (request, response) => {
    plan.add(plannedFault.parse(request.body));
    response.sendStatus(204);
  });
  app.delete('/control/faults', (_request, response) => {
    plan.clear();
    response.sendStatus(204);
  });
  app.post('/control/expire/:id', (request, response) => {
    expireHold(request.params.id);
    response.sendStatus(204);
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    apiKey: API_KEY,
    /** Every attempt to hold money, oldest first. */
    payments,
    refunds,
    cards: () => Object.values(records.cards),
    planFault: plan.add,
    clearFaults: plan.clear,
    expireHold,
    revokeMandates,
    deliverWebhooks,
    saveCard,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
