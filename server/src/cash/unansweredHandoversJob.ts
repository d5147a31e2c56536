import type { Job } from '../core/module';
import { getUptimeCutoff } from '../core/uptime';
import { openProblem } from '../problems/open';

export const unansweredHandoversJob: Job = {
  name: 'unanswered handovers',
  everySeconds: 30,
  run: ctx =>
    ctx.db.transaction(async tx => {
      const cutoff = await getUptimeCutoff(ctx, tx, ctx.rules.handoverAnswerHours * 60);
      const unanswered = await tx.rows<{ handoverId: string; amountCents: number }>(
        `update handovers set due_at = null
         where id = any (array(
           select id from handovers where due_at <= $1 and created_at <= $2 for update skip locked))
         returning id as handover_id, amount_cents`,
        [ctx.clock.now(), cutoff],
      );
      for (const handover of unanswered) {
        await openProblem(ctx, tx, { kind: 'handover_unanswered', ...handover });
      }
    }),
};
