import type { ServerEvents } from '@huacal/contract';

/** Reaches people's open apps, on whichever server they are. */
export interface EventPublisher {
  publish<Name extends keyof ServerEvents>(
    userIds: readonly string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  /** To one phone of an account. */
  publishToSession<Name extends keyof ServerEvents>(
    signInId: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  /** To every socket that has sent `storefront:subscribe`. The payload must be public. */
  publishToSubscribers<Name extends keyof ServerEvents & `storefront:${string}`>(
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  closeSockets(of: { userId: string } | { signInId: string }): void;
}

export type EventCommand =
  | { kind: 'send'; rooms: string[]; name: string; payload: unknown }
  | { kind: 'close'; rooms: string[] };

export const STOREFRONT_ROOM = 'storefronts';
export const userRoom = (userId: string) => `user:${userId}`;
export const signInRoom = (signInId: string) => `signIn:${signInId}`;

export function createEventPublisher(carryOut: (command: EventCommand) => void): EventPublisher {
  return {
    publish(userIds, name, payload) {
      // To socket.io, no rooms means everyone.
      if (userIds.length > 0) {
        carryOut({ kind: 'send', rooms: userIds.map(userRoom), name, payload });
      }
    },
    publishToSession: (signInId, name, payload) =>
      carryOut({ kind: 'send', rooms: [signInRoom(signInId)], name, payload }),
    publishToSubscribers: (name, payload) =>
      carryOut({ kind: 'send', rooms: [STOREFRONT_ROOM], name, payload }),
    closeSockets: of =>
      carryOut({
        kind: 'close',
        rooms: ['userId' in of ? userRoom(of.userId) : signInRoom(of.signInId)],
      }),
  };
}
