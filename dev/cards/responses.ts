import { listCards } from './customers';
import type { PaymentError } from './errors';
import type { PaymentRecord, Records, RefundRecord } from './records';
import { testCardNumbered } from './testCards';

const MERCHANT = 'huacal_dev';
const CONNECTOR = 'stripe';

export const getChallengePath = ({ id }: PaymentRecord): string =>
  `/payments/redirect/${id}/${MERCHANT}/${id}_1`;

const toErrorFields = ({ code, message, declineCode, networkCode }: PaymentError) => ({
  error_code: code,
  error_message: declineCode ? `message - ${message}, decline_code - ${declineCode}` : message,
  issuer_error_code: networkCode ?? null,
  issuer_error_message: declineCode ?? null,
  // Filled from the `gateway_status_map` table, which is empty in a new installation.
  error_details: { unified_details: { standardised_code: null } },
});

const toCardFields = (number: string) => ({
  payment_method: 'card',
  payment_method_data: {
    card: { last4: number.slice(-4), card_network: testCardNumbered(number)?.network },
  },
});

export const toPaymentResponse = (records: Records, payment: PaymentRecord, origin: string) => ({
  payment_id: payment.id,
  merchant_id: MERCHANT,
  processor_merchant_id: MERCHANT,
  connector: payment.status === 'requires_payment_method' ? null : CONNECTOR,
  status: payment.status,
  amount: payment.amount,
  net_amount: payment.amount,
  amount_capturable: payment.status === 'requires_capture' ? payment.amount : 0,
  amount_received: payment.capturedAmount || null,
  currency: 'MXN',
  attempt_count: 1,
  payment_method: null,
  payment_method_id: payment.cardId ?? null,
  payment_method_status: records.cards[payment.cardId ?? ''] ? 'active' : null,
  payment_link: payment.linkExpiresAt
    ? {
        link: `${origin}/payment_link/${MERCHANT}/${payment.id}?locale=${payment.language}`,
        payment_link_id: `plink_${payment.id}`,
      }
    : null,
  next_action:
    payment.status === 'requires_customer_action'
      ? { type: 'redirect_to_url', redirect_to_url: origin + getChallengePath(payment) }
      : null,
  ...(payment.cardNumber && toCardFields(payment.cardNumber)),
  ...(payment.error && toErrorFields(payment.error)),
});

export const toRefundResponse = (refund: RefundRecord) => ({
  refund_id: refund.id,
  payment_id: refund.paymentId,
  amount: refund.amount,
  currency: 'MXN',
  status: refund.status,
  connector: CONNECTOR,
});

export const toCardListResponse = (records: Records, customerId: string) => ({
  customer_payment_methods: listCards(records, customerId).map(({ id, number }) => ({
    payment_token: `token_${id}`,
    payment_method_id: id,
    customer_id: customerId,
    payment_method: 'card',
    // Outside a payment the switch loads no processor accounts, so it matches no mandate.
    recurring_enabled: false,
    requires_cvv: true,
    default_payment_method_set: false,
    card: { last4_digits: number.slice(-4), saved_to_locker: true },
  })),
});
