import { DAY_MS, MINUTE_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import { mapValues, union } from 'es-toolkit';
import { array, number, object, type InferType } from 'yup';
import type { FeedBatch, FeedRequest } from '../../model/market-feed';
import { computeDigest } from '../../platform/digest';
import type { Endpoint } from '../http';
import { fetchAllRows, fetchPage, getText, type Page, type Row } from './client';
import { createFilingRecords } from './filing-records';

const SECTION_IDS = [3, 4, 5, 6, 7, 8, 11, 12, 13, 16];
/** The service keeps two lists, and each lacks filings of the other. */
const MARKET_SESSION_NEWS_VALUES = [false, true];

const NEWEST_PAGE_SIZE = 10;
const SCAN_PAGE_SIZE = 200;
const SCAN_INTERVAL_MS = 2 * MINUTE_MS;
/** A scan starts this long before the previous one ended, to find edited and backdated rows. */
const SCAN_OVERLAP_MS = 4 * DAY_MS;
/** The period of a first import, and of each step in catching up after a longer outage. */
const MAX_SCAN_PERIOD_MS = 30 * DAY_MS;
const ROW_DIGEST_LENGTH = 16;

const checkpointSchema = object({
  scannedUntilMs: number().required(),
  /** One for each row version that was stored by the last scan or after it. */
  rowDigests: array<object, string>().required(),
}).required();

type Checkpoint = InferType<typeof checkpointSchema>;

interface Search {
  endpoint: Endpoint;
  signal: AbortSignal;
  startMs: number;
  endMs: number;
}

/**
 * Returns the filings that are new or edited since the checkpoint. Most polls read only the newest rows. A scan
 * reads every page of the period; it runs periodically, and whenever the newest rows could leave a gap.
 */
export async function fetchFilings(
  endpoint: Endpoint,
  publisher: string,
  request: FeedRequest,
): Promise<FeedBatch> {
  const nowMs = request.now.getTime();
  const { scannedUntilMs, rowDigests } = readCheckpoint(request);
  const storedDigests = new Set(rowDigests);
  const isChanged = (row: Row): boolean => !storedDigests.has(computeRowDigest(row));
  const createBatch = (rows: Row[], checkpoint: Checkpoint): FeedBatch => ({
    items: rows.filter(isChanged).flatMap((row) => createFilingRecords(row, publisher)),
    quotes: [],
    checkpoint,
  });
  const search: Search = {
    endpoint,
    signal: request.signal,
    startMs: Math.min(scannedUntilMs, nowMs) - SCAN_OVERLAP_MS,
    endMs: Math.min(scannedUntilMs + MAX_SCAN_PERIOD_MS, nowMs),
  };

  // The difference is negative after the server's clock was set back.
  const isScanDue = Math.abs(nowMs - scannedUntilMs) >= SCAN_INTERVAL_MS;
  const newestRows = isScanDue ? null : await fetchNewestRows(search, isChanged);
  if (!newestRows) {
    const rows = await scanRows(search);
    return createBatch(rows, { scannedUntilMs: search.endMs, rowDigests: rows.map(computeRowDigest) });
  }
  if (!newestRows.some(isChanged)) return { items: [], quotes: [] };
  return createBatch(newestRows, {
    scannedUntilMs,
    rowDigests: union(rowDigests, newestRows.map(computeRowDigest)),
  });
}

function readCheckpoint({ checkpoint, now }: FeedRequest): Checkpoint {
  return checkpointSchema.isValidSync(checkpoint, { strict: true })
    ? checkpoint
    : { scannedUntilMs: now.getTime() - MAX_SCAN_PERIOD_MS, rowDigests: [] };
}

/** Returns null when the last row of a first page has changed, since the next page may hold more changes. */
async function fetchNewestRows(search: Search, isChanged: (row: Row) => boolean): Promise<Row[] | null> {
  const newestRows: Row[] = [];
  for (const marketSessionNews of MARKET_SESSION_NEWS_VALUES) {
    const page = await searchNews(search, { marketSessionNews, pageNumber: 1, pageSize: NEWEST_PAGE_SIZE });
    const lastRow = page.rows.at(-1);
    if (page.pageCount > 1 && lastRow && isChanged(lastRow)) return null;
    newestRows.push(...page.rows);
  }
  return newestRows;
}

async function scanRows(search: Search): Promise<Row[]> {
  const lists: Row[][] = [];
  for (const marketSessionNews of MARKET_SESSION_NEWS_VALUES) {
    lists.push(
      await fetchAllRows((pageNumber) =>
        searchNews(search, { marketSessionNews, pageNumber, pageSize: SCAN_PAGE_SIZE }),
      ),
    );
  }
  return lists.flat();
}

function searchNews(
  { endpoint, signal, startMs, endMs }: Search,
  page: { marketSessionNews: boolean; pageNumber: number; pageSize: number },
): Promise<Page> {
  const payload = {
    ...page,
    secIds: SECTION_IDS,
    // The meaning of these two is undocumented; the values are those of a request that is known to work.
    interval: 50,
    count: 50,
    dateFrom: getMarketDay(new Date(startMs)),
    // One day ahead, because it is undocumented whether `dateTo` is inclusive.
    dateTo: getMarketDay(new Date(endMs + DAY_MS)),
  };
  return fetchPage(endpoint, { path: 'news-search', payload, signal });
}

/** Covers only text fields, as the records do. Serializing a deeply nested value would overflow the stack. */
function computeRowDigest(row: Row): string {
  const textFields = mapValues(row, (_value, field) => getText(row, field));
  return computeDigest(JSON.stringify(textFields)).slice(0, ROW_DIGEST_LENGTH);
}
