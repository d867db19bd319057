import type { Language } from '@egx/rules/language';
import type { Browser, Page, ViewportSize } from '@playwright/test';
import { PHONE_OPTIONS } from '../../tooling/browser/chromium';
import { seedStores, skipOnboarding, type StoreStates } from '../../tooling/browser/storage-state';
import { injectDevSettings, type DataSource } from '../../tooling/browser/web-app';
import { waitUntil } from '../../tooling/wait-until';
import type { ColorScheme } from './scenes';

interface Screenshot {
  url: string;
  apiUrl: string;
  dataSource: DataSource;
  /** The server's time, which the browser's clock starts from. */
  time: Date;
  language: Language;
  colorScheme: ColorScheme;
  viewport: ViewportSize;
  stores: StoreStates;
  outputPath: string;
}

export async function captureScreenshot(browser: Browser, screenshot: Screenshot): Promise<void> {
  const { url, apiUrl, dataSource, time, language, colorScheme, viewport, stores, outputPath } = screenshot;
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  context.on('weberror', (webError) => console.error(webError.error()));
  await context.clock.setSystemTime(time);
  await injectDevSettings(context, { apiUrl, dataSource });
  // The first value of a store wins, so `stores` can replace the onboarding state.
  await seedStores(context, {
    ...stores,
    preferences: { ...stores.preferences, language },
  });
  await skipOnboarding(context, language);

  const page = await context.newPage();
  await page.goto(url, { waitUntil: 'networkidle' });
  await waitForStableContent(page);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  await context.close();
}

/** Resolves when the app has rendered, nothing is loading and two consecutive screenshots are equal. */
async function waitForStableContent(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  let previousImage: Buffer | undefined;
  async function isStable(): Promise<boolean> {
    if (await hasLoadingIndicator(page)) return false;
    const image = await page.screenshot({ animations: 'disabled', scale: 'css' });
    const isUnchanged = previousImage?.equals(image) ?? false;
    previousImage = image;
    return isUnchanged;
  }
  await waitUntil(isStable, {
    description: `${page.url()} to finish loading`,
    intervalMs: 300,
    timeoutMs: 30_000,
  });
}

/** Ignores an indicator below the viewport, where a paginated list always has one. */
async function hasLoadingIndicator(page: Page): Promise<boolean> {
  const indicator = await page.$('[role=progressbar]');
  const bounds = await indicator?.boundingBox();
  const viewport = page.viewportSize();
  return Boolean(bounds && viewport && bounds.y < viewport.height);
}
