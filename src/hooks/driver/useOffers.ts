import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  offersQuery,
  refreshOffers,
  subscribeToOffers,
} from '../../services/driver/offers.service';
import { useOpenOrders } from '../orders/useOrders';

const POLL_MS = { paused: 5_000, delivering: 10_000, free: 30_000 };

export function useOffers() {
  const orders = useOpenOrders('driver').data ?? [];
  const routeKey = orders.map(({ id, status }) => `${id} ${status}`).join();
  const isFree = orders.length === 0;
  // A driver on a delivery spends data on offers only while looking at them.
  const isEnabled = useIsFocused() || isFree;
  const query = useQuery({ ...offersQuery, enabled: isEnabled });

  useEffect(subscribeToOffers, []);
  // What fits the route changes with each stop. As a cleanup, this skips the first render.
  useEffect(
    () => () => {
      void refreshOffers();
    },
    [routeKey],
  );

  // No event says that the driver has ridden into reach of a store, or been found again.
  // `refetchInterval` would restart at each event, and so never elapse on a busy night.
  const pollMs = POLL_MS[isFree ? (query.data?.paused ? 'paused' : 'free') : 'delivering'];
  useEffect(() => {
    const timer = setInterval(() => AppState.currentState === 'active' && refreshOffers(), pollMs);
    return () => clearInterval(timer);
  }, [pollMs]);
  return query;
}
