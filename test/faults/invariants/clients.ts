import { straightMeters } from '@huacal/contract';
import { compareValues } from './values';

// The server rounds positions to 6 decimals.
const POSITION_TOLERANCE_METERS = 1;

function checkClientState(client, orders) {
  const userId = client.user.id;
  const formatOrders = list =>
    list.map(order => `${order.code} ${order.status} v${order.version}`).sort();
  const expected = orders.filter(
    order => !order.closedAt && [order.customerId, order.ownerId, order.driverId].includes(userId),
  );
  return compareValues(
    `open orders of user ${userId}`,
    formatOrders(client.getOpenOrders()),
    formatOrders(expected),
  );
}

function checkCachedStatuses(client, ordersById) {
  return client
    .getCachedOrders()
    .flatMap(({ id, code, status }) =>
      compareValues(`order ${code} of user ${client.user.id}`, status, ordersById.get(id)?.status),
    );
}

/** Only the order's customer and the driver who reported a position may receive it. */
function checkPositionRecipients({ user, receivedPositions }, ordersById) {
  const isOwnPosition = position =>
    user.position &&
    position &&
    straightMeters(user.position, position) < POSITION_TOLERANCE_METERS;
  return receivedPositions
    .filter(({ orderId }) => ordersById.get(orderId)?.customerId !== user.id)
    .filter(({ position }) => !isOwnPosition(position))
    .map(({ orderId }) => `user ${user.id} received a driver position for order ${orderId}`);
}

export function checkClients({ clients, orders, ordersById }) {
  const signedInClients = clients.filter(client => !client.isClosed());
  return [
    ...signedInClients.flatMap(client => checkClientState(client, orders)),
    ...signedInClients.flatMap(client => checkCachedStatuses(client, ordersById)),
    ...clients.flatMap(client => checkPositionRecipients(client, ordersById)),
  ];
}
