import { createLeasedJob } from '@huacal/server/core/leasedJob';
import { createLog } from '@huacal/server/core/log';
import { expect, test, vi } from 'vitest';

const ctx = { clock: { now: () => new Date(0) }, log: createLog('silent') };
const policy = {
  concurrency: 10,
  leaseSeconds: 30,
  minBackoffSeconds: 2,
  maxBackoffSeconds: 10,
  maxAttempts: 6,
};

/** Runs a job whose claims return `batches` in turn. Returns the retry delays, in seconds. */
async function runQueue(batches, overrides) {
  const delays = [];
  await createLeasedJob({
    name: 'test queue',
    policy,
    claimRows: async () => batches.shift() ?? [],
    processRow: () => Promise.reject(new Error('The gateway is down')),
    rescheduleRow: async (_ctx, _row, dueAt) => delays.push(dueAt.getTime() / 1000),
    ...overrides,
  }).run(ctx);
  return delays;
}

test('the back-off doubles up to maxBackoffSeconds', async () => {
  const rows = [1, 2, 3, 4, 5].map(attempts => ({ id: attempts, attempts }));

  expect(await runQueue([rows])).toEqual([2, 4, 8, 10, 10]);
});

test('a row is abandoned at maxAttempts', async () => {
  const row = { id: 1, attempts: policy.maxAttempts };
  const abandonRow = vi.fn().mockResolvedValue(undefined);

  expect(await runQueue([[row]], { abandonRow })).toEqual([]);
  expect(abandonRow).toHaveBeenCalledWith(ctx, row);
});

test('a row that cannot be abandoned is retried every 10 minutes after maxAttempts', async () => {
  expect(await runQueue([[{ id: 1, attempts: policy.maxAttempts }]])).toEqual([600]);
});

test('a row that is claimed again while in flight is processed once', async () => {
  const [slowRow, laterRow] = [1, 2].map(id => ({ id, attempts: 1 }));
  const processedIds = [];
  let finishSlowRow;
  const slowResult = new Promise(resolve => (finishSlowRow = resolve));
  function processRow(_ctx, row) {
    processedIds.push(row.id);
    if (row === laterRow) {
      finishSlowRow('done');
    }
    return slowResult;
  }

  await runQueue([[slowRow], [slowRow, laterRow]], { processRow });

  expect(processedIds).toEqual([1, 2]);
});
