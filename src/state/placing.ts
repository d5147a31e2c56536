import type { OrderRequest } from '@huacal/contract';
import { keptSlice } from '../services/core/kept';

/** An order that was sent and has had no clear answer. The server may or may not have it. */
export interface Attempt {
  key: string;
  request: OrderRequest;
}

export const useAttempt = keptSlice<{ attempt: Attempt | null }>('placing', 1, () => ({
  attempt: null,
}));
