import { MAX_SUCCESSOR_LOOKUP_COUNT } from '@egx/rules/calendar-export';
import { array } from 'yup';
import { MAX_ENTRY_COUNT, type VisibleEntry } from '../../calendar/entries';
import { findSuccessors } from '../../calendar/successors';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { getQueryCost } from '../field-limits';
import { CalendarEntryObject, entryIdSchema } from './entries';

const entryIdsSchema = array(entryIdSchema.required())
  .label('ids')
  .max(MAX_SUCCESSOR_LOOKUP_COUNT)
  .required();

const SuccessorType = builder.objectRef<[string, VisibleEntry | undefined]>('CalendarSuccessor').implement({
  fields: (t) => ({
    formerId: t.id({ resolve: ([formerId]) => formerId }),
    entry: t.field({
      type: CalendarEntryObject,
      nullable: true,
      description: 'Null when the entry was withdrawn and no other replaces it.',
      resolve: ([, entry]) => entry,
    }),
  }),
});

builder.queryField('calendarSuccessors', (t) =>
  t.field({
    type: [SuccessorType],
    description: 'What became of entries that a client has copied. Unknown ids are left out.',
    args: { ids: t.arg.idList({ required: true }) },
    extensions: { maxItems: MAX_SUCCESSOR_LOOKUP_COUNT, cost: getQueryCost(MAX_ENTRY_COUNT) },
    resolve: async (_root, { ids }, { runtime }) => [
      ...(await findSuccessors(runtime.db, parseInput(entryIdsSchema, ids))),
    ],
  }),
);
