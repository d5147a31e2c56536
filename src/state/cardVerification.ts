import { createPersistedSlice } from '../services/core/persisted';

/** An order that the server will place once the customer's bank approves its payment. */
export interface PendingVerification {
  id: string;
  totalCents: number;
  /** Where the bank waits for the customer. Null while the customer waits for the bank. */
  url: string | null;
}

export const useCardVerification = createPersistedSlice<{ pending: PendingVerification | null }>(
  'cardVerification',
  () => ({ pending: null }),
);
