import { create } from 'zustand';

interface AccountState {
  isSignedIn: boolean;
  /** The last session ended because its account was deleted. */
  wasDeleted: boolean;
  /** Set if a suspension ended the last session. `contact` is the operator's. */
  suspension?: { contact: string };
}

export const useAccount = create<AccountState>(() => ({
  isSignedIn: false,
  wasDeleted: false,
}));
