import { expect, test } from 'vitest';
import { describeEnding } from '../../src/services/orders/ending';

// test/browser/endings.test.ts has each ending as it happens. These are the states that follow one.
const RETURNED_ORDER = {
  status: 'cancelled',
  cancelCause: 'nobody_at_door',
  paymentMethod: 'cash',
  paymentStatus: 'voided',
  pickedUpAt: '2027-01-06T19:00:00Z',
  totalCents: 24_000,
  driverPayoutCents: 4_000,
  storeNetCents: 18_000,
  cashCollectedCents: null,
  refundedCents: 0,
  shortfallAllowedCents: 0,
  problems: [],
  corrections: [],
  return: { status: 'received', feeCents: 3_000 },
  foodDecision: null,
};
const SHORT_DELIVERY = { status: 'delivered', cashCollectedCents: 15_000, return: null };
const SETTLED_SHORTFALL = { kind: 'cash_short', settledAt: '2027-01-06T20:00:00Z' };
const withCard = paymentStatus => ({ paymentMethod: 'card', paymentStatus });
const withCorrection = amountCents => ({ ...SHORT_DELIVERY, corrections: [{ amountCents }] });
const withFood = (bearer, paidCents) => ({ foodDecision: { bearer, paidCents } });

test.each([
  ['customer', withCard('authorized'), 'holdReleasing'],
  ['customer', withCard('failed'), 'holdRemains'],
  ['customer', { ...withCard('captured'), refundedCents: 8_000 }, 'refundDue', 16_000],
  ['store', {}, 'foodPending'],
  ['store', withFood('platform', 18_000), 'foodPaid', 18_000],
  ['store', withFood('store', 0), 'foodBorne'],
  ['store', { return: null }, 'nothing'],
  ['driver', {}, 'feeOwed', 3_000],
  ['driver', { return: { status: 'disputed', feeCents: 3_000 } }, 'feePending', 3_000],
  ['driver', { return: { status: 'lost', feeCents: 3_000 } }, 'nothing'],
  ['driver', withFood('driver', 12_000), 'foodBorne', 12_000],
  ['driver', SHORT_DELIVERY, 'cashShort', 9_000],
  ['driver', { ...SHORT_DELIVERY, problems: [SETTLED_SHORTFALL] }, 'cashShortUncovered', 9_000],
  ['driver', { ...withCorrection(9_000), shortfallAllowedCents: 9_000 }, 'earnedCash', 4_000],
  ['store', withCorrection(-6_120), 'earned', 11_880],
])('the %s of a returned order with %j reads %s', (role, overrides, key, ...amount) => {
  const { money } = describeEnding({ ...RETURNED_ORDER, ...overrides }, role);
  expect(money).toEqual(expect.arrayContaining([`${role}.${key}`, ...amount]));
});

test('a cause that only a newer server knows reads as a cancellation by Huacal', () => {
  expect(describeEnding({ ...RETURNED_ORDER, cancelCause: null }, 'store').cause).toBe('operator');
});
