import { DEFAULT_FEED_IMPORTANCE, MAX_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@egx/rules/limits';
import { number, object } from 'yup';
import { getFeedPage, type EventPage } from '../../events/feed';
import { isPaperwork } from '../../events/feed-entries';
import { companyIdsSchema } from '../../market/company-id-schemas';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { FIELD_COSTS, getPageSize } from '../field-limits';
import { EventKindEnum, EventType, TopicEnum } from './event';

export const feedArgumentsSchema = object({
  minImportance: number().min(MIN_IMPORTANCE).max(MAX_IMPORTANCE),
  companyIds: companyIdsSchema,
  ownedCompanyIds: companyIdsSchema,
  first: number().min(1).max(MAX_PAGE_SIZE),
}).strict();

export const EventPageType = builder.objectRef<EventPage>('EventPage').implement({
  fields: (t) => ({
    events: t.expose('events', { type: [EventType] }),
    nextCursor: t.exposeString('nextCursor', { nullable: true, description: 'Null on the last page.' }),
  }),
});

builder.objectField(EventType, 'isPaperwork', (t) =>
  t.boolean({
    description: 'Minutes, a periodic form, a daily treasury trade or a debt filing, of importance 1.',
    resolve: isPaperwork,
  }),
);

builder.queryField('feed', (t) =>
  t.field({
    type: EventPageType,
    description:
      'Published events by Cairo day, then importance, then ownership, then company size, then time. Later pages keep the ranking of the first.',
    args: {
      minImportance: t.arg.int({ required: true, defaultValue: DEFAULT_FEED_IMPORTANCE }),
      companyIds: t.arg.idList({ description: 'Only events of these companies.' }),
      kinds: t.arg({ type: [EventKindEnum], description: 'Only events of these kinds.' }),
      topic: t.arg({ type: TopicEnum, description: 'Only events with an action of this topic.' }),
      day: t.arg({ type: 'Date', description: 'Only events of this day.' }),
      omitsPaperwork: t.arg.boolean({ description: 'Leaves out the events with `isPaperwork`.' }),
      addedAfter: t.arg.string({
        description:
          'A `nextCursor`. Only events that were published, or ranked anew, since its first page was read.',
      }),
      ownedCompanyIds: t.arg.idList({ description: 'Events of these companies rank first among equals.' }),
      first: t.arg.int({ required: true, defaultValue: DEFAULT_PAGE_SIZE }),
      after: t.arg.string(),
    },
    extensions: { maxItems: getPageSize, cost: 2 * FIELD_COSTS.query },
    resolve: (_root, args, { runtime }) => {
      parseInput(feedArgumentsSchema, args);
      return getFeedPage(runtime, {
        ...args,
        companyIds: args.companyIds ?? null,
        kinds: args.kinds ?? null,
        ownedCompanyIds: args.ownedCompanyIds ?? [],
        pageSize: args.first,
        cursor: args.after ?? null,
      });
    },
  }),
);
