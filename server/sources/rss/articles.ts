import { setImmediate } from 'node:timers/promises';
import { truncateText } from '@egx/rules/sanitize';
import { decodeBuffer } from 'encoding-sniffer';
import { object, string } from 'yup';
import type { FeedBatch, FeedRequest, ItemRecord } from '../../model/market-feed';
import { convertHtmlToText } from '../html';
import { sendRequest, type Endpoint, type SourceResponse } from '../http';
import { parseWebUrl } from '../records';
import { parseEntryDate } from './dates';
import { parseEntries, type Entry } from './entries';
import { createEntryIdGetter } from './entry-ids';
import { extractLead } from './lead';

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.1';
const MAX_DERIVED_TITLE_LENGTH = 150;

const checkpointSchema = object({
  url: string().required(),
  etag: string().nullable(),
  lastModified: string().nullable(),
}).required();

/** Returns the items of an RSS or Atom feed, or none if it is unchanged since the checkpoint. */
export async function fetchArticles(
  { url, timeoutMs }: Endpoint,
  attribution: Pick<ItemRecord, 'kind' | 'publisher'>,
  { signal, checkpoint, now }: FeedRequest,
): Promise<FeedBatch> {
  const headers = { accept: ACCEPTED_TYPES, ...getConditionalHeaders(checkpoint, url) };
  const response = await sendRequest({ url, timeoutMs, headers, signal });
  if (response.isNotModified) return { items: [], quotes: [] };

  const entries = parseEntries(decodeBody(response));
  const getEntryId = createEntryIdGetter(entries);
  const items: ItemRecord[] = [];
  for (const entry of entries) {
    items.push({ ...attribution, sourceId: getEntryId(entry), ...readEntry(entry, response.url, now) });
    // Converting a response full of dense HTML takes seconds, during which requests and alerts must keep running.
    await setImmediate(undefined, { signal });
  }
  return {
    items,
    quotes: [],
    checkpoint: {
      url,
      etag: response.headers.get('etag'),
      lastModified: response.headers.get('last-modified'),
    },
  };
}

function getConditionalHeaders(checkpoint: unknown, url: string): Record<string, string> {
  if (!checkpointSchema.isValidSync(checkpoint, { strict: true }) || checkpoint.url !== url) return {};
  return {
    ...(checkpoint.etag && { 'if-none-match': checkpoint.etag }),
    ...(checkpoint.lastModified && { 'if-modified-since': checkpoint.lastModified }),
  };
}

function decodeBody({ body, headers }: SourceResponse): string {
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  return decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
}

function readEntry(entry: Entry, feedUrl: string, now: Date): Omit<ItemRecord, 'kind'> {
  const lead = extractLead(entry.summary ?? '');
  const date = parseEntryDate(entry.date ?? '');
  return {
    // RSS allows an item that has only a description.
    title: convertHtmlToText(entry.title ?? '') || truncateText(lead, MAX_DERIVED_TITLE_LENGTH),
    body: lead,
    url: (entry.link && parseWebUrl(entry.link, feedUrl)) ?? undefined,
    publishedAt: (date ?? now).toISOString(),
    isUndated: date === null,
  };
}
