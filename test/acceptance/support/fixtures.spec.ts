import { skipOnboarding } from '../../../dev/tooling/browser/storage-state';
import { expect, test } from './fixtures';
import { monitorContext } from './monitor';

test("a deep link serves the app with the test server's URL", async ({ context, page, server }) => {
  await skipOnboarding(context, 'en');
  const response = await page.goto('/event/unknown');

  expect(response.status()).toBe(200);
  expect(await page.evaluate('egxDev.apiUrl')).toBe(server.url);
});

test('monitorContext collects console errors and uncaught exceptions', async ({ browser }) => {
  const context = await browser.newContext();
  const { consoleErrors } = monitorContext(context);
  const page = await context.newPage();
  await page.setContent('<script>console.error("logged"); throw new Error("thrown")</script>');

  await expect.poll(() => consoleErrors).toEqual(['logged', 'Error: thrown']);
  await context.close();
});

test('a request to an unlisted host is blocked and collected', async ({ browser, webApp }) => {
  const context = await browser.newContext();
  const { externalUrls } = monitorContext(context);
  const page = await context.newPage();
  // Without the block, Chromium resolves this name to loopback.
  const unlistedUrl = `http://unlisted.localhost:${new URL(webApp.url).port}/`;

  await expect(page.goto(unlistedUrl)).rejects.toThrow('ERR_NAME_NOT_RESOLVED');
  await expect.poll(() => externalUrls).toContain(unlistedUrl);
  await context.close();
});
