import {
  isOpenOrder,
  limits,
  roles,
  type Order,
  type ParsedRequestOf,
  type Role,
} from '@huacal/contract';
import type { Sql } from '../core/database';
import { found, Refusal } from '../core/refusal';
import type { Caller } from '../core/subject';

export interface Parties {
  customerId: string;
  ownerId: string;
  driverId: string | null;
}

/** An order with nothing hidden. People get it through `seenBy`. */
export type WholeOrder = Omit<Order, 'roles'> & Parties;

export const personIn = (order: Parties, role: Role): string | null =>
  ({ customer: order.customerId, store: order.ownerId, driver: order.driverId })[role];

export const rolesOf = (order: Parties, userId: string): Role[] =>
  roles.filter(role => personIn(order, role) === userId);

export function seenBy(whole: WholeOrder, userId: string): Order {
  const { ownerId, addressSnapshot, ...order } = whole;
  const held = rolesOf({ ...order, ownerId }, userId);
  if (held.length === 0) {
    throw new Refusal('not_found');
  }
  const seesAddress = held.includes('customer') || (held.includes('driver') && isOpenOrder(order));
  return { ...order, roles: held, addressSnapshot: seesAddress ? addressSnapshot : null };
}

/** The contract's times are text. */
export function withTextTimes<Row extends object>(row: Row): Row {
  const fields = row as Record<string, unknown>;
  for (const [key, value] of Object.entries(fields)) {
    if (value instanceof Date) {
      fields[key] = value.toISOString();
    }
  }
  return row;
}

/** What an offer shows too. It needs orders as `o` and stores as `s`. */
export const OFFER_COLUMNS = `
  o.id, o.code, o.status, o.area, o.distance_meters, o.promised_at, o.payment_method,
  o.delivery_fee_cents, o.tip_cents, o.total_cents, o.driver_payout_cents, o.cash_pay_with_cents,
  o.cash_pay_with_cents - o.total_cents as change_cents,
  json_build_object(
    'id', s.id, 'name', s.name, 'category', s.category, 'logoUrl', s.logo_url,
    'addressText', s.address_text, 'lat', s.lat, 'lng', s.lng
  ) as store`;

const WHOLE_ORDERS = `
  select ${OFFER_COLUMNS},
    o.version, o.customer_id, o.store_id, o.driver_id, s.owner_id, o.address_snapshot,
    o.payment_status, o.subtotal_cents, o.commission_basis_points, o.commission_cents,
    o.subtotal_cents - o.commission_cents as store_net_cents, o.cash_collected_cents,
    o.prep_minutes, o.answer_by, o.eta_at, o.door_deadline_at,
    o.created_at, o.created_at as placed_at, o.accepted_at, o.preparing_at, o.ready_at,
    o.claimed_at, o.picked_up_at, o.delivered_at, o.rejected_at, o.cancelled_at,
    o.reject_reason, o.cancel_cause, o.cancel_reason,
    (select json_build_object('name', name) from users where id = o.customer_id) as customer,
    (select json_build_object('name', u.name, 'vehicle', d.vehicle)
     from drivers d join users u on u.id = d.user_id where d.user_id = o.driver_id) as driver,
    (select json_agg(json_build_object(
       'id', id, 'orderId', order_id, 'productId', product_id, 'nameSnapshot', name_snapshot,
       'unitPriceCents', unit_price_cents, 'qty', qty, 'note', note, 'options', options
     ) order by position) from order_items where order_id = o.id) as items,
    (select json_build_object('stars', stars, 'comment', comment)
     from ratings where order_id = o.id) as rating,
    (select count(*) > 0 from problems where order_id = o.id and settled_at is null)
      as has_open_problem
  from orders o join stores s on s.id = o.store_id`;

export const readOrder = async (sql: Sql, orderId: string): Promise<WholeOrder> =>
  withTextTimes(found(await sql.row<WholeOrder>(`${WHOLE_ORDERS} where o.id = $1`, [orderId])));

const OPEN_PAGE_SIZE = 500;
const STATES = { open: 'closed_at is null', past: 'closed_at is not null', any: 'true' };

// One ordered index scan for each role: an OR across the three would sort a store's whole past.
function pageStatement(state: keyof typeof STATES): string {
  const newest = (party: string) => `(
    select id, created_at from orders
    where ${party} and ${STATES[state]} and (created_at, id) < (
      coalesce((select created_at from orders where id = $4), 'infinity'),
      coalesce($4, 'ffffffff-ffff-ffff-ffff-ffffffffffff')
    )
    order by created_at desc, id desc limit $5
  )`;
  return `${WHOLE_ORDERS}
    where o.id = any (array(
      select id from (
        ${['customer_id = $1', 'store_id = $2', 'driver_id = $3'].map(newest).join(' union ')}
      ) own order by created_at desc, id desc limit $5
    ))
    order by o.created_at desc, o.id desc`;
}

export async function listOrders(
  sql: Sql,
  { userId, storeId }: Caller,
  { role, state, cursor, idempotencyKey }: ParsedRequestOf<'listOrders'>['query'],
) {
  const view = (row: WholeOrder) => seenBy(withTextTimes(row), userId);
  if (idempotencyKey) {
    const placed = await sql.rows<WholeOrder>(
      `${WHOLE_ORDERS} where o.customer_id = $1 and o.idempotency_key = $2`,
      [userId, idempotencyKey],
    );
    return { items: placed.map(view) };
  }
  const size = state === 'open' ? OPEN_PAGE_SIZE : limits.pageSize;
  const as = (wanted: Role, id: string | null) => ((role ?? wanted) === wanted ? id : null);
  const rows = await sql.rows<WholeOrder>(pageStatement(state ?? 'any'), [
    as('customer', userId),
    as('store', storeId),
    as('driver', userId),
    cursor,
    size + 1,
  ]);
  const items = rows.slice(0, size).map(view);
  return { items, nextCursor: rows.length > size ? items.at(-1)?.id : undefined };
}
