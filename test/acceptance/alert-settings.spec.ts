import { setAlertsPaused } from '@egx/server/alerts/pause';
import { countAlertResults } from '../support/alerts';
import { waitForEmptyOutbox } from './support/account-watchlist';
import { getBanners, publishSuspension, signInWatcher, waitForDeviceCount } from './support/alerts';
import { expectNoSeriousAxeViolation } from './support/app';
import { expect, test } from './support/fixtures';
import { FAILED_REQUEST_MESSAGE, interceptOperation } from './support/operations';
import { SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

function waitForSavedSettings(server, expectedSettings) {
  return expect
    .poll(() => server.db.selectFrom('users').selectAll().executeTakeFirst())
    .toMatchObject(expectedSettings);
}

async function submitQuietHours(page, startTime, endTime) {
  await page.getByRole('button', { name: 'Quiet hours' }).click();
  await page.getByLabel('Start time').fill(startTime);
  await page.getByLabel('End time').fill(endTime);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('the threshold, rate alerts and reminders are saved to the account', async ({
  context,
  page,
  server,
}) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await page.getByRole('radio', { name: '5 only' }).click();
  await page.getByRole('switch', { name: 'Interest rate alerts' }).click();
  await page.getByRole('switch', { name: 'Cut-off reminders' }).click();

  await waitForSavedSettings(server, { alertThreshold: 5, rateAlerts: true, cutOffReminders: false });
  await expect(page.getByRole('radio', { name: '5 only' })).toBeChecked();
});

test('quiet hours may cross midnight, and can be turned off', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await submitQuietHours(page, '22:30', '06:00');
  await expect(page.getByText(/10:30\sPM to 6:00\sAM the next day/)).toBeVisible();
  await waitForSavedSettings(server, { quietStart: '22:30:00', quietEnd: '06:00:00' });

  await page.getByRole('button', { name: /^Quiet hours/ }).click();
  await page.getByRole('button', { name: 'Turn off quiet hours' }).click();
  await waitForSavedSettings(server, { quietStart: null, quietEnd: null });
});

test('quiet hours with equal times are refused', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await submitQuietHours(page, '22:00', '22:00');
  await expect(page.getByText('Choose a start time and a different end time.')).toBeVisible();
});

test('a stock whose level is off causes no alert', async ({ context, page, server }) => {
  await signInWatcher(context, server, { tickers: ['COMI', 'JUFO'] });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Alerts for each stock' }).click();
  await page.getByRole('radiogroup', { name: 'COMI' }).getByRole('radio', { name: 'Off' }).click();
  await waitForEmptyOutbox(page);
  await waitForDeviceCount(server, 1);

  await publishSuspension(server, 'COMI');
  await publishSuspension(server, 'JUFO');
  await expect(getBanners(page)).toHaveText([/JUFO/]);
  expect(await countAlertResults(server)).toEqual({ sent: 1 });
});

test.describe('a test alert', () => {
  test.beforeEach(async ({ context, page, server }) => {
    await signInWatcher(context, server);
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Test your alerts' }).click();
    await waitForDeviceCount(server, 1);
  });

  test('is confirmed when it reaches the phone', async ({ page }) => {
    await page.getByRole('button', { name: 'Send me a test alert' }).click();
    await expect(page.getByText('The test alert reached this phone.')).toBeVisible();
    await expect(getBanners(page)).toHaveCount(1);
    await expectNoSeriousAxeViolation(page);
  });

  test('is reported as not sent while the server is paused', async ({ page, server }) => {
    await setAlertsPaused(server.db, true);
    await page.getByRole('button', { name: 'Send me a test alert' }).click();
    await expect(page.getByText('Not sent: sending is paused on our side.')).toBeVisible();
  });
});

test.describe('a failed save', () => {
  test.use({ expectedConsoleError: FAILED_REQUEST_MESSAGE });

  test.beforeEach(async ({ context, page, server }) => {
    await signInWatcher(context, server);
    await interceptOperation(page, 'UpdateSettings', (route) => route.abort(), Infinity);
    await page.goto('/settings');
  });

  test('reverts the switch and says so', async ({ page }) => {
    await page.getByRole('switch', { name: 'Interest rate alerts' }).click();
    await expect(page.getByText('Your change was not saved.')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Interest rate alerts' })).not.toBeChecked();
  });

  test('keeps the quiet hours in their form', async ({ page }) => {
    await submitQuietHours(page, '22:30', '06:00');
    await expect(page.getByRole('dialog').getByText('We could not reach the service.')).toBeVisible();
    await expect(page.getByLabel('Start time')).toHaveValue('22:30');
  });
});
