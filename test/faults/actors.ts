import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { cartOf } from '../support/orders';

const POLL_INTERVAL_MS = 100;
const ORDER_TIMEOUT_MS = 60_000;

// The line note carries the scenario's outcome to the store and the driver.
const getOutcome = order => order.items[0].note;

async function waitForOrderToClose(client, orderId) {
  const deadline = Date.now() + ORDER_TIMEOUT_MS;
  const isOpen = () => client.getOpenOrders().some(order => order.id === orderId);
  while (isOpen() && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function runCustomer(client, { orderQueue, shops, placements }) {
  while (orderQueue.length > 0) {
    const plannedOrder = orderQueue.shift();
    const { storeIndex, quantities, outcome, paymentMethod, tipCents } = plannedOrder;
    const shop = shops[storeIndex];
    const lines = quantities.map((qty, index) => ({
      product: shop.products[index],
      qty,
      note: outcome,
    }));
    const cart = cartOf(client.user, shop, { lines, paymentMethod, tipCents });
    const idempotencyKey = randomUUID();

    const { order, isAborted } = await client.placeOrder(idempotencyKey, cart);
    placements.push({ idempotencyKey, cart, orderId: order?.id, isAborted });
    if (!order) {
      orderQueue.push(plannedOrder);
      await sleep(1000);
      continue;
    }
    if (outcome === 'cancelled') {
      await client.updateOrder('cancelOrder', order);
    }
    await waitForOrderToClose(client, order.id);
  }
}

async function advanceStoreOrder(client, order) {
  const outcome = getOutcome(order);
  if (order.status === 'preparing') {
    await client.updateOrder('readyOrder', order);
  } else if (order.status === 'placed' && outcome === 'rejected') {
    await client.updateOrder('rejectOrder', order, { reason: 'Sin gas' });
  } else if (order.status === 'placed' && outcome !== 'timed out') {
    await client.updateOrder('acceptOrder', order, { prepMinutes: 10 });
  }
}

export async function runOwner(client, { signal }) {
  while (!signal.aborted) {
    await Promise.all(client.getOpenOrders().map(order => advanceStoreOrder(client, order)));
    await sleep(POLL_INTERVAL_MS);
  }
}

async function deliverCashOrder(client, order, { ownersByStoreId, handovers }) {
  const body =
    getOutcome(order) === 'underpaid'
      ? { cashCollectedCents: order.totalCents - 500, shortfallReason: 'No completó' }
      : { cashCollectedCents: order.totalCents };
  const deliveredOrder = await client.updateOrder('deliverOrder', order, body);
  if (!deliveredOrder) {
    return;
  }
  // A partial handover leaves a non-zero cash balance for the ledger check.
  const amountCents = order.subtotalCents - 100;
  const params = { id: randomUUID() };
  await client.callRoute('recordHandover', {
    params,
    body: { storeId: order.storeId, amountCents },
  });
  handovers.push({ driverId: client.user.id, amountCents });
  await ownersByStoreId.get(order.storeId).callRoute('confirmHandover', { params });
}

async function advanceDelivery(client, order, state) {
  if (getOutcome(order) === 'released' && !state.releasedOrderIds.has(order.id)) {
    state.releasedOrderIds.add(order.id);
    await client.updateOrder('releaseOrder', order);
  } else if (order.status === 'ready') {
    await client.updateOrder('pickUpOrder', order);
  } else if (order.status === 'picked_up' && order.paymentMethod === 'cash') {
    await deliverCashOrder(client, order, state);
  } else if (order.status === 'picked_up') {
    await client.updateOrder('deliverOrder', order, {});
  }
}

/** All idle drivers claim the same two offers concurrently, to race on both uniqueness rules. */
async function claimOffers(client) {
  const { items } = await client.callRoute('listOffers');
  await Promise.all(items.slice(0, 4).map(offer => client.updateOrder('claimOrder', offer)));
}

export async function runDriver(client, state) {
  while (!state.signal.aborted) {
    client.sendEvent('driver:position', client.user.position);
    const [order] = client.getOpenOrders();
    if (order) {
      await advanceDelivery(client, order, state);
      await sleep(150);
    } else {
      await claimOffers(client);
      await sleep(400);
    }
  }
}
