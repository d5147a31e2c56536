import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../core/context';
import type { Job } from '../core/module';
import { secondsAfter } from '../core/time';
import type { CardGateway } from '../gateways/cards';
import { LEASE_SECONDS } from './timing';

const MAX_CONCURRENT_CALLS = 20;
const POLL_INTERVAL_MS = 250;
// Shutdown waits for the current run, so a run stops claiming rows after this long.
const CLAIM_WINDOW_MS = 10_000;

/**
 * Creates a job that sends due rows to the gateway. `claimQuery` takes the current time, the
 * lease's expiry and a row limit. Rows are claimed while earlier calls are in flight, so a hung call
 * occupies only its own slot. No transaction is open during `processRow`; a row that it leaves due
 * is claimed again when its lease expires.
 */
export function createGatewaySweep<Row>(
  name: string,
  claimQuery: string,
  processRow: (ctx: Context, gateway: CardGateway, row: Row) => Promise<unknown>,
): Job {
  async function run(ctx: Context): Promise<void> {
    const gateway = ctx.gateways.cards;
    if (!gateway) {
      return;
    }
    const pendingCalls = new Set<Promise<unknown>>();
    const claimDeadline = performance.now() + CLAIM_WINDOW_MS;
    try {
      while (performance.now() < claimDeadline) {
        const now = ctx.clock.now();
        const leaseExpiry = secondsAfter(now, LEASE_SECONDS);
        const rowLimit = MAX_CONCURRENT_CALLS - pendingCalls.size;
        const rows = await ctx.db.rows<Row>(claimQuery, [now, leaseExpiry, rowLimit]);
        for (const row of rows) {
          const call = processRow(ctx, gateway, row)
            .catch(err => ctx.log.warn({ err, job: name }, 'a gateway call will be retried'))
            .finally(() => pendingCalls.delete(call));
          pendingCalls.add(call);
        }
        await Promise.race([Promise.all(pendingCalls), sleep(POLL_INTERVAL_MS)]);
        if (pendingCalls.size === 0 && rows.length < rowLimit) {
          break;
        }
      }
    } finally {
      await Promise.all(pendingCalls);
    }
  }
  return { name, run };
}
