import type { OrderProblem, ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { PROBLEMS_JSON, toProblemResponse, type StoredProblem } from '../orders/problemVisibility';
import { changeOrderAs, type OrderCommand } from '../orders/transaction';
import { openProblem } from './open';

// Each report texts the operator.
const REPORTS_PER_PERSON_AND_ORDER = 5;

export const reportProblem = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  report: ParsedRequestOf<'reportProblem'>['body'],
) =>
  changeOrderAs(ctx, tx, 'anyone', command, async () => {
    const { userId: reporterId, orderId } = command;
    if (!(await openProblem(ctx, tx, { kind: 'reported', orderId, reporterId, ...report }))) {
      return;
    }
    const reports = await tx.run(
      `select from problems where order_id = $1 and reporter_id = $2 and kind = 'reported'`,
      [orderId, reporterId],
    );
    if (reports > REPORTS_PER_PERSON_AND_ORDER) {
      throw new DomainError('too_many_reports');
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
