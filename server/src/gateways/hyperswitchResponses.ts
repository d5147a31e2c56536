import { z } from 'zod';
import type { CardSetup, GatewayPayment } from './cards';
import { getFailureCause } from './hyperswitchFailures';

const optionalText = z.string().nullish();

// Parsing drops every other field, so the cardholder's name and address are never stored.
const paymentResponse = z.object({
  status: z.string(),
  connector: optionalText,
  connector_transaction_id: optionalText,
  error_code: optionalText,
  issuer_error_code: optionalText,
  issuer_error_message: optionalText,
  error_details: z
    .object({ unified_details: z.object({ standardised_code: optionalText }).nullish() })
    .nullish(),
  payment_link: z.object({ link: z.url() }).nullish(),
  next_action: z.object({ redirect_to_url: z.url().optional() }).nullish(),
});

const savedCardResponse = z.object({
  payment_method_id: z.string(),
  payment_method_status: z.literal('active'),
  payment_method_data: z.object({
    card: z.object({ last4: z.string(), card_network: optionalText }),
  }),
});

const refundResponse = z.object({ status: z.string() });

type PlainState = Exclude<GatewayPayment['state'], 'declined' | 'challenged'>;

const STATE_BY_STATUS: Partial<Record<string, PlainState>> = {
  requires_capture: 'authorized',
  succeeded: 'captured',
  partially_captured: 'captured',
  cancelled: 'voided',
  expired: 'expired',
  processing: 'undecided',
  requires_customer_action: 'incomplete',
  requires_payment_method: 'incomplete',
  requires_confirmation: 'incomplete',
  partially_authorized_and_requires_capture: 'incomplete',
};

export function toGatewayPayment(body: unknown): GatewayPayment {
  const { payment_link, next_action, ...raw } = paymentResponse.parse(body);
  if (raw.status === 'failed') {
    const cause = getFailureCause(raw);
    return cause === 'request_error'
      ? { state: 'errored', raw }
      : { state: 'declined', reason: cause, raw };
  }
  // Once a card is submitted, the link shows only a status page.
  const urlByStatus: Partial<Record<string, string>> = {
    requires_payment_method: payment_link?.link,
    requires_customer_action: next_action?.redirect_to_url,
  };
  const url = urlByStatus[raw.status];
  return url
    ? { state: 'challenged', url, raw }
    : { state: STATE_BY_STATUS[raw.status] ?? 'stuck', raw };
}

/** True once the card is submitted, while the bank waits for the cardholder. */
export const isAtBank = ({ raw }: GatewayPayment): boolean =>
  paymentResponse.safeParse(raw).data?.status === 'requires_customer_action';

/** Reads the zero-amount payment by which a card is saved. */
export function toCardSetup(body: unknown): CardSetup {
  const { state, raw } = toGatewayPayment(body);
  if (state === 'errored') {
    return { state, raw };
  }
  if (state === 'declined' || state === 'voided' || state === 'expired') {
    return { state: 'declined' };
  }
  // The switch can activate the method a moment after the payment succeeds.
  const { data: saved } = savedCardResponse.safeParse(body);
  if (state !== 'captured' || !saved) {
    return { state: 'waiting' };
  }
  const { last4, card_network } = saved.payment_method_data.card;
  const card = { token: saved.payment_method_id, brand: card_network ?? null, lastFour: last4 };
  return { state: 'saved', card };
}

export function toRefundState(body: unknown): 'paid' | 'pending' | 'refused' {
  const { status } = refundResponse.parse(body);
  if (status === 'succeeded') {
    return 'paid';
  }
  return status === 'failed' ? 'refused' : 'pending';
}
