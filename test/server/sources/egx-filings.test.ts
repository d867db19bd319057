import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createFilingRow, startExchangeServer } from '../../support/exchange-server';
import { createTestFeed, fetchBatch } from '../../support/polling';
import { BLOCK_PAGE } from '../../support/source-server';

const NOW = '2026-08-16T12:00:00+03:00';
const HEADERS = { 'X-Api-Key': 'key-1' };

let exchange, feed, checkpoint;

beforeEach(async () => {
  exchange = await startExchangeServer({ requiredHeaders: HEADERS });
  feed = createTestFeed({ type: 'egx-filings', url: exchange.url, headers: HEADERS });
  checkpoint = null;
  return exchange.stop;
});

async function pollBatch(time = NOW) {
  const batch = await fetchBatch(feed, time, checkpoint);
  checkpoint = batch.checkpoint ?? checkpoint;
  return batch;
}

/** Polls until no page is pending. */
async function pollItems(time = NOW) {
  const { items, hasMore } = await pollBatch(time);
  return hasMore ? [...items, ...(await pollItems(time))] : items;
}

function collectCodes(items) {
  return new Set(items.map((item) => Number(item.sourceId)));
}

function listPageSizes() {
  return exchange.requests.map((request) => JSON.parse(request.body).pageSize);
}

async function pollCodes(time = NOW) {
  return collectCodes(await pollItems(time));
}

function createRows(startCode, endCode) {
  return range(startCode, endCode).map((code) => createFilingRow(code));
}

function changeRowsBeforeSecondPage(changeRows) {
  exchange.beforeReply = (request) => {
    if (JSON.parse(request.body).pageNumber !== 2) return;
    exchange.beforeReply = undefined;
    changeRows();
  };
}

test('returns a filing in both languages under one id', async () => {
  exchange.filings = [createFilingRow(7)];
  expect(await pollItems()).toMatchObject([
    {
      kind: 'disclosure',
      sourceId: '7',
      lang: 'ar',
      title: 'مصانع النيل للورق (NPML.CA) - بيان 7',
      url: 'https://www.egx.com.eg/ar/NewsDetails.aspx?NewsID=7',
    },
    {
      kind: 'disclosure',
      sourceId: '7',
      lang: 'en',
      title: 'Nile Paper Mills (NPML.CA) - Release 7',
      url: 'https://www.egx.com.eg/en/NewsDetails.aspx?NewsID=7',
    },
  ]);
});

test('returns a filing of the results section as earnings', async () => {
  exchange.filings = [createFilingRow(1, { secId: 6 })];
  expect(await pollItems()).toMatchObject([{ kind: 'earnings' }, { kind: 'earnings' }]);
});

test('returns an untranslated filing in its one language', async () => {
  exchange.filings = [createFilingRow(1, { heading: null, content: null })];
  expect(await pollItems()).toMatchObject([{ lang: 'ar' }]);
});

test.each([
  ['Currency : EGP<br />Net Profit : 1,200', 'Currency : EGP\nNet Profit : 1,200'],
  ['<div>Currency : EGP</div><p>Net Profit : 1,200</p>', 'Currency : EGP\nNet Profit : 1,200'],
  [
    '<table><tr><td>Profit</td><td>1,200</td><td>900</td></tr><tr><td>Sales</td></tr></table>',
    'Profit 1,200 900\nSales',
  ],
  [
    '<img src="/images/pdf.gif"> <a href="/downloads/1.pdf">Profit &amp; Loss (70 KB)</a>',
    'Profit & Loss (70 KB)',
  ],
])('converts the body %s to lines of text', async (content, expected) => {
  exchange.filings = [createFilingRow(1, { content })];
  const [, englishItem] = await pollItems();
  expect(englishItem.body.replaceAll(' \n', '\n')).toBe(expected);
});

test('reads every section', async () => {
  const sectionIds = [3, 4, 5, 6, 7, 8, 9, 11, 12, 13, 16];
  exchange.filings = sectionIds.map((secId) => createFilingRow(secId, { secId }));
  expect(await pollCodes()).toEqual(new Set(sectionIds));
});

test('reads every page', async () => {
  exchange.filings = createRows(1, 451);
  expect((await pollCodes()).size).toBe(450);
});

test('misses no row when an insertion shifts the pages', async () => {
  exchange.filings = createRows(1, 251);
  changeRowsBeforeSecondPage(() => exchange.filings.push(createFilingRow(251)));
  const items = [...(await pollItems()), ...(await pollItems())];
  expect(collectCodes(items)).toEqual(new Set(range(1, 252)));
});

test('misses no row when a deletion shifts the pages', async () => {
  exchange.filings = createRows(1, 251);
  changeRowsBeforeSecondPage(() => exchange.filings.pop());
  expect(await pollCodes()).toEqual(new Set(range(1, 251)));
});

test('an unchanged list costs one small request and returns nothing', async () => {
  exchange.filings = createRows(1, 251);
  await pollItems();
  exchange.requests.length = 0;
  expect(await pollItems()).toEqual([]);
  expect(listPageSizes()).toEqual([10]);
});

test('a burst that exceeds the small page starts a scan', async () => {
  exchange.filings = createRows(1, 21);
  await pollItems();
  exchange.filings = createRows(1, 61);
  expect(await pollCodes()).toEqual(new Set(range(21, 61)));
});

test('returns an edit of a recent row at the next poll', async () => {
  exchange.filings = createRows(1, 31);
  await pollItems();
  exchange.filings.at(-1).content = 'Corrected';
  expect(await pollCodes()).toEqual(new Set([30]));
});

test('returns an edit of an older row at the next scan', async () => {
  exchange.filings = [createFilingRow(1, { dateStamp: '2026-08-13T09:00:00' }), ...createRows(2, 31)];
  await pollItems();
  exchange.filings[0].content = 'Corrected';
  expect(await pollCodes('2026-08-16T12:02:00+03:00')).toEqual(new Set([1]));
});

test('scans less often outside business hours', async () => {
  await pollItems('2026-08-16T20:00:00+03:00');
  exchange.requests.length = 0;
  await pollItems('2026-08-16T20:29:00+03:00');
  expect(listPageSizes()).toEqual([10]);
});

test('catches up after a 120-day outage, newest filings first', async () => {
  await pollItems();
  exchange.filings = [
    createFilingRow(1, { dateStamp: '2026-08-16T12:01:00' }),
    createFilingRow(2, { dateStamp: '2026-10-25T10:00:00' }),
    createFilingRow(3, { dateStamp: '2026-12-14T10:00:00' }),
  ];
  expect([...(await pollCodes('2026-12-14T12:00:00+02:00'))]).toEqual([3, 2, 1]);
});

test('continues from a checkpoint of release 1.0.0', async () => {
  checkpoint = { scannedUntilMs: Date.parse('2026-06-01T12:00:00+03:00'), rowDigests: [] };
  exchange.filings = [createFilingRow(1, { dateStamp: '2026-06-02T10:00:00' })];
  expect(await pollCodes()).toEqual(new Set([1]));
});

test('a new filing overtakes an unfinished first import, and is not part of it', async () => {
  exchange.filings = createRows(1, 451);
  await pollBatch();
  await pollBatch();
  exchange.filings.push(createFilingRow(451));
  const { items, isFirstImport = false } = await pollBatch();
  expect([collectCodes(items), isFirstImport]).toEqual([new Set([451]), false]);
});

test('reads a past period page by page, newest first, from a cursor that was saved as JSON', async () => {
  exchange.filings = range(1, 13).map((month) =>
    createFilingRow(month, { dateStamp: `2025-${String(month).padStart(2, '0')}-15T10:00:00` }),
  );
  const request = { fromDay: '2025-03-15', toDay: '2025-07-15', signal: new AbortController().signal };
  const items = [];
  let cursor = null;
  do {
    const page = await feed.fetchHistoryPage({ ...request, cursor });
    items.push(...page.items);
    cursor = JSON.parse(JSON.stringify(page.cursor));
  } while (cursor);
  expect([...collectCodes(items)]).toEqual([7, 6, 5, 4, 3]);
});

test.each([
  { durationMs: 1, expectedPageSize: 200, expectedPauseMs: 1000 },
  { durationMs: 10_000, expectedPageSize: 20, expectedPauseMs: 10_000 },
])(
  'after 50 rows in $durationMs ms, asks for $expectedPageSize and pauses $expectedPauseMs ms',
  async ({ durationMs, expectedPageSize, expectedPauseMs }) => {
    vi.useFakeTimers({ toFake: ['performance'] });
    onTestFinished(() => vi.useRealTimers());
    exchange.filings = createRows(1, 101);
    exchange.beforeReply = () => {
      vi.advanceTimersByTime(durationMs);
    };
    const request = { fromDay: '2026-08-16', toDay: '2026-08-16', signal: new AbortController().signal };
    expect(await feed.fetchHistoryPage({ ...request, cursor: null })).toMatchObject({
      cursor: { pageSize: expectedPageSize },
      pauseMs: expectedPauseMs,
    });
  },
);

test.each([
  ['an empty 404', { status: 404 }, 'HTTP status 404'],
  ['an HTML page with status 200', BLOCK_PAGE, 'Request refused: received HTML, expected JSON'],
  ['a reset', (response) => response.socket.resetAndDestroy(), 'ECONNRESET'],
  [
    'success: false',
    { body: '{"success":false,"message":"No access","data":[]}' },
    'Request refused: No access',
  ],
  ['another format', { body: '{"results":[]}' }, 'Response has no "data" array'],
  ['truncated JSON', { body: '{"data":[' }, 'Response is not valid JSON'],
  ['an endless list', { body: '{"data":[{}],"totalPages":9999}' }, 'List exceeds 50000 rows in 31 days'],
])('fails on %s', async (_name, reply, message) => {
  exchange.override = reply;
  await expect(pollItems()).rejects.toThrow(message);
});

test("does not follow a redirect with the operator's headers", async () => {
  exchange.override = { status: 307, headers: { location: '/elsewhere' } };
  await expect(pollItems()).rejects.toThrow('HTTP status 307');
  expect(exchange.requests).toHaveLength(1);
});
