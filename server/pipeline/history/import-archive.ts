import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import { pMapIterable } from 'p-map';
import { recordAdjustedCloses } from '../../history/adjusted-prices';
import { storeIndexQuotes } from '../../market/indices';
import { storeQuotes } from '../../market/quotes';
import type { CellOptions } from '../../platform/csv/cells';
import type { PipelineRuntime } from '../../runtime';
import { scoreQueue } from '../pipeline';
import { runWithWorkers } from '../workers/pool';
import { readCloses, readIndexCloses, type Close } from './archive-closes';
import { listArchiveFiles, readLineBatches } from './archive-files';
import { ARCHIVE_FEED_NAME, EXCHANGE_PUBLISHER, isOutsidePeriod, type Period } from './archive-lines';
import { createHistoryImport, type ImportListener, type ImportProgress } from './import-history';

export interface ArchiveOptions extends Period, CellOptions {
  /** The publisher id of the configured exchange source, so that its filings and the archive's are the same items. */
  publisher?: string;
}

/** Imports the filings and closes in `directory`, up to now at the latest. @throws ArchiveError */
export async function importArchive(
  runtime: PipelineRuntime,
  directory: string,
  { from, until, publisher = EXCHANGE_PUBLISHER, ...cellOptions }: ArchiveOptions,
  listener: ImportListener,
): Promise<ImportProgress & { closeCount: number }> {
  const period = { from, until: until && until < runtime.now() ? until : runtime.now() };
  const { filingPaths, closesPath, indexClosesPath } = await listArchiveFiles(directory, period);
  const history = createHistoryImport(runtime, ARCHIVE_FEED_NAME, listener);

  if (indexClosesPath) {
    const { quotes, rejections } = await readIndexCloses(indexClosesPath, cellOptions);
    await history.rejectRows(rejections);
    // `from` does not apply: two rows a day cost little, and give the charts their years.
    await storeIndexQuotes(
      runtime.db,
      quotes.filter(({ asOf }) => asOf <= period.until),
    );
  }

  return runWithWorkers(async (workers) => {
    // Closes come first, since a dividend is scored by its yield.
    const closesFile = closesPath
      ? await readCloses(closesPath, cellOptions)
      : { closes: [], rejections: [] };
    await history.rejectRows(closesFile.rejections);
    const closes = closesFile.closes.filter(({ asOf }) => !isOutsidePeriod(asOf, period));
    const deferredCloses = await storeKnownCloses(runtime, closes);

    const batches = pMapIterable(
      readLineBatches(filingPaths),
      (lines) => workers.parseArchiveLines({ ...lines, publisher, period }),
      { concurrency: workers.threadCount },
    );
    await history.importBatches(batches, workers);

    // The filings have registered the delisted companies.
    const unknownCloses = await storeKnownCloses(runtime, deferredCloses);
    await rescorePricedEvents(runtime, await recordAdjustedCloses(runtime));
    await history.rejectRows(
      Object.entries(countBy(unknownCloses, ({ symbol }) => symbol)).map(([symbol, closeCount]) => ({
        location: `closes of ${symbol}`,
        reason: `no company has this symbol (${closeCount} rows)`,
      })),
    );
    return { ...history.progress, closeCount: closes.length - unknownCloses.length };
  });
}

/** Returns the closes whose symbol no company has. */
async function storeKnownCloses(runtime: PipelineRuntime, closes: Close[]): Promise<Close[]> {
  const directory = runtime.companies.getDirectory();
  const quotes = closes.flatMap(({ symbol, ...close }) => {
    const company = directory.findBySymbol(symbol);
    return company ? { ...close, companyId: company.id, currency: company.currency } : [];
  });
  await rescorePricedEvents(runtime, await storeQuotes(runtime.db, quotes));
  return closes.filter(({ symbol }) => !directory.findBySymbol(symbol));
}

/** Rescores the stored events that state a yield or a premium. */
async function rescorePricedEvents({ db, jobs }: PipelineRuntime, companyIds: string[]): Promise<void> {
  if (companyIds.length === 0) return;
  const { rows } = await sql<{ eventId: string }>`
    select events.id as event_id from feed_entries join events on events.id = event_id
    where company_ids && ${companyIds}::text[] and superseded_by is null
      and reading ->> 'topic' in ('dividend', 'capital', 'deal')
  `.execute(db);
  await jobs.enqueueJobs(
    db,
    scoreQueue,
    rows.map(({ eventId }) => ({ eventId, isSilent: true })),
  );
}
