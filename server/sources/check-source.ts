import type { FeedBatch } from '../model/market-feed';
import { describeError } from '../platform/errors';
import { createFeeds } from './feeds';
import { parseItemRecord, parseQuoteRecord, type ParsedItem, type ParsedQuote } from './records';
import { isSourceUrl, type SourceType } from './sources-file';

const TYPES_BY_PROTOCOL: Record<'rss' | 'egx', SourceType[]> = {
  rss: ['rss'],
  egx: ['egx-filings', 'egx-quotes'],
};

export interface SourceCheckRequest {
  protocol: keyof typeof TYPES_BY_PROTOCOL;
  url: string;
  /** Sent to the exchange only. */
  headers?: Record<string, string>;
  now: Date;
}

interface SourceCheck {
  records: (ParsedItem | ParsedQuote)[];
  /** The reason for each record that failed validation. */
  rejections: string[];
  /** Why the source is unhealthy. Empty if it is healthy. */
  errors: string[];
}

/** Polls a source once and validates its records. It needs no database. */
export async function checkSource({ protocol, url, headers, now }: SourceCheckRequest): Promise<SourceCheck> {
  if (!isSourceUrl(url)) return createFailure('url must be an http or https URL without credentials');
  const official = protocol === 'egx';
  const name = official ? 'egx' : new URL(url).hostname;
  const publisher = { id: name, name: { ar: name, en: name } };
  const feeds = TYPES_BY_PROTOCOL[protocol].flatMap((type) =>
    createFeeds({ name: type, type, url, headers, official, publisher }),
  );

  const checks: SourceCheck[] = [];
  for (const feed of feeds) {
    const check = await feed
      .fetchBatch({ signal: new AbortController().signal, checkpoint: null, now })
      .then((batch) => validateBatch(batch, name))
      .catch((error: unknown) => createFailure(describeError(error)));
    checks.push({ ...check, errors: check.errors.map((error) => `${feed.name}: ${error}`) });
  }
  return {
    records: checks.flatMap((check) => check.records),
    rejections: checks.flatMap((check) => check.rejections),
    errors: checks.flatMap((check) => check.errors),
  };
}

function validateBatch({ items, quotes }: FeedBatch, feedName: string): SourceCheck {
  const records: SourceCheck['records'] = [];
  const rejections: string[] = [];
  function collectRecord(parseRecord: () => ParsedItem | ParsedQuote): void {
    try {
      records.push(parseRecord());
    } catch (error) {
      rejections.push(describeError(error));
    }
  }
  for (const item of items) collectRecord(() => parseItemRecord(item, feedName));
  for (const quote of quotes) collectRecord(() => parseQuoteRecord(quote));

  const isAllRejected = records.length === 0 && rejections.length > 0;
  return { records, rejections, errors: isAllRejected ? [`Every record is invalid: ${rejections[0]}`] : [] };
}

function createFailure(error: string): SourceCheck {
  return { records: [], rejections: [], errors: [error] };
}
