import {
  limits,
  straightMeters,
  type Driver,
  type Offer,
  type OfferList,
  type PaymentMethod,
  type Point,
} from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { serializeDates } from '../core/serializeDates';
import { freshPositionOf, readDriver, staleAt } from '../drivers/record';
import { cashHeldBy } from '../ledger/balances';
import { queueNotification } from '../notifications/outbox';
import { OFFER_COLUMNS } from '../orders/read';

// Every driver in reach sees a new order; only the nearest have their phones buzz for it.
const DRIVERS_NOTIFIED = 20;

interface Payable {
  paymentMethod: PaymentMethod;
  subtotalCents: number;
}

/** The driver keeps fee and tip, so the subtotal is what a cash order adds to what they hold. */
const exceedsCashLimit = (ctx: OperatorContext, order: Payable, heldCents = 0): boolean =>
  order.paymentMethod === 'cash' && heldCents + order.subtotalCents > ctx.rules.cashLimitCents;

/** The `items` within `driverRadiusMeters` of `from`, nearest first. */
function filterByRadius<Item>(
  ctx: OperatorContext,
  from: Point,
  items: Item[],
  getPoint: (item: Item) => Point,
) {
  return items
    .map(item => ({ item, meters: straightMeters(from, getPoint(item)) }))
    .filter(({ meters }) => meters <= ctx.rules.driverRadiusMeters)
    .sort((one, other) => one.meters - other.meters);
}

export async function listOffers(ctx: Context, userId: string): Promise<OfferList> {
  const none = (paused: OfferList['paused']) => ({ items: [], paused, heldBack: null });
  const driver = await readDriver(ctx.db, userId);
  const position = freshPositionOf(ctx, driver);
  if (!driver.approved) {
    return none('not_approved');
  }
  if (driver.isBusy) {
    return none('on_delivery');
  }
  if (!driver.online || !position) {
    return none(driver.online ? 'no_position' : 'offline');
  }

  const waiting = await ctx.db.rows<Omit<Offer, 'metersToStore'> & Payable>(
    `select ${OFFER_COLUMNS}, o.subtotal_cents from orders o join stores s on s.id = o.store_id
     where o.status in ('accepted', 'preparing', 'ready') and o.driver_id is null
       and o.customer_id <> $1
     order by o.promised_at`,
    [userId],
  );
  const near = filterByRadius(ctx, position, waiting, order => order.store);
  const cashHeldCents = (await cashHeldBy(ctx.db, [userId])).get(userId) ?? 0;
  const allowed = near.filter(({ item }) => !exceedsCashLimit(ctx, item, cashHeldCents));
  const count = near.length - allowed.length;
  return {
    items: allowed
      .slice(0, limits.pageSize)
      .map(({ item, meters }) => ({ ...serializeDates(item), metersToStore: Math.round(meters) })),
    paused: null,
    heldBack: count > 0 ? { count, cashHeldCents, limitCents: ctx.rules.cashLimitCents } : null,
  };
}

interface Offered extends Payable {
  id: string;
  code: string;
  store: Point;
  customerId: string;
  /** The driver who has just let it go, if any. */
  driverId: string | null;
  driverPayoutCents: number;
}

/** Throws unless `listOffers` would offer `order` to `driver`. */
export async function requireOffered(
  ctx: OperatorContext,
  tx: Transaction,
  order: Offered,
  driver: Driver,
): Promise<void> {
  const position = freshPositionOf(ctx, driver);
  if (!driver.online || !position) {
    throw new DomainError('driver_offline');
  }
  if (filterByRadius(ctx, position, [order], ({ store }) => store).length === 0) {
    throw new DomainError('store_out_of_reach', { km: ctx.rules.driverRadiusMeters / 1000 });
  }
  const heldCents = (await cashHeldBy(tx, [driver.userId])).get(driver.userId);
  if (exceedsCashLimit(ctx, order, heldCents)) {
    throw new DomainError('cash_limit_reached', { limitCents: ctx.rules.cashLimitCents });
  }
}

export async function publishOffer(
  ctx: OperatorContext,
  tx: Transaction,
  order: Offered,
  { isNew }: { isNew: boolean },
): Promise<void> {
  // `not in` is hashed. As an anti-join, a plan made with no open orders is quadratic.
  const free = await tx.rows<Point & { userId: string }>(
    `select user_id, lat, lng from drivers
     where online and approved and last_seen_at > $1 and lat is not null and user_id <> $2
       and user_id not in (
         select driver_id from orders where closed_at is null and driver_id is not null)`,
    [staleAt(ctx), order.customerId],
  );
  const near = filterByRadius(ctx, order.store, free, driver => driver).map(
    ({ item }) => item.userId,
  );
  tx.afterCommit(() => ctx.events.publish(near, 'offers:changed', {}));

  const nearest = near.filter(userId => userId !== order.driverId).slice(0, DRIVERS_NOTIFIED);
  if (isNew && nearest.length > 0) {
    const held = await cashHeldBy(tx, nearest);
    const notifications = nearest
      .filter(userId => !exceedsCashLimit(ctx, order, held.get(userId)))
      .map(userId => ({
        userId,
        role: 'driver' as const,
        kind: 'offer_nearby' as const,
        order: { id: order.id, code: order.code },
        amountCents: order.driverPayoutCents,
      }));
    await queueNotification(ctx, tx, ...notifications);
  }
}
