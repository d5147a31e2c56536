import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import { reportProblem } from './report';

export const problems = {
  handlers: { reportProblem: (ctx, call) => reportProblem(ctx, toOrderCommand(call), call.body) },
} satisfies Module;
