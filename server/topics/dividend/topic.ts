import type { DividendFacts } from '../../model/facts';
import type { AnnotatedSentence } from '../../text/terms';
import type { TopicDefinition } from '../definition';
import { assertsAny, createFigureFinder, mentionsAny } from '../lexicon';
import { namesAction, resolveAssemblyMatter } from '../stage';
import { readDividend } from './read';
import { composeDividendWording } from './wording';
import { getDividendYield } from './yield';

const SUBJECTS = ['dividend', 'couponNumber'] as const;
const HIGH_YIELD_PERCENT = 5;

const findPayouts = createFigureFinder({ payout: ['approved|proposed|decided ~4 payment [PRICE] perShare'] });

export const DIVIDEND_TOPIC: TopicDefinition<DividendFacts> = {
  subjects: SUBJECTS,
  nouns: ['payment', 'instalment', 'cutOff'],
  isForm: ({ body }) => mentionsAny(body, 'dividendForm'),
  // "The dividend date" is one term, which names a dividend unless bonus shares are named too.
  isAnnounced: (sentences, text) =>
    namesAction(
      sentences.filter((sentence) => !isEmployeePayout(sentence)),
      SUBJECTS,
    ) ||
    findPayouts(sentences).some(({ context }) => !context) ||
    (sentences.some((sentence) => assertsAny([sentence], 'cutOff') && sentence.tokens.includes('dividend')) &&
      !mentionsAny(text.sentences, 'bonus')),
  resolveStage: resolveAssemblyMatter,
  readStatement: readDividend,
  // A translation sometimes labels the payment date as the cut-off, or leaves one instalment's date out.
  listUnlikelyFacts: ({ paymentDate, instalments = [] }) =>
    paymentDate && instalments.every((instalment) => instalment.paymentDate)
      ? []
      : ['cutOffDate', 'paymentDate', 'instalments'],
  keyFacts: ['perShare', 'totalAmount'],
  getWeightCode: () => 'dividend',
  findSizeCue: (facts, quote) =>
    (getDividendYield(facts, quote) ?? 0) >= HIGH_YIELD_PERCENT ? 'dividend_yield' : null,
  composeWording: composeDividendWording,
};

/** The employees' share of the profit has the same name as a dividend. */
function isEmployeePayout(sentence: AnnotatedSentence): boolean {
  const { terms } = sentence;
  return (
    !mentionsAny([sentence], 'perShare', 'couponNumber') &&
    terms.every(({ concept }, index) => concept !== 'dividend' || terms[index + 1]?.concept === 'employees')
  );
}
