import { defineConfig } from '@playwright/test';
import { findChromiumPath, PHONE_OPTIONS } from './dev/browser/chromium';
import { LOOPBACK_ONLY_FLAG } from './test/acceptance/support/monitor';
import { WORKER_COUNT } from './test/support/worker-count';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/global-setup.ts',
  fullyParallel: true,
  workers: WORKER_COUNT,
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
