import type { Order } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { planAssignment, planClaim } from '../dispatch/assignment';
import { requireAssignable } from '../dispatch/eligibility';
import { estimateEtaWithoutDriver, getValidPosition } from '../dispatch/eta';
import { readAndPublishLiveRoutes } from '../dispatch/liveRoute';
import { readDispatchDriver } from '../dispatch/records';
import { getUserIdsInRole, toOrderResponse } from '../orders/read';
import {
  changeOrderFor,
  isRepeat,
  notify,
  notifyRoles,
  type OrderCommand,
  type OrderTransaction,
} from '../orders/transaction';
import { recordRelease } from './releases';
import { applyTransition, NO_TRANSFER, requireTransition } from './transitions';

export async function claimOrder(
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
): Promise<Order> {
  const order = await changeOrderFor(ctx, tx, command, async orderTx => {
    if (isRepeat(orderTx, orderTx.order.driverId === command.userId)) {
      return;
    }
    const driver = await readDispatchDriver(tx, command.userId);
    requireAssignable(orderTx.ctx, driver, orderTx.order);
    requireTransition(orderTx.order, 'driver', 'claim');
    await applyTransition(orderTx, 'driver', 'claim', {
      driver_id: driver.id,
      claimed_at: ctx.clock.now(),
      ...planClaim(ctx, driver, orderTx.order),
    });
    if (driver.orders.length > 0) {
      tx.afterCommit(() => readAndPublishLiveRoutes(ctx, driver.id));
    }
    await notify(orderTx, 'driver_assigned', ['customer', 'store']);
  });
  return toOrderResponse(order, command.userId);
}

/** A bag that is on the road changes hands where its driver was last seen, or else at the store. */
async function planTransfer({ tx, order }: OrderTransaction<OperatorContext>, newDriverId: string) {
  const bagDriverId = order.pickedUpAt && (order.transferDriverId ?? order.driverId);
  if (!bagDriverId || bagDriverId === newDriverId) {
    return NO_TRANSFER;
  }
  const position = getValidPosition(await readDispatchDriver(tx, bagDriverId), order.store);
  return { transfer_driver_id: bagDriverId, transfer_point: position ?? order.store };
}

/** The operator's assignment. Unlike a claim, it ignores the radius, the route and the cash limit. */
export async function assignDriver(
  orderTx: OrderTransaction<OperatorContext>,
  driverId: string,
): Promise<void> {
  const { ctx, tx, order } = orderTx;
  const driver = await readDispatchDriver(tx, driverId);
  requireAssignable(ctx, driver, order);
  const transferColumns = await planTransfer(orderTx, driverId);
  const transfer = transferColumns.transfer_point;
  const reassigned = await applyTransition(orderTx, 'admin', 'reassign', {
    driver_id: driver.id,
    claimed_at: ctx.clock.now(),
    door_deadline_at: null,
    ...transferColumns,
    ...planAssignment(ctx, driver, { ...order, transfer }),
  });
  await recordRelease(orderTx, 'operator');
  await notify(
    { ...orderTx, order: reassigned },
    transfer ? 'driver_changed' : 'driver_assigned',
    order.pickedUpAt && !transfer ? ['driver'] : undefined,
  );
}

export async function unassignDriver(
  orderTx: OrderTransaction<OperatorContext>,
  actor: 'driver' | 'admin',
  note?: string,
) {
  const adminCause = note === 'silent_driver' ? note : 'operator';
  const cause = actor === 'driver' ? actor : adminCause;
  await applyTransition(orderTx, actor, 'release', {
    driver_id: null,
    claimed_at: null,
    eta_at: estimateEtaWithoutDriver(orderTx.ctx, orderTx.order),
    planned_at: null,
    // The driver who had the order is not notified of it again.
    asked_driver_ids: getUserIdsInRole(orderTx.order, 'driver'),
    recommended_at: null,
    release_cause: cause,
    note,
  });
  await notifyRoles(orderTx, ['customer', 'store'], { kind: 'driver_released', cause });
  if (cause !== 'driver') {
    await recordRelease(orderTx, cause);
  }
}

export async function releaseOrder(
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
): Promise<void> {
  await changeOrderFor(ctx, tx, command, async orderTx => {
    if (orderTx.order.driverId === command.userId) {
      return unassignDriver(orderTx, 'driver');
    }
    const hadItBefore = await tx.run(
      'select from order_history where order_id = $1 and driver_id = $2',
      [command.orderId, command.userId],
    );
    if (!hadItBefore) {
      throw new DomainError('not_found');
    }
  });
}
