import type { Language } from '@huacal/contract';
import { z } from 'zod';
import type { Fault } from './faults';
import { caughtUp, type PaymentRecord, type Records, type RefundRecord } from './records';

const LATE_ANSWER_MS = 3_000;

export class SwitchRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function known<Found>(found: Found | undefined, what: string): Found {
  if (!found) {
    throw new SwitchRefusal(404, 'HE_02', `${what} does not exist in our records`);
  }
  return found;
}

function mustBe(payment: PaymentRecord, ...statuses: PaymentRecord['status'][]): void {
  if (!statuses.includes(payment.status)) {
    throw new SwitchRefusal(400, 'IR_14', `This payment has a status of ${payment.status}`);
  }
}

function mustBeNew(found: unknown): void {
  if (found) {
    throw new SwitchRefusal(400, 'HE_01', 'That id already exists in our records');
  }
}

const reference = z.string().length(30);

// Strict, because the real switch refuses a field that it does not know.
export const paymentRequest = z.strictObject({
  payment_id: reference,
  amount: z.int().min(0),
  currency: z.literal('MXN'),
  customer: z.strictObject({ id: z.string() }),
  confirm: z.boolean(),
  authentication_type: z.enum(['three_ds', 'no_three_ds']),
  off_session: z.boolean().optional(),
  capture_method: z.literal('manual').optional(),
  recurring_details: z
    .strictObject({ type: z.literal('payment_method_id'), data: z.string() })
    .optional(),
  payment_link: z.boolean().optional(),
  setup_future_usage: z.literal('off_session').optional(),
  payment_type: z.literal('setup_mandate').optional(),
  return_url: z.url().optional(),
  session_expiry: z.int().optional(),
});
export const captureRequest = z.object({ amount_to_capture: z.int().min(1) });
export const refundRequest = z.strictObject({
  payment_id: reference,
  refund_id: reference,
  amount: z.int().min(1),
});

export const findPayment = (records: Records, id: string): PaymentRecord =>
  caughtUp(known(records.payments[id], 'Payment'));

function holdOutcome(fault?: Fault): Pick<PaymentRecord, 'status' | 'declineCode' | 'approvesAt'> {
  switch (fault) {
    case 'decline':
      return { status: 'failed', declineCode: 'insufficient_funds' };
    case 'challenge':
      return { status: 'requires_customer_action' };
    case 'answer_late':
      return { status: 'processing', approvesAt: Date.now() + LATE_ANSWER_MS };
    default:
      return { status: 'requires_capture' };
  }
}

export function createPayment(
  records: Records,
  request: z.infer<typeof paymentRequest>,
  language: Language,
  fault?: Fault,
): PaymentRecord {
  const { payment_id: id, amount, customer, recurring_details: saved, return_url } = request;
  mustBeNew(records.payments[id]);
  known(records.customers[customer.id], 'Customer');
  const basics = { id, customerId: customer.id, amount, capturedAmount: 0 };
  if (!saved) {
    const page = { returnUrl: z.url().parse(return_url), language };
    return (records.payments[id] = { ...basics, status: 'requires_payment_method', page });
  }
  const card = records.cards[saved.data];
  const { number } = known(card?.customerId === customer.id ? card : undefined, 'Payment method');
  const payment = { ...basics, cardId: saved.data, cardNumber: number, ...holdOutcome(fault) };
  return (records.payments[id] = payment);
}

const decline = (payment: PaymentRecord): PaymentRecord =>
  Object.assign(payment, { status: 'failed', declineCode: 'do_not_honor' });

export function capturePayment(payment: PaymentRecord, amount: number, fault?: Fault) {
  mustBe(payment, 'requires_capture');
  if (amount > payment.amount) {
    throw new SwitchRefusal(422, 'IR_06', 'amount_to_capture is greater than amount');
  }
  if (fault === 'decline') {
    return decline(payment);
  }
  payment.capturedAmount = amount;
  payment.status = amount < payment.amount ? 'partially_captured' : 'succeeded';
  return payment;
}

export function cancelPayment(payment: PaymentRecord, fault?: Fault): PaymentRecord {
  mustBe(payment, 'requires_capture', 'requires_customer_action', 'requires_payment_method');
  return fault === 'decline' ? decline(payment) : Object.assign(payment, { status: 'cancelled' });
}

export function createRefund(
  records: Records,
  { payment_id: paymentId, refund_id: id, amount }: z.infer<typeof refundRequest>,
  fault?: Fault,
): RefundRecord {
  const payment = findPayment(records, paymentId);
  mustBe(payment, 'succeeded', 'partially_captured');
  if (fault === 'refund_too_old') {
    throw new SwitchRefusal(422, 'IR_05', 'created_at contains invalid data');
  }
  const refunded = Object.values(records.refunds)
    .filter(refund => refund.paymentId === paymentId && refund.status !== 'failed')
    .reduce((sum, refund) => sum + refund.amount, 0);
  if (refunded + amount > payment.capturedAmount) {
    throw new SwitchRefusal(400, 'IR_13', 'The refund amount exceeds the amount captured');
  }
  mustBeNew(records.refunds[id]);
  const outcomes: Partial<Record<Fault, RefundRecord['status']>> = {
    decline: 'failed',
    answer_late: 'pending',
  };
  const status = (fault && outcomes[fault]) ?? 'succeeded';
  return (records.refunds[id] = { id, paymentId, amount, status });
}
