import { z } from 'zod';
import type { CartChange } from './cartChanges';
import type { PaymentMethod } from './order';

// The server enforces these rules. The app evaluates them too, with no request and while offline.

/** A `minimum` change when `subtotalCents` is below `minOrderCents`, or else an empty list. */
export function findShortfall(subtotalCents: number, minOrderCents: number): CartChange[] {
  const shortCents = minOrderCents - subtotalCents;
  return shortCents > 0 ? [{ kind: 'minimum', minOrderCents, shortCents }] : [];
}

export const cashTerms = z.object({
  /** The largest total that the customer may add in cash. */
  limitCents: z.int(),
  /** Absent when `limitCents` is the town's own. */
  reason: z.enum(['new_customer', 'open_orders', 'lost_order', 'cash_off']).optional(),
  /** The largest subtotal that a driver could carry. Absent when no driver's limit applies. */
  driverLimitCents: z.int().optional(),
});
export type CashTerms = z.infer<typeof cashTerms>;

interface PaymentTerms {
  /** Undefined in a quote that has no method yet. */
  paymentMethod?: PaymentMethod;
  bill: { subtotalCents: number; totalCents: number };
  acceptsCard: boolean;
  cash: CashTerms | null;
}

/** The change that rules out `paymentMethod`, or else an empty list. */
export function findPaymentChanges(terms: PaymentTerms): CartChange[] {
  const { paymentMethod, bill, acceptsCard, cash } = terms;
  if (paymentMethod === 'card' && !acceptsCard) {
    return [{ kind: 'no_cards' }];
  }
  if (paymentMethod !== 'cash' || !cash) {
    return [];
  }
  const { driverLimitCents = Infinity, ...customerLimit } = cash;
  // The driver keeps fee and tip, so they do not count against the driver's limit.
  const carriableCents = driverLimitCents + bill.totalCents - bill.subtotalCents;
  const limit =
    carriableCents < customerLimit.limitCents
      ? { limitCents: carriableCents, reason: 'no_driver' as const }
      : customerLimit;
  return bill.totalCents > limit.limitCents ? [{ kind: 'cash_limit', ...limit }] : [];
}
