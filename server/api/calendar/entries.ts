import {
  CALENDAR_ENTRY_STATUSES,
  CALENDAR_ENTRY_TYPES,
  calendarDateSchema,
  createEndDateSchema,
} from '@egx/rules/calendar';
import { getMarketDay } from '@egx/rules/market-time';
import { object, string } from 'yup';
import {
  findEntriesByEvent,
  listEntries,
  MAX_ENTRY_COUNT,
  MAX_RANGE_DAYS,
  type VisibleEntry,
} from '../../calendar/entries';
import type { EntryTerms } from '../../calendar/tables';
import { UUID_PATTERN } from '../../events/lookup';
import { companyIdsSchema } from '../../market/company-id-schemas';
import { listCompanies } from '../../model/company';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { EventType } from '../events/event';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { createBatchLoader } from '../loader';
import { CompanyType } from '../market/companies';

/** An entry names the share lines of one issuer. */
const MAX_SHARE_LINE_COUNT = 4;
/** A dividend has one for each instalment. */
const MAX_ENTRIES_PER_EVENT = 12;

/** The id of a bundled rate meeting is a digest, without the version digits that `uuid()` requires. */
export const entryIdSchema = string().label('id').matches(UUID_PATTERN);

const filterSchema = object({
  from: calendarDateSchema.required(),
  to: createEndDateSchema('from', MAX_RANGE_DAYS),
  companyIds: companyIdsSchema,
});

export const loadEventEntries = createBatchLoader(({ runtime }, eventIds) =>
  findEntriesByEvent(runtime.db, eventIds),
);

export const EntryTypeEnum = builder.enumType('CalendarEntryType', { values: CALENDAR_ENTRY_TYPES });
export const EntryStatusEnum = builder.enumType('CalendarEntryStatus', { values: CALENDAR_ENTRY_STATUSES });

const EntryTermsType = builder.objectRef<EntryTerms>('CalendarEntryTerms').implement({
  description: "What a client needs to compute an owner's amount.",
  fields: (t) => ({
    perShare: t.exposeFloat('perShare', { nullable: true }),
    shareRatio: t.exposeFloat('shareRatio', { nullable: true }),
    pricePerShare: t.exposeFloat('pricePerShare', { nullable: true }),
    currency: t.exposeString('currency', { nullable: true }),
    cutOffDate: t.expose('cutOffDate', { type: 'Date', nullable: true }),
  }),
});

export const CalendarEntryObject = builder.objectRef<VisibleEntry>('CalendarEntry').implement({
  fields: (t) => ({
    id: t.exposeID('id', { description: 'Stays the same when the entry moves.' }),
    sequence: t.exposeInt('sequence', { description: 'Rises with each change of the entry.' }),
    type: t.expose('type', { type: EntryTypeEnum }),
    status: t.expose('status', { type: EntryStatusEnum }),
    date: t.expose('date', { type: 'Date' }),
    endDate: t.expose('endDate', { type: 'Date', description: 'The last day, inclusive.' }),
    time: t.exposeString('time', { nullable: true, description: 'Cairo time as HH:mm. Null for all day.' }),
    titleAr: t.exposeString('titleAr'),
    titleEn: t.exposeString('titleEn'),
    summaryAr: t.exposeString('summaryAr', { nullable: true }),
    summaryEn: t.exposeString('summaryEn', { nullable: true }),
    detailsAr: t.exposeString('detailsAr', { nullable: true }),
    detailsEn: t.exposeString('detailsEn', { nullable: true }),
    terms: t.expose('terms', { type: EntryTermsType, nullable: true }),
    eventId: t.exposeID('publishedEventId', {
      nullable: true,
      description: 'The latest event about the entry.',
    }),
    companies: t.field({
      type: [CompanyType],
      extensions: { maxItems: MAX_SHARE_LINE_COUNT, cost: FIELD_COSTS.value },
      resolve: (entry, _args, { runtime }) =>
        listCompanies(runtime.companies.getDirectory(), entry.companyIds),
    }),
  }),
});

builder.queryField('calendarEntries', (t) =>
  t.field({
    type: [CalendarEntryObject],
    description: 'The entries that overlap a range of days, by date and time.',
    args: {
      from: t.arg({ type: 'Date', description: 'Defaults to today in Cairo.' }),
      to: t.arg({
        type: 'Date',
        description: `At most, and by default, ${MAX_RANGE_DAYS} days after \`from\`.`,
      }),
      types: t.arg({ type: [EntryTypeEnum] }),
      companyIds: t.arg.idList(),
    },
    extensions: { maxItems: MAX_ENTRY_COUNT, cost: getQueryCost(MAX_ENTRY_COUNT) },
    resolve: (_root, args, { runtime }) => {
      const filter = { ...args, from: args.from ?? getMarketDay(runtime.now()) };
      parseInput(filterSchema, filter);
      return listEntries(runtime.db, filter);
    },
  }),
);

builder.objectField(EventType, 'calendarEntries', (t) =>
  t.field({
    type: [CalendarEntryObject],
    description: 'The entries that this event announced or amended, as they stand now.',
    extensions: { maxItems: MAX_ENTRIES_PER_EVENT, cost: MAX_ENTRIES_PER_EVENT * FIELD_COSTS.row },
    resolve: async (event, _args, context) => (await loadEventEntries(context, event.id)) ?? [],
  }),
);
