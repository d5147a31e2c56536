import type { Point } from '@huacal/contract';
import { onConnected, sendToServer } from '../core/connection';
import { onForeground } from '../core/foreground';
import { phone } from '../core/phone';

const EVERY_MS = { online: 10_000, delivering: 5_000 };
/** The server dates a position by its arrival, so an old one must not be sent as new. */
const FRESH_MS = 30_000;

/** Sends the driver's position at a steady pace, until the returned function is called. */
export function reportPosition(pace: keyof typeof EVERY_MS): () => void {
  let latest: { position: Point; at: number } | undefined;

  const freshPosition = () =>
    latest && Date.now() - latest.at < FRESH_MS ? latest.position : undefined;

  function report() {
    const position = freshPosition();
    if (position) {
      sendToServer('driver:position', position);
    }
  }

  function onPosition(position: Point) {
    const wasLost = !freshPosition();
    latest = { position, at: Date.now() };
    if (wasLost) {
      report();
    }
  }

  const watch = () => phone().location.watch(onPosition, () => (latest = undefined));
  let stopWatching = watch();

  /** The driver may be back from Settings with location turned on. */
  function watchAgainIfLost() {
    if (!freshPosition()) {
      stopWatching();
      stopWatching = watch();
    }
  }

  const timer = setInterval(report, EVERY_MS[pace]);
  const stops = [onConnected(report), onForeground(watchAgainIfLost)];
  return () => {
    clearInterval(timer);
    stopWatching();
    stops.forEach(stop => stop());
  };
}
