import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage';

/** Converts the stored state of one version to the next. It declares the type of its own input. */
type Migration = (stored: never) => object;

/**
 * Creates a zustand store that survives a restart and is reset at sign-out, once it is listed in
 * src/state/persistedSlices.ts. A new top-level field takes its initial value. For any other change
 * of shape, append to `migrations`, whose first item converts version 1 to version 2.
 */
export function createPersistedSlice<State extends object>(
  name: string,
  getInitialState: () => State,
  migrations: Migration[] = [],
) {
  return create<State>()(
    persist<State, [], [], unknown>(getInitialState, {
      name,
      version: migrations.length + 1,
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
      migrate: (stored, version) =>
        migrations.slice(version - 1).reduce((state, migrate) => migrate(state as never), stored),
    }),
  );
}
