import type { Driver, Order } from '@huacal/contract';
import type { Context, DeskContext } from '../core/context';
import { Refusal } from '../core/refusal';
import { readDriver } from '../drivers/record';
import { estimateArrival, etaWithoutRider } from './eta';
import { applyMove, requireMove, type LockedOrder, type Turn } from './moves';
import { requireOffered } from './offers';
import { seenBy } from './read';
import { changeOrderFor, isRepeat, notify, type Act } from './turns';

/** The caller must have locked the account of `driver`, or `isBusy` could be stale. */
function requireAssignable(order: LockedOrder, driver: Driver): void {
  if (!driver.approved) {
    throw new Refusal('driver_not_approved');
  }
  if (driver.userId === order.customerId) {
    throw new Refusal('own_order');
  }
  if (driver.isBusy) {
    throw new Refusal('driver_busy');
  }
}

export async function claimOrder(ctx: Context, act: Act): Promise<Order> {
  const order = await changeOrderFor(ctx, act, async turn => {
    if (isRepeat(turn, turn.order.driverId === act.userId)) {
      return;
    }
    const driver = await readDriver(turn.tx, act.userId);
    requireAssignable(turn.order, driver);
    requireMove(turn.order, 'driver', 'claim');
    await requireOffered(ctx, turn.tx, turn.order, driver);
    await applyMove(turn, 'driver', 'claim', {
      driver_id: driver.userId,
      claimed_at: ctx.clock.now(),
      eta_at: await estimateArrival(turn, { driverId: driver.userId }),
    });
    await notify(turn, 'driver_assigned', ['customer', 'store']);
  });
  return seenBy(order, act.userId);
}

/** The operator's assignment. Unlike a claim, it ignores the radius and the cash limit. */
export async function assignDriver(turn: Turn<DeskContext>, driver: Driver): Promise<void> {
  const now = turn.ctx.clock.now();
  requireAssignable(turn.order, driver);
  const reassigned = await applyMove(turn, 'admin', 'reassign', {
    driver_id: driver.userId,
    claimed_at: now,
    door_deadline_at: null,
    eta_at: etaWithoutRider(now, turn.order),
  });
  await notify(turn, 'driver_released', ['driver']);
  await notify({ ...turn, order: reassigned }, 'driver_assigned');
}

export async function unassignDriver(
  turn: Turn<DeskContext>,
  actor: 'driver' | 'admin',
  note?: string,
) {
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
      return unassignDriver(turn, 'driver');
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
