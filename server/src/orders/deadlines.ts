import type { CancelCause } from '@huacal/contract';
import type { Context } from '../core/context';
import { DatabaseUnavailable } from '../core/database';
import type { Rules } from '../core/rules';
import type { Duty } from '../core/subject';
import { minutesAfter } from '../core/time';
import { queueNotice } from '../notices/outbox';
import { openProblem, type ProblemKind } from '../problems/open';
import { unassignDriver } from './claims';
import { applyMove, type Turn } from './moves';
import { changeOrderWhere, notify } from './turns';

async function timeOut(turn: Turn) {
  const { ctx, tx, order } = turn;
  await applyMove(turn, 'system', 'timeOut', { cancel_cause: 'timeout' });
  await notify(turn, 'order_timed_out', ['customer', 'store']);
  const store = await tx.row<{ isOpen: boolean }>(
    `update stores set timeouts_in_a_row = timeouts_in_a_row + 1, is_open = timeouts_in_a_row + 1 < $2
     where id = $1 and is_open returning is_open`,
    [order.storeId, ctx.rules.timeoutsToClose],
  );
  if (store && !store.isOpen) {
    await queueNotice(ctx, tx, { userId: order.ownerId, role: 'store', kind: 'store_closed' });
    tx.afterCommit(() => ctx.live.send([order.ownerId], 'store:changed', {}));
  }
}

const cancelFor = (cause: CancelCause & ProblemKind) => async (turn: Turn) => {
  await applyMove(turn, 'admin', 'abort', { cancel_cause: cause, note: cause });
  await notify(turn, 'order_cancelled');
  await openProblem(turn.ctx, turn.tx, { kind: cause, orderId: turn.order.id });
};

interface Deadline {
  name: string;
  /** Over orders as `o`. `$1` is the present, less the rule's minutes. */
  isDue: string;
  minutes?: (rules: Rules) => number;
  act(turn: Turn): Promise<unknown>;
}

/** No order stays open for ever. */
const deadlines: Deadline[] = [
  {
    name: 'unanswered orders',
    isDue: `o.status = 'placed' and o.answer_by <= $1`,
    act: timeOut,
  },
  {
    name: 'silent drivers',
    isDue: `o.status in ('accepted', 'preparing', 'ready') and o.claimed_at <= $1
      and not exists (select from drivers where user_id = o.driver_id and last_seen_at > $1)`,
    minutes: rules => rules.silentDriverMinutes,
    act: turn => unassignDriver(turn, 'admin', 'silent_driver'),
  },
  {
    name: 'orders never ready',
    isDue: `o.status = 'preparing' and o.promised_at <= $1`,
    minutes: rules => rules.latePreparingMinutes,
    act: cancelFor('preparing_too_long'),
  },
  {
    name: 'orders with no driver',
    // A release restarts the timeout, or a late one would cancel the order before any other claim.
    isDue: `o.status = 'ready' and o.driver_id is null and o.ready_at <= $1
      and not exists (
        select from order_history h where h.order_id = o.id and h.move = 'release' and h.at > $1
      )`,
    minutes: rules => rules.noDriverMinutes,
    act: cancelFor('no_driver'),
  },
  {
    name: 'orders not picked up',
    isDue: `o.status = 'ready' and o.ready_at <= $1 and o.claimed_at <= $1
      and not exists (select from problems where order_id = o.id and kind = 'not_picked_up')`,
    minutes: rules => rules.noDriverMinutes,
    act: ({ ctx, tx, order }) => openProblem(ctx, tx, { kind: 'not_picked_up', orderId: order.id }),
  },
  {
    name: 'unanswered doors',
    isDue: `o.status = 'picked_up' and o.door_deadline_at <= $1`,
    act: cancelFor('nobody_at_door'),
  },
  {
    name: 'late deliveries',
    isDue: `o.status = 'picked_up' and o.eta_at_pickup <= $1
      and not exists (select from problems where order_id = o.id and kind = 'late_on_road')`,
    minutes: rules => rules.lateDeliveryMinutes,
    act: ({ ctx, tx, order }) => openProblem(ctx, tx, { kind: 'late_on_road', orderId: order.id }),
  },
];

async function enforceDeadline(ctx: Context, { name, isDue, minutes, act }: Deadline) {
  const cutoff = minutesAfter(ctx.clock.now(), -(minutes?.(ctx.rules) ?? 0));
  const due = await ctx.db.rows<{ id: string }>(`select id from orders o where ${isDue}`, [cutoff]);
  for (const { id } of due) {
    // `isDue` is evaluated again under the row lock: a request or another server may have won.
    const filter = { condition: `o.id = $2 and ${isDue}`, values: [cutoff, id], skipLocked: true };
    try {
      await ctx.db.transaction(tx => changeOrderWhere(ctx, tx, filter, act));
    } catch (err) {
      if (err instanceof DatabaseUnavailable) {
        throw err;
      }
      // An error in one order must not block the remaining due orders.
      ctx.log.error({ err, duty: name, orderId: id }, 'a deadline could not be enforced');
    }
  }
}

export const deadlineDuties: Duty[] = deadlines.map(deadline => ({
  name: deadline.name,
  // People watch the exact deadlines count down; nobody misses 15 seconds of an hour.
  everySeconds: deadline.minutes ? 15 : 1,
  run: ctx => enforceDeadline(ctx, deadline),
}));
