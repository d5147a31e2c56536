import {
  canMove,
  isOpenOrder,
  orderMoves,
  type AddressSnapshot,
  type CancelCause,
  type OrderActor,
  type OrderMove,
  type OrderStatus,
  type PaymentMethod,
  type Point,
} from '@huacal/contract';
import type { Context, DeskContext } from '../core/context';
import type { Transaction } from '../core/database';
import { found, Refusal } from '../core/refusal';
import { settleOrder } from '../money/settle';
import { announceOffer } from './offers';
import type { Parties } from './read';

/** What the rules need of an order, which nobody else can change until the transaction ends. */
export interface LockedOrder extends Parties {
  id: string;
  code: string;
  status: OrderStatus;
  storeId: string;
  store: Point;
  addressSnapshot: AddressSnapshot | null;
  distanceMeters: number;
  rideSeconds: number | null;
  paymentMethod: PaymentMethod;
  subtotalCents: number;
  totalCents: number;
  driverPayoutCents: number;
  prepMinutes: number | null;
  answerBy: Date;
  promisedAt: Date | null;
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
    `select o.id, o.code, o.status, o.customer_id, o.store_id, o.driver_id, s.owner_id,
       json_build_object('lat', s.lat, 'lng', s.lng) as store, o.address_snapshot,
       o.distance_meters, o.ride_seconds, o.payment_method, o.subtotal_cents, o.total_cents,
       o.driver_payout_cents, o.prep_minutes, o.answer_by, o.promised_at, o.door_deadline_at,
       o.accepted_at, o.ready_at, o.picked_up_at
     from orders o join stores s on s.id = o.store_id
     where ${condition}
     limit 1 for no key update of o ${skipLocked ? 'skip locked' : ''}`,
    values,
  );

export const lockOrder = async (tx: Transaction, orderId: string): Promise<LockedOrder> =>
  found(await lockOrderWhere(tx, { condition: 'o.id = $1', values: [orderId] }));

/** One order, locked in one transaction. */
export interface Turn<Ctx extends DeskContext = Context> {
  ctx: Ctx;
  tx: Transaction;
  order: LockedOrder;
}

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

function whyNot(order: LockedOrder, move: OrderMove): Refusal {
  if (order.status === 'cancelled') {
    return new Refusal('order_cancelled');
  }
  if (move === 'claim' && order.driverId) {
    return new Refusal('order_taken');
  }
  if (move === 'cancel' && order.acceptedAt) {
    return new Refusal('too_late_to_cancel');
  }
  if (move === 'pickup' && !order.readyAt) {
    return new Refusal('not_ready_yet');
  }
  return new Refusal('order_moved_on', { status: order.status });
}

export function requireMove(order: LockedOrder, actor: OrderActor, move: OrderMove): void {
  if (!canMove(order, actor, move)) {
    throw whyNot(order, move);
  }
}

const isOnOffer = (order: LockedOrder) => canMove(order, 'driver', 'claim');

/**
 * The only writer of an order's status and driver. It records the move, settles the money of an
 * order that closes, and tells drivers when their offers change. The caller announces the order.
 */
export async function applyMove(
  { ctx, tx, order }: Turn<DeskContext>,
  actor: OrderActor,
  move: OrderMove,
  { note, ...columns }: Columns & { note?: string } = {},
): Promise<LockedOrder> {
  requireMove(order, actor, move);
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
      ctx.live.send([formerDriverId], 'order:gone', { orderId: order.id, version }),
    );
  }
  if (isOnOffer(order) || isOnOffer(moved)) {
    await announceOffer(ctx, tx, order, { isNew: !isOnOffer(order) });
  }
  return moved;
}
