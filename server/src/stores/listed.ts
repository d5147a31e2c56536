import type { Sql } from '../core/database';
import { STORE_COLUMNS, type StoreRow } from './read';

const lastRead = new WeakMap<Sql, { stamp: string; stores: readonly StoreRow[] }>();

/**
 * Every approved store that has a product. A row's `xmin` changes with each write to it or to its
 * menu, so the rows are fetched and parsed again exactly when one has changed, on whichever server.
 */
export async function listedStores(sql: Sql): Promise<readonly StoreRow[]> {
  const known = lastRead.get(sql);
  // One statement, so that the stamp and the rows come from the same moment.
  const rows = await sql.rows<StoreRow & { stamp: string }>(
    `with present as (
       select md5(coalesce(string_agg(id || xmin::text, '' order by id), '')) as stamp
       from stores where approved
     )
     select stamp, ${STORE_COLUMNS}
     from present left join stores on approved and stamp is distinct from $1
       and exists (select from products where store_id = stores.id and not archived)`,
    [known?.stamp],
  );
  const stamp = rows[0]?.stamp ?? '';
  if (known?.stamp === stamp) {
    return known.stores;
  }
  const stores = rows.filter(row => row.id);
  lastRead.set(sql, { stamp, stores });
  return stores;
}
