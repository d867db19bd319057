import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Option, type Command } from 'commander';
import { countBy } from 'es-toolkit';
import { DATE_ORDERS } from '../platform/csv/cells';
import { CsvInputError } from '../platform/csv/errors';
import { describeError } from '../platform/errors';
import { AdminError, runWithDatabase, type AdminContext } from './context';
import { calendarEntryImporter } from './imports/calendar-entries';
import { campaignImporter } from './imports/campaigns';
import { companyImporter } from './imports/companies';
import { holidayImporter } from './imports/holidays';
import { importRows, type Importer, type ImportOptions } from './imports/import-rows';

const MAX_FILE_BYTES = 2_000_000;

export function addImportCommands(program: Command, context: AdminContext): void {
  addImportCommand(program.command('import-companies'), 'companies', companyImporter, context);
  addImportCommand(program.command('import-calendar'), 'calendar entries', calendarEntryImporter, context);
  addImportCommand(program.command('import-holidays'), 'exchange holidays', holidayImporter, context);
  addImportCommand(program.command('import-campaigns'), 'ad campaigns', campaignImporter, context);
}

function addImportCommand<Row>(
  command: Command,
  subject: string,
  importer: Importer<Row>,
  context: AdminContext,
): void {
  const headers = Object.values<{ header: string; isRequired?: boolean }>(importer.columns).map(
    ({ header, isRequired }) => (isRequired ? `${header} (required)` : header),
  );
  command
    .description(`add or update ${subject} from a CSV file`)
    .argument('<file>')
    .addOption(new Option('--date-order <order>', 'how to read 03/04/2027').choices(DATE_ORDERS))
    .option('--ignore-unknown-columns', 'skip the columns that are not listed below')
    .option('--dry-run', 'print each row as it was read, and store nothing')
    .addHelpText('after', `\nColumns: ${headers.join(', ')}`)
    .action((filePath: string, options: ImportOptions) => importFile(context, importer, filePath, options));
}

async function importFile<Row>(
  context: AdminContext,
  importer: Importer<Row>,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  // npm runs a script in the project's root, and passes the caller's directory in INIT_CWD.
  const content = await readImportFile(path.resolve(context.environment.INIT_CWD ?? '', filePath));
  const rows = await runWithDatabase(context, (db) =>
    importRows(db, importer, content, { ...options, now: context.now() }),
  ).catch((error: unknown) => {
    throw error instanceof CsvInputError ? new AdminError(`${error.message}\nNothing was imported.`) : error;
  });

  if (options.dryRun)
    for (const { outcome, row } of rows) context.output.log(JSON.stringify({ outcome, ...row }));
  const { added = 0, updated = 0, unchanged = 0 } = countBy(rows, ({ outcome }) => outcome);
  const summary = `${added} added, ${updated} updated, ${unchanged} unchanged.`;
  context.output.log(options.dryRun ? `Dry run, nothing stored: ${summary}` : summary);
}

async function readImportFile(filePath: string): Promise<Buffer> {
  // `end` is inclusive, so a longer file yields one byte more than the limit.
  const content = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES })).catch(
    (error: unknown) => {
      throw new AdminError(`Cannot read the file: ${describeError(error)}`);
    },
  );
  if (content.length > MAX_FILE_BYTES)
    throw new AdminError(`The file is larger than ${MAX_FILE_BYTES} bytes`);
  return content;
}
