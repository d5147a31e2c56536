import { hash } from 'node:crypto';
import {
  describeChange,
  limits,
  type Language,
  type Order,
  type ParsedRequestOf,
  type Point,
} from '@huacal/contract';
import { holdAccount } from '../accounts/holdAccount';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { Refusal } from '../core/refusal';
import type { Caller } from '../core/subject';
import { abandonHold, attachHold, holdOnCard } from '../money/checkout';
import { queueNotice } from '../notices/outbox';
import { sendOrder } from './announce';
import { insertOrder } from './insertOrder';
import { addressOf, checkCart, readFacts, roadMetersOf, type Facts } from './quote';
import { readOrder, seenBy } from './read';

interface Attempt {
  caller: Caller;
  language: Language;
  key: string;
  cart: ParsedRequestOf<'placeOrder'>['body'];
}

const hashRequest = ({ cart }: Attempt) => hash('sha256', JSON.stringify(cart), 'base64url');

const isSamePlace = (one: Point, other: Point) => one.lat === other.lat && one.lng === other.lng;

function readPlaced(sql: Sql, attempt: Attempt, placed: NonNullable<Facts['placed']>) {
  if (placed.requestHash !== hashRequest(attempt)) {
    throw new Refusal('key_reused', { orderId: placed.id });
  }
  return readOrder(sql, placed.id);
}

function requirePlaceable(
  ctx: Context,
  { cart, language }: Attempt,
  facts: Facts,
  distanceMeters: number | null,
) {
  if (facts.openOrders >= limits.openOrdersPerCustomer) {
    throw new Refusal('too_many_open_orders', { limit: limits.openOrdersPerCustomer });
  }
  const { lines, bill, changes } = checkCart(ctx, cart, facts, distanceMeters);
  if (changes.length > 0) {
    const summary = changes.map(change => describeChange(change, language)).join(' ');
    throw new Refusal('cart_changed', { summary, changes });
  }
  const payWithCents =
    cart.paymentMethod === 'cash' ? (cart.cashPayWithCents ?? bill.totalCents) : null;
  if (payWithCents !== null && payWithCents < bill.totalCents) {
    throw new Refusal('pay_with_too_low', { totalCents: bill.totalCents });
  }
  return { lines, bill, payWithCents, distanceMeters, address: addressOf(facts) };
}

/**
 * The cart is checked twice. The card is held between the checks, with no transaction open, and
 * the store may close or change a price while the gateway is answering.
 */
export async function placeOrder(ctx: Context, attempt: Attempt): Promise<Order> {
  const { caller, key, cart } = attempt;
  const { userId } = caller;
  const before = await readFacts(ctx.db, userId, cart, { key });
  if (before.placed) {
    return seenBy(await readPlaced(ctx.db, attempt, before.placed), userId);
  }
  const first = requirePlaceable(ctx, attempt, before, roadMetersOf(ctx, before));
  const hold =
    cart.paymentMethod === 'card'
      ? await holdOnCard(ctx, caller, { idempotencyKey: key, amountCents: cart.totalCents })
      : null;

  let isInserted = false;
  try {
    const placed = await ctx.db.transaction(async tx => {
      // One customer's attempts take turns here, so a twin finds the order that came first.
      await holdAccount(tx, userId);
      const facts = await readFacts(tx, userId, cart, { key, lock: true });
      if (facts.placed) {
        return readPlaced(tx, attempt, facts.placed);
      }
      const isSameTrip = isSamePlace(facts, before) && isSamePlace(addressOf(facts), first.address);
      const meters = isSameTrip ? first.distanceMeters : roadMetersOf(ctx, facts);
      const id = await insertOrder(ctx, tx, {
        ...requirePlaceable(ctx, attempt, facts, meters),
        customerId: userId,
        storeId: cart.storeId,
        paymentMethod: cart.paymentMethod,
        idempotencyKey: key,
        requestHash: hashRequest(attempt),
      });
      if (hold) {
        await attachHold(ctx, tx, hold, id);
      }
      const order = await readOrder(tx, id);
      tx.afterCommit(() => {
        isInserted = true;
        sendOrder(ctx, order);
      });
      await queueNotice(ctx, tx, {
        userId: facts.ownerId,
        role: 'store',
        kind: 'order_placed',
        order: { id, code: order.code },
      });
      return order;
    });
    return seenBy(placed, userId);
  } finally {
    if (hold && !isInserted) {
      await abandonHold(ctx, hold);
    }
  }
}
