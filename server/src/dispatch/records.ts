import type { Order, OrderStatus, PaymentMethod, Point, Vehicle } from '@huacal/contract';
import type { Sql } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { CASH_LIMIT_FIELDS, type CashLimitData } from '../drivers/cashLimit';
import type { LockedOrder } from '../orders/lock';
import { IS_BEFORE_PICKUP } from '../orders/read';
import { toEpochSeconds } from './model';
import type { PlannerOrder } from './planner/types';

// As in the planner, times in these records are in seconds since the epoch.

/** An order with what decides who may take it. */
export interface OfferTerms extends PlannerOrder {
  customerId: string;
  paymentMethod: PaymentMethod;
  subtotalCents: number;
}

export interface WaitingOrder extends OfferTerms {
  version: number;
  etaAt: number;
  isEtaEarliest: boolean;
  askedDriverIds: string[];
  /** When the last of `askedDriverIds` was recommended it. Null if that driver released it. */
  recommendedAt: number | null;
}

export interface OrderInHand extends OfferTerms {
  driverId: string;
  status: OrderStatus;
  pickupRank: number;
  dropoffRank: number;
  pickupPayment?: Order['pickupPayment'];
}

export interface DriverState {
  id: string;
  vehicle: Vehicle;
  position: Point | null;
  lastSeenAt: number | null;
  usesV1App?: boolean;
}

export interface DispatchDriver extends DriverState, CashLimitData {
  approved: boolean;
  online: boolean;
  cashHeldCents: number;
  orders: OrderInHand[];
}

/** An SQL condition over `orders o`: the order waits for a driver. */
export const IS_ON_OFFER = `${IS_BEFORE_PICKUP} and o.driver_id is null and o.fulfillment = 'delivery'`;

// Each `_FIELDS` is an argument list for `json_build_object`, over `orders o` or `drivers d`.
// JSON lets one statement return both drivers and orders.
export const OFFER_TERMS_FIELDS = `
  'id', o.id,
  'store', (select json_build_object('lat', lat, 'lng', lng) from stores where id = o.store_id),
  'customer', json_build_object('lat', o.address_snapshot -> 'lat', 'lng', o.address_snapshot -> 'lng'),
  'readyAt', date_part('epoch', coalesce(o.ready_at, o.promised_at)),
  'ride', json_build_object('meters', o.distance_meters, 'seconds', o.ride_seconds),
  'plannedAt', date_part('epoch', o.planned_at), 'customerId', o.customer_id,
  'paymentMethod', o.payment_method, 'subtotalCents', o.subtotal_cents`;

export const ORDER_IN_HAND_FIELDS = `${OFFER_TERMS_FIELDS}, 'driverId', o.driver_id,
  'status', o.status, 'pickupRank', o.pickup_rank, 'dropoffRank', o.dropoff_rank,
  'transfer', o.transfer_point, 'pickupPayment', o.pickup_payment`;

export const DRIVER_STATE_FIELDS = `
  'id', d.user_id, 'vehicle', d.vehicle, 'lastSeenAt', date_part('epoch', d.last_seen_at),
  'position', case when d.lat is not null then json_build_object('lat', d.lat, 'lng', d.lng) end`;

/** An SQL expression: a JSON array of the orders in hand that match `condition` on `driver_id`. */
export const selectOrdersInHand = (condition: string, fields = ORDER_IN_HAND_FIELDS) => `(
  select coalesce(json_agg(json_build_object(${fields})), '[]')
  from orders o where o.id = any (array(select order_id from orders_in_hand where ${condition})))`;

const selectDrivers = (condition: string) => `(
  select coalesce(json_agg(json_build_object(
    ${DRIVER_STATE_FIELDS}, 'approved', d.approved, 'online', d.online, 'orders', '[]'::json,
    ${CASH_LIMIT_FIELDS}, 'usesV1App', (select uses_v1_app from users where id = d.user_id),
    'cashHeldCents', (select coalesce(sum(held_cents), 0) from cash_held where driver_id = d.user_id)
  )), '[]')
  from drivers d where ${condition})`;

const WAITING_ORDERS = `(
  select coalesce(json_agg(json_build_object(
    ${OFFER_TERMS_FIELDS}, 'version', o.version, 'etaAt', date_part('epoch', o.eta_at),
    'isEtaEarliest', o.is_eta_earliest, 'askedDriverIds', o.asked_driver_ids,
    'recommendedAt', date_part('epoch', o.recommended_at)
  )), '[]')
  from orders o where ${IS_ON_OFFER})`;

/** The online drivers, and the orders that wait for one. */
export async function readDispatchState(sql: Sql) {
  const { drivers, ordersInHand, waitingOrders } = await sql.one<{
    drivers: DispatchDriver[];
    ordersInHand: OrderInHand[];
    waitingOrders: WaitingOrder[];
  }>(
    `select ${selectDrivers('d.online')} as drivers, ${selectOrdersInHand('true')} as orders_in_hand,
       ${WAITING_ORDERS} as waiting_orders`,
  );
  const driversById = new Map(drivers.map(driver => [driver.id, driver]));
  for (const order of ordersInHand) {
    driversById.get(order.driverId)?.orders.push(order);
  }
  return { drivers, waitingOrders };
}

export async function readDispatchDriver(sql: Sql, userId: string): Promise<DispatchDriver> {
  const { drivers, orders } = await sql.one<{ drivers: DispatchDriver[]; orders: OrderInHand[] }>(
    `select ${selectDrivers('d.user_id = $1')} as drivers,
       ${selectOrdersInHand('driver_id = $1')} as orders`,
    [userId],
  );
  if (!drivers[0]) {
    throw new DomainError('driver_not_approved');
  }
  return { ...drivers[0], orders };
}

/** An SQL expression: a JSON array of the online drivers with nothing in hand. */
export const FREE_DRIVERS = selectDrivers(
  // `not in` is hashed. As an anti-join, a plan made with no open orders is quadratic.
  'd.online and d.user_id not in (select driver_id from orders_in_hand)',
);

export const listWaitingOrders = async (sql: Sql): Promise<WaitingOrder[]> =>
  (await sql.one<{ orders: WaitingOrder[] }>(`select ${WAITING_ORDERS} as orders`)).orders;

/** `order` must have been accepted. */
export const toOfferTerms = (order: LockedOrder): OfferTerms => ({
  id: order.id,
  store: order.store,
  transfer: order.transfer,
  customer: requireFound(order.addressSnapshot),
  readyAt: toEpochSeconds(requireFound(order.readyAt ?? order.promisedAt)),
  ride: { meters: order.distanceMeters, seconds: order.rideSeconds ?? 0 },
  plannedAt: null,
  customerId: order.customerId,
  paymentMethod: order.paymentMethod,
  subtotalCents: order.subtotalCents,
});
