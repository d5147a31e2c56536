import type { OrderRequest } from '@huacal/contract';
import { create } from 'zustand';
import { createPersistedSlice } from '../services/core/persisted';

/** An order that was sent and has had no clear answer. The server may or may not have it. */
export interface Attempt {
  key: string;
  request: OrderRequest;
}

/** How an attempt with a lost response or a 3-D Secure step ended, when no food is coming. */
export type AttemptFailure =
  | { status: 'notPlaced'; totalCents: number }
  | { status: 'notVerified'; message: string }
  | { status: 'rejected' | 'cancelled'; orderId: string };

export const useAttempt = createPersistedSlice<{
  attempt: Attempt | null;
  /** Shown until it is dismissed or another order is sent. */
  failure: AttemptFailure | null;
}>('placing', () => ({ attempt: null, failure: null }));

export function dismissAttemptFailure(): void {
  useAttempt.setState({ failure: null });
}

/** True from the tap on Place order until its request ends. */
export const useIsSendingOrder = create(() => false);
