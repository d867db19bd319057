import type { DividendFacts } from '../../model/facts';
import type { TopicDefinition } from '../definition';
import { mentionsAny } from '../lexicon';
import { resolveAssemblyMatter } from '../stage';
import { readDividend } from './read';
import { composeDividendWording } from './wording';
import { getDividendYield } from './yield';

const HIGH_YIELD_PERCENT = 5;

export const DIVIDEND_TOPIC: TopicDefinition<DividendFacts> = {
  subjects: ['dividend', 'couponNumber'],
  nouns: ['payment', 'instalment', 'cutOff'],
  isForm: ({ body }) => mentionsAny(body, 'dividendForm'),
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
  listCalendarTypes: () => ['dividend_cutoff'],
};
