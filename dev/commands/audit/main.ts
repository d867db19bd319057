import { loadBundledCompanies } from '@egx/server/market/bundled-companies';
import { createCompanyDirectory } from '@egx/server/model/company';
import { listArchiveFiles, readLineBatches } from '@egx/server/pipeline/history/archive-files';
import {
  EXCHANGE_PUBLISHER,
  parseArchiveLines,
  type Period,
} from '@egx/server/pipeline/history/archive-lines';
import { readReport } from '@egx/server/reading/read-report';
import { parseTimestamp } from '@egx/server/sources/records';
import { Command, InvalidArgumentError } from 'commander';
import { groupBy, sortBy } from 'es-toolkit';
import { runCommand } from '../../tooling/command';
import { resolveArgumentPath, resolveProjectPath } from '../../tooling/paths';
import { auditReport, type ReportAudit } from './findings';

type Audit = ReportAudit & { code: string };

const EXAMPLE_COUNT = 3;

await new Command('npm run audit:archive --')
  .description('Reads an archive of filings and reports the faults that need no labels. It uses no database.')
  .argument(
    '[directory]',
    'the archive directory',
    resolveArgumentPath,
    resolveProjectPath('../shared/archive'),
  )
  .option('--from <year>', 'the first year', (year) => parseYearTime(year, '01-01T00:00:00'))
  .option('--until <year>', 'the last year', (year) => parseYearTime(year, '12-31T23:59:59'))
  .option('--all-codes', `list the code of every filing with a finding, and not the last ${EXAMPLE_COUNT}`)
  .action((directory: string, { allCodes = false, ...period }: Period & { allCodes?: boolean }) =>
    runCommand(async ({ signal }) => {
      const audits = await auditArchive(directory, period, signal);
      console.log([...formatForms(audits), '', ...formatFindings(audits, allCodes)].join('\n'));
    }),
  )
  .parseAsync();

function parseYearTime(year: string, dayAndTime: string): Date {
  if (!/^20\d\d$/.test(year)) throw new InvalidArgumentError('expected a year such as 2021');
  return parseTimestamp(`${year}-${dayAndTime}`);
}

async function auditArchive(archiveDirectory: string, period: Period, signal: AbortSignal): Promise<Audit[]> {
  const directory = createCompanyDirectory(loadBundledCompanies());
  const { filingPaths } = await listArchiveFiles(archiveDirectory, period);
  const audits: Audit[] = [];
  for await (const lines of readLineBatches(filingPaths)) {
    signal.throwIfAborted();
    const { items } = parseArchiveLines({ ...lines, publisher: EXCHANGE_PUBLISHER, period });
    for (const [code, versions] of Object.entries(groupBy(items, ({ sourceId }) => sourceId)))
      audits.push({ code, ...auditReport(versions, readReport(versions, directory)) });
  }
  return audits;
}

function formatForms(audits: Audit[]): string[] {
  const allForms = audits.flatMap(({ form }) => form ?? []);
  return Object.entries({ ...groupBy(allForms, ({ name }) => name), all: allForms }).map(([name, forms]) => {
    const wholeCount = forms.filter(({ isWhole }) => isWhole).length;
    const percent = ((100 * wholeCount) / Math.max(forms.length, 1)).toFixed(1);
    return `${name.padEnd(9)} ${percent.padStart(5)}% read whole  ${wholeCount}/${forms.length}`;
  });
}

function formatFindings(audits: Audit[], hasAllCodes: boolean): string[] {
  const occurrences = audits.flatMap(({ code, findings }) => findings.map((finding) => ({ code, finding })));
  return Object.entries(groupBy(sortBy(occurrences, ['finding']), ({ finding }) => finding)).map(
    ([finding, group]) => {
      const codes = group.slice(hasAllCodes ? 0 : -EXAMPLE_COUNT).map(({ code }) => code);
      return `${String(group.length).padStart(5)}  ${finding}  ${codes.join(' ')}`;
    },
  );
}
