import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import type { Voice } from '../src/ports/voice';
import { isAutoLockPrevented } from './autoLock';
import { announceCall, withdrawCall } from './notifications/incomingCall';
import { askPermission } from './permissions';
import { queuePermissionRequest } from './serialQueue';

const UNTIL_STOPPED = -1;
// A pattern is played once, so it spells out half a minute of pulses.
const PULSES = Array.from({ length: 30 }, () => 1_000);

async function openMicrophone(allowsHeadset: boolean) {
  if ((await askPermission('microphone')) !== 'granted') {
    return null;
  }
  // From Android 12 (API 31), InCallManager ignores Bluetooth headsets without this permission.
  if (allowsHeadset && Platform.OS === 'android' && Platform.Version >= 31) {
    await queuePermissionRequest(() => request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT));
  }
  const stream = await mediaDevices.getUserMedia({ audio: true });
  return { stream, close: () => stream.release() };
}

export const voice: Voice = {
  openMicrophone: ({ allowsHeadset }) => openMicrophone(allowsHeadset).catch(() => null),

  createPeer: settings => new RTCPeerConnection(settings),

  ring(text) {
    InCallManager.startRingtone('_DEFAULT_', PULSES, 'playback', UNTIL_STOPPED);
    announceCall(text);
  },

  setSound(sound) {
    withdrawCall();
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
    if (sound === 'off') {
      InCallManager.stop();
      // `stop` clears iOS's `idleTimerDisabled`, and expo-keep-awake sets it only for a new tag.
      if (isAutoLockPrevented()) {
        InCallManager.setKeepScreenOn(true);
      }
    } else {
      InCallManager.start({ media: 'audio', ringback: sound === 'ringback' ? '_DTMF_' : '' });
    }
  },

  // `false` would force the earpiece even on a driver's headset. Null, which the library
  // documents but does not type, returns to the usual route.
  setSpeaker: isOn => InCallManager.setForceSpeakerphoneOn((isOn || null) as boolean),
};
