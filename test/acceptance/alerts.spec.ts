import { SECOND_MS } from '@egx/rules/durations';
import { createUser } from '../support/accounts';
import { countAlertResults, waitForAlerts } from '../support/alerts';
import { editText, fetchReviewEvent, getEventVersion, ingestItem, mutateEvent } from '../support/review';
import { getBanners, publishSuspension, signInWatcher, waitForDeviceCount } from './support/alerts';
import { getEventCards } from './support/app';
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

async function launchFromNotification(page, eventId, kind = 'event') {
  await page.addInitScript(
    (launchPushData) => (globalThis.egxDev = { ...globalThis.egxDev, launchPushData }),
    { kind, eventId },
  );
  await page.goto('/');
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

test('Back leads to the feed after a tap on another screen', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Alerts for each stock' }).click();
  await waitForDeviceCount(server, 1);

  const event = await publishSuspension(server);
  await getBanners(page).getByText(event.titleEn).click();
  await expect(page.getByRole('heading', { name: event.titleEn })).toBeVisible();
  await expectBackToOpenFeed(page);
});

test('a tap that starts the app opens the event above the feed', async ({ context, page, server }) => {
  await signInWatcher(context, server);
  const event = await publishSuspension(server);
  await launchFromNotification(page, event.id);
  await expect(page.getByRole('heading', { name: event.titleEn })).toBeVisible();
  await expectBackToOpenFeed(page);
});

test("a merged event's alert opens the surviving event", async ({ context, page, server }) => {
  await signInWatcher(context, server);
  const editor = await createUser(server, { role: 'editor' });
  const mergedEvent = await fetchReviewEvent(editor, await ingestItem(server, { symbol: 'COMI.CA' }));
  const target = await fetchReviewEvent(editor, (await publishSuspension(server)).id);
  await mutateEvent(editor, 'mergeEvent', mergedEvent, { target: getEventVersion(target) });
  const titleEn = 'The title of the surviving event';
  await editText(editor, await fetchReviewEvent(editor, target.id), { titleEn });

  await launchFromNotification(page, mergedEvent.id);
  await expect(page.getByRole('heading', { name: titleEn })).toBeVisible();
});

test("a held event's alert opens its review screen", async ({ context, page, server }) => {
  await signInWatcher(context, server, { role: 'editor' });
  const event = await publishSuspension(server);
  await launchFromNotification(page, event.id, 'held_event');
  await expect(page).toHaveURL(`/review/event/${event.id}`);
});
