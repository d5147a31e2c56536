import type { Context } from '../core/context';
import type { Duty } from '../core/subject';
import { secondsAfter } from '../core/time';
import type { CardGateway } from '../gateways/cards';
import { BATCH_SIZE, LEASE_SECONDS } from './timing';

/**
 * A duty that takes due rows to the gateway. `claim` gets now, the lease's end and the batch size.
 * No transaction is open during `work`; a row that it leaves due comes back when its lease ends.
 */
export function gatewayDuty<Row>(
  name: string,
  claim: string,
  work: (ctx: Context, gateway: CardGateway, row: Row) => Promise<unknown>,
): Duty {
  async function run(ctx: Context): Promise<void> {
    const gateway = ctx.gateways.cards;
    for (let claimed = BATCH_SIZE; gateway && claimed === BATCH_SIZE;) {
      const now = ctx.clock.now();
      const rows = await ctx.db.rows<Row>(claim, [
        now,
        secondsAfter(now, LEASE_SECONDS),
        BATCH_SIZE,
      ]);
      const outcomes = await Promise.allSettled(rows.map(row => work(ctx, gateway, row)));
      const failure = outcomes.find(outcome => outcome.status === 'rejected');
      if (failure) {
        ctx.log.warn({ err: failure.reason, duty: name }, 'card work failed and will be retried');
        return;
      }
      claimed = rows.length;
    }
  }
  return { name, run };
}
