import type { RequestOf } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

export type Handoff = RequestOf<'deliverOrder'>['body'];

interface DeliveryState {
  /** The order that the driver carries, or whose ending they have yet to read. */
  lastOrderId: string | null;
}

export const useDelivery = createPersistedSlice<DeliveryState>(
  'delivery',
  () => ({ lastOrderId: null }),
  [
    // Version 1 also held `unsent`, which `migrateQueuesToOutbox` has read by now.
    ({ lastOrderId }: { lastOrderId: string | null }) => ({ lastOrderId }),
  ],
);
