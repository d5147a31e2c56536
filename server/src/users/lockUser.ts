import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';

/** Keeps a deletion from slipping in between the token's check and a write of personal data. */
export async function lockUser(tx: Transaction, userId: string): Promise<void> {
  const isLive = await tx.run(
    'select from users where id = $1 and deletion_requested_at is null for no key update',
    [userId],
  );
  if (!isLive) {
    throw new DomainError('unauthorized');
  }
}
