/** A request that the switch answers with an error body. `status` can be 200. */
export class SwitchError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function requireRecord<Found>(record: Found | undefined, resourceName: string): Found {
  if (!record) {
    throw new SwitchError(404, 'HE_02', `${resourceName} does not exist in our records`);
  }
  return record;
}

/** Why a payment failed, in the processor's own terms. */
export interface PaymentError {
  code: string | null;
  message: string;
  /** Stripe's `decline_code`. */
  declineCode?: string;
  /** The card network's response code. */
  networkCode?: string;
}

export const paymentErrors = {
  declined: {
    code: 'card_declined',
    message: 'Your card was declined.',
    declineCode: 'generic_decline',
    networkCode: '05',
  },
  insufficientFunds: {
    code: 'card_declined',
    message: 'Your card has insufficient funds.',
    declineCode: 'insufficient_funds',
    networkCode: '51',
  },
  authenticationRequired: {
    code: 'authentication_required',
    message: 'This transaction requires authentication.',
    declineCode: 'authentication_required',
  },
  authenticationFailed: {
    code: 'payment_intent_authentication_failure',
    message: 'The payment method failed authentication.',
  },
  missingMandate: { code: 'resource_missing', message: 'No such PaymentMethod.' },
  unexpectedState: {
    code: 'payment_intent_unexpected_state',
    message: 'This PaymentIntent has already been captured or canceled.',
  },
  invalidApiKey: { code: null, message: 'Invalid API Key provided.' },
  blocked: { code: 'HE-03', message: 'This payment method is blocked' },
  integrity: { code: 'IE', message: 'Integrity Check Failed!' },
} satisfies Record<string, PaymentError>;
