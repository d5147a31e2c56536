import { queryClient } from '../core/queries';
import { discardAllEdits } from './edits.service';
import { clearMenuCache } from './menuCache';
import { ownStoreQuery } from './store.service';

/** Deletes the local data of a withdrawn store, so that none of it reaches a later application. */
export function clearStoreData(): void {
  discardAllEdits();
  void Promise.allSettled([
    clearMenuCache(),
    queryClient.resetQueries({ queryKey: ownStoreQuery.queryKey }),
  ]);
}
