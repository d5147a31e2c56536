import { useEffect } from 'react';
import { refreshMe } from '../services/auth/account.service';
import { tellServerMyLanguage } from '../services/auth/language.service';
import { onConnected, onServerEvent } from '../services/core/connection';

/** Keeps the phone's and the server's view of the account in step. */
export function useAccountUpdates(userId: string | undefined): void {
  useEffect(() => onServerEvent('account:changed', refreshMe), []);
  useEffect(() => {
    void tellServerMyLanguage();
    return onConnected(tellServerMyLanguage);
  }, [userId]);
}
