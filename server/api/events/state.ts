import { EVENT_STATES } from '@egx/rules/events';
import { MAX_STEP_COUNT } from '../../events/matters/steps';
import { composeStateNote, STEP_LABELS } from '../../events/matters/wording';
import { STEP_KINDS, type MatterStep } from '../../model/matter';
import { builder } from '../builder';
import { EventType } from './event';

const NOTE_DESCRIPTION = 'What changed and when, or what a denial denies. One sentence on a line.';
const REPORTED_TITLE_DESCRIPTION = 'The title as it was before a later event changed the matter.';

const EventStateEnum = builder.enumType('EventState', { values: EVENT_STATES });
const StepKindEnum = builder.enumType('MatterStepKind', { values: STEP_KINDS });

const MatterStepType = builder.objectRef<MatterStep>('MatterStep').implement({
  fields: (t) => ({
    kind: t.expose('kind', { type: StepKindEnum }),
    labelAr: t.string({ resolve: ({ kind }) => STEP_LABELS[kind].ar }),
    labelEn: t.string({ resolve: ({ kind }) => STEP_LABELS[kind].en }),
    date: t.expose('date', { type: 'Date', nullable: true, description: 'Null until it is announced.' }),
    time: t.exposeString('time', { nullable: true, description: 'Cairo time as HH:mm.' }),
    isDone: t.boolean({
      description: 'A filing says that it took place. A scheduled step passes with its date instead.',
      resolve: ({ isDone = false }) => isDone,
    }),
  }),
});

builder.objectFields(EventType, (t) => ({
  state: t.expose('state', {
    type: EventStateEnum,
    description:
      'Whether what the event announced still holds. Its texts, `stage` and `facts` are the present ones.',
  }),
  stateNoteAr: t.string({
    nullable: true,
    description: NOTE_DESCRIPTION,
    resolve: (event) => composeStateNote(event)?.ar,
  }),
  stateNoteEn: t.string({
    nullable: true,
    description: NOTE_DESCRIPTION,
    resolve: (event) => composeStateNote(event)?.en,
  }),
  reportedTitleAr: t.string({
    nullable: true,
    description: REPORTED_TITLE_DESCRIPTION,
    resolve: ({ development, titleAr }) => (development?.cause && development.reported?.title.ar) ?? titleAr,
  }),
  reportedTitleEn: t.string({
    nullable: true,
    description: REPORTED_TITLE_DESCRIPTION,
    resolve: ({ development, titleEn }) => (development?.cause && development.reported?.title.en) ?? titleEn,
  }),
  latestEventId: t.id({
    nullable: true,
    description: 'The later event that revised, cancelled, denied or ended this one.',
    resolve: ({ development }) => development?.latestEventId,
  }),
  steps: t.field({
    type: [MatterStepType],
    description: 'The past and coming steps of the matter, in order. Empty for a matter of one step.',
    extensions: { maxItems: MAX_STEP_COUNT },
    resolve: ({ development }) => development?.steps ?? [],
  }),
  hasWithdrawnTerms: t.boolean({
    description: 'A later filing withdrew `facts`, and gave no terms in their place that could be read.',
    resolve: ({ development }) =>
      development?.cause !== undefined && !['revision', 'end'].includes(development.cause.effect),
  }),
}));
