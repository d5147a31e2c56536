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
  // One statement, so that the stamp and the rows come from the same moment. `offset 0` keeps
  // the subquery from being flattened, so that an unchanged stamp skips it and reads no product.
  const rows = await sql.rows<StoreRow & SurchargeColumn & { stamp: string }>(
    `with present as (
       select md5(coalesce(string_agg(id || xmin::text, '' order by id), '')) as stamp
       from stores where approved
     )
     select stamp, ${buildSurchargeColumn('$2')}, listed.*
     from present left join lateral (
       select ${STORE_COLUMNS} from stores
       where stamp is distinct from $1 and approved
         and (select true from products where store_id = stores.id and not archived limit 1)
       offset 0
     ) listed on true`,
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
