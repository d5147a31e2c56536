import type { Role } from '@huacal/contract';
import { create } from 'zustand';
import { createPersistedSlice } from '../services/core/persisted';

export interface Cancellation {
  orderId: string;
  title: string;
  body: string;
}

export const useCancellations = createPersistedSlice<{ items: Cancellation[] }>(
  'cancellations',
  () => ({
    items: [],
  }),
);

const allBut = (orderId: string) =>
  useCancellations.getState().items.filter(item => item.orderId !== orderId);

export function pinCancellation(cancellation: Cancellation): void {
  useCancellations.setState({ items: [cancellation, ...allBut(cancellation.orderId)] });
}

export function dismissCancellation(orderId: string): void {
  useCancellations.setState({ items: allBut(orderId) });
}

interface UnreadEnding {
  orderId: string;
  role: Role;
  title: string;
}

/** Rejections and cancellations that the system's tray did not show. The action bar lists them. */
export const useUnreadEndings = createPersistedSlice<{ items: UnreadEnding[] }>(
  'unreadEndings',
  () => ({ items: [] }),
);

export function markEndingRead(orderId: string): void {
  useUnreadEndings.setState(({ items }) => ({
    items: items.filter(item => item.orderId !== orderId),
  }));
}

export function addUnreadEnding(ending: UnreadEnding): void {
  markEndingRead(ending.orderId);
  useUnreadEndings.setState(({ items }) => ({ items: [...items, ending] }));
}

/** Empty until the person has answered. */
export const usePushPermission = create<{ isRefused?: boolean }>(() => ({}));

/** A notification arrives by socket, by push and in the missed list, also after a restart. */
export const useShownNotifications = createPersistedSlice<{ ids: string[] }>(
  'shownNotices',
  () => ({ ids: [] }),
);
