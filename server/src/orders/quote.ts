import {
  billOf,
  findPaymentChanges,
  findShortfall,
  openingOf,
  priceLine,
  type AddressSnapshot,
  type CartChange,
  type ChosenOption,
  type ParsedRequestOf,
  type Point,
  type Priced,
  type Quote,
  type Schedule,
} from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { found, Refusal } from '../core/refusal';

type Cart = ParsedRequestOf<'quoteOrder'>['body'];

/** All that a cart is checked against. The point is the store's. */
export interface Facts extends Schedule, Point {
  ownerId: string;
  approved: boolean;
  deliveryFeeCents: number;
  minOrderCents: number;
  acceptsCard: boolean;
  address: AddressSnapshot | null;
  products: (Priced & { id: string; name: string; available: boolean })[] | null;
  openOrders: number;
  /** The order that this key has placed already. */
  placed: { id: string; requestHash: string } | null;
}

// The subquery hides the length of $4 from the planner, which would otherwise replan every call.
const FACTS = `
  select owner_id, approved, lat, lng, hours, is_open, paused_until, delivery_fee_cents,
    min_order_cents, accepts_card,
    (select json_build_object(
       'label', label, 'text', text, 'reference', reference, 'lat', a.lat, 'lng', a.lng
     ) from addresses a where a.id = $3 and user_id = $2) as address,
    (select json_agg(json_build_object(
       'id', p.id, 'name', p.name, 'priceCents', price_cents, 'optionGroups', option_groups,
       'available', available and not archived
     )) filter (where store_id = $1)
     from products p where p.id = any (array(select unnest($4::uuid[])))) as products,
    (select count(*) from orders where customer_id = $2 and closed_at is null) as open_orders,
    (select json_build_object('id', o.id, 'requestHash', request_hash)
     from orders o where customer_id = $2 and idempotency_key = $5) as placed
  from stores s where id = $1`;

/** `lock` keeps the store from closing or changing its terms until the transaction ends. */
export async function readFacts(
  sql: Sql,
  userId: string,
  cart: Cart,
  { key, lock }: { key?: string; lock?: boolean } = {},
): Promise<Facts> {
  const productIds = cart.items.map(item => item.productId);
  const values = [cart.storeId, userId, cart.addressId, productIds, key];
  return found(await sql.row<Facts>(lock ? `${FACTS} for share of s` : FACTS, values));
}

export function addressOf({ address }: Facts): AddressSnapshot {
  if (!address) {
    throw new Refusal('address_gone');
  }
  return address;
}

/** Null when the address is out of the store's reach. */
export function roadMetersOf({ town, rules }: Context, facts: Facts): number | null {
  const [meters = null] = town.roadMeters([facts], addressOf(facts), rules.deliveryRadiusMeters);
  return meters === null ? null : Math.round(meters);
}

export interface Line {
  productId: string;
  name: string;
  unitPriceCents: number;
  qty: number;
  note?: string | null;
  options: ChosenOption[];
}

function checkLines(cart: Cart, facts: Facts) {
  const lines: Line[] = [];
  const changes: CartChange[] = [];
  cart.items.forEach(({ productId, optionIds, qty, note, unitPriceCents: fromCents }, line) => {
    const product = facts.products?.find(({ id }) => id === productId);
    if (!product?.available) {
      changes.push({ kind: 'unavailable', line, productId, name: product?.name ?? null });
      return;
    }
    const { name } = product;
    const { unitPriceCents, options, faults } = priceLine(product, optionIds);
    lines.push({ productId, name, unitPriceCents, qty, note, options });
    // One fault is enough to send the customer back to the item, where all of them show.
    const [fault] = faults;
    if (fault) {
      changes.push({ kind: 'options', line, productId, name, fault });
    } else if (unitPriceCents !== fromCents) {
      changes.push({ kind: 'price', line, productId, name, fromCents, toCents: unitPriceCents });
    }
  });
  return { lines, changes };
}

/** The fee that the customer saw is what their total leaves after their lines and tip. */
function checkFee(cart: Cart, feeCents: number, totalCents: number): CartChange[] {
  if (cart.totalCents === undefined) {
    return [];
  }
  const seenFeeCents = cart.totalCents - billOf(cart.items, 0, cart.tipCents).totalCents;
  if (seenFeeCents < 0) {
    return [{ kind: 'total', fromCents: cart.totalCents, toCents: totalCents }];
  }
  return seenFeeCents === feeCents
    ? []
    : [{ kind: 'fee', fromCents: seenFeeCents, toCents: feeCents }];
}

export function checkCart(ctx: Context, cart: Cart, facts: Facts, distanceMeters: number | null) {
  const { minOrderCents } = facts;
  const { cashLimitCents } = ctx.rules;
  const { lines, changes: lineChanges } = checkLines(cart, facts);
  const bill = billOf(lines, facts.deliveryFeeCents, cart.tipCents);
  const acceptsCard = facts.acceptsCard && ctx.gateways.cards !== null;
  const schedule = { ...facts, isOpen: facts.isOpen && facts.approved };
  const { openNow, opensAt } = openingOf(schedule, ctx.clock.now(), ctx.town.timeZone);

  const changes: CartChange[] = [];
  if (!openNow) {
    changes.push({ kind: 'closed', opensAt });
  }
  if (distanceMeters === null) {
    changes.push({ kind: 'too_far' });
  }
  const { paymentMethod } = cart;
  const { subtotalCents, totalCents } = bill;
  changes.push(
    ...lineChanges,
    ...checkFee(cart, facts.deliveryFeeCents, totalCents),
    ...findShortfall(subtotalCents, minOrderCents),
    ...findPaymentChanges({ paymentMethod, totalCents, acceptsCard, cashLimitCents }),
  );
  return { lines, bill, acceptsCard, changes };
}

export async function quoteOrder(ctx: Context, userId: string, cart: Cart): Promise<Quote> {
  const facts = await readFacts(ctx.db, userId, cart);
  const distanceMeters = roadMetersOf(ctx, facts);
  const { bill, acceptsCard, changes } = checkCart(ctx, cart, facts, distanceMeters);
  return { ...bill, minOrderCents: facts.minOrderCents, acceptsCard, distanceMeters, changes };
}
