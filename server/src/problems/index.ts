import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import { digestJob } from './digestJob';
import { listOwnReports, reportProblem } from './report';

export const problems = {
  handlers: {
    reportProblem: inTransaction((ctx, tx, call) =>
      reportProblem(ctx, tx, toOrderCommand(call), call.body),
    ),
    listOwnReports: (ctx, call) => listOwnReports(ctx.db, toOrderCommand(call)),
  },
  jobs: [digestJob],
} satisfies Module;
