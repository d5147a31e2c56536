import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onServerEvent } from '../services/core/connection';
import { keepSendingEdits } from '../services/merchant/edits.service';
import { ownMenuQuery, refreshOwnMenuSoon } from '../services/merchant/menu.service';
import { ownStoreQuery, refreshOwnStore } from '../services/merchant/store.service';

/** Sends an owner's waiting edits, and holds store and menu ready for when the signal goes. */
export function useStoreUpkeep(storeId: string | undefined): void {
  const inBackground = { enabled: !!storeId, notifyOnChangeProps: [] };
  useQuery({ ...ownStoreQuery, ...inBackground });
  useQuery({ ...ownMenuQuery(storeId ?? ''), ...inBackground });

  useEffect(() => onServerEvent('store:changed', refreshOwnStore), []);
  useEffect(() => onServerEvent('menu:changed', refreshOwnMenuSoon), []);
  useEffect(() => (storeId ? keepSendingEdits(storeId) : undefined), [storeId]);
}
