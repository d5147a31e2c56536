import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Stacks';

const GUARD_MS = 600;

interface TapGuardProps {
  target: string | number;
  isGuardedAtFirst?: boolean;
  children: ReactNode;
}

/**
 * Ignores touches for a moment after `target` changes, so that a tap aimed at one order does not
 * land on the order that has just taken its place.
 */
export function TapGuard({ target, isGuardedAtFirst, children }: TapGuardProps) {
  const [settledTarget, setSettledTarget] = useState(isGuardedAtFirst ? undefined : target);
  useEffect(() => {
    const timer = setTimeout(() => setSettledTarget(target), GUARD_MS);
    return () => clearTimeout(timer);
  }, [target]);
  return (
    <Column gap="sm" style={settledTarget !== target && styles.guarded}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'box-only' },
});
