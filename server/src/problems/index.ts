import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import { reportProblem } from './report';

export const problems = {
  handlers: {
    reportProblem: inTransaction((ctx, tx, call) =>
      reportProblem(ctx, tx, toOrderCommand(call), call.body),
    ),
  },
} satisfies Module;
