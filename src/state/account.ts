import { create } from 'zustand';

interface AccountState {
  isSignedIn: boolean;
  /** The last session ended because its account was deleted. */
  wasDeleted: boolean;
  /** The server's explanation, if a suspension ended the last session. */
  suspensionMessage?: string;
}

export const useAccount = create<AccountState>(() => ({
  isSignedIn: false,
  wasDeleted: false,
}));
