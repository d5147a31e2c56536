import type { Context } from '../core/context';
import { daysAfter } from '../core/time';
import { hasOpenBalance } from '../ledger/balances';
import { eraseOperatorText, findRelatedRecords, redactMentions } from './thirdPartyText';

interface PendingDeletion {
  userId: string;
  keptName: string | null;
  keptPhone: string | null;
  isExpired: boolean;
}

/**
 * Erases a retained name and number when the balance is settled or `deletionDays` have passed.
 * Every deletion gets a last pass at `deletionDays`, for notes that the operator wrote after it.
 */
export async function finishDeletions({ db, clock, rules }: Context): Promise<void> {
  const pendingDeletions = await db.rows<PendingDeletion>(
    `select user_id, kept_name, kept_phone, requested_at <= $1 as is_expired from deletions
     where not is_complete and (kept_phone is not null or requested_at <= $1)`,
    [daysAfter(clock.now(), -rules.deletionDays)],
  );
  for (const { userId, keptName, keptPhone, isExpired } of pendingDeletions) {
    if (!isExpired && (await hasOpenBalance(db, userId))) {
      continue;
    }
    await db.transaction(async tx => {
      await tx.run(
        'update deletions set kept_name = null, kept_phone = null, is_complete = $2 where user_id = $1',
        [userId, isExpired],
      );
      const related = await findRelatedRecords(tx, userId);
      await eraseOperatorText(tx, related);
      if (keptPhone) {
        await redactMentions(tx, related, { name: keptName, phone: keptPhone });
      }
    });
  }
}
