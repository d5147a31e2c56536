import { sameEveryDay } from '@huacal/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scheduleWithJsTimer } from '../../platform/jsTimer';
import { combineCleanups } from '../../src/services/background/cacheEffects';
import { startKeepAlive } from '../../src/services/background/keepAlive';
import { startWakeLock } from '../../src/services/background/wakeLock';
import { setPorts } from '../../src/services/core/ports';
import { queryClient } from '../../src/services/core/queries';
import { ownStoreQuery } from '../../src/services/store/store.service';
import { runWithBackgroundNeed } from '../../src/state/background';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));

const HOUR_MS = 3_600_000;
const hours = sameEveryDay([{ open: '09:00', close: '17:00' }]);
let background, stopTasks;

function startAt(townTime, changes) {
  vi.setSystemTime(`2027-01-06T${townTime}:00-06:00`);
  queryClient.setQueryData(ownStoreQuery.queryKey, {
    approved: true,
    isOpen: true,
    hours,
    ...changes,
  });
  stopTasks = combineCleanups(startWakeLock('America/Mexico_City'), startKeepAlive());
}

beforeEach(() => {
  vi.useFakeTimers();
  background = {
    keepAlive: vi.fn(async () => {}),
    setWakeLock: vi.fn(),
    setAutoLockPrevented: vi.fn(),
  };
  setPorts({ background, scheduleTask: scheduleWithJsTimer });
});
afterEach(() => stopTasks());

test('in opening hours the phone stays awake, also during a pause', () => {
  startAt('12:00', { pausedUntil: '2027-01-06T18:30:00Z' });
  expect(background.setWakeLock).toHaveBeenLastCalledWith(0);
  expect(background.setAutoLockPrevented).toHaveBeenLastCalledWith(true);
});

test('at closing time the phone may sleep until the next opening', () => {
  startAt('16:59');
  vi.advanceTimersByTime(60_000);
  expect(background.setWakeLock).toHaveBeenLastCalledWith(16 * HOUR_MS);
  expect(background.setAutoLockPrevented).toHaveBeenLastCalledWith(false);
});

test('a store that is switched off holds no wake lock', () => {
  startAt('12:00', { isOpen: false });
  expect(background.setWakeLock).toHaveBeenLastCalledWith(null);
});

test("an open store's service has a resume prompt", () => {
  startAt('12:00');
  expect(background.keepAlive.mock.lastCall[2].title).toBe('Huacal se detuvo');
});

test('the service starts before going online succeeds, and stops if it fails', async () => {
  startAt('12:00', { approved: false });
  const attempt = runWithBackgroundNeed('goingOnline', () => Promise.reject(new Error('No fix')));
  expect(background.keepAlive.mock.lastCall[0]).toEqual(['location', 'listening']);
  await expect(attempt).rejects.toThrow('No fix');
  expect(background.keepAlive.mock.lastCall[0]).toEqual([]);
});
