import { roles, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { personIn } from '../orders/read';
import { actAs, notify, type Act } from '../orders/turns';
import { openProblem } from './open';

// Each report texts the operator.
const REPORTS_PER_PERSON_AND_ORDER = 5;

export const reportProblem = (
  ctx: Context,
  act: Act,
  report: ParsedRequestOf<'reportProblem'>['body'],
) =>
  actAs(ctx, 'anyone', act, async turn => {
    const { userId: reporterId, orderId } = act;
    if (!(await openProblem(ctx, turn.tx, { kind: 'reported', orderId, reporterId, ...report }))) {
      return;
    }
    const reports = await turn.tx.run(
      `select from problems where order_id = $1 and reporter_id = $2 and kind = 'reported'`,
      [orderId, reporterId],
    );
    if (reports > REPORTS_PER_PERSON_AND_ORDER) {
      throw new Refusal('too_many_reports');
    }
    const others = roles.filter(role => personIn(turn.order, role) !== reporterId);
    await notify(turn, 'problem_reported', others);
  });
