import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseStartTime } from '@egx/server/admin/period-options';
import { MAX_SCANNED_PAGES_PER_DOCUMENT } from '@egx/server/documents/limits';
import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { normalizeSymbol } from '@egx/server/model/company';
import { createDocumentReader } from '@egx/server/reading/documents/worker-pool';
import { listIssuerNames } from '@egx/server/reading/filings/other-companies';
import { Command } from 'commander';
import { runCommand } from '../tooling/command';
import { CommandError } from '../tooling/errors';
import { resolveArgumentPath, resolveProjectPath } from '../tooling/paths';

const MIN_SHARES = { 'facts right': 1, 'facts found': 0.85, 'main news quoted': 0.9 };

const command = new Command('npm run score:documents --')
  .description('Reads labelled PDFs as read-document does, and fails if a measure is below its target.')
  .option(
    '--directory <path>',
    'the PDFs and their labels.jsonl',
    resolveArgumentPath,
    resolveProjectPath('../shared/documents'),
  )
  .option('--workers <count>', 'worker processes', Number, 2)
  .parse();
const { directory, workers } = command.opts<{ directory: string; workers: number }>();

await runCommand(async ({ addCleanup }) => {
  const labelsPath = path.join(directory, 'labels.jsonl');
  const reader = createDocumentReader(workers);
  addCleanup(() => reader.stop());
  const outputLines = await Promise.all(
    (await readFile(labelsPath, 'utf8'))
      .trim()
      .split('\n')
      .map(async (line) => {
        const { file, symbol, date } = JSON.parse(line) as { file: string; symbol: string; date: string };
        const issuers = loadBundledCompanies().filter(
          (company) => company.symbol === normalizeSymbol(symbol),
        );
        const context = {
          publishedAt: parseStartTime(date),
          titles: [],
          filingText: '',
          issuerNames: listIssuerNames(issuers),
          maxScannedPages: MAX_SCANNED_PAGES_PER_DOCUMENT,
        };
        const { passages, findings } = await reader.readDocument(
          await readFile(path.join(directory, file)),
          context,
        );
        return JSON.stringify({
          file,
          actions: findings.actions,
          passages: passages.map(({ lang, text }) => ({ lang, text })),
        });
      }),
  );

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'documents-'));
  addCleanup(() => rm(outputDirectory, { recursive: true }));
  const outputPath = path.join(outputDirectory, 'output.jsonl');
  await writeFile(outputPath, outputLines.join('\n'));
  const scorerArguments = [
    resolveProjectPath('../shared/archive/score-actions.mjs'),
    '--json',
    '--misses',
    labelsPath,
    outputPath,
  ];
  const scores = JSON.parse(execFileSync(process.execPath, scorerArguments, { encoding: 'utf8' })) as Record<
    string,
    { right: number; of: number }
  >;

  const missedMeasures = Object.entries(MIN_SHARES).flatMap(([measure, minShare]) => {
    const { right = 0, of = 0 } = scores[measure] ?? {};
    console.log(`${measure}: ${right}/${of} (target ${100 * minShare}%)`);
    return right / of >= minShare ? [] : measure;
  });
  if (missedMeasures.length > 0) throw new CommandError(`Below the target: ${missedMeasures.join(', ')}`);
});
