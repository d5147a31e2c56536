import { createContext, useCallback, useContext, useId, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { getPorts } from '../../services/core/ports';
import { TapFilter } from '../../services/core/TapFilter';
import { useLayoutShift } from './useLayoutShift';

/** In dp. After a smaller shift, a finger is still on the control that it aimed at. */
const MIN_SHIFT = 16;

const tapFilter = new TapFilter();

const getTime = () => getPorts().device.getUptimeMs();

/** Returns the last time at which any enclosing `TapScope` was reset. */
export const TapScopeContext = createContext<() => number>(() => -Infinity);

/** A ref to the time at which the caller mounted, or `value` last changed. */
export function useChangedAt(value: unknown) {
  const changedAt = useRef(-Infinity);
  useLayoutEffect(() => {
    changedAt.current = getTime();
  }, [value]);
  return changedAt;
}

/** Sets `shiftedAt` to the current time whenever `reportOffset` gets a distant `offset`, in dp. */
export function useShiftDetector() {
  const shiftedAt = useRef(-Infinity);
  const lastOffset = useRef<number>(undefined);
  const reportOffset = useCallback((offset: number) => {
    if (Math.abs(offset - (lastOffset.current ?? offset)) >= MIN_SHIFT) {
      shiftedAt.current = getTime();
    }
    lastOffset.current = offset;
  }, []);
  return { shiftedAt, reportOffset };
}

/**
 * `acceptTap` rejects the second half of a double tap, and a tap just after the control appeared,
 * moved or changed its `actionName`. Moves are detected only with `ref` attached to the control.
 */
export function useTapGuard(actionName: string, repeatKey?: string) {
  const controlId = useId();
  const ref = useRef<View>(null);
  const changedAt = useChangedAt(actionName);
  const getScopeChangedAt = useContext(TapScopeContext);
  const { shiftedAt, reportOffset } = useShiftDetector();

  const checkPosition = useCallback(
    (originY: number) => {
      const rectangle = ref.current?.getBoundingClientRect();
      if (rectangle) {
        reportOffset(rectangle.y - originY);
      }
    },
    [reportOffset],
  );
  useLayoutShift(checkPosition);

  const acceptTap = (event?: GestureResponderEvent) =>
    tapFilter.acceptTap({
      time: getTime(),
      x: event?.nativeEvent.pageX,
      y: event?.nativeEvent.pageY,
      controlId,
      changedAt: Math.max(changedAt.current, shiftedAt.current, getScopeChangedAt()),
      repeatKey,
    });

  return { ref, acceptTap };
}
