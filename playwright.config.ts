import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

// A server opens up to 18 connections, and PostgreSQL allows 100 by default.
const MAX_WORKERS = 5;
const SCREEN_FLOWS = 'everyScreen.test.ts';

// No test needs a commit to survive a crash of PostgreSQL.
process.env.PGOPTIONS = '-c synchronous_commit=off';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildOnce.ts',
  // The extra worker runs while another waits for an animation or a timer.
  workers: Math.min(availableParallelism() + 1, MAX_WORKERS),
  fullyParallel: true,
  projects: [
    // The longest tests start first, on few workers, because each worker seeds the demo.
    { name: 'screens', testMatch: SCREEN_FLOWS, workers: 2 },
    { name: 'app', testIgnore: SCREEN_FLOWS },
  ],
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
