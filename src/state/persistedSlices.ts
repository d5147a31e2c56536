import type { StoreApi } from 'zustand';
import { useAddressChoice } from './addressChoice';
import { useCardVerification } from './cardVerification';
import { useCartSlice } from './cart';
import { useDrafts } from './chat';
import { useClosedDayHours } from './closedDayHours';
import { useDelivery } from './delivery';
import { useLanguageSync } from './languageSync';
import { useCancellations, useShownNotifications, useUnreadEndings } from './notices';
import { useOutbox } from './outbox';
import { useAttempt } from './placing';
import { useRole } from './role';
import { useSavedRoutes } from './savedRoutes';

/** Every store made by `createPersistedSlice`. A test fails if one is missing. */
export const persistedSlices = [
  useAddressChoice,
  useAttempt,
  useCancellations,
  useCardVerification,
  useCartSlice,
  useClosedDayHours,
  useDelivery,
  useDrafts,
  useLanguageSync,
  useOutbox,
  useRole,
  useSavedRoutes,
  useShownNotifications,
  useUnreadEndings,
];

/** Requires `accountStorage` to be open. */
export function restorePersistedSlices(): void {
  persistedSlices.forEach(slice => slice.persist.rehydrate());
}

export function resetPersistedSlices(): void {
  for (const slice of persistedSlices as StoreApi<object>[]) {
    slice.setState(slice.getInitialState(), true);
  }
}
