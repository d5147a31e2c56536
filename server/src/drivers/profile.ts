import type { Driver, ParsedRequestOf } from '@huacal/contract';
import pg from 'pg';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { saveIdentity } from '../users/identity';
import { lockUser } from '../users/lockUser';
import { requireNotStaff } from '../users/requireNotStaff';
import { readDriver } from './record';

export async function applyAsDriver(
  ctx: Context,
  tx: Transaction,
  userId: string,
  { vehicle, ...identity }: ParsedRequestOf<'applyAsDriver'>['body'],
): Promise<Driver> {
  await lockUser(tx, userId);
  await requireNotStaff(tx, userId);
  const mayDrive = await tx.run(
    `update users set roles = array_append(array_remove(roles, 'driver'), 'driver')
     where id = $1 and not 'store' = any (roles)`,
    [userId],
  );
  if (!mayDrive) {
    throw new DomainError('owner_cannot_drive');
  }
  await tx.run(
    `insert into drivers (user_id, vehicle, created_at) values ($1, $2, $3)
     on conflict (user_id) do update set vehicle = $2, approval = 'pending', approval_reason = null
       where drivers.approval in ('pending', 'refused')`,
    [userId, vehicle, ctx.clock.now()],
  );
  await saveIdentity(ctx, tx, userId, identity);
  tx.afterCommit(() => ctx.events.publish([userId], 'account:changed', {}));
  return readDriver(tx, userId);
}

function rethrowCapacityError(error: unknown): never {
  const isOverCapacity =
    error instanceof pg.DatabaseError && error.constraint === 'driver_capacity';
  throw isOverCapacity ? new DomainError('driver_busy') : error;
}

export async function updateDriver(
  ctx: Context,
  userId: string,
  { online, vehicle }: ParsedRequestOf<'updateDriver'>['body'],
): Promise<void> {
  // Where a driver stops work is often their home, so that position is not kept.
  const isAllowed = await ctx.db
    .run(
      `update drivers set online = coalesce($2, online), vehicle = coalesce($3, vehicle),
       (lat, lng) = (
         select lat, lng where $2 is not false
           or exists (select from orders_in_hand where driver_id = $1)
       )
     where user_id = $1 and (approved or $2 is not true)`,
      [userId, online, vehicle],
    )
    .catch(rethrowCapacityError);
  if (!isAllowed) {
    throw new DomainError('driver_not_approved');
  }
}
