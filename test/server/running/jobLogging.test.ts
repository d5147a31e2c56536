import { DatabaseUnavailable } from '@huacal/server/core/database';
import { startJobs } from '@huacal/server/core/jobs';
import { createLog } from '@huacal/server/core/log';
import { expect, test } from 'vitest';

const outage = new DatabaseUnavailable('PostgreSQL is unavailable');

/** Runs one job per entry of `errors`; a null entry succeeds. Returns the number of log lines. */
async function countLogLines(errors) {
  const lines = [];
  const log = createLog('error', { write: line => lines.push(line) });
  const remainingErrors = [...errors];
  const job = {
    name: 'test job',
    async run() {
      const error = remainingErrors.shift();
      if (error) {
        throw error;
      }
    },
  };
  const scheduler = startJobs({ log }, [job]);
  while (remainingErrors.length > 0) {
    await scheduler.runAll();
  }
  await scheduler.stop();
  return lines.length;
}

test('a job logs a continuous database outage once', async () => {
  expect(await countLogLines([outage, outage, outage])).toBe(1);
});

test('a job logs a second outage after a successful run', async () => {
  expect(await countLogLines([outage, null, outage])).toBe(2);
});

test('a job logs every error that is not an outage', async () => {
  expect(await countLogLines([new Error('first'), new Error('second')])).toBe(2);
});
