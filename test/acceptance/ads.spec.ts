import { getCampaign } from '@egx/server/ads/campaigns';
import { range } from 'es-toolkit';
import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import { createCampaign } from '../support/ads';
import { insertPublishedEvents } from '../support/published-events';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { expect, test } from './support/fixtures';
import { SERVER_TIME } from './support/records';

test.use({ serverOptions: { time: SERVER_TIME } });

test.beforeEach(async ({ context }) => {
  await skipOnboarding(context, 'en');
  await context.clock.install({ time: SERVER_TIME });
});

function getAds(page) {
  return page.getByRole('link', { name: /^Paid ad from/ });
}

async function scrollUntilInViewport(page, locator, deltaY) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}

/** Collects the variables of each counted interaction. */
function recordInteractions(page) {
  const interactions = [];
  page.on('request', (request) => {
    const body = request.postDataJSON();
    if (body?.operationName === 'CountAdInteraction') interactions.push(body.variables);
  });
  return interactions;
}

test.describe('an ad below the first screen', () => {
  const id = 'summer';
  test.use({ viewport: { width: 390, height: 640 } });

  test.beforeEach(async ({ context, page, server }) => {
    await createCampaign(server, { id });
    await insertPublishedEvents(
      server,
      range(9).map((minutesAgo) => ({ minutesAgo })),
    );
    await signInContext(context, await createUser(server));
    await page.goto('/');
    await expect(getEventCards(page).first()).toBeVisible();
  });

  test('is counted once, however often it scrolls into view', async ({ page, server }) => {
    const interactions = recordInteractions(page);
    await scrollUntilInViewport(page, getAds(page), 2000);
    await expect.poll(async () => (await getCampaign(server.db, id)).viewCount).toBe(1);
    await expectNoSeriousAxeViolation(page);

    await scrollUntilInViewport(page, page.getByText('Today ·'), -2000);
    await scrollUntilInViewport(page, getAds(page), 2000);
    await page.clock.runFor(3000);

    expect(interactions).toEqual([{ adId: id, interaction: 'view' }]);
  });

  test('is not counted while it is rendered off screen', async ({ page }) => {
    const interactions = recordInteractions(page);
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 40);
      await expect(getAds(page)).toBeAttached({ timeout: 1000 });
    }).toPass();
    await page.clock.runFor(3000);

    await expect(getAds(page)).not.toBeInViewport();
    expect(interactions).toEqual([]);
  });
});
