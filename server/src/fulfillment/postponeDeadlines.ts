import type { OutageHandler } from '../core/module';
import { minutesAfter } from '../core/time';
import { markOrderChanged } from '../orders/publish';
import { IS_BEFORE_PICKUP } from '../orders/read';

// `$3` caps a countdown that started after the outage but before the heartbeat that ended it.
const postpone = (column: string) => `${column} = least(${column} + ($2::timestamptz - $1), $3)`;

/** Each countdown's rule, and a query that returns the ids of the orders that it changed. */
const POSTPONEMENTS = [
  [
    'doorWaitMinutes',
    `update orders set ${postpone('door_deadline_at')}
     where status = 'picked_up' and door_deadline_at > $1 returning id`,
  ],
  [
    'collectMinutes',
    `update orders set ${postpone('collect_by')}
     where status = 'ready' and collect_by > $1 returning id`,
  ],
  [
    'replacementMinutes',
    `update order_items set ${postpone('proposal_deadline_at')} from orders o
     where ${IS_BEFORE_PICKUP} and order_id = o.id and proposal_deadline_at > $1 returning o.id`,
  ],
  [
    'withdrawalMinutes',
    `update orders o set ${postpone('withdrawal_deadline_at')}
     where (${IS_BEFORE_PICKUP} or o.status = 'picked_up') and withdrawal_deadline_at > $1
     returning id`,
  ],
] as const;

/** Apps count down to a stored deadline, so it is moved by the length of the outage. */
export const postponeDeadlines: OutageHandler = async (ctx, tx, { startedAt, endedAt }) => {
  for (const [rule, query] of POSTPONEMENTS) {
    const values = [startedAt, endedAt, minutesAfter(endedAt, ctx.rules[rule])];
    for (const { id } of await tx.rows<{ id: string }>(query, values)) {
      await markOrderChanged(ctx, tx, id);
    }
  }
};
