import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { ChatEntry } from '../../hooks/orders/useChat';
import { space } from '../../theme';
import { Button } from '../shared';
import { MessageBubble } from './MessageBubble';

const PAGE = 60;

/**
 * Stays on the newest message, unless the person has scrolled up to read. Its rows are not
 * recycled, since that would hand a screen reader the conversation out of order.
 */
export function MessageList({ entries }: { entries: ChatEntry[] }) {
  const { t } = useTranslation('chat');
  const list = useRef<ScrollView>(null);
  const [skipped, setSkipped] = useState(entries.length - PAGE);
  const first = Math.max(0, Math.min(skipped, entries.length - PAGE));
  const shown = entries.slice(first);
  const reader = useRef({ isAtEnd: true, offset: 0 }).current;
  const last = entries[entries.length - 1];
  const justWritten = last?.status === 'waiting' ? last.id : undefined;

  // Distance alone would not do: a quick run of messages also leaves the end far away.
  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < space.huge;
    reader.isAtEnd = isNearEnd || (reader.isAtEnd && contentOffset.y >= reader.offset);
    reader.offset = contentOffset.y;
  }

  const follow = useCallback(() => {
    if (reader.isAtEnd) {
      list.current?.scrollToEnd({ animated: false });
    }
  }, [reader]);

  useEffect(() => {
    if (justWritten) {
      reader.isAtEnd = true;
      follow();
    }
  }, [justWritten, reader, follow]);

  return (
    <ScrollView
      ref={list}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={event => noteScroll(event.nativeEvent)}
      onContentSizeChange={follow}
      // The keyboard shortens the list, which would hide the newest messages.
      onLayout={follow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {first > 0 && (
        <Button
          variant="link"
          compact
          label={t('earlier')}
          onPress={() => setSkipped(first - PAGE)}
        />
      )}
      <View role="list" aria-label={t('thread')}>
        {shown.map((entry, index) => (
          <MessageBubble key={entry.id} entry={entry} previous={shown[index - 1]} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: space.md },
});
