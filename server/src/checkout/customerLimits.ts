import type { CashTerms } from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import type { Rules } from '../core/rules';
import { minutesAfter } from '../core/time';
import { getDriverCashLimit } from '../drivers/cashLimit';
import { buildAccountIdsSql, buildCashBlockedSql } from '../users/carryOver';

/** What decides how much a customer may order in cash. */
export interface CashData {
  isOff: boolean;
  /** A lost order of theirs awaits the operator's ruling. */
  hasPendingLoss: boolean;
  /** Their open cash orders. */
  openCount: number;
  openCents: number;
  /** Over the other approved drivers: those with a custom limit, and those without one. */
  maxCustomLimitCents: number;
  maxDeliveryCount: number;
}

/** An SQL expression: the `CashData` of `userId`, as JSON. */
export const buildCashDataSql = (userId: string) => `(
  select json_build_object(
    'isOff', ${buildCashBlockedSql(userId)},
    'hasPendingLoss', exists (
      select from lost_orders
      where customer_id = any (${buildAccountIdsSql(userId)}) and open_problem_id is not null),
    'openCount', open_count, 'openCents', open_cents,
    'maxCustomLimitCents', max_custom_limit_cents, 'maxDeliveryCount', max_delivery_count)
  from (
    select count(*) as open_count, coalesce(sum(total_cents), 0) as open_cents from orders
    where customer_id = ${userId} and closed_at is null and payment_method = 'cash'
  ) open_orders, (
    select coalesce(max(cash_limit_cents), 0) as max_custom_limit_cents,
      coalesce(max(delivery_count) filter (where cash_limit_cents is null), 0) as max_delivery_count
    from drivers where approved and user_id <> ${userId}
  ) fleet)`;

function getCustomerLimit(rules: Rules, data: CashData, isNewCustomer: boolean): CashTerms {
  if (data.isOff) {
    return { limitCents: 0, reason: 'cash_off' };
  }
  if (data.hasPendingLoss && data.openCount > 0) {
    return { limitCents: 0, reason: 'lost_order' };
  }
  const townLimitCents = Math.min(rules.cashLimitCents, rules.customerCashLimitCents);
  const newCustomerLimitCents = isNewCustomer ? rules.newCustomerCashLimitCents : Infinity;
  const remainingCents =
    Math.min(rules.customerCashLimitCents, newCustomerLimitCents) - data.openCents;
  if (remainingCents >= townLimitCents) {
    return { limitCents: townLimitCents };
  }
  return {
    limitCents: Math.max(0, remainingCents),
    reason: data.openCents > 0 ? 'open_orders' : 'new_customer',
  };
}

export function getCashTerms(
  rules: Rules,
  data: CashData,
  { isNewCustomer, isPickup }: { isNewCustomer: boolean; isPickup: boolean },
): CashTerms {
  // With no approved driver this is a new driver's limit, up to which cash is always accepted.
  const standardLimitCents = getDriverCashLimit(rules, {
    customCashLimitCents: null,
    deliveryCount: data.maxDeliveryCount,
  });
  return {
    ...getCustomerLimit(rules, data, isNewCustomer),
    ...(!isPickup && { driverLimitCents: Math.max(standardLimitCents, data.maxCustomLimitCents) }),
  };
}

/** `cancelledAt` is the time of the customer's `cancellationsPerHour`th latest cancellation. */
export function requireFewCancellations({ clock }: Context, cancelledAt: Date | null): void {
  const waitMs = cancelledAt ? minutesAfter(cancelledAt, 60).getTime() - clock.now().getTime() : 0;
  if (waitMs > 0) {
    throw new DomainError('too_many_cancellations', { minutes: Math.ceil(waitMs / 60_000) });
  }
}
