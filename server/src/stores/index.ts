import { requireFound } from '../core/errors';
import { STOREFRONT_ROOM } from '../core/events';
import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { applyAsStore } from './application';
import { removeOrphanedPhotos, servePhotos } from './photoFiles';
import { listRatings } from './ratings';
import { ownStoreId, readOwnStore } from './read';
import { updateStore } from './settings';
import { findListedStore } from './slugs';
import { deleteExpiredSurcharge } from './surcharge';
import { uploadStorePicture } from './uploadHandler';

export const stores = {
  handlers: {
    async applyAsStore(ctx, { caller, body }) {
      await ctx.db.transaction(tx => applyAsStore(ctx, tx, caller.userId, body));
      return readOwnStore(ctx, caller.userId);
    },
    resolveStoreLink: async (ctx, { query }) => ({
      storeId: requireFound(await findListedStore(ctx, query.slug)).id,
    }),
    getOwnStore: (ctx, { caller }) => readOwnStore(ctx, caller.userId),
    async updateStore(ctx, call) {
      await ctx.db.transaction(tx => updateStore(ctx, tx, ownStoreId(call), call.body));
      return readOwnStore(ctx, call.caller.userId);
    },
    uploadStoreLogo: (ctx, call) => uploadStorePicture(ctx, ownStoreId(call), 'logo', call.file),
    uploadStoreCover: (ctx, call) => uploadStorePicture(ctx, ownStoreId(call), 'cover', call.file),
    listStoreRatings: (ctx, call) => listRatings(ctx, ownStoreId(call), call.query.cursor),
  },
  listeners: {
    'storefront:subscribe': async (_ctx, _caller, { isSubscribed }, socket) =>
      isSubscribed ? socket.join(STOREFRONT_ROOM) : socket.leave(STOREFRONT_ROOM),
  },
  jobs: [
    { name: 'deleteExpiredSurcharge', everySeconds: 15, run: deleteExpiredSurcharge },
    { name: 'removeOrphanedPhotos', everySeconds: 600, run: inTransaction(removeOrphanedPhotos) },
  ],
  pages: servePhotos,
} satisfies Module;
