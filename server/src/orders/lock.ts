import type {
  AddressSnapshot,
  CancelCause,
  Fulfillment,
  Order,
  OrderStatus,
  PaymentMethod,
  Point,
} from '@huacal/contract';
import type { Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { STORE_MEMBER_IDS } from '../stores/members';
import type { Parties } from './read';

/** What the rules need of an order, which nobody else can change until the transaction ends. */
export interface LockedOrder extends Parties {
  id: string;
  code: string;
  status: OrderStatus;
  fulfillment: Fulfillment;
  storeAllowsPickup: boolean;
  collectBy: Date | null;
  cancelCause: CancelCause | null;
  doorReportCount: number;
  /** The former driver who still has the bag, and where it changes hands. */
  transferDriverId: string | null;
  transfer: Point | null;
  storeId: string;
  store: Point;
  addressSnapshot: AddressSnapshot | null;
  distanceMeters: number;
  rideSeconds: number | null;
  paymentMethod: PaymentMethod;
  pickupPayment: Order['pickupPayment'];
  subtotalCents: number;
  totalCents: number;
  driverPayoutCents: number;
  /** Null unless the order is picked up and its driver has reported a position. */
  driverPosition: (Point & { seenAt: string }) | null;
  awaitsReplacement: boolean;
  withdrawalDeadlineAt: Date | null;
  prepMinutes: number | null;
  answerBy: Date;
  promisedAt: Date | null;
  etaAt: Date | null;
  doorDeadlineAt: Date | null;
  acceptedAt: Date | null;
  readyAt: Date | null;
  pickedUpAt: Date | null;
}

export interface OrderFilter {
  /** An SQL condition over `orders o` that matches at most one row. */
  condition: string;
  values: unknown[];
  /** Treats a row that another transaction has locked as no match. */
  skipLocked?: boolean;
}

export const lockOrderWhere = (tx: Transaction, { condition, values, skipLocked }: OrderFilter) =>
  tx.row<LockedOrder>(
    `select o.id, o.code, o.status, o.customer_id, o.store_id, o.driver_id,
       o.cancel_cause, o.door_report_count, o.transfer_driver_id, o.transfer_point as transfer,
       ${STORE_MEMBER_IDS} as store_member_ids, o.awaits_replacement, o.withdrawal_deadline_at,
       (select json_build_object('lat', d.lat, 'lng', d.lng, 'seenAt', d.last_seen_at) from drivers d
        where o.status = 'picked_up' and d.user_id = o.driver_id and d.lat is not null)
         as driver_position,
       json_build_object('lat', s.lat, 'lng', s.lng) as store, o.address_snapshot,
       o.distance_meters, o.ride_seconds, o.payment_method, o.subtotal_cents, o.total_cents,
       o.driver_payout_cents, o.prep_minutes, o.answer_by, o.promised_at, o.door_deadline_at,
       o.fulfillment, s.allows_pickup as store_allows_pickup, o.collect_by,
       o.eta_at, o.accepted_at, o.ready_at, o.picked_up_at, o.pickup_payment
     from orders o join stores s on s.id = o.store_id
     where ${condition}
     limit 1 for no key update of o ${skipLocked ? 'skip locked' : ''}`,
    values,
  );

export const lockOrder = async (tx: Transaction, orderId: string): Promise<LockedOrder> =>
  requireFound(await lockOrderWhere(tx, { condition: 'o.id = $1', values: [orderId] }));
