import { useCancellations } from '../../state/notices';
import { queryClient } from '../core/queries';
import { storeHandoversQuery } from '../money/money.service';
import { resetStoreOrders } from '../orders/orderCache';
import { clearStoreData } from '../store/clearStoreData';
import { getCachedUser } from './activity';
import { watchCache, type Cleanup } from './cacheEffects';

const getWorkplaceId = () => getCachedUser()?.workplace?.id;

function clearWorkplaceData(storeId: string) {
  clearStoreData();
  queryClient.removeQueries({ queryKey: storeHandoversQuery(storeId).queryKey });
  useCancellations.setState({ items: [] });
}

/** Loads a store's orders when the user joins its staff, and deletes its data when they leave. */
export function startWorkplaceSync(): Cleanup {
  let previousId = getWorkplaceId();
  return watchCache(getWorkplaceId, storeId => {
    const formerId = previousId;
    previousId = storeId;
    if (storeId === formerId || !getCachedUser()) {
      return;
    }
    resetStoreOrders();
    if (formerId) {
      clearWorkplaceData(formerId);
    }
  });
}
