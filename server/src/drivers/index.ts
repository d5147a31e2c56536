import type { Subject } from '../core/subject';
import { actOf } from '../orders/turns';
import { claimOrder, releaseOrder } from './claims';
import { deliverOrder, pickUpOrder } from './delivery';
import { listOffers } from './offers';
import { readRoute, reportPosition } from './positions';
import { applyAsDriver, updateDriver } from './profile';
import { readDriver } from './record';

export const drivers = {
  handlers: {
    applyAsDriver: (ctx, { caller, body }) => applyAsDriver(ctx, caller.userId, body.vehicle),
    getDriver: (ctx, { caller }) => readDriver(ctx.db, caller.userId),
    updateDriver: (ctx, { caller, body }) => updateDriver(ctx, caller.userId, body),
    listOffers: (ctx, { caller }) => listOffers(ctx, caller.userId),
    getOrderRoute: (ctx, { caller, params }) => readRoute(ctx, caller.userId, params.id),

    claimOrder: (ctx, call) => claimOrder(ctx, actOf(call)),
    releaseOrder: (ctx, call) => releaseOrder(ctx, actOf(call)),
    pickUpOrder: (ctx, call) => pickUpOrder(ctx, actOf(call)),
    deliverOrder: (ctx, call) => deliverOrder(ctx, actOf(call), call.body),
  },
  listeners: {
    'driver:position': (ctx, caller, position) => reportPosition(ctx, caller.userId, position),
  },
} satisfies Subject;
