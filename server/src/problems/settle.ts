import type { ProblemReason, Role } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { lockOrder } from '../orders/lock';
import { markOrderChanged } from '../orders/publish';
import { notifyOfProblem } from './notify';
import type { ProblemKind } from './open';

export interface Problem {
  id: number;
  kind: ProblemKind;
  orderId: string | null;
  orderCode: string | null;
  handoverId: string | null;
  driverId: string | null;
  reporterId: string | null;
  reporterRole: Role | null;
  reason: ProblemReason | null;
  note: string | null;
  amountCents: number | null;
  openedAt: Date;
  settledAt: Date | null;
  resolution: string | null;
}

const PROBLEMS = `
  select p.id, p.kind, p.order_id, o.code as order_code, p.handover_id, p.driver_id, p.reporter_id,
    p.reporter_role, p.reason, p.note, p.amount_cents, p.opened_at, p.settled_at, p.resolution
  from problems p left join orders o on o.id = p.order_id`;

export const listOpenProblems = (sql: Sql) =>
  sql.rows<Problem>(`${PROBLEMS} where p.settled_at is null order by p.opened_at, p.id`);

export const problemsOf = (sql: Sql, orderId: string) =>
  sql.rows<Problem>(`${PROBLEMS} where p.order_id = $1 order by p.opened_at, p.id`, [orderId]);

export const findProblem = (sql: Sql, problemId: number) =>
  sql.row<Problem>(`${PROBLEMS} where p.id = $1`, [problemId]);

/** Everyone who sees the problem reads `resolution`. A settled problem keeps its first one. */
export async function settleProblem(
  ctx: OperatorContext,
  tx: Transaction,
  problemId: number,
  resolution: string,
): Promise<Problem> {
  const { orderId } = requireFound(await findProblem(tx, problemId));
  const order = orderId ? await lockOrder(tx, orderId) : null;
  const wasOpen = await tx.run(
    `update problems set settled_at = $2, resolution = $3, is_resolution_public = true
     where id = $1 and settled_at is null`,
    [problemId, ctx.clock.now(), resolution],
  );
  if (wasOpen && order) {
    await markOrderChanged(ctx, tx, order.id);
    await notifyOfProblem(ctx, tx, 'problem_resolved', { id: problemId, orderId: order.id });
  }
  return requireFound(await findProblem(tx, problemId));
}
