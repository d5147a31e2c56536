import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../theme';

interface SpringInProps {
  /** Where it starts, below its place if positive. */
  from: number;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs a floating thing into place. With reduced motion Reanimated skips to the end. */
export function SpringIn({ from, delayMs = 0, style, children }: SpringInProps) {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(delayMs, withSpring(1, motion.spring))),
    [progress, delayMs],
  );
  const arrival = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * from }],
  }));
  return <Animated.View style={[style, arrival]}>{children}</Animated.View>;
}
