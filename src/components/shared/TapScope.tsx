import { useCallback, useContext, type ReactNode } from 'react';
import { TapScopeContext, useChangedAt } from '../../hooks/shared/useTapGuard';

/** Every control inside counts as having just appeared whenever `resetKey` changes. */
export function TapScope({ resetKey, children }: { resetKey: unknown; children: ReactNode }) {
  const getParentChangedAt = useContext(TapScopeContext);
  const changedAt = useChangedAt(resetKey);
  const getChangedAt = useCallback(
    () => Math.max(changedAt.current, getParentChangedAt()),
    [changedAt, getParentChangedAt],
  );
  return <TapScopeContext value={getChangedAt}>{children}</TapScopeContext>;
}
