import { requireRecord, SwitchError } from './errors';
import type { Fault } from './faults';
import { getPayment } from './payments';
import type { Records, RefundRecord } from './records';
import type { RefundRequest } from './requests';

/** `[refund] max_attempts` in the switch's sample settings. */
const MAX_ATTEMPTS = 10;

const STATUS_BY_FAULT: Partial<Record<Fault, RefundRecord['status']>> = {
  decline: 'failed',
  answer_late: 'pending',
  processor_timeout: 'pending',
};

export const getRefund = (records: Records, id: string): RefundRecord =>
  requireRecord(records.refunds[id], 'Refund');

/** Validates in the switch's order: the payment's status and age, amount, count, and last the id. */
export function createRefund(records: Records, request: RefundRequest, fault?: Fault) {
  const { payment_id: paymentId, refund_id: id, amount } = request;
  const { status, capturedAmount } = getPayment(records, paymentId);
  if (status !== 'succeeded' && status !== 'partially_captured') {
    throw new SwitchError(
      400,
      'IR_14',
      `This Payment could not be refund because it has a status of ${status}`,
    );
  }
  if (fault === 'refund_too_old') {
    throw new SwitchError(422, 'IR_05', 'created_at contains invalid data');
  }
  const earlierRefunds = Object.values(records.refunds).filter(
    refund => refund.paymentId === paymentId,
  );
  const refundedAmount = earlierRefunds
    .filter(refund => refund.status !== 'failed')
    .reduce((sum, refund) => sum + refund.amount, 0);
  if (refundedAmount + amount > capturedAmount) {
    throw new SwitchError(400, 'IR_13', 'The refund amount exceeds the amount captured');
  }
  if (earlierRefunds.length > MAX_ATTEMPTS) {
    throw new SwitchError(400, 'IR_12', 'Reached maximum refund attempts');
  }
  if (records.refunds[id]) {
    throw new SwitchError(400, 'HE_01', 'Duplicate refund request');
  }
  const refund: RefundRecord = {
    id,
    paymentId,
    amount,
    status: (fault && STATUS_BY_FAULT[fault]) ?? 'succeeded',
    lacksProcessorId: fault === 'processor_timeout',
  };
  return (records.refunds[id] = refund);
}

/** The processor's webhook reaches the switch. */
export const applyRefundWebhook = (refund: RefundRecord): RefundRecord =>
  refund.status === 'pending' ? Object.assign(refund, { status: 'succeeded' }) : refund;

/** What `force_sync=true` does. */
export const syncRefund = (refund: RefundRecord): RefundRecord =>
  refund.lacksProcessorId ? refund : applyRefundWebhook(refund);
