import { keptSlice } from '../services/core/kept';
import { countOf, withQuantity, type Basket } from '../utils/basket';

const useBasketSlice = keptSlice<{ basket: Basket | null }>('basket', 1, () => ({ basket: null }));

const linesOf = (basket: Basket | null, productId: string) =>
  basket?.lines.filter(line => line.productId === productId) ?? [];

export const useBasket = () => useBasketSlice(slice => slice.basket);

export const useQuantityInBasket = (productId: string) =>
  useBasketSlice(({ basket }) => countOf(linesOf(basket, productId)));

export const currentBasket = () => useBasketSlice.getState().basket;

/** A basket with no lines belongs to no store. */
export function setBasket(basket: Basket | null): void {
  useBasketSlice.setState({ basket: basket?.lines.length ? basket : null });
}

export function setLineQuantity(key: string, qty: number): void {
  const basket = currentBasket();
  setBasket(basket && { ...basket, lines: withQuantity(basket.lines, key, qty) });
}

/** Of several lines of one product, the newest gives one up. */
export function takeOneOut(productId: string): void {
  const newest = linesOf(currentBasket(), productId).pop();
  if (newest) {
    setLineQuantity(newest.key, newest.qty - 1);
  }
}
