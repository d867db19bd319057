import type { Topic } from '@egx/rules/events';
import { RATE_DECISIONS } from '@egx/rules/fact-fields';
import type {
  AssemblyFacts,
  CapitalFacts,
  DealFacts,
  DividendFacts,
  DividendInstalment,
  EntitlementDates,
  IpoFacts,
  OfferTerms,
  Period,
  RateFacts,
  ResultsFacts,
} from '../../model/facts';
import type { Action } from '../../model/reading';
import { builder } from '../builder';

const MAX_INSTALMENT_COUNT = 12;

const NULLABLE = { nullable: true } as const;
const NULLABLE_DATE = { type: 'Date', nullable: true } as const;

export const BasisEnum = builder.enumType('ResultsBasis', {
  values: ['consolidated', 'standalone'] as const,
});
const CapitalActionEnum = builder.enumType('CapitalAction', {
  values: ['bonus', 'rights', 'split', 'reverse_split', 'increase', 'decrease'] as const,
});
const AssemblyTypeEnum = builder.enumType('AssemblyType', {
  values: ['ordinary', 'extraordinary', 'both'] as const,
});
export const RateDecisionEnum = builder.enumType('RateDecision', { values: RATE_DECISIONS });

const PeriodType = builder.objectRef<Period>('Period').implement({
  fields: (t) => ({
    start: t.expose('start', NULLABLE_DATE),
    end: t.expose('end', NULLABLE_DATE),
    monthCount: t.exposeInt('monthCount', NULLABLE),
  }),
});

const EntitlementDatesType = builder.interfaceRef<EntitlementDates>('EntitlementDates').implement({
  fields: (t) => ({
    cutOffDate: t.expose('cutOffDate', NULLABLE_DATE),
    exDate: t.expose('exDate', NULLABLE_DATE),
    paymentDate: t.expose('paymentDate', NULLABLE_DATE),
  }),
});

const OfferTermsType = builder.interfaceRef<OfferTerms>('OfferTerms').implement({
  fields: (t) => ({
    pricePerShare: t.exposeFloat('pricePerShare', NULLABLE),
    currency: t.exposeString('currency', NULLABLE),
    subscriptionStart: t.expose('subscriptionStart', NULLABLE_DATE),
    subscriptionEnd: t.expose('subscriptionEnd', NULLABLE_DATE),
  }),
});

const ResultsFactsType = builder.objectRef<ResultsFacts>('ResultsFacts');
ResultsFactsType.implement({
  fields: (t) => ({
    basis: t.expose('basis', { type: BasisEnum, nullable: true }),
    period: t.expose('period', { type: PeriodType, nullable: true }),
    priorPeriod: t.expose('priorPeriod', { type: PeriodType, nullable: true }),
    currency: t.exposeString('currency', NULLABLE),
    netProfit: t.exposeFloat('netProfit', NULLABLE),
    priorNetProfit: t.exposeFloat('priorNetProfit', NULLABLE),
    standalone: t.expose('standalone', { type: ResultsFactsType, nullable: true }),
  }),
});

const DividendInstalmentType = builder.objectRef<DividendInstalment>('DividendInstalment').implement({
  interfaces: [EntitlementDatesType],
  fields: (t) => ({ perShare: t.exposeFloat('perShare') }),
});

const DividendFactsType = builder.objectRef<DividendFacts>('DividendFacts').implement({
  interfaces: [EntitlementDatesType],
  fields: (t) => ({
    perShare: t.exposeFloat('perShare', NULLABLE),
    currency: t.exposeString('currency', NULLABLE),
    instalments: t.field({
      type: [DividendInstalmentType],
      extensions: { maxItems: MAX_INSTALMENT_COUNT },
      resolve: (facts) => facts.instalments ?? [],
    }),
  }),
});

const CapitalFactsType = builder.objectRef<CapitalFacts>('CapitalFacts').implement({
  interfaces: [EntitlementDatesType, OfferTermsType],
  fields: (t) => ({
    action: t.expose('action', { type: CapitalActionEnum, nullable: true }),
    shareRatio: t.exposeFloat('shareRatio', NULLABLE),
  }),
});

const DealFactsType = builder.objectRef<DealFacts>('DealFacts').implement({
  fields: (t) => ({
    pricePerShare: t.exposeFloat('pricePerShare', NULLABLE),
    currency: t.exposeString('currency', NULLABLE),
    stakePercent: t.exposeFloat('stakePercent', NULLABLE),
    offerStart: t.expose('offerStart', NULLABLE_DATE),
    offerEnd: t.expose('offerEnd', NULLABLE_DATE),
  }),
});

const IpoFactsType = builder.objectRef<IpoFacts>('IpoFacts').implement({
  interfaces: [OfferTermsType],
  fields: (t) => ({ stakePercent: t.exposeFloat('stakePercent', NULLABLE) }),
});

const AssemblyFactsType = builder.objectRef<AssemblyFacts>('AssemblyFacts').implement({
  fields: (t) => ({
    type: t.expose('type', { type: AssemblyTypeEnum, nullable: true }),
    date: t.expose('date', NULLABLE_DATE),
    time: t.exposeString('time', { nullable: true, description: 'Cairo time as HH:mm.' }),
  }),
});

const RateFactsType = builder.objectRef<RateFacts>('RateFacts').implement({
  fields: (t) => ({
    decision: t.expose('decision', { type: RateDecisionEnum, nullable: true }),
    changeBasisPoints: t.exposeFloat('changeBasisPoints', NULLABLE),
    depositRatePercent: t.exposeFloat('depositRatePercent', NULLABLE),
    lendingRatePercent: t.exposeFloat('lendingRatePercent', NULLABLE),
  }),
});

const TYPE_NAME_BY_TOPIC: Partial<Record<Topic, string>> = {
  results: ResultsFactsType.name,
  dividend: DividendFactsType.name,
  capital: CapitalFactsType.name,
  deal: DealFactsType.name,
  ipo: IpoFactsType.name,
  assembly: AssemblyFactsType.name,
  rate: RateFactsType.name,
};

export const EventFactsType = builder.unionType('EventFacts', {
  description: 'Amounts are in whole currency units, and a loss is negative.',
  types: [
    ResultsFactsType,
    DividendFactsType,
    CapitalFactsType,
    DealFactsType,
    IpoFactsType,
    AssemblyFactsType,
    RateFactsType,
  ],
});

type EventFacts = typeof EventFactsType.$inferType & { __typename: string };

/** Returns null for facts that are only shown as text. */
export function toEventFacts({ topic, facts }: Action): EventFacts | null {
  // The app would value the first company's shares at the offer price.
  if (topic === 'deal' && facts.hasUnknownTarget) return null;
  const typeName = TYPE_NAME_BY_TOPIC[topic];
  return typeName ? { __typename: typeName, ...facts } : null;
}
