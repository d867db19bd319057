import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { toggleStock } from './support/account-watchlist';
import { getBanners, publishSuspension, signInWatcher, waitForDeviceCount } from './support/alerts';
import { expect, test } from './support/fixtures';
import { SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

function getOptInSheet(page) {
  return page.getByRole('dialog', { name: 'Get alerts for your stocks?' });
}

function answerPermissionDialog(page, answer) {
  return page.getByRole('button', { name: answer, exact: true }).click();
}

test('accepting the offer registers the phone and saves rate alerts', async ({ context, page, server }) => {
  const user = await signInWatcher(context, server, { permission: 'requestable' });
  await page.goto('/');
  await getOptInSheet(page).getByRole('switch', { name: 'Interest rate alerts' }).click();
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await answerPermissionDialog(page, 'Allow');

  await waitForDeviceCount(server, 1);
  await expect
    .poll(() => user.executeQuery('{ viewer { rateAlerts } }'))
    .toEqual({ data: { viewer: { rateAlerts: true } } });
});

test('the offer waits until the user follows a stock', async ({ context, page, server }) => {
  await signInWatcher(context, server, { permission: 'requestable', tickers: [] });
  await page.goto('/settings');
  await expect(page.getByText('Alerts are off on this phone')).toBeVisible();
  await expect(getOptInSheet(page)).toBeHidden();

  await page.getByRole('button', { name: 'Pick your stocks' }).click();
  await toggleStock(page, 'COMI');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getOptInSheet(page)).toBeVisible();
});

test('after "Not now" the offer opens only on request', async ({ context, page, server }) => {
  await signInWatcher(context, server, { permission: 'requestable' });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();
  await expect(page.getByText('Alerts are off on this phone')).toBeVisible();
  await expect(getOptInSheet(page)).toBeHidden();

  await page.getByRole('button', { name: 'Set up alerts' }).click();
  await expect(getOptInSheet(page)).toBeVisible();
});

test('a refusal is undone in the system settings', async ({ context, page, server }) => {
  await signInWatcher(context, server, { permission: 'requestable' });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await answerPermissionDialog(page, "Don't allow");
  await expect(page.getByText('Your phone is blocking alerts')).toBeVisible();

  await page.getByRole('button', { name: 'Open notification settings' }).click();
  await answerPermissionDialog(page, 'Allow');
  await expect(page.getByText('Your phone is blocking alerts')).toBeHidden();
  await waitForDeviceCount(server, 1);
});

test('a permission revoked in the system settings unregisters the phone', async ({
  context,
  page,
  server,
}) => {
  await signInWatcher(context, server);
  await page.goto('/alerts/help');
  await waitForDeviceCount(server, 1);

  await page.getByRole('button', { name: "Open the app's info page" }).click();
  await answerPermissionDialog(page, "Don't allow");
  await expect(page.getByText('Your phone is blocking alerts')).toBeVisible();
  await waitForDeviceCount(server, 0);
});

test('signing out unbinds the phone and clears its notifications', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await waitForDeviceCount(server, 1);
  await publishSuspension(server);
  await expect(getBanners(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You are signed out')).toBeVisible();
  await expect(getBanners(page)).toHaveCount(0);
  await waitForDeviceCount(server, 0);
});

test('the bell tells a guest what signing in gives', async ({ context, page }) => {
  await skipOnboarding(context, 'en');
  await page.goto('/');
  await page.getByRole('button', { name: 'Alerts' }).click();
  await expect(page.getByRole('heading', { name: 'Alerts need an account' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL('/sign-in');
});
