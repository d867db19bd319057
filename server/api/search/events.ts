import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_SEARCH_LENGTH } from '@egx/rules/limits';
import { number, object, string } from 'yup';
import { parseInput } from '../../platform/validation';
import { searchEvents } from '../../search/search-events';
import { builder } from '../builder';
import { EventPageType } from '../events/feed';
import { getPageSize } from '../field-limits';

/** Common words match a large part of the index. */
const SEARCH_COST = 45_000;

const searchArgumentsSchema = object({
  text: string().max(MAX_SEARCH_LENGTH),
  first: number().min(1).max(MAX_PAGE_SIZE),
});

builder.queryField('searchEvents', (t) =>
  t.field({
    type: EventPageType,
    description:
      'Published events, newest first, whose text or company has a word that starts with, or translates, each of the six longest words of `text`.',
    args: {
      text: t.arg.string({ required: true }),
      first: t.arg.int({ required: true, defaultValue: DEFAULT_PAGE_SIZE }),
      after: t.arg.string(),
    },
    extensions: { maxItems: getPageSize, cost: SEARCH_COST },
    resolve: (_root, args, { runtime }) => {
      parseInput(searchArgumentsSchema, args);
      return searchEvents(runtime, { text: args.text, pageSize: args.first, cursor: args.after ?? null });
    },
  }),
);
