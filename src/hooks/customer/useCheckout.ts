import { findPaymentChanges, formatPesos, limits, type Address } from '@huacal/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';
import { getCartBill, itemsOf, type Cart } from '../../services/customer/cart';
import { updatePaymentChoices, usePaymentChoices, type PaymentChoices } from '../../state/cart';
import { useTown } from '../shared/useTown';
import { useLineEditor } from './useLineEditor';
import { usePlacing } from './usePlacing';
import { isCartBlocked, useQuote, type CartReview } from './useQuote';

const toAddressFields = ({ id, text, reference, lat, lng }: Address) => ({
  addressId: id,
  address: { text, reference, lat, lng },
});

/** The customer's choices at Checkout, what stands in the order's way, and placing it. */
export function useCheckout(cart: Cart) {
  const { t } = useTranslation(['shopping', 'common']);
  const { store, lines } = cart;
  const town = useTown();
  const { fulfillment, address, quote, refetch, ...cartReview } = useQuote(cart);
  const placing = usePlacing(refetch);
  const lineEditor = useLineEditor(store.id);
  const choices = usePaymentChoices();
  const [hasTried, setTried] = useState(false);

  const { method, payWith, tipCents } = choices;
  const bill = getCartBill(cart, fulfillment, tipCents ?? 0);
  const isPickup = fulfillment === 'pickup';
  // A store has a till, so only a driver must know what change to bring.
  const needsPayWith = method === 'cash' && !isPickup;
  const acceptsCard = quote?.acceptsCard ?? (town.takesCards && store.acceptsCard);

  const paymentObstacles = findPaymentChanges({
    paymentMethod: method,
    bill,
    acceptsCard,
    cash: quote?.cashTerms ?? { limitCents: town.cashLimitCents },
  });

  function faultIn(cents: number | null, min: number, max: number): string | undefined {
    if (cents === null) {
      return t('common:pesos.empty');
    }
    if (cents < min) {
      return t('checkout.payAtLeast', { amount: formatPesos(min) });
    }
    return cents > max ? t('checkout.atMost', { amount: formatPesos(max) }) : undefined;
  }
  const payWithCents = payWith === 'exact' ? bill.totalCents : payWith;
  const payWithFault = needsPayWith
    ? faultIn(payWithCents, bill.totalCents, bill.totalCents + limits.changeCents)
    : undefined;
  const tipFault = isPickup ? undefined : faultIn(tipCents, 0, limits.tipCents);

  const review: CartReview = {
    ...cartReview,
    obstacles: [...cartReview.obstacles, ...paymentObstacles],
  };

  // Once `review` lists the changes, the error that repeats them must not outlast them.
  const isBlocked = isCartBlocked(review);
  useEffect(() => {
    if (isBlocked && placing.status === 'refused' && isRefusal(placing.error, 'cart_changed')) {
      placing.dismiss();
    }
  }, [isBlocked, placing]);

  return {
    store,
    isPickup,
    allowsPickup: (quote ?? store).allowsPickup ?? false,
    needsPayWith,
    address,
    choices,
    bill,
    acceptsCard,
    driverAvailability: quote?.driverAvailability,
    review,
    isBlocked,
    lineEditor,
    placing,
    // A field that is being retyped is not yet at fault.
    payWithError: hasTried || payWith !== null ? payWithFault : undefined,
    tipError: hasTried || tipCents !== null ? tipFault : undefined,

    choose(change: Partial<PaymentChoices>) {
      if (placing.status === 'refused') {
        placing.dismiss();
      }
      if (placing.status !== 'sending') {
        updatePaymentChoices(change);
      }
    },

    /** Answers with the field that stopped the order, if one did. */
    place(): 'payWith' | 'tip' | undefined {
      if (payWithFault || tipFault) {
        setTried(true);
        getPorts().device.haptic('error');
        return payWithFault ? 'payWith' : 'tip';
      }
      const destination = isPickup ? { fulfillment } : address && toAddressFields(address);
      if (destination && placing.status !== 'sending') {
        placing.send({
          storeId: store.id,
          ...destination,
          items: itemsOf(lines),
          tipCents: bill.tipCents,
          totalCents: bill.totalCents,
          paymentMethod: method,
          cashPayWithCents: needsPayWith ? payWithCents : undefined,
        });
      }
      return undefined;
    },
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
