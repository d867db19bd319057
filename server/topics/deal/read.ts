import { compileVocabulary } from '@egx/rules/phrases';
import type { DealFacts } from '../../model/facts';
import { findAmounts, isPerShareSize, type Amount } from '../../text/amounts';
import { findCueAfter, findCueBefore, listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import type { Sentence } from '../../text/sentences';
import { findSharePrice, findStakes } from '../terms';

const MAX_VALUE_GAP = 3;

export const DEAL_PHRASES = {
  tender_offer: [
    'عرض|عرضا|عروض شراء إجباري|إجباريا|اختياري|اختياريا',
    'عرض الشراء',
    'عرض شراء أسهم|لأسهم|على-أسهم',
    'tender|purchase|takeover|mandatory offer|bid',
    'MTO',
  ],
  merger: ['اندماج|دمج|تندمج|يندمج|تدمج|يدمج', 'merger|merge|merges|merging'],
  acquisition: [
    'استحواذ|يستحوذ|تستحوذ|استحوذ|استحوذت',
    'شراء|تشتري|يشتري|يرفع|ترفع|رفع|رفعت|زيادة حصة|حصص',
    'acquisition|acquire|acquires|acquired|acquiring|takeover',
    'buy|buys|purchase-of|raises|ups|up|increases a|its| stake|stakes',
  ],
  stake_sale: [
    'بيع|تبيع|يبيع|باعت|باع|يخفض|تخفض|خفض|خفضت|يقلص|تقلص كامل| حصة|حصص',
    'تخارج|تتخارج|يتخارج',
    'بيع جزء من حصة',
    'عرض|عرضا شراء|لشراء لكامل|كامل| حصتها|لحصتها',
    'purchase offer for its entire| stake|subsidiary',
    'sell|sells|sold|selling|sale-of|cuts|reduces|trims a|its| entire| stake|stakes',
    'sells|exits|divests|divestment',
  ],
};
const DEAL_ACTIONS = compileVocabulary(DEAL_PHRASES);
const VALUE_CUES = compileVocabulary({
  value: ['قيمة|مقابل|ب|بنحو|بمبلغ|صفقة', 'for|worth|deal|transaction|acquisition'],
});
const OTHER_MEASURES = compileVocabulary({
  other: [
    'أرباح|ربح|خسائر|إيرادات|مبيعات|تقييم|قرض|استثمارات|محفظة|برأسمال|قيمة-سوقية',
    'profit|profits|revenue|revenues|valuation|valuing|values|loan|portfolio',
  ],
});

export function readDealFacts({ sentences }: ItemText): DealFacts {
  const actions = listCueValues(DEAL_ACTIONS, sentences);
  const price = findSharePrice(sentences);
  const value = sentences
    .flatMap(findDealValues)
    .find(({ currency }) => !price || currency === price.currency);
  const isTenderOffer = actions.includes('tender_offer');
  return {
    action: isTenderOffer ? 'tender_offer' : actions[0],
    pricePerShare: price?.value,
    value: value?.value,
    currency: (price ?? value)?.currency,
    ...findStakes(sentences, { allowsCeiling: isTenderOffer }),
  };
}

function findDealValues(sentence: Sentence): Amount[] {
  const valueCues = VALUE_CUES.findLongest(sentence.tokens);
  // A prefix marks a company's name: للاستثمارات.
  const otherMeasures = OTHER_MEASURES.findLongest(sentence.tokens).filter(({ prefix }) => prefix !== 'لل');
  return findAmounts(sentence).filter(
    (amount) =>
      !isPerShareSize(amount) &&
      !(findCueBefore(otherMeasures, amount) ?? findCueAfter(otherMeasures, amount, 0)) &&
      (findCueBefore(valueCues, amount, MAX_VALUE_GAP) ?? findCueAfter(valueCues, amount, 0)),
  );
}
