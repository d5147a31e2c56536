import { generateSearchAttempts, matchesStore, type NearbyStore } from '@huacal/contract';
import type { Sql } from '../core/database';
import { forEachInSlices } from '../core/timeSlices';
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

async function findStores(sql: Sql, stores: NearbyStore[], query: string) {
  const indexes = await loadIndexes(
    sql,
    stores.map(({ id }) => id),
  );
  const results: { store: NearbyStore; productIds: string[] }[] = [];
  for (const terms of generateSearchAttempts(query)) {
    // A menu's size is limited, but the number of menus is not.
    await forEachInSlices(stores, store => {
      const index = indexes.get(store.id);
      const productIds = index ? findProductIds(index, terms) : [];
      if (productIds.length > 0 || matchesStore(store, terms)) {
        results.push({ store, productIds });
      }
    });
    if (results.length > 0) {
      break;
    }
  }
  return results;
}

/** The `stores` that match `query` by name, category or product, each with its best products. */
export async function searchStores(
  sql: Sql,
  stores: NearbyStore[],
  query: string,
): Promise<NearbyStore[]> {
  const results = await findStores(sql, stores, query);
  const matches = await readMatches(
    sql,
    results.flatMap(({ productIds }) => productIds),
  );
  return results.map(({ store }) => ({ ...store, matches: matches.get(store.id) ?? [] }));
}
