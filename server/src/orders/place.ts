import { hash, randomInt } from 'node:crypto';
import {
  commissionOf,
  describeChange,
  limits,
  type Language,
  type Order,
  type ParsedRequestOf,
  type Point,
} from '@huacal/contract';
import { holdAccount } from '../accounts/holdAccount';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { Refusal } from '../core/refusal';
import type { Caller } from '../core/subject';
import { minutesAfter } from '../core/time';
import { abandonHold, attachHold, holdOnCard } from '../money/checkout';
import { queueNotice } from '../notices/outbox';
import { sendOrder } from './announce';
import { addressOf, checkCart, readFacts, roadMetersOf, type Facts } from './quote';
import { readOrder, seenBy } from './read';

interface Attempt {
  caller: Caller;
  language: Language;
  key: string;
  cart: ParsedRequestOf<'placeOrder'>['body'];
}

// Codes are read aloud across a counter, so there is no 0, O, 1, I or L.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const newCode = () =>
  Array.from({ length: 6 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

const hashOf = ({ cart }: Attempt) => hash('sha256', JSON.stringify(cart), 'base64url');

const isSamePlace = (one: Point, other: Point) => one.lat === other.lat && one.lng === other.lng;

function readPlaced(sql: Sql, attempt: Attempt, placed: NonNullable<Facts['placed']>) {
  if (placed.requestHash !== hashOf(attempt)) {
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

async function insertOrder(
  ctx: Context,
  tx: Transaction,
  attempt: Attempt,
  checked: ReturnType<typeof requirePlaceable>,
): Promise<string> {
  const { caller, key, cart } = attempt;
  const { lines, bill, payWithCents, distanceMeters, address } = checked;
  const { commissionBasisPoints, storeAnswerMinutes } = ctx.rules;
  const now = ctx.clock.now();
  const columns = {
    code: newCode(),
    customer_id: caller.userId,
    idempotency_key: key,
    request_hash: hashOf(attempt),
    store_id: cart.storeId,
    address_snapshot: address,
    area: ctx.town.areaName(address),
    distance_meters: distanceMeters,
    status: 'placed',
    payment_method: cart.paymentMethod,
    payment_status: cart.paymentMethod === 'cash' ? 'cash_due' : 'authorized',
    cash_pay_with_cents: payWithCents,
    subtotal_cents: bill.subtotalCents,
    delivery_fee_cents: bill.deliveryFeeCents,
    tip_cents: bill.tipCents,
    total_cents: bill.totalCents,
    driver_payout_cents: bill.driverPayoutCents,
    commission_basis_points: commissionBasisPoints,
    commission_cents: commissionOf(bill.subtotalCents, commissionBasisPoints),
    created_at: now,
    answer_by: minutesAfter(now, storeAnswerMinutes),
  };
  const names = Object.keys(columns);
  const inserted = await tx.row<{ id: string }>(
    `with placed as (
       insert into orders (${names.join()}) values (${names.map((_, at) => `$${at + 2}`).join()})
       on conflict (code) do nothing
       returning id, created_at
     ), items as (
       insert into order_items
         (order_id, position, product_id, name_snapshot, unit_price_cents, qty, note, options)
       select id, line.* from placed, jsonb_to_recordset($1) as line (
         position int, "productId" uuid, name text, "unitPriceCents" int, qty int, note text,
         options jsonb
       )
     ), recorded as (
       insert into order_history (order_id, at, move, status, actor)
       select id, created_at, 'place', 'placed', 'customer' from placed
     )
     select id from placed`,
    [
      JSON.stringify(lines.map((line, position) => ({ ...line, position }))),
      ...Object.values(columns),
    ],
  );
  // With a million orders, about one code in 900 is taken.
  return inserted?.id ?? insertOrder(ctx, tx, attempt, checked);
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
      const id = await insertOrder(ctx, tx, attempt, requirePlaceable(ctx, attempt, facts, meters));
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
