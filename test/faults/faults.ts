import { setTimeout as sleep } from 'node:timers/promises';

const GATEWAY_FAULT_CALL_COUNT = 4;
const GATEWAY_CALL_TIMEOUT_MS = 5000;

async function disconnectProxy(proxy, durationMs) {
  proxy.cut();
  await sleep(durationMs);
  proxy.mend();
}

function planGatewayFault(cluster, fault) {
  cluster.cards.planFault({ ...fault, times: GATEWAY_FAULT_CALL_COUNT });
}

async function restartServer(server) {
  await server.kill();
  await server.start();
}

/** Kills both servers when the gateway receives `operation`, which then succeeds uncommitted. */
async function killServersDuring(cluster, operation, onKill) {
  let killPromise;
  cluster.cards.clearFaults();
  const requestReceived = new Promise(resolve => {
    cluster.cards.planFault({
      operation,
      before() {
        onKill?.();
        killPromise = Promise.all(cluster.servers.map(server => server.kill()));
        resolve();
        return killPromise;
      },
    });
  });
  await Promise.race([requestReceived, sleep(GATEWAY_CALL_TIMEOUT_MS)]);
  cluster.cards.clearFaults();
  if (!killPromise) {
    return 'skipped';
  }
  await killPromise;
  await Promise.all(cluster.servers.map(server => server.start()));
}

const faultInjectors = {
  'drop responses': ({ clients }) => clients.forEach(client => client.dropNextResponse()),
  'disconnect clients': ({ server, durationMs }) =>
    disconnectProxy(server.proxies.clients, durationMs),
  'disconnect PostgreSQL': ({ server, durationMs }) =>
    disconnectProxy(server.proxies.database, durationMs),
  'disconnect Redis': ({ server, durationMs }) => disconnectProxy(server.proxies.redis, durationMs),
  'delay gateway': ({ cluster }) => planGatewayFault(cluster, { delayMs: 4000 }),
  'hang gateway': ({ cluster }) => planGatewayFault(cluster, { fault: 'hang' }),
  'drop gateway responses': ({ cluster }) => planGatewayFault(cluster, { fault: 'lose_answer' }),
  'kill server': ({ server }) => restartServer(server),
  'kill during authorization': ({ cluster }) => killServersDuring(cluster, 'hold'),
  // Without a retry, only the server's sweep can void the hold.
  'kill during authorization, no retry': ({ cluster, clients }) =>
    killServersDuring(cluster, 'hold', () => clients.forEach(client => client.abortPlacement())),
  'kill during capture': ({ cluster }) => killServersDuring(cluster, 'capture'),
};

export const faultNames = Object.keys(faultInjectors);

/** Injects `faults` in order until `signal` aborts. Returns the injection count by fault name. */
export async function injectFaults(faults, { cluster, clients }, signal) {
  const countsByName = Object.fromEntries(faultNames.map(name => [name, 0]));
  for (const { name, serverIndex, delayMs, durationMs } of faults) {
    await sleep(delayMs);
    if (signal.aborted) {
      break;
    }
    const server = cluster.servers[serverIndex];
    const result = await faultInjectors[name]({ cluster, clients, server, durationMs });
    if (result !== 'skipped') {
      countsByName[name] += 1;
    }
  }
  cluster.cards.clearFaults();
  return countsByName;
}
