import type { Fulfillment, PaymentMethod } from '@huacal/contract';
import { translator } from '../copy';
import { createPersistedSlice } from '../services/core/persisted';
import { getQuantity, withQuantity, type Cart } from '../services/customer/cart';
import { useCardVerification } from './cardVerification';
import { useIsSendingOrder } from './placing';
import { showToast } from './toasts';

/** An amount is null while its field holds something unreadable. */
export interface PaymentChoices {
  /** `delivery` if absent. */
  fulfillment?: Fulfillment;
  method: PaymentMethod;
  payWith: 'exact' | number | null;
  tipCents: number | null;
}

const DEFAULT_CHOICES: PaymentChoices = { method: 'cash', payWith: 'exact', tipCents: 0 };

// `basket` is the storage key and field name of the released format.
export const useCartSlice = createPersistedSlice<{ basket: Cart | null; choices: PaymentChoices }>(
  'basket',
  () => ({ basket: null, choices: DEFAULT_CHOICES }),
);

const linesOf = (cart: Cart | null, productId: string) =>
  cart?.lines.filter(line => line.productId === productId) ?? [];

export const useCart = () => useCartSlice(slice => slice.basket);

export const useQuantityInCart = (productId: string) =>
  useCartSlice(slice =>
    linesOf(slice.basket, productId).reduce((sum, line) => sum + getQuantity(line), 0),
  );

export const currentCart = () => useCartSlice.getState().basket;

export const usePaymentChoices = () => useCartSlice(slice => slice.choices);

export const useFulfillment = () => useCartSlice(slice => slice.choices.fulfillment ?? 'delivery');

export function updatePaymentChoices(change: Partial<PaymentChoices>): void {
  useCartSlice.setState(({ choices }) => ({ choices: { ...choices, ...change } }));
}

/** A cart with no lines belongs to no store. The payment choices last as long as the cart. */
export function setCart(cart: Cart | null): void {
  useCartSlice.setState(
    cart?.lines.length ? { basket: cart } : { basket: null, choices: DEFAULT_CHOICES },
  );
}

/**
 * Applies an edit by the customer. Returns false, and says why, while the cart is being sent or
 * awaits 3-D Secure: the order would not include the edit.
 */
export function editCart(cart: Cart | null): boolean {
  const isVerifying = useCardVerification.getState().pending !== null;
  if (isVerifying || useIsSendingOrder.getState()) {
    showToast(translator.t(`shopping:attempt.${isVerifying ? 'verifying' : 'sending'}`), 'amber');
    return false;
  }
  setCart(cart);
  return true;
}

export function setLineQuantity(key: string, qty: number): void {
  const cart = currentCart();
  editCart(cart && { ...cart, lines: withQuantity(cart.lines, key, qty) });
}

/** Of several lines of one product, the newest gives up one piece or step. */
export function takeOneOut(productId: string): void {
  const newest = linesOf(currentCart(), productId).pop();
  if (newest) {
    setLineQuantity(newest.key, getQuantity(newest) - (newest.weight?.stepGrams ?? 1));
  }
}
