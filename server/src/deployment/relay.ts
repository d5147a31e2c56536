import type { RelayAccess } from '@huacal/contract';
import { createTurnClient, type TurnProtocol } from 'werift-ice';
import { minutesAfter } from '../core/time';
import type { CallRelay } from '../gateways/relay';
import { CheckError, type Check } from './check';

const PACKET_TIMEOUT_MS = 5_000;

function allocateRelay(turnUrl: string, { username, credential }: RelayAccess) {
  const { protocol, hostname, port, searchParams } = new URL(turnUrl.replace(':', '://'));
  const isTls = protocol === 'turns:';
  const defaultPort = isTls ? 5349 : 3478;
  const plainTransport = searchParams.get('transport') === 'tcp' ? 'tcp' : 'udp';
  return createTurnClient(
    { address: [hostname, Number(port || defaultPort)], username, password: credential },
    { transport: isTls ? 'tls' : plainTransport },
  ).catch((error: Error & { str?: string }) => {
    // The library's own errors have their text in `str`. It reports a wrong secret as a timeout.
    throw new Error(`coturn granted no relay (${error.str ?? error.message}).`);
  });
}

async function relayPacket(sender: TurnProtocol, receiver: TurnProtocol): Promise<void> {
  try {
    await receiver.getPermission(sender.relayedAddress);
    await Promise.all([
      receiver.onData.asPromise(PACKET_TIMEOUT_MS),
      sender.sendData(Buffer.from('huacal'), receiver.relayedAddress),
    ]);
  } catch {
    throw new CheckError(
      'coturn accepts the credentials, but carries nothing between two callers.',
      'Set allowed-peer-ip, and external-ip behind NAT, in turnserver.conf. Open UDP 49152–65535.',
    );
  }
}

/** Does what a call does: two allocations, and a packet from one to the other. */
async function checkRelay(turnUrl: string, access: RelayAccess): Promise<string> {
  const [sender, receiver] = await Promise.all([
    allocateRelay(turnUrl, access),
    allocateRelay(turnUrl, access),
  ]);
  try {
    await relayPacket(sender, receiver);
    return `A packet was relayed through ${receiver.relayedAddress[0]}.`;
  } finally {
    await Promise.all([sender.close(), receiver.close()]);
  }
}

/** One check for each of the relay's URLs. */
export function createRelayChecks(relay: CallRelay): Check[] {
  const access = relay.accessUntil(minutesAfter(new Date(), 5));
  return access.urls.map(turnUrl => ({
    name: `Relay ${turnUrl}`,
    run: () => checkRelay(turnUrl, access),
    defaultFix:
      'Start coturn, open this port, and match TURN_SECRET to static-auth-secret. turns: also needs its certificate.',
  }));
}
