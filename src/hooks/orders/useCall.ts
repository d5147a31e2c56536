import {
  answerCall,
  closeCall,
  setCallMuted,
  setCallSpeaker,
  startCall,
} from '../../services/call/call.service';
import { useShownCall } from '../../state/call';

const controls = {
  start: startCall,
  answer: answerCall,
  close: closeCall,
  setMuted: setCallMuted,
  setSpeaker: setCallSpeaker,
};

export const useCallControls = () => controls;

export const useCall = () => useShownCall(state => state.call);
