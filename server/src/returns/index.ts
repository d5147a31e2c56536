import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { toOrderCommand } from '../orders/transaction';
import { confirmReturn, disputeReturn, handBackReturn } from './returns';

export const returns = {
  handlers: {
    handBackReturn: inTransaction((ctx, tx, call) => handBackReturn(ctx, tx, toOrderCommand(call))),
    confirmReturn: inTransaction((ctx, tx, call) => confirmReturn(ctx, tx, toOrderCommand(call))),
    disputeReturn: inTransaction((ctx, tx, call) =>
      disputeReturn(ctx, tx, toOrderCommand(call), call.body.note),
    ),
  },
} satisfies Module;
