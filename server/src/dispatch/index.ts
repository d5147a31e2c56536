import type { Module } from '../core/module';
import { updateDriver } from '../drivers/profile';
import { readDriver } from '../drivers/record';
import { readLiveRoute } from './liveRoute';
import { listOffers } from './offers';
import { reportPosition } from './positions';

export const dispatch = {
  handlers: {
    listOffers: (ctx, { caller }) => listOffers(ctx, caller.userId),
    getOrderRoute: (ctx, { caller, params }) => readLiveRoute(ctx, caller.userId, params.id),
    async updateDriver(ctx, { caller, body }) {
      await updateDriver(ctx, caller.userId, body);
      const { lat, lng } = body;
      if (lat !== undefined && lng !== undefined) {
        await reportPosition(ctx, caller.userId, { lat, lng });
      }
      return readDriver(ctx.db, caller.userId);
    },
  },
  listeners: {
    'driver:position': (ctx, caller, position) => reportPosition(ctx, caller.userId, position),
  },
} satisfies Module;
