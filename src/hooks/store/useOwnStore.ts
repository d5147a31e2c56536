import type { OwnStore } from '@huacal/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ownStoreQuery, updateStore, type StoreChanges } from '../../services/store/store.service';
import { runWithBackgroundNeed } from '../../state/background';
import { serverNow } from '../../state/link';
import { useMe } from '../account/useMe';

const SHORTEST_WAIT_MS = 5_000;

/** The store opens and closes by its hours, and no event says so. */
function untilItOpensOrCloses(store?: OwnStore): number | false {
  const next = store?.closesAt ?? store?.opensAt;
  return next ? Math.max(Date.parse(next) - serverNow(), SHORTEST_WAIT_MS) : false;
}

export function useOwnStore() {
  return useQuery({
    ...ownStoreQuery,
    enabled: useOwnStoreId() !== '',
    refetchInterval: ({ state }) => untilItOpensOrCloses(state.data),
  });
}

/** The store that the user owns or works at, or else an empty string. */
export function useOwnStoreId(): string {
  const { store, workplace } = useMe();
  return (store ?? workplace)?.id ?? '';
}

export function useStoreSwitch() {
  const storeId = useOwnStoreId();
  return useMutation({
    mutationFn: (change: Pick<StoreChanges, 'isOpen' | 'paused'>) => {
      const saveChange = () => updateStore(storeId, change);
      return change.isOpen ? runWithBackgroundNeed('openingStore', saveChange) : saveChange();
    },
  });
}
