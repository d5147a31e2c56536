import type {
  ClientEvents,
  Language,
  ParsedRequestOf,
  ReplyOf,
  RouteName,
  routes,
} from '@huacal/contract';
import type { Router } from 'express';
import type { Context } from './context';
import type { Transaction } from './database';
import type { PreparedReply } from './preparedReply';

/** A signed-in account that is neither suspended nor deleted. */
export interface Caller {
  userId: string;
  signInId: string;
  /** The same for every sign-in from one phone. */
  deviceHash: string;
  language: Language;
  /** The store that they own, approved or not, or on whose staff they are. */
  storeId: string | null;
  isStoreOwner: boolean;
}

type Definition<Name extends RouteName> = (typeof routes)[Name];

type Call<Name extends RouteName> = ParsedRequestOf<Name> & {
  language: Language;
  networkAddress: string;
} & (Definition<Name> extends { isPublic: true } ? object : { caller: Caller }) &
  (Definition<Name> extends { upload: object } ? { file: Buffer } : object);

export type Handlers<Name extends RouteName = RouteName> = {
  [Each in Name]: (
    ctx: Context,
    call: Call<Each>,
  ) => Promise<ReplyOf<Each> | PreparedReply<ReplyOf<Each>>>;
};

export type SocketRooms = Record<'join' | 'leave', (room: string) => unknown>;

/** `caller` is as it was when the socket opened. */
export type Listeners = {
  [Name in keyof ClientEvents]?: (
    ctx: Context,
    caller: Caller,
    payload: ClientEvents[Name],
    socket: SocketRooms,
  ) => Promise<unknown>;
};

/** Work that falls due. Every server runs every job, so each claims its rows in SQL. */
export interface Job {
  name: string;
  /** One second unless given. */
  everySeconds?: number | ((rules: Context['rules']) => number);
  /** Also runs once before the server takes its first request. */
  runsAtStartup?: boolean;
  run(ctx: Context): Promise<unknown>;
}

/** A period in which no server could reach the database. */
interface Outage {
  startedAt: Date;
  endedAt: Date;
}

/** Runs once per outage, in the transaction that records it. */
export type OutageHandler = (ctx: Context, tx: Transaction, outage: Outage) => Promise<unknown>;

export interface Module {
  handlers: Partial<Handlers>;
  listeners?: Listeners;
  jobs?: Job[];
  onOutage?: OutageHandler;
  /** Public pages and files, outside the JSON API. */
  pages?(ctx: Context): Router;
}
