import type { Voice } from '../../src/ports/voice';
import { askFor } from './standIns/thisPhone';
import { peerWithoutRelay } from './withoutRelay';

/** What a phone would be doing with its speaker, for tests to read. */
const heard = {
  sound: 'off',
  isOnSpeaker: false,
  peer: undefined as RTCPeerConnection | undefined,
};
Object.assign(window, { heard });

/** Real WebRTC with the computer's microphone. Ringing makes no sound. */
export const voice: Voice = {
  async openMicrophone() {
    if (askFor('microphone') !== 'granted') {
      return null;
    }
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    return stream && { stream, close: () => stream.getTracks().forEach(track => track.stop()) };
  },
  createPeer(settings) {
    const hasRelay = settings.iceServers.some(({ urls }) => urls.length > 0);
    const peer = (heard.peer = hasRelay ? new RTCPeerConnection(settings) : peerWithoutRelay());
    const earpiece = Object.assign(new Audio(), { autoplay: true });
    peer.addEventListener('track', ({ track }) => (earpiece.srcObject = new MediaStream([track])));
    return peer;
  },
  ring: () => (heard.sound = 'ringtone'),
  setSound: sound => (heard.sound = sound),
  setSpeaker: isOn => (heard.isOnSpeaker = isOn),
};
