import type { User } from '@huacal/contract';
import { forgetMessages } from '../chat/forget';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { Refusal } from '../core/refusal';
import { daysAfter } from '../core/time';
import { hasOpenBalance } from '../money/balances';
import { forgetCards } from '../money/forget';
import { forgetNotices } from '../notices/forget';
import { unlistStoreOf } from '../stores/archive';
import { holdAccount } from './holdAccount';
import { endAllSignIns } from './signIns';
import { readUser } from './users';

export async function previewDeletion(sql: Sql, userId: string) {
  const activeOrders = await sql.run(
    `select from orders
     where closed_at is null and (
       customer_id = $1 or driver_id = $1 or store_id = (select id from stores where owner_id = $1)
     )`,
    [userId],
  );
  return { hasActiveOrder: activeOrders > 0, hasOpenBalance: await hasOpenBalance(sql, userId) };
}

// What others wrote on a customer's order can name them and their door, so that goes too.
const scrubOrders = (tx: Transaction, userId: string) =>
  tx.run(
    `with own as (
       update orders set address_snapshot = null, area = null, request_hash = null,
         idempotency_key = id::text, reject_reason = null, cancel_reason = null, version = version + 1
       where customer_id = $1 returning id
     ), items as (
       update order_items set note = null where order_id = any (array(table own))
     ), history as (
       update order_history set note = null where order_id = any (array(table own)) and note is not null
     ), comments as (
       update ratings set comment = null where order_id = any (array(table own))
     ), disputes as (
       update handovers set note = null
       where store_id = (select id from stores where owner_id = $1) and note is not null
     )
     update problems set note = null, resolution = null
     where reporter_id = $1 or order_id = any (array(table own))`,
    [userId],
  );

const scrubAccount = (tx: Transaction, userId: string, now: Date) =>
  tx.run(
    `with places as (
       delete from addresses where user_id = $1
     ), driving as (
       update drivers set approval = 'suspended', approval_reason = null, online = false,
         lat = null, lng = null, last_seen_at = null
       where user_id = $1
     )
     update users set phone = null, name = null, email = null, deletion_requested_at = $2
     where id = $1`,
    [userId, now],
  );

/** Returns the account as it last stood. */
export const deleteAccount = (
  ctx: Context,
  userId: string,
  { acceptOpenBalance = false },
): Promise<User> =>
  ctx.db.transaction(async tx => {
    // Placing and claiming lock these rows too, so no order can begin after the check.
    await holdAccount(tx, userId);
    await tx.run('select from stores where owner_id = $1 for no key update', [userId]);
    await tx.run('select from drivers where user_id = $1 for no key update', [userId]);

    const standing = await previewDeletion(tx, userId);
    if (standing.hasActiveOrder) {
      throw new Refusal('active_order');
    }
    if (standing.hasOpenBalance && !acceptOpenBalance) {
      throw new Refusal('open_balance', { days: ctx.rules.deletionDays });
    }

    const now = ctx.clock.now();
    const user = await readUser(tx, userId);
    const kept = standing.hasOpenBalance ? user : undefined;
    await tx.run(
      'insert into deletions (user_id, requested_at, kept_name, kept_phone) values ($1, $2, $3, $4)',
      [userId, now, kept?.name, kept?.phone],
    );
    await endAllSignIns(ctx, tx, userId);
    await unlistStoreOf(ctx, tx, userId);
    await scrubOrders(tx, userId);
    await forgetMessages(tx, userId);
    await forgetNotices(tx, userId);
    await forgetCards(ctx, tx, userId);
    await scrubAccount(tx, userId, now);
    return { ...user, deletionRequestedAt: now.toISOString() };
  });

/** Drops a kept name and number once the money is settled, or the time is up. */
export async function finishDeletions({ db, clock, rules }: Context): Promise<void> {
  const waiting = await db.rows<{ userId: string; isTimeUp: boolean }>(
    'select user_id, requested_at <= $1 as is_time_up from deletions where kept_phone is not null',
    [daysAfter(clock.now(), -rules.deletionDays)],
  );
  for (const { userId, isTimeUp } of waiting) {
    if (isTimeUp || !(await hasOpenBalance(db, userId))) {
      await db.run('update deletions set kept_name = null, kept_phone = null where user_id = $1', [
        userId,
      ]);
    }
  }
}
