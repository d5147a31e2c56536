import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { daysAfter } from '../core/time';
import { getOpenBalance } from '../ledger/balances';
import { applyDeletion } from './deletion';
import { readDeletionLog } from './deletionLog';
import { buildMentionPattern, type MentionPattern } from './mentionPattern';
import { eraseChats, findDeletionScope, scrubPersonalData } from './scrub';

interface PendingDeletion {
  userId: string;
  keptName: string | null;
  keptPhone: string | null;
  mentionPattern: MentionPattern | null;
  haveOrdersClosed: boolean;
  isExpired: boolean;
}

async function advanceDeletion(ctx: Context, tx: Transaction, deletion: PendingDeletion) {
  const { userId, keptName: name, keptPhone: phone, haveOrdersClosed, isExpired } = deletion;
  const isSettled = phone !== null && !(await getOpenBalance(tx, userId)).isOpen;
  if (!isSettled && !haveOrdersClosed && !isExpired) {
    return;
  }
  const scope = await findDeletionScope(tx, userId);
  const pattern = deletion.mentionPattern ?? (phone ? buildMentionPattern({ name, phone }) : null);
  await scrubPersonalData(ctx, tx, scope, pattern);

  const updateDeletion = (assignments: string) =>
    tx.run(`update deletions set ${assignments} where user_id = $1`, [userId]);
  if (isSettled || isExpired) {
    await updateDeletion('kept_name = null, kept_phone = null');
  }
  if (haveOrdersClosed || isExpired) {
    await updateDeletion('open_order_ids = null, mention_pattern = null');
  }
  if (isExpired) {
    await eraseChats(tx, scope);
    await updateDeletion(
      'is_complete = true, phone_hash = null, successor_id = null, sign_in_ids = null',
    );
  }
}

/**
 * Scrubs a deleted person's data again when the orders that were open have closed, when their
 * balance is settled, and for the last time after `deletionDays`.
 */
export const finishDeletionsJob: Job = {
  name: 'finishDeletions',
  everySeconds: 60,
  async run(ctx) {
    const deletions = await ctx.db.rows<PendingDeletion>(
      `select user_id, kept_name, kept_phone, mention_pattern, requested_at <= $1 as is_expired,
         open_order_ids is not null and not exists (
           select from orders where id = any (open_order_ids) and closed_at is null
         ) as have_orders_closed
       from deletions
       where not is_complete
         and (kept_phone is not null or open_order_ids is not null or requested_at <= $1)`,
      [daysAfter(ctx.clock.now(), -ctx.rules.deletionDays)],
    );
    for (const deletion of deletions) {
      await ctx.db.transaction(tx => advanceDeletion(ctx, tx, deletion));
    }
  },
};

/** Deletes again the accounts that a restored backup has brought back, even with an open order. */
export const replayDeletionsJob: Job = {
  name: 'replayDeletions',
  everySeconds: 600,
  runsAtStartup: true,
  async run(ctx) {
    const logged = await readDeletionLog(ctx);
    const loggedIds = logged.map(({ userId }) => userId);
    // The log may itself come from an older backup. What it lacks is written to it again.
    await ctx.db.run(
      'update deletions set is_logged = false where is_logged and user_id <> all ($1)',
      [loggedIds],
    );
    const restored = await ctx.db.rows<{ userId: string; requestedAt: Date }>(
      `select user_id, requested_at
       from unnest($1::uuid[], $2::timestamptz[]) as logged (user_id, requested_at)
       join users on id = user_id where deletion_requested_at is null`,
      [loggedIds, logged.map(({ requestedAt }) => requestedAt)],
    );
    for (const { userId, requestedAt } of restored) {
      await ctx.db.transaction(async tx => {
        // Another server may be replaying the same deletion.
        const isLive = await tx.run(
          'select from users where id = $1 and deletion_requested_at is null for no key update',
          [userId],
        );
        if (isLive) {
          await applyDeletion(ctx, tx, userId, requestedAt);
        }
      });
    }
  },
};
