import { setTimeout as sleep } from 'node:timers/promises';
import { createAccounts } from './accounts';
import { runCustomer, runDriver, runOwner } from './actors';
import { createClient } from './client';
import { injectFaults } from './faults';
import { checkInvariants } from './invariants';

// The servers must settle all pending work within 60 s of the last fault.
const RECOVERY_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 2000;

async function waitForInvariants(state) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  while (true) {
    await sleep(CHECK_INTERVAL_MS);
    const violationsByInvariant = await checkInvariants(state);
    const violationCount = Object.values(violationsByInvariant).flat().length;
    if (violationCount === 0 || Date.now() >= deadline) {
      return violationsByInvariant;
    }
  }
}

/** Places the scenario's orders while injecting its faults, then checks the invariants. */
export async function runScenario(cluster, scenario) {
  const errors = [];
  const reportError = message => errors.push(message);
  const connectUser = user => createClient(user, cluster.servers, reportError);

  const accounts = await createAccounts(cluster, scenario.customerCount);
  const ownersByStoreId = new Map(
    accounts.shops.map(shop => [shop.store.id, connectUser(shop.owner)]),
  );
  const owners = [...ownersByStoreId.values()];
  const customers = accounts.customers.map(connectUser);
  const drivers = accounts.drivers.map(connectUser);

  const actorController = new AbortController();
  const state = {
    cluster,
    shops: accounts.shops,
    ownersByStoreId,
    clients: [...owners, ...customers, ...drivers],
    orderQueue: [...scenario.orders],
    placements: [],
    handovers: [],
    releasedOrderIds: new Set(),
    signal: actorController.signal,
  };
  Promise.all([
    ...owners.map(client => runOwner(client, state)),
    ...drivers.map(client => runDriver(client, state)),
  ]).catch(error => reportError(error.stack));

  const faultController = new AbortController();
  const faultCountsPromise = injectFaults(scenario.faults, state, faultController.signal);
  await Promise.all(customers.map(client => runCustomer(client, state)));
  faultController.abort();
  const faultCounts = await faultCountsPromise;

  const violationsByInvariant = await waitForInvariants(state);
  actorController.abort();
  return {
    faultCounts,
    orderCounts: await cluster.db.rows(
      'select status, payment_status, count(*) from orders group by 1, 2 order by 1, 2',
    ),
    violationsByInvariant: { ...violationsByInvariant, 'No request returned 500': errors },
  };
}
