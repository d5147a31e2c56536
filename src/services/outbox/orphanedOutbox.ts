import { meQuery } from '../auth/account.service';
import { accountStorage } from '../core/accountStorage';
import { restorePersistedQueries } from '../core/persistedQueries';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { migrateQueuesToOutbox } from './migrateQueues';

// An outbox is orphaned when its tokens are gone though nobody signed out, as after a Keystore
// failure. It then waits outside the account's storage for the next sign-in.
const STORAGE_KEY = 'orphanedOutbox';
const SLICE_NAME = 'outbox';

interface OrphanedOutbox {
  phone: string;
  /** The slice as it was stored, with its version. */
  storedSlice: string;
}

/** Call it before wiping the open `accountStorage` of an account that has no tokens. */
export async function saveOrphanedOutbox(): Promise<void> {
  await restorePersistedQueries();
  await migrateQueuesToOutbox();
  const phone = queryClient.getQueryData(meQuery.queryKey)?.phone;
  const storedSlice = accountStorage.getItem(SLICE_NAME);
  queryClient.clear();
  if (phone && storedSlice && JSON.parse(storedSlice).state.entries.length > 0) {
    const orphan: OrphanedOutbox = { phone, storedSlice };
    await getPorts().storage.setItem(STORAGE_KEY, JSON.stringify(orphan));
  }
}

/**
 * Gives the orphaned outbox back to its own account, and deletes it for any other. Call it after
 * `accountStorage` is opened and before the slices are restored.
 */
export async function resolveOrphanedOutbox(account: { phone: string; isNew: boolean }) {
  const { storage, camera } = getPorts();
  const orphan: OrphanedOutbox | null = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
  if (!orphan) {
    return;
  }
  if (orphan.phone === account.phone && !account.isNew) {
    await accountStorage.setItem(SLICE_NAME, orphan.storedSlice);
  } else {
    await camera.discardAll();
  }
  await storage.removeItem(STORAGE_KEY);
}
