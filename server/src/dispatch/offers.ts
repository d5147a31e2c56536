import { limits, straightMeters, type Offer, type OfferList, type Point } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { serializeDates } from '../core/serializeDates';
import { getDriverCashLimit } from '../drivers/cashLimit';
import type { LockedOrder } from '../orders/lock';
import { OFFER_COLUMNS } from '../orders/read';
import { checkEligibility, getFreshPosition, getPauseReason } from './eligibility';
import { toEpochSeconds } from './model';
import type { Insertion } from './planner/insertion';
import {
  DRIVER_STATE_FIELDS,
  FREE_DRIVERS,
  IS_ON_OFFER,
  listWaitingOrders,
  OFFER_TERMS_FIELDS,
  readDispatchDriver,
  type DispatchDriver,
  type DriverState,
  type OfferTerms,
} from './records';

const SUMMARIZED_LINE_COUNT = 3;

/** The part of an offer that is the same for every driver. */
type OfferDetails = Omit<Offer, keyof ReturnType<typeof describeFit> | 'isRecommended'>;

// Every driver in reach reads an offer, so it does not name what someone buys at a pharmacy.
const OFFER_DETAIL_COLUMNS = `${OFFER_COLUMNS}, o.subtotal_cents,
  (select sum(qty) from order_items where order_id = o.id) as item_count,
  (select coalesce(json_agg(line), '[]') from (
     select name_snapshot as name, qty, grams from order_items
     where order_id = o.id and qty > 0 and s.category <> 'pharmacy'
     order by greatest(qty, grams / 1000) desc, position limit ${SUMMARIZED_LINE_COUNT}
   ) as line) as largest_lines`;

const describeFit = (
  ctx: OperatorContext,
  driver: DispatchDriver,
  { metersToStore, insertion }: { metersToStore: number; insertion: Insertion },
) => ({
  metersToStore: Math.round(metersToStore),
  rank: Math.round(insertion.cost - toEpochSeconds(ctx.clock.now())),
  addedMinutes:
    driver.orders.length > 0 ? Math.max(0, Math.ceil(insertion.addedSeconds / 60)) : null,
});

export async function listOffers(ctx: Context, userId: string): Promise<OfferList> {
  const driver = await readDispatchDriver(ctx.db, userId);
  const paused = getPauseReason(ctx, driver);
  if (paused) {
    return { items: [], paused, heldBack: null };
  }

  const checked = (await listWaitingOrders(ctx.db)).map(order => ({
    order,
    ...checkEligibility(ctx, driver, order),
  }));
  const ranked = checked
    .filter(match => match.status === 'eligible')
    .sort((left, right) => left.insertion.cost - right.insertion.cost);
  const recommended = ranked.find(
    ({ order }) => order.recommendedAt !== null && order.askedDriverIds.at(-1) === userId,
  );
  const page = [...new Set([recommended ?? [], ranked].flat())].slice(0, limits.pageSize);

  const details = await ctx.db.rows<OfferDetails>(
    `select ${OFFER_DETAIL_COLUMNS} from orders o join stores s on s.id = o.store_id
     where o.id = any ($1) and ${IS_ON_OFFER}`,
    [page.map(({ order }) => order.id)],
  );
  const items = page.flatMap(match => {
    const offer = details.find(({ id }) => id === match.order.id);
    const isRecommended = match === recommended;
    return offer
      ? { ...serializeDates(offer), ...describeFit(ctx, driver, match), isRecommended }
      : [];
  });
  const count = checked.filter(({ status }) => status === 'over_cash_limit').length;
  const { cashHeldCents } = driver;
  const limitCents = getDriverCashLimit(ctx.rules, driver);
  return {
    items,
    paused: null,
    heldBack: count > 0 ? { count, cashHeldCents, limitCents } : null,
  };
}

/**
 * Sends the offer, which is new or changed, to each free driver who may take it, so that none has
 * to list again. A driver with orders in hand hears of it only if it is recommended to them.
 */
export async function publishOffer(ctx: OperatorContext, tx: Transaction, orderId: string) {
  const { terms, drivers, ...row } = await tx.one<
    OfferDetails & { terms: OfferTerms; drivers: DispatchDriver[] }
  >(
    `select ${OFFER_DETAIL_COLUMNS}, json_build_object(${OFFER_TERMS_FIELDS}) as terms,
       ${FREE_DRIVERS} as drivers
     from orders o join stores s on s.id = o.store_id where o.id = $1`,
    [orderId],
  );
  const details = serializeDates(row);
  tx.afterCommit(() => {
    for (const driver of drivers) {
      const match = checkEligibility(ctx, driver, terms);
      if (match.status === 'eligible') {
        const offer = { ...details, ...describeFit(ctx, driver, match), isRecommended: false };
        ctx.events.publish([driver.id], 'offers:changed', { offer });
      } else if (match.status === 'over_cash_limit') {
        ctx.events.publish([driver.id], 'offers:changed', {});
      }
    }
  });
}

/** Tells the drivers in reach that `order` is no longer on offer. */
export async function withdrawOffer(ctx: OperatorContext, tx: Transaction, order: LockedOrder) {
  const rows = await tx.rows<{ driver: DriverState }>(
    `select json_build_object(${DRIVER_STATE_FIELDS}) as driver from drivers d where online`,
  );
  const isInReach = (position: Point | null) =>
    position && straightMeters(position, order.store) <= ctx.rules.driverRadiusMeters;
  const userIds = rows
    .filter(({ driver }) => isInReach(getFreshPosition(ctx, driver)))
    .map(({ driver }) => driver.id);
  const { id: removedId, driverId } = order;
  const otherIds = userIds.filter(userId => userId !== driverId);
  tx.afterCommit(() => {
    ctx.events.publish(otherIds, 'offers:changed', { removedId, isTaken: driverId !== null });
    if (driverId) {
      ctx.events.publish([driverId], 'offers:changed', { removedId });
    }
  });
}
