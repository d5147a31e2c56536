import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackgroundNeed } from '../ports/background';
import { phone } from '../services/core/phone';
import { useBackgroundNeeds } from '../state/background';
import { useForegroundCount } from './useForegroundCount';
import type { Occupation } from './useOccupation';

const NEEDS: Record<NonNullable<Occupation>, BackgroundNeed[]> = {
  delivering: ['location', 'listening'],
  online: ['location', 'listening'],
  store: ['listening'],
  order: ['listening'],
};

// Android refuses to start the service from the background; the next return to the app tries again.
const tryOnReturn = () => {};

function letSleep() {
  phone().background.keepAlive([], { title: '', body: '' }).catch(tryOnReturn);
}

/** Keeps the app running on a locked phone for as long as something needs it. */
export function useBackgroundWork(occupation: Occupation): void {
  const { t } = useTranslation('notices');
  const isOnCall = useBackgroundNeeds(needs => needs.call);
  const returns = useForegroundCount();

  useEffect(() => {
    const reason = isOnCall ? 'call' : occupation;
    if (!reason) {
      return letSleep();
    }
    const needs = (occupation ? NEEDS[occupation] : []).concat(isOnCall ? 'call' : []);
    const text = { title: t(`background.${reason}.title`), body: t(`background.${reason}.body`) };
    phone().background.keepAlive(needs, text).catch(tryOnReturn);
  }, [occupation, isOnCall, returns, t]);

  useEffect(() => letSleep, []);
}
