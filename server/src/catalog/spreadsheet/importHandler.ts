import type { ImportReport } from '@huacal/contract';
import type { Context } from '../../core/context';
import type { Sql, Transaction } from '../../core/database';
import { PreparedReply } from '../../core/preparedReply';
import { beginMenuEdit } from '../menu';
import { checkMenuSize } from '../menuLimits';
import { appendProducts } from '../products';
import { appendSections } from '../sections';
import { enqueueSpreadsheetTask } from './queue';
import { readStoredMenu, saveLayouts, updateImportedProducts } from './storedMenu';
import type { ImportRequest, SerializedPlan } from './worker';
import { planInWorker } from './workerPool';

async function planAgainstMenu(sql: Sql, storeId: string, request: ImportRequest) {
  // Bounds what `readStoredMenu` loads.
  await checkMenuSize(sql, storeId);
  const { version, menu } = await readStoredMenu(sql, storeId);
  return { version, plan: await planInWorker(request, menu) };
}

async function savePlan(tx: Transaction, storeId: string, plan: SerializedPlan): Promise<void> {
  await appendSections(tx, storeId, plan.newSections);
  for (const batch of plan.additionBatches) {
    await appendProducts(tx, storeId, JSON.parse(batch));
  }
  for (const batch of plan.updateBatches) {
    await updateImportedProducts(tx, batch);
  }
  await checkMenuSize(tx, storeId);
  if (plan.savedLayouts) {
    await saveLayouts(tx, storeId, plan.savedLayouts);
  }
}

async function runImport(ctx: Context, storeId: string, request: ImportRequest) {
  // Planned before `beginMenuEdit`, whose lock on the store also makes its checkouts wait.
  const first = await planAgainstMenu(ctx.db, storeId, request);
  if (request.isPreview) {
    return first.plan;
  }
  return ctx.db.transaction(async tx => {
    await beginMenuEdit(ctx, tx, storeId);
    const isCurrent = await tx.run('select from stores where id = $1 and menu_version = $2', [
      storeId,
      first.version,
    ]);
    const { plan } = isCurrent ? first : await planAgainstMenu(tx, storeId, request);
    await savePlan(tx, storeId, plan);
    return plan;
  });
}

export const importMenu = (
  ctx: Context,
  storeId: string,
  request: ImportRequest,
): Promise<PreparedReply<ImportReport>> =>
  enqueueSpreadsheetTask(storeId, async () => {
    const { reportJson } = await runImport(ctx, storeId, request);
    return PreparedReply.fromJson([reportJson]);
  });
