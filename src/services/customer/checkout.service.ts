import { cardVerificationDetails, type Order, type OrderRequest } from '@huacal/contract';
import { translator } from '../../copy';
import { useCardVerification } from '../../state/cardVerification';
import { currentCart, setCart } from '../../state/cart';
import { useAttempt, useIsSendingOrder, type Attempt } from '../../state/placing';
import { showToast } from '../../state/toasts';
import { api } from '../core/api';
import { isOutcomeUnknown, isRefusal } from '../core/ApiError';
import { listeners } from '../core/listeners';
import { getPorts } from '../core/ports';
import { rememberOrder } from '../orders/orderCache';
import { hasSameItems } from './cart';

const placedOrders = listeners<[order: Order]>();

/** Runs when this phone learns that it has placed an order, before the cart is emptied. */
export const onOrderPlaced = placedOrders.add;

/** Ends the checkout that created `order`. A cart whose items differ from the order's is kept. */
function finishCheckout(order: Order): void {
  const cart = currentCart();
  rememberOrder(order);
  placedOrders.emit(order);
  if (cart && hasSameItems(cart.lines, order.items)) {
    setCart(null);
  }
  useAttempt.setState({ attempt: null, failure: null });
}

/** Shows an `order` that the phone learns of late. Returns false, and keeps the cart, if no food is coming. */
export function reportOrder(order: Order): boolean {
  if (order.status === 'rejected' || order.status === 'cancelled') {
    rememberOrder(order);
    useAttempt.setState({ attempt: null, failure: { status: order.status, orderId: order.id } });
    return false;
  }
  finishCheckout(order);
  return true;
}

/** Null when the attempt placed no order. The server then guarantees that it never will. */
async function resolveKey({ key }: Attempt): Promise<Order | null> {
  const result = await api('resolveOrderKey', { headers: { 'idempotency-key': key } });
  return result.status === 'placed' ? result.order : null;
}

/** Tells the customer how `attempt` ended. Unless food is coming, the cart is kept. */
function reportResolution(attempt: Attempt, order: Order | null): void {
  if (useAttempt.getState().attempt?.key !== attempt.key) {
    return;
  }
  if (!order) {
    const { totalCents } = attempt.request;
    useAttempt.setState({ attempt: null, failure: { status: 'notPlaced', totalCents } });
  } else if (reportOrder(order)) {
    if (currentCart()) {
      showToast(translator.t('shopping:checkout.earlierArrived'), 'amber');
    } else {
      showToast(translator.t('shopping:checkout.arrived'));
    }
  }
}

/** Resolves `attempt` in the background. A tap on Place order in the meantime takes it over. */
export async function resolveAttempt(attempt: Attempt): Promise<void> {
  const order = await resolveKey(attempt);
  if (!useIsSendingOrder.getState()) {
    reportResolution(attempt, order);
  }
}

/** The attempt is stored before the call, so that a lost response or a restart cannot hide it. */
async function sendOrder(request: OrderRequest): Promise<Order> {
  const key = getPorts().device.randomId();
  await useAttempt.setState({ attempt: { key, request }, failure: null });
  try {
    return await api('placeOrder', { headers: { 'idempotency-key': key }, body: request });
  } catch (error) {
    if (!isOutcomeUnknown(error)) {
      useAttempt.setState({ attempt: null });
    }
    throw error;
  }
}

/** Places `request`, unless an unresolved earlier attempt turns out to have placed an order. */
export async function submitOrder(request: OrderRequest): Promise<void> {
  if (useIsSendingOrder.getState()) {
    return;
  }
  useIsSendingOrder.setState(true);
  try {
    const { attempt: earlierAttempt } = useAttempt.getState();
    const earlierOrder = earlierAttempt && (await resolveKey(earlierAttempt));
    if (earlierAttempt && earlierOrder) {
      reportResolution(earlierAttempt, earlierOrder);
    } else {
      finishCheckout(await sendOrder(request));
    }
  } catch (error) {
    if (!isRefusal(error, 'card_verification_required')) {
      throw error;
    }
    const { verificationId: id, url } = cardVerificationDetails.parse(error.details);
    await useCardVerification.setState({ pending: { id, url, totalCents: request.totalCents } });
  } finally {
    useIsSendingOrder.setState(false);
  }
}
