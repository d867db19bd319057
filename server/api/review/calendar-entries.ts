import { findEntry } from '../../calendar/entries';
import { listManualEntries, MAX_MANUAL_ENTRY_COUNT } from '../../calendar/manual';
import { deleteCalendarEntry, saveCalendarEntry } from '../../editing/calendar-entries';
import { parseInput } from '../../platform/validation';
import { listHistory, MAX_HISTORY_LENGTH } from '../../review/action-log';
import { builder } from '../builder';
import { CalendarEntryObject, entryIdSchema, EntryStatusEnum, EntryTypeEnum } from '../calendar/entries';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { findViewer, requireEditor } from '../viewer';
import { EditorActionType } from './event-review';

const EntryVersionInput = builder.inputType('CalendarEntryVersionInput', {
  fields: (t) => ({ id: t.id({ required: true }), sequence: t.int({ required: true }) }),
});

const CalendarEntryInput = builder.inputType('CalendarEntryInput', {
  description: 'Without a title, one is composed from the type and the company.',
  fields: (t) => ({
    type: t.field({ type: EntryTypeEnum, required: true }),
    status: t.field({ type: EntryStatusEnum, required: true }),
    companyId: t.id(),
    date: t.field({ type: 'Date', required: true }),
    endDate: t.field({ type: 'Date' }),
    time: t.string({ description: 'Cairo time as HH:mm.' }),
    titleAr: t.string(),
    titleEn: t.string(),
    detailsAr: t.string(),
    detailsEn: t.string(),
  }),
});

builder.mutationField('saveCalendarEntry', (t) =>
  t.id({
    description: "For editors: adds an entry, or replaces the content of `entry`. Returns the entry's id.",
    args: {
      input: t.arg({ type: CalendarEntryInput, required: true }),
      entry: t.arg({ type: EntryVersionInput }),
    },
    resolve: async (_root, { input, entry }, context) => {
      const editor = await requireEditor(context);
      parseInput(entryIdSchema, entry?.id);
      return saveCalendarEntry(context.runtime, editor.id, input, entry ?? undefined);
    },
  }),
);

builder.mutationField('deleteCalendarEntry', (t) =>
  t.boolean({
    description: 'For editors: deletes an entry for which `isManual` is true.',
    args: { entry: t.arg({ type: EntryVersionInput, required: true }) },
    resolve: async (_root, { entry }, context) => {
      const editor = await requireEditor(context);
      parseInput(entryIdSchema, entry.id);
      await deleteCalendarEntry(context.runtime, editor.id, entry);
      return true;
    },
  }),
);

builder.queryField('manualCalendarEntries', (t) =>
  t.field({
    type: [CalendarEntryObject],
    description: 'For editors: the manual entries of any date, the last edited first.',
    extensions: { maxItems: MAX_MANUAL_ENTRY_COUNT, cost: getQueryCost(MAX_MANUAL_ENTRY_COUNT) },
    resolve: async (_root, _args, context) => {
      await requireEditor(context);
      return listManualEntries(context.runtime.db);
    },
  }),
);

builder.objectField(CalendarEntryObject, 'isManual', (t) =>
  t.boolean({
    description: "False for an entry that follows an event's facts.",
    resolve: ({ noticeIds }) => noticeIds.length === 0,
  }),
);

builder.queryField('reviewCalendarEntry', (t) =>
  t.field({
    type: CalendarEntryObject,
    nullable: true,
    description: 'For editors.',
    args: { id: t.arg.id({ required: true }) },
    extensions: { cost: FIELD_COSTS.query },
    resolve: async (_root, { id }, context) => {
      await requireEditor(context);
      return entryIdSchema.isValidSync(id) ? findEntry(context.runtime.db, id) : null;
    },
  }),
);

builder.objectField(CalendarEntryObject, 'history', (t) =>
  t.field({
    type: [EditorActionType],
    nullable: true,
    description: 'Newest first. Null unless the viewer is an editor.',
    extensions: { maxItems: MAX_HISTORY_LENGTH, cost: getQueryCost(MAX_HISTORY_LENGTH) },
    resolve: async (entry, _args, context) =>
      (await findViewer(context))?.role === 'editor'
        ? listHistory(context.runtime.db, 'calendarEntryId', entry.id)
        : null,
  }),
);
