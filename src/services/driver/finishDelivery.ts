import { useDelivery, type Handoff } from '../../state/delivery';
import { useLink } from '../../state/link';
import { ApiError, isOutcomeUnknown } from '../core/ApiError';
import { onConnected } from '../core/connection';
import { actOnOrder } from '../orders/orderActions';

const RETRY_MS = 15_000;

const isRetryable = (error: unknown) =>
  isOutcomeUnknown(error) || (error instanceof ApiError && error.status === 429);

/**
 * The food and the cash have changed hands whatever the signal does, so a delivery is kept on the
 * phone until the server answers it. Rejects only when the server refuses it.
 */
export async function finishDelivery(orderId: string, handoff: Handoff): Promise<void> {
  useDelivery.setState({ unsent: { orderId, handoff } });
  try {
    await actOnOrder('deliverOrder', orderId, handoff);
    useDelivery.setState({ unsent: null });
  } catch (error) {
    if (!isRetryable(error)) {
      useDelivery.setState({ unsent: null });
      throw error;
    }
  }
}

/** Sends a kept delivery whenever there is a connection, until the returned function is called. */
export function resendDelivery(): () => void {
  function resend() {
    const { unsent } = useDelivery.getState();
    if (unsent && useLink.getState().status !== 'noInternet') {
      // A refusal means that the order moved on, which its own screen shows.
      finishDelivery(unsent.orderId, unsent.handoff).catch(() => {});
    }
  }
  resend();
  const timer = setInterval(resend, RETRY_MS);
  const stop = onConnected(resend);
  return () => {
    stop();
    clearInterval(timer);
  };
}
