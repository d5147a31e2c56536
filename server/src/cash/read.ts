import { limits, type Handover } from '@huacal/contract';
import type { Sql } from '../core/database';
import type { Caller } from '../core/module';
import { serializeDates } from '../core/serializeDates';

export const PARTY_NAME_COLUMNS = `h.driver_id, (select name from users where id = h.driver_id) as driver_name,
  h.store_id, (select name from stores where id = h.store_id) as store_name`;

// A driver's cash for a store is one pool, so any later handover may hold a disputed one's cash.
const IS_SUPERSEDED = `h.status = 'disputed' and exists (
  select from handovers later
  where (later.driver_id, later.store_id) = (h.driver_id, h.store_id)
    and later.created_at >= h.created_at and later.id <> h.id
    and (later.status in ('pending', 'disputed')
      or (select true from ledger_entries where source_id = later.id)))`;

/** For a query that calls the table `h`. */
export const HANDOVER_COLUMNS = `h.id, ${PARTY_NAME_COLUMNS}, h.amount_cents, h.status, h.note,
  h.recorded_by, h.received_by, h.ruling, h.created_at, h.answered_at,
  ${IS_SUPERSEDED} as is_superseded,
  case when h.status in ('confirmed', 'settled') then (
    select coalesce(sum(cents), 0) from ledger_lines
    where entry_id = (select id from ledger_entries where source_id = h.id)
      and account = 'cash_with_driver'
  ) end as received_cents,
  (select u.name from users u join stores s on s.id = h.store_id and s.owner_id <> u.id
   where u.id = h.answered_by) as staff_name`;

/** `clauses` is the SQL that follows `from handovers h`. */
async function selectHandovers(sql: Sql, clauses: string, values: unknown[]): Promise<Handover[]> {
  const rows = await sql.rows<Handover>(
    `select ${HANDOVER_COLUMNS} from handovers h ${clauses}`,
    values,
  );
  return rows.map(row => serializeDates(row));
}

export const findHandover = async (sql: Sql, id: string): Promise<Handover | undefined> =>
  (await selectHandovers(sql, 'where id = $1', [id]))[0];

/** The pending handovers of a driver or store, then the disputed ones, oldest first. */
export const readOpenHandovers = (sql: Sql, holder: 'driver' | 'store', id: string) =>
  selectHandovers(
    sql,
    `where h.${holder}_id = $1 and status in ('pending', 'disputed')
     order by status = 'disputed', created_at`,
    [id],
  );

export async function listHandovers(sql: Sql, { userId, storeId }: Caller, cursor?: string) {
  const rows = await selectHandovers(
    sql,
    `where h.${storeId ? 'store' : 'driver'}_id = $1 and (created_at, id) < (
       coalesce((select created_at from handovers where id = $2), 'infinity'),
       coalesce($2, 'ffffffff-ffff-ffff-ffff-ffffffffffff'))
     order by created_at desc, id desc limit $3`,
    [storeId ?? userId, cursor, limits.pageSize + 1],
  );
  const items = rows.slice(0, limits.pageSize);
  return { items, nextCursor: rows.length > items.length ? items.at(-1)?.id : undefined };
}

/** For the operator. */
export const listOpenHandovers = (sql: Sql) =>
  sql.rows<object>(
    `select id, driver_name, store_name, amount_cents, status, is_superseded, note, created_at
     from (select ${HANDOVER_COLUMNS} from handovers h) named
     where status in ('pending', 'disputed') order by created_at`,
  );
