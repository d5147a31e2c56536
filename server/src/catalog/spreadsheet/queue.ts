import pLimit, { type LimitFunction } from 'p-limit';
import { DomainError } from '../../core/errors';

const MAX_TASKS_PER_STORE = 10;

const processQueue = pLimit(1);
const storeQueues = new Map<string, { enqueue: LimitFunction; taskCount: number }>();

/**
 * Runs one import or export at a time, which bounds their memory. A store has one place in the
 * process's queue, so however many it sends, another store waits for only one of them.
 */
export async function enqueueSpreadsheetTask<Result>(
  storeId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const storeQueue = storeQueues.get(storeId) ?? { enqueue: pLimit(1), taskCount: 0 };
  if (storeQueue.taskCount >= MAX_TASKS_PER_STORE) {
    throw new DomainError('too_many_requests');
  }
  storeQueues.set(storeId, storeQueue);
  storeQueue.taskCount++;
  try {
    return await storeQueue.enqueue(() => processQueue(task));
  } finally {
    if (--storeQueue.taskCount === 0) {
      storeQueues.delete(storeId);
    }
  }
}
