import { MIN_IMPORTANCE } from '@egx/rules/events';
import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { getMarketDay } from '@egx/rules/market-time';
import { findChartEvents, MAX_CHART_EVENTS } from '../../events/chart-events';
import { loadEventRows } from '../../events/event-cache';
import { getFeedPage } from '../../events/feed';
import { adjustPriceSeries } from '../../history/adjusted-prices';
import {
  CHART_RANGES,
  CHART_SAMPLINGS,
  findPriceSeries,
  type ChartRange,
  type PricePoint,
} from '../../market/price-history';
import type { Company } from '../../model/company';
import { parseInput } from '../../platform/validation';
import { listUnreadEntries, MAX_LISTED_UNREAD_EVENTS, readMarkerSchema } from '../../watchlist/unread';
import { builder } from '../builder';
import { EventKindEnum, EventType } from '../events/event';
import { EventPageType } from '../events/feed';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { findCompany, loadDelayedQuote } from '../market/companies';

/** The days of a year, both ends included. No range has more buckets. */
export const MAX_CHART_POINTS = 367;

export const ChartRangeEnum = builder.enumType('ChartRange', { values: CHART_RANGES });

export const PricePointType = builder.objectRef<Pick<PricePoint, 'asOf' | 'last'>>('PricePoint').implement({
  fields: (t) => ({ asOf: t.expose('asOf', { type: 'DateTime' }), last: t.exposeFloat('last') }),
});

const PriceChartType = builder
  .objectRef<{ range: ChartRange; points: PricePoint[]; isAdjusted: boolean }>('PriceChart')
  .implement({
    description:
      'Delayed prices that end at the latest quote, adjusted for bonus issues, splits and rights issues.',
    fields: (t) => ({
      range: t.expose('range', { type: ChartRangeEnum }),
      isAdjusted: t.exposeBoolean('isAdjusted', { description: 'True when such an action changed a point.' }),
      points: t.expose('points', {
        type: [PricePointType],
        description: 'Oldest first.',
        extensions: { maxItems: MAX_CHART_POINTS },
      }),
      events: t.field({
        type: [EventType],
        description: `Up to ${MAX_CHART_EVENTS} events since the day of the first point, the most important first.`,
        extensions: { maxItems: MAX_CHART_EVENTS, cost: FIELD_COSTS.query },
        resolve: ({ points: [firstPoint] }, _args, { runtime }) =>
          firstPoint ? findChartEvents(runtime.db, firstPoint.companyId, getMarketDay(firstPoint.asOf)) : [],
      }),
    }),
  });

// These fields are not on `Company`, where a list of companies or events would multiply their cost.
export const StockType = builder.objectRef<Company>('Stock').implement({
  description: 'The history of one company.',
  fields: (t) => ({
    id: t.exposeID('id', { description: 'The company id.' }),
    fetchedAt: t.field({
      type: 'DateTime',
      description: "The server's time, to use as `lastReadAt`.",
      extensions: { cost: FIELD_COSTS.value },
      resolve: (_company, _args, { runtime }) => runtime.now(),
    }),
    chart: t.field({
      type: PriceChartType,
      args: { range: t.arg({ type: ChartRangeEnum, required: true, defaultValue: 'month' }) },
      extensions: { cost: getQueryCost(MAX_CHART_POINTS) },
      resolve: async ({ id }, { range }, context) => {
        const quote = await loadDelayedQuote(context, id);
        if (!quote) return { range, points: [], isAdjusted: false };
        const series = await findPriceSeries(context.runtime.db, [quote], CHART_SAMPLINGS[range]);
        return { range, ...(await adjustPriceSeries(context.runtime, quote, series.get(id) ?? [])) };
      },
    }),
    unreadEvents: t.field({
      type: [EventType],
      description: 'The events of `WatchedStock.unreadEventIds`.',
      args: { lastReadAt: t.arg({ type: 'DateTime', description: 'Without it, no event is unread.' }) },
      extensions: { maxItems: MAX_LISTED_UNREAD_EVENTS, cost: 2 * FIELD_COSTS.query },
      resolve: async ({ id }, { lastReadAt }, { runtime: { db, now } }) => {
        if (!lastReadAt) return [];
        const marker = { companyId: id, lastReadAt };
        parseInput(readMarkerSchema, marker);
        const [entries = []] = await listUnreadEntries(db, [marker], now());
        return loadEventRows(db, entries.slice(0, MAX_LISTED_UNREAD_EVENTS));
      },
    }),
    events: t.field({
      type: EventPageType,
      description: 'Events of any importance, in the order of the feed.',
      args: {
        kinds: t.arg({ type: [EventKindEnum] }),
        omitsPaperwork: t.arg.boolean(),
        after: t.arg.string(),
      },
      extensions: { maxItems: DEFAULT_PAGE_SIZE, cost: 2 * FIELD_COSTS.query },
      resolve: ({ id }, { kinds, omitsPaperwork, after }, { runtime }) =>
        getFeedPage(runtime, {
          minImportance: MIN_IMPORTANCE,
          companyIds: [id],
          kinds: kinds ?? null,
          omitsPaperwork,
          ownedCompanyIds: [],
          pageSize: DEFAULT_PAGE_SIZE,
          cursor: after ?? null,
        }),
    }),
  }),
});

builder.queryField('stock', (t) =>
  t.field({
    type: StockType,
    nullable: true,
    args: { id: t.arg.id({ required: true, description: 'As for `company`.' }) },
    extensions: { cost: FIELD_COSTS.value },
    resolve: (_root, { id }, { runtime }) => findCompany(runtime, id),
  }),
);
