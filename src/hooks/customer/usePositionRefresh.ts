import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { isInForeground, onForeground } from '../../services/core/foreground';
import type { Origin } from '../../services/customer/stores.service';
import { refreshPosition } from '../../services/customer/whereabouts.service';

const REFRESH_INTERVAL_MS = 120_000;

/** While `origin` is the phone's position, keeps it current, and the stores listed around it. */
export function usePositionRefresh({ name, point }: Origin): void {
  const client = useQueryClient();
  const isActive = useIsFocused() && name === 'phone';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    void refreshPosition();
    const timer = setInterval(() => isInForeground() && refreshPosition(), REFRESH_INTERVAL_MS);
    const unsubscribe = onForeground(refreshPosition);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isActive]);

  // The lists' keys omit the phone's position, so a move does not refetch them by itself.
  const phonePoint = name === 'phone' ? point : undefined;
  const lastPoint = useRef(phonePoint);
  useEffect(() => {
    if (phonePoint && lastPoint.current && phonePoint !== lastPoint.current) {
      void client.invalidateQueries({ queryKey: ['nearbyStores'] });
      void client.invalidateQueries({ queryKey: ['storeSearch'] });
    }
    lastPoint.current = phonePoint;
  }, [client, phonePoint]);
}
