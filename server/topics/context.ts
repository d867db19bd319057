import { parseDay, type IsoDate } from '@egx/rules/market-time';
import { getPunctuation, OPENING_QUOTE, type Sentence } from '../text/sentences';
import type { Term } from '../text/terms';

/** Allows for "لا توجد لدى الشركة نية لزيادة". */
const MAX_NEGATION_LENGTH = 5;
const MAX_REPLACEMENT_LENGTH = 24;
/** A press story that a filing answers is recalled like any earlier news. */
const PAST_CUES = ['reference', 'pressStory'];
const OPENING_PAST_CUES = ['after', 'basedOn'];
/** The action in the object of one of these is not announced: the profit in a budget, the offering that has a deadline. */
const SUBORDINATING_NOUNS = ['budget', 'deadline', 'periodicForm', 'auditor'];
const OPENING_YEAR = /^(?:in|during|و?في|و?خلال) (?:عام |سنه )?(\d{4})$/;
const COURT = /محكمه|court/;
const AFFILIATES = ['affiliate', 'namedAffiliate'];
const MAIN_VERBS = ['statement', 'decided', 'declared'];

/** Sets the `context` of each of `terms` that `sentence` recalls, makes conditional, negates or says of an affiliate. */
export function markContexts(sentence: Sentence, terms: Term[], publicationDay: IsoDate): void {
  // The comma may stand before a filler, which is no term.
  const followsComma = (term: Term): boolean =>
    /[,،]/.test(sentence.separators.slice(terms[terms.indexOf(term) - 1]?.end, term.start + 1).join(''));
  const isMainVerb = ({ concept, start }: Term): boolean =>
    MAIN_VERBS.includes(concept) || /^[تي]دعو$/.test(sentence.tokens[start] ?? '');
  const isConjunction = ({ concept, start }: Term): boolean =>
    concept === 'and' && sentence.tokens[start] !== 'with';

  /** The scope of a cue ends at the first of `boundaries` that a later term matches, or with the sentence. */
  function markScope(
    cueIndex: number,
    context: Term['context'],
    ...boundaries: ((term: Term, index: number) => boolean)[]
  ): void {
    const rest = terms.slice(cueIndex + 1);
    const end = boundaries.map((isBoundary) => rest.findIndex(isBoundary)).find((index) => index >= 0);
    for (const term of rest.slice(0, end)) if (term.concept !== 'pressStory') term.context ??= context;
  }

  if (opensWithEarlierYear(sentence, terms, publicationDay)) markScope(0, 'past');
  for (const [index, { concept, context, start }] of terms.entries()) {
    if (context) continue;
    if (PAST_CUES.includes(concept) || (OPENING_PAST_CUES.includes(concept) && index === 0)) {
      markScope(index, 'past', (term) => isMainVerb(term) && followsComma(term), isMainVerb, followsComma);
    } else if (concept === 'condition') {
      markScope(index, 'conditional', isMainVerb);
    } else if (concept === 'pending') {
      markScope(index, 'conditional', followsComma);
    } else if (concept === 'lawsuit' && !COURT.test(sentence.tokens[start] ?? '')) {
      // What a plaintiff asks for has not happened, unlike what a court rules.
      markScope(index, 'conditional', (term) => followsComma(term) || isMainVerb(term));
    } else if (SUBORDINATING_NOUNS.includes(concept)) {
      markScope(index, 'conditional', (term) => isConjunction(term) || isMainVerb(term));
    } else if (concept === 'cancelled' && isReplaced(terms.slice(index))) {
      markScope(index - 1, 'past', (term) => term.concept === 'approved');
    } else if (concept === 'reason' && concernsAffiliate(terms.slice(index + 1))) {
      // Trading in the issuer resumes "as it received an offer for a subsidiary".
      markScope(index, 'affiliate', (term, length) => length > 0 && term.concept === 'decided');
    } else if (concept === 'negation') {
      markScope(
        index,
        'negated',
        (term, length) => length >= MAX_NEGATION_LENGTH || term.concept === 'and' || followsComma(term),
      );
    }
  }
  if (concernsAffiliate(terms) || terms.some((term) => namesOtherCapital(sentence, term)))
    markScope(-1, 'affiliate');
}

/** True for "In 2019 the company raised its capital". Results are always of an earlier period, and still news. */
function opensWithEarlierYear({ tokens }: Sentence, terms: Term[], publicationDay: IsoDate): boolean {
  const number = terms.slice(0, 4).find(({ concept }) => concept === 'NUMBER');
  const year = number && OPENING_YEAR.exec(tokens.slice(0, number.end).join(' '))?.[1];
  if (!year || terms.some(({ concept }) => ['netProfit', 'netLoss'].includes(concept))) return false;
  return Number(year) < parseDay(publicationDay).year;
}

/** An affiliate that is named after a sum, or as a purpose or a cause, does not own the action. */
function concernsAffiliate(terms: Term[]): boolean {
  const concepts = [...AFFILIATES, 'purpose', 'reason', 'after', 'PRICE', 'AMOUNT'];
  return AFFILIATES.includes(terms.find(({ concept }) => concepts.includes(concept))?.concept ?? '');
}

/** In "X ترفع رأسمال «Y»", the capital is that of the quoted company and not of the verb's subject. */
function namesOtherCapital(sentence: Sentence, { concept, start, end }: Term): boolean {
  return (
    concept === 'increase' &&
    /^[تي]/.test(sentence.tokens[start] ?? '') &&
    OPENING_QUOTE.test(getPunctuation(sentence, end))
  );
}

/** True for "rejected a dividend of EGP 2 and approved one of EGP 1", whose news is the second decision. */
function isReplaced(terms: Term[]): boolean {
  return terms
    .slice(0, MAX_REPLACEMENT_LENGTH)
    .map(({ concept }) => concept)
    .filter((concept) => concept === 'PRICE' || concept === 'approved')
    .join()
    .startsWith('PRICE,approved,PRICE');
}
