import { toFactValues } from '@egx/rules/corrections';
import { SOURCE_ORIGINS } from '@egx/rules/manual-events';
import type { ActionInput } from '../../editing/action-input';
import { addManualEvent } from '../../editing/manual-events';
import { parseStatement } from '../../editing/statements';
import type { EventRow } from '../../events/tables';
import { builder, type RequestContext } from '../builder';
import { EventType, StageEnum, TopicEnum } from '../events/event';
import { RateDecisionEnum } from '../events/facts';
import { requireEditor } from '../viewer';
import { FactInput } from './corrections';

const SourceOriginEnum = builder.enumType('SourceOrigin', { values: SOURCE_ORIGINS });

const RateDecisionInput = builder.inputType('RateDecisionInput', {
  fields: (t) => ({
    decision: t.field({ type: RateDecisionEnum, required: true }),
    changeBasisPoints: t.int({ description: 'Unsigned. Required unless the rates are unchanged.' }),
    depositRatePercent: t.float({ required: true }),
    lendingRatePercent: t.float({ required: true }),
    url: t.string({ required: true }),
  }),
});

const ManualEventInput = builder.inputType('ManualEventInput', {
  fields: (t) => ({
    titleAr: t.string({ description: 'Required, except for a rate decision.' }),
    titleEn: t.string(),
    summaryAr: t.string(),
    summaryEn: t.string(),
    companyIds: t.idList({ required: true }),
    origin: t.field({ type: SourceOriginEnum, required: true }),
    url: t.string({ required: true }),
  }),
});

const IpoTermsInput = builder.inputType('IpoTermsInput', {
  fields: (t) => ({
    pricePerShare: t.float({ description: 'In Egyptian pounds.' }),
    stakePercent: t.float(),
    subscriptionStart: t.field({ type: 'Date' }),
    subscriptionEnd: t.field({ type: 'Date' }),
  }),
});

const ManualActionInput = builder.inputType('ManualActionInput', {
  fields: (t) => ({
    topic: t.field({ type: TopicEnum, required: true }),
    stage: t.field({ type: StageEnum }),
    facts: t.field({ type: [FactInput], required: true }),
  }),
});

const REPLACED_VERSION_OPTIONS = {
  description:
    "Replaces another editor's entry. It is `currentEvent.version` of the `VERSION_CONFLICT` error.",
};

async function publishStatement(
  context: RequestContext,
  input: { companyIds: string[] },
  action: ActionInput,
  replacedVersion: number | null | undefined,
): Promise<EventRow> {
  const { runtime } = context;
  const editor = await requireEditor(context);
  return addManualEvent(
    { runtime, editorId: editor.id, replacedVersion },
    parseStatement(runtime, input, action),
  );
}

builder.mutationFields((t) => ({
  addRateDecision: t.field({
    type: EventType,
    description: "`addEvent` for the central bank's decision.",
    args: {
      input: t.arg({ type: RateDecisionInput, required: true }),
      replacedVersion: t.arg.int(REPLACED_VERSION_OPTIONS),
    },
    resolve: (_root, { input: { url, ...values }, replacedVersion }, context) => {
      const input = { origin: 'cbe', url, companyIds: [] };
      return publishStatement(context, input, { topic: 'rate', values }, replacedVersion);
    },
  }),
  addEvent: t.field({
    type: EventType,
    description:
      'Publishes a statement. A second entry with the same origin, Arabic title, first company and day corrects the first.',
    args: {
      input: t.arg({ type: ManualEventInput, required: true }),
      action: t.arg({
        type: ManualActionInput,
        description: 'Without it, the topic and the facts are read from the text.',
      }),
      ipoTerms: t.arg({ type: IpoTermsInput, description: 'Stands for an `action` of the topic `ipo`.' }),
      replacedVersion: t.arg.int(REPLACED_VERSION_OPTIONS),
    },
    resolve: (_root, { input, action, ipoTerms, replacedVersion }, context) => {
      const actionInput: ActionInput = ipoTerms
        ? { topic: 'ipo', values: ipoTerms }
        : { ...action, values: toFactValues(action?.facts ?? []) };
      return publishStatement(context, input, actionInput, replacedVersion);
    },
  }),
}));
