import { clientEvents, limits, type ClientEvents } from '@huacal/contract';
import { Server, type DefaultEventsMap } from 'socket.io';
import { isBuildOutdated } from './core/appBuild';
import type { Context } from './core/context';
import { DomainError } from './core/errors';
import { signInRoom, userRoom, type EventCommand } from './core/events';
import type { Caller, SocketRooms } from './core/module';
import type { ProxyTrust } from './core/proxy';
import { perMinute } from './core/rateLimit';
import { validated } from './core/readRequest';
import { listeners } from './modules';
import { callerOf } from './users/caller';

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;
type AnyListener = (
  ctx: Context,
  caller: Caller,
  payload: unknown,
  socket: SocketRooms,
) => Promise<unknown>;

export const createSocketServer = (proxies: ProxyTrust): SocketServer =>
  new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: limits.socketMessageBytes,
    allowRequest: (req, answer) => answer(null, proxies.admits(req)),
  });

export function carryOut(on: Pick<SocketServer, 'to'>, command: EventCommand): void {
  if (command.kind === 'send') {
    on.to(command.rooms).emit(command.name, command.payload);
  } else {
    on.to(command.rooms).disconnectSockets(true);
  }
}

export function serveSockets(io: SocketServer, ctx: Context): void {
  const limit = perMinute(ctx.rules.socketMessagesPerMinute);

  // Frees each connection's HTTP upgrade request, which nothing reads after `allowRequest`.
  io.engine.on('connection', connection => {
    connection.request = null;
  });

  io.use(async (socket, next) => {
    if (isBuildOutdated(ctx, socket.handshake.auth.build)) {
      next(new Error('update_required'));
      return;
    }
    try {
      socket.data = await callerOf(ctx, socket.handshake.auth.token);
      await limit(socket.data.userId);
      next();
    } catch (error) {
      // `unauthorized` makes a phone refresh its token; after `unavailable` it only retries.
      const isRefused = error instanceof DomainError && error.code !== 'too_many_requests';
      next(new Error(isRefused ? 'unauthorized' : 'unavailable'));
    }
  });

  async function receive(caller: Caller, name: string, payload: unknown, socket: SocketRooms) {
    await limit(caller.userId);
    if (Object.hasOwn(clientEvents, name)) {
      const event = name as keyof ClientEvents;
      const listen = listeners[event] as AnyListener;
      await listen(ctx, caller, validated(clientEvents[event], payload, caller.language), socket);
    }
  }

  io.on('connection', socket => {
    const caller = socket.data;
    void socket.join([userRoom(caller.userId), signInRoom(caller.signInId)]);
    // One at a time, so that a call's candidates never overtake its description.
    let previous: Promise<void> = Promise.resolve();
    socket.onAny((name, payload) => {
      previous = previous
        .then(() => receive(caller, name, payload, socket))
        .catch(err => {
          if (!(err instanceof DomainError)) {
            ctx.log.error({ err }, 'a socket event failed');
          } else if (err.code === 'too_many_requests') {
            socket.disconnect(true);
          }
        });
    });
  });
}
