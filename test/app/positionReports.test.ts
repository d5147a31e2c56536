import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scheduleWithJsTimer } from '../../platform/jsTimer';
import { sendToServer } from '../../src/services/core/connection';
import { setPorts } from '../../src/services/core/ports';
import { reportPosition } from '../../src/services/driver/positionReports';
import { useGpsStatus } from '../../src/state/phone';

vi.mock('../../src/services/core/foreground', () => ({ onForeground: () => () => {} }));
vi.mock('../../src/services/core/connection', () => ({
  onConnected: () => () => {},
  sendToServer: vi.fn(),
}));

const position = { lat: 17.06, lng: -96.72 };
let emitFix, stopReporting;

beforeEach(() => {
  vi.useFakeTimers();
  sendToServer.mockClear();
  setPorts({
    scheduleTask: scheduleWithJsTimer,
    location: {
      watch(onPosition) {
        emitFix = onPosition;
        return () => {};
      },
    },
  });
  stopReporting = reportPosition('delivering');
});
afterEach(() => stopReporting());

test('with timers paused, as in CPU suspend, fixes are still reported every 5 s', () => {
  for (let second = 0; second <= 10; second++) {
    emitFix(position);
    vi.setSystemTime(Date.now() + 1_000);
  }
  expect(sendToServer).toHaveBeenCalledTimes(3);
});

test('with timers running, a fix every second adds no extra reports', () => {
  for (let second = 0; second <= 10; second++) {
    emitFix(position);
    vi.advanceTimersByTime(1_000);
  }
  expect(sendToServer).toHaveBeenCalledTimes(3);
});

test('a fix is no longer reported once it is 30 s old', () => {
  emitFix(position);
  vi.advanceTimersByTime(120_000);
  expect(sendToServer).toHaveBeenCalledTimes(6);
});

test('GPS counts as lost once the watcher has been silent for 30 s', () => {
  emitFix(position);
  vi.advanceTimersByTime(29_000);
  expect(useGpsStatus.getState().isLost).toBe(false);
  vi.advanceTimersByTime(1_000);
  expect(useGpsStatus.getState().isLost).toBe(true);
});
