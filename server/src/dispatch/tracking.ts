import type { LiveRoute, Point, Stop } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import { toEpochSeconds } from './model';
import { getPointKey } from './planner/candidates';
import { getStopPoint, isSamePoint } from './planner/schedule';
import { isInPrivacyZone } from './privacyZone';
import {
  DRIVER_STATE_FIELDS,
  ORDER_IN_HAND_FIELDS,
  selectOrdersInHand,
  type DriverState,
  type OrderInHand,
} from './records';

export interface TrackedOrder extends OrderInHand {
  version: number;
  etaAt: number;
  /** The time of its claim or, later, of its pickup. */
  progressedAt: number;
  /** The addresses of the other customers whose orders the driver has closed since the claim. */
  visitedAddresses: Point[] | null;
}

export interface TrackedDriver extends DriverState {
  movedAt: number | null;
  orders: TrackedOrder[];
}

// The bound on `created_at` keeps the index scan from growing with the driver's history.
const TRACKED_ORDER_FIELDS = `${ORDER_IN_HAND_FIELDS},
  'version', o.version, 'etaAt', date_part('epoch', o.eta_at),
  'progressedAt', date_part('epoch', greatest(o.claimed_at, o.picked_up_at)),
  'visitedAddresses', (
    select json_agg(v.address_snapshot) from orders v
    where v.driver_id = o.driver_id and v.created_at > o.claimed_at - interval '12 hours'
      and v.closed_at >= o.claimed_at and v.customer_id <> o.customer_id
      and v.picked_up_at is not null and v.address_snapshot is not null)`;

/** An SQL expression over `drivers d` that yields a `TrackedDriver`. */
export const TRACKED_DRIVER = `json_build_object(
  ${DRIVER_STATE_FIELDS}, 'movedAt', date_part('epoch', d.moved_at),
  'orders', ${selectOrdersInHand('driver_id = d.user_id', TRACKED_ORDER_FIELDS)})`;

/** Since when `driver` has made no progress, if that is too long. Waiting for food does not count. */
export function getStoppedSince(
  { clock, rules }: OperatorContext,
  driver: TrackedDriver,
  nextStop: Stop<TrackedOrder>,
): number | null {
  const since = Math.max(
    driver.movedAt ?? Infinity,
    nextStop.order.readyAt,
    ...driver.orders.map(order => order.progressedAt),
  );
  const isCooking = nextStop.order.status === 'preparing';
  const isStopped = toEpochSeconds(clock.now()) - since >= rules.stoppedDriverMinutes * 60;
  return isStopped && !isCooking ? since : null;
}

/** The stops for other customers that come before the drop-off of `order`. */
function listEarlierStops(stops: Stop<TrackedOrder>[], order: TrackedOrder) {
  const dropoffIndex = stops.findLastIndex(stop => stop.order === order);
  return stops.slice(0, dropoffIndex).filter(stop => {
    const isAtOwnStore = stop.kind !== 'dropoff' && isSamePoint(getStopPoint(stop), order.store);
    // A transfer may be at another customer's door.
    return (stop.order.customerId !== order.customerId || stop.order.transfer) && !isAtOwnStore;
  });
}

/**
 * `route` as the customer of `order` may see it: with nothing that locates another customer.
 * Returns `route` itself when there is nothing to hide.
 */
export function toCustomerRoute(
  ctx: Context,
  route: LiveRoute,
  order: TrackedOrder,
  stops: Stop<TrackedOrder>[],
): LiveRoute {
  const otherAddresses = stops
    .filter(stop => stop.order.customerId !== order.customerId)
    .map(stop => stop.order.customer)
    .concat(order.visitedAddresses ?? []);
  const { driver } = route;
  const isNearOther = otherAddresses.some(
    address => driver && isInPrivacyZone(ctx, address, driver),
  );
  const earlierPoints = listEarlierStops(stops, order).map(getStopPoint);
  const stopsBefore = new Set(earlierPoints.map(getPointKey)).size;
  if (!isNearOther && stopsBefore === 0) {
    return route;
  }
  return {
    ...route,
    ...(stopsBefore > 0 && { stopsBefore }),
    line: [],
    meters: 0,
    seconds: 0,
    driver: isNearOther ? null : driver,
  };
}
