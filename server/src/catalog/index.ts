import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { ownStoreId } from '../stores/read';
import { archiveProduct, archiveSection } from './archive';
import { serveMenu } from './menu';
import { setProductPhoto } from './photos';
import { authorizeProductUpdate } from './productAccess';
import { addProduct, updateProduct } from './products';
import { addSection, updateSection } from './sections';
import { exportMenu } from './spreadsheet/export';
import { importMenu } from './spreadsheet/importHandler';
import { uploadProductPhoto } from './uploadHandler';

export const catalog = {
  handlers: {
    getMenu: (ctx, { caller, params }) => serveMenu(ctx, params.id, caller.userId),

    addSection: inTransaction((ctx, tx, call) => addSection(ctx, tx, ownStoreId(call), call.body)),
    updateSection: inTransaction((ctx, tx, call) =>
      updateSection(ctx, tx, ownStoreId(call), call.params.sid, call.body),
    ),
    archiveSection: inTransaction((ctx, tx, call) =>
      archiveSection(ctx, tx, ownStoreId(call), call.params.sid),
    ),
    addProduct: inTransaction((ctx, tx, call) => addProduct(ctx, tx, ownStoreId(call), call.body)),
    updateProduct: inTransaction(async (ctx, tx, call) =>
      updateProduct(ctx, tx, await authorizeProductUpdate(tx, call), call.params.pid, call.body),
    ),
    archiveProduct: inTransaction((ctx, tx, call) =>
      archiveProduct(ctx, tx, ownStoreId(call), call.params.pid),
    ),
    uploadProductPhoto: (ctx, call) =>
      uploadProductPhoto(ctx, ownStoreId(call), call.params.pid, call.file),
    removeProductPhoto: inTransaction((ctx, tx, call) =>
      setProductPhoto(ctx, tx, ownStoreId(call), call.params.pid, null),
    ),
    importMenu: (ctx, call) =>
      importMenu(ctx, ownStoreId(call), {
        file: call.file,
        options: call.body ?? {},
        language: call.language,
        isPreview: call.query.preview ?? false,
      }),
    exportMenu: (ctx, call) => exportMenu(ctx, ownStoreId(call), call.language),
  },
} satisfies Module;
