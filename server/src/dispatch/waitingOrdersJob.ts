import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { minutesAfter } from '../core/time';
import { queueNotification } from '../notifications/outbox';
import { readAndPublishOrder } from '../orders/publish';
import { refreshForecast } from './forecasts';
import { createPlannerModel, fromEpochSeconds, toEpochSeconds } from './model';
import type { Eta } from './planner/forecast';
import { getEarliestDelivery } from './planner/schedule';
import type { WaitingOrder } from './records';

const ETA_DRIFT_SECONDS = 120;
/** An order needs more drivers if it is ready within this time, and none can come within it. */
const SHORTAGE_SECONDS = 15 * 60;

async function storeEta(ctx: Context, order: WaitingOrder, { etaAt, isEarliest }: Eta) {
  const isStored = await ctx.db.run(
    `update orders set eta_at = $3, is_eta_earliest = $4, version = version + 1
     where id = (select id from orders where id = $1 and version = $2 for no key update skip locked)`,
    [order.id, order.version, fromEpochSeconds(etaAt), isEarliest],
  );
  if (isStored) {
    await readAndPublishOrder(ctx, order.id);
  }
}

async function alertOfflineDrivers(ctx: Context, tx: Transaction) {
  const now = ctx.clock.now();
  const drivers = await tx.rows<{ userId: string }>(
    `update drivers set alerted_at = $1 where user_id in (
       select user_id from drivers d join users u on u.id = d.user_id
       where approved and not online and notify_waiting_orders
         and (alerted_at is null or alerted_at <= $2)
       for no key update of d skip locked
     ) returning user_id`,
    [now, minutesAfter(now, -ctx.rules.waitingAlertMinutes)],
  );
  const notifications = drivers.map(
    ({ userId }) => ({ userId, role: 'driver', kind: 'orders_waiting' }) as const,
  );
  await queueNotification(ctx, tx, ...notifications);
}

/** Keeps the forecast and the ETAs of unclaimed orders current, and calls for drivers in a shortage. */
export const waitingOrdersJob: Job = {
  name: 'waiting orders',
  everySeconds: rules => rules.etaRefreshSeconds,
  async run(ctx) {
    const { forecast, waitingOrders } = await refreshForecast(ctx);
    const model = createPlannerModel(ctx.rules);

    for (const order of waitingOrders) {
      const eta = forecast.getEta(order.id);
      const hasDrifted = Math.abs(eta.etaAt - order.etaAt) >= ETA_DRIFT_SECONDS;
      if (hasDrifted || eta.isEarliest !== order.isEtaEarliest) {
        await storeEta(ctx, order, eta);
      }
    }

    const hasShortage = waitingOrders.some(order => {
      const { etaAt, isEarliest } = forecast.getEta(order.id);
      const waitSeconds = etaAt - getEarliestDelivery(model, order);
      const isDue = order.readyAt <= toEpochSeconds(ctx.clock.now()) + SHORTAGE_SECONDS;
      return isDue && (isEarliest || waitSeconds > SHORTAGE_SECONDS);
    });
    if (hasShortage) {
      await ctx.db.transaction(tx => alertOfflineDrivers(ctx, tx));
    }
  },
};
