import type { Job } from '../core/module';
import { minutesAfter } from '../core/time';
import { textOperator } from '../notifications/outbox';
import { PROBLEM_TITLES, type ProblemKind } from './open';

/** Sends the operator one SMS for all the open problems that got none of their own. */
export const digestJob: Job = {
  name: 'problemDigest',
  everySeconds: 60,
  run: ctx =>
    ctx.db.transaction(async tx => {
      // The rarest kind comes first, so that a flood of one kind cannot bury another.
      const groups = await tx.rows<{ kind: ProblemKind; count: number }>(
        `with digested as (
           update problems set awaits_digest = false
           where awaits_digest and (select min(opened_at) from problems where awaits_digest) <= $1
           returning kind, settled_at)
         select kind, count(*) from digested where settled_at is null group by kind order by 2, 1`,
        [minutesAfter(ctx.clock.now(), -ctx.rules.operatorDigestMinutes)],
      );
      if (groups.length > 0) {
        const summaries = groups.map(({ kind, count }) => `${PROBLEM_TITLES[kind]} (${count})`);
        await textOperator(ctx, tx, `Más problemas sin atender: ${summaries.join('; ')}.`);
      }
    }),
};
