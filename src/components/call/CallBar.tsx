import Phone from 'lucide-react-native/icons/phone';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CallPhase } from '../../state/call';
import { palette, size, space } from '../../theme';
import { AppText, Tappable, TapScope } from '../shared';
import { CallStatus } from './CallStatus';

const BAR_HEIGHT = size.touch;

/** A minimized call, across the top of the window. */
export function CallBar({ phase, onPress }: { phase: CallPhase; onPress: () => void }) {
  const { t } = useTranslation('call');
  const { top } = useSafeAreaInsets();
  return (
    <Tappable
      label={t('restore')}
      feedback="dim"
      onPress={onPress}
      style={[styles.bar, { height: top + BAR_HEIGHT, paddingTop: top }]}
    >
      <Phone size={size.smallIcon} color={palette.white} />
      <AppText variant="caption" weight="bold" color="white" numberOfLines={1} grow>
        {t('restore')}
      </AppText>
      <CallStatus phase={phase} />
    </Tappable>
  );
}

/** While `hasBar`, adds the bar's height to the top inset, so that it covers no screen's header. */
export function CallBarInset({ hasBar, children }: { hasBar: boolean; children: ReactNode }) {
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (hasBar ? { ...windowInsets, top: windowInsets.top + BAR_HEIGHT } : windowInsets),
    [hasBar, windowInsets],
  );
  return (
    <SafeAreaInsetsContext value={insets}>
      <TapScope resetKey={hasBar}>{children}</TapScope>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: palette.green,
  },
});
