import { isDeepStrictEqual } from 'node:util';
import { isLegalPath } from '@huacal/contract';

// Both servers can be down for this long, several times in a row.
const DEADLINE_GRACE_SECONDS = 45;

const ordersIn = db =>
  db.rows(
    `select o.*, s.owner_id,
       (select json_agg(h order by h.id) from order_history h where order_id = o.id) as history
     from orders o join stores s on s.id = o.store_id`,
  );

const differences = (what, actual, expected) =>
  isDeepStrictEqual(actual, expected)
    ? []
    : [`${what}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];

function ordersExistOnce({ orders, attempts }) {
  return [
    ...differences('orders', orders.length, attempts.filter(attempt => attempt.orderId).length),
    ...attempts.flatMap(({ key, orderId, cart }) =>
      differences(
        `orders under key ${key}`,
        orders
          .filter(order => order.idempotencyKey === key)
          .map(order => [order.id, order.totalCents]),
        orderId ? [[orderId, cart.totalCents]] : [],
      ),
    ),
    ...orders.flatMap(({ code, status, history }) => {
      const path = history.flatMap(entry => entry.status ?? []);
      return isLegalPath(path) && path.at(-1) === status
        ? []
        : [`${code} is ${status} after ${path}`];
    }),
  ];
}

function oneDriverEach({ orders }) {
  const carried = new Map();
  const faults = [];
  for (const entry of orders
    .flatMap(order => order.history)
    .sort((one, other) => one.id - other.id)) {
    if (entry.move === 'claim') {
      if (carried.has(entry.order_id) || [...carried.values()].includes(entry.driver_id)) {
        faults.push(
          `driver ${entry.driver_id} claimed ${entry.order_id} while one of them was taken`,
        );
      }
      carried.set(entry.order_id, entry.driver_id);
    } else if (['release', 'deliver', 'abort'].includes(entry.move)) {
      carried.delete(entry.order_id);
    }
  }
  return faults;
}

async function ledgerMatches({ rig, orders, handovers }) {
  const expected = new Map([['total', 0]]);
  const add = (key, cents) => expected.set(key, (expected.get(key) ?? 0) + cents);
  for (const order of orders.filter(({ status }) => status === 'delivered')) {
    const isCard = order.paymentMethod === 'card';
    add(order.storeId, (isCard ? order.subtotalCents : 0) - Math.round(order.subtotalCents / 10));
    add(order.driverId, isCard ? order.deliveryFeeCents + order.tipCents : 0);
    add(`cash ${order.driverId}`, isCard ? 0 : order.subtotalCents);
    add('gateway', order.paymentStatus === 'captured' ? order.totalCents : 0);
  }
  handovers.forEach(({ driverId, amountCents }) => add(`cash ${driverId}`, -amountCents));

  const sums = await rig.db.rows(
    `with lines as (select * from ledger_lines join ledger_entries on id = entry_id)
     select 'total' as key, sum(cents) as cents from lines
     union all select 'gateway', -sum(cents) from lines where account = 'gateway'
     union all select store_id::text, sum(cents) from lines where party = 'store' group by 1
     union all select driver_id::text, sum(cents) from lines where party = 'driver' group by 1
     union all select 'cash ' || driver_id, -sum(cents) from lines where account = 'cash_with_driver' group by 1`,
  );
  const booked = new Map(sums.map(({ key, cents }) => [key, cents]));
  return [...new Set([...expected.keys(), ...booked.keys()])].flatMap(key =>
    differences(key, booked.get(key) ?? 0, expected.get(key) ?? 0),
  );
}

async function holdsAreSettled({ rig, orders }) {
  const ours = await rig.db.rows(
    `select provider_ref, order_id, exists (
       select from problems where order_id = p.order_id and kind in ('capture_failed', 'void_failed')
     ) as is_before_operator from payment_records p`,
  );
  const holds = rig.cards.payments().filter(hold => hold.status !== 'failed');
  const paid = orders.filter(order => order.paymentStatus === 'captured');
  return [
    ...differences('captures', holds.filter(hold => hold.capturedAmount > 0).length, paid.length),
    ...holds.flatMap(hold => {
      const record = ours.find(({ providerRef }) => providerRef === hold.id);
      const order = orders.find(({ id }) => id === record?.orderId);
      const due =
        order?.status === 'delivered'
          ? ['succeeded', order.totalCents, 'captured']
          : ['cancelled', 0, order && 'voided'];
      return record?.isBeforeOperator
        ? []
        : differences(hold.id, [hold.status, hold.capturedAmount, order?.paymentStatus], due);
    }),
  ];
}

const deadlinesHeld = ({ orders }) =>
  orders.flatMap(({ code, status, closedAt, acceptedAt, answerBy }) => {
    const lateSeconds = ((acceptedAt ?? closedAt) - answerBy) / 1000;
    if (!closedAt) {
      return [`${code} is still ${status}`];
    }
    return lateSeconds > (acceptedAt ? 1 : DEADLINE_GRACE_SECONDS)
      ? [`${code} was ${status} ${lateSeconds} s late`]
      : [];
  });

const phonesAgree = ({ orders, phones }) =>
  phones.flatMap(({ person: { id }, openOrders, positionsOf }) => {
    const states = list =>
      list.map(order => `${order.code} ${order.status} ${order.version}`).sort();
    const own = orders.filter(
      order => !order.closedAt && [order.customerId, order.ownerId, order.driverId].includes(id),
    );
    const overheard = orders.filter(
      order =>
        positionsOf.has(order.id) &&
        order.customerId !== id &&
        !order.history.some(entry => entry.driver_id === id),
    );
    return [
      ...differences(`the phone of ${id}`, states(openOrders()), states(own)),
      ...overheard.map(({ code }) => `a position of ${code} reached ${id}`),
    ];
  });

const CHECKS = {
  'Every acknowledged order exists once, on a legal path': ordersExistOnce,
  'No order has two drivers, and no driver two orders': oneDriverEach,
  'The ledger sums to zero and matches the orders': ledgerMatches,
  'Every hold was captured once or voided, or is before the operator': holdsAreSettled,
  'No order outlived its deadline': deadlinesHeld,
  "Every phone ends on the server's state, and no position reached an outsider": phonesAgree,
};

/** Each promise with what breaks it, worked out from the database, the gateway and the phones. */
export async function check(world) {
  const facts = { ...world, orders: await ordersIn(world.rig.db) };
  return Promise.all(
    Object.entries(CHECKS).map(async ([promise, run]) => ({ promise, breaches: await run(facts) })),
  );
}
