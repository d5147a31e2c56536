import type { PaymentRecord, Records, RefundRecord } from './records';
import { testCardNumbered } from './testCards';

const MERCHANT = 'huacal_dev';
const CONNECTOR = 'phonypay';

export const paymentAnswer = (payment: PaymentRecord, origin: string) => ({
  payment_id: payment.id,
  merchant_id: MERCHANT,
  processor_merchant_id: MERCHANT,
  connector: CONNECTOR,
  status: payment.status,
  amount: payment.amount,
  net_amount: payment.amount,
  amount_capturable: payment.status === 'requires_capture' ? payment.amount : 0,
  amount_received: payment.capturedAmount || null,
  currency: 'MXN',
  attempt_count: 1,
  payment_method: payment.cardNumber ? 'card' : null,
  payment_method_id: payment.cardId ?? null,
  payment_link: payment.page
    ? { link: `${origin}/payment_link/${payment.id}`, payment_link_id: `plink_${payment.id}` }
    : null,
  error_code: payment.declineCode ? 'card_declined' : null,
  error_details: payment.declineCode
    ? { unified_details: { standardised_code: payment.declineCode } }
    : null,
});

export const refundAnswer = (refund: RefundRecord) => ({
  refund_id: refund.id,
  payment_id: refund.paymentId,
  amount: refund.amount,
  currency: 'MXN',
  status: refund.status,
  connector: CONNECTOR,
});

export const cardListAnswer = (records: Records, customerId: string) => ({
  customer_payment_methods: Object.entries(records.cards)
    .filter(([, card]) => card.customerId === customerId)
    .map(([id, { number }]) => ({
      payment_token: `token_${id}`,
      payment_method_id: id,
      customer_id: customerId,
      payment_method: 'card',
      recurring_enabled: true,
      requires_cvv: false,
      default_payment_method_set: false,
      card: {
        last4_digits: number.slice(-4),
        card_network: testCardNumbered(number)?.network,
        saved_to_locker: true,
      },
    })),
});
