import type { Rules } from '../core/rules';

export interface CashLimitData {
  /** Set by the operator. */
  customCashLimitCents: number | null;
  deliveryCount: number;
}

/** `CashLimitData` as an argument list for `json_build_object`, over `drivers d`. */
export const CASH_LIMIT_FIELDS = `'customCashLimitCents', d.cash_limit_cents, 'deliveryCount', d.delivery_count`;

/** Zero unless the driver has a new driver's limit. */
export const getDeliveriesToFullLimit = (rules: Rules, driver: CashLimitData): number =>
  driver.customCashLimitCents === null
    ? Math.max(0, rules.newDriverDeliveries - driver.deliveryCount)
    : 0;

/** The most that `driver` may hold for stores and have yet to collect for them. */
export function getDriverCashLimit(rules: Rules, driver: CashLimitData): number {
  return getDeliveriesToFullLimit(rules, driver) > 0
    ? Math.min(rules.newDriverCashLimitCents, rules.cashLimitCents)
    : (driver.customCashLimitCents ?? rules.cashLimitCents);
}
