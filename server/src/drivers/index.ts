import type { Subject } from '../core/subject';
import { reportPosition } from './positions';
import { applyAsDriver, updateDriver } from './profile';
import { readDriver } from './record';

export const drivers = {
  handlers: {
    applyAsDriver: (ctx, { caller, body }) => applyAsDriver(ctx, caller.userId, body.vehicle),
    getDriver: (ctx, { caller }) => readDriver(ctx.db, caller.userId),
    updateDriver: (ctx, { caller, body }) => updateDriver(ctx, caller.userId, body),
  },
  listeners: {
    'driver:position': (ctx, caller, position) => reportPosition(ctx, caller.userId, position),
  },
} satisfies Subject;
