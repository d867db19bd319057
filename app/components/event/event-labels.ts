import type { ImportanceReasonCode, Topic } from '@egx/rules/events';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const TOPIC_LABELS: Record<Topic, MessageDescriptor> = {
  results: msg`Results`,
  dividend: msg`Dividend`,
  capital: msg`Capital change`,
  deal: msg`Deal`,
  halt: msg`Trading status`,
  ipo: msg`IPO`,
  assembly: msg`General assembly`,
  rate: msg`Rate decision`,
  company: msg`Company news`,
  routine: msg`Routine`,
  debt: msg`Debt`,
  market: msg`Market`,
  tip: msg`Other`,
  off_topic: msg`Other`,
};

const ACTION_LABELS: Record<string, MessageDescriptor> = {
  bonus: msg`Bonus shares`,
  rights: msg`Rights issue`,
  split: msg`Share split`,
  reverse_split: msg`Reverse split`,
  increase: msg`Capital increase`,
  decrease: msg`Capital decrease`,
  tender_offer: msg`Tender offer`,
  acquisition: msg`Acquisition`,
  merger: msg`Merger`,
  stake_sale: msg`Stake sale`,
  suspension: msg`Trading suspension`,
  resumption: msg`Trading resumption`,
  delisting: msg`Delisting`,
};

const IMPORTANCE_REASON_LABELS: Record<ImportanceReasonCode, MessageDescriptor> = {
  tender_offer: msg`Tender offer`,
  delisting: msg`Delisting`,
  rate_decision: msg`Rate decision`,
  suspension: msg`Trading suspension`,
  dated_capital_change: msg`Capital change with set dates`,
  results: msg`Results`,
  dividend: msg`Cash dividend`,
  capital_change: msg`Capital change`,
  deal: msg`Deal`,
  ipo: msg`IPO`,
  resumption: msg`Trading resumption`,
  assembly: msg`General assembly`,
  price_limit_pause: msg`Short trading pause`,
  substantive_filing: msg`Filing with new information`,
  routine_filing: msg`Routine filing`,
  debt_filing: msg`Filing about debt`,
  press_report: msg`Press report`,
  editor: msg`Set by an editor`,
  follow_up: msg`As important as the news it changes`,
  repeat: msg`Repeats an earlier filing`,
  superseded: msg`Overtaken by a later filing`,
  profit_change: msg`Profit or loss changed by 20% or more`,
  profit_swing: msg`Swing between profit and loss`,
  dividend_yield: msg`Yield of 5% or more`,
  rate_change: msg`The rate changed`,
  breadth: msg`Three or more publishers`,
  material_topic: msg`Material topic`,
};

/** The most specific name of an event's subject. */
export function getSubjectLabel({
  topic,
  action,
}: {
  topic: Topic;
  action: string | null;
}): MessageDescriptor {
  // A newer server may send a topic that this release does not know.
  return ACTION_LABELS[action ?? ''] ?? TOPIC_LABELS[topic] ?? msg`Other`;
}

export function getImportanceReasonLabel(code: ImportanceReasonCode): MessageDescriptor {
  return IMPORTANCE_REASON_LABELS[code] ?? msg`Other`;
}
