import type { OrderRequest } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

/** An order that was sent and has had no clear answer. The server may or may not have it. */
export interface Attempt {
  key: string;
  request: OrderRequest;
}

export const useAttempt = createPersistedSlice<{ attempt: Attempt | null }>('placing', () => ({
  attempt: null,
}));
