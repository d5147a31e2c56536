export const POLL_INTERVAL_MS = 100;

/** The line note carries the plan's index to the store and the driver. A deletion erases it. */
export const getPlan = (openOrder, { plans }) => plans[openOrder.items[0].note];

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
