import { EVENT_STATUSES } from '@egx/rules/events';
import { EDITOR_ACTION_TYPES, FLAG_REASONS, TEXT_FIELDS } from '@egx/rules/review';
import { createFiguresFlag, includesFlag } from '../../events/flags';
import { toPublicSource } from '../../events/sources';
import type { EventRow } from '../../events/tables';
import type { StoredItem } from '../../model/event';
import { isOfficialItem } from '../../model/source-item';
import { parseFiling } from '../../reading/filings/filing';
import { listHistory, MAX_HISTORY_LENGTH, type HistoryEntry } from '../../review/action-log';
import { listEventItems } from '../../review/event-items';
import { listMergeCandidates, MAX_MERGE_CANDIDATE_COUNT } from '../../review/lists';
import {
  ADVICE_REPORTER_THRESHOLD,
  countOpenReports,
  listOpenReports,
  MAX_LISTED_REPORT_COUNT,
} from '../../review/reports';
import type { FieldChange } from '../../review/tables';
import { builder } from '../builder';
import { EventType, MAX_LISTED_SOURCES, SourceType } from '../events/event';
import { FIELD_COSTS, getQueryCost } from '../field-limits';
import { createBatchLoader } from '../loader';
import { findViewer } from '../viewer';
import { ReportType } from './reports';

/** More than any form of an editor has fields. */
const MAX_CHANGES_PER_ACTION = 20;
/** Parsing a filing and sending its text. */
const SOURCE_BODY_COST = 1000;
/** With an expired token, the field creates an error for each event. */
const VIEWER_CHECK_COST = 200;

const EventStatusEnum = builder.enumType('EventStatus', { values: EVENT_STATUSES });
const FlagReasonEnum = builder.enumType('FlagReason', { values: FLAG_REASONS });
const TextFieldEnum = builder.enumType('TextField', { values: TEXT_FIELDS });
export const EditorActionTypeEnum = builder.enumType('EditorActionType', { values: EDITOR_ACTION_TYPES });

const loadReportCounts = createBatchLoader(({ runtime }, eventIds) => countOpenReports(runtime.db, eventIds));

type SourceText = StoredItem & { hasWithheldFigures: boolean };

const SourceTextType = builder.objectRef<SourceText>('SourceText').implement({
  fields: (t) => ({
    source: t.field({
      type: SourceType,
      extensions: { cost: FIELD_COSTS.value },
      resolve: (item, _args, { runtime }) => toPublicSource(item, runtime.feeds),
    }),
    body: t.string({
      description: 'The text of a filing without its header, or the lead of a press item.',
      extensions: { cost: SOURCE_BODY_COST },
      resolve: (item) => (isOfficialItem(item) ? parseFiling(item).content.trim() : item.body),
    }),
    hasWithheldFigures: t.exposeBoolean('hasWithheldFigures', {
      description: 'True while an `implausible_figures` flag of the event refers to this source.',
    }),
  }),
});

const FieldChangeType = builder.objectRef<FieldChange>('FieldChange').implement({
  fields: (t) => ({
    field: t.exposeString('field'),
    oldValue: t.exposeString('oldValue', { nullable: true }),
    newValue: t.exposeString('newValue', { nullable: true }),
  }),
});

export const EditorActionType = builder.objectRef<HistoryEntry>('EditorAction').implement({
  fields: (t) => ({
    id: t.id({ resolve: (action) => String(action.id) }),
    type: t.expose('type', { type: EditorActionTypeEnum }),
    editorEmail: t.exposeString('editorEmail', {
      nullable: true,
      description: 'Null for a deleted account.',
    }),
    changes: t.expose('changes', {
      type: [FieldChangeType],
      extensions: { maxItems: MAX_CHANGES_PER_ACTION },
    }),
    createdAt: t.expose('createdAt', { type: 'DateTime' }),
  }),
});

export const EventReviewType = builder.objectRef<EventRow>('EventReview').implement({
  fields: (t) => ({
    version: t.exposeInt('version', { description: 'Every edit must name the version that the editor saw.' }),
    status: t.expose('status', { type: EventStatusEnum }),
    flagReasons: t.field({
      type: [FlagReasonEnum],
      extensions: { maxItems: FLAG_REASONS.length, cost: FIELD_COSTS.batchedLookup },
      resolve: async (event, _args, context) => {
        const reasons = new Set(event.flags.map((flag) => flag.reason));
        const { adviceReporterCount = 0 } = (await loadReportCounts(context, event.id)) ?? {};
        if (adviceReporterCount >= ADVICE_REPORTER_THRESHOLD) reasons.add('advice_reports');
        return FLAG_REASONS.filter((reason) => reasons.has(reason));
      },
    }),
    editedFields: t.field({
      type: [TextFieldEnum],
      extensions: { maxItems: TEXT_FIELDS.length },
      resolve: ({ overrides }) => TEXT_FIELDS.filter((field) => overrides.text?.[field] !== undefined),
    }),
    hasEditedImportance: t.boolean({ resolve: ({ overrides }) => overrides.importance !== undefined }),
    hasEditedCompanies: t.boolean({ resolve: ({ overrides }) => overrides.companyIds !== undefined }),
    openReportCount: t.int({
      extensions: { cost: FIELD_COSTS.batchedLookup },
      resolve: async (event, _args, context) => (await loadReportCounts(context, event.id))?.reportCount ?? 0,
    }),
    openReports: t.field({
      type: [ReportType],
      description: `The ${MAX_LISTED_REPORT_COUNT} newest, newest first.`,
      extensions: { maxItems: MAX_LISTED_REPORT_COUNT, cost: FIELD_COSTS.query },
      resolve: (event, _args, { runtime }) => listOpenReports(runtime.db, event.id),
    }),
    sourceTexts: t.field({
      type: [SourceTextType],
      extensions: { maxItems: MAX_LISTED_SOURCES, cost: FIELD_COSTS.query },
      resolve: async ({ id, flags }, _args, { runtime }) => {
        const items = await listEventItems(runtime.db, id);
        return items.map((item) => ({
          ...item,
          hasWithheldFigures: includesFlag(flags, createFiguresFlag(item)),
        }));
      },
    }),
    history: t.field({
      type: [EditorActionType],
      description: 'Newest first.',
      extensions: { maxItems: MAX_HISTORY_LENGTH, cost: getQueryCost(MAX_HISTORY_LENGTH) },
      resolve: (event, _args, { runtime }) => listHistory(runtime.db, 'eventId', event.id),
    }),
    mergeCandidates: t.field({
      type: [EventType],
      description: 'The events of the surrounding days, the likeliest duplicates first.',
      extensions: { maxItems: MAX_MERGE_CANDIDATE_COUNT, cost: FIELD_COSTS.query },
      resolve: (event, _args, { runtime }) => listMergeCandidates(runtime.db, event),
    }),
  }),
});

builder.objectField(EventType, 'review', (t) =>
  t.field({
    type: EventReviewType,
    nullable: true,
    description: 'Null unless the viewer is an editor.',
    extensions: { cost: VIEWER_CHECK_COST },
    resolve: async (event, _args, context) => ((await findViewer(context))?.role === 'editor' ? event : null),
  }),
);
