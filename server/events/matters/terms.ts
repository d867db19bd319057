import type { IsoDate } from '@egx/rules/market-time';
import { compact, omit, pick, uniqBy } from 'es-toolkit';
import type { DividendInstalment, ResultsFigures } from '../../model/facts';
import {
  KEY_DATES,
  KEY_TERMS,
  type MatterTopic,
  type TermChange,
  type TermName,
  type Terms,
} from '../../model/matter';
import { isEqualWithinRounding } from '../joining/figures';

interface KeyTerm extends Pick<TermChange, 'name' | 'part'> {
  value: string | number;
}

type AmountMatcher = (first: number, second: number) => boolean;

/** A filing may round a total, but states prices and ratios to three decimals. */
const MIN_ROUNDED_AMOUNT = 1_000_000;
const EXACT_AMOUNT_TOLERANCE = 0.000_999;
const ENTITLEMENT_DATES = ['cutOffDate', 'exDate', 'paymentDate'] as const;
/** The terms that no longer hold when another one changes. */
const DEPENDENT_TERMS: Partial<Record<TermName, (keyof Terms)[]>> = {
  cutOffDate: ['exDate'],
  date: ['time'],
  perShare: ['totalAmount'],
  decision: ['changeBasisPoints', 'depositRatePercent', 'lendingRatePercent'],
};
/** In the order in which they lead an event. */
const BASES = ['consolidated', 'standalone', undefined] as const;

export function isSameAmount(first: number, second: number): boolean {
  return Math.abs(first) >= MIN_ROUNDED_AMOUNT
    ? isEqualWithinRounding(first, second)
    : Math.abs(first - second) <= EXACT_AMOUNT_TOLERANCE;
}

export function listKeyTerms(terms: Terms): KeyTerm[] {
  const listTerms = (facts: Terms, names: readonly TermName[], part: KeyTerm['part']): KeyTerm[] =>
    names.flatMap((name) => (facts[name] === undefined ? [] : { name, part, value: facts[name] }));
  const { standalone = {}, instalments = [] } = terms;
  return [
    ...listTerms(terms, KEY_TERMS, terms.basis),
    ...listTerms(standalone, KEY_TERMS, 'standalone'),
    // The dates of the first instalment are those of the dividend.
    ...instalments
      .slice(1)
      .flatMap((instalment, index) => listTerms(instalment, ENTITLEMENT_DATES, index + 2)),
  ];
}

function findKeyTerm(keyTerms: KeyTerm[], { name, part }: KeyTerm): KeyTerm | undefined {
  return keyTerms.find((term) => term.name === name && term.part === part);
}

/** Compares the key terms that both sides state. */
export function listChanges(
  previous: Terms,
  current: Terms,
  isSame: AmountMatcher = isSameAmount,
): TermChange[] {
  const currentTerms = listKeyTerms(current);
  return listKeyTerms(previous).flatMap((term) => {
    const { name, part, value: from } = term;
    const to = findKeyTerm(currentTerms, term)?.value ?? from;
    const isEqual = typeof from === 'number' && typeof to === 'number' ? isSame(from, to) : from === to;
    return isEqual ? [] : { name, part, from, to };
  });
}

/** Returns the names of the key terms that `terms` states and `otherTerms` does not. */
export function listExtraTerms(terms: Terms, otherTerms: Terms): TermName[] {
  const otherKeyTerms = listKeyTerms(otherTerms);
  return listKeyTerms(terms).flatMap((term) => (findKeyTerm(otherKeyTerms, term) ? [] : term.name));
}

/** Returns `unknown` when either side leaves the term out. */
export function compareTerm(
  first: Terms,
  second: Terms,
  name: keyof Terms,
): 'equal' | 'different' | 'unknown' {
  const [firstValue, secondValue] = [first[name], second[name]];
  if (firstValue === undefined || secondValue === undefined) return 'unknown';
  const isAmount = typeof firstValue === 'number' && typeof secondValue === 'number';
  return (isAmount ? isSameAmount(firstValue, secondValue) : firstValue === secondValue)
    ? 'equal'
    : 'different';
}

export function listDates(terms: Terms): IsoDate[] {
  const schedules: Terms[] = [terms, ...(terms.instalments ?? [])];
  return compact(schedules.flatMap((schedule) => KEY_DATES.map((name) => schedule[name]))).sort();
}

/** Returns `terms` after an official statement of `facts`. What the statement leaves out stays, if it still can. */
export function mergeTerms(topic: MatterTopic, terms: Terms, facts: Terms): Terms {
  if (topic === 'results') return mergeResults(terms, facts);
  return terms.instalments && !facts.instalments
    ? mergeInstalments(terms, terms.instalments, facts)
    : mergeSchedule(terms, facts);
}

function mergeSchedule(terms: Terms, facts: Terms): Terms {
  const hasMoved = (name: TermName): boolean => compareTerm(terms, facts, name) === 'different';
  const movedName = KEY_DATES.find(hasMoved);
  // `KEY_DATES` is in chronological order, so a later date cannot precede the one that moved.
  const overtakenNames = movedName
    ? KEY_DATES.slice(KEY_DATES.indexOf(movedName)).filter(
        (name) => (terms[name] ?? '') <= (facts[movedName] ?? ''),
      )
    : [];
  const outdatedNames = [
    ...overtakenNames,
    ...KEY_TERMS.filter(hasMoved).flatMap((name) => DEPENDENT_TERMS[name] ?? []),
  ];
  // "Increase" and "acquisition" are general words for the action that the matter already names.
  const isGeneralAction = terms.action && (facts.action === 'increase' || facts.action === 'acquisition');
  const ignoredNames = compact([
    'formerDates',
    isGeneralAction && 'action',
    !terms.hasUnknownTarget && 'hasUnknownTarget',
  ] as const);
  return { ...omit(terms, outdatedNames), ...omit(facts, ignoredNames) };
}

/** Returns the index of the one instalment that `facts` identify by a date or by its amount, or -1. */
export function findInstalmentIndex(plan: DividendInstalment[], facts: Terms): number {
  const matchers: ((instalment: DividendInstalment) => boolean)[] = [
    (instalment) => compareTerm(instalment, facts.formerDates ?? {}, 'paymentDate') === 'equal',
    (instalment) => compareTerm(instalment, facts.formerDates ?? {}, 'cutOffDate') === 'equal',
    (instalment) => compareTerm(instalment, facts, 'paymentDate') === 'equal',
    (instalment) => compareTerm(instalment, facts, 'cutOffDate') === 'equal',
    (instalment) => compareTerm(instalment, facts, 'perShare') === 'equal',
  ];
  const matcher = matchers.find((isMatch) => plan.filter(isMatch).length === 1);
  return matcher ? plan.findIndex(matcher) : -1;
}

function mergeInstalments(terms: Terms, plan: DividendInstalment[], facts: Terms): Terms {
  const hasOtherAmount = [terms, ...plan].every(
    (part) => compareTerm(part, facts, 'perShare') === 'different',
  );
  if (hasOtherAmount) return mergeSchedule(omit(terms, ['instalments', 'paymentDate']), facts);

  const dates = pick(facts, ENTITLEMENT_DATES);
  const matchedIndex = findInstalmentIndex(plan, facts);
  const movedIndex = matchedIndex < 0 && facts.cutOffDate ? 0 : matchedIndex;
  const instalments = plan.map((instalment, index): DividendInstalment => {
    if (index === movedIndex) return { ...mergeSchedule(instalment, dates), perShare: instalment.perShare };
    // A payment date that identifies no instalment could be that of any.
    return movedIndex < 0 && facts.paymentDate ? omit(instalment, ['paymentDate']) : instalment;
  });
  return { ...omit(terms, ENTITLEMENT_DATES), ...instalments[0], perShare: terms.perShare, instalments };
}

/** A filing replaces the figures of its own basis. */
function mergeResults(terms: Terms, facts: Terms): Terms {
  const allFigures = [facts, terms]
    .flatMap(({ standalone, ...figures }): ResultsFigures[] =>
      standalone ? [figures, standalone] : [figures],
    )
    .filter(({ netProfit }) => netProfit !== undefined);
  // A release in prose may quote another line of the statements than the exchange's form, which has a comparison.
  const formFigures = allFigures.filter(({ priorNetProfit }) => priorNetProfit !== undefined);
  const latestFigures = uniqBy([...formFigures, ...allFigures], ({ basis }) => basis);
  const [lead, second] = BASES.flatMap((basis) => latestFigures.filter((figures) => figures.basis === basis));
  if (!lead) return { ...terms, ...facts };
  return second?.basis === 'standalone' ? { ...lead, standalone: second } : lead;
}
