import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOCUMENT_QUEUE, enqueuePastDocumentJobs } from '@egx/server/pipeline/documents/queue';
import { storeBatch } from '@egx/server/pipeline/intake';
import { createDocumentFetcher } from '@egx/server/sources/document-fetcher';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDocumentStories, DOCUMENT_DIRECTORY } from '../../../dev/sample-market/document-stories';
import { createDividendFiling } from '../../../dev/sample-market/filings';
import { LOTUS, MARSA, NAWL, QANDIL, SANABEL, WAHA } from '../../../dev/sample-market/issuers';
import { createRelease } from '../../../dev/sample-market/records';
import { waitForDocuments, waitForPipeline } from '../../../dev/tooling/pipeline';
import { createUser } from '../../support/accounts';
import { createRecordingSender, createWatcher, waitForAlerts } from '../../support/alerts';
import { fetchListIds } from '../../support/review';
import { startTestServer } from '../../support/server';
import { BLOCK_PAGE, startSourceServer } from '../../support/source-server';

const NOW = DateTime.fromISO('2026-06-17T12:00:00', { zone: 'Africa/Cairo' });
const BOARD_DECISIONS = { ar: 'قرارات مجلس الإدارة', en: 'Board Decisions' };
const EVENT_FIELDS = `
  id topic stage importance titleAr titleEn summaryAr whyAr thread { stage }
  attachments { nameAr nameEn url sizeBytes }
  passages(lang: en) { lang text page crop { uri } }
`;
let server, site, editor, pushSender;

beforeAll(async () => {
  site = await startSourceServer(({ url }) => {
    const filePath = path.join(DOCUMENT_DIRECTORY, path.basename(url.pathname));
    return existsSync(filePath) ? { body: readFileSync(filePath) } : BLOCK_PAGE;
  });
  const { origin } = new URL(site.url);
  const feed = {
    name: 'documents',
    pollIntervalMs: 3_600_000,
    publisher: { id: 'egx', name: { ar: 'البورصة', en: 'Exchange' } },
    // A new fetcher has no pause to wait for.
    fetchDocument: (url, request) => createDocumentFetcher(origin)(url, request),
    fetchBatch: () => Promise.resolve({ items: [], quotes: [] }),
  };
  pushSender = createRecordingSender();
  server = await startTestServer({ time: NOW.toISO(), services: { feeds: [feed], pushSender } });
  editor = await createUser(server, { role: 'editor' });
  await ingestAndRead([
    ...createDocumentStories(NOW, origin),
    ...createDividendFiling(NOW.minus({ hours: 2 }), SANABEL, { instalments: [1.9], sessionsToCutOff: 8 }),
  ]);
}, 180_000);
afterAll(async () => {
  await server.stop();
  await site.stop();
});

async function ingestAndRead(items) {
  await server.ingestRecords({ items });
  await waitForDocuments(server.runtime);
  await waitForPipeline(server.runtime);
}

function createLinkedFiling(issuer, subject, filePaths, time = NOW) {
  const attachments = filePaths.map((filePath) => ({ name: 'Attachment', url: site.url + filePath }));
  const title = { ar: `${subject.ar} (${issuer.symbol})`, en: `${subject.en} (${issuer.symbol})` };
  return createRelease(time, issuer, { title, body: subject }).map((record) => ({ ...record, attachments }));
}

/** Returns the event of the filing that links to `filePath`, as an editor sees it. */
async function fetchEvent(filePath) {
  const items = await server.db.selectFrom('sourceItems').select(['eventId', 'attachments']).execute();
  const { eventId } = items.find(({ attachments }) =>
    attachments.some(({ url }) => url === site.url + filePath),
  );
  const { data } = await editor.executeQuery(
    `query ($id: ID!) { event(id: $id) { ${EVENT_FIELDS} review { flagReasons unreadAttachments { failure } } } }`,
    { id: eventId },
  );
  return data.event;
}

async function searchEventIds(query) {
  await waitForPipeline(server.runtime);
  const { data } = await server.executeQuery(
    'query ($query: String!) { searchEvents(text: $query) { events { id } } }',
    { query },
  );
  return data.searchEvents.events.map(({ id }) => id);
}

const listRequestedPaths = () => site.requests.map(({ url }) => url.pathname);

test("words an event from its document's action", async () => {
  expect(await fetchEvent('dividend-in-words.pdf')).toMatchObject({
    topic: 'dividend',
    stage: 'proposed',
    importance: 3,
    titleEn: expect.stringContaining('EGP 1.90'),
  });
});

test('makes one thread of a proposed, an approved and a declared dividend', async () => {
  const { thread } = await fetchEvent('dividend-in-words.pdf');
  expect(thread.map(({ stage }) => stage)).toEqual(['proposed', 'approved', 'declared']);
});

test('raises a release whose document has news into the default feed', async () => {
  expect(await fetchEvent('factory-stop.pdf')).toMatchObject({ topic: 'company', importance: 2 });
});

test("quotes a document in the reader's language", async () => {
  const { passages } = await fetchEvent('assembly-decisions.pdf');
  expect(passages).toEqual([
    { lang: 'en', page: 1, text: 'The assembly approved a cash dividend of EGP 1.90 per share.', crop: null },
  ]);
});

test('shows the crop of a scan that has only the other language', async () => {
  const { passages } = await fetchEvent('dividend-in-digits.pdf');
  expect(passages).toMatchObject([
    { lang: 'ar', crop: { uri: expect.stringMatching(/^data:image\/webp;base64,/) } },
  ]);
});

test('names the decision and no figure when the digits are unconfirmed', async () => {
  const { titleAr, titleEn, summaryAr, whyAr, passages, review } = await fetchEvent('dividend-in-digits.pdf');
  expect({ titleEn, ...review }).toMatchObject({
    titleEn: expect.stringContaining('proposes cash dividend'),
    flagReasons: ['unconfirmed_figure'],
  });
  expect([titleAr, titleEn, summaryAr, whyAr, passages[0].text].join()).not.toMatch(/\p{Nd}/u);
});

test('lists the unconfirmed figure of the most followed company first', async () => {
  await ingestAndRead(createLinkedFiling(WAHA, BOARD_DECISIONS, ['newer/dividend-in-digits.pdf']));
  await createWatcher(server, { tickers: [LOTUS.symbol], platform: null });
  const events = await Promise.all(
    ['dividend-in-digits.pdf', 'newer/dividend-in-digits.pdf'].map(fetchEvent),
  );
  expect((await fetchListIds(editor, 'documents')).slice(0, 2)).toEqual(events.map(({ id }) => id));
});

test("alerts a follower of a document's action", async () => {
  await createWatcher(server, { tickers: [NAWL.symbol], alertLevel: 'all' });
  const subject = { ar: 'قرارات الجمعية العامة العادية', en: 'AGM Decisions' };
  await ingestAndRead(createLinkedFiling(NAWL, subject, ['live/assembly-decisions.pdf']));
  await waitForAlerts(server);
  expect(JSON.stringify(pushSender.batches)).toContain('1.90');
});

test('finds a word inside a document', async () => {
  expect(await searchEventIds('الغلاية')).toEqual([(await fetchEvent('factory-stop.pdf')).id]);
});

test('quotes nothing while figures are withheld', async () => {
  const filePath = '/withheld/factory-stop.pdf';
  await ingestAndRead(createLinkedFiling(WAHA, BOARD_DECISIONS, [filePath], NOW.minus({ days: 40 })));
  const { id, passages } = await fetchEvent(filePath);
  const flags = JSON.stringify([{ reason: 'implausible_figures', evidence: {} }]);
  await server.db.updateTable('events').set({ flags }).where('id', '=', id).execute();
  expect([passages.length > 0, (await fetchEvent(filePath)).passages]).toEqual([true, []]);
});

test('links a shareholder list without fetching it', async () => {
  const { attachments } = await fetchEvent('shareholders.pdf');
  expect(attachments[1]).toMatchObject({ nameAr: 'كشف حضور المساهمين', nameEn: 'List of Shareholders' });
  expect(listRequestedPaths()).not.toContain('/shareholders.pdf');
});

test('does not index a shareholder list inside another document', async () => {
  expect(await searchEventIds('الطحاوي')).toEqual([]);
});

test('keeps the certified minutes of a reported meeting routine', async () => {
  const subject = {
    ar: 'محضر اجتماع الجمعية العامة العادية (موثق)',
    en: 'AGM Minutes (after Certification)',
  };
  await ingestAndRead(createLinkedFiling(SANABEL, subject, ['certified/assembly-decisions.pdf']));
  expect(await fetchEvent('certified/assembly-decisions.pdf')).toMatchObject({
    topic: 'routine',
    importance: 1,
  });
});

test('keeps the link of a failed download, tells editors why and reads the next file', async () => {
  await ingestAndRead(
    createLinkedFiling(MARSA, BOARD_DECISIONS, ['blocked.pdf', 'next/assembly-decisions.pdf']),
  );
  const event = await fetchEvent('blocked.pdf');
  expect(event).toMatchObject({
    topic: 'dividend',
    attachments: { length: 2 },
    review: { unreadAttachments: [{ failure: 'Received HTML, expected a PDF' }] },
  });
  expect(await fetchListIds(editor, 'documents')).toContain(event.id);
});

test('reads the documents of a first import only when asked', async () => {
  const time = NOW.minus({ days: 60 });
  const items = createLinkedFiling(QANDIL, BOARD_DECISIONS, ['past/assembly-decisions.pdf'], time);
  await storeBatch(server.runtime, 'new feed', { items, quotes: [] });
  await waitForPipeline(server.runtime);
  await waitForDocuments(server.runtime);
  expect(listRequestedPaths()).not.toContain('/past/assembly-decisions.pdf');

  await enqueuePastDocumentJobs(server.runtime, time.toJSDate(), time.toJSDate());
  await waitForDocuments(server.runtime);
  expect(await fetchEvent('past/assembly-decisions.pdf')).toMatchObject({ topic: 'dividend' });
});

// Last, because its retry stays in the queue.
test('publishes a filing while its download hangs, and retries a download that fails', async () => {
  const pendingResponse = new Promise((resolve) => (site.override = resolve));
  await server.ingestRecords({ items: createLinkedFiling(QANDIL, BOARD_DECISIONS, ['slow.pdf']) });
  const response = await pendingResponse;
  expect(await fetchEvent('slow.pdf')).toMatchObject({ attachments: { length: 1 }, passages: [] });

  response.writeHead(503).end();
  const retryQuery = server.db
    .selectFrom('pgboss.job')
    .select('data')
    .where('name', '=', DOCUMENT_QUEUE.name);
  await expect.poll(() => retryQuery.execute()).toMatchObject([{ data: { retryCount: 1 } }]);
});
