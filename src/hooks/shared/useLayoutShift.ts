import { createContext, useContext, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

/** `originY` is the window coordinate of the top of the scroll view's content. */
type PositionCheck = (originY: number) => void;

interface LayoutShiftMonitor {
  checks: Set<PositionCheck>;
  scheduleChecks: () => void;
}

export const LayoutShiftContext = createContext<LayoutShiftMonitor | undefined>(undefined);

/**
 * For a scroll view, which attaches `originRef` to the top of its content. `onLayout` cannot
 * replace this: it does not fire for a view that moves together with its parent.
 */
export function useLayoutShiftMonitor() {
  const originRef = useRef<View>(null);
  const [monitor] = useState((): LayoutShiftMonitor => {
    const checks = new Set<PositionCheck>();
    let isScheduled = false;

    function runChecks() {
      isScheduled = false;
      const origin = originRef.current?.getBoundingClientRect();
      if (origin) {
        checks.forEach(check => check(origin.y));
      }
    }

    function scheduleChecks() {
      if (!isScheduled) {
        isScheduled = true;
        requestAnimationFrame(runChecks);
      }
    }

    return { checks, scheduleChecks };
  });
  return { monitor, originRef };
}

/**
 * Tells the enclosing scroll view that its content may shift when the caller mounts or unmounts.
 * `check`, which must be stable, runs after every possible shift.
 */
export function useLayoutShift(check?: PositionCheck): void {
  const monitor = useContext(LayoutShiftContext);
  useEffect(() => {
    if (check) {
      monitor?.checks.add(check);
    }
    monitor?.scheduleChecks();
    return () => {
      if (check) {
        monitor?.checks.delete(check);
      }
      monitor?.scheduleChecks();
    };
  }, [monitor, check]);
}
