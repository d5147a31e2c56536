import {
  billOf,
  computeDeliveryFee,
  findPaymentChanges,
  findShortfall,
  isValidMeasure,
  openingOf,
  priceLine,
  type AddressSnapshot,
  type CartChange,
  type ChosenOption,
  type ParsedRequestOf,
  type Point,
  type Quote,
  type Schedule,
  type StoreFeeTerms,
} from '@huacal/contract';
import { ORDERABLE_PRODUCT, type OrderableProduct } from '../catalog/orderableProduct';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { getRecentForecast } from '../dispatch/forecasts';
import { buildSurchargeColumn, toTownFeeTerms, type SurchargeColumn } from '../stores/surcharge';
import { buildCashDataSql, getCashTerms, type CashData } from './customerLimits';

type Cart = ParsedRequestOf<'quoteOrder'>['body'];

/** All that a cart is checked against. The point is the store's. */
export interface CheckoutData extends Schedule, Point, StoreFeeTerms, SurchargeColumn {
  approved: boolean;
  allowsPickup: boolean;
  minOrderCents: number;
  acceptsCard: boolean;
  address: AddressSnapshot | null;
  products: OrderableProduct[] | null;
  openOrders: number;
  isNewCustomer: boolean;
  /** Null for a card order. */
  cash: CashData | null;
  /** The time of the customer's `cancellationsPerHour`th latest cancellation. */
  nthCancelledAt: Date | null;
  /** The order that this key has placed already. */
  placed: { id: string; requestHash: string } | null;
  isKeyRevoked: boolean;
}

// Subqueries hide $7 and the length of $4 from the planner, which would otherwise replan every call.
const buildCheckoutDataSql = (cashSql: string) => `
  select approved, lat, lng, hours, is_open, paused_until, delivery_fee_cents,
    min_order_cents, accepts_card, fee_per_km_cents, included_meters, allows_pickup,
    ${buildSurchargeColumn('$6')},
    (select json_build_object(
       'label', label, 'text', text, 'reference', reference, 'lat', a.lat, 'lng', a.lng
     ) from addresses a where a.id = $3 and user_id = $2) as address,
    (select json_agg(${ORDERABLE_PRODUCT}) filter (where store_id = $1)
     from products p where p.id = any (array(select unnest($4::uuid[])))) as products,
    (select count(*) from orders where customer_id = $2 and closed_at is null) as open_orders,
    (select created_at from orders where customer_id = $2 and status = 'delivered'
     order by created_at limit 1) is null as is_new_customer,
    ${cashSql} as cash,
    (select cancelled_at from orders where customer_id = $2 and cancel_cause = 'customer'
     order by cancelled_at desc offset (select $7::int - 1) limit 1) as nth_cancelled_at,
    (select json_build_object('id', o.id, 'requestHash', request_hash)
     from orders o where customer_id = $2 and idempotency_key = $5) as placed,
    exists (select from revoked_order_keys where customer_id = $2 and idempotency_key = $5)
      as is_key_revoked
  from stores s where id = $1`;

const CARD_CHECKOUT_DATA = buildCheckoutDataSql('null');
const CHECKOUT_DATA = buildCheckoutDataSql(buildCashDataSql('$2'));

/** `lock` keeps the store from closing or changing its terms until the transaction ends. */
export async function readCheckoutData(
  { clock, rules }: Context,
  sql: Sql,
  userId: string,
  cart: Cart,
  { key, lock }: { key?: string; lock?: boolean } = {},
): Promise<CheckoutData> {
  const productIds = cart.items.map(item => item.productId);
  const values = [
    cart.storeId,
    userId,
    cart.addressId,
    productIds,
    key,
    clock.now(),
    rules.cancellationsPerHour,
  ];
  const query = cart.paymentMethod === 'card' ? CARD_CHECKOUT_DATA : CHECKOUT_DATA;
  return requireFound(
    await sql.row<CheckoutData>(lock ? `${query} for share of s` : query, values),
  );
}

/** Null for pickup. */
export function getDeliveryAddress(cart: Cart, { address }: CheckoutData): AddressSnapshot | null {
  if (cart.fulfillment === 'pickup') {
    return null;
  }
  if (!address) {
    throw new DomainError('address_gone');
  }
  return address;
}

/** Null for pickup, and when the address is out of the store's reach. */
export function measureRoadMeters(
  { town, rules }: Context,
  cart: Cart,
  checkoutData: CheckoutData,
): number | null {
  const address = getDeliveryAddress(cart, checkoutData);
  return (
    address && (town.roadMeters([checkoutData], address, rules.deliveryRadiusMeters)[0] ?? null)
  );
}

export interface Line {
  productId: string;
  name: string;
  sectionName: string;
  unitPriceCents: number;
  qty: number;
  grams?: number | null;
  kiloPriceCents: number | null;
  note?: string | null;
  options: ChosenOption[];
}

/** The names in `item` that differ from the product's current `name` and `options`. */
function findRenamings(item: Cart['items'][number], name: string, options: ChosenOption[]) {
  const { optionIds = [], optionNames = [] } = item;
  return [
    { from: item.name, to: name },
    ...options.map(({ id, name: to }) => ({ from: optionNames[optionIds.indexOf(id)], to })),
  ].flatMap(({ from, to }) => (from === undefined || from === to ? [] : { from, to }));
}

function checkLines(cart: Cart, checkoutData: CheckoutData) {
  const lines: Line[] = [];
  const changes: CartChange[] = [];
  cart.items.forEach((item, line) => {
    const { productId, optionIds, qty, grams, note, unitPriceCents: fromCents } = item;
    const product = checkoutData.products?.find(({ id }) => id === productId);
    if (!product?.available) {
      changes.push({ kind: 'unavailable', line, productId, name: product?.name ?? null });
      return;
    }
    const { name, sectionName } = product;
    const isWeighed = product.soldBy === 'weight';
    if (!isValidMeasure(product, item)) {
      const stepGrams = isWeighed ? product.stepGrams : null;
      changes.push({ kind: 'measure', line, productId, name, stepGrams });
      return;
    }
    const { unitPriceCents, options, faults } = priceLine(product, optionIds, grams);
    const kiloPriceCents = isWeighed ? product.priceCents : null;
    lines.push({
      productId,
      name,
      sectionName,
      unitPriceCents,
      qty,
      grams,
      kiloPriceCents,
      note,
      options,
    });
    // One fault is enough to send the customer back to the item, where all of them show.
    const [fault] = faults;
    if (fault) {
      changes.push({ kind: 'options', line, productId, name, fault });
    } else if (unitPriceCents !== fromCents) {
      changes.push({
        kind: 'price',
        line,
        productId,
        name,
        fromCents,
        toCents: unitPriceCents,
        ...(kiloPriceCents !== null && { kiloPriceCents }),
      });
    }
    const renamings = findRenamings(item, name, options);
    if (!fault && renamings.length > 0) {
      changes.push({ kind: 'renamed', line, productId, name, options, renamings });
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

export function checkCart(
  ctx: Context,
  cart: Cart,
  checkoutData: CheckoutData,
  distanceMeters: number | null,
) {
  const { minOrderCents, cash, isNewCustomer } = checkoutData;
  const { lines, changes: lineChanges } = checkLines(cart, checkoutData);
  const isPickup = cart.fulfillment === 'pickup';
  const townFeeTerms = toTownFeeTerms(ctx, checkoutData.surchargeCents);
  const feeCents = isPickup ? 0 : computeDeliveryFee(checkoutData, townFeeTerms, distanceMeters);
  const bill = billOf(lines, feeCents, cart.tipCents);
  const cashTerms = cash && getCashTerms(ctx.rules, cash, { isNewCustomer, isPickup });
  const acceptsCard = checkoutData.acceptsCard && ctx.gateways.cards !== null;
  const schedule = { ...checkoutData, isOpen: checkoutData.isOpen && checkoutData.approved };
  const { openNow, opensAt } = openingOf(schedule, ctx.clock.now(), ctx.town.timeZone);

  const changes: CartChange[] = [];
  if (!openNow) {
    changes.push({ kind: 'closed', opensAt });
  }
  if (isPickup && !checkoutData.allowsPickup) {
    changes.push({ kind: 'no_pickup' });
  }
  if (!isPickup && distanceMeters === null) {
    changes.push({ kind: 'too_far' });
  }
  const { paymentMethod } = cart;
  const { subtotalCents, totalCents } = bill;
  changes.push(
    ...lineChanges,
    ...checkFee(cart, feeCents, totalCents),
    ...findShortfall(subtotalCents, minOrderCents),
    ...findPaymentChanges({ paymentMethod, bill, acceptsCard, cash: cashTerms }),
  );
  return { lines, bill, acceptsCard, cashTerms, changes };
}

export async function quoteOrder(ctx: Context, userId: string, cart: Cart): Promise<Quote> {
  const checkoutData = await readCheckoutData(ctx, ctx.db, userId, cart);
  const distanceMeters = measureRoadMeters(ctx, cart, checkoutData);
  const { bill, acceptsCard, cashTerms, changes } = checkCart(
    ctx,
    cart,
    checkoutData,
    distanceMeters,
  );
  const { driverAvailability } = (await getRecentForecast(ctx)).getCoverage(checkoutData);
  const { fulfillment = 'delivery' } = cart;
  return {
    ...bill,
    fulfillment,
    allowsPickup: checkoutData.allowsPickup,
    minOrderCents: checkoutData.minOrderCents,
    acceptsCard,
    cashTerms,
    distanceMeters,
    driverAvailability: fulfillment === 'pickup' ? null : driverAvailability,
    changes,
  };
}
