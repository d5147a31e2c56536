import type { Sql } from '../core/database';
import type { Caller } from '../core/module';
import { enterThread } from './thread';

/** The bookmark never moves back, nor past the thread's end. */
export async function markRead(sql: Sql, caller: Caller, orderId: string, position: number) {
  await enterThread(sql, orderId, caller.userId);
  await sql.run(
    `insert into chat_bookmarks as b (order_id, user_id, read_position)
     select $1, $2, least($3::int, count(*)) from messages where order_id = $1
     on conflict (order_id, user_id)
       do update set read_position = greatest(b.read_position, excluded.read_position)`,
    [orderId, caller.userId, position],
  );
}

export const unreadCounts = (sql: Sql, caller: Caller) =>
  sql.rows<{ orderId: string; count: number }>(
    `select mine.id as order_id, unread.count
     from (
       select id from orders where customer_id = $1 and closed_at is null
       union select id from orders where store_id = $2 and closed_at is null
       union select id from orders where driver_id = $1 and closed_at is null
     ) mine
     cross join lateral (
       select count(*) from messages
       where order_id = mine.id and sender_id <> $1 and position > coalesce(
         (select read_position from chat_bookmarks where order_id = mine.id and user_id = $1), 0)
     ) unread
     where unread.count > 0`,
    [caller.userId, caller.storeId],
  );
