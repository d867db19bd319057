import type { Localized } from '@egx/rules/language';
import { listFactSources, listFiledItems, type FactSource } from '../../events/fact-sources';
import { composeOtherTitles } from '../../events/wording/event-text';
import { listCompanies } from '../../model/company';
import type { Action } from '../../model/reading';
import { builder, LanguageEnum } from '../builder';
import { FIELD_COSTS } from '../field-limits';
import { createBatchLoader } from '../loader';
import { EventType, StageEnum, TopicEnum } from './event';
import { EventFactsType, toEventFacts } from './facts';

/** A board's decisions can hold results, a dividend, bonus shares and the call of an assembly. */
const MAX_OTHER_ACTION_COUNT = 3;
/** Twelve facts, each in two languages. */
const MAX_FACT_SOURCE_COUNT = 24;

const loadFiledItems = createBatchLoader(({ runtime }, eventIds) => listFiledItems(runtime.db, eventIds));

const EventActionType = builder.objectRef<Action & { title: Localized | null }>('EventAction').implement({
  description:
    'An action that a filing announces beside its main one. Its fields mean what those of `Event` do.',
  fields: (t) => ({
    topic: t.expose('topic', { type: TopicEnum }),
    action: t.string({ nullable: true, resolve: ({ facts }) => ('action' in facts ? facts.action : null) }),
    stage: t.expose('stage', { type: StageEnum }),
    titleAr: t.string({ nullable: true, resolve: ({ title }) => title?.ar }),
    titleEn: t.string({ nullable: true, resolve: ({ title }) => title?.en }),
    facts: t.field({ type: EventFactsType, nullable: true, resolve: (action) => toEventFacts(action) }),
  }),
});

const FactSourceType = builder.objectRef<FactSource>('FactSource').implement({
  description: 'The line of a filing that states a fact: `before`, then `figure`, then `after`.',
  fields: (t) => ({
    name: t.exposeString('name', { description: 'The field of the facts, such as `perShare`.' }),
    value: t.exposeString('value', { description: 'The value of that field, as text.' }),
    lang: t.expose('lang', { type: LanguageEnum }),
    before: t.exposeString('before'),
    figure: t.exposeString('figure'),
    after: t.exposeString('after'),
  }),
});

builder.objectFields(EventType, (t) => ({
  otherActions: t.field({
    type: [EventActionType],
    extensions: { maxItems: MAX_OTHER_ACTION_COUNT, cost: FIELD_COSTS.value },
    resolve: ({ reading, standing }, _args, { runtime }) => {
      if (!reading.otherActions) return [];
      const companies = listCompanies(runtime.companies.getDirectory(), reading.companyIds);
      const titles = composeOtherTitles({
        reading,
        standing,
        companies,
        items: [],
        quote: null,
        hasWithheldFigures: false,
      });
      return reading.otherActions.map((action, index) => ({ ...action, title: titles[index] ?? null }));
    },
  }),
  factSources: t.field({
    type: [FactSourceType],
    description: 'A computed fact, a press figure and a figure from a document have no entry.',
    extensions: { maxItems: MAX_FACT_SOURCE_COUNT, cost: FIELD_COSTS.batchedLookup },
    resolve: async (event, _args, context) =>
      listFactSources(event.reading, (await loadFiledItems(context, event.id)) ?? []),
  }),
}));
