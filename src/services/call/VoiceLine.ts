import type { CallSignal, RelayAccess } from '@huacal/contract';
import type { Microphone, Peer } from '../../ports/voice';
import { getPorts } from '../core/ports';
import { scheduleTask, type CancelTask } from '../core/scheduler';

const RETRY_MS = 8_000;
const RETRIES = 2;

interface LineSetup {
  microphone: Microphone;
  relay: RelayAccess;
  /** Only the phone that dialled makes offers, so that two never cross. */
  makesOffers: boolean;
  send(signal: CallSignal): void;
  onChange(state: 'up' | 'interrupted' | 'lost'): void;
}

/** The WebRTC connection of one call. It mends itself after a lost signal or a change of network. */
export class VoiceLine {
  private readonly setup: LineSetup;
  private readonly peer: Peer;
  private round = 0;
  private describedRound = 0;
  private candidates: Extract<CallSignal, { type: 'candidate' }>[] = [];
  private steps: Promise<unknown> = Promise.resolve();
  private cancelRetry?: CancelTask;
  private isUp = false;

  constructor(setup: LineSetup) {
    this.setup = setup;
    this.peer = getPorts().voice.createPeer({
      iceServers: [setup.relay],
      iceTransportPolicy: 'relay',
      bundlePolicy: 'max-bundle',
    });
    const { stream } = setup.microphone;
    stream.getAudioTracks().forEach(track => this.peer.addTrack(track, stream));
    this.peer.addEventListener('connectionstatechange', () => this.followConnection());
    this.peer.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) {
        setup.send({ type: 'candidate', round: this.round, candidate: candidate.candidate });
      }
    });
    this.connect(RETRIES);
  }

  receive(signal: CallSignal): void {
    this.inTurn(async () => {
      if (signal.type === 'candidate') {
        this.candidates.push(signal);
      } else if (this.awaits(signal)) {
        this.round = signal.round;
        await this.peer.setRemoteDescription({ type: signal.type, sdp: signal.sdp });
        this.describedRound = signal.round;
        if (signal.type === 'offer') {
          await this.describeOwnEnd('answer');
        }
      }
      await this.addDueCandidates();
    });
  }

  close(): void {
    this.isUp = false;
    this.cancelRetry?.();
    this.peer.close();
  }

  private awaits({ type, round }: CallSignal) {
    const isNew = round > this.describedRound && round >= this.round;
    return isNew && type === (this.setup.makesOffers ? 'answer' : 'offer');
  }

  // An unreachable relay raises no event at all, so only a timer can notice it.
  private connect(retriesLeft: number) {
    if (this.setup.makesOffers) {
      this.inTurn(() => this.describeOwnEnd('offer'));
    }
    this.cancelRetry = scheduleTask(
      () => (retriesLeft > 0 ? this.connect(retriesLeft - 1) : this.setup.onChange('lost')),
      RETRY_MS,
    );
  }

  private followConnection() {
    const isUp = this.peer.connectionState === 'connected';
    if (isUp !== this.isUp) {
      this.isUp = isUp;
      this.cancelRetry?.();
      if (!isUp) {
        this.connect(RETRIES);
      }
      this.setup.onChange(isUp ? 'up' : 'interrupted');
    }
  }

  private async describeOwnEnd(type: 'offer' | 'answer') {
    const { sdp = '' } = await (type === 'offer'
      ? this.peer.createOffer({ iceRestart: this.round++ > 0 })
      : this.peer.createAnswer());
    await this.peer.setLocalDescription({ type, sdp });
    this.setup.send({ type, round: this.round, sdp });
  }

  // A candidate can overtake its description on the way, and is refused if added before it.
  private async addDueCandidates() {
    const due = this.candidates.filter(({ round }) => round === this.describedRound);
    this.candidates = this.candidates.filter(({ round }) => round > this.describedRound);
    for (const { candidate } of due) {
      await this.peer.addIceCandidate({ candidate, sdpMLineIndex: 0 });
    }
  }

  // A step that fails leaves the line down, and the timer in `connect` then tries again.
  private inTurn(step: () => Promise<void>) {
    this.steps = this.steps.then(step).catch(() => undefined);
  }
}
