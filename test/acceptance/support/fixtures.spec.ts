import { skipOnboarding } from '../../../dev/browser/storage-state';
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
  const { consoleErrors } = await monitorContext(context);
  const page = await context.newPage();
  await page.setContent('<script>console.error("logged"); throw new Error("thrown")</script>');

  await expect.poll(() => consoleErrors).toEqual(['logged', 'Error: thrown']);
  await context.close();
});
