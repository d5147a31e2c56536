import type { Message, Order } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import { useDrafts } from '../../state/chat';
import { api } from '../core/api';
import { isRefusal } from '../core/ApiError';
import { queryClient } from '../core/queries';
import { removeEntries } from '../outbox/entries';

const threadKey = (orderId: string) => ['chat', orderId];

/** Sets a query default, so that a message is persisted even if its thread was never opened. */
export const enableThreadPersistence = (): void =>
  queryClient.setQueryDefaults(['chat'], { meta: { keepOffline: true } });

const cachedThread = (orderId: string) =>
  queryClient.getQueryData<Message[] | null>(threadKey(orderId)) ?? [];

const merged = (older: Message[], newer: Message[]): Message[] =>
  [...new Map([...older, ...newer].map(message => [message.id, message])).values()].sort(
    (one, other) => one.position - other.position,
  );

/** Oldest first. Null for a driver who is no longer on the order. */
export const threadQuery = (orderId: string) =>
  queryOptions({
    queryKey: threadKey(orderId),
    async queryFn({ signal }): Promise<Message[] | null> {
      try {
        const { items } = await api('listMessages', { params: { id: orderId }, signal });
        // Messages that came by socket while the answer travelled are already in the cache.
        return merged(cachedThread(orderId), items);
      } catch (error) {
        if (isRefusal(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },
  });

export function rememberMessage(message: Message): void {
  const { orderId } = message;
  queryClient.setQueryData(threadKey(orderId), merged(cachedThread(orderId), [message]));
  removeEntries([message]);
}

export function leaveThread(orderId: string): void {
  queryClient.setQueryData(threadKey(orderId), null);
}

/** A thread tells of someone's door, so the phone keeps it only while its order is open. */
export function forgetEndedThreads(openOrders: Order[]): void {
  const isOpen = (orderId: unknown) => openOrders.some(order => order.id === orderId);
  queryClient.removeQueries({
    queryKey: ['chat'],
    type: 'inactive',
    predicate: ({ queryKey }) => !isOpen(queryKey[1]),
  });
  const drafts = Object.entries(useDrafts.getState()).filter(([orderId]) => isOpen(orderId));
  useDrafts.setState(Object.fromEntries(drafts), true);
}

export const unreadQuery = queryOptions({
  queryKey: ['unreadMessages'],
  queryFn: async ({ signal }) => (await api('listUnreadCounts', { signal })).items,
  staleTime: Infinity,
});

export const refreshUnread = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: unreadQuery.queryKey });

export async function markRead(orderId: string, position: number): Promise<void> {
  queryClient.setQueryData(unreadQuery.queryKey, counts =>
    counts?.filter(count => count.orderId !== orderId),
  );
  await api('markMessagesRead', { params: { id: orderId }, body: { position } });
  await refreshUnread();
}
