import type { CapitalFacts } from '../../model/facts';
import { findFigure, getNumber, listFigures } from '../../text/figures';
import { isSameFigure, roundFigure } from '../../text/numbers';
import type { AnnotatedSentence } from '../../text/terms';
import type { Statement } from '../definition';
import { assertsAny, createFigureFinder, mentionsAny, type AnnotatedText, type Concept } from '../lexicon';
import {
  buildSchedule,
  ENTITLEMENT_ROLES,
  findScheduledDates,
  readFormerDates,
  SUBSCRIPTION_ROLES,
  type ScheduledDate,
} from '../schedule';
import { namesAction } from '../stage';

type CapitalAction = NonNullable<CapitalFacts['action']>;
type Figures = ReturnType<typeof findFigures>;

/** Most specific first: a bonus issue is also an increase. */
export const CAPITAL_ACTIONS = new Map<Concept, CapitalAction>([
  ['reverseSplit', 'reverse_split'],
  ['bonus', 'bonus'],
  ['rights', 'rights'],
  ['split', 'split'],
  ['decrease', 'decrease'],
  ['increase', 'increase'],
  ['increaseListing', 'increase'],
]);
const CAPITAL = 'capital|increase|increaseListing|decrease';
const MAX_RATIO_EXCESS = 1.25;
const RATIO_TO_ONE = /(?<![\d:])(?:(\d{1,3}):1|1:(\d{1,3}))(?![\d:])/;

// The gaps of 25 terms hold a company's full name in both languages.
const findFigures = createFigureFinder({
  other: [
    'authorized ~25 from|to|becomes [AMOUNT]',
    'authorized ~25 from AMOUNT ~3 to|becomes [AMOUNT]',
    'price ~3 [PRICE] perShare? and premium',
  ],
  oldCapital: [
    `${CAPITAL} ~25 from [AMOUNT] ~6 to|becomes`,
    `${CAPITAL} ~25 to AMOUNT from|insteadOf [AMOUNT]`,
  ],
  newCapital: [`${CAPITAL} ~25 to|becomes [AMOUNT]`, `${CAPITAL} ~25 AMOUNT|PERCENT ~6 to|becomes [AMOUNT]`],
  change: ['AMOUNT changeBy [AMOUNT]'],
  oldShareCount: ['shareCount before ~2 [NUMBER]'],
  newShareCount: ['shareCount after ~2 [NUMBER]'],
  oldParValue: ['parValue before ~1 [PRICE]', 'parValue|split ~~16 from [PRICE] perShare? to|becomes'],
  newParValue: ['parValue after ~1 [PRICE]', 'parValue|split ~~16 from PRICE perShare? to|becomes [PRICE]'],
  parValue: ['parValue ~2 [PRICE]', '[PRICE] parValue'],
  premium: ['premium [PRICE]', '[PRICE] perShare? reason? premium'],
  fee: ['fee ~1 [PRICE]', '[PRICE] perShare? reason? fee'],
  pricePerShare: [
    'price ~3 [PRICE]',
    'subscription|share ~4 fairValue ~2 [PRICE]',
    'rights|subscription [PRICE] perShare',
    'secondRound ~3 [PRICE] perShare',
  ],
  shareRatio: ['[RATIO]'],
  sharePercent: [
    'bonus [PERCENT]',
    'bonus ~6 [PERCENT] from? capital',
    'rights|subscription [PERCENT] from shareCount',
  ],
});

export function readCapital(text: AnnotatedText): Statement<CapitalFacts> {
  const { sentences, publicationDay } = text;
  const figures = findFigures(sentences);
  const getValue = (role: Figures[number]['role']): number | undefined =>
    getNumber(findFigure(figures, role));
  const isIncrease = (getValue('newCapital') ?? 0) > (getValue('oldCapital') ?? Infinity);
  const capitalSentence = findFigure(figures, 'newCapital')?.sentence;
  const isListing = mentionsAny(capitalSentence ? [capitalSentence] : sentences, 'increaseListing');
  const action =
    findAction(sentences, { hasRatio: getValue('shareRatio') !== undefined, isListing }) ??
    (isIncrease ? 'increase' : undefined);
  // The subscription for shares that the exchange is now listing is over.
  const isPaidUp = action === 'increase' && isListing;
  const isSubscription = action === 'rights' || action === 'increase';
  const price = isSubscription ? findPrice(figures, action) : {};
  const currency = price.currency ?? findFigure(figures, 'newCapital')?.currency;
  const capital =
    findFigure(figures, 'newCapital')?.currency === currency && currency !== undefined
      ? { oldCapital: getValue('oldCapital'), newCapital: getValue('newCapital') }
      : {};
  const isSecondRound = action === 'rights' && mentionsAny(sentences, 'secondRound');
  const ratios = isSecondRound ? [] : listRatios(action, getValue, sentences);
  const dates = isPaidUp || action === 'decrease' ? [] : findDates(text, action);
  const dateRoles = isSubscription
    ? (['cutOffDate', 'exDate', ...SUBSCRIPTION_ROLES] as const)
    : ENTITLEMENT_ROLES;
  const agreedRatio = ratios.find((ratio, index) =>
    ratios.slice(index + 1).some((other) => isSameFigure(ratio, other)),
  );
  return {
    facts: {
      action,
      shareRatio: agreedRatio ?? ratios[0],
      // A first round may name the shares that it could leave over, but only it has a ratio.
      isSecondRound:
        (isSecondRound && assertsAny(sentences, 'secondRound') && !getValue('shareRatio')) || undefined,
      ...capital,
      ...price,
      currency,
      ...buildSchedule(dates, dateRoles, publicationDay),
      ...readFormerDates(dates, dateRoles),
    },
    figures: [...figures, ...dates],
    disputedFacts: [
      ...((ratios.length > 1 && !agreedRatio) ||
      exceedsIncrease({ action, ...capital, shareRatio: ratios[0] })
        ? ['shareRatio']
        : []),
      ...(isPossibleChange({ action, ...capital }, getValue('change')) ? [] : ['oldCapital', 'newCapital']),
    ],
  };
}

function findAction(
  sentences: AnnotatedSentence[],
  { hasRatio, isListing }: { hasRatio: boolean; isListing: boolean },
): CapitalAction | undefined {
  // Only the rights form counts the shares "before the subscription".
  if (
    sentences.some(({ terms }) => terms[0]?.concept === 'shareCount' && terms[2]?.concept === 'subscription')
  )
    return 'rights';
  const concepts = [...CAPITAL_ACTIONS.keys()];
  const concept =
    concepts.find((candidate) => namesAction(sentences, [candidate])) ??
    concepts.find((candidate) => mentionsAny(sentences, candidate));
  // Free shares for employees have no ratio, and shareholders get none of them.
  const isPlainIncrease =
    (concept === 'rights' && (isListing || mentionsAny(sentences, 'waivedRights'))) ||
    (concept === 'bonus' && !hasRatio && mentionsAny(sentences, 'employees'));
  return isPlainIncrease ? 'increase' : concept && CAPITAL_ACTIONS.get(concept);
}

/** A split pays nothing out: its "distribution date" is the first session at the new par value. */
function findDates(text: AnnotatedText, action: CapitalAction | undefined): ScheduledDate[] {
  const isSplit = action === 'split' || action === 'reverse_split';
  return findScheduledDates(text, 'capital').map((date) =>
    isSplit && date.role === 'paymentDate' ? { ...date, role: 'exDate' } : date,
  );
}

/** A subscriber pays the par value and any premium. Fees are no part of the price. */
function findPrice(
  figures: Figures,
  action: CapitalAction,
): Pick<CapitalFacts, 'pricePerShare' | 'currency'> {
  const [stated, ...others] = listFigures(figures, 'pricePerShare');
  if (stated) {
    const netPrice = roundFigure((getNumber(stated) ?? 0) - (getNumber(findFigure(figures, 'fee')) ?? 0));
    const price = stated.sentence.terms.find(({ value }) => value === netPrice) ?? stated;
    return others.every(({ value }) => value === stated.value)
      ? { pricePerShare: getNumber(price), currency: stated.currency }
      : {};
  }
  const premium = getNumber(findFigure(figures, 'premium'));
  // The total of "EGP 7 (par value EGP 2 + premium EGP 5)" stands next to "par value" too.
  const [first, second] = listFigures(figures, 'parValue');
  const isTotal = first?.value === roundFigure(Number(second?.value) + Number(premium));
  const parValue = isTotal ? second : first;
  if (!parValue) return {};
  const isAtPar =
    (action === 'rights' || mentionsAny([parValue.sentence], 'subscription')) &&
    !mentionsAny([parValue.sentence], 'premium', 'fairValue');
  if (!premium && !isAtPar) return {};
  return {
    pricePerShare: roundFigure((getNumber(parValue) ?? 0) + (premium ?? 0)),
    currency: parValue.currency,
  };
}

/** Returns the stated ratio, and then each one that other figures of the text imply. */
function listRatios(
  action: CapitalAction | undefined,
  getValue: (role: Figures[number]['role']) => number | undefined,
  sentences: AnnotatedSentence[],
): number[] {
  const divide = (numerator = NaN, denominator = NaN): number => numerator / denominator;
  const countRatio = divide(getValue('newShareCount'), getValue('oldShareCount'));
  const parRatio = roundFigure(divide(getValue('oldParValue'), getValue('newParValue')));
  const stated = getValue('shareRatio') ?? NaN;
  switch (action) {
    case 'bonus':
    case 'rights':
      return [stated, roundFigure(divide(getValue('sharePercent'), 100)), roundFigure(countRatio - 1)].filter(
        isPositive,
      );
    // "1-for-10" may be a reverse split or a split written backwards, but 1:10 and 10:1 are the same split.
    case 'split':
      return [stated, findSplitCount(sentences), countRatio, parRatio].filter((ratio) =>
        isPositive(ratio - 1),
      );
    case 'reverse_split':
      return [stated, countRatio, parRatio].filter((ratio) => ratio > 0 && ratio < 1);
    default:
      return [];
  }
}

/** The capital moves in the direction of the action, and by the amount that the text gives for the change. */
function isPossibleChange(
  { action, oldCapital, newCapital }: CapitalFacts,
  change: number | undefined,
): boolean {
  if (!oldCapital || !newCapital) return true;
  const difference = action === 'decrease' ? oldCapital - newCapital : newCapital - oldCapital;
  return difference > 0 && (!change || isSameFigure(difference, change));
}

/** Treasury shares get no new ones, so the ratio can be somewhat above the growth of the capital. */
function exceedsIncrease({
  action,
  shareRatio = 0,
  oldCapital = 0,
  newCapital = Infinity,
}: CapitalFacts): boolean {
  return (
    (action === 'bonus' || action === 'rights') &&
    shareRatio > (newCapital / oldCapital - 1) * MAX_RATIO_EXCESS
  );
}

function isPositive(value: number): boolean {
  return Number.isFinite(value) && value > 0;
}

const findSplitFigures = createFigureFinder({ count: ['split ~4 to [NUMBER] share'] });

function findSplitCount(sentences: AnnotatedSentence[]): number {
  const splitSentences = sentences.filter((sentence) => mentionsAny([sentence], 'split'));
  const [, before, after] = splitSentences.map(({ text }) => RATIO_TO_ONE.exec(text)).find(Boolean) ?? [];
  const count = getNumber(findSplitFigures(splitSentences)[0]) ?? Number(before ?? after);
  return count <= 1000 ? count : NaN;
}
