import type { OutageHandler } from '../core/module';
import { minutesAfter } from '../core/time';
import { markOrderChanged } from '../orders/publish';

/** Apps count down to a stored deadline, so it is moved by the length of the outage. */
export const postponeDeadlines: OutageHandler = async (ctx, tx, { startedAt, endedAt }) => {
  const postponedOrders = await tx.rows<{ id: string }>(
    // `$3` caps a countdown that started after the outage but before the heartbeat that ended it.
    `update orders set door_deadline_at = least(door_deadline_at + ($2::timestamptz - $1), $3)
     where status = 'picked_up' and door_deadline_at > $1 returning id`,
    [startedAt, endedAt, minutesAfter(endedAt, ctx.rules.doorWaitMinutes)],
  );
  for (const { id } of postponedOrders) {
    await markOrderChanged(ctx, tx, id);
  }
};
