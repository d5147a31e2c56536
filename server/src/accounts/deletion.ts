import type { User } from '@huacal/contract';
import { unlistStoreOf } from '../catalog/archive';
import { forgetMessages } from '../chat/forget';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { hasOpenBalance } from '../ledger/balances';
import { forgetNotices } from '../notifications/forget';
import { forgetCards } from '../payments/cardRemovals';
import { lockUser } from '../users/lockUser';
import { readUser } from '../users/profile';
import { endAllSignIns } from '../users/sessions';
import { eraseOperatorText, findRelatedRecords, redactMentions } from './thirdPartyText';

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

// Erases the text that `userId` wrote, and all text on their orders as a customer, which can
// describe their address. A problem with no reporter holds only a gateway reference, which stays.
const scrubOrders = (tx: Transaction, userId: string) =>
  tx.run(
    `with own as (
       update orders set address_snapshot = null, area = null, request_hash = null,
         idempotency_key = id::text, reject_reason = null, cancel_reason = null, version = version + 1
       where customer_id = $1 returning id
     ), items as (
       update order_items set note = null where order_id = any (array(table own)) and note is not null
     ), history as (
       update order_history set note = null where order_id = any (array(table own)) and note is not null
     ), comments as (
       update ratings set comment = null where order_id = any (array(table own))
     ), rejections as (
       update orders set reject_reason = null, version = version + 1
       where store_id = (select id from stores where owner_id = $1)
         and customer_id <> $1 and reject_reason is not null
     ), disputes as (
       update handovers set note = null
       where store_id = (select id from stores where owner_id = $1) and note is not null
     )
     update problems set note = null
     where reporter_id = $1 or (reporter_id is not null and order_id = any (array(table own)))`,
    [userId],
  );

const scrubAccount = (tx: Transaction, userId: string, now: Date) =>
  tx.run(
    `with deleted_addresses as (
       delete from addresses where user_id = $1
     ), deleted_events as (
       delete from relayed_events where strpos(event::text, $1::text) > 0
     ), scrubbed_driver as (
       update drivers set approval = 'suspended', approval_reason = null, online = false,
         lat = null, lng = null, last_seen_at = null
       where user_id = $1
     )
     update users set phone = null, name = null, email = null, deletion_requested_at = $2
     where id = $1`,
    [userId, now],
  );

/** Returns the account as it last stood. */
export async function deleteAccount(
  ctx: Context,
  tx: Transaction,
  userId: string,
  { acceptOpenBalance = false },
): Promise<User> {
  // Placing and claiming lock these rows too, so no order can begin after the check.
  await lockUser(tx, userId);
  await tx.run('select from stores where owner_id = $1 for no key update', [userId]);
  await tx.run('select from drivers where user_id = $1 for no key update', [userId]);

  const preview = await previewDeletion(tx, userId);
  if (preview.hasActiveOrder) {
    throw new DomainError('active_order');
  }
  if (preview.hasOpenBalance && !acceptOpenBalance) {
    throw new DomainError('open_balance', { days: ctx.rules.deletionDays });
  }

  const now = ctx.clock.now();
  const user = await readUser(tx, userId);
  const retained = preview.hasOpenBalance ? user : undefined;
  await tx.run(
    'insert into deletions (user_id, requested_at, kept_name, kept_phone) values ($1, $2, $3, $4)',
    [userId, now, retained?.name, retained?.phone],
  );
  await endAllSignIns(ctx, tx, userId);
  await unlistStoreOf(ctx, tx, userId);
  await scrubOrders(tx, userId);
  await forgetMessages(tx, userId);
  await forgetNotices(tx, userId);
  await forgetCards(ctx, tx, userId);
  await scrubAccount(tx, userId, now);
  const related = await findRelatedRecords(tx, userId);
  await redactMentions(tx, related, user);
  // The operator needs their own notes to settle an open balance.
  if (!preview.hasOpenBalance) {
    await eraseOperatorText(tx, related);
  }
  return { ...user, deletionRequestedAt: now.toISOString() };
}
