import { setTimeout as sleep } from 'node:timers/promises';

export const POLL_INTERVAL_MS = 100;

/** The line note carries the plan's index. An offer has none, and a deletion erases it. */
export function getPlan(order, { plans, plansByOrderId }) {
  if (!plansByOrderId.has(order.id)) {
    plansByOrderId.set(order.id, plans[order.items[0].note]);
  }
  return plansByOrderId.get(order.id);
}

export const isPast = timestamp => Date.parse(timestamp) <= Date.now();

/** Returns false if an active order prevents it. A retry after a lost response gets a 401. */
export async function deleteAccount(client, { cluster, keysByOrderId, deletedUserIds }) {
  // The deletion erases the keys by which the checker matches orders with placements.
  const orders = await cluster.db.rows(
    'select id, idempotency_key from orders where customer_id = $1',
    [client.user.id],
  );
  orders.forEach(({ id, idempotencyKey }) => keysByOrderId.set(id, idempotencyKey));

  const { error } = await client.sendRequest('deleteMe', { body: { acceptOpenBalance: true } });
  if (error?.code === 'active_order') {
    return false;
  }
  client.close();
  deletedUserIds.push(client.user.id);
  return true;
}

/** Advances the orders of a store or driver, who tries to delete their account while `isLeaving()`. */
export async function runOrderLoop(client, state, { advanceOrder, intervalMs, isLeaving }) {
  while (!state.signal.aborted && !client.isClosed()) {
    const orders = client.getActiveOrders().filter(order => !getPlan(order, state).isInSetup);
    await Promise.all(
      orders.map(order => advanceOrder(client, order, getPlan(order, state), state)),
    );
    if (isLeaving?.()) {
      await deleteAccount(client, state);
    }
    await sleep(intervalMs);
  }
}
