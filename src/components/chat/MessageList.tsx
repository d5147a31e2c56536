import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import type { ChatEntry } from '../../hooks/useChat';
import { space } from '../../theme';
import { MessageBubble } from './MessageBubble';

const FROM_THE_END = { startRenderingFromBottom: true };

/** Stays on the newest message, unless the person has scrolled up to read. */
export function MessageList({ entries }: { entries: ChatEntry[] }) {
  const { t } = useTranslation('chat');
  const list = useRef<FlashListRef<ChatEntry>>(null);
  const reader = useRef({ isAtEnd: true, offset: 0 }).current;
  const last = entries[entries.length - 1];
  const justWritten = last?.status === 'waiting' ? last.id : undefined;

  // FlashList's own following goes by distance alone, so a quick run of messages shakes it off.
  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < space.huge;
    reader.isAtEnd = isNearEnd || (reader.isAtEnd && contentOffset.y >= reader.offset);
    reader.offset = contentOffset.y;
  }

  const follow = useCallback(() => {
    if (reader.isAtEnd) {
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, [reader]);

  useEffect(() => {
    if (justWritten) {
      reader.isAtEnd = true;
      follow();
    }
  }, [justWritten, reader, follow]);

  return (
    <FlashList
      ref={list}
      role="list"
      aria-label={t('thread')}
      tabIndex={0}
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => <MessageBubble entry={item} previous={entries[index - 1]} />}
      maintainVisibleContentPosition={FROM_THE_END}
      onScroll={event => noteScroll(event.nativeEvent)}
      onContentSizeChange={follow}
      // The keyboard shortens the list, which would hide the newest messages.
      onLayout={follow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
});
