import type { ReplyOf, User } from '@huacal/contract';
import { unlistOwnedStore } from '../catalog/archive';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { getOpenBalance } from '../ledger/balances';
import { forgetNotices } from '../notifications/forget';
import { forgetCards } from '../payments/cardRemovals';
import { deleteStaffRecords } from '../staff/removal';
import { deleteIdentity } from '../users/identity';
import { lockUser } from '../users/lockUser';
import { readUser } from '../users/profile';
import { endAllSignIns } from '../users/sessions';
import { writeDeletionLogJob } from './deletionLog';
import { buildMentionPattern } from './mentionPattern';
import { findDeletionScope, scrubPersonalData } from './scrub';

export async function previewDeletion(
  sql: Sql,
  userId: string,
): Promise<ReplyOf<'previewDeletion'>> {
  const { activeOrderCodes, storeName } = await sql.one<{
    activeOrderCodes: string[];
    storeName: string | null;
  }>(
    `with own_store as (select id, name from stores where owner_id = $1)
     select (select name from own_store) as store_name, array(
       select code from orders
       where closed_at is null
         and ($1 in (customer_id, driver_id, transfer_driver_id)
           or store_id = (select id from own_store))
       union all
       select (select code from orders where id = order_id) from order_returns
       where is_open and (driver_id = $1 or store_id = (select id from own_store))
     ) as active_order_codes`,
    [userId],
  );
  const { isOpen, debtCents, creditCents } = await getOpenBalance(sql, userId);
  return {
    hasActiveOrder: activeOrderCodes.length > 0,
    activeOrderCodes,
    hasOpenBalance: isOpen,
    debtCents,
    creditCents,
    storeName,
  };
}

/** Reads the sessions and the suspension, so it must run before the account is scrubbed. */
async function insertDeletion(ctx: Context, tx: Transaction, user: User, requestedAt: Date) {
  const { isOpen, debtCents } = await getOpenBalance(tx, user.id);
  const retained = isOpen ? user : undefined;
  await tx.run(
    `insert into deletions (user_id, requested_at, kept_name, kept_phone, phone_hash, debt_cents,
       was_suspended, blocks_cash, sign_in_ids)
     select id, $2, $3, $4, $5, $6, was_suspended, was_suspended,
       array(select id from sign_ins where user_id = $1)
     from users, lateral (select suspended_at is not null or $7 as was_suspended) as suspension
     where id = $1`,
    [
      user.id,
      requestedAt,
      retained?.name,
      retained?.phone,
      ctx.keys.hash('phone', user.phone),
      debtCents,
      (user.store ?? user.driver)?.approval === 'suspended',
    ],
  );
  tx.afterCommit(() => ctx.wake(writeDeletionLogJob.name));
}

const scrubAccount = (tx: Transaction, userId: string, requestedAt: Date) =>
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
    [userId, requestedAt],
  );

/** Deletes the account of `userId`, which the caller has locked, and returns it as it last stood. */
export async function applyDeletion(
  ctx: Context,
  tx: Transaction,
  userId: string,
  requestedAt: Date,
): Promise<User> {
  const user = await readUser(tx, userId);
  await insertDeletion(ctx, tx, user, requestedAt);
  await endAllSignIns(ctx, tx, userId);
  await deleteStaffRecords(ctx, tx, user);
  await unlistOwnedStore(ctx, tx, userId);
  await forgetNotices(tx, userId);
  await forgetCards(ctx, tx, userId);
  await deleteIdentity(tx, userId);
  await scrubAccount(tx, userId, requestedAt);

  const scope = await findDeletionScope(tx, userId);
  const pattern = buildMentionPattern(user);
  await scrubPersonalData(ctx, tx, scope, pattern);
  if (scope.openOrderIds.length > 0) {
    await tx.run(
      'update deletions set open_order_ids = $2, mention_pattern = $3 where user_id = $1',
      [userId, scope.openOrderIds, pattern],
    );
  }
  return { ...user, deletionRequestedAt: requestedAt.toISOString() };
}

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

  const { hasActiveOrder, hasOpenBalance, debtCents, creditCents } = await previewDeletion(
    tx,
    userId,
  );
  if (hasActiveOrder) {
    throw new DomainError('active_order');
  }
  if (hasOpenBalance && !acceptOpenBalance) {
    throw new DomainError('open_balance', { days: ctx.rules.deletionDays, debtCents, creditCents });
  }
  return applyDeletion(ctx, tx, userId, ctx.clock.now());
}
