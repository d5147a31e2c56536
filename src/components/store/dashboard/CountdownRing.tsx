import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useNow } from '../../../hooks/shared/useNow';
import { palette, tones } from '../../../theme';
import { AppText } from '../../shared';

const SIDE = 68;
const STROKE = 5;
const RING = {
  cx: SIDE / 2,
  cy: SIDE / 2,
  r: (SIDE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 120;

/** Empties between two moments, turns red for the last two minutes, then counts the delay. */
export const CountdownRing = memo(function CountdownRingBody({
  from,
  to,
}: {
  from: string;
  to: string;
}) {
  const { t } = useTranslation('kitchen');
  const wholeSeconds = (Date.parse(to) - Date.parse(from)) / 1000;
  const secondsLeft = Math.round(Math.min(wholeSeconds, (Date.parse(to) - useNow(1000)) / 1000));
  const isLate = secondsLeft < 0;
  const isUrgent = secondsLeft <= URGENT_SECONDS;
  const minutes = Math.ceil(Math.abs(secondsLeft) / 60);
  const clock = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={t(isLate ? 'timeOver' : 'timeLeft', { minutes })}
      style={styles.ring}
    >
      <View style={styles.dial}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...RING} stroke={tones[isUrgent ? 'red' : 'brand'].edge} />
          <Circle
            {...RING}
            stroke={isUrgent ? palette.redFill : palette.brand}
            strokeLinecap="round"
            strokeDasharray={[AROUND, AROUND]}
            strokeDashoffset={isLate ? 0 : AROUND * (1 - secondsLeft / wholeSeconds)}
          />
        </Svg>
      </View>
      <AppText weight="bold" color={isUrgent ? 'red' : 'ink'} allowFontScaling={false}>
        {isLate ? `+${minutes}` : clock}
      </AppText>
      <AppText variant="tag" weight="regular" color="muted" allowFontScaling={false}>
        {t('minutes')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
