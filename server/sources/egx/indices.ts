import { HOUR_MS } from '@egx/rules/durations';
import { getMarketDay, parseDay, parseMarketTime, type IsoDate } from '@egx/rules/market-time';
import { getRegularCloseTime } from '@egx/rules/trading-calendar';
import { isPlainObject } from 'es-toolkit';
import type { FeedBatch, FeedRequest, IndexRecord, SummaryRecord } from '../../model/market-feed';
import { INDEX_CODES, type IndexCode } from '../../model/market-index';
import { SourceError } from '../errors';
import type { Endpoint } from '../http';
import { fetchObject, getText, type Row } from './client';

const INDEX_NAMES: Record<IndexCode, string> = { EGX30: 'CASE30', EGX70: 'EGX70_EWI' };
const SESSION_INTERVAL = 1;
const HISTORY_INTERVAL = 6000;

type UncheckedRecord<Fields> = Record<keyof Fields, unknown>;

interface IndexData {
  indexCode: IndexCode;
  /** The latest session. After midnight the exchange dates its points with the new day. */
  day: IsoDate;
  latestRow: Row;
  pointRows: Row[];
  historyRows: Row[];
}

/** Returns the latest session of both indices, and how many shares rose and fell in it. */
export async function fetchIndices(endpoint: Endpoint, { signal, now }: FeedRequest): Promise<FeedBatch> {
  const mainIndex = await fetchIndexData(endpoint, 'EGX30', SESSION_INTERVAL, signal);
  const broadIndex = await fetchIndexData(endpoint, 'EGX70', SESSION_INTERVAL, signal);
  const { records } = await fetchObject(endpoint, { path: 'market-summaries', signal });
  return {
    items: [],
    quotes: [],
    indexQuotes: [mainIndex, broadIndex].flatMap((index) => createSessionRecords(index, now)),
    summaries: createSummaryRecords(listRows(records), mainIndex.day, now),
  };
}

/** Returns the closes before the latest session, and from the checkpoint's session on. */
export async function fetchIndexHistory(
  endpoint: Endpoint,
  { signal, checkpoint }: FeedRequest,
): Promise<FeedBatch> {
  const previousDays: Row = isPlainObject(checkpoint) ? checkpoint : {};
  const latestDays: Row = {};
  const indexQuotes: UncheckedRecord<IndexRecord>[] = [];
  for (const indexCode of INDEX_CODES) {
    const { day: latestDay, historyRows } = await fetchIndexData(
      endpoint,
      indexCode,
      HISTORY_INTERVAL,
      signal,
    );
    for (const row of historyRows) {
      const day = getIndexDay(row);
      if (!day || day < getText(previousDays, indexCode) || day >= latestDay) continue;
      const asOf = getRegularCloseTime(day).toISOString();
      indexQuotes.push({ indexCode, last: row.indexClose, changePct: row.changePer, asOf });
    }
    latestDays[indexCode] = historyRows.length > 0 ? latestDay : previousDays[indexCode];
  }
  return { items: [], quotes: [], indexQuotes, checkpoint: latestDays };
}

async function fetchIndexData(
  endpoint: Endpoint,
  indexCode: IndexCode,
  interval: number,
  signal: AbortSignal,
): Promise<IndexData> {
  const path = `index-data?interval=${interval}&indexName=${INDEX_NAMES[indexCode]}`;
  const { liveIndex, dailyIndex, intervalIndex } = await fetchObject(endpoint, { path, signal });
  const latestRow: Row = isPlainObject(liveIndex) ? liveIndex : {};
  const day = getIndexDay(latestRow);
  if (!day) throw new SourceError(`Response for ${indexCode} has no valid "liveIndex.indexDay"`);
  return { indexCode, day, latestRow, pointRows: listRows(dailyIndex), historyRows: listRows(intervalIndex) };
}

function createSessionRecords(
  { indexCode, day, latestRow, pointRows }: IndexData,
  now: Date,
): UncheckedRecord<IndexRecord>[] {
  const previousClose = Number(latestRow.indexClose) - Number(latestRow.change ?? NaN);
  const points = pointRows.map((row) => ({
    last: row.indexValue,
    time: parseMarketTime(`${day}${getText(row, 'cDay').slice(day.length)}`).toJSDate(),
  }));
  // Points well ahead of the clock are the previous session's, under the date of the one that is about to open.
  if (points.some(({ time }) => time.getTime() > now.getTime() + HOUR_MS)) return [];
  // The exchange repeats the close for half an hour.
  return points
    .filter(({ time }) => time <= getRegularCloseTime(day))
    .map(({ last, time }) => ({
      indexCode,
      last,
      changePct: (Number(last) / previousClose - 1) * 100,
      asOf: time.toISOString(),
    }));
}

/** The reply has no time. It is dated by the poll, so the delay holds even if the exchange sends it live. */
function createSummaryRecords(rows: Row[], day: IsoDate, now: Date): UncheckedRecord<SummaryRecord>[] {
  const findRow = (identifier: string): Row | undefined =>
    rows.find((row) => getText(row, 'identifier') === identifier);
  const [risingCount, fallingCount, unchangedCount] = ['Gainers', 'Decliners', 'Unchanged'].map(
    (identifier) => findRow(identifier)?.totalNumberOfCompanies,
  );
  if (!risingCount && !fallingCount) return [];
  const asOf = getMarketDay(now) === day ? now : parseMarketTime(day).endOf('day').toJSDate();
  const turnoverEgp = findRow('Main Market')?.totalValue;
  return [{ risingCount, fallingCount, unchangedCount, turnoverEgp, asOf: asOf.toISOString() }];
}

function getIndexDay(row: Row): IsoDate | null {
  return parseDay(getText(row, 'indexDay')).toISODate();
}

function listRows(value: unknown): Row[] {
  return Array.isArray(value) ? value.filter(isPlainObject) : [];
}
