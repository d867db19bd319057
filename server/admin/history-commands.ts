import path from 'node:path';
import { getMarketDay } from '@egx/rules/market-time';
import { Option, type Command } from 'commander';
import { backfillFeed, isHistoryFeed } from '../pipeline/history/backfill';
import { ArchiveError } from '../pipeline/history/errors';
import { importArchive, type ArchiveOptions } from '../pipeline/history/import-archive';
import { DATE_ORDERS } from '../platform/csv/cells';
import { SourceError } from '../sources/errors';
import { loadFeeds } from '../sources/feeds';
import { AdminError, runWithPipeline, type AdminContext } from './context';
import { parseEndTime, parseStartTime } from './period-options';
import { createImportListener, describeProgress } from './progress';

export function addHistoryCommands(program: Command, context: AdminContext): void {
  program
    .command('import-archive')
    .description('import past filings and closes from a directory, without alerts')
    .argument('<directory>', 'holds filings/YEAR.jsonl.gz, and optionally closes.csv.gz')
    .option('--from <date>', 'skip what is older', parseStartTime)
    .option('--until <datetime>', 'skip what is newer', parseEndTime)
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2025 in the closes').choices(DATE_ORDERS),
    )
    .action((directory: string, options: ArchiveOptions) => runArchiveImport(context, directory, options));
  program
    .command('backfill')
    .description('import past filings from the exchange in SOURCES_FILE, slowly and without alerts')
    .requiredOption('--from <date>', 'the first day', parseStartTime)
    .action(({ from }: { from: Date }) => runBackfill(context, from));
}

async function runArchiveImport(
  context: AdminContext,
  directory: string,
  options: ArchiveOptions,
): Promise<void> {
  // npm runs a script in the project's root, and passes the caller's directory in INIT_CWD.
  const absoluteDirectory = path.resolve(context.environment.INIT_CWD ?? '', directory);
  const feeds = context.environment.SOURCES_FILE ? loadFeeds(context.environment) : [];
  const publisher = feeds.find(({ hasFilings }) => hasFilings)?.publisher?.id;
  const result = await runWithPipeline(context, (runtime) =>
    importArchive(
      runtime,
      absoluteDirectory,
      { ...options, publisher },
      createImportListener(context.output),
    ),
  ).catch((error: unknown) => {
    throw error instanceof ArchiveError ? new AdminError(error.message) : error;
  });
  context.output.log(`${describeProgress(result)}; ${result.closeCount} closes.`);
}

async function runBackfill(context: AdminContext, from: Date): Promise<void> {
  const feeds = loadFeeds(context.environment).filter(isHistoryFeed);
  if (feeds.length === 0) throw new AdminError('SOURCES_FILE has no source of type egx-filings');
  // The command is stopped by ending its process, which loses nothing.
  const request = { fromDay: getMarketDay(from), signal: new AbortController().signal };
  const failures: string[] = [];
  for (const feed of feeds) {
    try {
      const result = await runWithPipeline(context, (runtime) =>
        backfillFeed(runtime, feed, request, createImportListener(context.output)),
      );
      context.output.log(`${feed.name}: ${describeProgress(result)}.`);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      failures.push(`${feed.name}: ${error.message}`);
    }
  }
  if (failures.length > 0)
    throw new AdminError(`${failures.join('\n')}\nRun the same command again to continue.`);
}
