import { DEFAULT_PAGE_SIZE } from '@egx/rules/limits';
import { REVIEW_LISTS } from '@egx/rules/review';
import { object, string } from 'yup';
import { findEvent } from '../../events/lookup';
import { parseInput } from '../../platform/validation';
import { countReviewEvents, getReviewPage } from '../../review/lists';
import { builder } from '../builder';
import { EventType } from '../events/event';
import { EventPageType } from '../events/feed';
import { FIELD_COSTS } from '../field-limits';
import { requireEditor } from '../viewer';

const ReviewListEnum = builder.enumType('ReviewList', { values: REVIEW_LISTS });

const pageArgumentsSchema = object({ after: string().uuid().nullable().default(null) });

builder.queryFields((t) => ({
  reviewEvents: t.field({
    type: EventPageType,
    description:
      'For editors. `flagged` and `reported` list the most urgent event first, the others the newest.',
    args: { list: t.arg({ type: ReviewListEnum, required: true }), after: t.arg.string() },
    extensions: { maxItems: DEFAULT_PAGE_SIZE, cost: FIELD_COSTS.query },
    resolve: async (_root, args, context) => {
      await requireEditor(context);
      const { after } = parseInput(pageArgumentsSchema, args);
      return getReviewPage(context.runtime.db, args.list, DEFAULT_PAGE_SIZE, after);
    },
  }),
  reviewEventCount: t.int({
    description: 'For editors.',
    args: { list: t.arg({ type: ReviewListEnum, required: true }) },
    extensions: { cost: FIELD_COSTS.query },
    resolve: async (_root, { list }, context) => {
      await requireEditor(context);
      return countReviewEvents(context.runtime.db, list);
    },
  }),
  reviewEvent: t.field({
    type: EventType,
    nullable: true,
    description:
      'For editors: an event of any status. A merged id returns the event that it was merged into.',
    args: { id: t.arg.id({ required: true }) },
    extensions: { cost: FIELD_COSTS.query },
    resolve: async (_root, { id }, context) => {
      await requireEditor(context);
      return findEvent(context.runtime.db, id);
    },
  }),
}));
