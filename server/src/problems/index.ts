import type { Subject } from '../core/subject';
import { actOf } from '../orders/turns';
import { reportProblem } from './report';

export const problems = {
  handlers: { reportProblem: (ctx, call) => reportProblem(ctx, actOf(call), call.body) },
} satisfies Subject;
