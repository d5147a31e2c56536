import type { ClientEvents, ServerEvents } from '@huacal/contract';

export interface SocketListeners {
  onOpen(): void;
  /** Called once, whether or not the socket ever opened. `refused`: the server rejected the token or the build. */
  onClose(cause: 'refused' | 'lost'): void;
  onEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void;
}

export interface LiveSocket {
  send<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void;
  /** Ends the socket without calling `onClose`. */
  close(): void;
}

/** One attempt to connect. Backing off and trying again are the app's job. */
export type OpenSocket = (accessToken: string, listeners: SocketListeners) => LiveSocket;
