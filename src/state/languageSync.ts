import type { Language } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

export const useLanguageSync = createPersistedSlice<{
  /** The language that this phone last sent to the server. Null after signing in. */
  sentLanguage: Language | null;
  /** A choice in Profile has not reached the server yet. */
  hasUnsentChoice: boolean;
}>('languageSync', () => ({ sentLanguage: null, hasUnsentChoice: false }));
