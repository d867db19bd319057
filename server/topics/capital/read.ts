import { compileVocabulary } from '@egx/rules/phrases';
import type { CapitalFacts } from '../../model/facts';
import type { DateCheck } from '../../model/reading';
import { findAmounts, isPerShareSize, type Amount } from '../../text/amounts';
import { findCueBefore, listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import { roundFigure } from '../../text/numbers';
import type { Sentence } from '../../text/sentences';
import { buildSchedule, ENTITLEMENT_ROLES, findScheduledDates } from '../schedule';
import { PAR_VALUE_PHRASES, readOfferTerms } from '../terms';
import { findShareRatio, findSplitCount } from './share-ratio';

type CapitalAction = Exclude<CapitalFacts['action'], undefined | 'reverse_split'>;

/** Most specific first: a bonus issue is also an increase. */
export const CAPITAL_PHRASES: Record<CapitalAction, string[]> = {
  bonus: [
    'أسهم|أسهما|سهم|سهما|سهمين|زيادة|توزيعات واحد| مجانية|مجاني|مجانيا|مجانيين',
    'stock dividend|dividends',
    'bonus|free share|shares|issue|stocks',
  ],
  rights: [
    'حق|حقوق اكتتاب|أولوية',
    'باب الاكتتاب في أسهم| زيادة',
    'قدامى المساهمين',
    'المساهمين القدامى',
    'rights|right issue|offering',
    'subscription right|rights',
    'existing|old shareholders to subscribe',
  ],
  split: [
    'تجزئة|تجزئ|تقسيم سهم|أسهم|القيمة-الاسمية',
    'stock|share|value split',
    'split|splits|splitting the|its| par|nominal|stock|shares',
  ],
  decrease: [
    'تخفيض|خفض|تخفض|يخفض|تقليص|تقلص|يقلص رأسمال|رأس-مال',
    'capital decrease|reduction|cut',
    'decrease|decreasing|reduce|reduces|reducing|reduction|cut|cuts|cutting of|in| the|its| company-s| issued| capital',
  ],
  increase: [
    'زيادة|رفع|ترفع|يرفع|تزيد|يزيد|مضاعفة|تضاعف|يضاعف رأسمال|رأس-مال',
    'capital increase|hike|raise',
    'increase|increases|increasing|raise|raises|raising|hike|hikes|lift|lifts|double|doubles|ups of|in| the|its| company-s| issued|paid-in| capital',
  ],
};
const ACTIONS_BY_PRIORITY = Object.keys(CAPITAL_PHRASES) as CapitalAction[];
const CAPITAL_ACTIONS = compileVocabulary(CAPITAL_PHRASES);
export const REVERSE_SPLIT_PHRASES = [
  'دمج الأسهم|القيمة-الاسمية',
  'تجزئة عكسية',
  'reverse stock|share| split',
];
const QUALIFIERS = compileVocabulary({
  reverseSplit: REVERSE_SPLIT_PHRASES,
  employeePlan: ['إثابة|للعاملين', 'ESOP|employee|employees'],
  waivedRights: ['دون|عدم|إلغاء إعمال| حق|حقوق أولوية', 'without|waiving pre-emptive|preemptive'],
});
const MEASURES = compileVocabulary({
  capital: ['رأسمال|رأس-مال|المصدر|المدفوع', 'capital|issued'],
  parValue: PAR_VALUE_PHRASES,
  other: ['المرخص|المصرح|أرباح|إيرادات|خسائر', 'authorized|authorised capital|', 'profit|profits|revenue'],
});
const BOUNDS = compileVocabulary({ from: ['من', 'from'], to: ['إلى|ليصبح|لتصبح|ليبلغ|ليصل', 'to'] });

export function readCapitalFacts(text: ItemText): CapitalFacts & DateCheck {
  const { sentences, publicationDay } = text;
  const qualifiers = listCueValues(QUALIFIERS, sentences);
  // Its ratio and dates would be worded as those of a split.
  if (qualifiers.includes('reverseSplit')) return {};
  const action = findAction(sentences, qualifiers);
  const capital = findChange(sentences, 'capital');
  const offerTerms = action === 'rights' || action === 'increase' ? readOfferTerms(text) : {};
  const currency = offerTerms.currency ?? capital.to?.currency;
  return {
    action,
    shareRatio: action === 'split' ? findSplitRatio(sentences) : findShareRatio(sentences),
    ...(capital.to &&
      capital.to.currency === currency && { oldCapital: capital.from?.value, newCapital: capital.to.value }),
    ...offerTerms,
    currency,
    ...buildSchedule(findScheduledDates(text), ENTITLEMENT_ROLES, publicationDay),
  };
}

function findAction(sentences: Sentence[], qualifiers: string[]): CapitalAction | undefined {
  const statedActions = listCueValues(CAPITAL_ACTIONS, sentences);
  const action = ACTIONS_BY_PRIORITY.find((candidate) => statedActions.includes(candidate));
  if (action === 'rights' && qualifiers.includes('waivedRights')) return 'increase';
  // Free shares for employees have no ratio, and shareholders get none of them.
  return action === 'bonus' && qualifiers.includes('employeePlan') && !findShareRatio(sentences)
    ? 'increase'
    : action;
}

/** Reads "from X to Y" for `measure`. */
function findChange(sentences: Sentence[], measure: 'capital' | 'parValue'): { from?: Amount; to?: Amount } {
  const change: { from?: Amount; to?: Amount } = {};
  for (const sentence of sentences) {
    const measures = MEASURES.findLongest(sentence.tokens);
    const bounds = BOUNDS.findLongest(sentence.tokens);
    for (const amount of findAmounts(sentence)) {
      const bound = findCueBefore(bounds, amount, 1)?.value;
      const hasExpectedSize = isPerShareSize(amount) === (measure === 'parValue');
      if (bound && hasExpectedSize && findCueBefore(measures, amount)?.value === measure)
        change[bound] ??= amount;
    }
  }
  return change;
}

function findSplitRatio(sentences: Sentence[]): number | undefined {
  const { from, to } = findChange(sentences, 'parValue');
  if (from && to) return roundFigure(from.value / to.value);
  // "1-for-10" may be a reverse split, or a split written backwards.
  const ratio = findShareRatio(sentences) ?? findSplitCount(sentences) ?? 0;
  return ratio > 1 ? ratio : undefined;
}

export function findBonusShareRatio(sentences: readonly Sentence[]): number | undefined {
  return findShareRatio(
    sentences.filter((sentence) => listCueValues(CAPITAL_ACTIONS, [sentence]).includes('bonus')),
  );
}
