import type { OrderRequest } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showPlacedOrder } from '../../navigation/shortcuts';
import { isOutcomeUnknown, isRefusal } from '../../services/core/ApiError';
import { onServerEvent } from '../../services/core/connection';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';
import { refreshAddresses } from '../../services/customer/addresses.service';
import { onOrderPlaced, submitOrder } from '../../services/customer/checkout.service';
import { useAttempt, useIsSendingOrder } from '../../state/placing';

export type Placing =
  | { status: 'sending' }
  | { status: 'ready'; send: (request: OrderRequest) => void }
  | { status: 'refused'; send: (request: OrderRequest) => void; error: Error; dismiss: () => void };

export function usePlacing(onRefused: () => unknown): Placing {
  const navigation = useNavigation();
  const isSending = useIsSendingOrder();
  const isUnresolved = useAttempt(({ attempt }) => attempt !== null);
  const {
    mutate: send,
    isPending,
    error,
    reset,
  } = useMutation({
    mutationFn: submitOrder,
    onError: async failure => {
      getPorts().device.haptic('error');
      if (isOutcomeUnknown(failure)) {
        return;
      }
      if (!navigation.isFocused()) {
        showFailure(failure);
      }
      const isAddressStale =
        isRefusal(failure, 'address_changed') || isRefusal(failure, 'address_gone');
      await (isAddressStale ? refreshAddresses() : onRefused());
    },
  });

  // Left up, one card's refusal would read as the next card's.
  useEffect(() => (error ? onServerEvent('card:changed', reset) : undefined), [error, reset]);

  if (isSending || isPending) {
    return { status: 'sending' };
  }
  return error && !isOutcomeUnknown(error) && !isUnresolved
    ? { status: 'refused', send, error, dismiss: reset }
    : { status: 'ready', send };
}

/** Opens Tracking when an order is placed, for as long as the calling screen is in the stack. */
export function useTrackingOnPlaced(): void {
  useEffect(
    () =>
      onOrderPlaced(order => {
        getPorts().device.haptic('success');
        showPlacedOrder(order.id);
      }),
    [],
  );
}
