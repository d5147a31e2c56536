import type { Point } from '@huacal/contract';
import { useGpsStatus } from '../../state/phone';
import { onConnected, sendToServer } from '../core/connection';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import { getFreshPosition, MAX_FIX_AGE_MS, setLatestFix } from './latestFix';

const INTERVAL_MS = { online: 10_000, delivering: 5_000 };

/** Sends the driver's position at the interval of `activity`, until the returned function is called. */
export function reportPosition(activity: keyof typeof INTERVAL_MS): () => void {
  const intervalMs = INTERVAL_MS[activity];
  let cancelReport: CancelTask | undefined;
  let cancelFixTimeout = scheduleTask(onFixLost, MAX_FIX_AGE_MS);
  let nextReportAt = 0;

  function sendReport() {
    cancelReport?.();
    const position = getFreshPosition();
    if (position) {
      sendToServer('driver:position', position);
      nextReportAt = Date.now() + intervalMs;
      cancelReport = scheduleTask(sendReport, intervalMs);
    }
  }

  /** Also runs on a timeout, because a watcher that loses the signal may report nothing. */
  function onFixLost() {
    setLatestFix();
    useGpsStatus.setState({ isLost: true });
  }

  function onPosition(position: Point) {
    // Android's timers pause while the CPU is suspended, so each fix also checks the wall clock.
    const isReportDue = !getFreshPosition() || Date.now() >= nextReportAt;
    setLatestFix(position);
    useGpsStatus.setState({ isLost: false });
    cancelFixTimeout();
    cancelFixTimeout = scheduleTask(onFixLost, MAX_FIX_AGE_MS);
    if (isReportDue) {
      sendReport();
    }
  }

  const startWatching = () => getPorts().location.watch(onPosition, onFixLost);
  let stopWatching = startWatching();

  /** The driver may have enabled location in Settings. */
  function restartWatchingIfStale() {
    if (!getFreshPosition()) {
      stopWatching();
      stopWatching = startWatching();
    }
  }

  const cleanups = [onConnected(sendReport), onForeground(restartWatchingIfStale)];
  return () => {
    cancelReport?.();
    cancelFixTimeout();
    stopWatching();
    setLatestFix();
    useGpsStatus.setState({ isLost: false });
    cleanups.forEach(cleanup => cleanup());
  };
}
