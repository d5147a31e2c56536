import { useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast, useToasts, type Toast } from '../../state/toasts';
import { depth, motion, palette, space } from '../../theme';
import { AppText } from './AppText';
import { toneIcons } from './Banner';
import { IconDisc } from './Discs';
import { SpringIn } from './SpringIn';
import { Row } from './Stacks';

const READING_MS_PER_LETTER = 60;
const HEIGHT = 54;

const useIsModalOpen = create(() => false);

/** Announces, draws and expires what `showToast` is given. Mount it once, after the navigator. */
export function ToastHost() {
  const toast = useToasts(toasts => toasts.current);
  const isModalOpen = useIsModalOpen();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      Math.max(motion.toastMs, toast.message.length * READING_MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return toast && !isModalOpen ? <ToastPill key={toast.id} {...toast} /> : null;
}

/** Takes over the drawing inside a native modal, which covers `ToastHost`. */
export function ModalToastHost() {
  const toast = useToasts(toasts => toasts.current);
  useLayoutEffect(() => {
    useIsModalOpen.setState(true);
    return () => useIsModalOpen.setState(false);
  }, []);
  return toast ? <ToastPill key={toast.id} {...toast} /> : null;
}

function ToastPill({ message, tone }: Toast) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: top + space.sm }]}>
      <SpringIn from={-HEIGHT} style={styles.lift}>
        <Row role="status" gap="md" style={styles.pill}>
          <IconDisc icon={toneIcons[tone]} tone={tone} size={34} />
          <AppText variant="caption" weight="bold" grow>
            {message}
          </AppText>
        </Row>
      </SpringIn>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
  lift: { borderRadius: HEIGHT / 2, ...depth.floating },
  pill: {
    minHeight: HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: HEIGHT / 2,
    backgroundColor: palette.white,
  },
});
