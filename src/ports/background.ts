import type { AlertText } from './alarm';

export type BackgroundNeed = 'location' | 'listening' | 'call';

/** Keeps the app running on a locked phone. */
export interface BackgroundWork {
  /**
   * Replaces the previous request. Empty `needs` let the app sleep. `resumePrompt` is posted if a
   * reboot, an update or the system ends the app meanwhile.
   */
  keepAlive(needs: BackgroundNeed[], text: AlertText, resumePrompt?: AlertText): Promise<void>;
  /** Keeps the CPU, and so the timers, running from `delayMs` on. Null releases it. */
  setWakeLock(delayMs: number | null): void;
  /** Keeps the screen on, on a system that suspends the app of a locked phone. */
  setAutoLockPrevented(isPrevented: boolean): void;
}
