import { SECOND_MS } from '@egx/rules/durations';
import { findIndexSeries } from '../../market/indices';
import type { ChartRange } from '../../market/price-history';
import { INDEX_CODES, type IndexQuote } from '../../model/market-index';
import { createCachedBatchLoader } from '../../platform/cached-loader';
import type { Runtime } from '../../runtime';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { ChartRangeEnum, MAX_CHART_POINTS, PricePointType } from '../stocks/stock';

/** A session has 56 points, and a month 23. */
const MAX_SPARKLINE_POINTS = 80;
const SERIES_CACHE_MS = 30 * SECOND_MS;

type SeriesKey = [indexCode: IndexQuote['indexCode'], endTimeMs: number, range: ChartRange];

const loadSeriesByKey = createCachedBatchLoader(async ({ db }: Runtime, keys: readonly string[]) => {
  const seriesList = keys.map(async (key) => {
    const [indexCode, endTimeMs, range] = JSON.parse(key) as SeriesKey;
    return [key, await findIndexSeries(db, { indexCode, asOf: new Date(endTimeMs) }, range)] as const;
  });
  return new Map(await Promise.all(seriesList));
}, SERIES_CACHE_MS);

async function loadSeries(
  runtime: Runtime,
  { indexCode, asOf }: IndexQuote,
  range: ChartRange,
): Promise<IndexQuote[]> {
  const key: SeriesKey = [indexCode, asOf.getTime(), range];
  return (await loadSeriesByKey(runtime, JSON.stringify(key))) ?? [];
}

const IndexCodeEnum = builder.enumType('IndexCode', { values: INDEX_CODES });

const SparklineType = builder
  .objectRef<{ isSession: boolean; points: IndexQuote[] }>('IndexSparkline')
  .implement({
    fields: (t) => ({
      isSession: t.exposeBoolean('isSession'),
      values: t.floatList({
        extensions: { maxItems: MAX_SPARKLINE_POINTS },
        resolve: ({ points }) => points.slice(-MAX_SPARKLINE_POINTS).map(({ last }) => last),
      }),
    }),
  });

export const MarketIndexType = builder.objectRef<IndexQuote>('MarketIndex').implement({
  fields: (t) => ({
    code: t.expose('indexCode', { type: IndexCodeEnum }),
    last: t.exposeFloat('last'),
    changePct: t.exposeFloat('changePct'),
    asOf: t.expose('asOf', { type: 'DateTime' }),
    points: t.field({
      type: [PricePointType],
      description: 'Oldest first.',
      args: { range: t.arg({ type: ChartRangeEnum, required: true, defaultValue: 'month' }) },
      extensions: { maxItems: MAX_CHART_POINTS, cost: FIELD_COSTS.batchedLookup },
      resolve: (quote, { range }, { runtime }) => loadSeries(runtime, quote, range),
    }),
    sparkline: t.field({
      type: SparklineType,
      description: "The latest session, or a month of closes if only that session's close is stored.",
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: async (quote, _args, { runtime }) => {
        const sessionPoints = await loadSeries(runtime, quote, 'day');
        const isSession = sessionPoints.length > 1;
        return { isSession, points: isSession ? sessionPoints : await loadSeries(runtime, quote, 'month') };
      },
    }),
  }),
});
