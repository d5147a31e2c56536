import { enqueueSpreadsheetTask } from '@huacal/server/catalog/spreadsheet/queue';
import { expect, test } from 'vitest';

test("a store's import waits for only one of another store's", async () => {
  const runOrder = [];
  await Promise.all(
    ['busy', 'busy', 'busy', 'other'].map(storeId =>
      enqueueSpreadsheetTask(storeId, async () => runOrder.push(storeId)),
    ),
  );
  expect(runOrder).toEqual(['busy', 'other', 'busy', 'busy']);
});

test("a store's eleventh simultaneous task is refused", async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 11 }, () => enqueueSpreadsheetTask('busy', async () => 'done')),
  );
  expect(results.map(({ value, reason }) => value ?? reason.code)).toEqual([
    ...Array(10).fill('done'),
    'too_many_requests',
  ]);
});
