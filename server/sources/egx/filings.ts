import { DAY_MS, MINUTE_MS, SECOND_MS } from '@egx/rules/durations';
import { getMarketDay } from '@egx/rules/market-time';
import { createTradingCalendar } from '@egx/rules/trading-calendar';
import { clamp, mapValues, union } from 'es-toolkit';
import { array, boolean, number, object, type InferType } from 'yup';
import type {
  FeedBatch,
  FeedRequest,
  HistoryPage,
  HistoryRequest,
  ItemRecord,
} from '../../model/market-feed';
import { computeDigest } from '../../platform/digest';
import { isWithinBusinessHours } from '../business-hours';
import { getText, type Page, type Row } from './client';
import { createFilingRecords } from './filing-records';
import {
  createCursor,
  cursorSchema,
  fetchCursorPage,
  MIN_PAGE_SIZE,
  searchNews,
  type DayRange,
  type NewsList,
} from './news-search';
import { createSessionRecords } from './session-records';

const FIRST_IMPORT_PERIOD_MS = 30 * DAY_MS;
/** A scan reaches back this far before the start of the previous one, to find edited and backdated rows. */
const SCAN_OVERLAP_MS = 4 * DAY_MS;
const MIN_SCAN_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_SCAN_INTERVAL_MS = 30 * MINUTE_MS;
/** Scans take at most a fifth of a slow service's time. */
const SCAN_INTERVAL_TO_DURATION_RATIO = 5;
const MIN_HISTORY_PAUSE_MS = SECOND_MS;
const ROW_DIGEST_LENGTH = 16;
const MAX_ROW_DIGEST_COUNT = 1000;
const NO_HOLIDAYS = createTradingCalendar([]);

const checkpointSchema = object({
  /** The start time of the latest scan. */
  scannedUntilMs: number().required(),
  scanIntervalMs: number(),
  /** The unfinished scans, latest first. */
  scans: array(object({ cursor: cursorSchema, isFirstImport: boolean().required() })),
  /** Of the recent row versions that are stored, latest first. */
  rowDigests: array<object, string>().required(),
}).required();

type Checkpoint = InferType<typeof checkpointSchema>;

/**
 * Returns the list's newest rows if any is new or edited, and otherwise one page of a scan, which reads a whole
 * period. A new filing therefore overtakes a first import or a catch-up, and a failure loses one page at most.
 */
export async function fetchFilings(list: NewsList, request: FeedRequest): Promise<FeedBatch> {
  const { now, signal } = request;
  let checkpoint = readCheckpoint(request);
  const recentDays = createDayRange(now.getTime() - SCAN_OVERLAP_MS, now);
  const newestPage = await searchNews(
    list,
    { ...recentDays, pageNumber: 1, pageSize: MIN_PAGE_SIZE },
    signal,
  );
  if (isScanDue(checkpoint, newestPage, now)) checkpoint = startScan(checkpoint, now);

  const changedRows = selectChangedRows(newestPage.rows, checkpoint);
  if (changedRows.length > 0) return createBatch(list, changedRows, addRowDigests(checkpoint, changedRows));

  const [scan, ...earlierScans] = checkpoint.scans ?? [];
  if (!scan) return { items: [], quotes: [] };
  const { rows, nextCursor } = await fetchCursorPage(list, scan.cursor, request);
  const recentRows = rows.filter((row) => getText(row, 'dateStamp') >= recentDays.fromDay);
  const batch = createBatch(list, selectChangedRows(rows, checkpoint), {
    ...addRowDigests(checkpoint, [...newestPage.rows, ...recentRows]),
    scans: nextCursor ? [{ ...scan, cursor: nextCursor }, ...earlierScans] : earlierScans,
    scanIntervalMs: (now.getTime() - checkpoint.scannedUntilMs) * SCAN_INTERVAL_TO_DURATION_RATIO,
  });
  return { ...batch, isFirstImport: scan.isFirstImport };
}

export async function fetchFilingHistoryPage(list: NewsList, request: HistoryRequest): Promise<HistoryPage> {
  const { cursor: savedCursor } = request;
  const cursor = cursorSchema.isValidSync(savedCursor, { strict: true })
    ? savedCursor
    : createCursor(request);
  const { rows, nextCursor, durationMs } = await fetchCursorPage(list, cursor, request);
  return {
    items: createRecords(list, rows),
    cursor: nextCursor,
    pauseMs: Math.max(Math.round(durationMs), MIN_HISTORY_PAUSE_MS),
  };
}

function readCheckpoint({ checkpoint, now }: FeedRequest): Checkpoint {
  if (checkpointSchema.isValidSync(checkpoint, { strict: true })) return checkpoint;
  const cursor = createCursor(createDayRange(now.getTime() - FIRST_IMPORT_PERIOD_MS, now));
  return { scannedUntilMs: now.getTime(), scans: [{ cursor, isFirstImport: true }], rowDigests: [] };
}

function isScanDue(checkpoint: Checkpoint, newestPage: Page, now: Date): boolean {
  const { scannedUntilMs, scanIntervalMs = 0, scans: [scan] = [] } = checkpoint;
  const isScanAtNewestRow = scan?.cursor.offset === 0 && scan.cursor.toDay === getMarketDay(now);
  // If the last row of the page has changed, the next page may hold more changes.
  const hasGap =
    newestPage.pageCount > 1 && selectChangedRows(newestPage.rows.slice(-1), checkpoint).length > 0;
  if (hasGap) return !isScanAtNewestRow;
  if (scan) return false;
  const intervalMs = isWithinBusinessHours(now, NO_HOLIDAYS)
    ? clamp(scanIntervalMs, MIN_SCAN_INTERVAL_MS, MAX_SCAN_INTERVAL_MS)
    : MAX_SCAN_INTERVAL_MS;
  // The difference is negative after the server's clock was set back.
  return Math.abs(now.getTime() - scannedUntilMs) >= intervalMs;
}

function startScan(checkpoint: Checkpoint, now: Date): Checkpoint {
  const { scannedUntilMs, scans = [] } = checkpoint;
  const cursor = createCursor(createDayRange(Math.min(scannedUntilMs, now.getTime()) - SCAN_OVERLAP_MS, now));
  return {
    ...checkpoint,
    scannedUntilMs: now.getTime(),
    scans: [{ cursor, isFirstImport: false }, ...scans],
  };
}

function createDayRange(startMs: number, end: Date): DayRange {
  return { fromDay: getMarketDay(new Date(startMs)), toDay: getMarketDay(end) };
}

function createBatch(list: NewsList, rows: Row[], checkpoint: Checkpoint): FeedBatch {
  return {
    items: createRecords(list, rows),
    quotes: [],
    checkpoint,
    hasMore: Boolean(checkpoint.scans?.length),
  };
}

function createRecords({ isSessionList, publisher }: NewsList, rows: Row[]): ItemRecord[] {
  const createRowRecords = isSessionList ? createSessionRecords : createFilingRecords;
  return rows.flatMap((row) => createRowRecords(row, publisher));
}

function selectChangedRows(rows: Row[], { rowDigests }: Checkpoint): Row[] {
  const storedDigests = new Set(rowDigests);
  return rows.filter((row) => !storedDigests.has(computeRowDigest(row)));
}

function addRowDigests(checkpoint: Checkpoint, rows: Row[]): Checkpoint {
  const rowDigests = union(rows.map(computeRowDigest), checkpoint.rowDigests);
  return { ...checkpoint, rowDigests: rowDigests.slice(0, MAX_ROW_DIGEST_COUNT) };
}

/** Covers only text fields, as the records do. Serializing a deeply nested value would overflow the stack. */
function computeRowDigest(row: Row): string {
  const textFields = mapValues(row, (_value, field) => getText(row, field));
  return computeDigest(JSON.stringify(textFields)).slice(0, ROW_DIGEST_LENGTH);
}
