import { setTimeout as sleep } from 'node:timers/promises';
import { collectPickupDebt, handOverCash, payAtPickup } from './cash';
import { deleteAccount, getPlan, isPast } from './common';
import { cancelAsOperator } from './operator';

const STEP_INTERVAL_MS = 400;
const CLAIM_INTERVAL_MS = 600;
const POSITION_INTERVAL_MS = 1000;
const SHORTFALL_CENTS = 500;
// One more than a driver's capacity.
const CONCURRENT_CLAIM_COUNT = 4;

async function pickUpOrder(client, order, plan, state) {
  const isPaid = state.pickupPayments.some(({ orderId }) => orderId === order.id);
  if (plan.paysAtPickup && order.paymentMethod === 'cash' && !isPaid) {
    await payAtPickup(order, state);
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

async function waitAtDoor(client, order, { events }) {
  if (!order.doorDeadlineAt) {
    await client.updateOrder('reportNobodyAtDoor', order);
    events.emit('countdown');
  } else if (isPast(order.doorDeadlineAt)) {
    await client.updateOrder('giveUpAtDoor', order);
  }
}

async function finishAtDoor(client, order, plan, state) {
  if (plan.outcome === 'customer absent') {
    await waitAtDoor(client, order, state);
  } else if (plan.outcome === 'refused to pay' && order.paymentMethod === 'cash') {
    await client.updateOrder('reportRefusalToPay', order);
  } else {
    if (plan.outcome === 'delivered after cancellation') {
      await cancelAsOperator(state.cluster, order);
    }
    await deliverOrder(client, order, plan, state);
  }
}

async function advanceOrder(client, order, state) {
  if (order.status === 'ready') {
    await pickUpOrder(client, order, getPlan(order, state), state);
  } else if (order.status === 'picked_up') {
    await finishAtDoor(client, order, getPlan(order, state), state);
  } else if (order.return) {
    await client.updateOrder('handBackReturn', order);
    await collectPickupDebt(client, order, state);
  }
}

/** All drivers claim the same offers concurrently, to race on both the order and the capacity. */
async function claimOffers(client, shouldStop) {
  while (!shouldStop()) {
    const offers = (await client.callRoute('listOffers'))?.items ?? [];
    await Promise.all(
      offers.slice(0, CONCURRENT_CLAIM_COUNT).map(offer => client.updateOrder('claimOrder', offer)),
    );
    // To a multiple of the interval, so that the drivers' claims coincide.
    await sleep(CLAIM_INTERVAL_MS - (Date.now() % CLAIM_INTERVAL_MS));
  }
}

async function advanceOrders(client, state, isLeaving) {
  while (!state.signal.aborted && !client.isClosed()) {
    await Promise.all(client.getActiveOrders().map(order => advanceOrder(client, order, state)));
    if (isLeaving()) {
      await deleteAccount(client, state);
    }
    await sleep(STEP_INTERVAL_MS);
  }
}

async function reportPositions(client, { signal }) {
  while (!signal.aborted && !client.isClosed()) {
    client.sendEvent('driver:position', client.user.position);
    await sleep(POSITION_INTERVAL_MS);
  }
}

/** After `deliveryLimit` deliveries, the driver finishes their orders and deletes their account. */
export function runDriver(client, state, deliveryLimit = Infinity) {
  const isLeaving = () =>
    state.deliveries.filter(({ driverId }) => driverId === client.user.id).length >= deliveryLimit;
  return Promise.all([
    claimOffers(client, () => state.signal.aborted || isLeaving()),
    advanceOrders(client, state, isLeaving),
    reportPositions(client, state),
  ]);
}
