import { compareValues, sumBy } from './values';

// Expected amounts come from the orders and the clients' own records, never from the ledger's code.
// An amount is a pair of a key and centavos.

const LEDGER_LINES =
  'with lines as (select * from ledger_lines join ledger_entries on id = entry_id)';

async function readAmounts(db, query) {
  return (await db.rows(query)).map(({ key, cents }) => [key, cents]);
}

function compareAmounts(label, actual, expected) {
  const sumKey = (amounts, key) => sumBy(amounts, ([each, cents]) => (each === key ? cents : 0));
  const keys = new Set([...actual, ...expected].map(([key]) => key));
  return [...keys].flatMap(key =>
    compareValues(`${label} ${key}`, sumKey(actual, key), sumKey(expected, key)),
  );
}

/** Whether the driver who paid at pickup then delivered the order, and so kept the customer's cash. */
function isPaymentApplied({ orderId, driverId, isRepaid }, ordersById) {
  const order = ordersById.get(orderId);
  return !isRepaid && order.driverId === driverId && order.pickupPayment === 'applied';
}

function listOrderAmounts(order) {
  const { storeId, driverId, subtotalCents, deliveryFeeCents } = order;
  if (order.status !== 'delivered') {
    return order.returnStatus === 'received' ? [[`driver ${driverId}`, deliveryFeeCents]] : [];
  }
  const commission = [`store ${storeId}`, -Math.round(subtotalCents / 10)];
  if (order.paymentMethod === 'card') {
    return [
      commission,
      [`store ${storeId}`, subtotalCents],
      [`driver ${driverId}`, deliveryFeeCents + order.tipCents],
      ['gateway', order.paymentStatus === 'captured' ? order.totalCents : 0],
    ];
  }
  return driverId ? [commission, [`cash ${driverId}`, subtotalCents]] : [commission];
}

function listPickupPaymentAmounts(payment, ordersById) {
  const { driverId, storeId, amountCents, isRepaid } = payment;
  if (isPaymentApplied(payment, ordersById)) {
    return [[`cash ${driverId}`, -amountCents]];
  }
  const debtCents = isRepaid ? 0 : amountCents;
  return [
    [`driver ${driverId}`, debtCents],
    [`store ${storeId}`, -debtCents],
  ];
}

export async function checkLedger(snapshot) {
  const { cluster, orders, ordersById, handovers, pickupPayments, transfers } = snapshot;
  const actual = await readAmounts(
    cluster.db,
    `${LEDGER_LINES}
     select 'total' as key, sum(cents) as cents from lines
     union all select 'gateway', -sum(cents) from lines where account = 'gateway'
     union all select 'store ' || store_id, sum(cents) from lines where party = 'store' group by 1
     union all select 'driver ' || driver_id, sum(cents) from lines where party = 'driver' group by 1
     union all select 'cash ' || driver_id, -sum(cents) from lines
       where account = 'cash_with_driver' group by 1`,
  );
  return compareAmounts('balance of', actual, [
    ...orders.flatMap(listOrderAmounts),
    ...pickupPayments.flatMap(payment => listPickupPaymentAmounts(payment, ordersById)),
    ...handovers.map(({ driverId, amountCents }) => [`cash ${driverId}`, -amountCents]),
    ...transfers.map(({ party, partyId, amountCents }) => [`${party} ${partyId}`, -amountCents]),
  ]);
}

async function checkDriverCash({ cluster, ordersById, deliveries, handovers, pickupPayments }) {
  const keptAndHeld = await readAmounts(
    cluster.db,
    `${LEDGER_LINES}
     select driver_id as key, -cents as cents from lines
       where kind = 'delivery' and party = 'driver' and account = 'cash_kept'
     union all select driver_id, held_cents from cash_held`,
  );
  const handedOver = pickupPayments
    .filter(payment => isPaymentApplied(payment, ordersById))
    .concat(handovers)
    .map(({ driverId, amountCents }) => [driverId, amountCents]);
  const collected = deliveries
    .filter(({ driverId }) => driverId)
    .map(({ driverId, cashCollectedCents }) => [driverId, cashCollectedCents ?? 0]);
  return compareAmounts('cash of driver', [...keptAndHeld, ...handedOver], collected);
}

async function checkStoreCash({ cluster, ordersById, deliveries, handovers, pickupPayments }) {
  const kept = await readAmounts(
    cluster.db,
    `${LEDGER_LINES}
     select store_id as key, -cents as cents from lines where party = 'store' and account = 'cash_kept'`,
  );
  const fromDrivers = pickupPayments
    .filter(({ isRepaid }) => !isRepaid)
    .concat(handovers)
    .map(({ storeId, amountCents }) => [storeId, amountCents]);
  const fromCustomers = deliveries
    .filter(({ driverId }) => !driverId)
    .map(({ orderId, cashCollectedCents }) => [
      ordersById.get(orderId).storeId,
      cashCollectedCents ?? 0,
    ]);
  return compareAmounts('cash of store', kept, [...fromDrivers, ...fromCustomers]);
}

export async function checkCash(snapshot) {
  return [...(await checkDriverCash(snapshot)), ...(await checkStoreCash(snapshot))];
}
