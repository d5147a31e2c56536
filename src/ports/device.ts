import type { Point } from '@huacal/contract';

export interface Device {
  /** The phone's language, such as `es-MX`. */
  languageTag(): string;
  /** A version 4 UUID from the system's secure generator. */
  randomId(): string;
  /** A monotonic clock, which times taps. */
  getUptimeMs(): number;
  haptic(kind: 'tap' | 'success' | 'error'): void;
  /** Rejects when the phone has no maps app. */
  openMaps(destination: Point): Promise<void>;
  /** Rejects when the device cannot make calls. */
  openDialer(e164: string): Promise<void>;
  openSettings(): Promise<void>;
  openInBrowser(url: string): Promise<void>;
  /** Reports the link that launched the app, then each later one, until the returned function is called. */
  watchLinks(listener: (url: string) => void): () => void;
}
