import {
  straightMeters,
  type Driver,
  type OfferList,
  type PaymentMethod,
  type Point,
} from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import { freshPositionOf } from '../drivers/record';

export interface OfferTerms {
  store: Point;
  customerId: string;
  paymentMethod: PaymentMethod;
  subtotalCents: number;
}

type PauseReason = NonNullable<OfferList['paused']>;
type Availability = { status: PauseReason } | { status: 'available'; position: Point };
type Eligibility =
  | { status: PauseReason | 'own_order' | 'out_of_reach' }
  | { status: 'eligible' | 'over_cash_limit'; metersToStore: number };

/** Whether `driver` can be offered any order now. */
export function checkAvailability(ctx: OperatorContext, driver: Driver): Availability {
  if (!driver.approved) {
    return { status: 'not_approved' };
  }
  if (driver.isBusy) {
    return { status: 'on_delivery' };
  }
  if (!driver.online) {
    return { status: 'offline' };
  }
  const position = freshPositionOf(ctx, driver);
  return position ? { status: 'available', position } : { status: 'no_position' };
}

/** Whether `driver` may take `order`. Offer lists, notifications and claims all use this rule. */
export function checkEligibility(
  ctx: OperatorContext,
  driver: Driver,
  order: OfferTerms,
  cashHeldCents = 0,
): Eligibility {
  const availability = checkAvailability(ctx, driver);
  if (driver.approved && driver.userId === order.customerId) {
    return { status: 'own_order' };
  }
  if (availability.status !== 'available') {
    return availability;
  }
  const metersToStore = straightMeters(availability.position, order.store);
  if (metersToStore > ctx.rules.driverRadiusMeters) {
    return { status: 'out_of_reach' };
  }
  // The driver keeps fee and tip, so the subtotal is what a cash order adds to what they hold.
  const isOverCashLimit =
    order.paymentMethod === 'cash' &&
    cashHeldCents + order.subtotalCents > ctx.rules.cashLimitCents;
  return { status: isOverCashLimit ? 'over_cash_limit' : 'eligible', metersToStore };
}

export function createIneligibleError(
  { rules }: OperatorContext,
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
    case 'over_cash_limit':
      return new DomainError('cash_limit_reached', { limitCents: rules.cashLimitCents });
  }
}

/**
 * The part of eligibility that binds the operator too. The caller must have locked the user of
 * `driver`, or `isBusy` could be stale.
 */
export function requireAssignable(ctx: OperatorContext, driver: Driver, order: OfferTerms): void {
  const { status } = checkEligibility(ctx, driver, order);
  if (status === 'not_approved' || status === 'own_order' || status === 'on_delivery') {
    throw createIneligibleError(ctx, status);
  }
}
