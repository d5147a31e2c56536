import { roles, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import { personIn } from '../orders/read';
import { changeOrderAs, notify, type OrderCommand } from '../orders/transaction';
import { openProblem } from './open';

// Each report texts the operator.
const REPORTS_PER_PERSON_AND_ORDER = 5;

export const reportProblem = (
  ctx: Context,
  command: OrderCommand,
  report: ParsedRequestOf<'reportProblem'>['body'],
) =>
  changeOrderAs(ctx, 'anyone', command, async orderTx => {
    const { userId: reporterId, orderId } = command;
    if (
      !(await openProblem(ctx, orderTx.tx, { kind: 'reported', orderId, reporterId, ...report }))
    ) {
      return;
    }
    const reports = await orderTx.tx.run(
      `select from problems where order_id = $1 and reporter_id = $2 and kind = 'reported'`,
      [orderId, reporterId],
    );
    if (reports > REPORTS_PER_PERSON_AND_ORDER) {
      throw new DomainError('too_many_reports');
    }
    const others = roles.filter(role => personIn(orderTx.order, role) !== reporterId);
    await notify(orderTx, 'problem_reported', others);
  });
