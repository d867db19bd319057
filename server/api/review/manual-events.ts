import {
  ipoTermsSchema,
  manualEventSchema,
  rateDecisionSchema,
  SOURCE_ORIGINS,
} from '@egx/rules/manual-events';
import { parseCompanyIds } from '../../editing/company-ids';
import { addManualEvent } from '../../editing/manual-events';
import { createIpoStatement, createRateStatement, createTextStatement } from '../../editing/statements';
import { parseInput } from '../../platform/validation';
import { builder } from '../builder';
import { EventType } from '../events/event';
import { RateDecisionEnum } from '../events/facts';
import { requireEditor } from '../viewer';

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
    titleAr: t.string({ required: true }),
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

const REPLACED_VERSION_OPTIONS = {
  description:
    "Replaces another editor's entry. It is `currentEvent.version` of the `VERSION_CONFLICT` error.",
};

builder.mutationFields((t) => ({
  addRateDecision: t.field({
    type: EventType,
    description: "Publishes the central bank's decision. A second entry on the same day corrects the first.",
    args: {
      input: t.arg({ type: RateDecisionInput, required: true }),
      replacedVersion: t.arg.int(REPLACED_VERSION_OPTIONS),
    },
    resolve: async (_root, { input, replacedVersion }, context) => {
      const editor = await requireEditor(context);
      return addManualEvent(
        { runtime: context.runtime, editorId: editor.id, replacedVersion },
        createRateStatement(parseInput(rateDecisionSchema, input)),
      );
    },
  }),
  addEvent: t.field({
    type: EventType,
    description:
      'Publishes a statement. A second entry with the same origin, Arabic title and day corrects the first.',
    args: {
      input: t.arg({ type: ManualEventInput, required: true }),
      ipoTerms: t.arg({ type: IpoTermsInput, description: 'Makes the event an IPO.' }),
      replacedVersion: t.arg.int(REPLACED_VERSION_OPTIONS),
    },
    resolve: async (_root, { input, ipoTerms, replacedVersion }, context) => {
      const editor = await requireEditor(context);
      const fields = {
        ...parseInput(manualEventSchema, input),
        companyIds: parseCompanyIds(context.runtime, input.companyIds),
      };
      const statement = ipoTerms
        ? createIpoStatement(fields, parseInput(ipoTermsSchema, ipoTerms))
        : createTextStatement(fields);
      return addManualEvent({ runtime: context.runtime, editorId: editor.id, replacedVersion }, statement);
    },
  }),
}));
