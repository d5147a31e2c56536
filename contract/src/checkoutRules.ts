import type { CartChange } from './cartChanges';
import type { PaymentMethod } from './order';

// The server enforces these rules. The app evaluates them too, with no request and while offline.

/** A `minimum` change when `subtotalCents` is below `minOrderCents`, or else an empty list. */
export function findShortfall(subtotalCents: number, minOrderCents: number): CartChange[] {
  const shortCents = minOrderCents - subtotalCents;
  return shortCents > 0 ? [{ kind: 'minimum', minOrderCents, shortCents }] : [];
}

interface PaymentTerms {
  /** Undefined in a quote that has no method yet. */
  paymentMethod?: PaymentMethod;
  totalCents: number;
  acceptsCard: boolean;
  cashLimitCents: number;
}

/** The change that rules out `paymentMethod`, or else an empty list. */
export function findPaymentChanges(terms: PaymentTerms): CartChange[] {
  if (terms.paymentMethod === 'card' && !terms.acceptsCard) {
    return [{ kind: 'no_cards' }];
  }
  if (terms.paymentMethod === 'cash' && terms.totalCents > terms.cashLimitCents) {
    return [{ kind: 'cash_limit', limitCents: terms.cashLimitCents }];
  }
  return [];
}
