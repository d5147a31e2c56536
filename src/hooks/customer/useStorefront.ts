import { openingOf } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  nearbyStoresQuery,
  shelvesQuery,
  storefrontQuery,
} from '../../services/customer/stores.service';
import { useNow } from '../shared/useNow';
import { useOrigin } from './useOrigin';
import { useTown } from '../shared/useTown';

/** Coming back from the Cart within this time downloads nothing, unless a change is known. */
const STALE_MS = 60_000;

/** A store and its menu, as a customer sees them. Home's card stands in until the store loads. */
export function useStorefront(storeId: string) {
  const client = useQueryClient();
  const { timeZone } = useTown();
  const { origin } = useOrigin();
  const now = useNow(30_000);
  const whileFocused = { subscribed: useIsFocused(), staleTime: STALE_MS };
  const menuQuery = useQuery({ ...shelvesQuery(storeId), ...whileFocused });
  const {
    data: loaded,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...storefrontQuery(storeId, origin.point),
    ...whileFocused,
    initialDataUpdatedAt: 0,
    initialData: () =>
      client.getQueryData(nearbyStoresQuery(origin).queryKey)?.find(({ id }) => id === storeId),
  });
  const data = useMemo(
    () => loaded && replaceEqualDeep(loaded, { ...loaded, ...openingOf(loaded, now, timeZone) }),
    [loaded, now, timeZone],
  );

  // `menu` and `refresh` keep their identities, so that the memoized list does not render.
  const { data: menuData, error: menuError, isLoading, refetch: refetchMenu } = menuQuery;
  const menu = useMemo(
    () => ({ data: menuData, error: menuError, isFetching: isLoading, refetch: refetchMenu }),
    [menuData, menuError, isLoading, refetchMenu],
  );
  const refresh = useCallback(
    () => Promise.all([refetch(), refetchMenu()]),
    [refetch, refetchMenu],
  );

  return {
    store: { data, error, isFetching, refetch },
    menu,
    isOutOfReach: origin.point !== undefined && loaded?.etaMinutes === null,
    refresh,
  };
}
