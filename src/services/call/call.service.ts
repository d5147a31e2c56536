import type { CallEnding, VoiceCall } from '@huacal/contract';
import { useShownCall, type CallParties } from '../../state/call';
import { api } from '../core/api';
import { onConnected, onServerEvent } from '../core/connection';
import { Conversation, tellServerOfEnd } from './Conversation';

let latest: Conversation | undefined;

const ongoing = () => (latest?.isOver ? undefined : latest);
const ongoingWithId = (id: string) => (latest?.call?.id === id ? ongoing() : undefined);

export function startCall(parties: CallParties): void {
  if (!ongoing()) {
    latest = new Conversation(parties);
    void latest.dial();
  }
}

export const answerCall = () => ongoing()?.answer();
export const setCallMuted = (isMuted: boolean): void => ongoing()?.setMuted(isMuted);
export const setCallSpeaker = (isOn: boolean): void => ongoing()?.setSpeaker(isOn);

/** Declines or hangs up, and closes the call's screen. */
export function closeCall(): void {
  ongoing()?.leave();
  useShownCall.setState({ call: undefined });
}

function followServer(call: VoiceCall) {
  const isKnown = latest?.call?.id === call.id;
  const conversation = ongoing();
  if (call.direction === 'incoming' && call.status === 'ringing' && !isKnown) {
    conversation?.finish();
    latest = new Conversation(call);
    latest.ring(call);
  } else if (!conversation) {
    // The app restarted, or hung up with no signal, and the server still holds the call.
    tellServerOfEnd(call.id, !isKnown);
  } else if (call.status === 'answered' && (isKnown || !conversation.call)) {
    conversation.openLine(call);
  }
}

function endedByServer(callId: string, ending: CallEnding) {
  const conversation = ongoingWithId(callId);
  // A call that this phone never took just stops; a missed one leaves a notification.
  conversation?.finish(conversation.isRinging ? undefined : { ending });
}

async function catchUp() {
  const knownId = ongoing()?.call?.id;
  const calls = await api('listCalls').catch(() => undefined);
  if (calls && knownId && !calls.items.some(call => call.id === knownId)) {
    endedByServer(knownId, 'hung_up');
  }
  calls?.items.forEach(followServer);
}

/** Lets this phone be rung, until the returned function is called. */
export function listenForCalls(): () => void {
  const stops = [
    onServerEvent('call:changed', followServer),
    onServerEvent('call:ended', ({ callId, ending }) => endedByServer(callId, ending)),
    onServerEvent('call:signal', ({ callId, signal }) => ongoingWithId(callId)?.receive(signal)),
    onServerEvent('resync', catchUp),
    onConnected(catchUp),
    closeCall,
  ];
  void catchUp();
  return () => stops.forEach(stop => stop());
}
