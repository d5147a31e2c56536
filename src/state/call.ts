import type { CallEnding, VoiceCall } from '@huacal/contract';
import { create } from 'zustand';

/** Who a call is with, and about which order. */
export type CallParties = Pick<VoiceCall, 'orderId' | 'orderCode' | 'ownRole' | 'other'>;

export type CallOutcome =
  { ending: CallEnding | 'no_microphone' } | { ending: 'refused'; message: string };

export type CallPhase =
  | { status: 'dialing' | 'incoming' | 'connecting' | 'reconnecting' }
  | { status: 'talking'; since: number }
  | ({ status: 'over' } & CallOutcome);

export interface ShownCall {
  parties: CallParties;
  phase: CallPhase;
  isMuted: boolean;
  isOnSpeaker: boolean;
}

export const useShownCall = create<{ call?: ShownCall }>(() => ({}));
