import type { Language } from '@huacal/contract';
import { ensureCustomer, saveCard } from './customers';
import { paymentErrors, requireRecord, SwitchError } from './errors';
import type { Fault } from './faults';
import { callProcessor, failPayment } from './processor';
import type { CardRecord, PaymentRecord, PaymentStatus, Records } from './records';
import type { PaymentRequest } from './requests';
import type { TestCard } from './testCards';

const UNCANCELLABLE_STATUSES: PaymentStatus[] = ['failed', 'succeeded', 'cancelled', 'processing'];

const createNoConnectorError = () =>
  new SwitchError(
    400,
    'IR_39',
    'No eligible connector was found for the current payment method configuration',
  );

export const getPayment = (records: Records, id: string): PaymentRecord =>
  requireRecord(records.payments[id], 'Payment');

function insertPayment(records: Records, request: PaymentRequest, language: Language) {
  const { payment_id: id, amount, customer, return_url: returnUrl } = request;
  if (records.payments[id]) {
    throw new SwitchError(
      400,
      'HE_01',
      'The payment with the specified payment_id already exists in our records',
    );
  }
  ensureCustomer(records, customer.id);
  const payment: PaymentRecord = {
    id,
    customerId: customer.id,
    amount,
    capturedAmount: 0,
    status: 'requires_payment_method',
    returnUrl,
    language,
  };
  return (records.payments[id] = payment);
}

export function createPaymentLink(
  records: Records,
  request: PaymentRequest,
  language: Language,
  fault?: Fault,
): PaymentRecord {
  if (request.confirm || !request.return_url) {
    throw new SwitchError(422, 'IR_06', 'a payment link needs return_url, and cannot be confirmed');
  }
  if (fault === 'no_connector' && request.allowed_payment_method_types) {
    throw createNoConnectorError();
  }
  const linkExpiresAt = Date.now() + request.session_expiry * 1000;
  return Object.assign(insertPayment(records, request, language), { linkExpiresAt });
}

function authorizeOffSession(payment: PaymentRecord, card: CardRecord, fault?: Fault) {
  if (card.isMandateRevoked) {
    return failPayment(payment, paymentErrors.missingMandate);
  }
  switch (fault) {
    case 'no_connector':
      throw createNoConnectorError();
    case 'blocked':
      failPayment(payment, paymentErrors.blocked);
      throw new SwitchError(200, 'HE_03', paymentErrors.blocked.message);
    case 'decline':
      return failPayment(payment, paymentErrors.insufficientFunds);
    case 'challenge':
      return failPayment(payment, paymentErrors.authenticationRequired);
    case 'redirect':
      return callProcessor(payment, { status: 'requires_customer_action' });
    default:
      return callProcessor(payment, { status: 'requires_capture' }, fault);
  }
}

export function createOffSessionPayment(
  records: Records,
  request: PaymentRequest,
  language: Language,
  fault?: Fault,
): PaymentRecord {
  const cardId = request.recurring_details?.data ?? '';
  const card = requireRecord(records.cards[cardId], 'Payment method');
  if (card.customerId !== request.customer.id) {
    throw new SwitchError(400, 'IR_16', 'customer_id must match mandate customer_id');
  }
  const payment = insertPayment(records, request, language);
  Object.assign(payment, { cardId, cardNumber: card.number });
  return authorizeOffSession(payment, card, fault);
}

/** The bank approves a payment that the customer is present for. A zero amount saves the card. */
export function approveOnSession(records: Records, payment: PaymentRecord): PaymentRecord {
  if (payment.amount > 0) {
    return callProcessor(payment, { status: 'requires_capture' });
  }
  payment.cardId = saveCard(records, payment.customerId, payment.cardNumber ?? '');
  return callProcessor(payment, { status: 'succeeded' });
}

/** The customer submits `card` on a payment link's page. */
export function confirmPayment(records: Records, payment: PaymentRecord, card: TestCard) {
  payment.cardNumber = card.number;
  if (card.faults?.save) {
    return failPayment(payment, paymentErrors.declined);
  }
  if (card.faults?.hold === 'decline' && payment.amount > 0) {
    return failPayment(payment, paymentErrors.insufficientFunds);
  }
  return card.faults?.hold === 'challenge'
    ? callProcessor(payment, { status: 'requires_customer_action' })
    : approveOnSession(records, payment);
}

export function capturePayment(payment: PaymentRecord, amount: number, fault?: Fault) {
  if (payment.status !== 'requires_capture') {
    throw new SwitchError(
      400,
      'IR_14',
      `This Payment could not be captured because it has a payment.status of ${payment.status}`,
    );
  }
  if (amount <= 0) {
    throw new SwitchError(422, 'IR_05', 'amount contains invalid data');
  }
  if (amount > payment.amount) {
    throw new SwitchError(422, 'IR_06', 'amount_to_capture is greater than amount');
  }
  if (payment.unsynced) {
    return failPayment(payment, paymentErrors.unexpectedState);
  }
  const status = amount < payment.amount ? 'partially_captured' : 'succeeded';
  return callProcessor(payment, { status, capturedAmount: amount }, fault);
}

export function cancelPayment(payment: PaymentRecord, fault?: Fault): PaymentRecord {
  if (UNCANCELLABLE_STATUSES.includes(payment.status)) {
    throw new SwitchError(
      400,
      'IR_16',
      `You cannot cancel this payment because it has status ${payment.status}`,
    );
  }
  // In any other status the switch changes only its own record, whatever the processor holds.
  if (payment.status !== 'requires_capture') {
    return Object.assign(payment, { status: 'cancelled' });
  }
  return payment.unsynced
    ? failPayment(payment, paymentErrors.unexpectedState)
    : callProcessor(payment, { status: 'cancelled' }, fault);
}
