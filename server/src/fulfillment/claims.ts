import type { Driver, Order } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import { DomainError } from '../core/errors';
import { estimateArrival, estimateEtaWithoutDriver } from '../dispatch/eta';
import { requireOffered } from '../dispatch/offers';
import { readDriver } from '../drivers/record';
import type { LockedOrder } from '../orders/lock';
import { toOrderResponse } from '../orders/read';
import {
  changeOrderFor,
  isRepeat,
  notify,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

/** The caller must have locked the account of `driver`, or `isBusy` could be stale. */
function requireAssignable(order: LockedOrder, driver: Driver): void {
  if (!driver.approved) {
    throw new DomainError('driver_not_approved');
  }
  if (driver.userId === order.customerId) {
    throw new DomainError('own_order');
  }
  if (driver.isBusy) {
    throw new DomainError('driver_busy');
  }
}

export async function claimOrder(ctx: Context, command: OrderCommand): Promise<Order> {
  const order = await changeOrderFor(ctx, command, async orderTx => {
    if (isRepeat(orderTx, orderTx.order.driverId === command.userId)) {
      return;
    }
    const driver = await readDriver(orderTx.tx, command.userId);
    requireAssignable(orderTx.order, driver);
    requireTransition(orderTx.order, 'driver', 'claim');
    await requireOffered(ctx, orderTx.tx, orderTx.order, driver);
    await applyTransition(orderTx, 'driver', 'claim', {
      driver_id: driver.userId,
      claimed_at: ctx.clock.now(),
      eta_at: await estimateArrival(orderTx, { driverId: driver.userId }),
    });
    await notify(orderTx, 'driver_assigned', ['customer', 'store']);
  });
  return toOrderResponse(order, command.userId);
}

/** The operator's assignment. Unlike a claim, it ignores the radius and the cash limit. */
export async function assignDriver(
  orderTx: OrderTransaction<OperatorContext>,
  driver: Driver,
): Promise<void> {
  const now = orderTx.ctx.clock.now();
  requireAssignable(orderTx.order, driver);
  const reassigned = await applyTransition(orderTx, 'admin', 'reassign', {
    driver_id: driver.userId,
    claimed_at: now,
    door_deadline_at: null,
    eta_at: estimateEtaWithoutDriver(now, orderTx.order),
  });
  await notify(orderTx, 'driver_released', ['driver']);
  await notify({ ...orderTx, order: reassigned }, 'driver_assigned');
}

export async function unassignDriver(
  orderTx: OrderTransaction<OperatorContext>,
  actor: 'driver' | 'admin',
  note?: string,
) {
  await applyTransition(orderTx, actor, 'release', {
    driver_id: null,
    claimed_at: null,
    eta_at: estimateEtaWithoutDriver(orderTx.ctx.clock.now(), orderTx.order),
    note,
  });
  await notify(orderTx, 'driver_released', actor === 'driver' ? ['customer', 'store'] : undefined);
}

export async function releaseOrder(ctx: Context, command: OrderCommand): Promise<void> {
  await changeOrderFor(ctx, command, async orderTx => {
    if (orderTx.order.driverId === command.userId) {
      return unassignDriver(orderTx, 'driver');
    }
    const hadItBefore = await orderTx.tx.run(
      'select from order_history where order_id = $1 and driver_id = $2',
      [command.orderId, command.userId],
    );
    if (!hadItBefore) {
      throw new DomainError('not_found');
    }
  });
}
