import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import type { Job } from './module';
import { secondsAfter } from './time';

const POLL_INTERVAL_MS = 250;
// Shutdown waits for the current run, so a run stops claiming rows after this long.
const CLAIM_WINDOW_MS = 10_000;
const SLOW_RETRY_SECONDS = 600;

export interface LeasedRow {
  id: string | number;
  /** How many times the row has been claimed, this claim included. */
  attempts: number;
}

export interface LeasePolicy {
  /** How many rows one server holds at once. */
  concurrency: number;
  /** How long a claimed row is left to its server. A killed server delays it by no more. */
  leaseSeconds: number;
  /** The delay after the first failed attempt. It doubles after each further one. */
  minBackoffSeconds: number;
  maxBackoffSeconds: number;
  maxAttempts: number;
}

export type AttemptResult = 'done' | 'retry';

export interface LeasedQueue<Row extends LeasedRow> {
  name: string;
  policy: LeasePolicy;
  /**
   * In one statement, selects up to `rowLimit` rows that are due at `now`, skipping locked ones,
   * sets their due time to `leaseExpiry` and increments their attempts.
   */
  claimRows(ctx: Context, values: [now: Date, leaseExpiry: Date, rowLimit: number]): Promise<Row[]>;
  /**
   * Runs with no transaction open, and at least once per row. It clears the row's due time before
   * returning `done`. A thrown error counts as `retry`.
   */
  processRow(ctx: Context, row: Row): Promise<AttemptResult>;
  rescheduleRow(ctx: Context, row: Row, dueAt: Date): Promise<unknown>;
  /**
   * Ends a row that has failed `maxAttempts` times. Omit it for work that must never be dropped,
   * which is then retried every `SLOW_RETRY_SECONDS`.
   */
  abandonRow?(ctx: Context, row: Row): Promise<unknown>;
  /** Rows with the same key are processed one at a time, in the order claimed. */
  getSequenceKey?(row: Row): string;
}

async function attemptRow<Row extends LeasedRow>(ctx: Context, queue: LeasedQueue<Row>, row: Row) {
  const { minBackoffSeconds, maxBackoffSeconds, maxAttempts } = queue.policy;
  const logFields = { job: queue.name, attempts: row.attempts };
  const result = await queue.processRow(ctx, row).catch((err): AttemptResult => {
    ctx.log.warn({ err, ...logFields }, 'a job attempt failed');
    return 'retry';
  });
  if (result === 'done') {
    return;
  }
  const retryAfter = (seconds: number) =>
    queue.rescheduleRow(ctx, row, secondsAfter(ctx.clock.now(), seconds));
  if (row.attempts < maxAttempts) {
    await retryAfter(Math.min(minBackoffSeconds * 2 ** (row.attempts - 1), maxBackoffSeconds));
  } else {
    ctx.log.error(logFields, 'a job row has reached maxAttempts');
    await (queue.abandonRow?.(ctx, row) ?? retryAfter(SLOW_RETRY_SECONDS));
  }
}

/**
 * Creates a job that processes the due rows of `queue`. Rows are claimed while earlier ones are in
 * flight, so a hung call occupies only its own slot.
 */
export function createLeasedJob<Row extends LeasedRow>(queue: LeasedQueue<Row>): Job {
  const { name, policy } = queue;

  async function run(ctx: Context): Promise<void> {
    const attemptsInFlight = new Map<LeasedRow['id'], Promise<unknown>>();
    const lastInSequence = new Map<LeasedRow['id'], Promise<unknown>>();

    function startAttempt(row: Row) {
      const sequenceKey = queue.getSequenceKey?.(row) ?? row.id;
      const attempt = Promise.resolve(lastInSequence.get(sequenceKey))
        .then(() => attemptRow(ctx, queue, row))
        .catch(err => ctx.log.warn({ err, job: name }, 'a job row stays leased until its expiry'))
        .finally(() => attemptsInFlight.delete(row.id));
      attemptsInFlight.set(row.id, attempt);
      lastInSequence.set(sequenceKey, attempt);
    }

    const claimDeadline = performance.now() + CLAIM_WINDOW_MS;
    try {
      while (performance.now() < claimDeadline) {
        const now = ctx.clock.now();
        const leaseExpiry = secondsAfter(now, policy.leaseSeconds);
        const heldIds = new Set(attemptsInFlight.keys());
        const rowLimit = policy.concurrency - heldIds.size;
        const rows = rowLimit > 0 ? await queue.claimRows(ctx, [now, leaseExpiry, rowLimit]) : [];
        // Claiming a row whose attempt has outlasted its lease only renews that lease.
        rows.filter(row => !heldIds.has(row.id)).forEach(startAttempt);
        await Promise.race([Promise.all(attemptsInFlight.values()), sleep(POLL_INTERVAL_MS)]);
        if (attemptsInFlight.size === 0 && rows.length < rowLimit) {
          break;
        }
      }
    } finally {
      await Promise.all(attemptsInFlight.values());
    }
  }
  return { name, run };
}
