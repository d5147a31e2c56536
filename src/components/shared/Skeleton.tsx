import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion, palette, radius, size, space } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Stacks';

const SHEEN_WIDTH = 80;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A grey block in the shape of what is loading, crossed by a sweep of light. */
export function Skeleton({ width, height = space.md, style }: SkeletonProps) {
  const travel = useWindowDimensions().width + SHEEN_WIDTH;
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withRepeat(withTiming(1, { duration: motion.sweepMs }), -1)),
    [progress],
  );
  const sweep = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travel - SHEEN_WIDTH }],
  }));

  return (
    <View style={[styles.block, { width, height }, style]}>
      <Animated.View style={[styles.sheen, sweep]} />
    </View>
  );
}

/** Loading cards, each a picture and three lines. */
export function SkeletonList({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <Skeleton width={size.logo} height={size.logo} />
            <Column grow gap="sm">
              <Skeleton width="75%" height={space.lg} />
              <Skeleton width="45%" />
              <Skeleton width="60%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: radius.photo, backgroundColor: palette.skeleton },
  sheen: { width: SHEEN_WIDTH, height: '100%', backgroundColor: palette.sheen },
});
