import type { ServerEvents } from '@huacal/contract';
import { useEffect } from 'react';
import { onServerEvent } from '../../services/core/connection';
import { onForeground } from '../../services/core/foreground';

/** Refreshes at the event, and whenever the person comes back to the app. */
export function useRefreshOn(event: keyof ServerEvents, refresh: () => unknown): void {
  useEffect(() => onServerEvent(event, refresh), [event, refresh]);
  useEffect(() => onForeground(refresh), [refresh]);
}
