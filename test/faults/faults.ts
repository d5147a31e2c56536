import { setTimeout as sleep } from 'node:timers/promises';
import { OUTAGE_SECONDS } from './rules';
import { startTimers } from './timerFixtures';

const QUEUE_POLL_INTERVAL_MS = 100;
const GATEWAY_FAULT_CALL_COUNT = 4;
const GATEWAY_CALL_TIMEOUT_MS = 5000;
// Longer than the 4 s for which a request retries a lock.
const LOCK_DURATION_MS = 5000;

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

const killServers = cluster => Promise.all(cluster.servers.map(server => server.kill()));
const startServers = cluster => Promise.all(cluster.servers.map(server => server.start()));

/** Kills both servers when the gateway receives `operation`, which then succeeds uncommitted. */
async function killServersDuring(cluster, operation, onKill) {
  let killPromise;
  cluster.cards.clearFaults();
  const requestReceived = new Promise(resolve => {
    cluster.cards.planFault({
      operation,
      before() {
        onKill?.();
        killPromise = killServers(cluster);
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
  await startServers(cluster);
}

/** Acts as a forgotten `psql` session would. */
const holdLocks = ({ cluster }) =>
  cluster.db.transaction(async tx => {
    await tx.run('select from orders where closed_at is null limit 3 for update skip locked');
    await tx.run('select from balances limit 3 for update skip locked');
    await sleep(LOCK_DURATION_MS);
  });

/** Kills both servers just after each kind of timer starts, so that all fall due in the outage. */
async function causeOutage(state) {
  const { cluster, outages } = state;
  await startTimers(state);
  await killServers(cluster);
  const startTime = Date.now();
  await sleep(OUTAGE_SECONDS * 1000);
  outages.push({ startTime, endTime: Date.now() });
  await startServers(cluster);
}

export const OUTAGE_FAULT_NAME = 'outage of both servers';
export const ABANDONED_HOLD_FAULT_NAME = 'kill during authorization, no retry';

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
  [ABANDONED_HOLD_FAULT_NAME]: ({ cluster, clients }) =>
    killServersDuring(cluster, 'hold', () => clients.forEach(client => client.abortPlacement())),
  'kill during capture': ({ cluster }) => killServersDuring(cluster, 'capture'),
  'hold locks': holdLocks,
  [OUTAGE_FAULT_NAME]: causeOutage,
};

export const faultNames = Object.keys(faultInjectors);

/**
 * Gives each step's orders to the customers as it injects the step's fault, so that a slow machine
 * meets the same faults as a fast one. Returns the injection count by fault name.
 */
export async function runSteps(steps, state) {
  const { cluster, orderQueue } = state;
  const countsByName = Object.fromEntries(faultNames.map(name => [name, 0]));
  for (const { orders, faultName, serverIndex, durationMs } of steps) {
    console.log(`${Math.round(process.uptime())} s, order ${orders[0].index}: ${faultName}`);
    orderQueue.push(...orders);
    const server = cluster.servers[serverIndex];
    const result = await faultInjectors[faultName]({ ...state, server, durationMs });
    if (result !== 'skipped') {
      countsByName[faultName] += 1;
    }
    while (orderQueue.length > 0) {
      await sleep(QUEUE_POLL_INTERVAL_MS);
    }
  }
  cluster.cards.clearFaults();
  return countsByName;
}
