import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each file opens a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/{contract,town,server,dev}/**/*.test.ts'],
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
