import { z } from 'zod';
import type { DeclineReason, GatewayPayment } from './cards';

export const errorAnswer = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

// Parsing drops every other field, so the cardholder's name and address are never stored.
const paymentAnswer = z.object({
  status: z.string(),
  connector: z.string().nullish(),
  connector_transaction_id: z.string().nullish(),
  error_code: z.string().nullish(),
  error_details: z
    .object({ unified_details: z.object({ standardised_code: z.string().nullish() }).nullish() })
    .nullish(),
});
type PaymentAnswer = z.infer<typeof paymentAnswer>;

export const cardPageAnswer = z.object({ payment_link: z.object({ link: z.url() }) });

export const cardSavingAnswer = paymentAnswer.extend({ payment_method_id: z.string().nullish() });

export const cardListAnswer = z.object({
  customer_payment_methods: z.array(
    z.object({
      payment_method_id: z.string(),
      recurring_enabled: z.boolean().nullish(),
      card: z
        .object({
          last4_digits: z.string().nullish(),
          card_network: z.string().nullish(),
          scheme: z.string().nullish(),
        })
        .nullish(),
    }),
  ),
});

export const refundAnswer = z.object({ status: z.string() });

const DECLINE_REASONS: Partial<Record<string, DeclineReason>> = {
  insufficient_funds: 'no_funds',
  credit_limit_exceeded: 'no_funds',
  invalid_expiry_date: 'expired',
  authentication_required: 'save_again',
  authorization_missing_or_revoked: 'save_again',
  issuer_unavailable: 'bank_down',
  downstream_technical_issue: 'bank_down',
  psp_acquirer_error: 'bank_down',
  transaction_timed_out: 'bank_down',
};

/** Fraud and stolen cards read as a plain decline, which tells a thief nothing. */
export const declineReasonOf = (answer: PaymentAnswer): DeclineReason =>
  DECLINE_REASONS[answer.error_details?.unified_details?.standardised_code ?? ''] ?? 'declined';

const STATES: Partial<Record<string, Exclude<GatewayPayment['state'], 'declined'>>> = {
  requires_capture: 'held',
  succeeded: 'captured',
  partially_captured: 'captured',
  cancelled: 'voided',
  expired: 'expired',
  processing: 'undecided',
  requires_customer_action: 'challenged',
  requires_payment_method: 'challenged',
  requires_confirmation: 'challenged',
  partially_authorized_and_requires_capture: 'challenged',
};

export function paymentOf(body: unknown): GatewayPayment {
  const raw = paymentAnswer.parse(body);
  return raw.status === 'failed'
    ? { state: 'declined', reason: declineReasonOf(raw), raw }
    : { state: STATES[raw.status] ?? 'stuck', raw };
}
