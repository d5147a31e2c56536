import type { Sql } from '../core/database';

/** For a person's deletion. What others wrote to a customer names them and their door, so it goes too. */
export async function forgetMessages(sql: Sql, userId: string): Promise<void> {
  await sql.run(
    `update messages set body = null
     where sender_id = $1 or order_id = any (array(select id from orders where customer_id = $1))`,
    [userId],
  );
}
