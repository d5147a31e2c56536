import { straightMeters, type Driver, type Order } from '@huacal/contract';
import type { Context, DeskContext } from '../core/context';
import { Refusal } from '../core/refusal';
import { cashHeldBy } from '../money/balances';
import { etaWithoutRider } from '../orders/eta';
import { applyMove, requireMove, type Turn } from '../orders/moves';
import { seenBy } from '../orders/read';
import { changeOrderFor, isRepeat, notify, type Act } from '../orders/turns';
import { passesCashLimit } from './offers';
import { freshPositionOf, readDriver } from './record';
import { etaAfter } from './rider';

/** A driver may take only what their list of offers would show them. */
async function requireOffered({ ctx, tx, order }: Turn<DeskContext>, driver: Driver) {
  const { driverRadiusMeters, cashLimitCents } = ctx.rules;
  const position = freshPositionOf(ctx, driver);
  if (!driver.online || !position) {
    throw new Refusal('driver_offline');
  }
  if (straightMeters(position, order.store) > driverRadiusMeters) {
    throw new Refusal('store_out_of_reach', { km: driverRadiusMeters / 1000 });
  }
  const held = await cashHeldBy(tx, [driver.userId]);
  if (passesCashLimit(ctx, order, held.get(driver.userId))) {
    throw new Refusal('cash_limit_reached', { limitCents: cashLimitCents });
  }
}

/** The driver's account must be held, so that two orders cannot both find them free. */
export async function assign(
  turn: Turn<DeskContext>,
  move: 'claim' | 'reassign',
  driver: Driver,
  estimateArrival = async () => etaWithoutRider(turn.ctx.clock.now(), turn.order),
) {
  const { ctx, order } = turn;
  const actor = move === 'claim' ? 'driver' : 'admin';
  if (!driver.approved) {
    throw new Refusal('driver_not_approved');
  }
  requireMove(order, actor, move);
  if (driver.userId === order.customerId) {
    throw new Refusal('own_order');
  }
  if (driver.isBusy) {
    throw new Refusal('driver_busy');
  }
  if (actor === 'driver') {
    await requireOffered(turn, driver);
  }

  const taken = await applyMove(turn, actor, move, {
    driver_id: driver.userId,
    claimed_at: ctx.clock.now(),
    door_deadline_at: null,
    eta_at: await estimateArrival(),
  });
  if (actor === 'driver') {
    await notify(turn, 'driver_assigned', ['customer', 'store']);
  } else {
    await notify(turn, 'driver_released', ['driver']);
    await notify({ ...turn, order: taken }, 'driver_assigned');
  }
}

export async function claimOrder(ctx: Context, act: Act): Promise<Order> {
  const order = await changeOrderFor(ctx, act, async turn => {
    if (!isRepeat(turn, turn.order.driverId === act.userId)) {
      await assign(turn, 'claim', await readDriver(turn.tx, act.userId), () =>
        etaAfter(turn, { driverId: act.userId }),
      );
    }
  });
  return seenBy(order, act.userId);
}

export async function release(turn: Turn<DeskContext>, actor: 'driver' | 'admin', note?: string) {
  requireMove(turn.order, actor, 'release');
  await applyMove(turn, actor, 'release', {
    driver_id: null,
    claimed_at: null,
    eta_at: etaWithoutRider(turn.ctx.clock.now(), turn.order),
    note,
  });
  await notify(turn, 'driver_released', actor === 'driver' ? ['customer', 'store'] : undefined);
}

export async function releaseOrder(ctx: Context, act: Act): Promise<void> {
  await changeOrderFor(ctx, act, async turn => {
    if (turn.order.driverId === act.userId) {
      return release(turn, 'driver');
    }
    const hadItBefore = await turn.tx.run(
      'select from order_history where order_id = $1 and driver_id = $2',
      [act.orderId, act.userId],
    );
    if (!hadItBefore) {
      throw new Refusal('not_found');
    }
  });
}
