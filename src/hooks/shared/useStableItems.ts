import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { mergeInPlace, type Identified } from '../../utils/mergeInPlace';

/**
 * Returns `items` with each removal and reordering delayed by `delayMs` to twice that, so that
 * rows stay under a finger that is on its way. Additions and updates apply at once.
 */
export function useStableItems<Item extends Identified>(items: readonly Item[], delayMs: number) {
  const lastShown = useRef(items);
  const [flushCount, setFlushCount] = useState(0);
  const shown = mergeInPlace(lastShown.current, items);
  const hasPendingChanges = shown.some((item, index) => item !== items[index]);

  useLayoutEffect(() => {
    lastShown.current = shown;
  });

  // Applies only the changes that are pending now. A later one waits for the next flush.
  const scheduleFlush = useEffectEvent(() => {
    const removed = shown.filter(item => !items.includes(item));
    return setTimeout(() => {
      const remaining = lastShown.current.filter(item => !removed.includes(item));
      lastShown.current = mergeInPlace(items, remaining);
      setFlushCount(count => count + 1);
    }, delayMs);
  });
  useEffect(() => {
    const timer = hasPendingChanges ? scheduleFlush() : undefined;
    return () => clearTimeout(timer);
  }, [hasPendingChanges, flushCount]);

  return shown;
}
