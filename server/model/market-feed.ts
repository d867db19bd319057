import type { Language, Localized } from '@egx/rules/language';
import type { IsoDate } from '@egx/rules/market-time';
import type { IndexQuote, MarketSummary } from './market-index';

export const ITEM_KINDS = ['disclosure', 'earnings', 'news'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** A file that a filing links to. */
export interface Attachment {
  name: string;
  /** Always http or https. */
  url: string;
  /** As the source states it. */
  sizeBytes?: number;
}

/** A filing or press item as a feed returns it. Every kind except `news` is official. */
export interface ItemRecord {
  kind: ItemKind;
  title: string;
  /** ISO 8601; a value without an offset is Cairo time. */
  publishedAt: string;
  /** True when the source gave no usable date and `publishedAt` is the time of the poll. */
  isUndated?: boolean;
  url?: string;
  symbol?: string;
  body?: string;
  attachments?: Attachment[];
  lang?: Language;
  /** Defaults to `MarketFeed.name`. */
  sourceName?: string;
  /** The publisher's own id. The translations of one filing share it. */
  sourceId?: string;
  /** Shared by the language editions of one outlet. Defaults to `sourceName` without a language subdomain. */
  publisher?: string;
}

export interface QuoteRecord {
  symbol: string;
  last: number;
  changePct: number;
  /** ISO 8601; a value without an offset is Cairo time. */
  asOf: string;
  /** Defaults to the currency that the company's share trades in. */
  currency?: string;
  /** In `currency`. */
  marketValue?: number;
  high?: number;
  low?: number;
  previousClose?: number;
  volume?: number;
  turnoverEgp?: number;
}

export type IndexRecord = Omit<IndexQuote, 'asOf'> & Pick<QuoteRecord, 'asOf'>;
export type SummaryRecord = Omit<MarketSummary, 'asOf'> & Pick<QuoteRecord, 'asOf'>;

/** A share line as the exchange lists it. */
export interface CompanyRecord {
  isin: string;
  symbol: string;
  nameAr?: string | null;
  nameEn?: string | null;
  sectorAr?: string | null;
  sectorEn?: string | null;
  currency?: string | null;
  isEgx30?: boolean;
  isEgx70?: boolean;
  isInShariaIndex?: boolean;
}

/** Records are `unknown` because the server validates each one and sets aside those that fail. */
export interface FeedBatch {
  /** Expected to be `ItemRecord` values. */
  items: readonly unknown[];
  /** Expected to be `QuoteRecord` values. */
  quotes: readonly unknown[];
  /** Expected to be `CompanyRecord` values. A company that is absent stays listed. */
  companies?: readonly unknown[];
  /** Expected to be `IndexRecord` values. */
  indexQuotes?: readonly unknown[];
  /** Expected to be `SummaryRecord` values. Without them, rising and falling shares are counted from the quotes. */
  summaries?: readonly unknown[];
  /** JSON for the next request, saved only after the batch is stored. If omitted, the saved one is kept. */
  checkpoint?: object;
  /** True for a later page of a first import. A feed's first batch always counts as one. */
  isFirstImport?: boolean;
  /** True when further pages are pending, so that the next poll follows shortly. */
  hasMore?: boolean;
}

export interface FeedRequest {
  signal: AbortSignal;
  now: Date;
  /** Null at the first poll. It can be another adapter's, if the operator reused a source's name. */
  checkpoint: unknown;
  /** The number of consecutive failures before this request. An adapter may ask for less after each. */
  failureCount?: number;
}

export interface HistoryRequest extends Pick<FeedRequest, 'signal' | 'failureCount'> {
  /** Cairo days, both included. A cursor keeps the range that it started with. */
  fromDay: IsoDate;
  toDay: IsoDate;
  /** Of the previous page, or null for the first. */
  cursor: unknown;
}

export interface HistoryPage extends Pick<FeedBatch, 'items'> {
  /** JSON for the next request, or null after the last page. */
  cursor: object | null;
  /** The delay before the next request. It grows with the source's response time. */
  pauseMs: number;
}

export type DocumentFetcher = (
  url: string,
  request: { maxBytes: number; signal: AbortSignal },
) => Promise<Uint8Array>;

export interface Publisher {
  id: string;
  name: Localized;
}

/** A source of filings, news and quotes. Returning a record more than once is harmless. */
export interface MarketFeed {
  name: string;
  pollIntervalMs: number;
  /** Replaces `pollIntervalMs` outside the exchange's business hours. */
  closedPollIntervalMs?: number;
  publisher?: Publisher;
  isOfficial?: boolean;
  /** A `Retry-After` delays every feed with the same host. */
  host?: string;
  /** Readers are told that filings are behind while a feed with this flag is unhealthy. */
  hasFilings?: boolean;
  /** While a feed with this flag is unhealthy, readers are told only that nothing was filed, not that nothing is new. */
  hasArticles?: boolean;
  /** While the polls of a feed with this flag succeed, a day without quotes can be a holiday. */
  hasQuotes?: boolean;
  /** The market time without a new record after which the feed is unhealthy. Unlimited by default. */
  maxSilenceMs?: number;
  /** Without it, the publisher's attachments are linked and not read. */
  fetchDocument?: DocumentFetcher;
  fetchBatch(request: FeedRequest): Promise<FeedBatch>;
  /** Returns one page of a past period, newest items first. Pages can overlap. */
  fetchHistoryPage?: (request: HistoryRequest) => Promise<HistoryPage>;
}
