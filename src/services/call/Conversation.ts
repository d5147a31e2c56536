import type { CallSignal, VoiceCall } from '@huacal/contract';
import { translator } from '../../copy';
import type { Microphone } from '../../ports/voice';
import { setBackgroundNeed } from '../../state/background';
import { useShownCall, type CallOutcome, type CallParties, type ShownCall } from '../../state/call';
import { serverNow } from '../../state/link';
import { api } from '../core/api';
import { isRefusal, messageOf } from '../core/ApiError';
import { sendToServer } from '../core/connection';
import { getPorts } from '../core/ports';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import { VoiceLine } from './VoiceLine';

// The server ends an unanswered call. This is for a phone that lost its signal meanwhile.
const LONGEST_RING_MS = 60_000;

/** A hang-up that does not arrive is sent again when the connection returns. */
export function tellServerOfEnd(id: string, dropped: boolean): void {
  api('endCall', { params: { id }, body: { dropped } }).catch(() => undefined);
}

/** One call on this phone, from its first ring to its end. */
export class Conversation {
  call?: VoiceCall;
  isOver = false;
  private shown: ShownCall;
  private microphone?: Microphone;
  private line?: VoiceLine;
  private cancelRingTimeout?: CancelTask;
  private talkingSince?: number;

  constructor(parties: CallParties) {
    this.shown = { parties, phase: { status: 'dialing' }, isMuted: false, isOnSpeaker: false };
  }

  async dial(): Promise<void> {
    const { orderId, other } = this.shown.parties;
    this.show({});
    if (!(await this.takeMicrophone())) {
      return;
    }
    try {
      this.call = await api('startCall', { params: { id: orderId }, body: { to: other.role } });
    } catch (error) {
      return this.finish({ ending: 'refused', message: messageOf(error) });
    }
    if (this.isOver) {
      tellServerOfEnd(this.call.id, false);
    } else if (!this.line) {
      this.play('ringback');
      this.limitRinging({ ending: 'no_answer' });
    }
  }

  ring(call: VoiceCall): void {
    this.call = call;
    this.show({ phase: { status: 'incoming' } });
    getPorts().voice.ring({
      title: translator.t('call:isCalling', { name: call.other.name }),
      body: translator.t('call:aboutOrder', { code: call.orderCode }),
    });
    this.limitRinging();
  }

  get isRinging(): boolean {
    return !this.isOver && this.shown.phase.status === 'incoming';
  }

  async answer(): Promise<void> {
    const { call } = this;
    if (!call || !this.isRinging) {
      return;
    }
    this.show({ phase: { status: 'connecting' } });
    getPorts().voice.setSound('off');
    if (await this.takeMicrophone()) {
      // The line opens first, since the caller's offer may outrun the server's reply.
      this.openLine(call);
      await api('answerCall', { params: { id: call.id } }).catch(error =>
        this.leave({ ending: isRefusal(error, 'not_found') ? 'hung_up' : 'dropped' }),
      );
    }
  }

  openLine(call: VoiceCall): void {
    if (this.isOver || this.line || !this.microphone) {
      return;
    }
    this.call = call;
    this.cancelRingTimeout?.();
    this.play('conversation');
    this.show({ phase: { status: 'connecting' } });
    this.line = new VoiceLine({
      microphone: this.microphone,
      relay: call.relay,
      makesOffers: call.direction === 'outgoing',
      send: signal => sendToServer('call:signal', { callId: call.id, signal }),
      onChange: state => {
        if (state === 'up') {
          this.show({ phase: { status: 'talking', since: (this.talkingSince ??= serverNow()) } });
        } else if (state === 'interrupted') {
          this.show({ phase: { status: 'reconnecting' } });
        } else {
          this.leave({ ending: 'dropped' });
        }
      },
    });
  }

  receive(signal: CallSignal): void {
    this.line?.receive(signal);
  }

  setMuted(isMuted: boolean): void {
    this.microphone?.stream.getAudioTracks().forEach(track => (track.enabled = !isMuted));
    this.show({ isMuted });
  }

  setSpeaker(isOnSpeaker: boolean): void {
    getPorts().voice.setSpeaker(isOnSpeaker);
    this.show({ isOnSpeaker });
  }

  /** Ends the call from this phone: by the person's choice, or with what went wrong. */
  leave(outcome?: CallOutcome): void {
    if (this.call && !this.isOver) {
      tellServerOfEnd(this.call.id, outcome !== undefined);
    }
    this.finish(outcome);
  }

  /** Lets go of the microphone and the line. With no outcome to show, the screen closes. */
  finish(outcome?: CallOutcome): void {
    if (this.isOver) {
      return;
    }
    this.isOver = true;
    this.cancelRingTimeout?.();
    this.line?.close();
    this.microphone?.close();
    getPorts().voice.setSound('off');
    setBackgroundNeed('call', false);
    useShownCall.setState({
      call: outcome && { ...this.shown, phase: { status: 'over', ...outcome } },
    });
  }

  private async takeMicrophone(): Promise<boolean> {
    // Only drivers need a headset enough to justify a second permission prompt.
    const allowsHeadset = this.shown.parties.ownRole === 'driver';
    const microphone = await getPorts().voice.openMicrophone({ allowsHeadset });
    if (!microphone || this.isOver) {
      microphone?.close();
      this.leave({ ending: 'no_microphone' });
      return false;
    }
    this.microphone = microphone;
    this.setMuted(this.shown.isMuted);
    // Android lets a service use the microphone only once the permission is granted.
    setBackgroundNeed('call', true);
    return true;
  }

  // Starting a call's sound resets where it comes out.
  private play(sound: 'ringback' | 'conversation') {
    getPorts().voice.setSound(sound);
    getPorts().voice.setSpeaker(this.shown.isOnSpeaker);
  }

  private limitRinging(outcome?: CallOutcome) {
    this.cancelRingTimeout = scheduleTask(() => this.finish(outcome), LONGEST_RING_MS);
  }

  private show(change: Partial<ShownCall>) {
    this.shown = { ...this.shown, ...change };
    if (!this.isOver) {
      useShownCall.setState({ call: this.shown });
    }
  }
}
