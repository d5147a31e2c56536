import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, size, space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Banner, toneIcons } from './Banner';
import { Button } from './Button';
import { IconDisc } from './Discs';
import { Overlay } from './Overlay';
import { Column } from './Stacks';

interface DialogProps {
  visible: boolean;
  icon?: LucideIcon;
  /** `red` makes the confirming button a destructive one. */
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  /** Without it the dialog only informs, and has one button. */
  onConfirm?: () => void;
  onClose: () => void;
  /** A request is in flight. Closing would not stop it, so the dialog cannot be closed. */
  busy?: boolean;
  error?: string;
  children?: ReactNode;
}

/** A confirmation modal. Its message scrolls, and its buttons stay visible. */
export function Dialog({
  visible,
  tone = 'brand',
  icon = toneIcons[tone],
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  busy,
  error,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay visible={visible} label={title} place="centre" onClose={() => !busy && onClose()}>
      <View style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          <Column gap="md" style={styles.centred}>
            <IconDisc icon={icon} tone={tone} size={64} />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color="muted" align="center">
                {message}
              </AppText>
            ) : null}
          </Column>
          {children}
        </ScrollView>
        <Column gap="sm" style={styles.actions}>
          {error ? <Banner tone="red" message={error} /> : null}
          {onConfirm && (
            <Button
              label={confirmLabel ?? t('continue')}
              variant={tone === 'red' ? 'danger' : 'main'}
              busy={busy}
              onPress={onConfirm}
            />
          )}
          <Button
            label={cancelLabel ?? t(onConfirm ? 'cancel' : 'close')}
            variant="quiet"
            disabled={busy}
            onPress={onClose}
          />
        </Column>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: size.dialog,
    marginBottom: space.huge,
    borderRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  scroll: { flexGrow: 0 },
  body: { gap: space.lg, padding: space.xl, paddingBottom: space.xs },
  actions: { padding: space.xl, paddingTop: space.md },
  centred: { alignItems: 'center' },
});
