import { useEffect } from 'react';
import {
  answerCall,
  closeCall,
  listenForCalls,
  setCallMuted,
  setCallSpeaker,
  startCall,
} from '../services/call/call.service';
import { useShownCall } from '../state/call';

const controls = {
  start: startCall,
  answer: answerCall,
  close: closeCall,
  setMuted: setCallMuted,
  setSpeaker: setCallSpeaker,
};

export const useCallControls = () => controls;

/** The call on show. The phone can be rung while a component that uses this is mounted. */
export function useCall() {
  useEffect(listenForCalls, []);
  return useShownCall(state => state.call);
}
