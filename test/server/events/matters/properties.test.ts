import { formatDate } from '@egx/rules/format-date';
import { splitAlerts } from '@egx/server/alerts/alerts';
import { mergeEvents, moveItem } from '@egx/server/pipeline/regroup';
import { pick, sortBy, without } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { waitForPipeline } from '../../../../dev/tooling/pipeline';
import { createUser } from '../../../support/accounts';
import { createWatcher, waitForAlerts } from '../../../support/alerts';
import { correctFacts, fetchReviewEvent } from '../../../support/review';
import {
  applyEdit,
  publishItems,
  resetAlertServer,
  sender,
  server,
  setUpAlertServer,
} from '../../alerts/fixtures';
import {
  createCutOffMove,
  createDividend,
  createDividendCancellation,
  createFiling,
  fetchText,
  queryCalendar,
  queryData,
} from './filings';

setUpAlertServer();

const AMOUNTS = [3.55, 0.35, 1.75];
const EDITOR_AMOUNT = 2.45;
const CUT_OFFS = ['2026-06-22', '2026-06-29', '2026-07-06'];
const CANCELLATION_MINUTE = 59;

const amount = fc.constantFrom(...AMOUNTS);
const cutOffDate = fc.constantFrom(...CUT_OFFS);
const createOperation = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
/** A report's `minute` is its time of publication, which is unrelated to its place in the order of arrival. */
const minute = fc.nat(CANCELLATION_MINUTE - 1);
const form = createOperation('form', { minute, perShare: amount, cutOffDate, isCorrection: fc.boolean() });
const operations = fc.array(
  fc.oneof(
    { arbitrary: form, weight: 4 },
    createOperation('move', { minute, cutOffDate }),
    createOperation('cancellation', {
      minute: fc.constant(CANCELLATION_MINUTE),
      isCancelled: fc.constant(true),
    }),
    createOperation('article', { minute }),
    createOperation('edit', { index: fc.nat(), perShare: amount }),
    createOperation('rewording', { index: fc.nat() }),
    createOperation('merge', { index: fc.nat() }),
    createOperation('split', { index: fc.nat() }),
  ),
  { minLength: 5, maxLength: 8 },
);

const RECORD_CREATORS = {
  form: (report) =>
    createDividend(report, report.isCorrection ? '(COMI.CA) - Correction of the Cash Dividends' : undefined),
  move: (report) => createCutOffMove(report.cutOffDate, '2026-07-13'),
  cancellation: createDividendCancellation,
  article: () =>
    createFiling('CIB declares a cash dividend of EGP 9.15 per share', '', {
      kind: 'news',
      sourceName: 'paper.example',
    }),
};

function publishReport(report) {
  const [record] = RECORD_CREATORS[report.type](report);
  const { sourceId, publishedAt, titleSuffix = '' } = report;
  return publishItems([{ ...record, sourceId, publishedAt, title: record.title + titleSuffix }]);
}

/** The model: the last filing that states a term decides it. */
function getExpectedTerms(reports) {
  const statements = sortBy(reports, ['publishedAt']).map((report) =>
    pick(report, ['perShare', 'cutOffDate', 'isCancelled']),
  );
  return Object.assign({}, ...statements);
}

async function applyOperation(operation, reports) {
  const { type, index } = operation;
  if (type in RECORD_CREATORS) {
    const publishedAt = new Date(Date.UTC(2026, 5, 17, 7, operation.minute, reports.length)).toISOString();
    reports.push({ ...operation, sourceId: `report-${reports.length}`, publishedAt });
    return publishReport(reports.at(-1));
  }
  const forms = reports.filter((report) => report.type === 'form');
  const report = forms[index % forms.length];
  if (!report) return;
  if (type === 'edit') return publishReport(Object.assign(report, { perShare: operation.perShare }));
  if (type === 'rewording') return publishReport(Object.assign(report, { titleSuffix: ' for the Year' }));

  const items = await server.db
    .selectFrom('sourceItems')
    .selectAll()
    .where(
      'sourceId',
      'in',
      forms.map(({ sourceId }) => sourceId),
    )
    .orderBy('sourceId')
    .execute();
  const item = items.find(({ sourceId }) => sourceId === report.sourceId);
  const otherEventId = items.find(({ eventId }) => eventId !== item.eventId)?.eventId;
  if (type === 'merge' && otherEventId)
    await applyEdit((transaction) => mergeEvents(transaction, item.eventId, otherEventId));
  if (type === 'split' && items.some((other) => other !== item && other.eventId === item.eventId))
    await applyEdit(async (transaction) => {
      const eventIds = await moveItem(transaction, item.id, null, server.runtime.now());
      await splitAlerts(transaction, item.eventId, eventIds[0]);
      return eventIds;
    });
}

function listStaleTexts(terms) {
  return [
    ...without(AMOUNTS, terms.perShare).map(String),
    ...without(CUT_OFFS, terms.cutOffDate).map((date) => formatDate(date, 'en')),
  ];
}

async function expectPresentEvents(terms) {
  const fields = `events { id standing stage titleEn summaryEn whyEn facts { ... on DividendFacts { perShare cutOffDate } } }`;
  await waitForPipeline(server.runtime);
  const { feed, searchEvents } = await queryData(
    `{ feed(minImportance: 1) { ${fields} } searchEvents(text: "dividends") { ${fields} } }`,
  );
  expect(sortBy(searchEvents.events, ['id'])).toEqual(sortBy(feed.events, ['id']));
  for (const event of feed.events.filter(({ standing }) => standing === 'official')) {
    const pageTitle = /<h1.*<\/h1>/s.exec(await fetchText(`/event/${event.id}?lang=en`))[0];
    if (terms.isCancelled) {
      expect(event.stage).toBe('cancelled');
      expect(pageTitle).toMatch(/cancelled|not going ahead/);
      continue;
    }
    for (const [name, value] of Object.entries(event.facts)) expect([null, terms[name]]).toContain(value);
    const text = [event.titleEn, event.summaryEn, event.whyEn, pageTitle].join();
    for (const staleText of listStaleTexts(terms)) expect(text).not.toContain(staleText);
  }
}

async function expectPresentCalendar({ cutOffDate: date, isCancelled }) {
  const expectedEntries = date ? [{ date, status: isCancelled ? 'cancelled' : 'scheduled' }] : [];
  expect((await queryCalendar()).filter(({ type }) => type === 'dividend_cutoff')).toMatchObject(
    expectedEntries,
  );
  const icalendar = await fetchText('/calendar.ics?lang=en');
  const exportedDates = CUT_OFFS.filter((cutOff) =>
    icalendar.includes(`DTSTART;VALUE=DATE:${cutOff.replaceAll('-', '')}`),
  );
  expect(exportedDates).toEqual(date ? [date] : []);
}

async function countNotices(user) {
  const { data } = await user.executeQuery('{ viewer { unreadAlertCount } }');
  return { pushCount: sender.listNotifications(user).length, inboxCount: data.viewer.unreadAlertCount };
}

async function getManifestDigest() {
  return (await queryData('{ eventManifest(minImportance: 1, companyIds: []) { digest } }')).eventManifest
    .digest;
}

/** Returns how a push words each term that `previous` had and `current` has changed. */
function describeChanges(previous, current) {
  if (previous.isCancelled || !previous.cutOffDate) return [];
  if (current.isCancelled) return ['not going ahead'];
  const hasChanged = (name) => previous[name] !== undefined && previous[name] !== current[name];
  return [
    hasChanged('perShare') && String(current.perShare),
    hasChanged('cutOffDate') && formatDate(current.cutOffDate, 'en'),
  ].filter(Boolean);
}

async function checkSequence(sequence) {
  await resetAlertServer();
  const follower = await createWatcher(server, { alertLevel: 'all' });
  const quietFollower = await createWatcher(server, {
    alertLevel: 'all',
    quietStart: '06:00',
    quietEnd: '23:00',
  });
  const reports = [];
  for (const operation of sequence) {
    const previousTerms = getExpectedTerms(reports);
    const [before, quietBefore, digest] = await Promise.all([
      countNotices(follower),
      countNotices(quietFollower),
      getManifestDigest(),
    ]);
    await applyOperation(operation, reports);

    const terms = getExpectedTerms(reports);
    await expectPresentEvents(terms);
    await expectPresentCalendar(terms);
    const pushes = sender.listNotifications(follower).slice(before.pushCount);
    if (['rewording', 'article'].includes(operation.type)) expect(pushes).toEqual([]);
    const changedTexts = describeChanges(previousTerms, terms);
    if (changedTexts.length === 0) continue;
    expect(pushes).toHaveLength(1);
    for (const text of changedTexts) expect(pushes[0].body).toContain(text);
    expect(await countNotices(quietFollower)).toEqual({
      pushCount: 0,
      inboxCount: quietBefore.inboxCount + 1,
    });
    expect(await getManifestDigest()).not.toBe(digest);
  }
  await checkEditorCorrection(getExpectedTerms(reports), follower);
}

/** Corrects the amount on the event that the calendar leads to. */
async function checkEditorCorrection(filedTerms, follower) {
  if (!filedTerms.perShare || filedTerms.isCancelled) return;
  const editor = await createUser(server, { role: 'editor' });
  const { calendarEntries } = await queryData('{ calendarEntries(types: [dividend_cutoff]) { eventId } }');
  const { pushCount } = await countNotices(follower);
  const event = await fetchReviewEvent(editor, calendarEntries[0].eventId);
  expect((await correctFacts(editor, event, { perShare: EDITOR_AMOUNT })).errors).toBeUndefined();
  await waitForAlerts(server);

  const terms = { ...filedTerms, perShare: EDITOR_AMOUNT };
  await expectPresentEvents(terms);
  await expectPresentCalendar(terms);
  expect(sender.listNotifications(follower).slice(pushCount)).toMatchObject([
    { body: expect.stringContaining(String(EDITOR_AMOUNT)) },
  ]);
}

test(
  'every surface has the present terms, and followers are told of each change once',
  { timeout: 120_000 },
  async () => {
    await fc.assert(fc.asyncProperty(operations, checkSequence), { seed: 15, numRuns: 12 });
  },
);
