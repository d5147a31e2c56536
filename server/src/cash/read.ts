import type { Handover } from '@huacal/contract';

export const PARTY_NAME_COLUMNS = `h.driver_id, (select name from users where id = h.driver_id) as driver_name,
  h.store_id, (select name from stores where id = h.store_id) as store_name`;

/** For a query that calls the table `h`. */
export const HANDOVER_COLUMNS = `h.id, ${PARTY_NAME_COLUMNS}, h.amount_cents, h.status, h.note, h.created_at`;

export type HandoverRow = Omit<Handover, 'createdAt'> & { createdAt: Date };

export const asHandover = (row: HandoverRow): Handover => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
