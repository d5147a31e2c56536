import type { ClientEvents, ServerEvents } from '@huacal/contract';
import { useAccount } from '../../state/account';
import { useLink } from '../../state/link';
import { sanitizeEvents } from './compatibility';
import { onForeground } from './foreground';
import { listeners } from './listeners';
import { getPorts } from './ports';
import { refetchEverything } from './queries';
import { StubbornSocket } from './StubbornSocket';
import { currentSignIn } from './tokens';
import { callOutcomes } from './transport';

const serverEvents = listeners<[name: keyof ServerEvents, payload: unknown]>();
const connections = listeners();

let socket: StubbornSocket | undefined;

/** Returns the function that stops listening. */
export const onServerEvent = <Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => unknown,
): (() => void) =>
  serverEvents.add((sent, payload) => sent === name && handler(payload as ServerEvents[Name]));

/** Runs each time the socket opens. */
export const onConnected = connections.add;

/** False when there is no connection; nothing is queued. */
export const sendToServer = <Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): boolean => socket?.send(name, payload) ?? false;

/** Binds the single socket to the sign-in, network and app state. Call it once per process. */
export function startConnection(): void {
  let hasInternet = true;
  let isFailing = false;

  function showStatus() {
    // An open socket outranks the system's opinion of the network.
    const isOffline = !hasInternet && !socket?.isOpen;
    useLink.setState({ status: isOffline ? 'noInternet' : isFailing ? 'unreachable' : 'online' });
  }

  function followSignIn() {
    const signIn = useAccount.getState().isSignedIn && currentSignIn();
    socket?.stop();
    socket = signIn ? new StubbornSocket(signIn, { onOpen, onFailure, onEvent }) : undefined;
    isFailing = false;
    showStatus();
    socket?.tryNow();
  }

  function onOpen() {
    isFailing = false;
    showStatus();
    void refetchEverything();
    connections.emit();
  }

  function onFailure() {
    isFailing = true;
    showStatus();
  }

  const onEvent = sanitizeEvents(serverEvents.emit);

  function followNetwork(isUp: boolean) {
    if (isUp !== hasInternet) {
      hasInternet = isUp;
      // A socket outlives its network by a whole heartbeat unless it is replaced.
      socket?.reopen();
      showStatus();
      // While signed out, there is no socket whose opening would trigger the refetch.
      if (isUp && !socket) {
        void refetchEverything();
      }
    }
  }

  onForeground(() => socket?.tryNow());
  onForeground(refetchEverything);
  getPorts().network.watch(followNetwork);
  useAccount.subscribe(
    (state, previous) => state.isSignedIn !== previous.isSignedIn && followSignIn(),
  );
  callOutcomes.add(hasResponse => (hasResponse ? socket?.tryNow() : socket?.doubt()));
  onServerEvent('resync', refetchEverything);
  followSignIn();
}
