import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { queueNotification } from '../notifications/outbox';
import { toFleet } from './eligibility';
import { createPlannerModel, toEpochSeconds } from './model';
import { recommendOffers } from './planner/recommend';
import { IS_ON_OFFER, readDispatchState, type WaitingOrder } from './records';

interface Recommendation {
  driver: { id: string };
  order: WaitingOrder;
}

async function planRecommendations(ctx: Context): Promise<Recommendation[]> {
  const { drivers, waitingOrders } = await readDispatchState(ctx.db);
  const expiredAt = toEpochSeconds(ctx.clock.now()) - ctx.rules.recommendationSeconds;
  const isPending = (order: WaitingOrder) => (order.recommendedAt ?? 0) > expiredAt;
  const pendingDriverIds = new Set(
    waitingOrders.filter(isPending).map(order => order.askedDriverIds.at(-1)),
  );
  const fleet = toFleet(
    ctx,
    drivers.filter(driver => !pendingDriverIds.has(driver.id)),
    waitingOrders.filter(order => !isPending(order)),
  );
  return recommendOffers(createPlannerModel(ctx.rules), {
    ...fleet,
    isAllowed: (driver, order) =>
      !order.askedDriverIds.includes(driver.id) && fleet.isAllowed(driver, order),
  });
}

async function notifyDrivers(ctx: Context, tx: Transaction, recommendations: Recommendation[]) {
  const planned = recommendations.map(({ driver, order }) => ({
    order_id: order.id,
    user_id: driver.id,
    asked_count: order.askedDriverIds.length,
  }));
  // `asked_count` differs if another server has recommended the order since it was read.
  const stored = await tx.rows<{ id: string; code: string; userId: string; amountCents: number }>(
    `with unchanged as (
       select o.id, p.user_id
       from jsonb_to_recordset($1) as p (order_id uuid, user_id uuid, asked_count int)
       join orders o on o.id = p.order_id
       where ${IS_ON_OFFER} and cardinality(o.asked_driver_ids) = p.asked_count
       for no key update of o skip locked
     )
     update orders o set asked_driver_ids = asked_driver_ids || u.user_id, recommended_at = $2
     from unchanged u where o.id = u.id
     returning o.id, o.code, u.user_id, o.driver_payout_cents as amount_cents`,
    [JSON.stringify(planned), ctx.clock.now()],
  );
  tx.afterCommit(() =>
    stored.forEach(({ id, userId }) =>
      ctx.events.publish([userId], 'offer:recommended', { orderId: id }),
    ),
  );
  const notifications = stored.map(
    ({ userId, amountCents, ...order }) =>
      ({ userId, role: 'driver', kind: 'offer_nearby', order, amountCents }) as const,
  );
  await queueNotification(ctx, tx, ...notifications);
}

/**
 * Notifies the best driver for each waiting order. If it is still unclaimed after
 * `recommendationSeconds`, the next best is notified, and so on.
 */
export const recommendationJob: Job = {
  name: 'offer recommendations',
  everySeconds: 3,
  async run(ctx) {
    const hasOffers = await ctx.db.run(`select from orders o where ${IS_ON_OFFER} limit 1`);
    const recommendations = hasOffers ? await planRecommendations(ctx) : [];
    if (recommendations.length > 0) {
      await ctx.db.transaction(tx => notifyDrivers(ctx, tx, recommendations));
    }
  },
};
