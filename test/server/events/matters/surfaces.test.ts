import { computeEntitlement } from '@egx/rules/personal-line/entitlement';
import { reminderQueue } from '@egx/server/alerts/reminders';
import { mapValues, uniq } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { waitForPipeline } from '../../../../dev/tooling/pipeline';
import { createUser } from '../../../support/accounts';
import { createWatcher, getCompanyId, waitForAlerts } from '../../../support/alerts';
import { correctFacts, fetchReviewEvent, getEventVersion, mutateEvent } from '../../../support/review';
import { advanceTime, publishItems, sender, server, setUpAlertServer } from '../../alerts/fixtures';
import { createDividend, createDividendCancellation, createFiling, fetchText, queryData } from './filings';

setUpAlertServer();

const DECLARED_AMOUNT = 3.55;
const CORRECTED_AMOUNT = 1.75;
/** The next session after a holiday and a weekend, so that a reminder is due. */
const CUT_OFF_DATE = '2026-06-21';
const CORRECTION_TITLE = '(COMI.CA) - Correction of the Cash Dividends';

const SURFACES_QUERY = `
  fragment Text on Event { stage titleEn summaryEn whyEn }
  query ($eventId: ID!, $companyId: ID!) {
    feed(minImportance: 1) { events { ...Text } }
    searchEvents(text: "dividends") { events { ...Text } }
    event(id: $eventId) {
      ...Text topic action standing hasWithdrawnTerms companies { id isin symbol currency }
      facts { ... on DividendFacts { perShare currency } }
    }
    calendarEntries(companyIds: [$companyId]) { status terms { perShare } }
    companyHistory(companyId: $companyId) { dividends { perShare } recentPayments { adjustedPerShare } }
    briefing(markers: [{ companyId: $companyId, lastReadAt: "2026-06-16T00:00:00Z" }]) {
      deadlines { terms { perShare } }
      stocks { events { ...Text } }
    }
  }`;

let editor, owner, eventId;
beforeEach(async () => {
  editor = await createUser(server, { role: 'editor' });
  owner = await createWatcher(server, { alertLevel: 'all', lang: 'en' });
  await server.db.updateTable('watchItems').set({ isOwned: true }).execute();
  eventId = await publishItems(createDividend({ perShare: DECLARED_AMOUNT, cutOffDate: CUT_OFF_DATE }));
});

function publishCorrection() {
  return publishItems(
    createDividend({ perShare: CORRECTED_AMOUNT, cutOffDate: CUT_OFF_DATE }, CORRECTION_TITLE),
  );
}

async function runMutation(sendMutation, id = eventId) {
  advanceTime({ minutes: 1 });
  expect((await sendMutation(await fetchReviewEvent(editor, id))).errors).toBeUndefined();
  await waitForAlerts(server);
}

function correctAmount() {
  return runMutation((event) => correctFacts(editor, event, { perShare: CORRECTED_AMOUNT }));
}

function hideEvent(id) {
  return runMutation((event) => mutateEvent(editor, 'setEventHidden', event, { isHidden: true }), id);
}

async function mergeCorrection() {
  const target = getEventVersion(await fetchReviewEvent(editor, await publishCorrection()));
  await runMutation((event) => mutateEvent(editor, 'mergeEvent', event, { target }));
}

/** The third filing restores the first one's terms, and so joins its event. */
async function correctRestoredAmount() {
  await publishItems(createDividend({ perShare: 0.35, cutOffDate: CUT_OFF_DATE }, CORRECTION_TITLE));
  expect(await publishItems(createDividend({ perShare: DECLARED_AMOUNT, cutOffDate: CUT_OFF_DATE }))).toBe(
    eventId,
  );
  await correctAmount();
}

async function undoCorrection() {
  await correctAmount();
  await runMutation((event) => mutateEvent(editor, 'undoEventAction', event));
}

async function listOfficialAmounts() {
  const officialAmounts = [];
  for (const amount of [DECLARED_AMOUNT, CORRECTED_AMOUNT]) {
    const { checkMessage } = await queryData(
      'query ($text: String!) { checkMessage(text: $text) { verdict } }',
      {
        text: `COMI will pay a dividend of EGP ${amount} a share`,
      },
    );
    if (checkMessage.verdict === 'official') officialAmounts.push(amount);
  }
  return officialAmounts;
}

async function sendReminders() {
  const pushCount = sender.listNotifications(owner).length;
  await reminderQueue.handleJobs(server.runtime, [{}]);
  await waitForAlerts(server);
  return sender.listNotifications(owner).slice(pushCount);
}

/** Returns the amounts that each surface presents as payable. */
async function readSurfaces() {
  await waitForPipeline(server.runtime);
  const data = await queryData(SURFACES_QUERY, { eventId, companyId: getCompanyId(server, 'COMI') });
  const { viewer } = (await owner.executeQuery('{ viewer { inbox { alerts { event { stage titleEn } } } } }'))
    .data;
  const [pageTitle] = /<h1.*<\/h1>/s.exec(await fetchText(`/event/${eventId}?lang=en`));
  const omitCancelled = (events) => events.filter((event) => event?.stage !== 'cancelled');
  const surfaces = {
    cards: omitCancelled(data.feed.events),
    detail: omitCancelled([data.event]),
    ownerLine: data.event && computeEntitlement(data.event, data.event.companies[0], 1),
    inbox: omitCancelled(viewer.inbox.alerts.map(({ event }) => event)),
    reminder: (await sendReminders()).map(({ title, body }) => [title, body]),
    calendar: data.calendarEntries.filter(({ status }) => status === 'scheduled'),
    history: data.companyHistory.dividends,
    income: data.companyHistory.recentPayments,
    deadlines: data.briefing.deadlines,
    briefing: omitCancelled(data.briefing.stocks[0].events),
    messageCheck: await listOfficialAmounts(),
    search: omitCancelled(data.searchEvents.events),
    publicPage: /cancelled|not going ahead/.test(pageTitle) ? null : pageTitle,
  };
  return mapValues(surfaces, (surface) => uniq(JSON.stringify(surface).match(/\d\.\d\d/g) ?? []).map(Number));
}

test.each([
  ['its declaration', async () => {}, [DECLARED_AMOUNT], DECLARED_AMOUNT],
  ["a filing's correction", publishCorrection, [CORRECTED_AMOUNT], CORRECTED_AMOUNT],
  ["an editor's correction", correctAmount, [CORRECTED_AMOUNT], CORRECTED_AMOUNT],
  ["an editor's correction of restored terms", correctRestoredAmount, [CORRECTED_AMOUNT], CORRECTED_AMOUNT],
  ["the undo of an editor's correction", undoCorrection, [DECLARED_AMOUNT], DECLARED_AMOUNT],
  ['a merge into its correction', mergeCorrection, [CORRECTED_AMOUNT], CORRECTED_AMOUNT],
  [
    'its correction is hidden',
    async () => hideEvent(await publishCorrection()),
    [DECLARED_AMOUNT],
    DECLARED_AMOUNT,
  ],
  ['its cancellation', () => publishItems(createDividendCancellation()), [], 'not going ahead'],
  ['its event is hidden', () => hideEvent(eventId), [], DECLARED_AMOUNT],
])(
  'all surfaces agree on a dividend after %s',
  async (_description, applyChange, expectedAmounts, expectedPushText) => {
    await applyChange();
    const [headline] = sender.listNotifications(owner).at(-1).body.split('\n');
    const surfaces = await readSurfaces();
    expect(surfaces).toEqual(mapValues(surfaces, () => expectedAmounts));
    expect(headline).toContain(String(expectedPushText));
  },
);

test("a correction without readable terms withdraws the owner's amounts and the official verdict", async () => {
  await publishItems(createFiling(CORRECTION_TITLE));
  expect(await readSurfaces()).toMatchObject({
    ownerLine: [],
    calendar: [],
    deadlines: [],
    messageCheck: [],
  });
});
