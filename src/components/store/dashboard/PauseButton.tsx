import type { OwnStore } from '@huacal/contract';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStoreSwitch } from '../../../hooks/store/useOwnStore';
import { showFailure } from '../../../services/core/showFailure';
import { useIsOnline } from '../../../state/link';
import { palette, radius, size, space } from '../../../theme';
import { AppText, Tappable } from '../../shared';

/** Pauses an open store, and resumes a paused one. */
export function PauseButton({ store }: { store: OwnStore }) {
  const { t } = useTranslation('kitchen');
  const change = useStoreSwitch();
  const isDisabled = !useIsOnline() || change.isPending;
  const isPaused = store.isOpen && store.pausedUntil !== null;
  if (!isPaused && !store.openNow) {
    return null;
  }

  const Icon = isPaused ? Play : Pause;
  const label = t(isPaused ? 'resume' : 'pause');
  const color = isDisabled ? 'muted' : 'brandText';
  return (
    <Tappable
      label={label}
      haptic
      disabled={isDisabled}
      onPress={() => change.mutate({ paused: !isPaused }, { onError: showFailure })}
      style={styles.button}
    >
      <Icon size={size.smallIcon} color={palette[color]} />
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.white,
  },
});
