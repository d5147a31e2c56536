import { io } from 'socket.io-client';
import type { OpenSocket } from '../src/ports/socket';

/** After these the app refreshes its token, and that HTTP response gives the full reason. */
const REFRESH_ERRORS = ['unauthorized', 'update_required'];

/** The server's live events. `apiUrl` may end in a path, as it does behind a proxy. */
export function socketTo(apiUrl: string, appBuild: number): OpenSocket {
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
    const close = () => socket.off().offAny().disconnect();
    const end: typeof onClose = cause => {
      close();
      onClose(cause);
    };

    socket.on('connect', onOpen);
    socket.on('connect_error', error =>
      end(REFRESH_ERRORS.includes(error.message) ? 'refused' : 'lost'),
    );
    socket.on('disconnect', () => end('lost'));
    socket.onAny(onEvent);

    return { send: (name, payload) => socket.emit<string>(name, payload), close };
  };
}
