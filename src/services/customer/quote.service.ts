import { billOf, type Address } from '@huacal/contract';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { api } from '../core/api';
import { itemsOf, type Cart } from './cart';

/** Checkout reuses a quote that the Cart has just fetched. */
const QUOTE_STALE_MS = 60_000;

/** The key omits quantities, tip and method, so that choosing them costs no request. */
export function quoteQuery({ store, lines }: Cart, address: Address | undefined) {
  const items = itemsOf(lines);
  const { totalCents } = billOf(lines, store.deliveryFeeCents, 0);
  const distinctItems = items.map(item => ({ ...item, qty: undefined }));

  async function fetchQuote(addressId: string, signal: AbortSignal) {
    const body = { storeId: store.id, addressId, items, totalCents };
    const quote = await api('quoteOrder', { body, signal });
    // The shortfall depends on quantities, so `useQuote` computes it.
    return { ...quote, changes: quote.changes.filter(change => change.kind !== 'minimum') };
  }

  return queryOptions({
    queryKey: ['quote', store.id, store.deliveryFeeCents, distinctItems, address],
    queryFn: address ? ({ signal }) => fetchQuote(address.id, signal) : skipToken,
    staleTime: QUOTE_STALE_MS,
    gcTime: 0,
  });
}
