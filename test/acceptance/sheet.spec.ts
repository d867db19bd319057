import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { expect, test } from './support/fixtures';

test('a sheet closes with a drag, and opens again', async ({ context, page }) => {
  await skipOnboarding(context, 'en');
  await page.goto('/calendar');
  const openButton = page.getByRole('button', { name: 'Subscribe to the calendar' });
  const sheet = page.getByRole('dialog', { name: 'Subscribe to the calendar' });
  await openButton.click();

  // The sheet ignores a drag during its opening animation.
  await expect(async () => {
    await sheet.hover({ position: { x: 195, y: 8 } });
    await page.mouse.down();
    await page.mouse.move(195, page.viewportSize().height - 1, { steps: 8 });
    await page.mouse.up();
    await expect(sheet).toBeHidden({ timeout: 5000 });
  }).toPass();

  await openButton.click();
  await expect(sheet.getByRole('button', { name: 'Share the link' })).toBeInViewport();
});
