import {
  canTransition,
  isOpenOrder,
  orderTransitions,
  type AddressSnapshot,
  type CancelCause,
  type Fulfillment,
  type OrderActor,
  type OrderTransition,
  type OrderStatus,
  type Point,
  type ReleaseCause,
} from '@huacal/contract';
import { syncPickupPayments } from '../cash/pickupPayments';
import type { OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import { publishOffer, withdrawOffer } from '../dispatch/offers';
import type { LockedOrder } from '../orders/lock';
import type { OrderTransaction } from '../orders/transaction';
import { settleOrder } from '../payments/settle';

/** The columns that a transition may set. Its status and timestamps come from the contract. */
export interface TransitionColumns {
  driver_id?: string | null;
  claimed_at?: Date | null;
  ride_seconds?: number;
  prep_minutes?: number;
  promised_at?: Date;
  eta_at?: Date | null;
  eta_at_accept?: Date;
  eta_at_pickup?: Date;
  is_eta_earliest?: boolean;
  planned_at?: Date | null;
  pickup_rank?: number;
  dropoff_rank?: number;
  asked_driver_ids?: string[];
  recommended_at?: null;
  door_deadline_at?: Date | null;
  fulfillment?: Fulfillment;
  collect_by?: Date | null;
  address_snapshot?: AddressSnapshot | null;
  distance_meters?: number;
  delivery_fee_cents?: number;
  tip_cents?: number;
  driver_payout_cents?: number;
  area?: string | null;
  delivered_meters_from_pin?: number | null;
  subtotal_cents?: number;
  total_cents?: number;
  commission_cents?: number;
  awaits_replacement?: boolean;
  withdrawal_deadline_at?: Date | null;
  cash_collected_cents?: number | null;
  pickup_payment?: 'applied';
  reject_reason?: string;
  cancel_cause?: CancelCause | null;
  cancel_reason?: string | null;
  // Only a correction sets these three.
  delivered_at?: Date | null;
  cancelled_at?: null;
  closed_at?: Date;
  door_report_count?: number;
  release_cause?: ReleaseCause;
  transfer_driver_id?: string | null;
  transfer_point?: Point | null;
}

export const NO_TRANSFER = { transfer_driver_id: null, transfer_point: null };

function createTransitionError(order: LockedOrder, transition: OrderTransition): DomainError {
  if (order.status === 'cancelled') {
    return new DomainError('order_cancelled');
  }
  if (transition === 'claim' && order.driverId) {
    return new DomainError('order_taken');
  }
  if (transition === 'switchToPickup' && order.driverId && isOpenOrder(order)) {
    return new DomainError('driver_found');
  }
  const rule = orderTransitions[transition];
  if ('fulfillment' in rule && rule.fulfillment !== order.fulfillment) {
    return new DomainError(`order_is_${order.fulfillment}`);
  }
  if (transition === 'cancel' && order.acceptedAt) {
    return new DomainError('too_late_to_cancel');
  }
  if ((transition === 'pickup' || transition === 'collect') && !order.readyAt) {
    return new DomainError('not_ready_yet');
  }
  if (transition === 'amend' && order.pickupPayment) {
    return new DomainError('paid_at_pickup');
  }
  if (order.awaitsReplacement && 'needsFinalLines' in rule) {
    return new DomainError('replacement_pending');
  }
  return new DomainError('order_moved_on', { status: order.status });
}

export function requireTransition(
  order: LockedOrder,
  actor: OrderActor,
  transition: OrderTransition,
): void {
  if (!canTransition(order, actor, transition)) {
    throw createTransitionError(order, transition);
  }
}

const isOnOffer = (order: LockedOrder) => canTransition(order, 'driver', 'claim');

/**
 * The only writer of an order's status and driver. It records the transition, settles the money of an
 * order that closes, and tells drivers when their offers change. The caller publishes the order.
 */
export async function applyTransition(
  { ctx, tx, order, userId }: OrderTransaction<OperatorContext>,
  actor: OrderActor,
  transition: OrderTransition,
  { note, ...columns }: TransitionColumns & { note?: string } = {},
): Promise<LockedOrder> {
  requireTransition(order, actor, transition);
  const now = ctx.clock.now();
  const statuses: readonly OrderStatus[] = orderTransitions[transition].to;
  const updated = {
    ...order,
    status: statuses.at(-1) ?? order.status,
    driverId: columns.driver_id === undefined ? order.driverId : columns.driver_id,
  };
  const closes = isOpenOrder(order) && !isOpenOrder(updated);
  const change = {
    ...Object.fromEntries(statuses.map(status => [`${status}_at`, now])),
    ...columns,
    ...(closes && { closed_at: now, door_deadline_at: null, ...NO_TRANSFER }),
    status: updated.status,
  };
  const memberId = actor === 'store' ? userId : null;
  const columnNames = Object.keys(change).join();

  const { version } = await tx.one<{ version: number }>(
    `with moved as (
       update orders o set version = version + 1,
         (${columnNames}) = (select ${columnNames} from jsonb_populate_record(o, $4))
       where id = $1 and status = $2 and driver_id is not distinct from $3
       returning id, version, driver_id
     ), recorded as (
       insert into order_history (order_id, at, move, status, actor, driver_id, note, member_id)
       select id, $5, $6, step.status, $7, coalesce(driver_id, $3), $8, $10
       from moved left join unnest($9::text[]) with ordinality as step (status, place) on true
       order by place
     )
     select version from moved`,
    [
      order.id,
      order.status,
      order.driverId,
      change,
      now,
      transition,
      actor,
      note,
      statuses,
      memberId,
    ],
  );

  if (order.pickupPayment && (statuses.length > 0 || updated.driverId !== order.driverId)) {
    const payerId = updated.status === 'cancelled' ? null : updated.driverId;
    await syncPickupPayments({ ctx, tx, order }, payerId);
  }
  if (closes) {
    await settleOrder(ctx, tx, order.id);
  }
  const formerDriverIds = [order.driverId, order.transferDriverId].filter(
    (id): id is string => id !== null && id !== updated.driverId,
  );
  if (formerDriverIds.length > 0) {
    tx.afterCommit(() =>
      ctx.events.publish(formerDriverIds, 'order:gone', { orderId: order.id, version }),
    );
  }
  if (isOnOffer(updated)) {
    await publishOffer(ctx, tx, order.id);
  } else if (isOnOffer(order)) {
    await withdrawOffer(ctx, tx, updated);
  }
  return updated;
}
