import type { Point } from '@huacal/contract';
import { onConnected, sendToServer } from '../core/connection';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { getFreshPosition, setLatestFix } from './latestFix';

const INTERVAL_MS = { online: 10_000, delivering: 5_000 };

/** Sends the driver's position at the interval of `activity`, until the returned function is called. */
export function reportPosition(activity: keyof typeof INTERVAL_MS): () => void {
  const intervalMs = INTERVAL_MS[activity];
  let reportTimer: ReturnType<typeof setTimeout> | undefined;
  let nextReportAt = 0;

  function sendReport() {
    clearTimeout(reportTimer);
    const position = getFreshPosition();
    if (position) {
      sendToServer('driver:position', position);
      nextReportAt = Date.now() + intervalMs;
      reportTimer = setTimeout(sendReport, intervalMs);
    }
  }

  function onPosition(position: Point) {
    // Android's timers pause while the CPU is suspended, so each fix also checks the wall clock.
    const isReportDue = !getFreshPosition() || Date.now() >= nextReportAt;
    setLatestFix(position);
    if (isReportDue) {
      sendReport();
    }
  }

  const startWatching = () => getPorts().location.watch(onPosition, () => setLatestFix());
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
    clearTimeout(reportTimer);
    stopWatching();
    setLatestFix();
    cleanups.forEach(cleanup => cleanup());
  };
}
