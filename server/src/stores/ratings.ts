import { limits, type ReplyOf, type StoreRating } from '@huacal/contract';
import type { Context } from '../core/context';

export async function listRatings(
  ctx: Context,
  storeId: string,
  afterOrderId?: string,
): Promise<ReplyOf<'listStoreRatings'>> {
  const rows = await ctx.db.rows<Omit<StoreRating, 'createdAt'> & { createdAt: Date }>(
    `select order_id, (select code from orders where id = order_id) as order_code,
       stars, comment, created_at
     from ratings
     where store_id = $1 and (created_at, order_id) <
       (coalesce((select created_at from ratings where order_id = $2), 'infinity'), coalesce($2, $1))
     order by created_at desc, order_id desc
     limit $3`,
    [storeId, afterOrderId, limits.pageSize + 1],
  );
  const items = rows
    .slice(0, limits.pageSize)
    .map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { items, nextCursor: rows.length > items.length ? items.at(-1)?.orderId : undefined };
}
