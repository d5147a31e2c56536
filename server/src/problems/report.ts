import type { OrderProblem, ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { daysAfter } from '../core/time';
import { PROBLEMS_JSON, toProblemResponse, type StoredProblem } from '../orders/problemVisibility';
import { changeOrderAs, type OrderCommand } from '../orders/transaction';
import { openProblem } from './open';

const REPORTS_PER_PERSON_AND_ORDER = 5;

export const reportProblem = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  report: ParsedRequestOf<'reportProblem'>['body'],
) =>
  changeOrderAs(ctx, tx, 'anyone', command, async ({ order }) => {
    const { userId: reporterId, orderId } = command;
    if (!(await openProblem(ctx, tx, { kind: 'reported', orderId, reporterId, ...report }))) {
      return;
    }
    // Counted after the insert, which an error rolls back, so that a repeated report is not refused.
    const { orderCount, dayCount } = await tx.one<{ orderCount: number; dayCount: number }>(
      `select count(*) filter (where order_id = $1) as order_count,
         count(*) filter (where reporter_role = 'customer' and opened_at > $3) as day_count
       from problems where reporter_id = $2 and kind = 'reported'`,
      [orderId, reporterId, daysAfter(ctx.clock.now(), -1)],
    );
    if (orderCount > REPORTS_PER_PERSON_AND_ORDER) {
      throw new DomainError('too_many_reports');
    }
    const limit = ctx.rules.reportsPerCustomerPerDay;
    if (order.customerId === reporterId && dayCount > limit) {
      throw new DomainError('too_many_reports_today', { limit, contact: ctx.operator.contact });
    }
  });

/** It needs no role on the order, so a driver who gave the order back still reads the answer. */
export async function listOwnReports(
  sql: Sql,
  { userId, orderId }: OrderCommand,
): Promise<{ items: OrderProblem[] }> {
  const { problems } = await sql.one<{ problems: StoredProblem[] | null }>(
    `select ${PROBLEMS_JSON} as problems from problems p where order_id = $1 and reporter_id = $2`,
    [orderId, userId],
  );
  return {
    items: (problems ?? []).map(problem => toProblemResponse(problem, { userId, roles: [] })),
  };
}
