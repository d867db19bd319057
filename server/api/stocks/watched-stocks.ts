import { MINUTE_MS } from '@egx/rules/durations';
import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { UNREAD_WINDOW_DAYS } from '@egx/rules/watchlist';
import { orderBy, uniqBy } from 'es-toolkit';
import { array, object } from 'yup';
import { findPriceSeries, SPARKLINE_SAMPLING } from '../../market/price-history';
import type { Company } from '../../model/company';
import type { Quote } from '../../model/quote';
import { createCachedBatchLoader } from '../../platform/cached-loader';
import { parseInput } from '../../platform/validation';
import type { Runtime } from '../../runtime';
import {
  listUnreadEntries,
  MAX_LISTED_UNREAD_EVENTS,
  MAX_UNREAD_ENTRIES,
  readMarkerSchema,
  type UnreadEntry,
} from '../../watchlist/unread';
import { builder, type RequestContext } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { CompanyType, loadDelayedQuote } from '../market/companies';

interface WatchedStock {
  company: Company;
  lastReadAt: Date;
  unreadEntries: UnreadEntry[];
}

/** Ten hours, twice the length of a session. */
const MAX_SPARKLINE_POINTS = 40;
const SPARKLINE_CACHE_MS = MINUTE_MS;
/** Counting the unread events of one company. */
export const MARKER_COST = 200;

export const markersSchema = object({ markers: array(readMarkerSchema).max(MAX_USER_STOCKS) });

type SparklineKey = [companyId: string, currency: Quote['currency'], endTimeMs: number];

/** The key names the quote that ends the series, so a new quote shows at once. */
const loadSparklineByKey = createCachedBatchLoader(async ({ db }: Runtime, keys: readonly string[]) => {
  const endQuotes = keys.map((key) => {
    const [companyId, currency, endTimeMs] = JSON.parse(key) as SparklineKey;
    return { key, companyId, currency, asOf: new Date(endTimeMs) };
  });
  // Concurrent requests can end one company's series at different quotes.
  const latestQuotes = uniqBy(orderBy(endQuotes, ['asOf'], ['desc']), ({ companyId }) => companyId);
  const series = await findPriceSeries(db, latestQuotes, SPARKLINE_SAMPLING);
  return new Map(
    endQuotes.map(({ key, companyId }) => [key, series.get(companyId)?.map(({ last }) => last)]),
  );
}, SPARKLINE_CACHE_MS);

async function loadSparkline(context: RequestContext, companyId: string): Promise<number[]> {
  const quote = await loadDelayedQuote(context, companyId);
  if (!quote) return [];
  const key: SparklineKey = [companyId, quote.currency, quote.asOf.getTime()];
  return (await loadSparklineByKey(context.runtime, JSON.stringify(key))) ?? [];
}

export const ReadMarkerInput = builder.inputType('ReadMarkerInput', {
  fields: (t) => ({
    companyId: t.id({ required: true }),
    lastReadAt: t.field({ type: 'DateTime', required: true }),
  }),
});

const UnreadEntryType = builder.objectRef<UnreadEntry>('UnreadEntry').implement({
  fields: (t) => ({
    eventId: t.exposeID('eventId'),
    rankedAt: t.expose('rankedAt', { type: 'DateTime' }),
    listedAt: t.expose('listedAt', {
      type: 'DateTime',
      description: 'The earliest `lastReadAt` that counts it as read.',
    }),
  }),
});

const WatchedStockType = builder.objectRef<WatchedStock>('WatchedStock').implement({
  fields: (t) => ({
    id: t.id({ description: 'The company id.', resolve: ({ company }) => company.id }),
    company: t.expose('company', { type: CompanyType }),
    lastReadAt: t.expose('lastReadAt', { type: 'DateTime', description: "The marker's value." }),
    unreadCount: t.int({
      description: `The events of the last ${UNREAD_WINDOW_DAYS} days, paperwork aside, that are newer than \`lastReadAt\`.`,
      resolve: ({ unreadEntries }) => unreadEntries.length,
    }),
    unreadEntries: t.field({
      type: [UnreadEntryType],
      description: 'What `unreadCount` counts, so that a client can subtract the events that it has shown.',
      extensions: { maxItems: MAX_UNREAD_ENTRIES },
      resolve: ({ unreadEntries }) => unreadEntries.slice(0, MAX_UNREAD_ENTRIES),
    }),
    unreadEventIds: t.idList({
      description: `The ${MAX_LISTED_UNREAD_EVENTS} most important of the events that \`unreadCount\` counts.`,
      extensions: { maxItems: MAX_LISTED_UNREAD_EVENTS },
      resolve: ({ unreadEntries }) =>
        unreadEntries.slice(0, MAX_LISTED_UNREAD_EVENTS).map(({ eventId }) => eventId),
    }),
    sparkline: t.floatList({
      description: "The delayed prices of the latest quote's session, one for each 15 minutes.",
      extensions: { maxItems: MAX_SPARKLINE_POINTS, cost: MAX_SPARKLINE_POINTS * FIELD_COSTS.row },
      resolve: ({ company }, _args, context) => loadSparkline(context, company.id),
    }),
  }),
});

builder.queryField('watchedStocks', (t) =>
  t.field({
    type: [WatchedStockType],
    description:
      'A row for each marker of a known company. The caller supplies the list, so a guest can use it.',
    args: { markers: t.arg({ type: [ReadMarkerInput], required: true }) },
    extensions: {
      maxItems: ({ markers }) => markers.length,
      cost: ({ markers }) => FIELD_COSTS.query + markers.length * MARKER_COST,
    },
    resolve: async (_root, { markers }, { runtime }) => {
      parseInput(markersSchema, { markers });
      const directory = runtime.companies.getDirectory();
      const entryLists = await listUnreadEntries(runtime.db, markers, runtime.now());
      return markers.flatMap(({ companyId, lastReadAt }, index) => {
        const company = directory.findById(companyId);
        return company ? { company, lastReadAt, unreadEntries: entryLists[index] ?? [] } : [];
      });
    },
  }),
);
