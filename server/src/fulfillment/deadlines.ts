import type { Context } from '../core/context';
import { DatabaseUnavailable, LockTimeout } from '../core/database';
import type { Job } from '../core/module';
import type { Rules } from '../core/rules';
import { getUptimeCutoff } from '../core/uptime';
import { IS_BEFORE_PICKUP } from '../orders/read';
import { changeOrderWhere, type OrderTransaction } from '../orders/transaction';
import { openProblem } from '../problems/open';
import { expireProposals } from './amendments/replacements';
import { cancelWithCause } from './cancellation';
import { unassignDriver } from './claims';
import { cancelUnansweredOrder } from './unansweredOrder';

interface Deadline {
  name: string;
  /** Over orders as `o`. `$1` is the moment since which `minutes` of uptime have passed. */
  isDue: string;
  minutes?: (rules: Rules) => number;
  /** `$1` is the current time instead, whatever the uptime. */
  countsOutages?: true;
  enforce(orderTx: OrderTransaction): Promise<unknown>;
}

/** No order stays open for ever. */
const deadlines: Deadline[] = [
  {
    name: 'unanswered orders',
    isDue: `o.status = 'placed' and o.answer_by <= $1`,
    countsOutages: true,
    enforce: cancelUnansweredOrder,
  },
  {
    name: 'unanswered replacements',
    isDue: `${IS_BEFORE_PICKUP} and o.awaits_replacement and (
      select min(proposal_deadline_at) from order_items where order_id = o.id) <= $1`,
    enforce: expireProposals,
  },
  {
    name: 'silent drivers',
    isDue: `${IS_BEFORE_PICKUP} and o.claimed_at <= $1
      and not exists (select from drivers where user_id = o.driver_id and last_seen_at > $1)`,
    minutes: rules => rules.silentDriverMinutes,
    enforce: orderTx => unassignDriver(orderTx, 'admin', 'silent_driver'),
  },
  {
    name: 'orders never ready',
    isDue: `o.status = 'preparing' and o.promised_at <= $1`,
    minutes: rules => rules.latePreparingMinutes,
    enforce: orderTx => cancelWithCause(orderTx, 'preparing_too_long'),
  },
  {
    name: 'orders with no driver',
    // A release restarts the timeout, or a late one would cancel the order before any other claim.
    isDue: `o.status = 'ready' and o.fulfillment = 'delivery' and o.driver_id is null and o.ready_at <= $1
      and not exists (
        select from order_history h where h.order_id = o.id and h.move = 'release' and h.at > $1
      )`,
    minutes: rules => rules.noDriverMinutes,
    enforce: orderTx => cancelWithCause(orderTx, 'no_driver'),
  },
  {
    name: 'orders never collected',
    isDue: `o.status = 'ready' and o.collect_by <= $1`,
    minutes: rules => rules.uncollectedHours * 60,
    enforce: orderTx => cancelWithCause(orderTx, 'not_collected'),
  },
  {
    name: 'orders not picked up',
    isDue: `o.status = 'ready' and o.ready_at <= $1 and o.claimed_at <= $1
      and not exists (select from problems where order_id = o.id and kind = 'not_picked_up')`,
    minutes: rules => rules.noDriverMinutes,
    enforce: ({ ctx, tx, order }) =>
      openProblem(ctx, tx, { kind: 'not_picked_up', orderId: order.id }),
  },
  {
    name: 'unanswered doors',
    isDue: `o.status = 'picked_up' and o.door_deadline_at <= $1`,
    minutes: rules => Math.max(0, rules.doorCancelMinutes - rules.doorWaitMinutes),
    enforce: orderTx => cancelWithCause(orderTx, 'nobody_at_door'),
  },
  {
    // That app cannot give up, and tells its driver that the order is cancelled at the deadline.
    name: 'unanswered doors with the 1.0.0 app',
    isDue: `o.status = 'picked_up' and o.door_deadline_at <= $1
      and (select uses_v1_app from users where id = o.driver_id)`,
    minutes: () => 0,
    enforce: orderTx => cancelWithCause(orderTx, 'nobody_at_door'),
  },
  {
    name: 'late deliveries',
    isDue: `o.status = 'picked_up' and o.eta_at_pickup <= $1
      and not exists (select from problems where order_id = o.id and kind = 'late_on_road')`,
    minutes: rules => rules.lateDeliveryMinutes,
    enforce: ({ ctx, tx, order }) =>
      openProblem(ctx, tx, { kind: 'late_on_road', orderId: order.id }),
  },
  {
    name: 'unanswered returns',
    isDue: `o.id = any (array(
        select order_id from order_returns
        where is_open and status in ('returning', 'handed_back') and started_at <= $1
      )) and not exists (select from problems where order_id = o.id and kind = 'return_unanswered')`,
    minutes: rules => rules.returnAnswerMinutes,
    enforce: ({ ctx, tx, order }) =>
      openProblem(ctx, tx, { kind: 'return_unanswered', orderId: order.id }),
  },
];

async function enforceDeadline(ctx: Context, deadline: Deadline) {
  const { name, isDue, minutes, countsOutages, enforce } = deadline;
  const cutoff = countsOutages
    ? ctx.clock.now()
    : await getUptimeCutoff(ctx, ctx.db, minutes?.(ctx.rules) ?? 0);
  const due = await ctx.db.rows<{ id: string }>(`select id from orders o where ${isDue}`, [cutoff]);
  for (const { id } of due) {
    // `isDue` is evaluated again under the row lock: a request or another server may have won.
    const filter = { condition: `o.id = $2 and ${isDue}`, values: [cutoff, id], skipLocked: true };
    try {
      await ctx.db.transaction(tx => changeOrderWhere(ctx, tx, filter, enforce), {
        retryOnLock: false,
      });
    } catch (err) {
      if (err instanceof DatabaseUnavailable && !(err instanceof LockTimeout)) {
        throw err;
      }
      // An error or a lock in one order must not block the others. The next run retries it.
      ctx.log.error({ err, job: name, orderId: id }, 'a deadline could not be enforced');
    }
  }
}

export const deadlineJobs: Job[] = deadlines.map(deadline => ({
  name: deadline.name,
  // People watch the exact deadlines count down; nobody misses 15 seconds of an hour.
  everySeconds: deadline.minutes ? 15 : 1,
  run: ctx => enforceDeadline(ctx, deadline),
}));
