import type { Voice } from '../../src/ports/voice';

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
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
    return stream && { stream, close: () => stream.getTracks().forEach(track => track.stop()) };
  },
  createPeer(settings) {
    const peer = (heard.peer = new RTCPeerConnection(settings));
    const earpiece = Object.assign(new Audio(), { autoplay: true });
    peer.addEventListener('track', ({ track }) => (earpiece.srcObject = new MediaStream([track])));
    return peer;
  },
  ring: () => (heard.sound = 'ringtone'),
  setSound: sound => (heard.sound = sound),
  setSpeaker: isOn => (heard.isOnSpeaker = isOn),
};
