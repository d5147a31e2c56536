import { create } from 'zustand';
import { createPersistedSlice } from '../services/core/persisted';

/** What is typed and not yet sent, by order. */
export const useDrafts = createPersistedSlice<Record<string, string | undefined>>(
  'chatDrafts',
  () => ({}),
);

export const useOpenThread = create<{ orderId: string | null }>(() => ({ orderId: null }));
