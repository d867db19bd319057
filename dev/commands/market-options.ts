import { parseEndTime, parseStartTime } from '@egx/server/admin/period-options';
import { Option, type Command } from 'commander';
import { loadArchiveMarket, type ArchiveMarketOptions } from '../stand-ins/archive-market';
import { loadFileMarket, type DevMarket } from '../stand-ins/markets';
import { CommandError } from '../tooling/errors';
import { resolveArgumentPath } from '../tooling/paths';

export interface MarketOptions extends ArchiveMarketOptions {
  feed?: string;
  archive?: string;
}

export function addMarketOptions(command: Command): Command {
  return command
    .option('--feed <file>', 'serve a JSON Lines file instead of the sample market', resolveArgumentPath)
    .addOption(
      new Option('--archive <directory>', "serve the exchange's archive instead; it is imported once")
        .argParser(resolveArgumentPath)
        .conflicts('feed'),
    )
    .option('--from <date>', 'with --archive: the first day to import', parseStartTime)
    .option(
      '--until <datetime>',
      'with --archive: where the clock starts (default: the last filing)',
      parseEndTime,
    )
    .option('--reset', 'start from an empty database, and import an archive again');
}

/** Returns null when the options leave the sample market. */
export async function loadRequestedMarket(
  options: MarketOptions,
  signal: AbortSignal,
): Promise<DevMarket | null> {
  if (options.archive) return loadArchiveMarket(options.archive, options, signal);
  if (options.from || options.until) throw new CommandError('--from and --until need --archive.');
  return options.feed ? loadFileMarket(options.feed) : null;
}
