import type { ImportOptions, Language } from '@huacal/contract';
import { DomainError } from '../../core/errors';
import type { SavedLayout } from './layout';
import { readListing } from './listing';
import { planImport, type ImportPlan } from './plan';
import { readSheets } from './sheets';
import {
  parseStoredMenu,
  toStoredPrices,
  type SerializedMenu,
  type StoredMenu,
} from './storedMenu';

export interface ImportRequest {
  file: Uint8Array;
  options: ImportOptions;
  language: Language;
  isPreview: boolean;
}

/** The large parts are JSON text, since receiving them as objects would block the main thread. */
export interface SerializedPlan extends Pick<ImportPlan, 'newSections'> {
  /** Each is an array of `ImportPlan['additions']`, after `toStoredPrices`. */
  additionBatches: string[];
  /** Each is an array of `ImportPlan['updates']`, after `toStoredPrices`. */
  updateBatches: string[];
  reportJson: Uint8Array;
  /** Undefined if they do not change. */
  savedLayouts?: SavedLayout[];
}

/** An error loses its class between threads, so a `DomainError` travels as a value. */
export type WorkerResult = { plan: SerializedPlan } | Pick<DomainError, 'code' | 'details'>;

const BATCH_SIZE = 1000;
const MAX_SAVED_LAYOUTS = 10;

const serializeInBatches = (items: unknown[]) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    JSON.stringify(items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );

const prependLayout = (layouts: SavedLayout[], layout: SavedLayout) =>
  [layout, ...layouts.filter(each => each.headingsHash !== layout.headingsHash)].slice(
    0,
    MAX_SAVED_LAYOUTS,
  );

async function planFile(request: ImportRequest, menu: StoredMenu): Promise<SerializedPlan> {
  const { file, options, language, isPreview } = request;
  const sheets = await readSheets(Buffer.from(file));
  const listing = readListing(sheets, { options, language, savedLayouts: menu.savedLayouts });
  const { newSections, additions, updates, report } = planImport(listing, menu, language);
  const { faults, faulty } = report;
  if (faults[0] && !isPreview && !options.skipFaulty) {
    throw new DomainError('import_faulty', { first: faults[0].message, faults, faulty });
  }
  return {
    newSections,
    additionBatches: serializeInBatches(isPreview ? [] : additions.map(toStoredPrices)),
    updateBatches: serializeInBatches(isPreview ? [] : updates.map(toStoredPrices)),
    reportJson: new TextEncoder().encode(JSON.stringify(report)),
    savedLayouts: listing.layoutToSave && prependLayout(menu.savedLayouts, listing.layoutToSave),
  };
}

/** The entry point of the worker thread that workerPool.ts starts. */
export default async function runTask(
  task: ImportRequest & { menu: SerializedMenu },
): Promise<WorkerResult> {
  try {
    return { plan: await planFile(task, parseStoredMenu(task.menu)) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { code: error.code, details: error.details };
    }
    throw error;
  }
}
