import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage';
import { onSignOut } from './signOutTasks';

const restorers: (() => unknown)[] = [];

/**
 * A zustand slice that survives a restart and is emptied at sign-out. Raise `version` when its
 * shape changes: what was stored under another version is dropped.
 */
export function keptSlice<State extends object>(
  name: string,
  version: number,
  initial: StateCreator<State, [['zustand/persist', unknown]]>,
) {
  const slice = create<State>()(
    persist<State, [], [], Partial<State>>(initial, {
      name,
      version,
      storage: createJSONStorage(() => accountStorage),
      migrate: () => ({}),
    }),
  );
  restorers.push(slice.persist.rehydrate);
  onSignOut(() => slice.setState(slice.getInitialState(), true));
  return slice;
}

/** For the slices that were made before the account's storage was open. */
export function restoreKeptSlices(): void {
  restorers.forEach(restore => restore());
}
