import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILE_PATTERN = /\/(badInput|deadlines|demo|production)\.test\.ts$/;

/** Without cached durations Vitest sorts by size, which starts these short but slow files late. */
class SlowFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const getRank = (file: TestSpecification) => (SLOW_FILE_PATTERN.test(file.moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((first, second) => getRank(first) - getRank(second));
  }
}

export default defineConfig({
  test: {
    // No test needs a commit to survive a crash of PostgreSQL.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A server opens up to 18 of PostgreSQL's default 100 connections, and `npm test` runs a
    // fifth server for Jest at the same time.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    sequence: { sequencer: SlowFirstSequencer },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/{contract,town,server,dev}/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          // Importing the server takes longer than most files' tests, and it has no global state.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'unit-app', include: ['test/app/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'outside',
          include: ['test/outside/**/*.test.ts'],
          // The phones' push listener uses the global WebSocket, which Node 20 keeps behind a flag.
          execArgv: ['--experimental-websocket'],
        },
      },
    ],
  },
});
