import type { OrderRequest } from '@huacal/contract';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef, showPlacedOrder } from '../../navigation/shortcuts';
import { isOutcomeUnknown } from '../../services/core/ApiError';
import { onServerEvent } from '../../services/core/connection';
import { getPorts } from '../../services/core/ports';
import {
  attemptOutcomeQuery,
  isAttemptAt,
  settleAttempt,
  submitOrder,
} from '../../services/customer/checkout.service';
import { currentCart, useCart } from '../../state/cart';
import { useAttempt } from '../../state/placing';
import { showToast } from '../../state/toasts';

const mutationKey = ['placing'];

export type Placing =
  | { status: 'sending' }
  | { status: 'ready' | 'unconfirmed'; send: (request: OrderRequest) => void }
  | { status: 'refused'; send: (request: OrderRequest) => void; error: Error; dismiss: () => void };

export function usePlacing(onRefused: () => unknown): Placing {
  const { t } = useTranslation('shopping');
  const attempt = useAttempt(slice => slice.attempt);
  const cart = useCart();

  const {
    mutate: send,
    isPending,
    error,
    reset,
  } = useMutation({
    mutationKey,
    mutationFn: submitOrder,
    onSuccess: ({ order, isEarlier }) => {
      getPorts().device.haptic('success');
      showPlacedOrder(order.id);
      settleAttempt(order);
      if (isEarlier) {
        showToast(t('checkout.earlierArrived'), 'amber');
      }
    },
    onError: async failure => {
      getPorts().device.haptic('error');
      if (!isOutcomeUnknown(failure)) {
        await onRefused();
      }
    },
  });

  // Left up, one card's refusal would read as the next card's.
  useEffect(() => (error ? onServerEvent('card:changed', reset) : undefined), [error, reset]);

  if (isPending) {
    return { status: 'sending' };
  }
  if (error && !isOutcomeUnknown(error)) {
    return { status: 'refused', send, error, dismiss: reset };
  }
  return { status: attempt && isAttemptAt(attempt, cart) ? 'unconfirmed' : 'ready', send };
}

/** Notices that an order whose answer was lost did go through, and spends its cart. */
export function useLostAnswerWatch(): void {
  const { t } = useTranslation('shopping');
  const key = useAttempt(slice => slice.attempt?.key);
  const keyInDoubt = useIsMutating({ mutationKey }) > 0 ? undefined : key;
  const { data: order, refetch } = useQuery(attemptOutcomeQuery(keyInDoubt));

  // A slow bank can let the order through after the phone has given up on the call.
  useEffect(
    () => (keyInDoubt ? onServerEvent('order:changed', () => refetch()) : undefined),
    [keyInDoubt, refetch],
  );

  useEffect(() => {
    if (order) {
      if (navigationRef.getCurrentRoute()?.name === 'ConfirmOrder') {
        showPlacedOrder(order.id);
      }
      settleAttempt(order);
      if (currentCart()) {
        showToast(t('checkout.earlierArrived'), 'amber');
      } else {
        showToast(t('checkout.arrived'));
      }
    }
  }, [order, t]);
}
