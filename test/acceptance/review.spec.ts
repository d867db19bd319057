import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import {
  ADVICE_EXPLANATION,
  createAdvisingExplainer,
  DIVIDEND_TITLE,
  fetchPublicEvent,
  ingestItem,
} from '../support/review';
import { signInContext } from './support/account';
import { expectNoSeriousAxeViolation, getEventCards } from './support/app';
import { test as baseTest, expect } from './support/fixtures';
import { SERVER_TIME } from './support/records';

const EXPLANATION = 'Shareholders would get EGP 0.50 a share.';

const test = baseTest.extend({
  editor: ({ server }, provide) => createUser(server, { role: 'editor' }).then(provide),
});

test.use({ serverOptions: { time: SERVER_TIME, services: { explain: createAdvisingExplainer('JUFO') } } });

test.beforeEach(async ({ context, editor }) => {
  await skipOnboarding(context, 'en');
  await signInContext(context, editor);
});

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Publishes a dividend, opens its review screen and returns its id. */
async function openLiveEvent(page, server) {
  const eventId = await ingestItem(server, { symbol: 'COMI.CA' });
  await page.goto(`/review/event/${eventId}`);
  return eventId;
}

test('acceptance 7: an explanation with "buy" keeps its event pending, in the Review queue', async ({
  page,
  server,
}) => {
  await ingestItem(server, { symbol: 'JUFO.CA' });

  await page.goto('/');
  await expect(page.getByText('No events here yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Review queue/);

  await expect(getEventCards(page)).toContainText([/Held from readers.*JUFO.*The text contains advice/]);
  await getEventCards(page).click();
  await expect(page.getByText(ADVICE_EXPLANATION)).toBeVisible();
  await expect(page.getByText(DIVIDEND_TITLE)).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('rewriting the advice publishes the event and empties the queue', async ({ page, server }) => {
  const eventId = await ingestItem(server, { symbol: 'JUFO.CA' });
  await page.goto('/review');
  await getEventCards(page).click();
  await pressButton(page, 'Rewrite and publish');
  await expect(page.getByRole('alert')).toContainText('This reads as advice');

  await page.getByRole('textbox', { name: 'Why it matters, in English' }).fill(EXPLANATION);
  await pressButton(page, 'Publish');

  await expect(page.getByText('Visible to readers')).toBeVisible();
  expect(await fetchPublicEvent(server, eventId)).toMatchObject({ whyEn: EXPLANATION });
  await pressButton(page, 'Back');
  await expect(page.getByText('Nothing here now')).toBeVisible();
});

test('a corrected amount rewords the event, and can be undone', async ({ page, server }) => {
  await openLiveEvent(page, server);
  await pressButton(page, /^Correct the facts/);
  await page.getByRole('textbox', { name: 'Amount a share', exact: true }).fill('1.5');
  await expectNoSeriousAxeViolation(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: /1\.50 a share/ })).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByRole('heading', { name: /0\.50 a share/ })).toBeVisible();
});

test('a merged event can be split off again', async ({ page, server }) => {
  await ingestItem(server, { symbol: 'COMI.CA', title: 'Release regarding a new branch' });
  await openLiveEvent(page, server);
  await pressButton(page, 'Merge into another event');
  await getEventCards(page).click();
  await pressButton(page, 'Merge');
  const sources = page.getByRole('button', { name: /^Egyptian Exchange/ });
  await expect(sources).toHaveCount(2);

  await page.getByRole('button', { name: 'Split off this source' }).first().click();
  await pressButton(page, 'Split off');

  await expect(sources).toHaveCount(1);
});

test('a calendar entry is added, then cancelled from the calendar', async ({ page }) => {
  await page.clock.setSystemTime(SERVER_TIME);
  await page.goto('/review/add/calendar-entry');
  await page.getByRole('radio', { name: 'General assembly' }).click();
  await page.getByRole('searchbox').fill('fawry');
  await page.getByRole('checkbox', { name: /FWRY/ }).click();
  await page.getByLabel('Date', { exact: true }).fill('2026-06-25');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  const entryCard = page.getByRole('button', { name: /Fawry/ }).first();
  await entryCard.click();

  await pressButton(page, 'Move or cancel');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await pressButton(page, 'Save');

  await expect(entryCard).toContainText('Cancelled');
});
