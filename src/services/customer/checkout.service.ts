import { billOf, type Address, type Order, type OrderRequest } from '@huacal/contract';
import { hashKey, queryOptions, skipToken } from '@tanstack/react-query';
import { currentCart, setCart } from '../../state/cart';
import { useAttempt, type Attempt } from '../../state/placing';
import { hasSameItems, itemsOf, type Cart } from './cart';
import { api } from '../core/api';
import { isOutcomeUnknown, isRefusal } from '../core/ApiError';
import { getPorts } from '../core/ports';
import { rememberOrder } from '../orders/orderCache';

/** Tip and method are left out, so that choosing them costs no call. */
export function quoteQuery({ store, lines }: Cart, address: Address | undefined) {
  const selection = {
    storeId: store.id,
    items: itemsOf(lines),
    totalCents: billOf(lines, store.deliveryFeeCents, 0).totalCents,
  };
  return queryOptions({
    queryKey: ['quote', selection, address],
    queryFn: address
      ? ({ signal }) => api('quoteOrder', { body: { ...selection, addressId: address.id }, signal })
      : skipToken,
    gcTime: 0,
  });
}

async function orderPlacedWith(idempotencyKey: string): Promise<Order | null> {
  const { items } = await api('listOrders', { query: { role: 'customer', idempotencyKey } });
  return items[0] ?? null;
}

/** Finds out whether an attempt went through, without placing it. */
export const attemptOutcomeQuery = (key: string | undefined) =>
  queryOptions({
    queryKey: ['attemptOutcome', key],
    queryFn: key ? () => orderPlacedWith(key) : skipToken,
    gcTime: 0,
  });

export const isAttemptAt = ({ request }: Attempt, cart: Cart | null): boolean =>
  cart !== null && hashKey(request.items) === hashKey(itemsOf(cart.lines));

/** Ends the attempt that created `order`. A cart whose items differ from the order's is kept. */
export function settleAttempt(order: Order): void {
  const cart = currentCart();
  rememberOrder(order);
  if (cart && hasSameItems(cart.lines, order.items)) {
    setCart(null);
  }
  useAttempt.setState({ attempt: null });
}

/**
 * The key is stored before the call and reused until its fate is known, so neither a lost answer
 * nor a restart can place a second order. `isEarlier`: the cart has changed since an attempt that
 * did go through, and this is that attempt's order.
 */
export async function submitOrder(
  request: OrderRequest,
): Promise<{ order: Order; isEarlier: boolean }> {
  const earlier = useAttempt.getState().attempt;
  const key = earlier?.key ?? getPorts().device.randomId();
  await useAttempt.setState({ attempt: { key, request } });
  try {
    return {
      order: await api('placeOrder', { headers: { 'idempotency-key': key }, body: request }),
      isEarlier: false,
    };
  } catch (error) {
    if (!isOutcomeUnknown(error)) {
      // This try is over, but an earlier one with the same key may still be waiting on a bank.
      useAttempt.setState({ attempt: earlier });
    }
    const order = isRefusal(error, 'key_reused') && (await orderPlacedWith(key));
    if (!order) {
      throw error;
    }
    return { order, isEarlier: true };
  }
}
