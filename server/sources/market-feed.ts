import type { Language } from '@egx/rules/language';

export const ITEM_KINDS = ['disclosure', 'earnings', 'news'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** A filing or press item as a feed returns it. Every kind except `news` is official. */
export interface ItemRecord {
  kind: ItemKind;
  title: string;
  /** ISO 8601; a value without an offset is Cairo time. */
  publishedAt: string;
  url?: string;
  symbol?: string;
  body?: string;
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
  marketValue?: number;
}

/** Records are `unknown` because the server validates each one and sets aside those that fail. */
export interface FeedBatch {
  /** Expected to be `ItemRecord` values. */
  items: readonly unknown[];
  /** Expected to be `QuoteRecord` values. */
  quotes: readonly unknown[];
}

/** A source of filings, news and quotes. Returning a record more than once is harmless. */
export interface MarketFeed {
  name: string;
  pollIntervalMs: number;
  fetchBatch(request: { signal: AbortSignal }): Promise<FeedBatch>;
}
