import { COUNTDOWN_SECONDS, JOB_DEADLINE_SECONDS } from '../rules';
import { sumBy } from './values';

// PostgreSQL's clock may differ from the servers'.
const TOLERANCE_SECONDS = 1;

/** By the cause of each penalty: the transition that starts its timer, and the uptime it must allow. */
const TIMERS = {
  nobody_at_door: { startMove: 'reportNobody', seconds: COUNTDOWN_SECONDS },
  not_collected: { startMove: 'ready', seconds: COUNTDOWN_SECONDS },
  replacement_expired: { startMove: 'amend', seconds: COUNTDOWN_SECONDS },
  silent_driver: { startMove: 'claim', seconds: JOB_DEADLINE_SECONDS },
  no_driver: { startMove: 'ready', seconds: JOB_DEADLINE_SECONDS },
};

/** `outages` are those that the run itself timed, so the result does not depend on the heartbeat. */
export function measureUptimeSeconds(start, end, outages) {
  const outageMs = sumBy(outages, ({ startTime, endTime }) =>
    Math.max(0, Math.min(end, endTime) - Math.max(start, startTime)),
  );
  return (end - start - outageMs) / 1000;
}

/** A store's next answer resets its counter, so a trigger records the orders that raised it. */
export async function recordStoreTimeouts(db) {
  await db.run('create table counted_timeouts (order_id uuid not null)');
  await db.run(
    `create function record_timeout() returns trigger language plpgsql as $$
     begin
       insert into counted_timeouts
       select id from orders where store_id = new.id and xmin = pg_current_xact_id()::xid;
       return null;
     end $$`,
  );
  await db.run(
    `create trigger record_timeout after update on stores for each row
     when (new.timeouts_in_a_row > old.timeouts_in_a_row) execute function record_timeout()`,
  );
}

/** A deadline is computed or checked after its transaction starts, and before the entry's `at`. */
export const recordTransactionStarts = db =>
  db.run('alter table order_history add column transaction_started_at timestamptz default now()');

export const getTransactionStart = entry => new Date(entry.transaction_started_at);

function checkTimers({ code, history }, outages) {
  return history.flatMap((entry, index) => {
    const cause = entry.move === 'answerReplacement' ? 'replacement_expired' : entry.note;
    const timer = entry.actor === 'admin' && TIMERS[cause];
    if (!timer) {
      return [];
    }
    const startEntry = history.slice(0, index).findLast(({ move }) => move === timer.startMove);
    const seconds = measureUptimeSeconds(
      getTransactionStart(startEntry),
      new Date(entry.at),
      outages,
    );
    return seconds < timer.seconds - TOLERANCE_SECONDS
      ? [`order ${code}: ${cause} after ${seconds} s of uptime, expected ${timer.seconds} s`]
      : [];
  });
}

async function checkStoreTimeouts({ cluster, ordersById, outages }) {
  const rows = await cluster.db.rows('select order_id from counted_timeouts');
  return rows
    .map(({ orderId }) => ordersById.get(orderId))
    .filter(({ createdAt, answerBy }) =>
      outages.some(({ startTime, endTime }) => createdAt < endTime && answerBy > startTime),
    )
    .map(({ code }) => `order ${code} timed out in an outage, and counted against its store`);
}

export async function checkOutagePenalties(snapshot) {
  return [
    ...snapshot.orders.flatMap(order => checkTimers(order, snapshot.outages)),
    ...(await checkStoreTimeouts(snapshot)),
  ];
}
