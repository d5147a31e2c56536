import type { DeclineReason } from './cards';

export interface FailureCodes {
  connector?: string | null;
  /** The processor's error code. */
  error_code?: string | null;
  /** The card network's response code. */
  issuer_error_code?: string | null;
  /** With Stripe, its `decline_code`. */
  issuer_error_message?: string | null;
  /** Null unless the operator has filled the switch's `gateway_status_map` table. */
  error_details?: { unified_details?: { standardised_code?: string | null } | null } | null;
}

type FailureCause = DeclineReason | 'request_error';

// Hyperswitch's standardised codes, Stripe's codes and ISO 8583 response codes. Fraud and stolen
// cards are left to read as a plain decline, which tells a thief nothing.
const CODES_BY_CAUSE: [FailureCause, string[]][] = [
  [
    'request_error',
    [
      'account_invalid',
      'amount_too_small',
      'api_key_expired',
      'charge_already_captured',
      'livemode_mismatch',
      'parameter_missing',
      'parameter_unknown',
      'payment_intent_unexpected_state',
      'rate_limit',
      'secret_key_required',
      'test_mode_live_card',
      'testmode_charges_only',
    ],
  ],
  ['not_verified', ['authentication_required', 'payment_intent_authentication_failure', '1A']],
  ['save_again', ['authorization_missing_or_revoked', 'resource_missing']],
  ['no_funds', ['insufficient_funds', 'credit_limit_exceeded', 'card_velocity_exceeded', '51']],
  ['expired', ['invalid_expiry_date', 'expired_card', '54']],
  [
    'bank_down',
    [
      'downstream_technical_issue',
      'issuer_not_available',
      'issuer_unavailable',
      'processing_error',
      'psp_acquirer_error',
      'transaction_timed_out',
      '91',
      '96',
    ],
  ],
];

/** Why a payment has status `failed`. `request_error` means that the bank was not asked. */
export function getFailureCause(failure: FailureCodes): FailureCause {
  // Every decline of Stripe's has a code. An invalid API key has none.
  if (failure.connector === 'stripe' && !failure.error_code) {
    return 'request_error';
  }
  const failureCodes = [
    failure.error_details?.unified_details?.standardised_code,
    failure.error_code,
    failure.issuer_error_message,
    failure.issuer_error_code,
  ];
  const match = CODES_BY_CAUSE.find(([, codes]) => codes.some(code => failureCodes.includes(code)));
  return match?.[0] ?? 'declined';
}
