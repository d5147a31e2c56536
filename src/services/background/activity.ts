import { useBackgroundNeeds } from '../../state/background';
import { meQuery } from '../auth/account.service';
import { queryClient } from '../core/queries';
import { driverQuery } from '../driver/driver.service';
import { ownStoreQuery } from '../store/store.service';
import { cachedOpenOrders } from '../orders/orderCache';

export type Activity = 'delivering' | 'online' | 'store' | 'order' | 'testOrder';

export const getCachedUser = () => queryClient.getQueryData(meQuery.queryKey);

export const getCachedStore = () => queryClient.getQueryData(ownStoreQuery.queryKey);

export const isApprovedDriver = (): boolean => getCachedUser()?.driver?.approval === 'approved';

/** The store that the user owns or works at: null with none, and undefined until the user loads. */
export function getOwnStoreId() {
  const user = getCachedUser();
  return user && ((user.store ?? user.workplace)?.id ?? null);
}

export const isStoreMember = (): boolean => Boolean(getOwnStoreId());

/** The user's highest-priority activity across all of their roles, or null when idle. */
export function getActivity(): Activity | null {
  const orders = cachedOpenOrders();
  if (orders.some(order => order.roles.includes('driver'))) {
    return 'delivering';
  }
  if (isApprovedDriver() && queryClient.getQueryData(driverQuery.queryKey)?.online) {
    return 'online';
  }
  // `isOpen` and not the opening hours: a suspended app cannot wake itself at opening time.
  const store = getCachedStore();
  if (store?.approved && store.isOpen) {
    return 'store';
  }
  return orders.length > 0 ? 'order' : null;
}

/** Like `getActivity`, but includes what the user has started and the server has not confirmed. */
export function getExpectedActivity(): Activity | null {
  const { goingOnline, openingStore, testOrder } = useBackgroundNeeds.getState();
  if (goingOnline) {
    return 'online';
  }
  if (openingStore) {
    return 'store';
  }
  return getActivity() ?? (testOrder ? 'testOrder' : null);
}
