import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { daysAfter } from '../core/time';
import { queueNotification } from '../notifications/outbox';
import { settleProblem } from '../problems/settle';
import { buildAccountIdsSql, buildCashBlockedSql } from '../users/carryOver';

// The account that answers for a lost order: its customer's, or after a deletion the successor.
const CURRENT_CUSTOMER_ID = `coalesce(
  (select successor_id from deletions where user_id = l.customer_id), l.customer_id)`;

const getWindowStart = ({ clock, rules }: OperatorContext) =>
  daysAfter(clock.now(), -rules.lostOrderDays);

/** Those that await a ruling, and the upheld ones that still count or that turned cash off. */
export const listLostOrders = (ctx: OperatorContext) =>
  ctx.db.rows<object>(
    `select o.code, o.cancel_cause as cause, o.total_cents, l.lost_at,
       case when l.is_upheld then 'upheld' else 'pending' end as ruling,
       u.id as customer_id, u.name, u.phone, u.is_cash_off
     from lost_orders l
     join orders o on o.id = l.order_id
     join users u on u.id = ${CURRENT_CUSTOMER_ID}
     where l.order_id = any (array(
       select order_id from problems join lost_orders using (order_id)
       where settled_at is null and id = open_problem_id
       union all select order_id from lost_orders where is_upheld and lost_at > $1
       union all select order_id from users blocked, lost_orders
       where is_cash_off and is_upheld and customer_id = any (${buildAccountIdsSql('blocked.id')})))
     order by l.lost_at`,
    [getWindowStart(ctx)],
  );

const readIsCashOff = async (sql: Sql, userId: string): Promise<boolean> =>
  (await sql.run(`select where ${buildCashBlockedSql('$1::uuid')}`, [userId])) > 0;

async function turnCashOffIfDue(ctx: OperatorContext, tx: Transaction, userId: string) {
  const isTurnedOff = await tx.run(
    `update users set is_cash_off = true
     where id = $1 and not is_cash_off and $3 <= (
       select count(*) from lost_orders
       where customer_id = any (${buildAccountIdsSql('$1')}) and is_upheld and lost_at > $2)`,
    [userId, getWindowStart(ctx), ctx.rules.lostOrdersToCashOff],
  );
  if (isTurnedOff) {
    await queueNotification(ctx, tx, { userId, role: 'customer', kind: 'cash_turned_off' });
  }
}

/** Records whether the customer is to blame for a lost cash order. A later ruling replaces it. */
export async function settleLostOrder(
  ctx: OperatorContext,
  tx: Transaction,
  orderId: string,
  { isUpheld, reason }: { isUpheld: boolean; reason: string },
) {
  const lost = await tx.row<{ customerId: string; openProblemId: number | null }>(
    `select ${CURRENT_CUSTOMER_ID} as customer_id, open_problem_id
     from lost_orders l where order_id = $1`,
    [orderId],
  );
  if (!lost) {
    throw new DomainError('not_a_lost_order');
  }
  const { customerId, openProblemId } = lost;
  // Serializes two rulings on one customer, so that the second counts the first.
  await tx.run('select from users where id = $1 for no key update', [customerId]);
  const isChanged = await tx.run(
    'update orders set is_loss_upheld = $2 where id = $1 and is_loss_upheld <> $2',
    [orderId, isUpheld],
  );
  if (openProblemId) {
    await settleProblem(ctx, tx, openProblemId, reason);
  }
  if (isChanged && isUpheld) {
    await turnCashOffIfDue(ctx, tx, customerId);
  }
  return { customerId, isCashOff: await readIsCashOff(tx, customerId) };
}

/** Returns false if cash was not off for `userId`. */
export async function restoreCash(
  ctx: OperatorContext,
  tx: Transaction,
  userId: string,
): Promise<boolean> {
  if (!(await readIsCashOff(tx, userId))) {
    return false;
  }
  await tx.run(
    `with unblocked as (update deletions set blocks_cash = false where successor_id = $1)
     update users set is_cash_off = false where id = any (${buildAccountIdsSql('$1')})`,
    [userId],
  );
  await queueNotification(ctx, tx, { userId, role: 'customer', kind: 'cash_restored' });
  return true;
}
