import type { Approval, Driver, ParsedRequestOf, Vehicle } from '@huacal/contract';
import { holdAccount } from '../accounts/holdAccount';
import type { Context, DeskContext } from '../core/context';
import type { Transaction } from '../core/database';
import { found, Refusal } from '../core/refusal';
import { queueNotice } from '../notices/outbox';
import { unassignDriver } from '../orders/claims';
import { changeOrderWhere } from '../orders/turns';
import { reportPosition } from './positions';
import { lockDriver, readDriver } from './record';

export const applyAsDriver = (ctx: Context, userId: string, vehicle: Vehicle): Promise<Driver> =>
  ctx.db.transaction(async tx => {
    await holdAccount(tx, userId);
    const mayDrive = await tx.run(
      `update users set roles = array_append(array_remove(roles, 'driver'), 'driver')
       where id = $1 and not 'store' = any (roles)`,
      [userId],
    );
    if (!mayDrive) {
      throw new Refusal('owner_cannot_drive');
    }
    await tx.run(
      `insert into drivers (user_id, vehicle, created_at) values ($1, $2, $3)
       on conflict (user_id) do update set vehicle = $2, approval = 'pending', approval_reason = null
         where drivers.approval in ('pending', 'refused')`,
      [userId, vehicle, ctx.clock.now()],
    );
    tx.afterCommit(() => ctx.live.send([userId], 'account:changed', {}));
    return readDriver(tx, userId);
  });

export async function updateDriver(
  ctx: Context,
  userId: string,
  { online, vehicle, lat, lng }: ParsedRequestOf<'updateDriver'>['body'],
): Promise<Driver> {
  // Where a driver stops work is often their home, so that position is not kept.
  const isAllowed = await ctx.db.run(
    `update drivers set online = coalesce($2, online), vehicle = coalesce($3, vehicle),
       (lat, lng) = (
         select lat, lng where $2 is not false
           or exists (select from orders where driver_id = $1 and closed_at is null)
       )
     where user_id = $1 and (approved or $2 is not true)`,
    [userId, online, vehicle],
  );
  if (!isAllowed) {
    throw new Refusal('driver_not_approved');
  }
  if (lat !== undefined && lng !== undefined) {
    await reportPosition(ctx, userId, { lat, lng });
  }
  return readDriver(ctx.db, userId);
}

/** A driver who loses approval goes offline and gives up an order that is still at the store. */
export async function decideOnDriver(
  ctx: DeskContext,
  tx: Transaction,
  userId: string,
  approval: Exclude<Approval, 'pending'>,
  reason: string | null = null,
): Promise<void> {
  await lockDriver(tx, userId);
  const { approved } = found(
    await tx.row<{ approved: boolean }>(
      `update drivers set approval = $2::approval, approval_reason = $3,
         online = online and $2::approval = 'approved'
       where user_id = $1 returning approved`,
      [userId, approval, reason],
    ),
  );
  if (!approved) {
    const condition = `o.driver_id = $1 and o.closed_at is null and o.status <> 'picked_up'`;
    await changeOrderWhere(ctx, tx, { condition, values: [userId] }, turn =>
      unassignDriver(turn, 'admin', `driver_${approval}`),
    );
  }
  await queueNotice(ctx, tx, { userId, role: 'driver', kind: `driver_${approval}` });
  tx.afterCommit(() => ctx.live.send([userId], 'account:changed', {}));
}
