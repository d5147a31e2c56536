import {
  filterMenu,
  isOrderable,
  MATCHES_PER_STORE,
  matchesStore,
  runSearch,
  type NearbyStore,
} from '@huacal/contract';
import { queryClient } from '../core/queries';
import { shelvesQuery } from './stores.service';

/** Searches the names and categories of `stores`, and those of their menus that are cached. */
export const searchCachedStores = (stores: NearbyStore[], query: string): NearbyStore[] =>
  runSearch(query, terms =>
    stores.flatMap(store => {
      const menu = queryClient.getQueryData(shelvesQuery(store.id).queryKey);
      const matches = filterMenu(menu?.sections ?? [], terms)
        .flatMap(section => section.products)
        .filter(isOrderable)
        .slice(0, MATCHES_PER_STORE);
      return matches.length > 0 || matchesStore(store, terms) ? { ...store, matches } : [];
    }),
  );
