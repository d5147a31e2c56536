import type { ClientEvents, ServerEvents } from '@huacal/contract';
import { useAccount } from '../../state/account';
import { useLink } from '../../state/link';
import { sanitizeEvents } from './compatibility';
import { onForeground } from './foreground';
import { listeners } from './listeners';
import { getPorts } from './ports';
import { refetchEverything } from './queries';
import { ReconnectingSocket } from './ReconnectingSocket';
import { currentSignIn } from './tokens';
import { callOutcomes } from './transport';

const serverEvents = listeners<[name: keyof ServerEvents, payload: unknown]>();
const connections = listeners();
const networkRestorations = listeners();

let socket: ReconnectingSocket | undefined;

/** Returns the function that stops listening. */
export const onServerEvent = <Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => unknown,
): (() => void) =>
  serverEvents.add((sent, payload) => sent === name && handler(payload as ServerEvents[Name]));

/** Runs each time the socket opens. */
export const onConnected = connections.add;

/** Runs each time the phone regains its network, also while signed out. */
export const onNetworkRestored = networkRestorations.add;

/** False when there is no connection; nothing is queued. */
export const sendToServer = <Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): boolean => socket?.send(name, payload) ?? false;

/** Binds the single socket to the account, network and app state, until the returned function is called. */
export function startConnection(): () => void {
  let hasInternet = true;
  let networkType: string | undefined;
  let isFailing = false;

  function showStatus() {
    // An open socket outranks the system's opinion of the network.
    const isOffline = !hasInternet && !socket?.isOpen;
    useLink.setState({ status: isOffline ? 'noInternet' : isFailing ? 'unreachable' : 'online' });
  }

  function replaceSocket() {
    const signIn = useAccount.getState().isSignedIn && currentSignIn();
    socket?.stop();
    socket = signIn ? new ReconnectingSocket(signIn, { onOpen, onFailure, onEvent }) : undefined;
    isFailing = false;
    showStatus();
    socket?.connectNow();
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

  function onNetworkChange(isUp: boolean, type: string) {
    const hasTypeChanged = networkType !== undefined && type !== networkType;
    networkType = type;
    if (isUp !== hasInternet || hasTypeChanged) {
      hasInternet = isUp;
      // A socket outlives its network by a whole heartbeat unless it is replaced.
      socket?.reopen();
      showStatus();
      if (isUp) {
        networkRestorations.emit();
      }
      // While signed out, there is no socket whose opening would trigger the refetch.
      if (isUp && !socket) {
        void refetchEverything();
      }
    }
  }

  const cleanups = [
    onForeground(() => socket?.connectNow()),
    onForeground(refetchEverything),
    getPorts().network.watch(onNetworkChange),
    useAccount.subscribe(
      (state, previous) => state.isSignedIn !== previous.isSignedIn && replaceSocket(),
    ),
    callOutcomes.add(hasResponse => (hasResponse ? socket?.connectNow() : socket?.replaceIfOpen())),
    onServerEvent('resync', refetchEverything),
  ];
  replaceSocket();

  return () => {
    cleanups.forEach(cleanup => cleanup());
    socket?.stop();
    socket = undefined;
  };
}
