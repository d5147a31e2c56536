import type { AlertText } from './alarm';

export type BackgroundNeed = 'location' | 'listening' | 'call';

/** Keeps the app running on a locked phone. */
export interface BackgroundWork {
  /** Replaces what was asked before. An empty list lets the app sleep. */
  keepAlive(needs: BackgroundNeed[], text: AlertText): Promise<void>;
}
