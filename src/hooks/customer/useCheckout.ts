import {
  billOf,
  findPaymentChanges,
  findShortfall,
  formatPesos,
  limits,
  type PaymentMethod,
} from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { isAttemptAt, quoteQuery } from '../../services/customer/checkout.service';
import { setCart } from '../../state/cart';
import { useAttempt } from '../../state/placing';
import { MAX_CHANGE_CENTS } from '../../services/customer/banknotes';
import { canBeTaken, itemsOf, withChangesTaken, type Cart } from '../../services/customer/cart';
import { useChosenAddress } from './useAddresses';
import { usePlacing } from './usePlacing';
import { useTown } from '../shared/useTown';

const RECHECK_MS = 60_000;

/** An amount is null while its field holds something unreadable. */
export interface PaymentChoices {
  method: PaymentMethod;
  payWith: 'exact' | number | null;
  tipCents: number | null;
}

function firstChoices(cart: Cart): PaymentChoices {
  const { attempt } = useAttempt.getState();
  const sent = attempt && isAttemptAt(attempt, cart) ? attempt.request : undefined;
  return {
    method: sent?.paymentMethod ?? 'cash',
    payWith: sent?.cashPayWithCents ?? 'exact',
    tipCents: sent?.tipCents ?? 0,
  };
}

/** The customer's choices at Checkout, what stands in the order's way, and placing it. */
export function useCheckout(cart: Cart) {
  const { t } = useTranslation(['shopping', 'common']);
  const { store, lines } = cart;
  const town = useTown();
  const { address } = useChosenAddress();
  const { data: quote, refetch } = useQuery({
    ...quoteQuery(cart, address),
    refetchInterval: RECHECK_MS,
  });
  const placing = usePlacing(refetch);
  const [choices, setChoices] = useState(() => firstChoices(cart));
  const [hasTried, setTried] = useState(false);

  const { method, payWith, tipCents } = choices;
  const bill = billOf(lines, store.deliveryFeeCents, tipCents ?? 0);
  const acceptsCard = quote?.acceptsCard ?? (town.takesCards && store.acceptsCard);

  const changes = quote?.changes.filter(canBeTaken) ?? [];
  const cartObstacles = quote
    ? quote.changes.filter(change => !canBeTaken(change))
    : findShortfall(bill.subtotalCents, store.minOrderCents);
  const paymentObstacles = findPaymentChanges({
    paymentMethod: method,
    totalCents: bill.totalCents,
    acceptsCard,
    cashLimitCents: town.cashLimitCents,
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
  const payWithFault =
    method === 'cash'
      ? faultIn(payWithCents, bill.totalCents, bill.totalCents + MAX_CHANGE_CENTS)
      : undefined;
  const tipFault = faultIn(tipCents, 0, limits.tipCents);

  function forgetRefusal() {
    if (placing.status === 'refused') {
      placing.dismiss();
    }
  }

  return {
    address,
    choices,
    bill,
    acceptsCard,
    driverAvailability: quote?.driverAvailability,
    changes,
    obstacles: [...cartObstacles, ...paymentObstacles],
    placing,
    // A field that is being retyped is not yet at fault.
    payWithError: hasTried || payWith !== null ? payWithFault : undefined,
    tipError: hasTried || tipCents !== null ? tipFault : undefined,

    choose(change: Partial<PaymentChoices>) {
      if (placing.status !== 'sending') {
        forgetRefusal();
        setChoices(held => ({ ...held, ...change }));
      }
    },

    takeChanges() {
      forgetRefusal();
      setCart(quote ? withChangesTaken(cart, quote) : cart);
    },

    /** Answers with the field that stopped the order, if one did. */
    place(): 'payWith' | 'tip' | undefined {
      if (payWithFault || tipFault) {
        setTried(true);
        getPorts().device.haptic('error');
        return payWithFault ? 'payWith' : 'tip';
      }
      if (address && placing.status !== 'sending') {
        placing.send({
          storeId: store.id,
          addressId: address.id,
          items: itemsOf(lines),
          tipCents: bill.tipCents,
          totalCents: bill.totalCents,
          paymentMethod: method,
          cashPayWithCents: method === 'cash' ? payWithCents : undefined,
        });
      }
      return undefined;
    },
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
