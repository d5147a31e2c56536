import type { ParsedRequestOf, User } from '@huacal/contract';
import type { Sql } from '../core/database';
import { requireFound } from '../core/errors';

type UserRow = Omit<User, 'createdAt' | 'deletionRequestedAt'> & { createdAt: Date };

export async function readUser(sql: Sql, userId: string): Promise<User> {
  const row = requireFound(
    await sql.row<UserRow>(
      `select id, phone, name, email, roles, language, created_at,
       json_build_object('orderUpdates', notify_order_updates, 'chat', notify_chat,
                         'offers', notify_offers, 'waitingOrders', notify_waiting_orders) as notifications,
       (select json_build_object('id', id, 'approval', approval, 'reason', approval_reason)
        from stores where owner_id = u.id) as store,
       (select json_build_object('id', s.id, 'name', s.name, 'approval', s.approval)
        from store_staff m join stores s on s.id = m.store_id where m.user_id = u.id) as workplace,
       array(
         select json_build_object('id', i.id, 'storeName', s.name)
         from store_staff i join stores s on s.id = i.store_id
         where i.phone = u.phone and i.user_id is null and not i.is_declined and s.approved
         order by i.invited_at
       ) as invitations,
       (select json_build_object('approval', approval, 'reason', approval_reason)
        from drivers where user_id = u.id) as driver
     from users u where id = $1 and deletion_requested_at is null`,
      [userId],
    ),
  );
  return { ...row, createdAt: row.createdAt.toISOString(), deletionRequestedAt: null };
}

export async function updateUser(
  sql: Sql,
  userId: string,
  changes: ParsedRequestOf<'updateMe'>['body'],
  now: Date,
): Promise<void> {
  const { name, email, language, defaultLanguage, notifications, acceptsTerms } = changes;
  await sql.run(
    `update users set
       name = coalesce($2, name),
       email = case when $3 then $4 else email end,
       language = coalesce($5, case when not is_language_chosen then $10 end, language),
       is_language_chosen = is_language_chosen or $5 is not null,
       notify_order_updates = coalesce($6, notify_order_updates),
       notify_chat = coalesce($7, notify_chat),
       notify_offers = coalesce($8, notify_offers),
       notify_waiting_orders = coalesce($9, notify_waiting_orders),
       terms_accepted_at = coalesce($11, terms_accepted_at)
     where id = $1 and deletion_requested_at is null`,
    [
      userId,
      name,
      email !== undefined,
      email,
      language,
      notifications?.orderUpdates,
      notifications?.chat,
      notifications?.offers,
      notifications?.waitingOrders,
      defaultLanguage,
      acceptsTerms && now,
    ],
  );
}
