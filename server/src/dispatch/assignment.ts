import { listStops } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { LockedOrder } from '../orders/lock';
import { requireEligible, toPlannerDriver } from './eligibility';
import { estimateDeliveries, getValidPosition } from './eta';
import { createPlannerModel, fromEpochSeconds } from './model';
import { scheduleStops } from './planner/schedule';
import { toOfferTerms, type DispatchDriver } from './records';

/** A rank that sorts into `ranks` at `index`. */
function getRankAt(ranks: number[], index: number): number {
  const [before, after] = [ranks[index - 1], ranks[index]];
  if (before === undefined) {
    return (after ?? 1) - 1;
  }
  return after === undefined ? before + 1 : (before + after) / 2;
}

const listRanks = ({ orders }: DispatchDriver) => listStops(orders).map(({ rank }) => rank);

/** The columns that put `order` into the route of `driver`. Throws unless it is on offer to them. */
export function planClaim(ctx: Context, driver: DispatchDriver, order: LockedOrder) {
  const { stops, deliveryAt } = requireEligible(ctx, driver, toOfferTerms(order));
  const orderIds = stops.map(stop => stop.order.id);
  const pickupIndex = orderIds.indexOf(order.id);
  const ranks = listRanks(driver);
  const pickupRank = getRankAt(ranks, pickupIndex);
  const route = { ...toPlannerDriver(ctx, driver, driver.position!), stops };
  return {
    pickup_rank: pickupRank,
    dropoff_rank: getRankAt(
      ranks.toSpliced(pickupIndex, 0, pickupRank),
      orderIds.lastIndexOf(order.id),
    ),
    planned_at: fromEpochSeconds(deliveryAt),
    eta_at: estimateDeliveries(ctx, route).etas.get(order.id),
    is_eta_earliest: false,
  };
}

/** The columns that put `order` after the other stops of `driver`, where it delays none of them. */
export function planAssignment(ctx: OperatorContext, driver: DispatchDriver, order: LockedOrder) {
  const ranks = listRanks(driver);
  const pickupRank = getRankAt(ranks, ranks.length);
  const dropoffRank = pickupRank + 1;
  const orders = [
    ...driver.orders,
    { ...toOfferTerms(order), driverId: driver.id, status: order.status, pickupRank, dropoffRank },
  ];
  const position = getValidPosition(driver, order.store) ?? order.store;
  const route = toPlannerDriver(ctx, { ...driver, orders }, position);
  const etaAt = fromEpochSeconds(scheduleStops(createPlannerModel(ctx.rules), route).at(-1)!);
  return {
    pickup_rank: pickupRank,
    dropoff_rank: dropoffRank,
    planned_at: etaAt,
    eta_at: etaAt,
    is_eta_earliest: false,
  };
}
