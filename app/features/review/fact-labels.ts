import type { Stage, Topic } from '@egx/rules/events';
import type { FactField, FactName } from '@egx/rules/fact-fields';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getSubjectLabel } from '../../components/event/event-labels';
import { ASSEMBLY_LABELS } from '../event/facts/assembly-facts';
import { DECISION_LABELS } from '../event/facts/rate-facts';

export const STAGE_LABELS: Record<Stage, MessageDescriptor> = {
  unstated: msg`Not stated`,
  intended: msg`Under study`,
  proposed: msg({ message: 'Proposed', context: 'stage' }),
  approved: msg({ message: 'Approved', context: 'stage' }),
  declared: msg`Declared as final`,
  completed: msg({ message: 'Completed', context: 'stage' }),
  postponed: msg({ message: 'Postponed', context: 'stage' }),
  cancelled: msg({ message: 'Cancelled', context: 'stage' }),
  denial: msg`A denial`,
  correction: msg`Amends an earlier filing`,
};

const FACT_LABELS: Record<FactName, MessageDescriptor> = {
  action: msg`Kind of action`,
  basis: msg`Basis of the statements`,
  period_start: msg`First day of the period`,
  period_end: msg`Last day of the period`,
  netProfit: msg`Net profit or loss`,
  priorNetProfit: msg`Net profit or loss a year earlier`,
  revenue: msg`Revenue of the period`,
  standalone_netProfit: msg`Standalone profit or loss`,
  standalone_priorNetProfit: msg`Standalone profit or loss a year earlier`,
  currency: msg`Currency`,
  perShare: msg`Amount a share`,
  totalAmount: msg`Total for all shareholders`,
  couponNumber: msg`Number of the coupon`,
  cutOffDate: msg`Cut-off session`,
  exDate: msg`First session without the right`,
  paymentDate: msg`Day of payment`,
  shareRatio: msg`Shares for each share held`,
  oldCapital: msg`Capital before the change`,
  newCapital: msg`Capital after the change`,
  pricePerShare: msg`Price of a share`,
  subscriptionStart: msg`First day of subscription`,
  subscriptionEnd: msg`Last day of subscription`,
  value: msg`Value of the deal`,
  stakePercent: msg`Stake concerned (%)`,
  resultingStakePercent: msg`Stake after the trade (%)`,
  bidder_ar: msg`Bidder in Arabic`,
  bidder_en: msg`Bidder in English`,
  offerStart: msg`First session of the offer`,
  offerEnd: msg`Last session of the offer`,
  reason: msg`Stated reason`,
  durationMinutes: msg`Length of a pause, in minutes`,
  type: msg`Kind of assembly`,
  date: msg`Date`,
  time: msg`Time in Cairo`,
  decision: msg`The decision`,
  changeBasisPoints: msg`Change in basis points`,
  depositRatePercent: msg`Overnight deposit rate (%)`,
  lendingRatePercent: msg`Overnight lending rate (%)`,
};

export const FACT_HINTS: Partial<Record<string, MessageDescriptor>> = {
  netProfit: msg`The full amount, not thousands. A loss starts with a minus sign.`,
  shareRatio: msg`One new share for every four is 0.25. A split of one share into five is 5.`,
  changeBasisPoints: msg`100 basis points are one percentage point.`,
  instalments_0_perShare: msg`Only for a dividend in instalments. The dates above are the first one’s.`,
};

const OPTION_LABELS: Partial<Record<string, MessageDescriptor>> = {
  ...ASSEMBLY_LABELS,
  ...DECISION_LABELS,
  consolidated: msg`Consolidated statements`,
  standalone: msg`Standalone statements`,
  EGP: msg`Pounds`,
  USD: msg`Dollars`,
  EUR: msg`Euros`,
  price_limit: msg`Price limit`,
  pending_reply: msg`Awaiting a reply`,
  pending_disclosure: msg`Awaiting a filing`,
  late_statements: msg`Late statements`,
  tender_offer: msg`Tender offer`,
  capital_change: msg`Capital change`,
  regulator_decision: msg`The regulator’s decision`,
};

interface FactLabels {
  describeAction: (action: { topic: Topic; stage: Stage }) => string;
  getFieldLabel: (field: FactField) => string;
  getOptionLabel: (field: FactField, option: string) => string;
}

export function useFactLabels(): FactLabels {
  const { t } = useLingui();
  return {
    describeAction({ topic, stage }) {
      const topicLabel = t(getSubjectLabel({ topic, action: null }));
      return stage === 'unstated' ? topicLabel : `${topicLabel} · ${t(STAGE_LABELS[stage])}`;
    },
    getFieldLabel({ fact, instalmentNumber }) {
      const label = t(FACT_LABELS[fact]);
      return instalmentNumber ? t`Instalment ${instalmentNumber}: ${label}` : label;
    },
    getOptionLabel({ fact }, option) {
      const message =
        fact === 'action' ? getSubjectLabel({ topic: 'company', action: option }) : OPTION_LABELS[option];
      return message ? t(message) : option;
    },
  };
}
