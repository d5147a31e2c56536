import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CallPhase } from '../../state/call';
import { depth, palette, radius, size, space } from '../../theme';
import { Tappable } from '../shared';
import { CallStatus } from './CallStatus';

/** A minimized call. It floats over the title of whichever screen is open. */
export function CallPill({ phase, onPress }: { phase: CallPhase; onPress: () => void }) {
  const { t } = useTranslation('call');
  const { top } = useSafeAreaInsets();
  return (
    <Tappable label={t('restore')} onPress={onPress} style={[styles.pill, { top: top + space.xs }]}>
      <Phone size={size.smallIcon} color={palette.white} />
      <CallStatus phase={phase} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.green,
    ...depth.floating,
  },
});
