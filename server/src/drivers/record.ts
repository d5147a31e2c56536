import type { Driver, Point } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { serializeDates } from '../core/serializeDates';
import { minutesAfter } from '../core/time';

const DRIVER_COLUMNS = 'user_id, approved, online, vehicle, lat, lng, last_seen_at';

export async function readDriver(sql: Sql, userId: string): Promise<Driver> {
  const driver = await sql.row<Driver>(
    `select ${DRIVER_COLUMNS},
       exists (select from orders where driver_id = user_id and closed_at is null) as is_busy
     from drivers where user_id = $1`,
    [userId],
  );
  if (!driver) {
    throw new DomainError('driver_not_approved');
  }
  return serializeDates(driver);
}

export async function listOnlineDrivers(sql: Sql): Promise<Driver[]> {
  // `in` is hashed. With `exists`, a plan made with no open orders can be quadratic.
  const drivers = await sql.rows<Driver>(
    `select ${DRIVER_COLUMNS}, user_id in (
       select driver_id from orders where closed_at is null and driver_id is not null) as is_busy
     from drivers where online`,
  );
  return drivers.map(serializeDates);
}

/** For the operator: the driver's own calls, which hold their account too, wait their turn. */
export async function lockDriver(tx: Transaction, userId: string): Promise<Driver> {
  requireFound(
    await tx.row(
      `select from users where id = $1 and 'driver' = any (roles) and deletion_requested_at is null
       for no key update`,
      [userId],
    ),
  );
  return readDriver(tx, userId);
}

/** A position from this moment or before no longer says where a driver is. */
const staleAt = ({ clock, rules }: OperatorContext): Date =>
  minutesAfter(clock.now(), -rules.stalePositionMinutes);

export function freshPositionOf(
  ctx: OperatorContext,
  { lat, lng, lastSeenAt }: Driver,
): Point | null {
  const isFresh = lastSeenAt !== null && new Date(lastSeenAt) > staleAt(ctx);
  return isFresh && lat !== null && lng !== null ? { lat, lng } : null;
}
