import { openingOf } from '@huacal/contract';
import { useBackgroundNeeds } from '../../state/background';
import { serverNow } from '../../state/link';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { scheduleRepeatingTask } from '../core/scheduler';
import { getActivity, getCachedStore, getExpectedActivity } from './activity';
import { combineCleanups, watchCache, type Cleanup } from './cacheEffects';

/** No event marks closing time. */
const UPDATE_INTERVAL_MS = 60_000;

/** 0 during the store's opening hours, of which a pause is a part. Null if it will not open. */
function getMsUntilOpening(timeZone: string): number | null {
  const store = getCachedStore();
  if (!store?.approved) {
    return null;
  }
  const now = serverNow();
  const { openNow, opensAt } = openingOf({ ...store, pausedUntil: null }, now, timeZone);
  if (openNow) {
    return 0;
  }
  return opensAt ? Date.parse(opensAt) - now : null;
}

/** Keeps the phone awake during a store's opening hours, a driver's shift or a test order. */
export function startWakeLock(timeZone: string): Cleanup {
  const { background } = getPorts();

  function updateWakeLock() {
    const activity = getExpectedActivity();
    const isOnShift = activity === 'online' || activity === 'delivering';
    const msUntilOpening = getMsUntilOpening(timeZone);
    background.setWakeLock(
      isOnShift || useBackgroundNeeds.getState().testOrder ? 0 : msUntilOpening,
    );
    background.setAutoLockPrevented(msUntilOpening === 0);
  }

  function releaseWakeLock() {
    background.setWakeLock(null);
    background.setAutoLockPrevented(false);
  }

  return combineCleanups(
    watchCache(getActivity, updateWakeLock),
    watchCache(getCachedStore, updateWakeLock),
    useBackgroundNeeds.subscribe(updateWakeLock),
    onForeground(updateWakeLock),
    scheduleRepeatingTask(updateWakeLock, UPDATE_INTERVAL_MS),
    releaseWakeLock,
  );
}
