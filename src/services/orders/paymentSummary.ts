import { isOpenOrder, type Order, type PaymentStatus } from '@huacal/contract';

export type PaymentState =
  PaymentStatus | 'releasing' | 'hold_remains' | 'charged_in_error' | 'cash_on_record';

interface PaymentLine {
  /** A key of the `order:payment` copy. */
  key: PaymentState | 'shortfall' | 'refund_pending' | 'refund_owed';
  cents?: number;
}

function getPaymentState(order: Order): PaymentState {
  const { status, paymentStatus } = order;
  if (isOpenOrder(order)) {
    return paymentStatus;
  }
  if (status === 'delivered') {
    return paymentStatus === 'authorized' ? 'pending' : paymentStatus;
  }
  if (order.isDeliveryUnderReview && order.cashCollectedCents !== null) {
    return 'cash_on_record';
  }
  switch (paymentStatus) {
    case 'authorized':
      return 'releasing';
    case 'failed':
      return 'hold_remains';
    case 'captured':
      return 'charged_in_error';
    default:
      return paymentStatus;
  }
}

function getStateCents(order: Order, state: PaymentState): number | undefined {
  if (state === 'voided' || state === 'releasing') {
    return undefined;
  }
  // An authorization keeps its amount when amendments lower the total.
  const failedVoid = order.problems.find(({ kind }) => kind === 'void_failed');
  return failedVoid?.amountCents ?? order.cashCollectedCents ?? order.totalCents;
}

/** The cash that the customer did not pay for a delivered order. */
export const getShortfallCents = ({ status, totalCents, cashCollectedCents }: Order): number =>
  status === 'delivered' ? totalCents - (cashCollectedCents ?? totalCents) : 0;

/** What the customer has really paid and got back. The receipt and its shared text both show it. */
export function summarizePayment(order: Order): { state: PaymentState; lines: PaymentLine[] } {
  const state = getPaymentState(order);
  const adjustments: Required<PaymentLine>[] = [
    { key: 'shortfall', cents: getShortfallCents(order) },
    { key: 'refunded', cents: state === 'refunded' ? 0 : order.refundedCents },
    { key: 'refund_pending', cents: order.refundPendingCents },
    { key: 'refund_owed', cents: order.refundOwedCents },
  ];
  return {
    state,
    lines: [
      { key: state, cents: getStateCents(order, state) },
      ...adjustments.filter(({ cents }) => cents > 0),
    ],
  };
}
