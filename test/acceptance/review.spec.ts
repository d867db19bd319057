import { skipOnboarding } from '../../dev/tooling/browser/storage-state';
import { createUser } from '../support/accounts';
import {
  ADVICE_EXPLANATION,
  createAdvisingExplainer,
  DIVIDEND_TITLE,
  editText,
  fetchPublicEvent,
  fetchReviewEvent,
  ingestItem,
  reportEvent,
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

test("a conflict keeps the typed text, shows the other editor's, and keeps their other fields", async ({
  page,
  server,
}) => {
  const eventId = await openLiveEvent(page, server);
  await pressButton(page, 'Edit the text');
  const field = page.getByRole('textbox', { name: 'Why it matters, in English' });
  await field.fill(EXPLANATION);
  const otherEditor = await createUser(server, { role: 'editor' });
  const otherText = { titleEn: 'Their title', whyEn: 'Their explanation.' };
  await editText(otherEditor, await fetchReviewEvent(otherEditor, eventId), otherText);

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('another editor or a source changed this');
  await expect(page.getByText(otherText.whyEn).filter({ visible: true })).toBeVisible();
  await expect(field).toHaveValue(EXPLANATION);
  await pressButton(page, 'Save');
  await expect(page.getByText('The text is saved.')).toBeVisible();
  expect(await fetchPublicEvent(server, eventId)).toMatchObject({
    titleEn: otherText.titleEn,
    whyEn: EXPLANATION,
  });
});

test('leaving a form with typed text asks first', async ({ page, server }) => {
  await openLiveEvent(page, server);
  await pressButton(page, 'Edit the text');
  await page.getByRole('textbox', { name: 'Title in English' }).fill('An unsaved title');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Review event' })).toBeVisible();
});

test('an event that is hidden from its detail screen leaves the feed', async ({ page, server }) => {
  await ingestItem(server, { symbol: 'COMI.CA' });
  await page.goto('/');
  await getEventCards(page).click();
  await pressButton(page, 'Edit');

  await pressButton(page, 'Hide the event');

  await expect(page.getByRole('button', { name: 'Restore the event' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Go to the feed');
  await expect(page.getByText('No events here yet')).toBeVisible();
});

test('a new importance appears in the history with its editor', async ({ page, server, editor }) => {
  await openLiveEvent(page, server);
  await pressButton(page, /^Set the importance/);
  await page.getByRole('radio', { name: '5' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Importance 5 of 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Changed the importance/ })).toContainText(editor.email);
});

test('the companies can be replaced', async ({ page, server }) => {
  await openLiveEvent(page, server);
  await pressButton(page, /^Fix the companies/);
  await page.getByRole('checkbox', { name: /COMI/ }).click();
  await page.getByRole('searchbox').fill('fawry');
  await page.getByRole('checkbox', { name: /FWRY/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: /^Fawry proposes/ })).toBeVisible();
});

test('a search finds a merge target of another week', async ({ page, server }) => {
  server.setTime('2026-06-01T12:00:00+03:00');
  await ingestItem(server, { symbol: 'FWRY.CA' });
  server.setTime(SERVER_TIME);
  await openLiveEvent(page, server);
  await pressButton(page, 'Merge into another event');
  await expect(page.getByText('No event to merge into')).toBeVisible();

  await page.getByRole('searchbox').fill('fawry');

  await expect(getEventCards(page)).toContainText(['Fawry']);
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

test("approving resolves a reader's report", async ({ page, server }) => {
  const eventId = await ingestItem(server, { symbol: 'COMI.CA' });
  await reportEvent(await createUser(server), eventId, { reason: 'wrong', note: 'The amount looks low' });
  await page.goto('/review');
  await page.getByRole('radio', { name: 'Reports 1' }).click();
  await getEventCards(page).click();
  await expect(page.getByText('The amount looks low')).toBeVisible();

  await pressButton(page, 'Approve');

  await expect(page.getByText('The amount looks low')).toBeHidden();
});

async function publishRateCut(page) {
  await page.getByRole('radio', { name: 'Rates cut' }).click();
  await page.getByRole('textbox', { name: 'Change in basis points' }).fill('100');
  await page.getByRole('textbox', { name: 'Overnight deposit rate' }).fill('١٩٫٢٥');
  await page.getByRole('textbox', { name: 'Overnight lending rate' }).fill('20.25');
  await page.getByRole('textbox', { name: 'Link to the source' }).fill('https://cbe.example/statement');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish the decision');
}

test("the central bank's decision is published from its figures", async ({ page }) => {
  await page.goto('/review');
  await pressButton(page, 'Add by hand');
  await pressButton(page, 'Central bank decision');
  await publishRateCut(page);

  await expect(page.getByRole('heading', { name: /^Central bank cuts .*19\.25%/ })).toBeVisible();
});

test("another editor's decision is shown before it is replaced", async ({ page, server }) => {
  const otherEditor = await createUser(server, { role: 'editor' });
  await otherEditor.executeQuery(`mutation {
    addRateDecision(input: {
      decision: cut, changeBasisPoints: 100, depositRatePercent: 18, lendingRatePercent: 19, url: "https://cbe.example/1"
    }) { id }
  }`);
  await page.goto('/review');
  await pressButton(page, 'Add by hand');
  await pressButton(page, 'Central bank decision');
  await publishRateCut(page);
  await expect(page.getByText(/^Central bank cuts .*18%/)).toBeVisible();
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish the decision');

  await expect(page.getByRole('heading', { name: /^Central bank cuts .*19\.25%/ })).toBeVisible();
});

test('an IPO that is added by hand reaches the calendar', async ({ page }) => {
  await page.clock.setSystemTime(SERVER_TIME);
  await page.goto('/review/add/ipo');
  await page.getByRole('textbox', { name: 'Title in Arabic' }).fill('طرح أسهم واحة الزيتون');
  await page.getByRole('textbox', { name: 'Title in English' }).fill('Olive Oasis share offering');
  await page.getByRole('radio', { name: 'The regulator' }).click();
  await page.getByRole('textbox', { name: 'Link to the source' }).fill('https://fra.example/1');
  await page.getByLabel('First day of subscription').fill('2026-07-01');
  await pressButton(page, 'Publish');
  await expect(page.getByText('Visible to readers')).toBeVisible();

  await page.goto('/calendar');

  await expect(page.getByText('Olive Oasis share offering')).toBeVisible();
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

test.describe('with a failing source', () => {
  const feed = { name: 'paper', pollIntervalMs: 20, fetchBatch: () => Promise.reject(new Error('HTTP 503')) };
  test.use({ serverOptions: { settings: { LOG_LEVEL: 'silent' }, services: { feeds: [feed] } } });

  test('the queue says so, and leads to the cause', async ({ page, editor }) => {
    await expect
      .poll(() => editor.executeQuery('{ sourceStatuses { health } }'))
      .toEqual({ data: { sourceStatuses: [{ health: 'failing' }] } });
    await page.goto('/review');

    await pressButton(page, '1 source is behind');

    await expect(page.getByText('HTTP 503')).toBeVisible();
  });
});
