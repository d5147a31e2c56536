import type { Message, Role } from '@huacal/contract';
import type { Sql } from '../core/database';
import { requireFound } from '../core/errors';
import type { Caller } from '../core/module';
import { STORE_MEMBER_IDS } from '../stores/members';

interface OrderPeople {
  id: string;
  code: string;
  isClosed: boolean;
  customerId: string;
  storeMemberIds: string[];
  driverId: string | null;
}

interface Member {
  userId: string;
  role: Role;
}

/** Only those on the order now may enter, so a released driver is told that there is no such thread. */
export async function enterThread(sql: Sql, orderId: string, userId: string) {
  const { customerId, storeMemberIds, driverId, ...order } = requireFound(
    await sql.row<OrderPeople>(
      `select o.id, o.code, o.closed_at is not null as is_closed, o.customer_id, o.driver_id,
         ${STORE_MEMBER_IDS} as store_member_ids
       from orders o join stores s on s.id = o.store_id where o.id = $1`,
      [orderId],
    ),
  );
  const members: Member[] = [{ userId: customerId, role: 'customer' }];
  // A member who orders from their own store is in the thread once.
  for (const memberId of storeMemberIds.filter(id => id !== customerId)) {
    members.push({ userId: memberId, role: 'store' });
  }
  if (driverId) {
    members.push({ userId: driverId, role: 'driver' });
  }
  return { order, members, me: requireFound(members.find(member => member.userId === userId)) };
}

/** An owner writes under the store's name, and staff under their own. */
export const messagesFrom = (sql: Sql, orderId: string, firstPosition = 1) =>
  sql.rows<Message>(
    `select m.id, m.order_id, m.position, m.sender_id, m.sender_role, m.body,
       to_char(m.sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as sent_at,
       coalesce(
         (select s.name from orders o join stores s on s.id = o.store_id
          where o.id = $1 and m.sender_role = 'store' and s.owner_id = m.sender_id),
         (select name from users where id = m.sender_id)
       ) as sender_name
     from messages m where m.order_id = $1 and m.position >= $2 order by m.position`,
    [orderId, firstPosition],
  );

export async function readThread(sql: Sql, caller: Caller, orderId: string): Promise<Message[]> {
  await enterThread(sql, orderId, caller.userId);
  return messagesFrom(sql, orderId);
}
