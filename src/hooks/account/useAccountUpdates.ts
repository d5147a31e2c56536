import { useEffect } from 'react';
import { tellServerMyLanguage } from '../../services/auth/language.service';
import { onConnected } from '../../services/core/connection';

/** Sends the app's language to the server for each `userId` and after each reconnection. */
export function useAccountUpdates(userId: string | undefined): void {
  useEffect(() => {
    void tellServerMyLanguage();
    return onConnected(tellServerMyLanguage);
  }, [userId]);
}
