import { addDays, getMarketDay } from '@egx/rules/market-time';
import { backfillFeed } from '@egx/server/pipeline/history/backfill';
import { SourceError } from '@egx/server/sources/errors';
import { noop } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { runAdmin } from '../../support/admin';
import { clearTables } from '../../support/clear-tables';
import { createFilingRow, startExchangeServer } from '../../support/exchange-server';
import { startTestServer } from '../../support/server';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const PAGE_COUNT = 3;
const temporaryDirectory = createTemporaryDirectory();

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => clearTables(server.db, ['events', 'backfills']));
afterAll(() => server.stop());

async function getPage({ cursor }) {
  const pageNumber = cursor?.pageNumber ?? 1;
  const item = {
    kind: 'disclosure',
    sourceId: String(pageNumber),
    title: 'Release',
    publishedAt: `2020-0${pageNumber}-01`,
  };
  return {
    items: [item],
    cursor: pageNumber < PAGE_COUNT ? { pageNumber: pageNumber + 1 } : null,
    pauseMs: 0,
  };
}

function runBackfill(fetchHistoryPage) {
  const request = { fromDay: '2020-01-01', signal: new AbortController().signal };
  return backfillFeed(server.runtime, { name: 'EGX', fetchHistoryPage }, request, {
    onProgress: noop,
    onRejection: noop,
  });
}

async function listSourceIds() {
  const items = await server.db
    .selectFrom('sourceItems')
    .select('sourceId')
    .distinct()
    .where('reading', 'is not', null)
    .orderBy('sourceId')
    .execute();
  return items.map(({ sourceId }) => sourceId);
}

test('an interrupted backfill continues at its next page', async () => {
  const failingSource = vi.fn().mockImplementationOnce(getPage).mockRejectedValue(new Error('interrupted'));
  await expect(runBackfill(failingSource)).rejects.toThrow('interrupted');
  expect(await runBackfill(getPage)).toMatchObject({ addedCount: 2, knownCount: 0 });
  expect(await listSourceIds()).toEqual(['1', '2', '3']);
});

test('a failed request is repeated with its failure count', async () => {
  const source = vi.fn(getPage).mockRejectedValueOnce(new SourceError('HTTP 503'));
  await runBackfill(source);
  expect(source.mock.calls.map(([request]) => request.failureCount)).toEqual([0, 1, 0, 0]);
});

test('the command reads the configured exchange, and leaves the newest filings to the polls', async () => {
  const exchange = await startExchangeServer();
  onTestFinished(exchange.stop);
  const createRowOfAge = (code, ageDays) =>
    createFilingRow(code, { dateStamp: `${addDays(getMarketDay(new Date()), -ageDays)}T23:59:00` });
  exchange.filings = [createRowOfAge(1, 20), createRowOfAge(2, 5), createRowOfAge(3, 1)];
  const sourcesFile = temporaryDirectory.writeFile(
    'sources.yaml',
    JSON.stringify({
      publishers: { egx: { ar: 'البورصة', en: 'Exchange' } },
      sources: [
        { name: 'filings', type: 'egx-filings', publisher: 'egx', official: true, url: exchange.url },
      ],
    }),
  );
  const result = await runAdmin(['backfill', '--from', addDays(getMarketDay(new Date()), -10)], {
    DATABASE_URL: server.runtime.config.databaseUrl,
    SOURCES_FILE: sourcesFile,
  });
  expect(result).toMatchObject({ exitCode: 0 });
  expect(await listSourceIds()).toEqual(['2']);
});
