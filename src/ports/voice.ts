import type { RelayAccess } from '@huacal/contract';
import type { AlertText } from './alarm';

interface Track {
  enabled: boolean;
}

interface Stream {
  getAudioTracks(): Track[];
}

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of `RTCPeerConnection` that phones and browsers share. */
export interface Peer {
  readonly connectionState: string;
  addEventListener(name: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    name: 'icecandidate',
    listener: (event: { candidate: { candidate: string } | null }) => void,
  ): void;
  addTrack(track: Track, stream: Stream): unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMLineIndex: number }): Promise<void>;
  close(): void;
}

export interface Microphone {
  stream: Stream;
  close(): void;
}

export interface Voice {
  /** Requests permission first, for Bluetooth headsets too if `allowsHeadset`. Null when unavailable. */
  openMicrophone(options: { allowsHeadset: boolean }): Promise<Microphone | null>;
  /** The sound that the peer receives is played. */
  createPeer(settings: {
    iceServers: RelayAccess[];
    iceTransportPolicy: 'relay';
    bundlePolicy: 'max-bundle';
  }): Peer;
  /** Rings for an incoming call, and names it on a locked phone, until `setSound`. */
  ring(text: AlertText): void;
  setSound(sound: 'ringback' | 'conversation' | 'off'): void;
  setSpeaker(isOn: boolean): void;
}
