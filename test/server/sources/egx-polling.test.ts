import { evaluateSuccess } from '@egx/server/sources/health';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createFilingRow, createSessionRow, startExchangeServer } from '../../support/exchange-server';
import { createPoller, createTestFeeds, fetchBatch } from '../../support/polling';
import { startTestServer } from '../../support/server';

const NOW = '2026-08-16T12:00:00+03:00';

let server, exchange, poller, sessionPoller;

beforeAll(async () => {
  server = await startTestServer({ time: NOW, settings: { LOG_LEVEL: 'silent' } });
  return server.stop;
});

beforeEach(async () => {
  server.setTime(NOW);
  exchange = await startExchangeServer();
  const feeds = createTestFeeds({ type: 'egx-filings', url: exchange.url });
  [poller, sessionPoller] = await Promise.all(feeds.map((feed) => createPoller(server, feed)));
  return exchange.stop;
});

function createEnglishRows(count) {
  return range(count).map((code) => createFilingRow(code + 1, { headingArabic: null }));
}

function failRequests(isFailing) {
  exchange.beforeReply = (request) => (isFailing(JSON.parse(request.body)) ? { status: 504 } : undefined);
}

test('stores a session row as an Arabic filing, titled by its first field', async () => {
  exchange.sessionFilings = [createSessionRow(1)];
  await sessionPoller.pollNow();
  expect(await sessionPoller.listItems()).toMatchObject([
    {
      kind: 'disclosure',
      lang: 'ar',
      title: 'إيقاف التعامل على أسهم مصانع النيل للورق',
      body: expect.stringContaining('NPML.CA'),
      attachments: [{ url: expect.stringContaining('/1_1.pdf') }],
    },
  ]);
});

test.each([
  ['العنوان:<BR>بيان من الشركة<BR>اسم الشركة : النيل', 'ar', 'بيان من الشركة'],
  [
    'العنوان :<BR>اسم الشركة : النيل<BR>مضمون الاعلان : تم إيقاف الورقة 10 دقائق',
    'ar',
    'تم إيقاف الورقة 10 دقائق',
  ],
  ['تم إيقاف الورقة المالية لمدة 10 دقائق<BR>NPML.CA', 'ar', 'تم إيقاف الورقة المالية لمدة 10 دقائق'],
  ['Subject : A deal of &lt;EGP 5m<BR>Company Name : Nile', 'en', 'A deal of <EGP 5m'],
])('titles the session row %s', async (content, lang, title) => {
  exchange.sessionFilings = [createSessionRow(1, { content })];
  expect((await fetchBatch(sessionPoller.feed, NOW)).items).toMatchObject([{ lang, title }]);
});

test('a session row does not overwrite the filing with the same code', async () => {
  exchange.filings = [createFilingRow(1, { heading: null })];
  exchange.sessionFilings = [createSessionRow(1)];
  await poller.pollNow();
  await sessionPoller.pollNow();
  expect(await poller.listItems()).toMatchObject([{ title: exchange.filings[0].headingArabic }]);
});

test('a failing session list is reported, and the other filings arrive', async () => {
  exchange.filings = createEnglishRows(1);
  failRequests(({ marketSessionNews }) => marketSessionNews);
  await sessionPoller.pollNow(3);
  await poller.pollNow();
  expect(await sessionPoller.getStatus()).toMatchObject({ health: 'failing', lastError: 'HTTP status 504' });
  expect(await poller.listItems()).toHaveLength(1);
});

test('a first import finishes on a service that times out above 20 rows', async () => {
  exchange.filings = createEnglishRows(30);
  failRequests(({ pageSize }) => pageSize > 20);
  await poller.pollNow(12);
  expect(await poller.listItems()).toHaveLength(30);
});

test('a first import resumes at the page that failed', async () => {
  exchange.filings = [createFilingRow(1, { dateStamp: '2026-07-20T10:00:00' })];
  const cursor = { fromDay: '2026-07-17', toDay: '2026-08-16', offset: 400, totalCount: 1, pageSize: 200 };
  const checkpoint = {
    scannedUntilMs: Date.parse(NOW),
    scans: [{ cursor, isFirstImport: true }],
    rowDigests: [],
  };
  await server.db
    .updateTable('feeds')
    .set({ checkpoint: JSON.stringify(checkpoint) })
    .where('name', '=', poller.feed.name)
    .execute();
  failRequests(({ pageSize }) => pageSize === 200);
  await poller.pollNow(2);
  expect(JSON.parse(exchange.requests.at(-1).body)).toMatchObject({ pageNumber: 5, pageSize: 100 });
});

test('no page of a first import can cause an alert', async () => {
  exchange.filings = createEnglishRows(12);
  await poller.pollNow(2);
  expect((await poller.listItems()).map((item) => item.isBackfill)).toEqual(Array(12).fill(true));
});

test.each([
  ['before the open', '2026-08-16T09:00:00+03:00', 3000],
  ['after the close', '2026-08-16T16:59:00+03:00', 3000],
  ['at night', '2026-08-16T17:00:00+03:00', 30_000],
  ['on a Friday', '2026-08-14T12:00:00+03:00', 30_000],
  ['on a holiday', '2026-07-23T12:00:00+03:00', 30_000],
])('%s (%s) polls every %d ms', async (_name, time, expectedDelayMs) => {
  server.setTime(time);
  const { delayMs } = await evaluateSuccess(server.runtime, poller.feed, {}, { recordCount: 1 });
  expect(delayMs).toBe(expectedDelayMs);
});

test('a pending page follows after a second, also at night', async () => {
  server.setTime('2026-08-16T23:00:00+03:00');
  const { delayMs } = await evaluateSuccess(
    server.runtime,
    poller.feed,
    {},
    { recordCount: 1, hasMore: true },
  );
  expect(delayMs).toBe(1000);
});
