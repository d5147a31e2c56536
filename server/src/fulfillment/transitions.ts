import {
  canMove,
  isOpenOrder,
  orderMoves,
  type CancelCause,
  type OrderActor,
  type OrderMove,
  type OrderStatus,
} from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import { publishOffer } from '../dispatch/offers';
import type { LockedOrder } from '../orders/lock';
import type { OrderTransaction } from '../orders/transaction';
import { settleOrder } from '../payments/settle';

interface Columns {
  driver_id?: string | null;
  claimed_at?: Date | null;
  ride_seconds?: number;
  prep_minutes?: number;
  promised_at?: Date;
  eta_at?: Date | null;
  eta_at_pickup?: Date;
  door_deadline_at?: Date | null;
  cash_collected_cents?: number;
  reject_reason?: string;
  cancel_cause?: CancelCause;
  cancel_reason?: string;
}

const MOVABLE = `
  status, driver_id, claimed_at, ride_seconds, prep_minutes, promised_at, eta_at, eta_at_pickup,
  door_deadline_at, cash_collected_cents, reject_reason, cancel_cause, cancel_reason, accepted_at,
  preparing_at, ready_at, picked_up_at, delivered_at, rejected_at, cancelled_at, closed_at`;

function whyNot(order: LockedOrder, move: OrderMove): DomainError {
  if (order.status === 'cancelled') {
    return new DomainError('order_cancelled');
  }
  if (move === 'claim' && order.driverId) {
    return new DomainError('order_taken');
  }
  if (move === 'cancel' && order.acceptedAt) {
    return new DomainError('too_late_to_cancel');
  }
  if (move === 'pickup' && !order.readyAt) {
    return new DomainError('not_ready_yet');
  }
  return new DomainError('order_moved_on', { status: order.status });
}

export function requireTransition(order: LockedOrder, actor: OrderActor, move: OrderMove): void {
  if (!canMove(order, actor, move)) {
    throw whyNot(order, move);
  }
}

const isOnOffer = (order: LockedOrder) => canMove(order, 'driver', 'claim');

/**
 * The only writer of an order's status and driver. It records the move, settles the money of an
 * order that closes, and tells drivers when their offers change. The caller publishes the order.
 */
export async function applyTransition(
  { ctx, tx, order }: OrderTransaction<OperatorContext>,
  actor: OrderActor,
  move: OrderMove,
  { note, ...columns }: Columns & { note?: string } = {},
): Promise<LockedOrder> {
  requireTransition(order, actor, move);
  const now = ctx.clock.now();
  const statuses: readonly OrderStatus[] = orderMoves[move].to;
  const moved = {
    ...order,
    status: statuses.at(-1) ?? order.status,
    driverId: columns.driver_id === undefined ? order.driverId : columns.driver_id,
  };
  const closes = isOpenOrder(order) && !isOpenOrder(moved);
  const change = {
    ...columns,
    ...Object.fromEntries(statuses.map(status => [`${status}_at`, now])),
    ...(closes && { closed_at: now, door_deadline_at: null }),
    status: moved.status,
  };

  const { version } = await tx.one<{ version: number }>(
    `with moved as (
       update orders o set version = version + 1,
         (${MOVABLE}) = (select ${MOVABLE} from jsonb_populate_record(o, $4))
       where id = $1 and status = $2 and driver_id is not distinct from $3
       returning id, version, driver_id
     ), recorded as (
       insert into order_history (order_id, at, move, status, actor, driver_id, note)
       select id, $5, $6, step.status, $7, coalesce(driver_id, $3), $8
       from moved left join unnest($9::text[]) with ordinality as step (status, place) on true
       order by place
     )
     select version from moved`,
    [order.id, order.status, order.driverId, change, now, move, actor, note, statuses],
  );

  if (closes) {
    await settleOrder(ctx, tx, order.id);
  }
  const { driverId: formerDriverId } = order;
  if (formerDriverId && formerDriverId !== moved.driverId) {
    tx.afterCommit(() =>
      ctx.events.publish([formerDriverId], 'order:gone', { orderId: order.id, version }),
    );
  }
  if (isOnOffer(order) || isOnOffer(moved)) {
    await publishOffer(ctx, tx, order, { isNew: !isOnOffer(order) });
  }
  return moved;
}
