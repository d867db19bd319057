import { SECOND_MS } from '@egx/rules/durations';
import { addDays, countDaysBetween, type IsoDate } from '@egx/rules/market-time';
import { clamp } from 'es-toolkit';
import { number, object, string, type InferType } from 'yup';
import { SourceError } from '../errors';
import type { Endpoint } from '../http';
import { fetchPage, type Page, type Row } from './client';

/** All but the exchange's media releases (2) and its news of brokers (10). */
const SECTION_IDS = [3, 4, 5, 6, 7, 8, 9, 11, 12, 13, 16];

export const MIN_PAGE_SIZE = 10;
const INITIAL_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
/** A new filing waits for the page that is in flight, and 200 rows can take a minute. */
const TARGET_PAGE_DURATION_MS = 4 * SECOND_MS;
/** A long range is requested in windows, so that offsets stay small. */
const WINDOW_DAY_COUNT = 31;
const MAX_ROWS_PER_WINDOW = 50_000;

/** One of the service's two lists. Each lacks rows of the other. */
export interface NewsList {
  endpoint: Endpoint;
  publisher: string;
  isSessionList: boolean;
}

/** Cairo days, both included. */
export interface DayRange {
  fromDay: IsoDate;
  toDay: IsoDate;
}

export const cursorSchema = object({
  fromDay: string().required(),
  /** The last day of the current window. Later days are complete. */
  toDay: string().required(),
  /** The number of rows that were read of the current window. */
  offset: number().required(),
  /** The size of the current window when its previous page was read. */
  totalCount: number().required(),
  pageSize: number().required(),
}).required();

export type Cursor = InferType<typeof cursorSchema>;

interface CursorPage {
  rows: Row[];
  /** Null after the last page of the range. */
  nextCursor: Cursor | null;
  durationMs: number;
}

export function createCursor({ fromDay, toDay }: DayRange): Cursor {
  return { fromDay, toDay, offset: 0, totalCount: 0, pageSize: INITIAL_PAGE_SIZE };
}

/** Reads the next page of a range, newest rows first. Each of `failureCount` failures halves the page. */
export async function fetchCursorPage(
  list: NewsList,
  cursor: Cursor,
  { signal, failureCount = 0 }: { signal: AbortSignal; failureCount?: number },
): Promise<CursorPage> {
  if (cursor.offset > MAX_ROWS_PER_WINDOW)
    throw new SourceError(`List exceeds ${MAX_ROWS_PER_WINDOW} rows in ${WINDOW_DAY_COUNT} days`);
  const pageSize = clampPageSize(cursor.pageSize / 2 ** failureCount);
  // Rounded down, so a change of the page size repeats rows and skips none.
  const pageNumber = Math.floor(cursor.offset / pageSize) + 1;
  const startMs = performance.now();
  const page = await searchNews(list, { ...getWindow(cursor), pageNumber, pageSize }, signal);
  const durationMs = performance.now() - startMs;

  const nextCursor = advanceCursor(cursor, page, { pageNumber, pageSize });
  const nextPageSize = clampPageSize(pageSize * Math.min(TARGET_PAGE_DURATION_MS / durationMs, 4));
  return { rows: page.rows, nextCursor: nextCursor && { ...nextCursor, pageSize: nextPageSize }, durationMs };
}

interface PagePosition {
  pageNumber: number;
  pageSize: number;
}

export function searchNews(
  { endpoint, isSessionList }: NewsList,
  { fromDay, toDay, pageNumber, pageSize }: DayRange & PagePosition,
  signal: AbortSignal,
): Promise<Page> {
  const payload = {
    marketSessionNews: isSessionList,
    secIds: isSessionList ? undefined : SECTION_IDS,
    pageNumber,
    pageSize,
    // The meaning of these two is undocumented; the values are those of a request that is known to work.
    interval: 50,
    count: 50,
    dateFrom: fromDay,
    // One day ahead, because it is undocumented whether `dateTo` is inclusive.
    dateTo: addDays(toDay, 1),
  };
  return fetchPage(endpoint, { path: 'news-search', payload, signal });
}

function advanceCursor(cursor: Cursor, page: Page, { pageNumber, pageSize }: PagePosition): Cursor | null {
  const { totalCount } = page;
  const deletedRowCount = cursor.totalCount - totalCount;
  // A deletion can move unread rows to a page that was already read. An insertion only repeats rows.
  if (deletedRowCount > 0)
    return { ...cursor, totalCount, offset: Math.max(cursor.offset - deletedRowCount, 0) };
  if (page.rows.length > 0 && pageNumber < page.pageCount)
    return { ...cursor, totalCount, offset: pageNumber * pageSize };
  const toDay = addDays(getWindow(cursor).fromDay, -1);
  return toDay < cursor.fromDay ? null : createCursor({ fromDay: cursor.fromDay, toDay });
}

function getWindow({ fromDay, toDay }: DayRange): DayRange {
  const isLastWindow = countDaysBetween(fromDay, toDay) < WINDOW_DAY_COUNT;
  return { fromDay: isLastWindow ? fromDay : addDays(toDay, 1 - WINDOW_DAY_COUNT), toDay };
}

function clampPageSize(pageSize: number): number {
  return clamp(Math.floor(pageSize), MIN_PAGE_SIZE, MAX_PAGE_SIZE);
}
