import { io } from 'socket.io-client';
import type { OpenSocket } from '../src/ports/socket';
import { scheduleWithJsTimer } from './jsTimer';

/** After these the app refreshes its token, and that HTTP response gives the full reason. */
const REFRESH_ERRORS = ['unauthorized', 'update_required'];

// socket.io's own timeouts use `setTimeout`, so they are repeated here with `scheduleTask`.
const CONNECT_TIMEOUT_MS = 20_000;
/** The server's `pingInterval` plus its `pingTimeout`, both at their defaults. */
const PING_TIMEOUT_MS = 45_000;

/** The server's live events. `apiUrl` may end in a path, as it does behind a proxy. */
export function socketTo(
  apiUrl: string,
  appBuild: number,
  scheduleTask = scheduleWithJsTimer,
): OpenSocket {
  // socket.io would take the address's path for a namespace.
  const origin = apiUrl.split('/').slice(0, 3).join('/');
  const path = `${apiUrl.slice(origin.length)}/socket.io`;

  return (token, { onOpen, onClose, onEvent }) => {
    const socket = io(origin, {
      path,
      auth: { token, build: appBuild },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    let cancelTimeout = scheduleTask(() => end('lost'), CONNECT_TIMEOUT_MS);
    const restartPingTimeout = () => {
      cancelTimeout();
      cancelTimeout = scheduleTask(() => end('lost'), PING_TIMEOUT_MS);
    };
    const close = () => {
      cancelTimeout();
      socket.io.off('ping', restartPingTimeout);
      socket.off().offAny().disconnect();
    };
    const end: typeof onClose = cause => {
      close();
      onClose(cause);
    };

    socket.io.on('ping', restartPingTimeout);
    socket.on('connect', restartPingTimeout);
    socket.on('connect', onOpen);
    socket.on('connect_error', error =>
      end(REFRESH_ERRORS.includes(error.message) ? 'refused' : 'lost'),
    );
    socket.on('disconnect', () => end('lost'));
    socket.onAny(onEvent);

    return { send: (name, payload) => socket.emit<string>(name, payload), close };
  };
}
