import { ADVICE_VOCABULARY } from './advice-vocabulary';
import { tokenizeText } from './folding';
import { compileVocabulary } from './phrases';

/**
 * `strict` is for composed explanations and ads, which have no use for a trade verb: each one counts as advice.
 * `source` is for what an editor or a source wrote, where a trade verb that reports someone's act is a fact.
 */
type AdviceCheckMode = 'strict' | 'source';

const CLAUSE_BOUNDARY = /[:;!?؟؛|—\n]|\.(?!\d)| - /;
const IMPERATIVES = new Set(
  tokenizeText('buy sell hold accumulate consider keep start avoid اشتروا احتفظوا'),
);
/** The most tokens between a directive and its verb, as in "you may want to buy". */
const MAX_DIRECTIVE_GAP = 3;

const matcher = compileVocabulary(ADVICE_VOCABULARY);

export function containsAdvice(text: string, mode: AdviceCheckMode = 'strict'): boolean {
  return text.split(CLAUSE_BOUNDARY).some((clause) => isAdviceClause(tokenizeText(clause), mode));
}

function isAdviceClause(tokens: string[], mode: AdviceCheckMode): boolean {
  const matches = matcher.findLongest(tokens);
  return matches.some(({ value, start }, index) => {
    if (value !== 'tradeVerb') return value === 'advice';
    const previous = matches[index - 1];
    const isDirected = previous?.value === 'directive' && start - previous.end <= MAX_DIRECTIVE_GAP;
    const isImperative = start === 0 && IMPERATIVES.has(tokens[0] ?? '');
    return mode === 'strict' || isDirected || isImperative;
  });
}
