import { GRAPHQL_MAX_INT } from 'graphql';
import { number, object } from 'yup';
import {
  approveEvent,
  editEventText,
  resetEventText,
  setEventCompanies,
  setEventHidden,
  setEventImportance,
} from '../../editing/edits';
import { mergeDuplicate, splitSource } from '../../editing/regrouping';
import type { EditRequest, EventVersion } from '../../editing/run-action';
import { parseInput } from '../../platform/validation';
import { builder, type RequestContext } from '../builder';
import { EventType } from '../events/event';
import { requireEditor } from '../viewer';

const approvalSchema = object({ lastReportId: number().integer().min(0).max(GRAPHQL_MAX_INT).nullable() });

export const EventVersionInput = builder.inputType('EventVersionInput', {
  description: 'An event as the editor saw it. An outdated version fails with `VERSION_CONFLICT`.',
  fields: (t) => ({ id: t.id({ required: true }), version: t.int({ required: true }) }),
});

const EventTextInput = builder.inputType('EventTextInput', {
  description: 'The whole text of an event. An empty or absent field has no text.',
  fields: (t) => ({
    titleAr: t.string(),
    titleEn: t.string(),
    whyAr: t.string(),
    whyEn: t.string(),
    summaryAr: t.string(),
    summaryEn: t.string(),
  }),
});

export async function authorizeEdit(context: RequestContext, event: EventVersion): Promise<EditRequest> {
  const editor = await requireEditor(context);
  return { runtime: context.runtime, editorId: editor.id, event };
}

builder.mutationFields((t) => {
  const event = t.arg({ type: EventVersionInput, required: true });
  return {
    approveEvent: t.field({
      type: EventType,
      description: 'Clears the flags and resolves the reports. Fails while the text has advice.',
      args: {
        event,
        lastReportId: t.arg.id({
          description: 'The newest report that the editor saw. Later ones stay open.',
        }),
        confirmsFigures: t.arg.boolean({
          required: true,
          defaultValue: false,
          description: 'Publishes the figures that were withheld as implausible.',
        }),
      },
      resolve: async (_root, args, context) => {
        const request = await authorizeEdit(context, args.event);
        const lastReportId = parseInput(approvalSchema, args).lastReportId ?? 0;
        return approveEvent(request, { lastReportId, confirmsFigures: args.confirmsFigures });
      },
    }),
    editEventText: t.field({
      type: EventType,
      description:
        'A held event is published as soon as its text has no advice. Another figure in a title corrects the fact.',
      args: { event, text: t.arg({ type: EventTextInput, description: 'Null restores the composed text.' }) },
      resolve: async (_root, args, context) => {
        const request = await authorizeEdit(context, args.event);
        return args.text ? editEventText(request, args.text) : resetEventText(request);
      },
    }),
    setEventImportance: t.field({
      type: EventType,
      args: { event, importance: t.arg.int({ description: 'Null restores the computed importance.' }) },
      resolve: async (_root, args, context) =>
        setEventImportance(await authorizeEdit(context, args.event), args.importance ?? null),
    }),
    setEventCompanies: t.field({
      type: EventType,
      args: {
        event,
        companyIds: t.arg.idList({
          description: 'The subject of the news first. Null restores the detected ones.',
        }),
      },
      resolve: async (_root, args, context) =>
        setEventCompanies(await authorizeEdit(context, args.event), args.companyIds ?? null),
    }),
    setEventHidden: t.field({
      type: EventType,
      args: { event, isHidden: t.arg.boolean({ required: true }) },
      resolve: async (_root, args, context) =>
        setEventHidden(await authorizeEdit(context, args.event), args.isHidden),
    }),
    mergeEvent: t.field({
      type: EventType,
      description: 'Merges `event` into `target`, and returns `target`.',
      args: { event, target: t.arg({ type: EventVersionInput, required: true }) },
      resolve: async (_root, args, context) =>
        mergeDuplicate(await authorizeEdit(context, args.target), args.event),
    }),
    splitSource: t.field({
      type: EventType,
      description: 'Moves a source and its translations to a new event, and returns the event that it left.',
      args: { event, sourceId: t.arg.id({ required: true }) },
      resolve: async (_root, args, context) =>
        splitSource(await authorizeEdit(context, args.event), args.sourceId),
    }),
  };
});
