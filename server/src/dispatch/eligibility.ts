import { listStops, straightMeters, type OfferList, type Point } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import { getDriverCashLimit } from '../drivers/cashLimit';
import { isPositionFresh } from '../drivers/record';
import { createPlannerModel, fromEpochSeconds, getCapacity, toEpochSeconds } from './model';
import { findInsertion, type Insertion } from './planner/insertion';
import type { Fleet, PlannerDriver } from './planner/types';
import type { DispatchDriver, DriverState, OfferTerms, OrderInHand } from './records';

type PauseReason = NonNullable<OfferList['paused']>;
type Eligibility =
  | { status: PauseReason | 'own_order' | 'out_of_reach' | 'off_route' | 'over_cash_limit' }
  | { status: 'eligible'; metersToStore: number; insertion: Insertion };

type DriverWithOrders = DriverState & { orders: OrderInHand[] };
export type FleetDriver = PlannerDriver & { record: DispatchDriver };

export const getFreshPosition = (ctx: OperatorContext, driver: DriverState): Point | null =>
  isPositionFresh(ctx, fromEpochSeconds(driver.lastSeenAt ?? 0)) ? driver.position : null;

function getDriverCapacity({ rules }: OperatorContext, driver: DriverWithOrders): number {
  const capacity = getCapacity(rules, driver.vehicle);
  if (!driver.usesV1App) {
    return capacity;
  }
  // The 1.0.0 app shows one open order, and no returns.
  const returnCount = driver.orders.filter(order => order.status === 'cancelled').length;
  return Math.min(capacity, 1 + returnCount);
}

export const toPlannerDriver = (
  ctx: OperatorContext,
  driver: DriverWithOrders,
  position: Point,
): PlannerDriver => ({
  id: driver.id,
  vehicle: driver.vehicle,
  capacity: getDriverCapacity(ctx, driver),
  position,
  startAt: toEpochSeconds(ctx.clock.now()),
  stops: listStops(driver.orders),
});

/** Why `driver` can be offered no order now, if so. */
export function getPauseReason(ctx: OperatorContext, driver: DispatchDriver): PauseReason | null {
  if (!driver.approved) {
    return 'not_approved';
  }
  if (driver.orders.length >= getDriverCapacity(ctx, driver)) {
    return 'on_delivery';
  }
  if (!driver.online) {
    return 'offline';
  }
  return getFreshPosition(ctx, driver) ? null : 'no_position';
}

/** The part of eligibility that depends on neither position nor route. */
function checkTerms({ rules }: OperatorContext, driver: DispatchDriver, order: OfferTerms) {
  if (driver.id === order.customerId) {
    return 'own_order';
  }
  if (order.paymentMethod !== 'cash') {
    return 'allowed';
  }
  // The driver keeps fee and tip, so the subtotal is what a cash order adds to what they hold.
  const cashCents = driver.orders
    .filter(held => held.paymentMethod === 'cash' && held.status !== 'cancelled')
    .filter(held => held.pickupPayment !== 'applied')
    .reduce((sum, held) => sum + held.subtotalCents, driver.cashHeldCents + order.subtotalCents);
  return cashCents > getDriverCashLimit(rules, driver) ? 'over_cash_limit' : 'allowed';
}

/** Whether `driver` may take `order`. Offer lists, events and claims all use this rule. */
export function checkEligibility(
  ctx: OperatorContext,
  driver: DispatchDriver,
  order: OfferTerms,
): Eligibility {
  const terms = checkTerms(ctx, driver, order);
  const pauseReason = getPauseReason(ctx, driver);
  if (terms === 'own_order') {
    return { status: terms };
  }
  if (pauseReason || !driver.position) {
    return { status: pauseReason ?? 'no_position' };
  }
  const metersToStore = straightMeters(driver.position, order.store);
  if (metersToStore > ctx.rules.driverRadiusMeters) {
    return { status: 'out_of_reach' };
  }
  const plannerDriver = toPlannerDriver(ctx, driver, driver.position);
  const insertion = findInsertion(createPlannerModel(ctx.rules), plannerDriver, order);
  if (!insertion) {
    return { status: 'off_route' };
  }
  return terms === 'allowed' ? { status: 'eligible', metersToStore, insertion } : { status: terms };
}

/** The planner's input. It includes the drivers at capacity, since they will be free again. */
export const toFleet = <Order extends OfferTerms>(
  ctx: OperatorContext,
  onlineDrivers: DispatchDriver[],
  orders: Order[],
): Fleet<FleetDriver, Order> => ({
  now: toEpochSeconds(ctx.clock.now()),
  orders,
  drivers: onlineDrivers.flatMap(record => {
    const position = record.approved && getFreshPosition(ctx, record);
    return position ? { ...toPlannerDriver(ctx, record, position), record } : [];
  }),
  isAllowed: ({ record }, order) => checkTerms(ctx, record, order) === 'allowed',
});

function createIneligibleError(
  { rules }: OperatorContext,
  driver: DispatchDriver,
  status: Exclude<Eligibility['status'], 'eligible'>,
): DomainError {
  switch (status) {
    case 'not_approved':
      return new DomainError('driver_not_approved');
    case 'own_order':
      return new DomainError('own_order');
    case 'on_delivery':
      return new DomainError('driver_busy');
    case 'offline':
    case 'no_position':
      return new DomainError('driver_offline');
    case 'out_of_reach':
      return new DomainError('store_out_of_reach', { km: rules.driverRadiusMeters / 1000 });
    case 'off_route':
      return new DomainError('order_off_route', { minutes: rules.sharedDelayMinutes });
    case 'over_cash_limit':
      return new DomainError('cash_limit_reached', {
        limitCents: getDriverCashLimit(rules, driver),
      });
  }
}

/** The route of `driver` with `order` in it. Throws unless `order` is on offer to them. */
export function requireEligible(
  ctx: OperatorContext,
  driver: DispatchDriver,
  order: OfferTerms,
): Insertion {
  const eligibility = checkEligibility(ctx, driver, order);
  if (eligibility.status !== 'eligible') {
    throw createIneligibleError(ctx, driver, eligibility.status);
  }
  return eligibility.insertion;
}

/**
 * The part of eligibility that binds the operator too. The caller must have locked the user of
 * `driver`, or `driver.orders` could be stale.
 */
export function requireAssignable(
  ctx: OperatorContext,
  driver: DispatchDriver,
  { customerId }: Pick<OfferTerms, 'customerId'>,
): void {
  const isOwnOrder = driver.approved && driver.id === customerId;
  const status = isOwnOrder ? 'own_order' : getPauseReason(ctx, driver);
  if (status === 'not_approved' || status === 'own_order' || status === 'on_delivery') {
    throw createIneligibleError(ctx, driver, status);
  }
}
