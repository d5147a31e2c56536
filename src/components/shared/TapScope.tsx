import { useCallback, useContext, type ReactNode, type RefObject } from 'react';
import { TapScopeContext, useChangedAt } from '../../hooks/shared/useTapGuard';

interface TapScopeProps {
  resetKey?: unknown;
  /** From `useShiftDetector`: when `children` last moved as a whole. */
  shiftedAt?: RefObject<number>;
  children: ReactNode;
}

/** Every control inside counts as having just appeared when `resetKey` or `shiftedAt` changes. */
export function TapScope({ resetKey, shiftedAt, children }: TapScopeProps) {
  const getParentChangedAt = useContext(TapScopeContext);
  const changedAt = useChangedAt(resetKey);
  const getChangedAt = useCallback(
    () => Math.max(changedAt.current, shiftedAt?.current ?? -Infinity, getParentChangedAt()),
    [changedAt, shiftedAt, getParentChangedAt],
  );
  return <TapScopeContext value={getChangedAt}>{children}</TapScopeContext>;
}
