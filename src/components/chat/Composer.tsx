import { limits, type Order } from '@huacal/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useComposer } from '../../hooks/orders/useChat';
import { lettering, palette, radius, space } from '../../theme';
import { AppText, bareInput, Chip, IconButton, Row } from '../shared';

const PHRASES = {
  toStore: ['toStore', 'atStore', 'waitingForOrder'],
  toCustomer: ['outside', 'onMyWay', 'fiveMinutes', 'cannotFind'],
} as const;

const COUNT_FROM = limits.message - 100;
const MOST_LINES = 5;
const INSET = 13;

export function Composer({ order }: { order: Order }) {
  const { t } = useTranslation('chat');
  const { draft, setDraft, send } = useComposer(order.id);
  const phrases = order.status === 'picked_up' ? PHRASES.toCustomer : PHRASES.toStore;

  function sendDraft() {
    send(draft.trim());
    setDraft('');
  }

  return (
    <>
      {order.roles.includes('driver') && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={styles.phrases}
        >
          {phrases
            .map(key => t(`phrases.${key}`))
            .map(phrase => (
              <Chip
                key={phrase}
                label={phrase}
                spokenLabel={t('sendPhrase', { phrase })}
                onPress={() => send(phrase)}
              />
            ))}
        </ScrollView>
      )}
      <Row style={styles.bar}>
        <View style={styles.box}>
          {/* An unseen copy gives the box its height, so that it grows and shrinks with the text. */}
          <AppText aria-hidden numberOfLines={MOST_LINES} style={styles.copy}>
            {`${draft}.`}
          </AppText>
          <TextInput
            aria-label={t('field')}
            placeholder={t('placeholder')}
            placeholderTextColor={palette.muted}
            cursorColor={palette.brand}
            value={draft}
            onChangeText={setDraft}
            maxLength={limits.message}
            multiline
            maxFontSizeMultiplier={2}
            textAlignVertical="top"
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          variant="main"
          size={space.huge}
          label={t('send')}
          disabled={draft.trim() === ''}
          onPress={sendDraft}
        />
      </Row>
      {draft.length >= COUNT_FROM && (
        <AppText variant="caption" color="muted">{`${draft.length}/${limits.message}`}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginTop: -space.xs, marginHorizontal: -space.lg },
  phrases: { gap: space.sm, paddingHorizontal: space.lg },
  bar: { alignItems: 'flex-end' },
  box: {
    flex: 1,
    minHeight: space.huge,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    overflow: 'hidden',
  },
  copy: { marginHorizontal: space.lg, marginVertical: INSET, opacity: 0 },
  input: {
    ...bareInput,
    position: 'absolute',
    width: '100%',
    height: '100%',
    lineHeight: lettering.body.lineHeight,
    paddingHorizontal: space.lg,
    paddingTop: INSET,
    paddingBottom: INSET,
  },
});
