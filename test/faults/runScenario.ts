import { setTimeout as sleep } from 'node:timers/promises';
import { createAccounts } from './accounts';
import { countActivity } from './activity';
import { runCustomer } from './actors/customer';
import { runDriver, runSilentDriver } from './actors/driver';
import { bookLateDeliveries, runSettlements } from './actors/operator';
import { runOwner } from './actors/owner';
import { createClient } from './client';
import { runSteps } from './faults';
import { checkInvariants } from './invariants';
import { recordStoreTimeouts, recordTransactionStarts } from './invariants/outages';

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
  const clients = [];
  function connectUser(user) {
    const client = createClient(user, cluster.servers, reportError);
    clients.push(client);
    return client;
  }

  await recordStoreTimeouts(cluster.db);
  await recordTransactionStarts(cluster.db);
  const { timerAccounts, ...accounts } = await createAccounts(cluster, scenario);
  const ownersByStoreId = new Map(
    [...accounts.shops, timerAccounts.shop].map(shop => [shop.store.id, connectUser(shop.owner)]),
  );
  const owners = [...ownersByStoreId.values()];
  const customers = accounts.customers.map(connectUser);
  const spareCustomers = accounts.spareCustomers.map(connectUser);
  const drivers = accounts.drivers.map(connectUser);
  const leavingOwner = owners[scenario.orders.find(plan => plan.deletesStore).storeIndex];
  const [leavingDriver, ...stayingDrivers] = drivers;

  const actorController = new AbortController();
  const state = {
    cluster,
    shops: accounts.shops,
    ownersByStoreId,
    spareCustomers,
    drivers,
    clients,
    leavingOwner,
    leavingDriver,
    isStoreLeaving: false,
    timerAccounts: {
      shop: timerAccounts.shop,
      owner: ownersByStoreId.get(timerAccounts.shop.store.id),
      customers: timerAccounts.customers.map(connectUser),
      driver: connectUser(timerAccounts.driver),
    },
    plans: [...scenario.orders],
    plansByOrderId: new Map(),
    bagHoldersByOrderId: new Map(),
    orderQueue: [],
    releasedOrderIds: new Set(),
    keysByOrderId: new Map(),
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
  const stepController = new AbortController();
  const isDriverLeaving = () =>
    stepController.signal.aborted ||
    state.deliveries.filter(({ driverId }) => driverId === leavingDriver.user.id).length >=
      DELIVERIES_BEFORE_DELETION;
  const backgroundActors = [
    ...owners.map(client =>
      runOwner(client, state, () => client === leavingOwner && state.isStoreLeaving),
    ),
    ...stayingDrivers.map(client => runDriver(client, state)),
    runDriver(leavingDriver, state, isDriverLeaving),
    runSilentDriver(state.timerAccounts.driver, state),
    bookLateDeliveries(state),
  ];
  const reportCrash = error => reportError(error.stack);
  backgroundActors.forEach(actor => actor.catch(reportCrash));

  const [faultCounts] = await Promise.all([
    runSteps(scenario.steps, state).finally(() => stepController.abort()),
    runSettlements(state, stepController.signal).catch(reportCrash),
    ...customers.map(client => runCustomer(client, state, stepController.signal)),
  ]);
  console.log(`${Math.round(process.uptime())} s: the customers have finished`);

  const violationsByInvariant = await waitForInvariants(state);
  console.log(`${Math.round(process.uptime())} s: the invariants have been checked`);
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
