import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPORTS_PER_BATCH } from '@egx/server/pipeline/bulk';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { waitForPipeline } from '../../../dev/tooling/pipeline';
import { runAdmin } from '../../support/admin';
import { writeArchive } from '../../support/archive';
import { createFilingRow } from '../../support/exchange-server';
import { createBonusFiling } from '../../support/history';
import { fetchPublicEvent, ingestItem } from '../../support/review';
import { startTestServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const FILING_COUNT = REPORTS_PER_BATCH + 5;
const temporaryDirectory = createTemporaryDirectory();

let server, result, dividendId;
beforeAll(async () => {
  server = await startTestServer({ time: '2026-08-20T12:00:00+03:00' });
  dividendId = await ingestItem(server, { symbol: 'COMI.CA', publishedAt: '2026-08-05T12:00' });
  const rows = range(FILING_COUNT).map((index) =>
    createFilingRow(index + 1, { dateStamp: new Date(Date.UTC(2020, 0, 1 + 10 * index)).toISOString() }),
  );
  result = await runImport(
    writeArchive(path.join(temporaryDirectory.path, 'valid'), {
      rows: ['{"code":', createFilingRow(900, { dateStamp: 'unknown' }), createFilingRow(null), ...rows],
      closes: [
        '2026-08-04,COMI.CA,5,700',
        '2026-08-03,COMI.CA,4,100',
        '2026-08-05,COMI.CA,n/a,100',
        '2026-08-03,NPML.CA,10,1',
        '2026-08-04,NPML.CA,9,2',
        '2026-08-03,NONE.CA,1,1',
        '2026-08-04,NONE.CA,1,1',
      ],
    }),
  );
  await waitForPipeline(server.runtime);
});
afterAll(() => server.stop());

function runImport(...commandArguments) {
  return runAdmin(['import-archive', ...commandArguments], {
    DATABASE_URL: server.runtime.config.databaseUrl,
  });
}

function listQuotes(symbol) {
  return server.db
    .selectFrom('quotes')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(['asOf', 'last', 'changePct', 'volume'])
    .where('symbol', '=', symbol)
    .execute();
}

test('prints the totals', () => {
  expect(result).toMatchObject({
    exitCode: 0,
    stdout: `${2 * FILING_COUNT} items added, 0 stored already, 5 set aside; 2 closes.`,
  });
});

test('makes one event of the two languages of each filing', async () => {
  const items = await server.db
    .selectFrom('sourceItems')
    .select('eventId')
    .where('isBackfill', '=', true)
    .execute();
  expect(new Set(items.map(({ eventId }) => eventId)).size).toBe(FILING_COUNT);
});

test.each([
  'all.jsonl.gz:1: expected one JSON object on each line',
  'all.jsonl.gz:2: publishedAt must be an ISO 8601 timestamp',
  'all.jsonl.gz:3: code is a required field',
  'closes.csv.gz:4: close "n/a" must be a positive number',
  'closes of NONE.CA: no company has this symbol',
])('sets aside %s', (message) => {
  expect(result.stderr).toContain(`Set aside ${message}`);
});

test('stores a close at the end of its session, with its volume and its change', async () => {
  expect(await listQuotes('COMI.CA')).toEqual([
    { asOf: new Date('2026-08-04T14:30:00+03:00'), last: 5, changePct: 25, volume: 700 },
  ]);
});

test('stores the closes of a company that only the filings name', async () => {
  expect(await listQuotes('NPML.CA')).toMatchObject([{ last: 9 }]);
});

test('gives a stored dividend its yield', async () => {
  const event = await server.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', dividendId)
    .executeTakeFirst();
  expect(event.importance).toBe(4);
});

test.each([
  ['states', 'unadjusted', 'ETEL', 10],
  ['omits', 'adjusted', 'SWDY', 20],
])(
  'a dividend %s its yield when the closes are %s for a later bonus issue',
  async (expected, _closes, ticker, exClose) => {
    const symbol = `${ticker}.CA`;
    const eventId = await ingestItem(server, { symbol, publishedAt: '2026-08-05T12:00' });
    const bonusTerms = { shareRatio: 1, cutOffDate: '2026-08-10', exDate: '2026-08-11' };
    await server.ingestRecords({ items: [createBonusFiling(ticker, '2026-08-09', bonusTerms)] });
    const closes = [
      `2026-08-03,${symbol},20,1`,
      `2026-08-04,${symbol},20,1`,
      `2026-08-11,${symbol},${exClose},1`,
    ];
    await runImport(writeArchive(path.join(temporaryDirectory.path, ticker), { rows: [], closes }));
    await waitForPipeline(server.runtime);
    const { whyEn } = await fetchPublicEvent(server, eventId);
    expect(whyEn.includes('share price of EGP 20') ? 'states' : 'omits').toBe(expected);
  },
);

test('--from and --until include their days', async () => {
  const times = ['2019-03-01T23:59:00', '2019-03-02T00:00:00', '2019-03-03T23:59:00', '2019-03-04T00:00:00'];
  const rows = times.map((dateStamp, index) => createFilingRow(1000 + index, { dateStamp }));
  const directory = writeArchive(path.join(temporaryDirectory.path, 'period'), { rows });
  await runImport(directory, '--from', '2019-03-02', '--until', '2019-03-03');
  const items = await server.db
    .selectFrom('sourceItems')
    .select('sourceId')
    .where('sourceId', 'like', '100_')
    .execute();
  expect(new Set(items.map(({ sourceId }) => sourceId))).toEqual(new Set(['1001', '1002']));
});

test('fails on a truncated file, and names it', async () => {
  const directory = writeArchive(path.join(temporaryDirectory.path, 'truncated'), {
    rows: [createFilingRow(1)],
  });
  const filePath = path.join(directory, 'filings/all.jsonl.gz');
  writeFileSync(filePath, readFileSync(filePath).subarray(0, 100));
  expect(await runImport(directory)).toMatchObject({
    exitCode: 1,
    stderr: `Cannot read ${filePath}: unexpected end of file`,
  });
});

test('fails on a directory without filings', async () => {
  expect(await runImport(temporaryDirectory.path)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Cannot read ${temporaryDirectory.path}/filings`),
  });
});
