import type { StaffMember } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { daysAfter } from '../core/time';
import { requireServedPhone } from '../users/codes';
import { lockUser } from '../users/lockUser';

const STAFF_COLUMNS = `id, phone, user_id is not null as has_accepted,
  (select name from users where users.id = user_id) as name`;

export const listStaff = (sql: Sql, storeId: string) =>
  sql.rows<StaffMember>(
    `select ${STAFF_COLUMNS} from store_staff where store_id = $1 order by invited_at, id`,
    [storeId],
  );

/** The response is the same whether or not `typedPhone` has an account. A repeat renews it. */
export async function inviteStaff(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  typedPhone: string,
): Promise<StaffMember> {
  const phone = requireServedPhone(ctx, typedPhone);
  // The lock makes the limit hold under concurrent invitations.
  const { approved, ownerId, inviteeIds } = await tx.one<{
    approved: boolean;
    ownerId: string;
    inviteeIds: string[];
  }>(
    `select approved, owner_id, array(select id from users where phone = $2) as invitee_ids
     from stores where id = $1 for no key update`,
    [storeId, phone],
  );
  if (!approved) {
    throw new DomainError('staff_needs_approval');
  }
  if (inviteeIds.includes(ownerId)) {
    throw new DomainError('own_number');
  }
  const member = await tx.one<StaffMember>(
    `insert into store_staff (store_id, phone, invited_at) values ($1, $2, $3)
     on conflict (store_id, phone) do update set is_declined = false, invited_at = $3
     returning ${STAFF_COLUMNS}`,
    [storeId, phone, ctx.clock.now()],
  );
  const limit = ctx.rules.staffPerStore;
  if ((await listStaff(tx, storeId)).length > limit) {
    throw new DomainError('too_many_staff', { limit });
  }
  tx.afterCommit(() => {
    ctx.events.publish(inviteeIds, 'account:changed', {});
    ctx.events.publish([ownerId], 'staff:changed', {});
  });
  return member;
}

interface Invitation {
  userId: string | null;
  ownerId: string;
  approved: boolean;
}

export async function acceptInvitation(
  ctx: Context,
  tx: Transaction,
  userId: string,
  invitationId: string,
): Promise<void> {
  // Applications take the same lock, so one person cannot gain two work roles.
  await lockUser(tx, userId);
  const invitation = await tx.row<Invitation>(
    `select i.user_id, s.owner_id, s.approved from store_staff i join stores s on s.id = i.store_id
     where i.id = $1 and i.phone = (select phone from users where id = $2) for update of i`,
    [invitationId, userId],
  );
  if (!invitation) {
    throw new DomainError('invitation_gone');
  }
  if (invitation.userId === userId) {
    return;
  }
  if (!invitation.approved) {
    throw new DomainError('staff_needs_approval');
  }
  const hasGainedRole = await tx.run(
    `update users set roles = '{customer,store}' where id = $1 and roles = '{customer}'`,
    [userId],
  );
  if (!hasGainedRole) {
    throw new DomainError('cannot_join_staff');
  }
  await tx.run('update store_staff set user_id = $2 where id = $1', [invitationId, userId]);
  tx.afterCommit(() => {
    ctx.events.publish([userId], 'account:changed', {});
    ctx.events.publish([invitation.ownerId], 'staff:changed', {});
  });
}

export async function declineInvitation(sql: Sql, userId: string, invitationId: string) {
  await sql.run(
    `update store_staff set is_declined = true
     where id = $1 and phone = (select phone from users where id = $2)`,
    [invitationId, userId],
  );
}

/** A mistyped or recycled number must not hold a way into the store for ever. */
export const deleteExpiredInvitations = ({ db, clock, rules }: Context) =>
  db.run('delete from store_staff where user_id is null and invited_at <= $1', [
    daysAfter(clock.now(), -rules.invitationDays),
  ]);
