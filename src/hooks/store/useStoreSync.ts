import type { User } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onServerEvent } from '../../services/core/connection';
import { clearStoreData } from '../../services/store/clearStoreData';
import { keepSendingEdits } from '../../services/store/edits.service';
import { ownMenuQuery, refreshOwnMenuSoon } from '../../services/store/menu.service';
import { ownStoreQuery, refreshOwnStore } from '../../services/store/store.service';

/**
 * Sends the owner's queued edits, and prefetches the store and its menu for offline use.
 * `store` is undefined until the account has loaded, and null if the account has no store.
 */
export function useStoreSync(store: User['store'] | undefined): void {
  const storeId = store?.id;
  const inBackground = { enabled: !!storeId, notifyOnChangeProps: [] };
  useQuery({ ...ownStoreQuery, ...inBackground });
  useQuery({ ...ownMenuQuery(storeId ?? ''), ...inBackground });

  useEffect(() => onServerEvent('store:changed', refreshOwnStore), []);
  useEffect(() => onServerEvent('menu:changed', refreshOwnMenuSoon), []);
  useEffect(() => (storeId ? keepSendingEdits(storeId) : undefined), [storeId]);
  useEffect(() => {
    if (store === null) {
      clearStoreData();
    }
  }, [store]);
}
