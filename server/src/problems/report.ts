import { roles, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { getUserIdsInRole } from '../orders/read';
import { changeOrderAs, notify, type OrderCommand } from '../orders/transaction';
import { openProblem } from './open';

// Each report texts the operator.
const REPORTS_PER_PERSON_AND_ORDER = 5;

export const reportProblem = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  report: ParsedRequestOf<'reportProblem'>['body'],
) =>
  changeOrderAs(ctx, tx, 'anyone', command, async orderTx => {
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
    const others = roles.filter(
      role => !getUserIdsInRole(orderTx.order, role).includes(reporterId),
    );
    await notify(orderTx, 'problem_reported', others);
  });
