import type { Driver, Point } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { serializeDates } from '../core/serializeDates';
import { minutesAfter } from '../core/time';

export async function readDriver(sql: Sql, userId: string): Promise<Driver> {
  const driver = await sql.row<Driver>(
    `select user_id, approved, online, vehicle, lat, lng, last_seen_at,
       exists (select from orders_in_hand where driver_id = user_id) as is_busy
     from drivers where user_id = $1`,
    [userId],
  );
  if (!driver) {
    throw new DomainError('driver_not_approved');
  }
  return serializeDates(driver);
}

/** For the operator: the driver's own calls, which hold their account too, wait their turn. */
export async function lockDriver(tx: Transaction, userId: string): Promise<void> {
  requireFound(
    await tx.row(
      `select from users where id = $1 and 'driver' = any (roles) and deletion_requested_at is null
       for no key update`,
      [userId],
    ),
  );
}

export const isPositionFresh = ({ clock, rules }: OperatorContext, seenAt: Date): boolean =>
  seenAt > minutesAfter(clock.now(), -rules.stalePositionMinutes);

export function freshPositionOf(
  ctx: OperatorContext,
  { lat, lng, lastSeenAt }: Driver,
): Point | null {
  const isFresh = lastSeenAt !== null && isPositionFresh(ctx, new Date(lastSeenAt));
  return isFresh && lat !== null && lng !== null ? { lat, lng } : null;
}
