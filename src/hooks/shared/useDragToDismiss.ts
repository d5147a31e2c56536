import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme';

const DISMISS_DISTANCE_DP = 80;

/** A view with `dragStyle` follows a downward drag on the view with `dragHandlers`. */
export function useDragToDismiss(onDismiss: () => void) {
  const startY = useRef(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const getDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - startY.current);
  const resetOffset = () => offsetY.set(withTiming(0, { duration: motion.calmMs }));

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => offsetY.set(getDistance(event)),
    onResponderRelease(event) {
      if (getDistance(event) > DISMISS_DISTANCE_DP) {
        onDismiss();
      }
      resetOffset();
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: resetOffset,
  };
  return { dragHandlers, dragStyle };
}
