import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palette } from '../../theme';

/** Keeps the status bar's light icons readable on any cover. */
export function StatusBarShade({ height }: { height: number }) {
  const fade = useId();
  return (
    <Svg width="100%" height={height} style={styles.shade}>
      <Defs>
        <LinearGradient id={fade} x2="0" y2="1">
          <Stop offset={0} stopColor={palette.ink} stopOpacity={0.45} />
          <Stop offset={1} stopColor={palette.ink} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} fill={`url(#${fade})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', top: 0 },
});
