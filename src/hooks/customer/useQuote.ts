import { billOf, findShortfall, type Quote } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  canBeTaken,
  needsLineEdit,
  withChangesTaken,
  type Cart,
} from '../../services/customer/cart';
import { quoteQuery } from '../../services/customer/quote.service';
import { invalidateStore } from '../../services/customer/stores.service';
import { editCart, useFulfillment } from '../../state/cart';
import { serverNow } from '../../state/link';
import { useChosenAddress } from './useAddresses';

/** No event marks the end of a pause, or the store's opening and closing times. */
const RECHECK_MS = { min: 5_000, max: 60_000 };

function getRecheckDelay(quote: Quote | undefined): number {
  const opensAt = quote?.changes.find(change => change.kind === 'closed')?.opensAt;
  const untilOpenMs = opensAt ? Date.parse(opensAt) - serverNow() : Infinity;
  return Math.min(Math.max(untilOpenMs, RECHECK_MS.min), RECHECK_MS.max);
}

/** How `cart` differs from what its store sells now. */
export function useQuote(cart: Cart) {
  const { store, lines } = cart;
  const fulfillment = useFulfillment();
  const chosen = useChosenAddress();
  const address = fulfillment === 'pickup' ? undefined : chosen.address;
  const isFocused = useIsFocused();
  const { data: quote, refetch } = useQuery({
    ...quoteQuery(cart, address, fulfillment),
    refetchInterval: ({ state }) => isFocused && getRecheckDelay(state.data),
  });
  const reported = quote?.changes ?? [];

  // A reported change shows that the cached store and menu may be out of date too.
  const reportedHash = reported.length > 0 && hashKey(reported);
  useEffect(() => {
    if (reportedHash) {
      void invalidateStore(store.id);
    }
  }, [reportedHash, store.id]);

  const { subtotalCents } = billOf(lines, 0, 0);
  return {
    fulfillment,
    /** Undefined for pickup. */
    address,
    quote,
    refetch,
    /** The customer can accept these as they are. */
    changes: reported.filter(canBeTaken),
    /** The customer must choose the options or weight of these again. */
    invalidLines: reported.filter(needsLineEdit).flatMap(change => {
      const line = lines[change.line];
      return line ? { line, change } : [];
    }),
    obstacles: [
      ...reported.filter(change => !canBeTaken(change) && !needsLineEdit(change)),
      ...findShortfall(subtotalCents, (quote ?? store).minOrderCents),
    ],
    takeChanges() {
      if (quote) {
        editCart(withChangesTaken(cart, quote));
      }
    },
  };
}

export type CartReview = Pick<
  ReturnType<typeof useQuote>,
  'changes' | 'invalidLines' | 'obstacles' | 'takeChanges'
>;

export const isCartBlocked = ({ changes, invalidLines, obstacles }: CartReview): boolean =>
  changes.length + invalidLines.length + obstacles.length > 0;
