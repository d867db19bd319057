import { MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { mapKeys } from 'es-toolkit';
import { object, string } from 'yup';
import type { FeedBatch, FeedRequest, MarketFeed } from '../model/market-feed';
import { parseSettings, type Environment } from '../platform/environment';
import { fetchFilings } from './egx/filings';
import { fetchQuotes } from './egx/quotes';
import type { Endpoint } from './http';
import { fetchArticles } from './rss/articles';
import { readSourcesFile, type Source, type SourceType } from './sources-file';

const DEFAULT_TIMEOUT_SECONDS = 15;
const TYPE_DEFAULTS: Record<SourceType, { pollSeconds: number; maxSilenceMinutes: number }> = {
  'egx-filings': { pollSeconds: 3, maxSilenceMinutes: 90 },
  'egx-quotes': { pollSeconds: 60, maxSilenceMinutes: 30 },
  rss: { pollSeconds: 60, maxSilenceMinutes: 300 },
};

const settingsSchema = object({ SOURCES_FILE: string().required() });

/** Returns a feed for each source in `SOURCES_FILE`. It sends no request. */
export function loadFeeds(environment: Environment): MarketFeed[] {
  return readSourcesFile(parseSettings(settingsSchema, environment).SOURCES_FILE).map(createFeed);
}

export function createFeed(source: Source): MarketFeed {
  const defaults = TYPE_DEFAULTS[source.type];
  return {
    name: source.name,
    publisher: source.publisher,
    hasFilings: source.type === 'egx-filings',
    hasQuotes: source.type === 'egx-quotes',
    pollIntervalMs: (source.pollSeconds ?? defaults.pollSeconds) * SECOND_MS,
    maxSilenceMs: (source.maxSilenceMinutes ?? defaults.maxSilenceMinutes) * MINUTE_MS,
    fetchBatch: (request) => fetchSourceBatch(source, request),
  };
}

function fetchSourceBatch(source: Source, request: FeedRequest): Promise<FeedBatch> {
  const publisher = source.publisher.id;
  const endpoint: Endpoint = {
    url: source.url,
    // In lowercase, so that they replace an adapter's default headers instead of being appended to them.
    headers: mapKeys(source.headers ?? {}, (_value, name) => name.toLowerCase()),
    timeoutMs: Math.round((source.timeoutSeconds ?? DEFAULT_TIMEOUT_SECONDS) * SECOND_MS),
  };
  switch (source.type) {
    case 'egx-filings':
      return fetchFilings(endpoint, publisher, request);
    case 'egx-quotes':
      return fetchQuotes(endpoint, request);
    case 'rss':
      return fetchArticles(endpoint, { kind: source.official ? 'disclosure' : 'news', publisher }, request);
  }
}
