import { toFactValues, type FactEntry } from '@egx/rules/corrections';
import { MATERIAL_TOPICS, TOPICS } from '@egx/rules/events';
import { listFactFields } from '@egx/rules/fact-fields';
import { correctEvent, resetCorrections } from '../../editing/corrections';
import { undoLastAction } from '../../editing/edits';
import { listActiveCorrections } from '../../events/corrections';
import { getFactValues } from '../../events/fact-values';
import { getReportedReading } from '../../events/matters/development';
import type { Correction } from '../../model/event';
import { listActions, type Action } from '../../model/reading';
import { findUndoableAction } from '../../review/action-log';
import { builder } from '../builder';
import { EventType, StageEnum, TopicEnum } from '../events/event';
import { FIELD_COSTS } from '../field-limits';
import { authorizeEdit, EventVersionInput } from './edits';
import { EditorActionTypeEnum, EventReviewType } from './event-review';

const MAX_FACT_COUNT = Math.max(...TOPICS.map((topic) => listFactFields(topic).length));

interface ReviewedFact extends FactEntry {
  sourceValue: string | undefined;
}

export const FactInput = builder.inputType('FactInput', {
  fields: (t) => ({
    name: t.string({ required: true, description: 'A field of the topic in `rules/fact-fields.ts`.' }),
    value: t.string({ description: 'As typed. Null or empty for a fact that is not stated.' }),
  }),
});

const CorrectionInput = builder.inputType('CorrectionInput', {
  description: 'What it leaves out stays as it is.',
  fields: (t) => ({
    otherAction: t.field({
      type: TopicEnum,
      description: 'Selects an action other than the main one, by its topic.',
    }),
    companyIds: t.idList({ description: 'The subject of the news first.' }),
    topic: t.field({ type: TopicEnum }),
    stage: t.field({ type: StageEnum }),
    facts: t.field({ type: [FactInput] }),
  }),
});

const ReviewedFactType = builder.objectRef<ReviewedFact>('ReviewedFact').implement({
  fields: (t) => ({
    name: t.exposeString('name'),
    value: t.exposeString('value', { nullable: true }),
    sourceValue: t.exposeString('sourceValue', {
      nullable: true,
      description: 'The value that an editor replaced. It equals `value` for a fact that is not corrected.',
    }),
  }),
});

const ReviewedActionType = builder
  .objectRef<Action & { correction?: Correction }>('ReviewedAction')
  .implement({
    fields: (t) => ({
      topic: t.expose('topic', { type: TopicEnum }),
      stage: t.expose('stage', { type: StageEnum }),
      facts: t.field({
        type: [ReviewedFactType],
        extensions: { maxItems: MAX_FACT_COUNT },
        resolve: (action) => listReviewedFacts(action, action.correction),
      }),
    }),
  });

function listReviewedFacts(action: Action, correction: Correction | undefined): ReviewedFact[] {
  return Object.entries({ ...correction?.values, ...getFactValues(action) }).map(([name, value]) => {
    const sourceValue =
      correction && correction.values[name] === value ? correction.sourceValues[name] : value;
    return { name, value: value?.toString(), sourceValue: sourceValue?.toString() };
  });
}

builder.objectFields(EventReviewType, (t) => ({
  actions: t.field({
    type: [ReviewedActionType],
    description: "What the event's own sources announce, as corrected. The main action is first.",
    extensions: { maxItems: MATERIAL_TOPICS.length },
    resolve: (event) =>
      listActions(getReportedReading(event)).map((action) => ({
        ...action,
        correction: listActiveCorrections(event.overrides, event.standing).find(
          ({ topic }) => topic === action.topic,
        ),
      })),
  }),
  hasCorrectedFacts: t.boolean({
    resolve: (event) => listActiveCorrections(event.overrides, event.standing).length > 0,
  }),
  undoableAction: t.field({
    type: EditorActionTypeEnum,
    nullable: true,
    description: 'The action that `undoEventAction` would revert.',
    extensions: { cost: FIELD_COSTS.query },
    resolve: async (event, _args, { runtime }) => (await findUndoableAction(runtime.db, event.id))?.type,
  }),
}));

builder.mutationFields((t) => {
  const event = t.arg({ type: EventVersionInput, required: true });
  return {
    correctEvent: t.field({
      type: EventType,
      description:
        'Corrects companies, topic, stage and facts. Wording, importance, calendar and alerts follow.',
      args: {
        event,
        correction: t.arg({ type: CorrectionInput, description: "Null restores the sources' values." }),
      },
      resolve: async (_root, { correction, ...args }, context) => {
        const request = await authorizeEdit(context, args.event);
        if (!correction) return resetCorrections(request);
        return correctEvent(request, { ...correction, values: toFactValues(correction.facts ?? []) });
      },
    }),
    undoEventAction: t.field({
      type: EventType,
      description: 'Reverts the last correction, edit or approval. Repeating it reverts the one before.',
      args: { event },
      resolve: async (_root, args, context) => undoLastAction(await authorizeEdit(context, args.event)),
    }),
  };
});
