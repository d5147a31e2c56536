import { hash } from 'node:crypto';
import {
  describeChange,
  limits,
  type AddressSnapshot,
  type Language,
  type Order,
  type ParsedRequestOf,
  type Point,
} from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { DomainError } from '../core/errors';
import { publishOrder } from '../orders/publish';
import { readOrder, toOrderResponse } from '../orders/read';
import { notify } from '../orders/transaction';
import {
  abandonAuthorization,
  attachAuthorization,
  type Authorization,
} from '../payments/authorizations';
import { lockUser } from '../users/lockUser';
import { requireFewCancellations } from './customerLimits';
import { insertOrder } from './insertOrder';
import {
  checkCart,
  getDeliveryAddress,
  measureRoadMeters,
  readCheckoutData,
  type CheckoutData,
} from './quote';

interface Attempt {
  customerId: string;
  language: Language;
  key: string;
  cart: ParsedRequestOf<'placeOrder'>['body'];
  /** Called for a card order, once the cart has passed its first check. */
  authorize(): Promise<Authorization>;
}

const hashRequest = ({ cart }: Attempt) => hash('sha256', JSON.stringify(cart), 'base64url');

const isSamePlace = (one: Point | null, other: Point | null) =>
  one?.lat === other?.lat && one?.lng === other?.lng;

const isSameAddress = (seen: NonNullable<Attempt['cart']['address']>, saved: AddressSnapshot) =>
  isSamePlace(seen, saved) &&
  seen.text === saved.text &&
  (seen.reference ?? '') === (saved.reference ?? '');

function readPlaced(sql: Sql, attempt: Attempt, placed: NonNullable<CheckoutData['placed']>) {
  if (placed.requestHash !== hashRequest(attempt)) {
    throw new DomainError('key_reused', { orderId: placed.id });
  }
  return readOrder(sql, placed.id);
}

function requirePlaceable(
  ctx: Context,
  { cart, language }: Attempt,
  checkoutData: CheckoutData,
  distanceMeters: number | null,
) {
  if (checkoutData.isKeyRevoked) {
    throw new DomainError('key_revoked');
  }
  const address = getDeliveryAddress(cart, checkoutData);
  if (address && cart.address && !isSameAddress(cart.address, address)) {
    throw new DomainError('address_changed', { text: address.text });
  }
  if (checkoutData.openOrders >= limits.openOrdersPerCustomer) {
    throw new DomainError('too_many_open_orders', { limit: limits.openOrdersPerCustomer });
  }
  requireFewCancellations(ctx, checkoutData.nthCancelledAt);
  if (checkoutData.cash?.isOff) {
    throw new DomainError('cash_off', { contact: ctx.operator.contact });
  }
  const { lines, bill, changes } = checkCart(ctx, cart, checkoutData, distanceMeters);
  if (changes.length > 0) {
    const summary = changes.map(change => describeChange(change, language)).join(' ');
    throw new DomainError('cart_changed', { summary, changes });
  }
  const payWithCents =
    cart.paymentMethod === 'cash' ? (cart.cashPayWithCents ?? bill.totalCents) : null;
  if (payWithCents !== null && payWithCents < bill.totalCents) {
    throw new DomainError('pay_with_too_low', { totalCents: bill.totalCents });
  }
  const maxCents = bill.totalCents + limits.changeCents;
  if (payWithCents !== null && payWithCents > maxCents) {
    throw new DomainError('pay_with_too_high', { maxCents });
  }
  return { lines, bill, payWithCents, distanceMeters, address };
}

/**
 * The cart is checked twice. The card is held between the checks, with no transaction open, and
 * the store may close or change a price while the gateway is answering.
 */
export async function placeOrder(ctx: Context, attempt: Attempt): Promise<Order> {
  const { customerId: userId, key, cart } = attempt;
  const before = await readCheckoutData(ctx, ctx.db, userId, cart, { key });
  if (before.placed) {
    return toOrderResponse(await readPlaced(ctx.db, attempt, before.placed), userId);
  }
  const first = requirePlaceable(ctx, attempt, before, measureRoadMeters(ctx, cart, before));
  const authorization = cart.paymentMethod === 'card' ? await attempt.authorize() : null;

  let isInserted = false;
  try {
    const placed = await ctx.db.transaction(async tx => {
      // One customer's attempts take turns here, so a twin finds the order that came first.
      const [, checkoutData] = await Promise.all([
        lockUser(tx, userId),
        readCheckoutData(ctx, tx, userId, cart, { key, lock: true }),
      ]);
      if (checkoutData.placed) {
        return readPlaced(tx, attempt, checkoutData.placed);
      }
      const isSameTrip =
        isSamePlace(checkoutData, before) &&
        isSamePlace(getDeliveryAddress(cart, checkoutData), first.address);
      const meters = isSameTrip ? first.distanceMeters : measureRoadMeters(ctx, cart, checkoutData);
      const id = await insertOrder(ctx, tx, {
        ...requirePlaceable(ctx, attempt, checkoutData, meters),
        customerId: userId,
        isNewCustomer: checkoutData.isNewCustomer,
        storeId: cart.storeId,
        fulfillment: cart.fulfillment ?? 'delivery',
        paymentMethod: cart.paymentMethod,
        idempotencyKey: key,
        requestHash: hashRequest(attempt),
      });
      const [, order] = await Promise.all([
        authorization && attachAuthorization(tx, authorization, id),
        readOrder(tx, id),
      ]);
      tx.afterCommit(() => {
        isInserted = true;
        publishOrder(ctx, order);
      });
      await notify({ ctx, tx, order }, 'order_placed', ['store']);
      return order;
    });
    return toOrderResponse(placed, userId);
  } finally {
    if (authorization && !isInserted) {
      await abandonAuthorization(ctx, authorization.id);
    }
  }
}
