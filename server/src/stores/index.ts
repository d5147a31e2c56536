import type { Subject } from '../core/subject';
import { applyAsStore } from './application';
import { archiveProduct, archiveSection } from './archive';
import { serveMenu } from './menu';
import { listNearbyStores, readStore } from './nearby';
import { removeOrphanedPhotos, servePhotos } from './photoFiles';
import { setProductPhoto, uploadProductPhoto, uploadStorePicture } from './photos';
import { addProduct, updateProduct } from './products';
import { listRatings } from './ratings';
import { ownStoreId, readOwnStore } from './read';
import { addSection, updateSection } from './sections';
import { updateStore } from './settings';
import { exportMenu } from './spreadsheet/export';
import { importMenu } from './spreadsheet/import';
import { withdrawApplication } from './withdrawal';

export const stores = {
  handlers: {
    listStores: async (ctx, { query }) => ({ items: await listNearbyStores(ctx, query) }),
    getStore: (ctx, { caller, params, query }) => readStore(ctx, params.id, caller.userId, query),
    getMenu: (ctx, { caller, params }) => serveMenu(ctx, params.id, caller.userId),

    async applyAsStore(ctx, { caller, body }) {
      await applyAsStore(ctx, caller.userId, body);
      return readOwnStore(ctx, caller.userId);
    },
    withdrawApplication: (ctx, { caller }) => withdrawApplication(ctx, caller.userId),
    getOwnStore: (ctx, { caller }) => readOwnStore(ctx, caller.userId),
    async updateStore(ctx, call) {
      await updateStore(ctx, ownStoreId(call), call.body);
      return readOwnStore(ctx, call.caller.userId);
    },
    uploadStoreLogo: (ctx, call) => uploadStorePicture(ctx, ownStoreId(call), 'logo', call.file),
    uploadStoreCover: (ctx, call) => uploadStorePicture(ctx, ownStoreId(call), 'cover', call.file),
    listStoreRatings: (ctx, call) => listRatings(ctx, ownStoreId(call), call.query.cursor),

    addSection: (ctx, call) => addSection(ctx, ownStoreId(call), call.body),
    updateSection: (ctx, call) => updateSection(ctx, ownStoreId(call), call.params.sid, call.body),
    archiveSection: (ctx, call) => archiveSection(ctx, ownStoreId(call), call.params.sid),
    addProduct: (ctx, call) => addProduct(ctx, ownStoreId(call), call.body),
    updateProduct: (ctx, call) => updateProduct(ctx, ownStoreId(call), call.params.pid, call.body),
    archiveProduct: (ctx, call) => archiveProduct(ctx, ownStoreId(call), call.params.pid),
    uploadProductPhoto: (ctx, call) =>
      uploadProductPhoto(ctx, ownStoreId(call), call.params.pid, call.file),
    removeProductPhoto: (ctx, call) =>
      setProductPhoto(ctx, ownStoreId(call), call.params.pid, null),
    importMenu: (ctx, call) =>
      importMenu(ctx, ownStoreId(call), call.file, { language: call.language, ...call.query }),
    exportMenu: (ctx, call) => exportMenu(ctx, ownStoreId(call), call.language),
  },
  duties: [{ name: 'removeOrphanedPhotos', everySeconds: 600, run: removeOrphanedPhotos }],
  pages: servePhotos,
} satisfies Subject;
