import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/orders/useChat';
import { palette, radius, size, space } from '../../theme';
import { AppText, Row, Tappable } from '../shared';

/** Opens an order's chat and counts what is unread. `round` leaves out the word. */
export const ChatButton = memo(function ChatButtonBody({
  orderId,
  round,
}: {
  orderId: string;
  round?: boolean;
}) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const count = useUnreadCount(orderId);
  return (
    <Tappable
      label={count > 0 ? t('withUnread', { count }) : t('title')}
      onPress={() => navigation.navigate('Chat', { orderId })}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.face, !round && styles.capsule]}>
        <MessageCircle size={round ? size.icon : size.smallIcon} color={palette.brandText} />
        {!round && (
          <AppText variant="caption" weight="bold" color="brandText">
            {t('title')}
          </AppText>
        )}
      </Row>
      {count > 0 && (
        <View style={styles.unread}>
          <AppText variant="tag" color="white" align="center" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  face: {
    minWidth: size.disc,
    minHeight: size.disc,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brandTint,
  },
  capsule: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.brandEdge,
  },
  unread: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: size.icon,
    padding: space.xxs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.white,
    backgroundColor: palette.button,
  },
});
