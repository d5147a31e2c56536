import type { Point } from '@huacal/contract';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const GLIDE_MS = 2_000;
// A driver covers a few points of screen a second, so 20 steps a second look smooth.
const STEP_MS = 50;

/** A position that slides to each new target. */
export function useGlide({ lat, lng }: Point): Point {
  const [shown, setShown] = useState({ lat, lng });
  const latest = useRef(shown);
  const isStill = useReducedMotion();

  useEffect(() => {
    const from = latest.current;
    if (from.lat === lat && from.lng === lng) {
      return;
    }
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const left = isStill ? 0 : Math.max(0, 1 - (Date.now() - startedAt) / GLIDE_MS);
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(latest.current);
      if (left === 0) {
        clearInterval(timer);
      }
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [lat, lng, isStill]);

  return shown;
}
