import { limits, returnStatusesAwaiting, type ParsedRequestOf, type Role } from '@huacal/contract';
import type { Sql } from '../core/database';
import type { Caller } from '../core/module';
import { serializeDates } from '../core/serializeDates';
import { toOrderResponse, WHOLE_ORDERS, type WholeOrder } from './read';

const OPEN_PAGE_SIZE = 500;
/** A page ends once it has this many lines and options, about 2 MB. One order can have 2,400. */
const MAX_PAGE_ENTRIES = 5000;
const STATE_CONDITIONS = {
  open: 'closed_at is null',
  active: 'closed_at is null',
  past: 'closed_at is not null',
  any: 'true',
};
const ROLE_CONDITIONS = ['customer_id = $1', 'store_id = $2', 'driver_id = $3'];

const IS_BEFORE_CURSOR = `(created_at, id) < (
  coalesce((select created_at from orders where id = $4), 'infinity'),
  coalesce($4, 'ffffffff-ffff-ffff-ffff-ffffffffffff'))`;

const selectReturns = (role: Role, roleCondition: string) => `
  select id, created_at from orders
  where ${IS_BEFORE_CURSOR} and id = any (array(
    select order_id from order_returns
    where is_open and ${roleCondition} and status in ('${returnStatusesAwaiting[role].join("', '")}')))`;
const AWAITED_RETURNS = [
  selectReturns('store', 'store_id = $2'),
  selectReturns('driver', 'driver_id = $3'),
];

// One ordered index scan per role: an OR across the three would sort all of a store's orders.
// $5 is one more than the page size.
function buildPageQuery(state: keyof typeof STATE_CONDITIONS): string {
  const selectNewest = (roleCondition: string) => `(
    select id, created_at from orders
    where ${roleCondition} and ${STATE_CONDITIONS[state]} and ${IS_BEFORE_CURSOR}
    order by created_at desc, id desc limit $5
  )`;
  const sources = ROLE_CONDITIONS.map(selectNewest).concat(
    state === 'active' ? AWAITED_RETURNS : [],
  );
  return `
    with candidates as (
      select id, created_at,
        (select sum(1 + jsonb_array_length(options)) from order_items where order_id = own.id)
          as entry_count
      from (${sources.join(' union ')}) own
      order by created_at desc, id desc limit $5
    ), numbered as (
      select id, row_number() over newest_first,
        sum(entry_count) over newest_first - entry_count as preceding_entry_count
      from candidates window newest_first as (order by created_at desc, id desc)
    )
    select *, (select count(*) from candidates) as candidate_count
    from (${WHOLE_ORDERS} where o.id = any (array(
      select id from numbered
      where row_number < $5 and coalesce(preceding_entry_count, 0) < ${MAX_PAGE_ENTRIES}
    ))) page
    order by created_at desc, id desc`;
}

export async function listOrders(
  sql: Sql,
  { userId, storeId }: Caller,
  query: ParsedRequestOf<'listOrders'>['query'],
) {
  const toResponse = (row: WholeOrder) => toOrderResponse(serializeDates(row), userId);
  if (query.idempotencyKey) {
    const placed = await sql.rows<WholeOrder>(
      `${WHOLE_ORDERS} where o.customer_id = $1 and o.idempotency_key = $2`,
      [userId, query.idempotencyKey],
    );
    return { items: placed.map(toResponse) };
  }
  const pageSize =
    query.state === 'open' || query.state === 'active' ? OPEN_PAGE_SIZE : limits.pageSize;
  const includesRole = (role: Role) => query.role === undefined || query.role === role;
  const rows = await sql.rows<WholeOrder & { candidateCount: number }>(
    buildPageQuery(query.state ?? 'any'),
    [
      includesRole('customer') ? userId : null,
      includesRole('store') ? storeId : null,
      includesRole('driver') ? userId : null,
      query.cursor,
      pageSize + 1,
    ],
  );
  const hasNextPage = rows.length < (rows[0]?.candidateCount ?? 0);
  const items = rows.map(({ candidateCount: _candidateCount, ...row }) => toResponse(row));
  return { items, nextCursor: hasNextPage ? items.at(-1)?.id : undefined };
}
