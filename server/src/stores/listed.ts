import type { Sql } from '../core/database';
import { STORE_COLUMNS, type StoreRow } from './read';
import { buildSurchargeColumn, type SurchargeColumn } from './surcharge';

const lastRead = new WeakMap<Sql, { stamp: string; stores: readonly StoreRow[] }>();

/**
 * Every approved store that has a product. A row's `xmin` changes with each write to it or to its
 * menu, so the rows are fetched and parsed again exactly when one has changed, on whichever server.
 * The surcharge at `now` comes with them, which saves Home a round trip.
 */
export async function listedStores(
  sql: Sql,
  now: Date,
): Promise<SurchargeColumn & { stores: readonly StoreRow[] }> {
  const known = lastRead.get(sql);
  // One statement, so that the stamp and the rows come from the same moment.
  const rows = await sql.rows<StoreRow & SurchargeColumn & { stamp: string }>(
    `with present as (
       select md5(coalesce(string_agg(id || xmin::text, '' order by id), '')) as stamp
       from stores where approved
     )
     select stamp, ${buildSurchargeColumn('$2')}, ${STORE_COLUMNS}
     from present left join stores on approved and stamp is distinct from $1
       and exists (select from products where store_id = stores.id and not archived)`,
    [known?.stamp, now],
  );
  const { stamp, surchargeCents } = rows[0]!;
  if (known?.stamp === stamp) {
    return { stores: known.stores, surchargeCents };
  }
  const stores = rows.filter(row => row.id);
  lastRead.set(sql, { stamp, stores });
  return { stores, surchargeCents };
}
