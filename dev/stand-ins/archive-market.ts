import { SECOND_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import { getRegularCloseTime } from '@egx/rules/trading-calendar';
import type { FeedBatch, MarketFeed } from '@egx/server/model/market-feed';
import type { SourceItem } from '@egx/server/model/source-item';
import { readCloses, readIndexCloses } from '@egx/server/pipeline/history/archive-closes';
import { listArchiveFiles, readLineBatches } from '@egx/server/pipeline/history/archive-files';
import {
  ARCHIVE_FEED_NAME,
  EXCHANGE_PUBLISHER,
  parseArchiveLines,
  type Period,
} from '@egx/server/pipeline/history/archive-lines';
import { maxBy, once, partition } from 'es-toolkit';
import { createSampleCampaign } from '../sample-market/campaign';
import { CommandError } from '../tooling/errors';
import { prepareArchiveDatabase } from './archive-database';
import type { DevMarket } from './markets';

export interface ArchiveMarketOptions extends Period {
  /** Imports the archive again. */
  reset?: boolean;
}

/** Starts from the archive as imported up to `until`. The clock runs on from there, and later rows arrive live. */
export async function loadArchiveMarket(
  directory: string,
  options: ArchiveMarketOptions,
  signal: AbortSignal,
): Promise<DevMarket> {
  const until = options.until ?? (await findLastFilingTime(directory));
  if (options.from && options.from > until)
    throw new CommandError(`--from is later than the market's start, ${until.toISOString()}.`);
  const templateName = await prepareArchiveDatabase(directory, { ...options, until }, signal);
  // The clock stands still until the server starts.
  let startedAtMs: number | undefined;
  return {
    version: templateName,
    templateName,
    companies: [],
    campaign: createSampleCampaign(getMarketDay(until)),
    now: () => new Date(until.getTime() + (startedAtMs === undefined ? 0 : Date.now() - startedAtMs)),
    createFeed() {
      startedAtMs = Date.now();
      return createArchiveFeed(directory, until);
    },
  };
}

/** Returns the filings and closes after `startTime`, each when the clock reaches it. */
function createArchiveFeed(directory: string, startTime: Date): MarketFeed {
  const period = { from: new Date(startTime.getTime() + 1) };
  const loadSource = once(async () => {
    const { filingPaths, ...closePaths } = await listArchiveFiles(directory, period);
    return { itemBatches: readItemBatches(filingPaths, period), ...closePaths };
  });
  let bufferedItems: SourceItem[] = [];
  let previousPollTime: Date | undefined;

  async function takeDueItems(now: Date): Promise<SourceItem[]> {
    const { itemBatches } = await loadSource();
    while (bufferedItems.every(({ publishedAt }) => publishedAt <= now)) {
      const batch = await itemBatches.next();
      if (batch.done) break;
      bufferedItems.push(...batch.value);
    }
    const [dueItems, laterItems] = partition(bufferedItems, ({ publishedAt }) => publishedAt <= now);
    bufferedItems = laterItems;
    return dueItems;
  }

  async function listDueCloses(after: Date, now: Date): Promise<Pick<FeedBatch, 'quotes' | 'indexQuotes'>> {
    const { closesPath, indexClosesPath } = await loadSource();
    const closeTime = getRegularCloseTime(getMarketDay(now));
    if (closeTime <= after || closeTime > now) return { quotes: [] };
    const selectDueRecords = (closes: { asOf: Date }[]): object[] =>
      closes
        .filter(({ asOf }) => asOf > after && asOf <= now)
        .map((close) => ({ ...close, asOf: close.asOf.toISOString() }));
    return {
      quotes: closesPath ? selectDueRecords((await readCloses(closesPath)).closes) : [],
      indexQuotes: indexClosesPath ? selectDueRecords((await readIndexCloses(indexClosesPath)).quotes) : [],
    };
  }

  return {
    name: ARCHIVE_FEED_NAME,
    pollIntervalMs: SECOND_MS,
    hasFilings: true,
    async fetchBatch({ now }) {
      const after = previousPollTime;
      previousPollTime = after ? now : startTime;
      // An empty first import, so that every later filing can alert.
      if (!after) return { items: [], quotes: [] };
      const items = await takeDueItems(now);
      return {
        items: items.map((item) => ({ ...item, publishedAt: item.publishedAt.toISOString() })),
        ...(await listDueCloses(after, now)),
      };
    },
  };
}

async function* readItemBatches(filePaths: string[], period: Period): AsyncGenerator<SourceItem[]> {
  for await (const lines of readLineBatches(filePaths))
    yield parseArchiveLines({ ...lines, publisher: EXCHANGE_PUBLISHER, period }).items;
}

async function findLastFilingTime(directory: string): Promise<Date> {
  const { filingPaths } = await listArchiveFiles(directory, {});
  const lineBatches = [];
  for await (const lines of readLineBatches(filingPaths.slice(-1))) lineBatches.push(lines);
  for (const lines of lineBatches.reverse()) {
    const { items } = parseArchiveLines({ ...lines, publisher: EXCHANGE_PUBLISHER, period: {} });
    const lastItem = maxBy(items, ({ publishedAt }) => publishedAt.getTime());
    if (lastItem) return lastItem.publishedAt;
  }
  throw new CommandError(`${filingPaths.at(-1)} has no valid filing. See docs/admin.md for the format.`);
}
