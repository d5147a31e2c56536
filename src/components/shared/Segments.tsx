import { useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { depth, motion, palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few views of one screen on a track, with a sliding thumb and optional counts. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const chosenFrame = frames[value];

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {chosenFrame && <Thumb left={chosenFrame.x} width={chosenFrame.width} />}
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            label={option.count === undefined ? option.label : `${option.label}, ${option.count}`}
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrames(known => ({ ...known, [option.value]: layout }))
            }
            feedback="dim"
            style={styles.segment}
          >
            <AppText
              variant="caption"
              weight="bold"
              color={isChosen ? 'brandText' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <View style={[styles.count, isChosen && styles.chosenCount]}>
                <AppText
                  variant="tag"
                  color={isChosen ? 'white' : 'muted'}
                  maxFontSizeMultiplier={1.2}
                >
                  {option.count}
                </AppText>
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

function Thumb({ left, width }: { left: number; width: number }) {
  const slide = useAnimatedStyle(() => ({
    left: withTiming(left, { duration: motion.quickMs }),
    width: withTiming(width, { duration: motion.quickMs }),
  }));
  return <Animated.View style={[styles.thumb, slide]} />;
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    minHeight: size.button,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.track,
  },
  thumb: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    borderRadius: radius.photo,
    backgroundColor: palette.white,
    ...depth.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: size.icon,
    minHeight: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.white,
  },
  chosenCount: { backgroundColor: palette.button },
});
