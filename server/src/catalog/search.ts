import { matchesStore, runSearch, type NearbyStore } from '@huacal/contract';
import type { Sql } from '../core/database';
import { findProductIds, loadIndexes } from './searchIndex';

type Matches = NearbyStore['matches'];

async function readMatches(sql: Sql, productIds: string[]): Promise<Map<string, Matches>> {
  const rows = await sql.rows<{ storeId: string; matches: Matches }>(
    `select store_id, json_agg(
       json_build_object('id', id, 'name', name, 'priceCents', price_cents,
         'regularPriceCents', regular_price_cents, 'soldBy', sold_by)
       order by rank) as matches
     from unnest($1::uuid[]) with ordinality as matched (id, rank) join products using (id)
     group by store_id`,
    [productIds],
  );
  return new Map(rows.map(({ storeId, matches }) => [storeId, matches]));
}

/** The `stores` that match `query` by name, category or product, each with its best products. */
export async function searchStores(
  sql: Sql,
  stores: NearbyStore[],
  query: string,
): Promise<NearbyStore[]> {
  const indexes = await loadIndexes(
    sql,
    stores.map(({ id }) => id),
  );
  const results = runSearch(query, terms =>
    stores.flatMap(store => {
      const index = indexes.get(store.id);
      const productIds = index ? findProductIds(index, terms) : [];
      return productIds.length > 0 || matchesStore(store, terms) ? { store, productIds } : [];
    }),
  );
  const matches = await readMatches(
    sql,
    results.flatMap(({ productIds }) => productIds),
  );
  return results.map(({ store }) => ({ ...store, matches: matches.get(store.id) ?? [] }));
}
