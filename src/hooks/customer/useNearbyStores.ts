import { foldText, openingsAt, type StoreCategory } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchCachedStores } from '../../services/customer/offlineSearch';
import {
  nearbyStoresQuery,
  storeSearchQuery,
  type Origin,
} from '../../services/customer/stores.service';
import { useIsOnline } from '../../state/link';
import { useNow } from '../shared/useNow';
import { useSettledText } from '../shared/useSettledText';
import { useTown } from '../shared/useTown';

/** Open stores by distance, then closed ones. With no signal, search reads only the cache. */
export function useNearbyStores(
  origin: Origin,
  category: StoreCategory | undefined,
  typed: string,
) {
  const { timeZone } = useTown();
  const now = useNow(30_000);
  const sought = useSettledText(foldText(typed));
  const asksServer = useIsOnline() && sought !== '';
  const nearby = useQuery({ ...nearbyStoresQuery(origin), subscribed: useIsFocused() });
  const found = useQuery(storeSearchQuery(origin, asksServer ? sought : ''));
  const { data: stores, error, isFetching, refetch } = asksServer ? found : nearby;

  const data = useMemo(() => {
    // A cached list may be hours old, so the opening state is recomputed from `store.hours`.
    // An unchanged store keeps its identity, so its memoized card does not render again.
    const openingOf = openingsAt(now, timeZone);
    const searchesCache = stores && sought !== '' && !asksServer;
    return (searchesCache ? searchCachedStores(stores, sought) : stores)
      ?.filter(store => !category || store.category === category)
      .map(store => replaceEqualDeep(store, { ...store, ...openingOf(store) }))
      .sort(
        (one, other) =>
          Number(other.openNow) - Number(one.openNow) || one.distanceMeters - other.distanceMeters,
      );
  }, [stores, category, asksServer, sought, now, timeZone]);

  // A background refetch leaves the result's identity unchanged, so the list does not render.
  const isFetchingFirstResult = isFetching && data === undefined;
  const hasOriginPoint = origin.point !== undefined;
  return useMemo(
    () => ({
      data,
      error,
      isFetching: isFetchingFirstResult,
      refetch: () => hasOriginPoint && refetch(),
    }),
    [data, error, isFetchingFirstResult, hasOriginPoint, refetch],
  );
}
