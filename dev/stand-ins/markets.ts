import { stat } from 'node:fs/promises';
import { SECOND_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import type { CampaignInput } from '@egx/server/ads/campaign-schema';
import type { NewCompany } from '@egx/server/market/companies';
import type { FeedBatch, MarketFeed } from '@egx/server/model/market-feed';
import { computeDigest } from '@egx/server/platform/digest';
import { maxBy } from 'es-toolkit';
import { createSampleCampaign } from '../sample-market/campaign';
import { createSampleFeed } from '../sample-market/feed';
import { INVENTED_ISSUERS } from '../sample-market/issuers';
import { CommandError } from '../tooling/errors';
import { FEED_NAME, readFeedFile, type FeedLine } from './feed-file';

/** The data and the clock of a development server. */
export interface DevMarket {
  /** Stored news and quotes are deleted when this differs from the previous run's value. */
  version: string;
  /** When set, every run starts from a new copy of this database. */
  templateName?: string;
  /** Companies to add to the bundled list. */
  companies: NewCompany[];
  campaign?: CampaignInput;
  now: () => Date;
  /** `createdAt` is the market's time at the first run of this version. */
  createFeed: (createdAt: Date) => MarketFeed;
}

export function createSampleMarket(now = (): Date => new Date(), documentsOrigin?: string): DevMarket {
  return {
    version: getMarketDay(now()),
    companies: INVENTED_ISSUERS.map((issuer) => ({ ...issuer, id: issuer.isin })),
    campaign: createSampleCampaign(getMarketDay(now())),
    now,
    createFeed: (createdAt) => createSampleFeed(createdAt, now, documentsOrigin),
  };
}

/** Serves a JSON Lines file, with a clock that starts at its latest record. */
export async function loadFileMarket(filePath: string): Promise<DevMarket> {
  const lines = await readFeedFile(filePath);
  const latestLine = maxBy(
    lines.filter((line) => line.type !== 'invalid'),
    (line) => line.time.getTime(),
  );
  if (!latestLine)
    throw new CommandError(`${filePath} has no valid record. See docs/development.md for the format.`);
  const clockOffsetMs = latestLine.time.getTime() - Date.now();
  const feed = await createFileFeed(filePath, lines);
  return {
    version: computeDigest(JSON.stringify(createBatch(lines))),
    companies: [],
    now: () => new Date(Date.now() + clockOffsetMs),
    createFeed: () => feed,
  };
}

/** Returns `initialLines` at the first poll, and the whole file again after each change to it. */
async function createFileFeed(filePath: string, initialLines: FeedLine[]): Promise<MarketFeed> {
  let pendingLines = initialLines;
  let lastModifiedMs = (await stat(filePath)).mtimeMs;
  return {
    name: FEED_NAME,
    pollIntervalMs: SECOND_MS,
    hasFilings: true,
    async fetchBatch() {
      const { mtimeMs } = await stat(filePath);
      const lines = mtimeMs === lastModifiedMs ? pendingLines : await readFeedFile(filePath);
      lastModifiedMs = mtimeMs;
      pendingLines = [];
      return createBatch(lines);
    },
  };
}

function createBatch(lines: FeedLine[]): FeedBatch {
  return {
    items: lines.filter(({ type }) => type === 'item').map(({ record }) => record),
    quotes: lines.filter(({ type }) => type === 'quote').map(({ record }) => record),
  };
}
