import { tokenizeText } from '@egx/rules/folding';
import { compileVocabulary } from '@egx/rules/phrases';

const matcher = compileVocabulary({
  claim: [
    ...['stock tips', 'stock picks', 'trading tips', 'trading signals', 'double your money'],
    ...['توصيات', 'توصية', 'إشارات تداول', 'ضاعف أموالك', 'ضاعف فلوسك', 'ضاعف أرباحك'],
  ],
  guarantee: [
    ...['guarantee', 'guarantees', 'guaranteed', 'risk free', 'no risk'],
    ...['مضمون', 'مضمونة', 'نضمن', 'بدون مخاطرة', 'بدون مخاطر', 'بلا مخاطر'],
  ],
  gain: [
    ...['return', 'returns', 'profit', 'profits', 'gains', 'income', 'yield'],
    ...['ربح', 'أرباح', 'أرباحًا', 'أرباحك', 'عائد', 'عائدًا', 'عوائد', 'مكسب', 'مكاسب', 'دخل'],
  ],
});

/** True for a tip service or a guaranteed gain. News can report both, so `containsAdvice` allows them. */
export function containsInvestmentClaim(text: string): boolean {
  const labels = new Set(matcher.findAll(tokenizeText(text)).map(({ value }) => value));
  return labels.has('claim') || (labels.has('guarantee') && labels.has('gain'));
}
