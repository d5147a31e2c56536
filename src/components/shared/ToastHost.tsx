import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToasts, type Toast } from '../../state/toasts';
import { depth, motion, palette, space } from '../../theme';
import { AppText } from './AppText';
import { toneIcons } from './Banner';
import { IconDisc } from './Discs';
import { SpringIn } from './SpringIn';
import { Row } from './Stacks';

const READING_MS_PER_LETTER = 60;
const HEIGHT = 54;

/** Draws what `showToast` is given. Mount it once, after the navigator. */
export function ToastHost() {
  const toast = useToasts(toasts => toasts.current);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: top + space.sm }]}>
      {toast && <Capsule key={toast.id} {...toast} />}
    </View>
  );
}

function Capsule({ message, tone }: Toast) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      hideToast,
      Math.max(motion.toastMs, message.length * READING_MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SpringIn from={-HEIGHT} style={styles.lift}>
      <Row role="status" gap="md" style={styles.capsule}>
        <IconDisc icon={toneIcons[tone]} tone={tone} size={34} />
        <AppText variant="caption" weight="bold" grow>
          {message}
        </AppText>
      </Row>
    </SpringIn>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
  lift: { borderRadius: HEIGHT / 2, ...depth.floating },
  capsule: {
    minHeight: HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: HEIGHT / 2,
    backgroundColor: palette.white,
  },
});
