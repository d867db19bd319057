import { Argument, InvalidArgumentError, type Command } from 'commander';
import { checkSource, type SourceCheckRequest } from '../sources/check-source';
import { loadFeeds } from '../sources/feeds';
import { listSourceStatuses, type SourceStatus } from '../sources/status';
import { AdminError, runWithDatabase, type AdminContext } from './context';

type HeaderValues = Record<string, string>;

export function addSourceCommands(program: Command, context: AdminContext): void {
  program
    .command('source-status')
    .description('print the health of each source in SOURCES_FILE; fails if one is unhealthy')
    .action(() => printSourceStatuses(context));
  program
    .command('check-source')
    .description('poll a source once, without a database, and print its records as JSON lines')
    .addArgument(new Argument('<protocol>', 'the kind of source').choices(['rss', 'egx']))
    .argument('<url>', "the feed's URL, or the base URL of the exchange's API")
    .option('--header <name:value>', 'a request header for the exchange (repeatable)', collectHeader)
    .action((protocol: SourceCheckRequest['protocol'], url: string, { header }: { header?: HeaderValues }) =>
      printSourceCheck(context, { protocol, url, headers: header, now: context.now() }),
    );
}

async function printSourceStatuses(context: AdminContext): Promise<void> {
  const feeds = loadFeeds(context.environment);
  const statuses = await runWithDatabase(context, (db) => listSourceStatuses(db, feeds, context.now()));
  for (const { name } of feeds) {
    const status = statuses.find((candidate) => candidate.name === name);
    context.output.log(`${name}: ${status ? describeStatus(status) : 'not polled by any server yet'}`);
  }
  const unhealthyCount = feeds.length - statuses.filter(({ health }) => health === 'healthy').length;
  if (unhealthyCount > 0) throw new AdminError(`Unhealthy sources: ${unhealthyCount} of ${feeds.length}`);
}

function describeStatus({ health, lastSuccessAt, lastRecordAt, lastError }: SourceStatus): string {
  return [
    lastError ? `${health} (last error: ${lastError})` : health,
    `last success ${lastSuccessAt?.toISOString() ?? 'never'}`,
    `last record ${lastRecordAt?.toISOString() ?? 'never'}`,
  ].join(', ');
}

async function printSourceCheck({ output }: AdminContext, request: SourceCheckRequest): Promise<void> {
  const { records, rejections, errors } = await checkSource(request);
  for (const record of records) output.log(JSON.stringify(record));
  for (const rejection of rejections) output.error(`Rejected record: ${rejection}`);
  if (errors.length > 0) throw new AdminError(`The source is unhealthy: ${errors.join('; ')}`);
}

function collectHeader(text: string, headers: HeaderValues = {}): HeaderValues {
  const [, name, value] = /^([\w-]+):(.+)$/.exec(text) ?? [];
  if (!name || !value) throw new InvalidArgumentError('Expected name:value.');
  return { ...headers, [name]: value.trim() };
}
