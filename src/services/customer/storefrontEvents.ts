import { computeDeliveryFee, type NearbyStore, type ServerEvents } from '@huacal/contract';
import { AppState } from 'react-native';
import { useRole } from '../../state/role';
import { onConnected, onServerEvent, sendToServer } from '../core/connection';
import { isInForeground } from '../core/foreground';
import { queryClient } from '../core/queries';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import { invalidateStore, shelvesQuery } from './stores.service';

/** A menu can be large, so a run of edits costs an open Store screen one download per interval. */
const MENU_REFETCH_INTERVAL_MS = 15_000;

async function restartQueries(queryKey: string[]): Promise<void> {
  // Invalidating alone would let a first fetch finish with terms from before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const invalidateQuote = (storeId: string) => restartQueries(['quote', storeId]);

function invalidateFees(): void {
  for (const key of ['nearbyStores', 'storeSearch', 'storefront', 'quote']) {
    void restartQueries([key]);
  }
}

function updateStoreLists(update: (stores: NearbyStore[]) => NearbyStore[]): void {
  for (const key of ['nearbyStores', 'storeSearch']) {
    queryClient.setQueriesData<NearbyStore[]>({ queryKey: [key] }, list => list && update(list));
  }
}

/** Lists are patched in place. Only a phone with this store or its cart open makes a request. */
function applyTerms({ townFeeTerms, ...terms }: ServerEvents['storefront:changed']): void {
  const { id } = terms;
  const withTerms = (store: NearbyStore) => ({
    ...store,
    ...terms,
    deliveryFeeCents: computeDeliveryFee(terms, townFeeTerms, store.distanceMeters),
  });
  updateStoreLists(list => list.map(store => (store.id === id ? withTerms(store) : store)));
  void queryClient.invalidateQueries({ queryKey: ['storefront', id] });
  void invalidateQuote(id);
}

function removeStore({ id }: { id: string }): void {
  updateStoreLists(list => list.filter(store => store.id !== id));
  void invalidateStore(id);
  void invalidateQuote(id);
}

function startMenuRefetching(): () => void {
  let cancelRefetch: CancelTask | undefined;
  let lastRefetchAt = 0;

  const unsubscribe = onServerEvent('storefront:menuChanged', ({ id }) => {
    const { queryKey } = shelvesQuery(id);
    void invalidateQuote(id);
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    if (queryClient.getQueryCache().find({ queryKey, type: 'active' })) {
      const delayMs = Math.max(lastRefetchAt + MENU_REFETCH_INTERVAL_MS - Date.now(), 0);
      cancelRefetch?.();
      cancelRefetch = scheduleTask(() => {
        lastRefetchAt = Date.now();
        void queryClient.invalidateQueries({ queryKey });
      }, delayMs);
    }
  });

  return () => {
    unsubscribe();
    cancelRefetch?.();
  };
}

const isBrowsing = () => isInForeground() && useRole.getState().active === 'customer';

const sendSubscription = () => sendToServer('storefront:subscribe', { isSubscribed: isBrowsing() });

/** Keeps the customer's screens current while they are in front. Returns its cleanup. */
export function startStorefrontSync(): () => void {
  const appState = AppState.addEventListener('change', sendSubscription);
  const cleanups = [
    () => appState.remove(),
    onConnected(() => isBrowsing() && sendSubscription()),
    useRole.subscribe(({ active }, previous) => {
      if (active !== previous.active) {
        sendSubscription();
        // No event arrives in another role.
        void queryClient.invalidateQueries({ queryKey: ['storefront'] });
        void queryClient.invalidateQueries({ queryKey: ['shelves'] });
      }
    }),
    onServerEvent('storefront:changed', applyTerms),
    onServerEvent('storefront:feesChanged', invalidateFees),
    onServerEvent('storefront:unlisted', removeStore),
    startMenuRefetching(),
  ];
  sendSubscription();
  return () => cleanups.forEach(cleanup => cleanup());
}
