import { ADVICE_PHRASES, FACTUAL_PHRASES, TRADE_VERBS } from './advice-vocabulary';
import { tokenizeText } from './folding';
import { compileVocabulary } from './phrases';

/**
 * `strict` is for composed text and editors' text: every trade verb counts as advice.
 * `source` is for a kept headline or lead, where a trade verb usually reports a company's own trade.
 */
type AdviceCheckMode = 'strict' | 'source';

const CLAUSE_BOUNDARY = /[:;!?؟؛|—\n]|\.(?!\d)| - /;
const ENGLISH_IMPERATIVES = new Set(['buy', 'sell', 'hold', 'accumulate']);

const matcher = compileVocabulary({
  advice: ADVICE_PHRASES,
  tradeVerb: TRADE_VERBS,
  factual: FACTUAL_PHRASES,
});

export function containsAdvice(text: string, mode: AdviceCheckMode = 'strict'): boolean {
  return text.split(CLAUSE_BOUNDARY).some((clause) => {
    const tokens = tokenizeText(clause);
    return matcher.findLongest(tokens).some(({ value, start }) => {
      if (value !== 'tradeVerb') return value === 'advice';
      const isImperative = start === 0 && ENGLISH_IMPERATIVES.has(tokens[0] ?? '');
      return mode === 'strict' || isImperative;
    });
  });
}
