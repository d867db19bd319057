import { compileVocabulary } from '@egx/rules/phrases';
import type { DealFacts, OfferTerms } from '../model/facts';
import type { DateCheck } from '../model/reading';
import { findAmounts, isPerShareSize, type Amount } from '../text/amounts';
import { findCueAfter, findCueBefore } from '../text/cues';
import type { ItemText } from '../text/item-text';
import { findPercentages } from '../text/percentages';
import type { Sentence } from '../text/sentences';
import { buildSchedule, findScheduledDates, SUBSCRIPTION_ROLES } from './schedule';

// The terms that deals, offerings and rights issues have in common.

type Stakes = Pick<DealFacts, 'stakePercent' | 'resultingStakePercent'>;

const MAX_CUE_GAP = 5;

export const PAR_VALUE_PHRASES = ['قيمة اسمية', 'par|nominal|face value'];
export const PER_SHARE = compileVocabulary({
  perShare: ['للسهم|لسهم', 'لكل|عن-كل سهم', 'per|a|for-each share', 'share|shr|apiece'],
});

const PRICE_CUES = compileVocabulary({
  price: ['سعر|تسعر|تسعير', 'price|priced|prices'],
  other: [
    ...PAR_VALUE_PHRASES,
    'قيمة عادلة|دفترية|سوقية',
    'مصاريف|مصروفات إصدار',
    'سعر إغلاق|سوق|سوقي',
    'يتراوح|بين|نطاق|بدلا-من|ربحية',
    'fair|book value',
    'closing|market price',
    'fees|range|between|from|instead-of',
  ],
});
const STAKE_WORDS = compileVocabulary({
  stake: [
    'حصة|تمثل|استحواذ|يستحوذ|تستحوذ|استحوذ|استحوذت|شراء|تشتري|يشتري|بيع|تبيع|يبيع|طرح|تطرح',
    'stake|representing|acquisition|acquire|acquires|acquired|buy|buys|sell|sells|sold|float|offer|offers|offering',
  ],
  other: [
    'أرباح|إيرادات|نمو|عائد|علاوة|خصم|سعر|تملك|يملك|تمتلك|يمتلك|المالكة|المالك',
    'profit|revenue|growth|premium|discount|price|IRR|return|owns|owning|holds',
  ],
});
const STAKE_OBJECTS = compileVocabulary({
  stake: ['من إجمالي| أسهم|رأسمال|رأس-مال', 'stake', 'of the| total| shares|capital|share-capital'],
});
const HOLDING_CHANGES = compileVocabulary({
  change: [
    'يرفع|ترفع|رفع|رفعت|يزيد|تزيد|زيادة|يخفض|تخفض|خفض|خفضت|يقلص|تقلص|قلص|قلصت حصة|مساهمة|ملكية',
    'حصته|حصتها',
    'raises|raised|ups|up|increases|lifts|cuts|cut|reduces|trims|lowers its|his|their| stake|stakes|holding',
  ],
});
const PERCENT_ROLES = compileVocabulary({
  result: ['إلى|لتصبح|لتصل-إلى|لتبلغ', 'to'],
  ceiling: ['يصل|تصل إلى', 'حتى', 'up to'],
  purpose: ['to acquire|buy|sell'],
  other: ['من|مقابل|مقارنة|بين', 'حد أدنى', 'لا تقل|يقل عن', 'from|between|minimum|at-least|versus'],
});

/** Finds the price of one share. Returns undefined when the text gives several, as a range or a raised bid does. */
export function findSharePrice(sentences: readonly Sentence[]): Amount | undefined {
  const prices = sentences.flatMap((sentence) => {
    const cues = PRICE_CUES.findLongest(sentence.tokens);
    const perShareCues = PER_SHARE.findLongest(sentence.tokens);
    return findAmounts(sentence).filter((amount) => {
      const cue = findCueBefore(cues, amount, MAX_CUE_GAP)?.value;
      return isPerShareSize(amount) && (cue ? cue === 'price' : findCueAfter(perShareCues, amount, 0));
    });
  });
  return prices.every(({ value }) => value === prices[0]?.value) ? prices[0] : undefined;
}

export function readOfferTerms(text: ItemText): OfferTerms & DateCheck {
  const price = findSharePrice(text.sentences);
  const schedule = buildSchedule(findScheduledDates(text), SUBSCRIPTION_ROLES, text.publicationDay);
  return { pricePerShare: price?.value, currency: price?.currency, ...schedule };
}

/**
 * Finds the first stake that changes hands, and the first that a shareholder is left with.
 * "Up to 30%" is a stake only with `allowsCeiling`, since it would be worded as exact.
 */
export function findStakes(sentences: readonly Sentence[], { allowsCeiling = false } = {}): Stakes {
  const stakes: Stakes = {};
  for (const sentence of sentences) {
    const { tokens } = sentence;
    const roles = PERCENT_ROLES.findLongest(tokens);
    const stakeWords = STAKE_WORDS.findLongest(tokens);
    const stakeObjects = STAKE_OBJECTS.findLongest(tokens);
    const holdingChanges = HOLDING_CHANGES.findLongest(tokens);
    for (const percentage of findPercentages(sentence)) {
      const role = findCueBefore(roles, percentage, 1)?.value;
      const word =
        findCueBefore(stakeWords, percentage, 1) ??
        findCueAfter(stakeWords, percentage, 0) ??
        findCueBefore(stakeWords, percentage, MAX_CUE_GAP);
      if (percentage.value > 100 || role === 'other' || word?.value === 'other') continue;
      if (role === 'ceiling' && !allowsCeiling) continue;
      if (role === 'result' && findCueBefore(holdingChanges, percentage)) {
        stakes.resultingStakePercent ??= percentage.value;
      } else if (word ?? findCueAfter(stakeObjects, percentage, 0)) {
        stakes.stakePercent ??= percentage.value;
      }
    }
  }
  return stakes;
}
