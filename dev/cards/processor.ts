import { paymentErrors, SwitchError, type PaymentError } from './errors';
import type { Fault } from './faults';
import type { PaymentRecord, PaymentResult, PaymentStatus } from './records';

const LATE_ANSWER_MS = 3_000;

// The switch neither asks the processor about a payment in any other status, nor applies its webhooks.
const SYNCABLE_STATUSES: PaymentStatus[] = [
  'processing',
  'requires_customer_action',
  'requires_capture',
];

const recordResult = (payment: PaymentRecord, result: PaymentResult): PaymentRecord =>
  Object.assign(payment, result, { unsynced: undefined });

export const failPayment = (payment: PaymentRecord, error: PaymentError): PaymentRecord =>
  recordResult(payment, { status: 'failed', error });

/** Asks the processor for `result`, and records what the switch learns of it under `fault`. */
export function callProcessor(
  payment: PaymentRecord,
  result: PaymentResult,
  fault?: Fault,
): PaymentRecord {
  switch (fault) {
    case 'decline':
      return failPayment(payment, paymentErrors.declined);
    case 'processor_key_invalid':
      return failPayment(payment, paymentErrors.invalidApiKey);
    case 'answer_late':
    case 'processor_timeout':
      payment.status = 'processing';
      payment.unsynced = {
        result,
        readableAt: fault === 'answer_late' ? Date.now() + LATE_ANSWER_MS : null,
      };
      return payment;
    case 'unrecorded':
      payment.unsynced = { result, readableAt: 0 };
      throw new SwitchError(500, 'HE_00', 'Something went wrong');
    case 'integrity_failure':
      return recordResult(payment, { status: 'conflicted', error: paymentErrors.integrity });
    default:
      return recordResult(payment, result);
  }
}

/** The processor's webhook reaches the switch. */
export function applyWebhook(payment: PaymentRecord): PaymentRecord {
  return payment.unsynced && SYNCABLE_STATUSES.includes(payment.status)
    ? recordResult(payment, payment.unsynced.result)
    : payment;
}

/** What `force_sync=true` does. */
export const syncPayment = (payment: PaymentRecord): PaymentRecord =>
  (payment.unsynced?.readableAt ?? Infinity) <= Date.now() ? applyWebhook(payment) : payment;
