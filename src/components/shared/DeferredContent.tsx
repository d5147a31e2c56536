import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts `children` in a transition once the screen is first focused, so that a navigation
 * animation starts without waiting for them, and a screen that opens under another costs little.
 */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isMounted, setMounted] = useState(false);
  useEffect(() => {
    if (isFocused) {
      startTransition(() => setMounted(true));
    }
  }, [isFocused]);
  return isMounted ? children : null;
}
