import { setImmediate } from 'node:timers/promises';
import { HOUR_MS } from '@egx/rules/durations';
import { truncateText } from '@egx/rules/sanitize';
import { decodeBuffer } from 'encoding-sniffer';
import { array, number, object, string, type InferType } from 'yup';
import type { FeedBatch, FeedRequest, ItemRecord } from '../../model/market-feed';
import { convertHtmlToText } from '../html';
import { sendRequest, type Endpoint, type SourceResponse } from '../http';
import { parseWebUrl } from '../records';
import { createDateReader } from './dates';
import { parseEntries, type Entry } from './entries';
import { identifyEntries, type EntryIdentity } from './entry-ids';
import { extractLead } from './lead';

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.1';
const MAX_DERIVED_TITLE_LENGTH = 150;

/** Bounds how long a server that wrongly answers 304 can hide new items. */
const MAX_VALIDATOR_AGE_MS = HOUR_MS;
/** The default of many web servers. It cannot encode Arabic, so the feed's own declaration is used instead. */
const SERVER_DEFAULT_CHARSET = /^(?:iso-8859-1|latin1|windows-1252|us-ascii)$/i;

const checkpointSchema = object({
  url: string().required(),
  etag: string().nullable(),
  lastModified: string().nullable(),
  fetchedAtMs: number(),
  identities: array<object, EntryIdentity>(),
}).required();

type Checkpoint = InferType<typeof checkpointSchema>;

/** Returns the items of an RSS or Atom feed, or none if it is unchanged since the checkpoint. */
export async function fetchArticles(
  { url, timeoutMs }: Endpoint,
  attribution: Pick<ItemRecord, 'kind' | 'publisher'>,
  { signal, checkpoint: savedCheckpoint, now }: FeedRequest,
): Promise<FeedBatch> {
  const checkpoint: Checkpoint = checkpointSchema.isValidSync(savedCheckpoint, { strict: true })
    ? savedCheckpoint
    : { url };
  const headers = {
    accept: ACCEPTED_TYPES,
    ...(checkpoint.url === url && getConditionalHeaders(checkpoint, now)),
  };
  const response = await sendRequest({ url, timeoutMs, headers, signal });
  if (response.isNotModified) return { items: [], quotes: [] };

  const entries = parseEntries(decodeBody(response));
  const identities = identifyEntries(entries, checkpoint.identities ?? []);
  const readDate = createDateReader(
    entries.map(({ date = '' }) => date),
    now,
  );
  const items: ItemRecord[] = [];
  for (const [index, entry] of entries.entries()) {
    const date = readDate(entry.date ?? '');
    items.push({
      ...attribution,
      ...readContent(entry, response.url),
      sourceId: identities[index]?.id,
      publishedAt: (date ?? now).toISOString(),
      isUndated: date === null,
    });
    // Converting a response full of dense HTML takes seconds, during which requests and alerts must keep running.
    await setImmediate(undefined, { signal });
  }
  const etag = response.headers.get('etag');
  const lastModified = response.headers.get('last-modified');
  return {
    items,
    quotes: [],
    checkpoint: { url, etag, lastModified, fetchedAtMs: now.getTime(), identities },
  };
}

function getConditionalHeaders(
  { etag, lastModified, fetchedAtMs = 0 }: Checkpoint,
  now: Date,
): Record<string, string> {
  if (now.getTime() - fetchedAtMs >= MAX_VALIDATOR_AGE_MS) return {};
  return {
    ...(etag && { 'if-none-match': etag }),
    // Nothing is modified after a future date, so the server would answer 304 until then.
    ...(lastModified && Date.parse(lastModified) <= fetchedAtMs && { 'if-modified-since': lastModified }),
  };
}

function decodeBody({ body, headers }: SourceResponse): string {
  const charset = /charset="?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  const transportLayerEncodingLabel = SERVER_DEFAULT_CHARSET.test(charset ?? '') ? undefined : charset;
  return decodeBuffer(body, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
}

function readContent(entry: Entry, feedUrl: string): Pick<ItemRecord, 'title' | 'body' | 'url'> {
  const lead = extractLead(entry.summary ?? '');
  return {
    // RSS allows an item that has only a description.
    title: convertHtmlToText(entry.title ?? '') || truncateText(lead, MAX_DERIVED_TITLE_LENGTH),
    body: lead,
    url: (entry.link && parseWebUrl(entry.link, feedUrl)) ?? undefined,
  };
}
