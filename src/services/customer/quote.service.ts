import type { Address, Fulfillment } from '@huacal/contract';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { api } from '../core/api';
import { getCartBill, itemsOf, type Cart } from './cart';

/** Checkout reuses a quote that the Cart has just fetched. */
const QUOTE_STALE_MS = 60_000;

/** The key omits quantities, tip and method, so that choosing them costs no request. */
export function quoteQuery(cart: Cart, address: Address | undefined, fulfillment: Fulfillment) {
  const { store, lines } = cart;
  const items = itemsOf(lines);
  const { totalCents } = getCartBill(cart, fulfillment);
  const distinctItems = items.map(item => ({ ...item, qty: undefined }));

  async function fetchQuote(signal: AbortSignal) {
    const body = { storeId: store.id, fulfillment, addressId: address?.id, items, totalCents };
    const quote = await api('quoteOrder', { body, signal });
    // The shortfall depends on quantities, so `useQuote` computes it.
    return { ...quote, changes: quote.changes.filter(change => change.kind !== 'minimum') };
  }

  return queryOptions({
    queryKey: ['quote', store.id, store.deliveryFeeCents, distinctItems, address, fulfillment],
    queryFn: address || fulfillment === 'pickup' ? ({ signal }) => fetchQuote(signal) : skipToken,
    staleTime: QUOTE_STALE_MS,
    gcTime: 0,
  });
}
