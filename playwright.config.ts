import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromiumPath, PHONE_OPTIONS } from './dev/tooling/browser/chromium';
import { LOOPBACK_ONLY_FLAG } from './test/acceptance/support/monitor';
import { MAX_WORKER_COUNT } from './test/support/worker-count';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/global-setup.ts',
  fullyParallel: true,
  // The extra worker uses the time in which the others wait.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: { executablePath: findChromiumPath(), args: [LOOPBACK_ONLY_FLAG] },
    screenshot: 'only-on-failure',
  },
});
