import { isOpenOrder, roles, statusesBeforePickup, type Order, type Role } from '@huacal/contract';
import type { Sql } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { serializeDates } from '../core/serializeDates';
import { STORE_MEMBER_IDS } from '../stores/members';
import { ORDER_ITEMS } from './items';
import {
  PROBLEM_COLUMNS,
  toProblemFields,
  type ProblemFields,
  type StoredProblems,
} from './problemVisibility';

export interface Parties {
  customerId: string;
  storeMemberIds: string[];
  driverId: string | null;
}

/** An order with nothing hidden. People get it through `toOrderResponse`. */
export type WholeOrder = Omit<Order, 'roles' | keyof ProblemFields> & StoredProblems & Parties;

export const getUserIdsInRole = (
  { customerId, storeMemberIds, driverId }: Parties,
  role: Role,
): string[] =>
  ({ customer: [customerId], store: storeMemberIds, driver: driverId ? [driverId] : [] })[role];

export const rolesOf = (order: Parties, userId: string): Role[] =>
  roles.filter(role => getUserIdsInRole(order, role).includes(userId));

export function toOrderResponse(whole: WholeOrder, userId: string): Order {
  const { storeMemberIds, addressSnapshot, ...order } = whole;
  const held = rolesOf({ ...order, storeMemberIds }, userId);
  if (held.length === 0) {
    throw new DomainError('not_found');
  }
  const seesAddress = held.includes('customer') || (held.includes('driver') && isOpenOrder(order));
  return {
    ...order,
    ...toProblemFields(whole, { userId, roles: held }),
    roles: held,
    driver: held.includes('customer')
      ? order.driver
      : order.driver && { ...order.driver, plate: null },
    addressSnapshot: seesAddress ? addressSnapshot : null,
    transfer: held.includes('driver') ? order.transfer : null,
  };
}

/** An SQL condition over `orders o`: a driver may still claim or release the order. */
export const IS_BEFORE_PICKUP = `o.status in ('${statusesBeforePickup.join("', '")}')`;

/** What an offer shows too. It needs orders as `o` and stores as `s`. */
export const OFFER_COLUMNS = `
  o.id, o.code, o.status, o.area, o.distance_meters, o.promised_at, o.payment_method,
  o.delivery_fee_cents, o.tip_cents, o.total_cents, o.driver_payout_cents, o.cash_pay_with_cents,
  o.cash_pay_with_cents - o.total_cents as change_cents,
  json_build_object(
    'id', s.id, 'name', o.store_name, 'category', s.category, 'logoUrl', s.logo_url,
    'addressText', o.store_address_text,
    'lat', case when o.closed_at is null then s.lat else o.store_lat end,
    'lng', case when o.closed_at is null then s.lng else o.store_lng end
  ) as store`;

// Each subquery runs only for a cancelled order.
const CANCELLATION_COLUMNS = `
  case o.status when 'cancelled' then (
    select json_build_object('status', r.status, 'feeCents', r.fee_cents)
    from order_returns r where r.order_id = o.id
  ) end as "return",
  case when o.food_bearer is not null then
    json_build_object('bearer', o.food_bearer, 'paidCents', o.food_paid_cents)
  end as food_decision,
  case o.status when 'cancelled' then (
    select count(*) > 0 from problems
    where order_id = o.id and kind = 'late_delivery' and settled_at is null
  ) else false end as is_delivery_under_review`;

const REFUND_COLUMNS = `
  o.refunded_cents - o.refund_owed_cents as refunded_cents, o.refund_owed_cents,
  case o.payment_status when 'captured' then (
    select coalesce(sum(amount_cents), 0) from refunds where order_id = o.id and state = 'pending'
  ) else 0 end as refund_pending_cents`;

/** An SQL condition over `orders o`. Its subquery runs only while a door timer does. */
export const IS_DOOR_ANSWERED = `
  case when o.door_deadline_at is not null then (
    select move = 'answerDoor' from order_history
    where order_id = o.id and move in ('reportNobody', 'answerDoor') order by id desc limit 1
  ) is true else false end`;

export const WHOLE_ORDERS = `
  select ${OFFER_COLUMNS},
    o.version, o.customer_id, o.store_id, o.driver_id, o.address_snapshot,
    ${STORE_MEMBER_IDS} as store_member_ids,
    o.payment_status, o.subtotal_cents, o.commission_basis_points, o.commission_cents,
    o.subtotal_cents - o.commission_cents as store_net_cents, o.cash_collected_cents,
    o.prep_minutes, o.answer_by, o.eta_at, o.door_deadline_at,
    o.is_eta_earliest, o.eta_at_accept, o.pickup_rank, o.dropoff_rank,
    o.created_at, o.created_at as placed_at, o.accepted_at, o.preparing_at, o.ready_at,
    o.claimed_at, o.picked_up_at, o.delivered_at, o.rejected_at, o.cancelled_at,
    o.reject_reason, o.cancel_cause, o.cancel_reason, o.door_report_count, ${CANCELLATION_COLUMNS},
    o.release_cause, o.fulfillment, s.allows_pickup as store_allows_pickup, o.collect_by,
    o.pickup_payment, o.is_new_customer, ${IS_DOOR_ANSWERED} as is_door_answered,
    case when o.transfer_point is not null then o.transfer_point || (
      select jsonb_build_object('driverName', name) from users where id = o.transfer_driver_id
    ) end as transfer,
    (select json_build_object('name', name) from users where id = o.customer_id) as customer,
    (select json_build_object('name', u.name, 'vehicle', d.vehicle, 'plate', (
       select plate from identities
       where user_id = d.user_id and o.closed_at is null and d.vehicle <> 'bike'))
     from drivers d join users u on u.id = d.user_id where d.user_id = o.driver_id) as driver,
    ${ORDER_ITEMS} as items,
    o.awaits_replacement and o.closed_at is null as awaits_replacement, o.withdrawal_deadline_at,
    (select json_build_object('stars', stars, 'comment', comment)
     from ratings where order_id = o.id) as rating,
    ${REFUND_COLUMNS}, ${PROBLEM_COLUMNS}
  from orders o join stores s on s.id = o.store_id`;

export const readOrder = async (sql: Sql, orderId: string): Promise<WholeOrder> =>
  serializeDates(
    requireFound(await sql.row<WholeOrder>(`${WHOLE_ORDERS} where o.id = $1`, [orderId])),
  );
