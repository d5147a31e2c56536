import { commissionOf } from '@huacal/contract';
import type { OrderMoney } from '../orders/money';
import type { Line, Party } from './entries';

/** Who received the customer's money. */
function getReceiptLines(order: OrderMoney): Line[] {
  const { subtotalCents, totalCents, paidCents } = order;
  if (order.paymentMethod === 'card') {
    return [['platform', 'gateway', -totalCents]];
  }
  if (order.fulfillment === 'pickup') {
    return [
      ['store', 'cash_kept', -paidCents],
      ['store', 'shortfalls', paidCents - totalCents],
    ];
  }
  const cashAccount = order.pickupPayment === 'applied' ? 'paid_at_pickup' : 'cash_with_driver';
  // The driver owes the store the whole subtotal, and bears a shortfall until it is allowed.
  return [
    ['store', cashAccount, -subtotalCents],
    ['driver', 'cash_kept', subtotalCents - paidCents],
    ['driver', 'shortfalls', paidCents - totalCents],
  ];
}

export function deliveryLines(order: OrderMoney): Line[] {
  const { subtotalCents, commissionCents } = order;
  const earned: Line[] = [
    ['store', 'commission', -commissionCents],
    ['platform', 'commission', commissionCents],
    ['driver', 'fees', order.deliveryFeeCents],
    ['driver', 'tips', order.tipCents],
  ];
  // The sales line stays even at zero: orders are counted by it.
  return [
    ['store', 'sales', subtotalCents],
    ...[...earned, ...getReceiptLines(order)].filter(([, , cents]) => cents !== 0),
  ];
}

export const uncollectedLines = (cents: number): Line[] => [
  ['platform', 'gateway', cents],
  ['platform', 'uncollected', -cents],
];

export const handoverLines = (
  cents: number,
  receivedBy: 'store' | 'platform' = 'store',
): Line[] => [
  ['store', 'cash_with_driver', cents],
  receivedBy === 'store' ? ['store', 'cash_kept', -cents] : ['platform', 'transfers', -cents],
];

/** Where a payment at pickup stands: on the store's account, or credited to either party's cash. */
const PICKUP_PAYMENT_ACCOUNTS = {
  unpaid: ['store', 'cash_kept'],
  applied: ['store', 'paid_at_pickup'],
  owed: ['driver', 'cash_kept'],
} as const;
type PickupPaymentState = keyof typeof PICKUP_PAYMENT_ACCOUNTS;

/** Only `owed` shows in the balances: the driver's rises by `cents`, and the store's falls. */
export const pickupPaymentLines = (
  from: PickupPaymentState,
  to: PickupPaymentState,
  cents: number,
): Line[] => [
  [...PICKUP_PAYMENT_ACCOUNTS[from], -cents],
  [...PICKUP_PAYMENT_ACCOUNTS[to], cents],
];

export const compensationLines = (recipient: Party, bearer: Party, cents: number): Line[] => [
  [recipient, 'adjustments', cents],
  [bearer, 'adjustments', -cents],
];

/** Money that really moved, which no ledger entry can move back. */
const isRealMoney = ([, account]: Line) => account === 'gateway' || account === 'transfers';

/**
 * Undoes the `booked` lines of one order. Real money stays where it is, against the platform's
 * `refunds`, from which the customer is then repaid. `handedOverCents` is the part of the store's
 * cash that the driver no longer holds: the store owes it back, through both balances.
 */
export function reversalLines(booked: Line[], handedOverCents = 0): Line[] {
  const lines: Line[] = [
    ...booked.map((line): Line => {
      const [party, account, cents] = line;
      return [party, isRealMoney(line) ? 'refunds' : account, -cents];
    }),
    ['store', 'cash_with_driver', -handedOverCents],
    ['driver', 'cash_kept', handedOverCents],
  ];
  const linesByAccount = new Map<string, Line>();
  for (const [party, account, cents] of lines) {
    const key = `${party} ${account}`;
    linesByAccount.set(key, [party, account, cents + (linesByAccount.get(key)?.[2] ?? 0)]);
  }
  return [...linesByAccount.values()].filter(
    ([, account, cents]) => cents !== 0 || account === 'sales',
  );
}

/** `borneBeforeCents` is what the same party bore in the order's earlier refunds. */
export function refundLines(
  order: OrderMoney,
  bearer: Party,
  cents: number,
  borneBeforeCents: number,
): Line[] {
  const lines: Line[] = [
    [bearer, 'refunds', -cents],
    // The operator hands back what was not taken by card.
    ['platform', order.paymentStatus === 'captured' ? 'gateway' : 'refunds_owed', cents],
  ];
  if (bearer !== 'store') {
    return lines;
  }
  // Taken from what remains of the sale, so that refunds in parts return the commission exactly.
  const remaining = order.subtotalCents - borneBeforeCents;
  const rate = order.commissionBasisPoints;
  const returned = commissionOf(remaining, rate) - commissionOf(remaining - cents, rate);
  return [...lines, ['store', 'commission', returned], ['platform', 'commission', -returned]];
}
