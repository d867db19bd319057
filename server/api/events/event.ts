import {
  EVENT_KINDS,
  getEventKind,
  IMPORTANCE_REASON_CODES,
  STAGES,
  STANDINGS,
  TOPICS,
} from '@egx/rules/events';
import { getMarketDay } from '@egx/rules/market-time';
import { MAX_EVENT_COMPANY_COUNT, MAX_TEXT_LENGTHS } from '@egx/rules/review';
import { findPublishedEvent, listPublishedEvents } from '../../events/lookup';
import { listEventSources, type PublicSource } from '../../events/sources';
import type { EventRow } from '../../events/tables';
import { listCompanies } from '../../model/company';
import type { ImportanceReason } from '../../model/event';
import { builder, LanguageEnum } from '../builder';
import { FIELD_COSTS, getTextCost } from '../field-limits';
import { createBatchLoader } from '../loader';
import { CompanyType } from '../market/companies';
import { EventFactsType, toEventFacts } from './facts';

/** Twenty-five reports, each in two languages. */
export const MAX_LISTED_SOURCES = 50;

export const EventKindEnum = builder.enumType('EventKind', { values: EVENT_KINDS });
export const TopicEnum = builder.enumType('Topic', { values: TOPICS });
export const StageEnum = builder.enumType('Stage', { values: STAGES });
const StandingEnum = builder.enumType('Standing', { values: STANDINGS });
const ImportanceReasonCodeEnum = builder.enumType('ImportanceReasonCode', {
  values: IMPORTANCE_REASON_CODES,
});

const loadSources = createBatchLoader(({ runtime }, eventIds) => listEventSources(runtime, eventIds));

export const loadPublishedEvent = createBatchLoader(async ({ runtime }, eventIds) => {
  const events = await listPublishedEvents(runtime.db, [...eventIds]);
  return new Map(events.map((event) => [event.id, event]));
});

export const SourceType = builder.objectRef<PublicSource>('Source').implement({
  description: 'A filing or press item of an event, in one language.',
  fields: (t) => ({
    id: t.exposeID('id'),
    reportKey: t.exposeString('reportKey', { description: 'Equal for the translations of one report.' }),
    publisherNameAr: t.string({ resolve: (source) => source.publisherName.ar }),
    publisherNameEn: t.string({ resolve: (source) => source.publisherName.en }),
    isOfficial: t.exposeBoolean('isOfficial'),
    lang: t.expose('lang', { type: LanguageEnum }),
    title: t.exposeString('title'),
    url: t.exposeString('url', { nullable: true }),
    publishedAt: t.expose('publishedAt', { type: 'DateTime' }),
  }),
});

const ImportanceReasonType = builder.objectRef<ImportanceReason>('ImportanceReason').implement({
  fields: (t) => ({
    code: t.expose('code', { type: ImportanceReasonCodeEnum }),
    points: t.exposeInt('points'),
  }),
});

export const EventType = builder.objectRef<EventRow>('Event').implement({
  description:
    'One market event, however many items report it. A text that exists in one language is null in the other.',
  fields: (t) => ({
    id: t.exposeID('id'),
    kind: t.field({
      type: EventKindEnum,
      resolve: (event) => getEventKind(event.reading.topic, event.standing),
    }),
    topic: t.field({ type: TopicEnum, resolve: (event) => event.reading.topic }),
    action: t.string({
      nullable: true,
      description: 'Narrows a capital, deal or halt topic, such as `bonus`, `tender_offer` or `suspension`.',
      resolve: ({ reading }) => ('action' in reading.facts ? reading.facts.action : null),
    }),
    stage: t.field({ type: StageEnum, resolve: (event) => event.reading.stage }),
    standing: t.expose('standing', { type: StandingEnum }),
    importance: t.exposeInt('importance'),
    importanceReasons: t.expose('importanceReasons', {
      type: [ImportanceReasonType],
      extensions: { maxItems: IMPORTANCE_REASON_CODES.length },
    }),
    titleAr: t.exposeString('titleAr', { nullable: true }),
    titleEn: t.exposeString('titleEn', { nullable: true }),
    summaryAr: t.exposeString('summaryAr', {
      nullable: true,
      extensions: { cost: getTextCost(MAX_TEXT_LENGTHS.summaryAr) },
    }),
    summaryEn: t.exposeString('summaryEn', {
      nullable: true,
      extensions: { cost: getTextCost(MAX_TEXT_LENGTHS.summaryEn) },
    }),
    whyAr: t.exposeString('whyAr', {
      nullable: true,
      extensions: { cost: getTextCost(MAX_TEXT_LENGTHS.whyAr) },
    }),
    whyEn: t.exposeString('whyEn', {
      nullable: true,
      extensions: { cost: getTextCost(MAX_TEXT_LENGTHS.whyEn) },
    }),
    facts: t.field({ type: EventFactsType, nullable: true, resolve: (event) => toEventFacts(event.reading) }),
    publishedAt: t.expose('publishedAt', {
      type: 'DateTime',
      nullable: true,
      description: 'When readers could first see the event. Later than `rankedAt` if its source was late.',
    }),
    rankedAt: t.expose('rankedAt', {
      type: 'DateTime',
      description: 'The time of the item that last raised the importance.',
    }),
    day: t.field({
      type: 'Date',
      description: 'The feed section: the Cairo day of `rankedAt`.',
      resolve: (event) => getMarketDay(event.rankedAt),
    }),
    companies: t.field({
      type: [CompanyType],
      extensions: { maxItems: MAX_EVENT_COMPANY_COUNT, cost: FIELD_COSTS.value },
      resolve: (event, _args, { runtime }) =>
        listCompanies(runtime.companies.getDirectory(), event.reading.companyIds),
    }),
    sourceCount: t.exposeInt('sourceCount', { description: 'Reports, not counting translations.' }),
    sources: t.field({
      type: [SourceType],
      description: `The ${MAX_LISTED_SOURCES} oldest, oldest first.`,
      extensions: { maxItems: MAX_LISTED_SOURCES, cost: MAX_LISTED_SOURCES * FIELD_COSTS.row },
      resolve: async (event, _args, context) => (await loadSources(context, event.id)) ?? [],
    }),
  }),
});

builder.queryField('event', (t) =>
  t.field({
    type: EventType,
    nullable: true,
    description: 'A published event. The id of a merged event returns the event that it was merged into.',
    args: { id: t.arg.id({ required: true }) },
    extensions: { cost: FIELD_COSTS.query },
    resolve: (_root, { id }, { runtime }) => findPublishedEvent(runtime.db, id),
  }),
);
