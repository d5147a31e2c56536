import type { ClientEvents } from '@huacal/contract';
import type { LiveSocket, SocketListeners } from '../../ports/socket';
import { getPorts } from './ports';
import { renewTokens, type SignIn } from './tokens';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;
const DOUBT_EVERY_MS = 20_000;

/** Spread at random, so that a town's phones do not all return in the same second. */
const waitAfter = (failures: number) =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);

interface Owner extends Pick<SocketListeners, 'onOpen' | 'onEvent'> {
  /** An attempt failed. A drop that the next attempt mends is not reported. */
  onFailure(): void;
}

type Phase =
  | { name: 'waiting'; timer?: ReturnType<typeof setTimeout> }
  | { name: 'opening' | 'open' | 'renewing' | 'stopped' };

/** A socket for one sign-in that backs off, renews its token and never gives up. */
export class StubbornSocket {
  private readonly signIn: SignIn;
  private readonly owner: Owner;
  private phase: Phase = { name: 'waiting' };
  private socket?: LiveSocket;
  private failures = 0;
  private doubtedAt = -Infinity;

  constructor(signIn: SignIn, owner: Owner) {
    this.signIn = signIn;
    this.owner = owner;
  }

  get isOpen(): boolean {
    return this.phase.name === 'open';
  }

  send<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): boolean {
    if (this.isOpen) {
      this.socket?.send(name, payload);
    }
    return this.isOpen;
  }

  /** Cuts a wait short. */
  tryNow(): void {
    if (this.phase.name === 'waiting') {
      this.open();
    }
  }

  reopen(): void {
    this.failures = 0;
    this.open();
  }

  /** A call went unanswered, so a socket that looks open may be dead too. */
  doubt(): void {
    if (this.isOpen && Date.now() - this.doubtedAt > DOUBT_EVERY_MS) {
      this.doubtedAt = Date.now();
      this.open();
    }
  }

  stop(): void {
    this.hangUp({ name: 'stopped' });
  }

  private hangUp(next: Phase) {
    if (this.phase.name === 'waiting') {
      clearTimeout(this.phase.timer);
    }
    this.socket?.close();
    this.socket = undefined;
    this.phase = next;
  }

  private open(hasJustRenewed = false) {
    const { tokens } = this.signIn;
    this.hangUp({ name: 'opening' });
    this.socket = getPorts().openSocket(tokens.accessToken, {
      onEvent: this.owner.onEvent,
      onOpen: () => {
        this.phase = { name: 'open' };
        this.failures = 0;
        this.owner.onOpen();
      },
      onClose: cause => {
        this.socket = undefined;
        if (cause === 'refused' && !hasJustRenewed) {
          void this.openAfter(renewTokens(this.signIn, tokens));
        } else {
          this.backOff();
        }
      },
    });
  }

  private async openAfter(renewal: Promise<void>) {
    const renewing: Phase = { name: 'renewing' };
    this.phase = renewing;
    const [outcome] = await Promise.allSettled([renewal]);
    if (this.phase !== renewing) {
      return;
    }
    if (outcome.status === 'fulfilled') {
      this.open(true);
    } else {
      this.backOff();
    }
  }

  private backOff() {
    const wasOpen = this.isOpen;
    const timer = setTimeout(() => this.open(), waitAfter(this.failures++));
    this.phase = { name: 'waiting', timer };
    if (!wasOpen) {
      this.owner.onFailure();
    }
  }
}
