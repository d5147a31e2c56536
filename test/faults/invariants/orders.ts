import { isLegalPath } from '@huacal/contract';
import { KILO_PRICE_CENTS } from '../accounts';
import { getTransactionStart, measureUptimeSeconds } from './outages';
import { compareValues, sumBy } from './values';

// Consecutive faults can keep both servers down for this long.
const TIMEOUT_TOLERANCE_SECONDS = 45;
const ACCEPT_TOLERANCE_SECONDS = 1;

/** Applies to the first line of `cart` the planned amendment, as far as `history` records it. */
function amendFirstLine({ items: [line, replacementLine] }, { amendment, weighedGrams }, history) {
  const isAmended = history.some(({ move }) => move === 'amend');
  if (amendment === 'reduced' && isAmended) {
    return { ...line, qty: line.qty - 1 };
  }
  if (amendment === 'weighed' && isAmended) {
    // A heavier cut costs the customer no more than what they ordered.
    const weighedCents = Math.round((KILO_PRICE_CENTS * weighedGrams) / 1000);
    return { ...line, unitPriceCents: Math.min(line.unitPriceCents, weighedCents) };
  }
  const answer = history.find(({ move }) => move === 'answerReplacement');
  if (!answer) {
    return line;
  }
  const isAccepted = amendment === 'replacement accepted' && answer.actor === 'customer';
  return isAccepted
    ? { ...line, unitPriceCents: replacementLine.unitPriceCents }
    : { ...line, qty: 0 };
}

function computeExpectedTotal({ cart, plan }, { history }) {
  const sumLines = lines => sumBy(lines, line => line.qty * line.unitPriceCents);
  const subtotalCents = sumLines(cart.items.with(0, amendFirstLine(cart, plan, history)));
  const isSwitched = history.some(({ move }) => move === 'switchToPickup');
  return isSwitched ? subtotalCents : subtotalCents + cart.totalCents - sumLines(cart.items);
}

function checkPlacement(placement, orders) {
  const { idempotencyKey, orderId, isAborted } = placement;
  const placedOrders = orders.filter(order => order.idempotencyKey === idempotencyKey);
  const placedIds = placedOrders.map(order => order.id);
  const acknowledgedIds = orderId ? [orderId] : [];
  // The server may or may not have committed a request whose client stopped retrying.
  const expectedIds = isAborted ? placedIds.slice(0, 1) : acknowledgedIds;
  return [
    ...compareValues(`orders with idempotency key ${idempotencyKey}`, placedIds, expectedIds),
    ...placedOrders.flatMap(order =>
      compareValues(
        `total of order ${order.code}`,
        order.totalCents,
        computeExpectedTotal(placement, order),
      ),
    ),
  ];
}

function checkStatusHistory({ code, status, history }) {
  const entries = history.filter(entry => entry.status);
  const statuses = entries.map(entry => entry.status);
  const isBookedLate = entries.at(-1).move === 'bookDelivery' && statuses.at(-2) === 'cancelled';
  if (isLegalPath(isBookedLate ? statuses.slice(0, -1) : statuses) && statuses.at(-1) === status) {
    return [];
  }
  return [`order ${code} has status ${status} and history ${statuses.join(' > ')}`];
}

export function checkOrderUniqueness({ orders, placements }) {
  const sentKeys = new Set(placements.map(placement => placement.idempotencyKey));
  const unrequestedOrders = orders.filter(order => !sentKeys.has(order.idempotencyKey));
  return [
    ...compareValues('orders with an unknown idempotency key', unrequestedOrders.length, 0),
    ...placements.flatMap(placement => checkPlacement(placement, orders)),
    ...orders.flatMap(checkStatusHistory),
  ];
}

export function checkDriverAssignments({ orders }) {
  const entries = orders.flatMap(order => order.history).sort((a, b) => a.id - b.id);
  const driverIdByOrderId = new Map();
  const violations = [];
  for (const { move, order_id: orderId, driver_id: driverId } of entries) {
    if (move === 'claim' || move === 'reassign') {
      if (move === 'claim' && driverIdByOrderId.has(orderId)) {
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

function checkDeadline(order, { outages, plansByOrderId }) {
  const { id, code, status, closedAt, acceptedAt, answerBy, returnStatus, history } = order;
  if (!closedAt) {
    return [`order ${code} is still ${status}`];
  }
  const expectedStatus = plansByOrderId.get(id)?.returnDispute === 'lost' ? 'lost' : 'received';
  if (returnStatus && returnStatus !== expectedStatus) {
    return [`the return of order ${code} is ${returnStatus}, expected ${expectedStatus}`];
  }
  const overdueSeconds = acceptedAt
    ? (getTransactionStart(history.find(({ move }) => move === 'accept')) - answerBy) / 1000
    : measureUptimeSeconds(answerBy, closedAt, outages);
  const toleranceSeconds = acceptedAt ? ACCEPT_TOLERANCE_SECONDS : TIMEOUT_TOLERANCE_SECONDS;
  if (overdueSeconds > toleranceSeconds) {
    return [`order ${code} left status placed ${overdueSeconds} s after its deadline`];
  }
  return [];
}

export const checkDeadlines = snapshot =>
  snapshot.orders.flatMap(order => checkDeadline(order, snapshot));

/** The operator books each Delivered that follows a cancellation, so all must end as deliveries. */
export function checkDeliveries({ ordersById, deliveries }) {
  return deliveries.flatMap(({ orderId, ...sent }) => {
    const { code, status, driverId, cashCollectedCents } = ordersById.get(orderId);
    const actual = { status, driverId, cashCollectedCents };
    return compareValues(`delivery of order ${code}`, actual, { status: 'delivered', ...sent });
  });
}
