import { expect, test } from 'vitest';
import { summarizePayment } from '../../src/services/orders/paymentSummary';

const baseOrder = {
  totalCents: 24_000,
  cashCollectedCents: null,
  refundedCents: 0,
  refundPendingCents: 0,
  refundOwedCents: 0,
  problems: [],
};

test.each([
  ['a cancelled order', { status: 'cancelled', paymentStatus: 'voided' }, { voided: undefined }],
  [
    'an unfinished void',
    { status: 'rejected', paymentStatus: 'authorized' },
    { releasing: undefined },
  ],
  [
    'a refused void of more than the amended total',
    {
      status: 'cancelled',
      paymentStatus: 'failed',
      problems: [{ kind: 'void_failed', amountCents: 28_000 }],
    },
    { hold_remains: 28_000 },
  ],
  [
    'an unfinished capture',
    { status: 'delivered', paymentStatus: 'authorized' },
    { pending: 24_000 },
  ],
  ['a failed capture', { status: 'delivered', paymentStatus: 'failed' }, { failed: 24_000 }],
  [
    'a shortfall',
    { status: 'delivered', paymentStatus: 'cash_collected', cashCollectedCents: 15_000 },
    { cash_collected: 15_000, shortfall: 9000 },
  ],
  [
    'cash that was reported after the cancellation',
    {
      status: 'cancelled',
      paymentStatus: 'voided',
      isDeliveryUnderReview: true,
      cashCollectedCents: 24_000,
    },
    { cash_on_record: 24_000 },
  ],
  [
    'a refund that is owed',
    { status: 'delivered', paymentStatus: 'cash_collected', refundOwedCents: 6800 },
    { cash_collected: 24_000, refund_owed: 6800 },
  ],
])('the payment summary of %s', (_name, fields, expected) => {
  const { lines } = summarizePayment({ ...baseOrder, ...fields });

  expect(lines.map(({ key, cents }) => [key, cents])).toEqual(Object.entries(expected));
});
