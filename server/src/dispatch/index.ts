import { listNearbyStores, readStore } from '../catalog/nearby';
import type { Module } from '../core/module';
import { updateDriver } from '../drivers/profile';
import { readDriver } from '../drivers/record';
import { getRecentForecast, invalidateSmallForecast } from './forecasts';
import { readLiveRoute } from './liveRoute';
import { listOffers } from './offers';
import { reportPosition } from './positions';
import { recommendationJob } from './recommendationJob';
import { waitingOrdersJob } from './waitingOrdersJob';

export const dispatch = {
  handlers: {
    // These two are the catalog's, with times that depend on the drivers.
    listStores: async (ctx, { query }) => ({
      items: await listNearbyStores(ctx, query, await getRecentForecast(ctx)),
    }),
    getStore: async (ctx, { caller, params, query }) =>
      readStore(ctx, params.id, caller.userId, query, await getRecentForecast(ctx)),

    listOffers: (ctx, { caller }) => listOffers(ctx, caller.userId),
    getOrderRoute: (ctx, { caller, params }) => readLiveRoute(ctx, caller.userId, params.id),
    async updateDriver(ctx, { caller, body }) {
      await updateDriver(ctx, caller.userId, body);
      const { lat, lng } = body;
      if (lat !== undefined && lng !== undefined) {
        await reportPosition(ctx, caller.userId, { lat, lng });
      }
      if (body.online !== undefined) {
        invalidateSmallForecast(ctx);
      }
      return readDriver(ctx.db, caller.userId);
    },
  },
  listeners: {
    'driver:position': (ctx, caller, position) => reportPosition(ctx, caller.userId, position),
  },
  jobs: [recommendationJob, waitingOrdersJob],
} satisfies Module;
