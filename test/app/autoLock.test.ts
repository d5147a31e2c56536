import { beforeEach, expect, test, vi } from 'vitest';
import { setAutoLockPrevented } from '../../platform/autoLock';
import { voice } from '../../platform/voice';

const application = vi.hoisted(() => ({ isIdleTimerDisabled: false, isTagActive: false }));

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-permissions', () => ({}));
vi.mock('react-native-webrtc', () => ({}));
vi.mock('../../platform/permissions', () => ({}));
vi.mock('../../platform/notifications/incomingCall', () => ({ withdrawCall() {} }));
// KeepAwakeModule.swift
vi.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    application.isIdleTimerDisabled ||= !application.isTagActive;
    application.isTagActive = true;
  },
  async deactivateKeepAwake() {
    application.isIdleTimerDisabled = false;
    application.isTagActive = false;
  },
}));
// RNInCallManager.m
vi.mock('react-native-incall-manager', () => {
  function setKeepScreenOn(isOn) {
    application.isIdleTimerDisabled = isOn;
  }
  return {
    default: {
      setKeepScreenOn,
      start: () => setKeepScreenOn(true),
      stop: () => setKeepScreenOn(false),
      stopRingtone() {},
      stopRingback() {},
    },
  };
});

beforeEach(() => setAutoLockPrevented(false));

function makeCall() {
  voice.setSound('conversation');
  voice.setSound('off');
}

test("an open store's iPhone stays awake after a call", () => {
  setAutoLockPrevented(true);
  makeCall();
  expect(application.isIdleTimerDisabled).toBe(true);
});

test('any other iPhone can lock after a call', () => {
  makeCall();
  expect(application.isIdleTimerDisabled).toBe(false);
});
