import { MAX_USER_STOCKS } from '@egx/rules/limits';
import {
  composeBriefing,
  DEADLINE_WINDOW_DAYS,
  MAX_EVENTS_PER_STOCK,
  MOVE_WINDOW_DAYS,
  type Briefing,
  type BriefingStock,
} from '../../briefing/briefing';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { CalendarEntryObject } from '../calendar/entries';
import { EventType } from '../events/event';
import { FIELD_COSTS } from '../field-limits';
import { CompanyType } from '../market/companies';
import { MARKER_COST, markersSchema, ReadMarkerInput } from '../stocks/watched-stocks';
import { LargeMoveType } from './large-moves';

const BriefingStockType = builder.objectRef<BriefingStock>('BriefingStock').implement({
  description: "What happened to a company after its marker's `lastReadAt`.",
  fields: (t) => ({
    company: t.expose('company', { type: CompanyType }),
    eventCount: t.exposeInt('eventCount', { description: 'As `WatchedStock.unreadCount`.' }),
    events: t.expose('events', {
      type: [EventType],
      description: `The ${MAX_EVENTS_PER_STOCK} most important of them, in that order.`,
      extensions: { maxItems: MAX_EVENTS_PER_STOCK },
    }),
    largeMove: t.expose('largeMove', {
      type: LargeMoveType,
      nullable: true,
      description: `The largest one, within the last ${MOVE_WINDOW_DAYS} days.`,
    }),
  }),
});

const BriefingType = builder.objectRef<Briefing>('Briefing').implement({
  fields: (t) => ({
    fetchedAt: t.expose('fetchedAt', {
      type: 'DateTime',
      description: "The server's time, to use as `lastReadAt` of the next briefing.",
    }),
    checkedAt: t.expose('checkedAt', {
      type: 'DateTime',
      nullable: true,
      description:
        'The last successful poll of the exchange. Null while filings may be missing: no stock is then known to be quiet.',
    }),
    isPressBehind: t.exposeBoolean('isPressBehind', { description: 'A press source cannot be polled.' }),
    deadlines: t.expose('deadlines', {
      type: [CalendarEntryObject],
      description: `Cut-offs and other last days within ${DEADLINE_WINDOW_DAYS} days, soonest first.`,
      extensions: { maxItems: MAX_USER_STOCKS },
    }),
    stocks: t.expose('stocks', {
      type: [BriefingStockType],
      description: 'One for each marker of a known company.',
      extensions: { maxItems: MAX_USER_STOCKS },
    }),
  }),
});

builder.queryField('briefing', (t) =>
  t.field({
    type: BriefingType,
    description: 'The caller supplies the list, so a guest can use it.',
    args: { markers: t.arg({ type: [ReadMarkerInput], required: true }) },
    extensions: { cost: ({ markers }) => 3 * FIELD_COSTS.query + markers.length * MARKER_COST },
    resolve: (_root, { markers }, { runtime }) => {
      parseInput(markersSchema, { markers });
      return composeBriefing(runtime, markers);
    },
  }),
);
