import { billOf, limits, type Order, type OrderItem } from '@huacal/contract';

/** How `item` differs from the line as it was placed, if it does. */
export function getLineState(item: OrderItem) {
  if (item.proposal) {
    return item.proposal.status;
  }
  if (!item.original) {
    return undefined;
  }
  if (item.qty === 0) {
    return 'removed';
  }
  if (item.replacement) {
    return 'replaced';
  }
  return item.grams ? 'weighed' : 'reduced';
}

export const getOriginalTotal = (order: Order): number =>
  billOf(
    order.items.map(item => item.original ?? item),
    order.deliveryFeeCents,
    order.tipCents,
  ).totalCents;

/** Removing such a line cancels the order. */
export const isLastLine = (order: Order, item: OrderItem): boolean =>
  order.items.every(
    other => other.id === item.id || (other.qty === 0 && other.proposal?.status !== 'pending'),
  );

const MIN_BARE_GRAMS = 10;

/**
 * Reads a scale's display: `430` and `430 g` are grams; `0.43`, `1,250` and `2 kg` are kilos.
 * Returns null for anything else, including a bare `2`, which could be either.
 */
export function parseGrams(text: string): number | null {
  const [, digits, unit] = /^(\d+|\d*[.,]\d{1,3})\s*(kg?|kilos?|gr?)?$/i.exec(text.trim()) ?? [];
  if (!digits) {
    return null;
  }
  const value = Number(digits.replace(',', '.'));
  const hasDecimals = /[.,]/.test(digits);
  const isKilos = unit ? /^k/i.test(unit) : hasDecimals;
  if (!isKilos && (hasDecimals || (!unit && value < MIN_BARE_GRAMS))) {
    return null;
  }
  const grams = Math.round(isKilos ? value * 1000 : value);
  return grams > 0 && grams <= limits.lineGrams ? grams : null;
}
