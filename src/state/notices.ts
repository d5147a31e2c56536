import { create } from 'zustand';
import { keptSlice } from '../services/core/kept';

export interface Cancellation {
  orderId: string;
  title: string;
  body: string;
}

export const useCancellations = keptSlice<{ items: Cancellation[] }>('cancellations', 1, () => ({
  items: [],
}));

const allBut = (orderId: string) =>
  useCancellations.getState().items.filter(item => item.orderId !== orderId);

export function pinCancellation(cancellation: Cancellation): void {
  useCancellations.setState({ items: [cancellation, ...allBut(cancellation.orderId)] });
}

export function dismissCancellation(orderId: string): void {
  useCancellations.setState({ items: allBut(orderId) });
}

/** Empty until the person has answered. */
export const usePushPermission = create<{ isRefused?: boolean }>(() => ({}));
