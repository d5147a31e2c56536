import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { Piscina } from 'piscina';
import { DomainError } from '../../core/errors';
import type { SerializedMenu } from './storedMenu';
import type { ImportRequest, SerializedPlan, WorkerResult } from './worker';

const IDLE_TIMEOUT_MS = 120_000;
const TASK_TIMEOUT_MS = 120_000;

let pool: Piscina<ImportRequest & { menu: SerializedMenu }, WorkerResult> | undefined;

function createPool(): NonNullable<typeof pool> {
  // Resolved by package name, which holds in a bundle of the server as a relative path does not.
  const { resolve } = createRequire(import.meta.url);
  return new Piscina({
    filename: resolve('@huacal/server/catalog/spreadsheet/worker'),
    execArgv: ['--import', pathToFileURL(resolve('tsx')).href],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}

/** Reading a large file takes seconds of CPU time, so it runs on a thread with its own heap. */
export async function planInWorker(
  request: ImportRequest,
  menu: SerializedMenu,
): Promise<SerializedPlan> {
  pool ??= createPool();
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  const result = await pool.run({ ...request, menu }, { signal }).catch(error => {
    const isOverLimit = signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isOverLimit ? new DomainError('import_too_large') : error;
  });
  if ('code' in result) {
    throw new DomainError(result.code, result.details);
  }
  return result.plan;
}
