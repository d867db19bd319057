import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { mapKeys } from 'es-toolkit';
import { object, string } from 'yup';
import type { MarketFeed } from '../model/market-feed';
import { parseSettings, type Environment } from '../platform/environment';
import { createDocumentFetcher } from './document-fetcher';
import { PUBLIC_SITE_URL } from './egx/filing-records';
import { fetchFilingHistoryPage, fetchFilings } from './egx/filings';
import { fetchIndexHistory, fetchIndices } from './egx/indices';
import { fetchQuotes } from './egx/quotes';
import type { Endpoint } from './http';
import { fetchArticles } from './rss/articles';
import { readSourcesFile, type Source, type SourceType } from './sources-file';

type SourceDefaults = Record<'pollSeconds' | 'timeoutSeconds' | 'maxSilenceMinutes', number>;

const TYPE_DEFAULTS: Record<SourceType, SourceDefaults> = {
  'egx-filings': { pollSeconds: 3, timeoutSeconds: 90, maxSilenceMinutes: 90 },
  'egx-quotes': { pollSeconds: 60, timeoutSeconds: 90, maxSilenceMinutes: 30 },
  rss: { pollSeconds: 60, timeoutSeconds: 15, maxSilenceMinutes: 300 },
};
const CLOSED_EXCHANGE_SLOWDOWN_FACTOR = 10;
const MAX_SLOWED_POLL_SECONDS = 600;
/** The history only fills the sessions that an outage missed. */
const INDEX_HISTORY_INTERVAL_MS = 12 * HOUR_MS;

const settingsSchema = object({ SOURCES_FILE: string().required() });

/** Returns the feeds of the sources in `SOURCES_FILE`. It sends no request. */
export function loadFeeds(environment: Environment): MarketFeed[] {
  return readSourcesFile(parseSettings(settingsSchema, environment).SOURCES_FILE).flatMap(createFeeds);
}

/** The exchange's session list and its indices are feeds of their own, so that their failures delay nothing else. */
export function createFeeds(source: Source): MarketFeed[] {
  const feed = createFeed(source);
  if (source.type === 'egx-quotes') return [feed, ...createIndexFeeds(source, feed)];
  if (source.type !== 'egx-filings') return [feed];
  const sessionFeed: MarketFeed = {
    ...feed,
    ...createNewsFetchers(source, { isSessionList: true }),
    name: `${source.name}/session`,
    hasFilings: false,
    maxSilenceMs: undefined,
  };
  return [feed, sessionFeed];
}

function createIndexFeeds(source: Source, quoteFeed: MarketFeed): MarketFeed[] {
  const endpoint = createEndpoint(source);
  const feed = { ...quoteFeed, hasQuotes: false, maxSilenceMs: undefined };
  return [
    { ...feed, name: `${source.name}/indices`, fetchBatch: (request) => fetchIndices(endpoint, request) },
    {
      ...feed,
      name: `${source.name}/index-history`,
      pollIntervalMs: INDEX_HISTORY_INTERVAL_MS,
      closedPollIntervalMs: INDEX_HISTORY_INTERVAL_MS,
      fetchBatch: (request) => fetchIndexHistory(endpoint, request),
    },
  ];
}

export function createFeed(source: Source): MarketFeed {
  const defaults = TYPE_DEFAULTS[source.type];
  const pollSeconds = source.pollSeconds ?? defaults.pollSeconds;
  return {
    name: source.name,
    publisher: source.publisher,
    isOfficial: source.official,
    host: new URL(source.url).host,
    hasFilings: source.type === 'egx-filings',
    hasArticles: source.type === 'rss',
    hasQuotes: source.type === 'egx-quotes',
    pollIntervalMs: pollSeconds * SECOND_MS,
    closedPollIntervalMs:
      (source.closedPollSeconds ?? getClosedPollSeconds(source.type, pollSeconds)) * SECOND_MS,
    maxSilenceMs: (source.maxSilenceMinutes ?? defaults.maxSilenceMinutes) * MINUTE_MS,
    ...createFetchers(source),
    fetchDocument: source.documentsOrigin
      ? createDocumentFetcher(new URL(source.documentsOrigin).origin, PUBLIC_SITE_URL)
      : undefined,
  };
}

function getClosedPollSeconds(type: SourceType, pollSeconds: number): number {
  if (type === 'rss' || pollSeconds > MAX_SLOWED_POLL_SECONDS) return pollSeconds;
  return Math.min(pollSeconds * CLOSED_EXCHANGE_SLOWDOWN_FACTOR, MAX_SLOWED_POLL_SECONDS);
}

type Fetchers = Pick<MarketFeed, 'fetchBatch' | 'fetchHistoryPage'>;

function createFetchers(source: Source): Fetchers {
  const endpoint = createEndpoint(source);
  const attribution = {
    kind: source.official ? 'disclosure' : 'news',
    publisher: source.publisher.id,
  } as const;
  switch (source.type) {
    case 'egx-filings':
      return createNewsFetchers(source, { isSessionList: false });
    case 'egx-quotes':
      return { fetchBatch: (request) => fetchQuotes(endpoint, request) };
    case 'rss':
      return { fetchBatch: (request) => fetchArticles(endpoint, attribution, request) };
  }
}

function createNewsFetchers(source: Source, { isSessionList }: { isSessionList: boolean }): Fetchers {
  const list = { endpoint: createEndpoint(source), publisher: source.publisher.id, isSessionList };
  return {
    fetchBatch: (request) => fetchFilings(list, request),
    fetchHistoryPage: (request) => fetchFilingHistoryPage(list, request),
  };
}

function createEndpoint({ type, url, headers = {}, timeoutSeconds }: Source): Endpoint {
  return {
    url,
    // In lowercase, so that they replace an adapter's default headers instead of being appended to them.
    headers: mapKeys(headers, (_value, name) => name.toLowerCase()),
    timeoutMs: Math.round((timeoutSeconds ?? TYPE_DEFAULTS[type].timeoutSeconds) * SECOND_MS),
  };
}
