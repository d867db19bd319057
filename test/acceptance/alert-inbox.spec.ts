import { getTicker } from '@egx/rules/format';
import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { addDays, getMarketDay } from '@egx/rules/market-time';
import { reminderQueue } from '@egx/server/alerts/reminders';
import { loadRealIssuers } from '../../dev/sample-market/issuers';
import { waitForAlerts } from '../support/alerts';
import { saveEntry } from '../support/calendar';
import {
  createSuspension,
  getBanners,
  publishSuspension,
  signInWatcher,
  waitForDeviceCount,
} from './support/alerts';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { interceptOperation } from './support/operations';
import { SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test('the bell counts a pushed alert until the inbox is opened', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/');
  await waitForDeviceCount(server, 1);
  await publishSuspension(server);
  await page.getByRole('button', { name: 'Dismiss the notification' }).click();

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await expect(getEventCards(page).getByText('New', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('tapping a push marks only its alert as read', async ({ context, page, server }) => {
  await signInWatcher(context, server, { tickers: ['COMI', 'JUFO'] });
  const olderEvent = await publishSuspension(server, 'JUFO');
  await page.goto('/');
  await waitForDeviceCount(server, 1);
  const tappedEvent = await publishSuspension(server, 'COMI');
  await expect(page.getByRole('button', { name: 'Alerts, 2 unread' })).toBeVisible();
  await getBanners(page).getByText(tappedEvent.titleEn).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  const unreadCards = getEventCards(page).filter({ has: page.getByText('New', { exact: true }) });
  await expect(unreadCards).toContainText(olderEvent.titleEn);
});

test('the feed does not wait for the unread count', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await publishSuspension(server);
  const stalledRequests = await interceptOperation(page, 'UnreadAlertCount', () => {}, Infinity);
  await page.goto('/');
  await expect(getEventCards(page)).toHaveCount(1);
  await expect.poll(() => stalledRequests).toHaveLength(1);
});

test('an empty inbox fills when a push arrives', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/alerts');
  await expect(page.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
  await waitForDeviceCount(server, 1);
  const event = await publishSuspension(server);
  await expect(getEventCards(page)).toContainText(event.titleEn);
});

test('an alert that a blocked phone missed says so, and opens its event', async ({
  context,
  page,
  server,
}) => {
  await signInWatcher(context, server, { permission: 'blocked' });
  const event = await publishSuspension(server);
  await page.goto('/alerts');
  await expect(getEventCards(page)).toContainText('Not sent: alerts were off on your phone');
  await expectNoSeriousAxeViolation(page);
  await getEventCards(page).click();
  await expect(page).toHaveURL(`/event/${event.id}`);
});

test('a failed alert says so', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await publishSuspension(server);
  // A real failure is logged only after 60 s of retries.
  await server.db.updateTable('alertLog').set({ result: 'failed' }).execute();
  await page.goto('/alerts');
  await expect(getEventCards(page)).toContainText('We could not deliver it to your phone');
});

test('a cut-off reminder is marked as one', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await publishSuspension(server);
  await server.db.updateTable('alerts').set({ kind: 'cut_off_reminder' }).execute();
  await page.goto('/alerts');
  await expect(getEventCards(page)).toContainText('Cut-off reminder');
});

test('scrolling loads the next page', async ({ context, page, server }) => {
  const tickers = loadRealIssuers()
    .slice(0, DEFAULT_PAGE_SIZE + 2)
    .map(({ symbol }) => getTicker(symbol));
  const user = await signInWatcher(context, server, { tickers });
  await server.ingestRecords({ items: tickers.map(createSuspension) });
  await waitForAlerts(server);
  const { data } = await user.executeQuery(
    `{ viewer { inbox(first: ${tickers.length}) { alerts { event { titleEn } } } } }`,
  );
  const oldestTitle = data.viewer.inbox.alerts[tickers.length - 1].event.titleEn;

  await page.goto('/alerts');
  await getEventCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getEventCards(page).filter({ hasText: oldestTitle })).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a failed load can be retried', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await publishSuspension(server);
  await interceptOperation(page, 'Inbox', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { errors: [{ message: 'Internal error' }] } }),
  );
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getEventCards(page)).toHaveCount(1);
});

test('the reminder of a manual calendar entry opens that entry', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await server.db.updateTable('watchItems').set({ isOwned: true }).execute();
  // `SERVER_TIME` is on a bundled holiday, when no reminder is sent.
  await server.db.deleteFrom('holidays').execute();
  const date = addDays(getMarketDay(server.runtime.now()), 1);
  await saveEntry(server, { type: 'bonus_cutoff', companyId: 'COMI', date });
  await reminderQueue.handleJobs(server.runtime, [{}]);
  await page.goto('/alerts');
  await page.getByText(/bonus share cut-off/).click();
  await expect(page.getByRole('dialog')).toContainText('bonus share cut-off');
});
