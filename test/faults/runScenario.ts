import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAccounts } from './accounts';
import { countActivity } from './activity';
import { runCustomer } from './actors/customer';
import { runDriver } from './actors/driver';
import { bookLateDeliveries, runSettlements } from './actors/operator';
import { runOwner } from './actors/owner';
import { createClient } from './client';
import { runSteps } from './faults';
import { checkInvariants } from './invariants';
import { recordStoreTimeouts } from './invariants/outages';

// The servers must settle all pending work within 60 s of the last fault.
const RECOVERY_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 2000;
const DELIVERIES_BEFORE_DELETION = 3;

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
  function reportError(message) {
    console.error(message);
    errors.push(message);
  }
  const connectUser = user => createClient(user, cluster.servers, reportError);

  await recordStoreTimeouts(cluster.db);
  const accounts = await createAccounts(cluster, scenario);
  const ownersByStoreId = new Map(
    accounts.shops.map(shop => [shop.store.id, connectUser(shop.owner)]),
  );
  const owners = [...ownersByStoreId.values()];
  const customers = accounts.customers.map(connectUser);
  const spareCustomers = accounts.spareCustomers.map(connectUser);
  const [leavingDriver, ...drivers] = accounts.drivers.map(connectUser);

  const actorController = new AbortController();
  const state = {
    cluster,
    shops: accounts.shops,
    ownersByStoreId,
    spareCustomers,
    clients: [...owners, ...customers, ...spareCustomers, leavingDriver, ...drivers],
    plans: scenario.orders,
    orderQueue: [],
    releasedOrderIds: new Set(),
    keysByOrderId: new Map(),
    events: new EventEmitter(),
    signal: actorController.signal,

    // What happened outside the servers. The invariants compare the database with these.
    placements: [],
    deliveries: [],
    handovers: [],
    pickupPayments: [],
    transfers: [],
    deletedUserIds: [],
    outages: [],
  };
  const backgroundActors = [
    ...owners.map(client => runOwner(client, state)),
    ...drivers.map(client => runDriver(client, state)),
    runDriver(leavingDriver, state, DELIVERIES_BEFORE_DELETION),
    bookLateDeliveries(state),
  ];
  const reportCrash = error => reportError(error.stack);
  backgroundActors.forEach(actor => actor.catch(reportCrash));

  const stepController = new AbortController();
  const [faultCounts] = await Promise.all([
    runSteps(scenario.steps, state).finally(() => stepController.abort()),
    runSettlements(state, stepController.signal).catch(reportCrash),
    ...customers.map(client => runCustomer(client, state, stepController.signal)),
  ]);
  console.log(`${Math.round(process.uptime())} s: the customers have finished`);

  const violationsByInvariant = await waitForInvariants(state);
  actorController.abort();
  return {
    faultCounts,
    orderCounts: await cluster.db.rows(
      'select status, payment_status, count(*) from orders group by 1, 2 order by 1, 2',
    ),
    activityCounts: await countActivity(cluster.db),
    violationsByInvariant: { ...violationsByInvariant, 'No request returned 500': errors },
  };
}
