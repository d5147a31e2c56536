import { limits, type Driver, type Offer, type OfferList } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { serializeDates } from '../core/serializeDates';
import { listOnlineDrivers, readDriver } from '../drivers/record';
import { cashHeldBy } from '../ledger/balances';
import { queueNotification } from '../notifications/outbox';
import type { LockedOrder } from '../orders/lock';
import { IS_BEFORE_PICKUP, OFFER_COLUMNS } from '../orders/read';
import {
  checkAvailability,
  checkEligibility,
  createIneligibleError,
  type OfferTerms,
} from './eligibility';

// Every driver in reach sees a new order; only the nearest have their phones buzz for it.
const DRIVERS_NOTIFIED = 20;

export async function listOffers(ctx: Context, userId: string): Promise<OfferList> {
  const driver = await readDriver(ctx.db, userId);
  const { status } = checkAvailability(ctx, driver);
  if (status !== 'available') {
    return { items: [], paused: status, heldBack: null };
  }

  const unclaimed = await ctx.db.rows<Omit<Offer, 'metersToStore'> & OfferTerms>(
    `select ${OFFER_COLUMNS}, o.subtotal_cents, o.customer_id
     from orders o join stores s on s.id = o.store_id
     where ${IS_BEFORE_PICKUP} and o.driver_id is null order by o.promised_at`,
  );
  const cashHeldCents = (await cashHeldBy(ctx.db, [userId])).get(userId) ?? 0;
  const inReach = unclaimed
    .map(order => ({ order, ...checkEligibility(ctx, driver, order, cashHeldCents) }))
    .filter(match => 'metersToStore' in match)
    .sort((one, other) => one.metersToStore - other.metersToStore);
  const eligible = inReach.filter(match => match.status === 'eligible');
  const count = inReach.length - eligible.length;
  return {
    items: eligible.slice(0, limits.pageSize).map(({ order, metersToStore }) => ({
      ...serializeDates(order),
      // An offer does not identify its customer.
      customerId: undefined,
      metersToStore: Math.round(metersToStore),
    })),
    paused: null,
    heldBack: count > 0 ? { count, cashHeldCents, limitCents: ctx.rules.cashLimitCents } : null,
  };
}

/** Throws unless `listOffers` would offer `order` to `driver`. */
export async function requireOffered(
  ctx: OperatorContext,
  tx: Transaction,
  order: OfferTerms,
  driver: Driver,
): Promise<void> {
  const cashHeldCents = (await cashHeldBy(tx, [driver.userId])).get(driver.userId);
  const { status } = checkEligibility(ctx, driver, order, cashHeldCents);
  if (status !== 'eligible') {
    throw createIneligibleError(ctx, status);
  }
}

/** `order` is as it was before its transition, so its driver, if any, has just released it. */
export async function publishOffer(
  ctx: OperatorContext,
  tx: Transaction,
  order: LockedOrder,
  { isNew }: { isNew: boolean },
): Promise<void> {
  const driversInReach = (await listOnlineDrivers(tx))
    .map(driver => ({ driver, ...checkEligibility(ctx, driver, order) }))
    .filter(match => 'metersToStore' in match)
    .sort((one, other) => one.metersToStore - other.metersToStore)
    .map(({ driver }) => driver);
  const userIds = driversInReach.map(({ userId }) => userId);
  tx.afterCommit(() => ctx.events.publish(userIds, 'offers:changed', {}));

  const nearest = driversInReach
    .filter(({ userId }) => userId !== order.driverId)
    .slice(0, DRIVERS_NOTIFIED);
  if (isNew && nearest.length > 0) {
    const cashHeld = await cashHeldBy(
      tx,
      nearest.map(({ userId }) => userId),
    );
    const isEligible = (driver: Driver) =>
      checkEligibility(ctx, driver, order, cashHeld.get(driver.userId)).status === 'eligible';
    const notifications = nearest.filter(isEligible).map(({ userId }) => ({
      userId,
      role: 'driver' as const,
      kind: 'offer_nearby' as const,
      order: { id: order.id, code: order.code },
      amountCents: order.driverPayoutCents,
    }));
    await queueNotification(ctx, tx, ...notifications);
  }
}
