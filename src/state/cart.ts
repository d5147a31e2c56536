import { createPersistedSlice } from '../services/core/persisted';
import { getQuantity, withQuantity, type Cart } from '../services/customer/cart';

// `basket` is the storage key and field name of the released format.
export const useCartSlice = createPersistedSlice<{ basket: Cart | null }>('basket', () => ({
  basket: null,
}));

const linesOf = (cart: Cart | null, productId: string) =>
  cart?.lines.filter(line => line.productId === productId) ?? [];

export const useCart = () => useCartSlice(slice => slice.basket);

export const useQuantityInCart = (productId: string) =>
  useCartSlice(slice =>
    linesOf(slice.basket, productId).reduce((sum, line) => sum + getQuantity(line), 0),
  );

export const currentCart = () => useCartSlice.getState().basket;

/** A cart with no lines belongs to no store. */
export function setCart(cart: Cart | null): void {
  useCartSlice.setState({ basket: cart?.lines.length ? cart : null });
}

export function setLineQuantity(key: string, qty: number): void {
  const cart = currentCart();
  setCart(cart && { ...cart, lines: withQuantity(cart.lines, key, qty) });
}

/** Of several lines of one product, the newest gives up one piece or step. */
export function takeOneOut(productId: string): void {
  const newest = linesOf(currentCart(), productId).pop();
  if (newest) {
    setLineQuantity(newest.key, getQuantity(newest) - (newest.weight?.stepGrams ?? 1));
  }
}
