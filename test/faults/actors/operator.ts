import { setTimeout as sleep } from 'node:timers/promises';
import { LockTimeout } from '@huacal/server/core/database';
import { operator, runCommand } from '../../support/operator';
import { recordSettlement, writeSettlement } from '../../support/settlement';

const REVIEW_INTERVAL_MS = 1000;
const DELIVERIES_PER_SETTLEMENT = 8;
// Orders change the balances between writing the file and recording it.
const BANK_DELAY_MS = 2000;

/** The commands connect to PostgreSQL directly, so a held lock is the only fault that they meet. */
async function retryOnLock(runAttempt) {
  while (true) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!(error instanceof LockTimeout)) {
        throw error;
      }
    }
  }
}

export const cancelAsOperator = (cluster, { code }) =>
  retryOnLock(() => operator(cluster, 'cancel', code, '--reason', 'El repartidor no contesta'));

/** Returns the first of the other drivers who has room and is not deleted, if any. */
export async function reassignAsOperator({ cluster, drivers }, { code, driverId }) {
  for (const driver of drivers.filter(({ user }) => user.id !== driverId)) {
    const { exitCode } = await retryOnLock(() =>
      runCommand(cluster, 'reassign', code, driver.user.id),
    );
    if (exitCode === 0) {
      return driver;
    }
  }
}

/** Does nothing if the store has confirmed the return first. */
export const settleReturn = (cluster, { code }, outcome) =>
  retryOnLock(() =>
    runCommand(cluster, 'settle-return', code, '--outcome', outcome, '--reason', 'Hablé con ambos'),
  );

/** Books each Delivered that followed a cancellation, once the order's hold has been voided. */
export async function bookLateDeliveries({ cluster, signal }) {
  while (!signal.aborted) {
    const orders = await cluster.db.rows(
      `select code from problems p join orders o on o.id = p.order_id
       where kind = 'late_delivery' and settled_at is null and payment_status <> 'authorized'`,
    );
    for (const { code } of orders) {
      await retryOnLock(() => operator(cluster, 'book-delivery', code, '--reason', 'Sí llegó'));
    }
    await sleep(REVIEW_INTERVAL_MS);
  }
}

async function settleBalances({ cluster, transfers }) {
  const { rows } = await retryOnLock(() => writeSettlement(cluster));
  if (rows.length === 0) {
    return;
  }
  await sleep(BANK_DELAY_MS);
  const paidRows = rows.map(row => ({ ...row, paid: row.amount }));
  const recordFile = () => retryOnLock(() => recordSettlement(cluster, paidRows));
  // The same file twice, which must be booked once.
  await Promise.all([recordFile(), recordFile()]);
  for (const { reference, party, amount } of rows) {
    const { partyId } = await cluster.db.one(
      'select party_id from settlement_rows where reference = $1',
      [reference],
    );
    transfers.push({ party, partyId, amountCents: Math.round(Number(amount) * 100) });
  }
}

export async function runSettlements(state, signal) {
  let settledDeliveryCount = 0;
  while (!signal.aborted) {
    if (state.deliveries.length >= settledDeliveryCount + DELIVERIES_PER_SETTLEMENT) {
      await settleBalances(state);
      settledDeliveryCount = state.deliveries.length;
    }
    await sleep(REVIEW_INTERVAL_MS);
  }
}
