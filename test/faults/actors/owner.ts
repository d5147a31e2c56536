import { randomUUID } from 'node:crypto';
import { isPast, POLL_INTERVAL_MS, runOrderLoop } from './common';
import { settleReturn } from './operator';

async function answerOrder(client, order, { outcome }) {
  if (outcome === 'rejected') {
    await client.updateOrder('rejectOrder', order, { reason: 'Sin gas' });
  } else if (outcome !== 'timed out') {
    await client.updateOrder('acceptOrder', order, { prepMinutes: 10 });
  }
}

export async function prepareOrder(client, order, { amendment, weighedGrams }) {
  const [line, cheaperLine] = order.items;
  if (order.awaitsReplacement) {
    return;
  }
  const isAmended = amendment === 'weighed' ? line.grams === weighedGrams : line.original;
  if (amendment === 'none' || isAmended) {
    await client.updateOrder('readyOrder', order);
  } else if (amendment === 'weighed') {
    await client.updateOrder('amendOrder', order, {
      items: [{ id: line.id, grams: weighedGrams }],
    });
  } else if (amendment === 'reduced') {
    await client.updateOrder('amendOrder', order, { items: [{ id: line.id, qty: line.qty - 1 }] });
  } else {
    const proposal = { id: randomUUID(), itemId: line.id, productId: cheaperLine.productId };
    await client.updateOrder('proposeReplacement', order, proposal);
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

async function answerReturn(client, order, { returnDispute }, { cluster }) {
  const confirmReturn = () => client.updateOrder('confirmReturn', order);
  if (returnDispute === 'none') {
    await confirmReturn();
    return;
  }
  await client.updateOrder('disputeReturn', order, {});
  if (returnDispute === 'lost') {
    await settleReturn(cluster, order, 'lost');
  } else {
    // Both at once, and the driver's fee must be booked once.
    await Promise.all([settleReturn(cluster, order, 'received'), confirmReturn()]);
  }
}

async function advanceOrder(client, order, plan, state) {
  if (order.status === 'placed') {
    await answerOrder(client, order, plan);
  } else if (order.status === 'preparing') {
    await prepareOrder(client, order, plan);
  } else if (order.status === 'ready' && order.fulfillment === 'pickup') {
    await closePickupOrder(client, order, plan, state);
  } else if (order.return?.status === 'handed_back') {
    await answerReturn(client, order, plan, state);
  }
}

export const runOwner = (client, state, isLeaving) =>
  runOrderLoop(client, state, { advanceOrder, intervalMs: POLL_INTERVAL_MS, isLeaving });
