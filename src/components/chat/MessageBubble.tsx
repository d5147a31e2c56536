import type { Message } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatEntry } from '../../hooks/orders/useChat';
import { useMe } from '../../hooks/account/useMe';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { discardMessage } from '../../services/chat/outgoingMessages';
import { useIsOnline } from '../../state/link';
import { palette, radius, size, space, tones } from '../../theme';
import { MapMark } from '../map';
import { AppText, Button, Column, Row } from '../shared';

interface MessageBubbleProps {
  entry: ChatEntry;
  previous?: ChatEntry;
}

/** Others' messages sit at the left, and the first of a run names its sender. */
export function MessageBubble({ entry, previous }: MessageBubbleProps) {
  const { t } = useTranslation('chat');
  const myId = useMe().id;
  const senderOf = (each?: ChatEntry) => (each?.status === 'sent' ? each.senderId : each && myId);
  const isMine = senderOf(entry) === myId;
  const startsRun = senderOf(entry) !== senderOf(previous);
  return (
    <Column
      role="listitem"
      gap="xs"
      style={[styles.entry, isMine ? styles.right : styles.left, startsRun && styles.newRun]}
    >
      {entry.status === 'sent' && !isMine && startsRun && <Sender message={entry} />}
      <View
        style={[
          styles.bubble,
          isMine ? styles.mine : styles.theirs,
          entry.status === 'failed' && styles.failed,
        ]}
      >
        <AppText selectable color={entry.body === null ? 'muted' : 'ink'}>
          {entry.body ?? t('deleted')}
        </AppText>
      </View>
      <Progress entry={entry} isMine={isMine} />
    </Column>
  );
}

function Sender({ message: { senderName, senderRole } }: { message: Message }) {
  const { t } = useTranslation('order');
  return (
    <Row style={styles.line}>
      <MapMark kind={senderRole} size={size.tabIcon} />
      <AppText variant="caption" weight="bold" numberOfLines={1} style={styles.shrink}>
        {senderName ?? t('deletedPerson')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t(`role.${senderRole}`)}
      </AppText>
    </Row>
  );
}

function Progress({ entry, isMine }: { entry: ChatEntry; isMine: boolean }) {
  const { t } = useTranslation('chat');
  const townTime = useTownTime();
  const isOnline = useIsOnline();

  if (entry.status === 'failed') {
    return (
      <Row gap="xs" style={styles.line}>
        <CircleAlert size={size.inlineIcon} color={palette.red} />
        <AppText role="alert" variant="tag" weight="medium" color="red" style={styles.shrink}>
          {t(`notSent.${entry.reason}`)}
        </AppText>
        <Button
          variant="link"
          compact
          style={styles.discard}
          label={t('discard')}
          onPress={() => discardMessage(entry.id)}
        />
      </Row>
    );
  }
  const Mark = entry.status === 'sent' ? Check : Clock;
  return (
    <Row gap="xs" style={styles.line}>
      {isMine && <Mark size={size.inlineIcon} color={palette.muted} />}
      <AppText variant="tag" weight="regular" color="muted">
        {entry.status === 'sent' ? townTime(entry.sentAt) : t(isOnline ? 'sending' : 'waiting')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingTop: space.sm },
  newRun: { paddingTop: space.lg },
  left: { alignItems: 'flex-start', paddingRight: space.huge },
  right: { alignItems: 'flex-end', paddingLeft: space.huge },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  theirs: {
    borderTopLeftRadius: space.xs,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  mine: {
    borderBottomRightRadius: space.xs,
    borderColor: palette.brandEdge,
    backgroundColor: palette.brandTint,
  },
  failed: { borderStyle: 'dashed', borderColor: palette.red, backgroundColor: tones.red.wash },
  line: { maxWidth: '100%' },
  discard: { marginLeft: space.sm },
  shrink: { flexShrink: 1 },
});
