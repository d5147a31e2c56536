import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { applyAsDriver } from './profile';
import { readDriver } from './record';

export const drivers = {
  handlers: {
    applyAsDriver: inTransaction((ctx, tx, { caller, body }) =>
      applyAsDriver(ctx, tx, caller.userId, body),
    ),
    getDriver: (ctx, { caller }) => readDriver(ctx.db, caller.userId),
  },
} satisfies Module;
