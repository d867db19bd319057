import { isWithdrawn } from '@egx/rules/events';
import type { EventSubject } from '../../model/event';
import type { IpoFacts } from '../../model/facts';
import { prefixCompanyName } from '../../wording/company-name';
import {
  describeDate,
  describeMoney,
  describePercent,
  fillTemplate,
  joinPhrases,
  type OptionalPhrase,
  type TopicWording,
} from '../../wording/phrases';
import { describeSchedule } from '../../wording/schedule';
import { composeMentionTitle, describeStage } from '../../wording/stage';

const STEP_NAMES = {
  listing: { ar: 'قيد أسهم في البورصة', en: 'listing of shares' },
  offering: { ar: 'طرح أسهم في البورصة', en: 'share offering' },
  trading_start: { ar: 'بدء تداول أسهم في البورصة', en: 'the start of trading' },
};
const MEANING = {
  ar: 'القيد يسجّل أسهم الشركة في البورصة، والطرح يتيح للمستثمرين الاكتتاب فيها قبل بدء تداولها. إذا زادت الطلبات على المعروض حصل المكتتب على جزء مما طلبه.',
  en: 'A listing registers a company’s shares on the exchange, and an offering lets investors apply for them before trading starts. If demand exceeds supply, applicants get part of what they asked for.',
};

export function composeIpoWording(facts: IpoFacts, subject: EventSubject): TopicWording {
  const title = composeTitle(facts, subject);
  if (isWithdrawn(subject.reading.stage)) return { title, why: [MEANING] };
  const lastDay = describeDate(facts.subscriptionEnd);
  return {
    title,
    summary: describeSchedule(facts),
    why: [fillTemplate(lastDay, 'آخر موعد لتقديم الطلبات {}.', 'The last day to apply is {}.'), MEANING],
  };
}

function composeTitle(facts: IpoFacts, subject: EventSubject): OptionalPhrase {
  const { companies, reading, standing } = subject;
  const [company] = companies;
  const terms = [
    fillTemplate(describePercent(facts.stakePercent), 'بنسبة {}', 'of {}'),
    fillTemplate(describeMoney(facts.pricePerShare, facts.currency), 'بسعر {} للسهم', 'at {} a share'),
  ];
  if (!company || standing !== 'official') return null;
  const name = STEP_NAMES[facts.step ?? 'offering'];
  const isListingDecision =
    facts.step === 'listing' && reading.kind === 'listing_decision' && reading.stage === 'approved';
  if (isListingDecision) return prefixCompanyName(company, describeStage(reading.stage, name));
  if (!terms.some(Boolean)) return composeMentionTitle(subject, name);
  // The linked company may be the listed parent of the one on offer, so the title does not say whose shares.
  const offering = joinPhrases([name, ...terms]);
  return prefixCompanyName(company, describeStage(reading.stage, offering));
}
