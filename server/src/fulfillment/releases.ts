import type { Release } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import { serializeDates } from '../core/serializeDates';
import { minutesAfter } from '../core/time';
import { notifyRoles, type OrderTransaction } from '../orders/transaction';
import type { TransitionColumns } from './transitions';

const LISTED_MINUTES = 12 * 60;

/** Records and tells the order's driver that it is being taken from them. */
export async function recordRelease(
  orderTx: OrderTransaction<OperatorContext>,
  cause: Release['cause'],
): Promise<void> {
  const { ctx, tx, order } = orderTx;
  if (!order.driverId) {
    return;
  }
  const hasBag = order.pickedUpAt !== null && !order.transferDriverId;
  await tx.run(
    `insert into order_releases (order_id, driver_id, cause, had_bag, released_at)
     values ($1, $2, $3, $4, $5)
     on conflict (order_id, driver_id) do update set (cause, had_bag, released_at) = ($3, $4, $5)`,
    [order.id, order.driverId, cause, hasBag, ctx.clock.now()],
  );
  await notifyRoles(orderTx, ['driver'], {
    kind: hasBag ? 'bag_to_hand_over' : 'driver_released',
    cause: cause === 'silent_driver' ? cause : undefined,
  });
}

/**
 * An order that ends before its bag has changed hands ends with the driver who has the bag. Releases
 * the new driver, if so, and returns the columns for the closing transition.
 */
export async function abandonTransfer(
  orderTx: OrderTransaction<OperatorContext>,
): Promise<TransitionColumns> {
  const { transferDriverId } = orderTx.order;
  if (!transferDriverId) {
    return {};
  }
  await recordRelease(orderTx, 'order_ended');
  return { driver_id: transferDriverId };
}

export async function listReleases(ctx: Context, driverId: string) {
  const rows = await ctx.db.rows<Release>(
    `select r.order_id, o.code, r.cause, r.released_at,
       case when o.transfer_driver_id = $1 then 'to_hand_over'
         when r.had_bag then 'handed_over' else 'never_held' end as bag,
       (select name from users where id = o.driver_id and o.transfer_driver_id = $1) as new_driver_name
     from order_releases r join orders o on o.id = r.order_id
     where r.driver_id = $1 and r.released_at > $2 and o.driver_id is distinct from $1
     order by r.released_at desc`,
    [driverId, minutesAfter(ctx.clock.now(), -LISTED_MINUTES)],
  );
  return { items: rows.map(row => serializeDates(row)) };
}
