import { setTimeout as sleep } from 'node:timers/promises';
import { collectPickupDebt, handOverCash, payAtPickup } from './cash';
import { getPlan, isPast, runOrderLoop } from './common';
import { cancelAsOperator, reassignAsOperator } from './operator';

const STEP_INTERVAL_MS = 400;
const CLAIM_INTERVAL_MS = 600;
const POSITION_INTERVAL_MS = 1000;
const SHORTFALL_CENTS = 500;
// One more than a driver's capacity.
const CONCURRENT_CLAIM_COUNT = 4;

async function pickUpOrder(client, order, plan, state) {
  const isPaid = state.pickupPayments.some(({ orderId }) => orderId === order.id);
  if (plan.paysAtPickup && order.paymentMethod === 'cash' && !isPaid) {
    await payAtPickup(client, order, state);
  }
  if (plan.outcome === 'released' && !state.releasedOrderIds.has(order.id)) {
    state.releasedOrderIds.add(order.id);
    await client.updateOrder('releaseOrder', order);
  } else {
    await client.updateOrder('pickUpOrder', order);
  }
}

function buildCashReport({ paymentMethod, totalCents }, { outcome }) {
  if (paymentMethod === 'card') {
    return {};
  }
  return outcome === 'underpaid'
    ? { cashCollectedCents: totalCents - SHORTFALL_CENTS, shortfallReason: 'No completó' }
    : { cashCollectedCents: totalCents };
}

async function deliverOrder(client, order, plan, state) {
  const report = buildCashReport(order, plan);
  const cashCollectedCents = report.cashCollectedCents ?? null;
  // Recorded whatever the response: the customer already has the goods.
  state.deliveries.push({ orderId: order.id, driverId: client.user.id, cashCollectedCents });
  const delivered = await client.updateOrder('deliverOrder', order, report);
  if (delivered?.paymentStatus === 'cash_collected' && delivered.pickupPayment !== 'applied') {
    await handOverCash(client, order, plan.handover, state);
  }
}

async function waitAtDoor(client, order) {
  if (!order.doorDeadlineAt) {
    await client.updateOrder('reportNobodyAtDoor', order);
  } else if (isPast(order.doorDeadlineAt)) {
    await client.updateOrder('giveUpAtDoor', order);
  }
}

async function finishAtDoor(client, order, plan, state) {
  if (plan.outcome === 'customer absent') {
    await waitAtDoor(client, order);
  } else if (plan.outcome === 'refused to pay' && order.paymentMethod === 'cash') {
    await client.updateOrder('reportRefusalToPay', order);
  } else {
    if (plan.outcome === 'delivered after cancellation') {
      await cancelAsOperator(state.cluster, order);
    }
    await deliverOrder(client, order, plan, state);
  }
}

/** A driver who does not notice the reassignment delivers if they can, and else gives up the bag. */
async function reassignOnRoad(client, order, plan, state) {
  const newDriver = await reassignAsOperator(state, order);
  if (plan.reassignment === 'unnoticed') {
    await finishAtDoor(client, order, plan, state);
  }
  state.bagHoldersByOrderId.set(order.id, newDriver ?? client);
}

/** A cached order may be stale, so only the driver who really has the bag acts on it. */
async function carryOrder(client, order, plan, state) {
  const { bagHoldersByOrderId } = state;
  if (!bagHoldersByOrderId.has(order.id)) {
    bagHoldersByOrderId.set(order.id, client);
    if (plan.reassignment !== 'none') {
      await reassignOnRoad(client, order, plan, state);
      return;
    }
  }
  if (bagHoldersByOrderId.get(order.id) !== client) {
    return;
  }
  if (order.transfer) {
    await client.updateOrder('pickUpOrder', order);
  } else {
    await finishAtDoor(client, order, plan, state);
  }
}

async function advanceOrder(client, order, plan, state) {
  if (order.status === 'ready') {
    await pickUpOrder(client, order, plan, state);
  } else if (order.status === 'picked_up') {
    await carryOrder(client, order, plan, state);
  } else if (order.return) {
    await client.updateOrder('handBackReturn', order);
    await collectPickupDebt(client, order, state);
  }
}

const isClaimable = ({ isInSetup, outcome }) => !isInSetup && outcome !== 'no driver';

/** All drivers claim the same offers concurrently, to race on both the order and the capacity. */
async function claimOffers(client, state, isLeaving) {
  while (!state.signal.aborted && !isLeaving()) {
    const allOffers = (await client.callRoute('listOffers'))?.items ?? [];
    const offers = allOffers.filter(offer => isClaimable(getPlan(offer, state)));
    await Promise.all(
      offers.slice(0, CONCURRENT_CLAIM_COUNT).map(offer => client.updateOrder('claimOrder', offer)),
    );
    // To a multiple of the interval, so that the drivers' claims coincide.
    await sleep(CLAIM_INTERVAL_MS - (Date.now() % CLAIM_INTERVAL_MS));
  }
}

async function reportPositions(client, { signal }) {
  while (!signal.aborted && !client.isClosed()) {
    client.sendEvent('driver:position', client.user.position);
    await sleep(POSITION_INTERVAL_MS);
  }
}

export const runDriver = (client, state, isLeaving = () => false) =>
  Promise.all([
    claimOffers(client, state, isLeaving),
    runOrderLoop(client, state, { advanceOrder, intervalMs: STEP_INTERVAL_MS, isLeaving }),
    reportPositions(client, state),
  ]);

async function advanceOrderAfterPickup(client, order, plan, state) {
  if (order.pickedUpAt) {
    await advanceOrder(client, order, plan, state);
  }
}

/** Reports no position, and neither claims nor picks up an order. */
export const runSilentDriver = (client, state) =>
  runOrderLoop(client, state, {
    advanceOrder: advanceOrderAfterPickup,
    intervalMs: STEP_INTERVAL_MS,
  });
