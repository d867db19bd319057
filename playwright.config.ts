import { defineConfig } from '@playwright/test';
import { findChromiumPath, PHONE_OPTIONS } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
});
