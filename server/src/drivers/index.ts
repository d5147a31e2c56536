import type { Module } from '../core/module';
import { applyAsDriver } from './profile';
import { readDriver } from './record';

export const drivers = {
  handlers: {
    applyAsDriver: (ctx, { caller, body }) => applyAsDriver(ctx, caller.userId, body.vehicle),
    getDriver: (ctx, { caller }) => readDriver(ctx.db, caller.userId),
  },
} satisfies Module;
