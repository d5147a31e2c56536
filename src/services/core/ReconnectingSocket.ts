import type { ClientEvents } from '@huacal/contract';
import type { LiveSocket, SocketListeners } from '../../ports/socket';
import { getPorts } from './ports';
import { getBackoffDelay, scheduleTask, type Backoff, type CancelTask } from './scheduler';
import { renewTokens, type SignIn } from './tokens';

const RECONNECT_BACKOFF: Backoff = { initialMs: 500, maxMs: 15_000 };
const MIN_REPLACE_INTERVAL_MS = 20_000;

interface Callbacks extends Pick<SocketListeners, 'onOpen' | 'onEvent'> {
  /** An attempt failed. A disconnection that the next attempt repairs is not reported. */
  onFailure(): void;
}

type Phase =
  | { name: 'waiting'; cancelRetry?: CancelTask }
  | { name: 'opening' | 'open' | 'renewing' | 'stopped' };

/** A socket for one session that backs off, renews its token and never gives up. */
export class ReconnectingSocket {
  private readonly signIn: SignIn;
  private readonly callbacks: Callbacks;
  private phase: Phase = { name: 'waiting' };
  private socket?: LiveSocket;
  private failureCount = 0;
  private replacedAt = -Infinity;

  constructor(signIn: SignIn, callbacks: Callbacks) {
    this.signIn = signIn;
    this.callbacks = callbacks;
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

  /** Skips the remaining backoff delay. */
  connectNow(): void {
    if (this.phase.name === 'waiting') {
      this.open();
    }
  }

  reopen(): void {
    this.failureCount = 0;
    this.open();
  }

  /** A call went unanswered, so a socket that looks open may be dead too. */
  replaceIfOpen(): void {
    if (this.isOpen && Date.now() - this.replacedAt > MIN_REPLACE_INTERVAL_MS) {
      this.replacedAt = Date.now();
      this.open();
    }
  }

  stop(): void {
    this.closeSocket({ name: 'stopped' });
  }

  private closeSocket(next: Phase) {
    if (this.phase.name === 'waiting') {
      this.phase.cancelRetry?.();
    }
    this.socket?.close();
    this.socket = undefined;
    this.phase = next;
  }

  private open(hasJustRenewed = false) {
    const { tokens } = this.signIn;
    this.closeSocket({ name: 'opening' });
    this.socket = getPorts().openSocket(tokens.accessToken, {
      onEvent: this.callbacks.onEvent,
      onOpen: () => {
        this.phase = { name: 'open' };
        this.failureCount = 0;
        this.callbacks.onOpen();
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
    const delayMs = getBackoffDelay(RECONNECT_BACKOFF, ++this.failureCount);
    const cancelRetry = scheduleTask(() => this.open(), delayMs);
    this.phase = { name: 'waiting', cancelRetry };
    if (!wasOpen) {
      this.callbacks.onFailure();
    }
  }
}
