import { isUnderWay } from '@egx/rules/events';
import type { CapitalFacts } from '../../model/facts';
import { getIsoValue, listFigures } from '../../text/figures';
import { splitField } from '../../text/sentences';
import type { AnnotatedSentence } from '../../text/terms';
import type { TopicDefinition } from '../definition';
import { assertsAny, isTermOf } from '../lexicon';
import { findScheduledDates } from '../schedule';
import { namesAction, resolveAssemblyMatter } from '../stage';
import { CAPITAL_ACTIONS, readCapital } from './read';
import { composeCapitalWording } from './wording';

const SUBJECTS = [...CAPITAL_ACTIONS.keys()];

export const CAPITAL_TOPIC: TopicDefinition<CapitalFacts> = {
  subjects: SUBJECTS,
  nouns: ['subscription'],
  isForm: ({ body }) => body.some(isFormField),
  isAnnounced: (sentences) => namesAction(sentences, SUBJECTS) || sentences.some(reportsCoverage),
  resolveStage(stated, text) {
    // The notice of a first round's coverage also opens the second round.
    const isOpen =
      stated === 'completed' &&
      listFigures(findScheduledDates(text), 'subscriptionEnd').some(
        (date) => (getIsoValue(date) ?? '') > text.publicationDay,
      );
    return isOpen ? 'declared' : resolveAssemblyMatter(stated, text);
  },
  readStatement: readCapital,
  keyFacts: ['shareRatio', 'newCapital', 'pricePerShare'],
  getWeightCode({ action, cutOffDate, exDate, paymentDate, subscriptionStart, subscriptionEnd }, stage) {
    const hasDate = [cutOffDate, exDate, paymentDate, subscriptionStart, subscriptionEnd].some(Boolean);
    const changesHoldings = action !== undefined && action !== 'increase' && action !== 'decrease';
    return hasDate && changesHoldings && isUnderWay(stage) ? 'dated_capital_change' : 'capital_change';
  },
  composeWording: composeCapitalWording,
  getCalendarType: ({ action }) =>
    action === 'bonus' || action === 'rights' ? `${action}_cutoff` : undefined,
};

/** True for the bonus form's "Dividend: 1 share for each 4", and the other forms' "Number of shares before". */
function isFormField(line: AnnotatedSentence): boolean {
  const [first, second] = line.terms;
  const isLabel = isTermOf(first, ['dividend', 'payment'])
    ? second?.concept === 'RATIO'
    : first?.concept === 'shareCount' && second?.concept === 'before';
  return isLabel && splitField(line) !== undefined;
}

function reportsCoverage(sentence: AnnotatedSentence): boolean {
  const { terms } = sentence;
  const hasCoverage = terms.some(
    ({ concept }, index) => concept === 'completed' && terms[index + 1]?.concept === 'subscription',
  );
  return hasCoverage && !assertsAny([sentence], 'floated', 'publicOffering', 'bond');
}
