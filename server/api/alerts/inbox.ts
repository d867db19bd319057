import { ALERT_KINDS, ALERT_RESULTS } from '@egx/rules/alerts';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@egx/rules/limits';
import { GRAPHQL_MAX_INT } from 'graphql';
import { number, object, string } from 'yup';
import {
  countUnreadAlerts,
  getInboxPage,
  markAlertsRead,
  markEventAlertsRead,
  type InboxEntry,
  type InboxPage,
} from '../../alerts/inbox';
import { selectVisibleEntries } from '../../calendar/entries';
import { parseInput } from '../../platform/validation';
import { UserType } from '../accounts/user';
import { builder } from '../builder';
import { CalendarEntryObject } from '../calendar/entries';
import { EventType, loadPublishedEvent } from '../events/event';
import { FIELD_COSTS, getPageSize } from '../field-limits';
import { createBatchLoader } from '../loader';
import { requireUser } from '../viewer';

const alertIdSchema = number().typeError('${path} must be an alert id').integer().min(1).max(GRAPHQL_MAX_INT);
const pageArgumentsSchema = object({
  first: number().required().min(1).max(MAX_PAGE_SIZE),
  after: alertIdSchema.nullable(),
});
const markReadArgumentsSchema = object({ upTo: alertIdSchema.required() });
const eventArgumentsSchema = object({ eventId: string().required().uuid() });

const loadCalendarEntry = createBatchLoader(async ({ runtime }, entryIds) => {
  const entries = await selectVisibleEntries(runtime.db).where('id', 'in', entryIds).execute();
  return new Map(entries.map((entry) => [entry.id, entry]));
});

export const AlertResultEnum = builder.enumType('AlertResult', {
  description:
    '`suppressed`: quiet hours. `skipped`: alerts were off or paused on the server, or the event was not published at the time.',
  values: ALERT_RESULTS,
});
const AlertKindEnum = builder.enumType('AlertKind', { values: ALERT_KINDS });

const AlertType = builder.objectRef<InboxEntry>('Alert').implement({
  description: 'An alert that the user qualified for, whether or not it was sent.',
  fields: (t) => ({
    id: t.id({ resolve: (entry) => String(entry.batchId) }),
    kind: t.expose('kind', { type: AlertKindEnum }),
    result: t.expose('result', { type: AlertResultEnum }),
    qualifiedAt: t.expose('qualifiedAt', { type: 'DateTime' }),
    isRead: t.exposeBoolean('isRead'),
    event: t.field({
      type: EventType,
      nullable: true,
      description: 'After a merge, the surviving event. Null for the reminder of a manual calendar entry.',
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: ({ eventId }, _args, context) => (eventId ? loadPublishedEvent(context, eventId) : null),
    }),
    calendarEntry: t.field({
      type: CalendarEntryObject,
      nullable: true,
      description: 'The entry of a reminder.',
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: ({ calendarEntryId }, _args, context) =>
        calendarEntryId ? loadCalendarEntry(context, calendarEntryId) : null,
    }),
  }),
});

const AlertPageType = builder.objectRef<InboxPage>('AlertPage').implement({
  fields: (t) => ({
    alerts: t.expose('entries', { type: [AlertType] }),
    nextCursor: t.exposeString('nextCursor', { nullable: true, description: 'Null on the last page.' }),
  }),
});

builder.objectFields(UserType, (t) => ({
  inbox: t.field({
    type: AlertPageType,
    description: 'Alerts of published events and calendar entries, newest first.',
    args: { first: t.arg.int({ required: true, defaultValue: DEFAULT_PAGE_SIZE }), after: t.arg.string() },
    extensions: { maxItems: getPageSize, cost: FIELD_COSTS.query },
    resolve: (user, args, { runtime }) => {
      const { first, after } = parseInput(pageArgumentsSchema, args);
      return getInboxPage(runtime.db, user.id, first, after);
    },
  }),
  unreadAlertCount: t.int({
    extensions: { cost: FIELD_COSTS.query },
    resolve: (user, _args, { runtime }) => countUnreadAlerts(runtime.db, user.id),
  }),
}));

builder.mutationField('markAlertsRead', (t) =>
  t.field({
    type: UserType,
    description: 'Marks the alert with the id `upTo`, and every older one, as read.',
    args: { upTo: t.arg.id({ required: true }) },
    resolve: async (_root, args, context) => {
      const viewer = await requireUser(context);
      await markAlertsRead(context.runtime.db, viewer.id, parseInput(markReadArgumentsSchema, args).upTo);
      return viewer;
    },
  }),
);

builder.mutationField('markEventAlertsRead', (t) =>
  t.field({
    type: UserType,
    description: 'Marks the alerts of one event as read.',
    args: { eventId: t.arg.id({ required: true }) },
    resolve: async (_root, args, context) => {
      const viewer = await requireUser(context);
      const { eventId } = parseInput(eventArgumentsSchema, args);
      await markEventAlertsRead(context.runtime.db, viewer.id, eventId);
      return viewer;
    },
  }),
);
