import { create } from 'zustand';

export const useAccount = create(() => ({
  isSignedIn: false,
  /** The last session ended because its account was deleted. */
  wasDeleted: false,
}));
