import { useCallback, useState } from 'react';

/** A sheet keeps its subject while it slides away, and gets a new `key` each time that it opens. */
export function useSheet<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; key: number; visible: boolean }>({
    key: 0,
    visible: false,
  });
  const open = useCallback(
    (subject: Subject) => setState(({ key }) => ({ subject, key: key + 1, visible: true })),
    [],
  );
  // Bound to one opening, so that the late response to an earlier one does not close it.
  const close = useCallback(
    () => setState(before => (before.key === state.key ? { ...before, visible: false } : before)),
    [state.key],
  );
  return { ...state, hasOpened: state.key > 0, open, close };
}
