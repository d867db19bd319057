import { readFile, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import { pick } from 'es-toolkit';
import { MAX_FILE_BYTES, MAX_SCANNED_PAGES_PER_DOCUMENT } from '../documents/limits';
import { loadBundledCompanies } from '../market/bundled-companies';
import { normalizeSymbol } from '../model/company';
import { enqueuePastDocumentJobs } from '../pipeline/documents/queue';
import { describeError } from '../platform/errors';
import { createDocumentReader } from '../reading/documents/worker-pool';
import { listIssuerNames } from '../reading/filings/other-companies';
import { loadFeeds } from '../sources/feeds';
import { AdminError, runWithPipeline, type AdminContext } from './context';
import { parseEndTime, parseStartTime } from './period-options';

interface ReadOptions {
  symbol?: string;
  date?: Date;
}

export function addDocumentCommands(program: Command, context: AdminContext): void {
  program
    .command('read-document')
    .description('print, without a database, the passages and actions that a PDF would be published with')
    .argument('<file>', 'a PDF file')
    .option(
      '--symbol <symbol>',
      "the company that filed it, to tell its actions from others'",
      normalizeSymbol,
    )
    .option('--date <date>', 'the day of its publication (default: today)', parseStartTime)
    .action((filePath: string, options: ReadOptions) => printDocumentReading(context, filePath, options));
  program
    .command('fetch-documents')
    .description('have the running servers read the attachments of stored filings, and retry failed ones')
    .requiredOption('--from <time>', 'the first day', parseStartTime)
    .option('--until <time>', 'the last day (default: now)', parseEndTime)
    .action(({ from, until = context.now() }: { from: Date; until?: Date }) =>
      enqueueDocuments(context, from, until),
    );
}

async function printDocumentReading(
  { output, now }: AdminContext,
  filePath: string,
  { symbol, date = now() }: ReadOptions,
): Promise<void> {
  const reader = createDocumentReader(1);
  try {
    if ((await stat(filePath)).size > MAX_FILE_BYTES)
      throw new Error(`The file exceeds ${MAX_FILE_BYTES} bytes`);
    const { passages, findings } = await reader.readDocument(await readFile(filePath), {
      publishedAt: date,
      titles: [],
      filingText: '',
      issuerNames: listIssuerNames(loadBundledCompanies().filter((company) => company.symbol === symbol)),
      maxScannedPages: MAX_SCANNED_PAGES_PER_DOCUMENT,
    });
    const quotes = passages.map((passage) => pick(passage, ['page', 'lang', 'text']));
    output.log(
      JSON.stringify({ symbol, passages: quotes, ...pick(findings, ['actions', 'hasUnconfirmedFigure']) }),
    );
  } catch (error) {
    throw new AdminError(`Cannot read ${filePath}: ${describeError(error)}`);
  } finally {
    await reader.stop();
  }
}

async function enqueueDocuments(context: AdminContext, from: Date, until: Date): Promise<void> {
  const feeds = loadFeeds(context.environment);
  if (!feeds.some((feed) => feed.fetchDocument))
    throw new AdminError('No source in SOURCES_FILE has a documentsOrigin.');
  const count = await runWithPipeline(context, (runtime) =>
    enqueuePastDocumentJobs({ ...runtime, feeds }, from, until),
  );
  context.output.log(`${count} filings enqueued.`);
}
