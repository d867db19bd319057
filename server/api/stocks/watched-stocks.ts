import { MAX_USER_STOCKS } from '@egx/rules/limits';
import { UNREAD_WINDOW_DAYS } from '@egx/rules/watchlist';
import { compact } from 'es-toolkit';
import { array, object } from 'yup';
import { findPriceSeries, SPARKLINE_SAMPLING } from '../../market/price-history';
import type { Company } from '../../model/company';
import { parseInput } from '../../platform/validation';
import {
  listUnreadEntries,
  MAX_LISTED_UNREAD_EVENTS,
  MAX_UNREAD_ENTRIES,
  readMarkerSchema,
  type UnreadEntry,
} from '../../watchlist/unread';
import { builder } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';
import { CompanyType, loadDelayedQuote } from '../market/companies';

interface WatchedStock {
  company: Company;
  lastReadAt: Date;
  unreadEntries: UnreadEntry[];
}

/** Ten hours, twice the length of a session. */
const MAX_SPARKLINE_POINTS = 40;
/** Counting the unread events of one company. */
export const MARKER_COST = 200;

export const markersSchema = object({ markers: array(readMarkerSchema).max(MAX_USER_STOCKS) });

const loadSparkline = createBatchLoader(async (context, companyIds) => {
  const quotes = await Promise.all(companyIds.map((companyId) => loadDelayedQuote(context, companyId)));
  return findPriceSeries(context.runtime.db, compact(quotes), SPARKLINE_SAMPLING);
});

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
      resolve: async ({ company }, _args, context) =>
        (await loadSparkline(context, company.id))?.map((point) => point.last) ?? [],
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
