import type { Message } from '@huacal/contract';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { markRead, threadQuery, unreadQuery } from '../../services/chat/chat.service';
import {
  queueMessage,
  toUnsentMessage,
  type UnsentMessage,
} from '../../services/chat/outgoingMessages';
import { isInForeground } from '../../services/core/foreground';
import { useDrafts, useOpenThread } from '../../state/chat';
import { useIsOnline } from '../../state/link';
import { useOutboxEntries } from '../../state/outbox';
import { useForegroundCount } from '../shared/useForegroundCount';

export type ChatEntry = (Message & { status: 'sent' }) | UnsentMessage;

export const useUnreadCount = (orderId: string): number =>
  useQuery({
    ...unreadQuery,
    select: counts => counts.find(count => count.orderId === orderId)?.count,
  }).data ?? 0;

/** What is on screen counts as read, and raises no notification. */
function useReading(orderId: string, lastPosition: number | undefined) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const returns = useForegroundCount();

  useFocusEffect(
    useCallback(() => {
      useOpenThread.setState({ orderId });
      return () => useOpenThread.setState({ orderId: null });
    }, [orderId]),
  );
  useEffect(() => {
    if (lastPosition && isFocused && isInForeground()) {
      // At worst the messages count as unread until the chat is next opened.
      markRead(orderId, lastPosition).catch(() => {});
    }
  }, [orderId, lastPosition, isFocused, isOnline, returns]);
}

/** An order's messages, followed by the person's own that have not gone out. */
export function useThread(orderId: string, myId: string) {
  const query = useQuery(threadQuery(orderId));
  const unsent = useOutboxEntries('message');
  const messages = query.data;

  useReading(orderId, messages?.filter(message => message.senderId !== myId).pop()?.position);

  const entries = useMemo((): ChatEntry[] => {
    const sent = (messages ?? []).map(message => ({ ...message, status: 'sent' as const }));
    const hasArrived = (id: string) => sent.some(message => message.id === id);
    const pending = unsent.filter(item => item.orderId === orderId && !hasArrived(item.id));
    return [...sent, ...pending.map(toUnsentMessage)];
  }, [messages, unsent, orderId]);

  return { query, entries };
}

export function useComposer(orderId: string) {
  return {
    draft: useDrafts(drafts => drafts[orderId] ?? ''),
    setDraft: (text: string) => useDrafts.setState({ [orderId]: text || undefined }),
    send: (body: string) => queueMessage(orderId, body),
  };
}
