import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getPlan, isPast, POLL_INTERVAL_MS } from './common';

async function answerOrder(client, order, { outcome }) {
  if (outcome === 'rejected') {
    await client.updateOrder('rejectOrder', order, { reason: 'Sin gas' });
  } else if (outcome !== 'timed out') {
    await client.updateOrder('acceptOrder', order, { prepMinutes: 10 });
  }
}

async function prepareOrder(client, order, { amendment }, { events }) {
  const [line, cheaperLine] = order.items;
  if (order.awaitsReplacement) {
    return;
  }
  if (amendment === 'none' || line.original) {
    await client.updateOrder('readyOrder', order);
  } else if (amendment === 'reduced') {
    await client.updateOrder('amendOrder', order, { items: [{ id: line.id, qty: line.qty - 1 }] });
  } else {
    const proposal = { id: randomUUID(), itemId: line.id, productId: cheaperLine.productId };
    await client.updateOrder('proposeReplacement', order, proposal);
    if (amendment === 'replacement ignored') {
      events.emit('countdown');
    }
  }
}

async function closePickupOrder(client, order, { outcome }, { deliveries }) {
  if (outcome !== 'customer absent') {
    const cashCollectedCents = order.paymentMethod === 'cash' ? order.totalCents : null;
    // Unlike a driver, a store waits for the response before it hands the order over.
    if (await client.updateOrder('markCollected', order, {})) {
      deliveries.push({ orderId: order.id, driverId: null, cashCollectedCents });
    }
  } else if (isPast(order.collectBy)) {
    await client.updateOrder('reportNotCollected', order);
  }
}

async function advanceOrder(client, order, state) {
  if (order.status === 'placed') {
    await answerOrder(client, order, getPlan(order, state));
  } else if (order.status === 'preparing') {
    await prepareOrder(client, order, getPlan(order, state), state);
  } else if (order.status === 'ready' && order.fulfillment === 'pickup') {
    await closePickupOrder(client, order, getPlan(order, state), state);
  } else if (order.return?.status === 'handed_back') {
    await client.updateOrder('confirmReturn', order);
  }
}

export async function runOwner(client, state) {
  while (!state.signal.aborted) {
    await Promise.all(client.getActiveOrders().map(order => advanceOrder(client, order, state)));
    await sleep(POLL_INTERVAL_MS);
  }
}
