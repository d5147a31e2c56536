import type { UpdateRequirement } from '@huacal/contract';
import { create } from 'zustand';

interface AppUpdateState {
  /** Set while the server rejects this build. It is not persisted, so an update clears it. */
  requirement: UpdateRequirement | null;
  hasSuggestedUpdate: boolean;
}

export const useAppUpdate = create<AppUpdateState>(() => ({
  requirement: null,
  hasSuggestedUpdate: false,
}));
