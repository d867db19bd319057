import { SECOND_MS } from '@egx/rules/durations';
import { createUser } from '../support/accounts';
import { countAlertResults, waitForAlerts } from '../support/alerts';
import { editText, fetchReviewEvent } from '../support/review';
import { getBanners, publishSuspension, signInWatcher, waitForDeviceCount } from './support/alerts';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

/** Collects the ids of all pushes. Banners cannot count them, because a repeat replaces its banner. */
function recordPushIds(page, server) {
  const pushIds = [];
  page.on('websocket', (socket) => {
    if (new URL(socket.url()).port !== String(server.pushPort)) return;
    socket.on('framereceived', ({ payload }) => pushIds.push(JSON.parse(payload).id));
  });
  return pushIds;
}

async function expectBackToOpenFeed(page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Filter the feed' })).toBeVisible();
  await expect(page).toHaveURL('/');
}

test('acceptance 4: an event of importance 4 is pushed, and a tap opens it', async ({
  context,
  page,
  server,
}) => {
  await signInWatcher(context, server);
  await page.goto('/');
  await waitForDeviceCount(server, 1);

  const event = await publishSuspension(server);
  expect(event.importance).toBe(4);
  await getBanners(page)
    .getByText(event.titleEn)
    .click({ timeout: 10 * SECOND_MS });
  await expect(page.getByRole('heading', { name: event.titleEn })).toBeVisible();
  await expectBackToOpenFeed(page);
});

test("acceptance 5: an editor's edit sends no second push", async ({ context, page, server }) => {
  await signInWatcher(context, server, { tickers: ['COMI', 'JUFO'] });
  const pushIds = recordPushIds(page, server);
  await page.goto('/');
  await waitForDeviceCount(server, 1);
  const event = await publishSuspension(server, 'COMI');

  const editor = await createUser(server, { role: 'editor' });
  const titleEn = 'Trading in CIB is halted until further notice';
  const edit = await editText(editor, await fetchReviewEvent(editor, event.id), { titleEn });
  expect(edit.event).toMatchObject({ titleEn, review: { status: 'published' } });
  await waitForAlerts(server);

  // The socket is ordered, so a second push of the edited event would precede this one.
  const laterEvent = await publishSuspension(server, 'JUFO');
  await expect.poll(() => pushIds).toEqual([event.id, laterEvent.id]);
});

test.describe('in Cairo', () => {
  test.use({ timezoneId: 'Africa/Cairo' });

  test('acceptance 6: in quiet hours an alert is logged as suppressed and not pushed', async ({
    context,
    page,
    server,
  }) => {
    await signInWatcher(context, server, { quietStart: '23:00', quietEnd: '13:00' });
    const pushIds = recordPushIds(page, server);
    await page.goto('/');
    await waitForDeviceCount(server, 1);

    await publishSuspension(server);
    expect(await countAlertResults(server)).toEqual({ suppressed: 1 });
    await page.getByRole('button', { name: 'Alerts' }).click();
    await expect(getEventCards(page)).toContainText('Not sent: it came in your quiet hours');
    expect(pushIds).toEqual([]);
  });
});

test('the bell counts a pushed alert until the inbox is opened', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/');
  await waitForDeviceCount(server, 1);
  await publishSuspension(server);
  await page.getByRole('button', { name: 'Dismiss the notification' }).click();

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await expect(getEventCards(page).getByText('New', { exact: true })).toBeVisible();
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('accepting the offer registers the phone and saves rate alerts', async ({ context, page, server }) => {
  const user = await signInWatcher(context, server, { permission: 'requestable' });
  await page.goto('/');
  const optInSheet = page.getByRole('dialog', { name: 'Get alerts for your stocks?' });
  await optInSheet.getByRole('switch', { name: 'Interest rate alerts' }).click();
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await waitForDeviceCount(server, 1);
  await expect
    .poll(() => user.executeQuery('{ viewer { rateAlerts } }'))
    .toEqual({ data: { viewer: { rateAlerts: true } } });
});

test('a test alert is confirmed when it reaches the phone', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Test your alerts' }).click();
  await waitForDeviceCount(server, 1);
  await page.getByRole('button', { name: 'Send me a test alert' }).click();

  await expect(page.getByText('The test alert reached this phone.')).toBeVisible();
  await expect(getBanners(page)).toHaveCount(1);
  await expectNoSeriousAxeViolation(page);
});
