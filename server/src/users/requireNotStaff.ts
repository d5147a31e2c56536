import type { Sql } from '../core/database';
import { DomainError } from '../core/errors';

export async function requireNotStaff(sql: Sql, userId: string): Promise<void> {
  if (await sql.run('select from store_staff where user_id = $1', [userId])) {
    throw new DomainError('staff_cannot_apply');
  }
}
