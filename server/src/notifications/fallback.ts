import type { OrderStatus } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { daysAfter } from '../core/time';
import { textOperator } from './outbox';
import { policyOf } from './policy';
import { queueText } from './texts';
import { formatSmsBody, type StoredNotice } from './wording';

/** So that one silent phone cannot spend the whole town's budget. */
const TEXTS_PER_PERSON_PER_DAY = 200;
/**
 * Anyone can cause messages by placing and cancelling orders. They have this allowance of their own,
 * so that they cannot spend the one that brings a store its real orders.
 */
const CANCELLED_ORDER_TEXTS_PER_PERSON_PER_DAY = 10;
const IS_CANCELLED_BY_CUSTOMER = `coalesce(
  (select cancel_cause = 'customer' from orders where orders.id = order_id), false
) as is_cancelled_by_customer`;
const BATCH_SIZE = 50;

interface Allowance {
  userId: string;
  isCancelledByCustomer: boolean;
}

const getAllowanceKey = (allowance: Allowance) =>
  `${allowance.userId} ${allowance.isCancelledByCustomer}`;

interface Unanswered extends StoredNotice, Allowance {
  expiresAt: Date;
  status: OrderStatus | null;
  /** Another member of the same store has acknowledged the same notification. */
  isSeenAtStore: boolean;
}

function isStillTrue(notice: Unanswered, now: Date): boolean {
  const { whileStatus = notice.status } = policyOf(notice);
  return notice.expiresAt > now && notice.status === whileStatus;
}

async function textWithinBudget(ctx: Context, tx: Transaction, notices: Unanswered[]) {
  // Servers take turns, so that together they stay within the budget.
  await tx.run(`select pg_advisory_xact_lock(hashtext('fallback texts'))`);
  const spending = await tx.rows<Allowance & { count: number }>(
    `select user_id, ${IS_CANCELLED_BY_CUSTOMER}, count(*) from texts
     where created_at > $1 and user_id is not null group by 1, 2`,
    [daysAfter(ctx.clock.now(), -1)],
  );
  const spentOn = new Map(spending.map(row => [getAllowanceKey(row), row.count]));
  let left = spending.reduce((rest, { count }) => rest - count, ctx.rules.fallbackTextsPerDay);

  for (const notice of notices) {
    const { userId, orderId, expiresAt } = notice;
    const spent = spentOn.get(getAllowanceKey(notice)) ?? 0;
    const limit = notice.isCancelledByCustomer
      ? CANCELLED_ORDER_TEXTS_PER_PERSON_PER_DAY
      : TEXTS_PER_PERSON_PER_DAY;
    if (left > 0 && spent < limit) {
      await queueText(ctx, tx, { userId, orderId, body: formatSmsBody(notice), expiresAt });
      spentOn.set(getAllowanceKey(notice), spent + 1);
      if (--left === 0) {
        await warnOperator(ctx, tx);
      }
    }
  }
}

/** The budget refills text by text, so it can run out many times in one evening. */
async function warnOperator(ctx: Context, tx: Transaction) {
  const now = ctx.clock.now();
  const isFirstToday = await tx.run(
    `insert into text_budget_warnings (warned_at) select $1
     where not exists (select from text_budget_warnings where warned_at > $2)`,
    [now, daysAfter(now, -1)],
  );
  if (isFirstToday) {
    const budget = ctx.rules.fallbackTextsPerDay;
    await textOperator(ctx, tx, `Huacal: se agotaron los ${budget} avisos diarios por SMS.`);
  }
}

async function textBatch(ctx: Context, tx: Transaction): Promise<number> {
  const now = ctx.clock.now();
  const batch = await tx.rows<Unanswered>(
    `update notices set text_due_at = null
     where id = any (array(
       select id from notices where text_due_at <= $1
       order by text_due_at limit $2 for update skip locked))
     returning id, user_id, role, kind, order_id, facts, expires_at,
       (select language from users where users.id = user_id),
       (select status from orders where orders.id = order_id), ${IS_CANCELLED_BY_CUSTOMER},
       role = 'store' and exists (
         select from store_members own
         join store_members colleague using (store_id)
         join notices seen on seen.user_id = colleague.user_id
         where own.user_id = notices.user_id and seen.acknowledged_at is not null
           and (seen.order_id, seen.kind, seen.role, seen.expires_at)
             = (notices.order_id, notices.kind, notices.role, notices.expires_at)
       ) as is_seen_at_store`,
    [now, BATCH_SIZE],
  );
  const worthTexting = batch.filter(notice => isStillTrue(notice, now) && !notice.isSeenAtStore);
  if (worthTexting.length > 0) {
    await textWithinBudget(ctx, tx, worthTexting);
  }
  return batch.length;
}

/** A suspended iPhone hears no push, so what matters and went unacknowledged becomes an SMS. */
export const fallBackToTexts: Job = {
  name: 'fallbackTexts',
  async run(ctx) {
    let rowCount: number;
    do {
      rowCount = await ctx.db.transaction(tx => textBatch(ctx, tx));
    } while (rowCount === BATCH_SIZE);
  },
};
