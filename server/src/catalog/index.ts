import type { Module } from '../core/module';
import { ownStoreId } from '../stores/read';
import { archiveProduct, archiveSection } from './archive';
import { serveMenu } from './menu';
import { listNearbyStores, readStore } from './nearby';
import { setProductPhoto, uploadProductPhoto } from './photos';
import { addProduct, updateProduct } from './products';
import { addSection, updateSection } from './sections';
import { exportMenu } from './spreadsheet/export';
import { importMenu } from './spreadsheet/import';

export const catalog = {
  handlers: {
    listStores: async (ctx, { query }) => ({ items: await listNearbyStores(ctx, query) }),
    getStore: (ctx, { caller, params, query }) => readStore(ctx, params.id, caller.userId, query),
    getMenu: (ctx, { caller, params }) => serveMenu(ctx, params.id, caller.userId),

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
} satisfies Module;
