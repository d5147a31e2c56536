import type { RequestOf } from '@huacal/contract';
import { keptSlice } from '../services/core/kept';

export type Handoff = RequestOf<'deliverOrder'>['body'];

interface DeliveryState {
  /** The order that the driver carries, or whose ending they have yet to read. */
  lastOrderId: string | null;
  /** Made at the door, and not yet known to have reached the server. */
  unsent: { orderId: string; handoff: Handoff } | null;
}

export const useDelivery = keptSlice<DeliveryState>('delivery', 1, () => ({
  lastOrderId: null,
  unsent: null,
}));
