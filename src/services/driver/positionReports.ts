import type { Point } from '@huacal/contract';
import { onConnected, sendToServer } from '../core/connection';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';

const INTERVAL_MS = { online: 10_000, delivering: 5_000 };
/** The server timestamps a position on arrival, so an older fix is not sent. */
const MAX_FIX_AGE_MS = 30_000;

/** Sends the driver's position at the interval of `activity`, until the returned function is called. */
export function reportPosition(activity: keyof typeof INTERVAL_MS): () => void {
  const intervalMs = INTERVAL_MS[activity];
  let latestFix: { position: Point; receivedAt: number } | undefined;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;
  let nextReportAt = 0;

  const getFreshPosition = () =>
    latestFix && Date.now() - latestFix.receivedAt < MAX_FIX_AGE_MS
      ? latestFix.position
      : undefined;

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
    latestFix = { position, receivedAt: Date.now() };
    if (isReportDue) {
      sendReport();
    }
  }

  const startWatching = () => getPorts().location.watch(onPosition, () => (latestFix = undefined));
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
    cleanups.forEach(cleanup => cleanup());
  };
}
