import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { loadArchiveMarket } from '../../dev/stand-ins/archive-market';
import { startDevServer } from '../../dev/stand-ins/dev-server';
import { createDatabaseName, dropDatabase } from '../../dev/tooling/databases';
import { writeArchive } from '../support/archive';
import { createFilingRow } from '../support/exchange-server';
import { createTemporaryDirectory } from '../support/temporary-directory';

const UNTIL = new Date('2025-11-13T14:29:59+02:00');
const directory = writeArchive(createTemporaryDirectory().path, {
  rows: ['2025-11-12T10:00:00', '2025-11-13T14:30:00', '2025-11-16T10:00:00'].map((dateStamp, index) =>
    createFilingRow(index + 1, { dateStamp }),
  ),
  closes: ['11', '12', '13', '16'].map((day) => `2025-11-${day},COMI.CA,${day},100`),
});

let templateName;
beforeAll(async () => {
  vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();
  ({ templateName } = await loadMarket());
});
afterAll(() => dropDatabase(templateName));

function loadMarket() {
  return loadArchiveMarket(directory, { until: UNTIL }, new AbortController().signal);
}

test('a second run reuses the import', async () => {
  const log = vi.spyOn(console, 'log');
  expect(await loadMarket()).toMatchObject({ templateName });
  expect(log).not.toHaveBeenCalled();
});

test('filings and closes after --until arrive live, when the clock reaches them', async () => {
  const databaseName = createDatabaseName('test');
  onTestFinished(() => dropDatabase(databaseName));
  const server = await startDevServer({ databaseName, market: await loadMarket(), settings: { PORT: '0' } });
  onTestFinished(server.stop);
  const { db } = server.runtime;

  await expect
    .poll(() =>
      db
        .selectFrom('sourceItems')
        .select(['sourceId', 'isBackfill'])
        .distinct()
        .orderBy('sourceId')
        .execute(),
    )
    .toEqual([
      { sourceId: '1', isBackfill: true },
      { sourceId: '2', isBackfill: false },
    ]);
  expect(await db.selectFrom('quotes').select('last').orderBy('asOf').execute()).toEqual([
    { last: 12 },
    { last: 13 },
  ]);
});
