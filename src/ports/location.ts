import type { Point } from '@huacal/contract';
import type { PermissionAnswer } from './permission';

/** `background` also requires the precise location. */
type LocationUse = 'foreground' | 'background';

export interface Locator {
  isAllowed(use: LocationUse): Promise<boolean>;
  ask(use: LocationUse): Promise<PermissionAnswer>;
  /** Rejects when the phone cannot find itself. */
  current(): Promise<{ point: Point; accuracyMeters: number }>;
  /** Reports every few seconds, moving or not, until the returned function is called. */
  watch(onPosition: (position: Point) => void, onLost: () => void): () => void;
}
