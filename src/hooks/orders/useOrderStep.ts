import type { Order } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { api } from '../../services/core/api';
import { isOutcomeUnknown, messageOf } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';
import {
  actOnOrderWithRetry,
  type ActionBody,
  type OrderAction,
} from '../../services/orders/orderActions';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';

interface StepOptions<Name extends OrderAction> {
  /** The toast that says it worked. */
  done?: string;
  onDone?: () => void;
  /** True while an open sheet or dialog shows `failure` itself. Otherwise an error is a toast. */
  inModal?: boolean;
  /** After a lost response, the action counts as done if this is true of the refetched `order`. */
  isApplied?: (order: Order, body: ActionBody<Name>) => boolean;
}

/** An order's button: its action, its busy and offline states, and how the outcome is told. */
export function useOrderStep<Name extends OrderAction>(
  name: Name,
  orderId: string,
  { done, onDone, inModal, isApplied }: StepOptions<Name> = {},
) {
  const action = useMutation({
    mutationFn: (body: ActionBody<Name>) =>
      actOnOrderWithRetry(name, orderId, body).catch(async (error: unknown) => {
        const isDone =
          isApplied &&
          isOutcomeUnknown(error) &&
          isApplied(await api('getOrder', { params: { id: orderId } }), body);
        if (!isDone) {
          throw error;
        }
      }),
  });
  const isOnline = useIsOnline();

  // The user can close a sheet while its request is in flight.
  const isInModal = useRef(inModal);
  useEffect(() => {
    isInModal.current = inModal;
    return () => {
      isInModal.current = false;
    };
  }, [inModal]);

  // Awaited, since `mutate` drops its callbacks when the change takes the card off the screen.
  async function take(body: ActionBody<Name>): Promise<void> {
    try {
      await action.mutateAsync(body);
    } catch (error) {
      return isInModal.current ? getPorts().device.haptic('error') : showFailure(error);
    }
    getPorts().device.haptic('success');
    if (done) {
      showToast(done);
    }
    onDone?.();
  }

  return {
    take,
    button: { busy: action.isPending, disabled: !isOnline },
    failure: action.error ? messageOf(action.error) : undefined,
    reset: action.reset,
  };
}
