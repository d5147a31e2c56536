import type { Role } from '@huacal/contract';
import type { Controls, HandsetState } from './handset';

export interface PhoneReport {
  handset: HandsetState;
  /** Null while nobody is signed in. */
  role: Role | null;
  isDriving: boolean;
  /** Why the last command failed. */
  trouble: string | null;
}

export type TetherMessage =
  | { kind: 'set'; controls: Partial<Controls> }
  | { kind: 'signIn'; phone: string }
  | { kind: 'drive' | 'stopDriving' | 'restart' | 'erase' }
  | { kind: 'switchedOn' }
  | { kind: 'report'; report: PhoneReport };

/** The line between the dev page and one phone, in a frame or in a window of its own. */
export function tetherTo(phoneName: string, onMessage: (message: TetherMessage) => void) {
  const channel = new BroadcastChannel(`phone/${phoneName}`);
  channel.onmessage = ({ data }) => onMessage(data);
  return (message: TetherMessage) => channel.postMessage(message);
}
