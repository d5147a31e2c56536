import { create } from 'zustand';
import { keptSlice } from '../services/core/kept';

export type NotSentReason = 'closed' | 'left' | 'full' | 'refused';

export type UnsentMessage = { id: string; orderId: string; body: string } & (
  { status: 'waiting' } | { status: 'failed'; reason: NotSentReason }
);

/** Oldest first. */
export const useUnsentMessages = keptSlice<{ items: UnsentMessage[] }>('unsentMessages', 1, () => ({
  items: [],
}));

export function dropUnsentMessage(id: string): void {
  useUnsentMessages.setState(({ items }) => ({ items: items.filter(item => item.id !== id) }));
}

/** What is typed and not yet sent, by order. */
export const useDrafts = keptSlice<Record<string, string | undefined>>('chatDrafts', 1, () => ({}));

export const useOpenThread = create<{ orderId: string | null }>(() => ({ orderId: null }));
