import type { Handover } from '@huacal/contract';
import type { Sql } from '../core/database';

export const PARTY_NAME_COLUMNS = `h.driver_id, (select name from users where id = h.driver_id) as driver_name,
  h.store_id, (select name from stores where id = h.store_id) as store_name`;

/** For a query that calls the table `h`. */
export const HANDOVER_COLUMNS = `h.id, ${PARTY_NAME_COLUMNS}, h.amount_cents, h.status, h.note, h.created_at,
  (select u.name from users u join stores s on s.id = h.store_id and s.owner_id <> u.id
   where u.id = h.answered_by) as staff_name`;

export type HandoverRow = Omit<Handover, 'createdAt'> & { createdAt: Date };

export const asHandover = (row: HandoverRow): Handover => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** The pending handovers of a driver or store, then the disputed ones, oldest first. */
export async function readOpenHandovers(sql: Sql, holder: 'driver' | 'store', id: string) {
  const rows = await sql.rows<HandoverRow>(
    `select ${HANDOVER_COLUMNS} from handovers h
     where h.${holder}_id = $1 and status in ('pending', 'disputed')
     order by status = 'disputed', created_at`,
    [id],
  );
  return rows.map(asHandover);
}
