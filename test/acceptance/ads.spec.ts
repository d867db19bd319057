import { getCampaign } from '@egx/server/ads/campaigns';
import { range, sortBy } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { createCampaign, reportAd } from '../support/ads';
import { insertPublishedEvents } from '../support/published-events';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { FAILED_REQUEST_MESSAGE, interceptOperation } from './support/operations';
import { SERVER_TIME } from './support/records';

const MINUTES_PER_DAY = 24 * 60;
/** Tall enough for the virtualised list to render every row. */
const TALL_VIEWPORT = { width: 390, height: 4500 };

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context }) => {
  await skipOnboarding(context, 'en');
  await context.clock.install({ time: SERVER_TIME });
});

/** Publishes events in feed order. The one at `criticalIndex` has importance 5 and starts the previous day. */
function publishEvents(server, eventCount, criticalIndex = eventCount) {
  return insertPublishedEvents(
    server,
    range(eventCount).map((index) => ({
      importance: index === criticalIndex ? 5 : 2,
      minutesAgo: index < criticalIndex ? index : index + MINUTES_PER_DAY,
    })),
  );
}

function getAds(page) {
  return page.getByRole('link', { name: /^Paid ad from/ });
}

/** Returns the number of events above each ad. The list's DOM order is not its visual order. */
async function countEventsAboveAds(page) {
  const getOffsets = (locator) =>
    locator.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
  const eventOffsets = await getOffsets(getEventCards(page));
  const adOffsets = await getOffsets(getAds(page));
  const eventCounts = adOffsets.map((adOffset) => eventOffsets.filter((offset) => offset < adOffset).length);
  return sortBy(eventCounts, [(eventCount) => eventCount]);
}

async function scrollUntilInViewport(page, locator, deltaY) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

test.describe('placement', () => {
  test.use({ viewport: TALL_VIEWPORT, expectedConsoleError: FAILED_REQUEST_MESSAGE });

  test('an ad follows every 8th event, across pages', async ({ page, server }) => {
    await createCampaign(server);
    await publishEvents(server, 26);
    await page.goto('/');
    await expect.poll(() => countEventsAboveAds(page)).toEqual([8, 16, 24]);
  });

  test('a day heading does not separate an ad from importance 5', async ({ page, server }) => {
    await createCampaign(server);
    await publishEvents(server, 12, 8);
    await page.goto('/');
    await expect.poll(() => countEventsAboveAds(page)).toEqual([10]);
  });

  test('without a campaign the feed has no ad', async ({ page, server }) => {
    await publishEvents(server, 10);
    await page.goto('/');
    await expect(getEventCards(page)).toHaveCount(10);
    await expect(page.getByText('Paid ad')).toHaveCount(0);
  });

  test('a campaign that ends while the phone is offline disappears', async ({ context, page, server }) => {
    await createCampaign(server, { endDate: '2026-06-18' });
    await publishEvents(server, 10);
    await page.goto('/');
    await expect(page.getByText('Paid ad')).toBeVisible();

    await context.setOffline(true);
    await page.clock.fastForward('12:01:00');

    await expect(getAds(page)).toHaveCount(0);
    await expect(getEventCards(page)).toHaveCount(10);
  });
});

test.describe('an ad below the first screen', () => {
  const id = 'summer';
  test.use({ viewport: { width: 390, height: 640 } });

  test.beforeEach(async ({ context, page, server }) => {
    await createCampaign(server, { id });
    await publishEvents(server, 9);
    await signInContext(context, await createUser(server));
    await page.goto('/');
    await expect(getEventCards(page).first()).toBeVisible();
  });

  function recordInteractions(page) {
    return interceptOperation(page, 'CountAdInteraction', (route) => route.fallback());
  }

  test('is counted once, however often it scrolls into view', async ({ page, server }) => {
    const interactions = await recordInteractions(page);
    await scrollUntilInViewport(page, getAds(page), 2000);
    await expect.poll(async () => (await getCampaign(server.db, id)).viewCount).toBe(1);

    await scrollUntilInViewport(page, page.getByText('Today ·'), -2000);
    await scrollUntilInViewport(page, getAds(page), 2000);
    await page.clock.runFor(3000);

    expect(interactions).toEqual([{ adId: id, interaction: 'view' }]);
  });

  test('is not counted while it is rendered off screen', async ({ page }) => {
    const interactions = await recordInteractions(page);
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 40);
      await expect(getAds(page)).toBeAttached({ timeout: 1000 });
    }).toPass();
    await page.clock.runFor(3000);

    await expect(getAds(page)).not.toBeInViewport();
    expect(interactions).toEqual([]);
  });

  test("is counted without the user's token", async ({ page }) => {
    const countRequest = page.waitForRequest((request) => request.postData()?.includes('CountAdInteraction'));
    await scrollUntilInViewport(page, getAds(page), 2000);
    expect(await (await countRequest).allHeaders()).not.toHaveProperty('authorization');
  });

  test('opens its link and counts the tap', async ({ context, page, server }) => {
    await context.route('https://dahabiya.example/**', (route) => route.fulfill({ body: 'Advertiser' }));
    await scrollUntilInViewport(page, getAds(page), 2000);
    const popup = context.waitForEvent('page');
    await getAds(page).click();

    await expect(await popup).toHaveURL('https://dahabiya.example/luxor-aswan');
    await expect.poll(() => getCampaign(server.db, id)).toMatchObject({ viewCount: 1, tapCount: 1 });
  });

  test('can be reported', async ({ page, server }) => {
    await scrollUntilInViewport(page, getAds(page), 2000);
    await page.getByRole('button', { name: 'Report this ad' }).click();
    await page.getByRole('radio', { name: 'Reads like investment advice' }).click();
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('Your report has reached our editors')).toBeVisible();
    const reports = await server.db.selectFrom('adReports').select(['campaignId', 'reason']).execute();
    expect(reports).toEqual([{ campaignId: id, reason: 'advice' }]);
  });

  test('has no serious accessibility violation', async ({ page }) => {
    await scrollUntilInViewport(page, getAds(page), 2000);
    await expectNoSeriousAxeViolation(page);
  });
});

test.describe('an editor with a reported ad', () => {
  test.beforeEach(async ({ context, page, server }) => {
    const { id } = await createCampaign(server, { id: 'summer' });
    await reportAd(await createUser(server), id, { reason: 'wrong', note: 'The price differs' });
    await signInContext(context, await createUser(server, { role: 'editor' }));
    await page.goto('/review');
    await page.getByRole('button', { name: '1 ad was reported' }).click();
    await expect(page.getByText('The price differs')).toBeVisible();
  });

  test('pauses it', async ({ page, server }) => {
    await page.getByRole('button', { name: 'Pause the ad' }).click();
    await expect(page.getByText('Paused', { exact: true })).toBeVisible();
    expect((await getCampaign(server.db, 'summer')).isPaused).toBe(true);
  });

  test('closes its reports', async ({ page }) => {
    await page.getByRole('button', { name: 'Close the reports' }).click();
    await expect(page.getByText('The price differs')).toBeHidden();
  });
});
