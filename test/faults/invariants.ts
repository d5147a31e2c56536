import { isDeepStrictEqual } from 'node:util';
import { isLegalPath, straightMeters } from '@huacal/contract';

// Consecutive faults can keep both servers down for this long.
const TIMEOUT_TOLERANCE_SECONDS = 45;
const ACCEPT_TOLERANCE_SECONDS = 1;
// The server rounds positions to 6 decimals.
const POSITION_TOLERANCE_METERS = 1;

const readOrders = db =>
  db.rows(
    `select o.*, s.owner_id,
       (select json_agg(h order by h.id) from order_history h where order_id = o.id) as history
     from orders o join stores s on s.id = o.store_id`,
  );

/** Returns one violation message when the values differ, and none otherwise. */
function compareValues(label, actual, expected) {
  if (isDeepStrictEqual(actual, expected)) {
    return [];
  }
  return [`${label}: got ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}

function checkPlacement({ idempotencyKey, orderId, cart, isAborted }, orders) {
  const actual = orders
    .filter(order => order.idempotencyKey === idempotencyKey)
    .map(({ id, totalCents }) => ({ id, totalCents }));
  // The server may or may not have committed a request whose client stopped retrying.
  if (isAborted && actual.length <= 1) {
    return [];
  }
  const expected = orderId ? [{ id: orderId, totalCents: cart.totalCents }] : [];
  return compareValues(`orders with idempotency key ${idempotencyKey}`, actual, expected);
}

function checkStatusHistory({ code, status, history }) {
  const statuses = history.map(entry => entry.status).filter(Boolean);
  if (isLegalPath(statuses) && statuses.at(-1) === status) {
    return [];
  }
  return [`order ${code} has status ${status} and history ${statuses.join(' > ')}`];
}

function checkOrderUniqueness({ orders, placements }) {
  const sentKeys = new Set(placements.map(placement => placement.idempotencyKey));
  const unrequestedOrders = orders.filter(order => !sentKeys.has(order.idempotencyKey));
  return [
    ...compareValues('orders with an unknown idempotency key', unrequestedOrders.length, 0),
    ...placements.flatMap(placement => checkPlacement(placement, orders)),
    ...orders.flatMap(checkStatusHistory),
  ];
}

function checkDriverAssignments({ orders }) {
  const entries = orders.flatMap(order => order.history).sort((a, b) => a.id - b.id);
  const driverIdByOrderId = new Map();
  const violations = [];
  for (const { move, order_id: orderId, driver_id: driverId } of entries) {
    if (move === 'claim') {
      if (driverIdByOrderId.has(orderId)) {
        violations.push(`order ${orderId} was assigned a second driver, ${driverId}`);
      }
      if ([...driverIdByOrderId.values()].filter(id => id === driverId).length >= 3) {
        violations.push(`driver ${driverId} was assigned a fourth order, ${orderId}`);
      }
      driverIdByOrderId.set(orderId, driverId);
    } else if (['release', 'deliver', 'abort'].includes(move)) {
      driverIdByOrderId.delete(orderId);
    }
  }
  return violations;
}

/** Computes each balance from `orders` and `handovers`, without the server's ledger code. */
function computeExpectedBalances(orders, handovers) {
  const balances = new Map([['total', 0]]);
  const addCents = (key, cents) => balances.set(key, (balances.get(key) ?? 0) + cents);
  for (const order of orders.filter(({ status }) => status === 'delivered')) {
    addCents(`store ${order.storeId}`, -Math.round(order.subtotalCents / 10));
    if (order.paymentMethod === 'card') {
      addCents(`store ${order.storeId}`, order.subtotalCents);
      addCents(`driver ${order.driverId}`, order.deliveryFeeCents + order.tipCents);
    } else {
      addCents(`cash ${order.driverId}`, order.subtotalCents);
    }
    if (order.paymentStatus === 'captured') {
      addCents('gateway', order.totalCents);
    }
  }
  for (const { driverId, amountCents } of handovers) {
    addCents(`cash ${driverId}`, -amountCents);
  }
  return balances;
}

async function readLedgerBalances(db) {
  const rows = await db.rows(
    `with lines as (select * from ledger_lines join ledger_entries on id = entry_id)
     select 'total' as key, sum(cents) as cents from lines
     union all select 'gateway', -sum(cents) from lines where account = 'gateway'
     union all select 'store ' || store_id, sum(cents) from lines where party = 'store' group by 1
     union all select 'driver ' || driver_id, sum(cents) from lines where party = 'driver' group by 1
     union all select 'cash ' || driver_id, -sum(cents) from lines
       where account = 'cash_with_driver' group by 1`,
  );
  return new Map(rows.map(({ key, cents }) => [key, cents]));
}

async function checkLedger({ cluster, orders, handovers }) {
  const expected = computeExpectedBalances(orders, handovers);
  const actual = await readLedgerBalances(cluster.db);
  const keys = new Set([...expected.keys(), ...actual.keys()]);
  return [...keys].flatMap(key =>
    compareValues(`balance of ${key}`, actual.get(key) ?? 0, expected.get(key) ?? 0),
  );
}

function checkHold(hold, order) {
  const actual = {
    gatewayStatus: hold.status,
    capturedCents: hold.capturedAmount,
    paymentStatus: order?.paymentStatus,
  };
  const expected =
    order?.status === 'delivered'
      ? { gatewayStatus: 'succeeded', capturedCents: order.totalCents, paymentStatus: 'captured' }
      : { gatewayStatus: 'cancelled', capturedCents: 0, paymentStatus: order && 'voided' };
  return compareValues(`hold ${hold.id}`, actual, expected);
}

async function checkHolds({ cluster, orders }) {
  const records = await cluster.db.rows(
    `select provider_ref, order_id, exists (
       select from problems where order_id = p.order_id and kind in ('capture_failed', 'void_failed')
     ) as is_escalated from payment_records p`,
  );
  const holds = cluster.cards.payments().filter(hold => hold.status !== 'failed');
  const violations = compareValues(
    'capture count',
    holds.filter(hold => hold.capturedAmount > 0).length,
    orders.filter(order => order.paymentStatus === 'captured').length,
  );
  for (const hold of holds) {
    const record = records.find(({ providerRef }) => providerRef === hold.id);
    const order = orders.find(({ id }) => id === record?.orderId);
    if (!record?.isEscalated) {
      violations.push(...checkHold(hold, order));
    }
  }
  return violations;
}

function checkDeadline({ code, status, closedAt, acceptedAt, answerBy }) {
  if (!closedAt) {
    return [`order ${code} is still ${status}`];
  }
  const overdueSeconds = ((acceptedAt ?? closedAt) - answerBy) / 1000;
  const toleranceSeconds = acceptedAt ? ACCEPT_TOLERANCE_SECONDS : TIMEOUT_TOLERANCE_SECONDS;
  if (overdueSeconds > toleranceSeconds) {
    return [`order ${code} left status placed ${overdueSeconds} s after its deadline`];
  }
  return [];
}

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

function checkClients({ clients, orders }) {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  return clients.flatMap(client => [
    ...checkClientState(client, orders),
    ...checkCachedStatuses(client, ordersById),
    ...checkPositionRecipients(client, ordersById),
  ]);
}

/** Returns the violations of each invariant, by the invariant's description. */
export async function checkInvariants(state) {
  const orders = await readOrders(state.cluster.db);
  const snapshot = { ...state, orders };
  return {
    'Every acknowledged order exists once, with a legal history': checkOrderUniqueness(snapshot),
    'No order has two drivers, and no driver four orders': checkDriverAssignments(snapshot),
    'The ledger sums to zero and matches the orders': await checkLedger(snapshot),
    'Every hold was captured once, voided or escalated': await checkHolds(snapshot),
    'No order outlived its deadline': orders.flatMap(checkDeadline),
    'Every client matches the server, and no position leaked': checkClients(snapshot),
  };
}
