import { formatAmount, formatMoney, formatNumber, formatPercent } from '@egx/rules/format';
import type { Localized } from '@egx/rules/language';
import { compareProfit } from '@egx/rules/results';
import { compact } from 'es-toolkit';
import { findAmounts } from '../text/amounts';
import { parseYear } from '../text/dates';
import { countSignificantDigits, findNumbers } from '../text/numbers';
import { findPercentages } from '../text/percentages';
import { getTokens, type MessageTerm } from './annotate';
import { findTerm, type Claim } from './claims';
import { localize, type Difference } from './difference';
import type { Evidence } from './evidence';

/** How far a rounded figure may be from the filed one. */
const MAX_ROUNDING_ERRORS = { PRICE: 0.02, AMOUNT: 0.05, PERCENT: 0.05, RATIO: 0.05 };
/** The same, after "about" or "more than". */
const MAX_APPROXIMATION_ERROR = 0.1;
const MAX_ISSUE_FEE_RATIO = 0.05;

type Unit = keyof typeof MAX_ROUNDING_ERRORS;

interface Figure {
  unit: Unit;
  value: number;
  currency?: string;
}

export function isFigure(term: MessageTerm): boolean {
  return term.concept === 'NUMBER'
    ? !parseYear(getTokens(term).join(''))
    : term.concept in MAX_ROUNDING_ERRORS;
}

export function compareFigures(claim: Claim, evidence: Evidence): Difference[] {
  return claim.terms.filter(isFigure).flatMap((term): Difference[] => {
    const previousTerm = claim.terms[claim.terms.indexOf(term) - 1];
    const units = term.concept === 'NUMBER' ? inferUnits(evidence) : [term.concept as Unit];
    const facts = units.flatMap((unit) =>
      compact(listFacts(unit, claim, term, evidence)).map((value) => ({
        unit,
        value: Math.abs(value),
        currency: evidence.terms.currency,
      })),
    );
    // The text of a filed matter also has figures of other measures, such as the prior year's profit.
    const hasTypedTerms =
      evidence.standing === 'official' && ['results', 'dividend', 'capital'].includes(evidence.topic);
    const figures = facts.length > 0 || hasTypedTerms ? facts : listTextFigures(term, evidence);
    if (figures.some((figure) => matchesFigure(term, previousTerm, figure))) return [];

    const [fact] = facts;
    const { concept, value, currency = fact?.currency } = term;
    const claimed =
      concept !== 'NUMBER' && typeof value === 'number'
        ? formatFigure({ unit: concept as Unit, value, currency })
        : undefined;
    return [
      {
        kind: 'figure',
        term,
        claimed,
        published: fact && !mayIncludeFee(term, evidence) ? formatFigure(fact) : undefined,
      },
    ];
  });
}

/** The exchange quotes a subscription price with the issue fee, and the terms hold it without. */
function mayIncludeFee({ value }: MessageTerm, { terms: { action, pricePerShare } }: Evidence): boolean {
  const feeRatio = Number(value) / Number(pricePerShare) - 1;
  return action === 'rights' && feeRatio > 0 && feeRatio <= MAX_ISSUE_FEE_RATIO;
}

/** Returns what a number without a unit can mean. */
function inferUnits({ topic, terms }: Evidence): Unit[] {
  if (topic === 'results') return ['AMOUNT'];
  return terms.pricePerShare || terms.perShare ? ['PRICE'] : ['RATIO', 'AMOUNT'];
}

/** Returns the facts that `term` can mean as a figure of `unit`, the most likely first. */
function listFacts(
  unit: Unit,
  claim: Claim,
  term: MessageTerm,
  { topic, terms }: Evidence,
): (number | undefined)[] {
  const earlierTerms = claim.terms.slice(0, claim.terms.indexOf(term));
  const cue = earlierTerms.at(-1)?.concept;
  const isFormerValue = cue === 'from' || cue === 'comparison';
  if (topic === 'results') {
    const isRevenue =
      findTerm({ terms: earlierTerms.toReversed() }, 'profit', 'loss', 'revenue')?.concept === 'revenue';
    if (isRevenue || (findTerm(claim, 'revenue') && !findTerm(claim, 'profit', 'loss')))
      return unit === 'AMOUNT' ? [terms.revenue, terms.sales] : [];
    if (unit === 'PERCENT') return [compareProfit(terms)?.percent, terms.statedChangePercent];
    if (unit !== 'AMOUNT') return [];
    const { netProfit, priorNetProfit } = terms;
    const isChange = (cue === 'up' || cue === 'down') && earlierTerms.at(-1)?.end === term.start;
    if (isChange) return [netProfit && priorNetProfit && netProfit - priorNetProfit];
    return [isFormerValue ? priorNetProfit : netProfit];
  }
  const { oldCapital, newCapital, shareRatio, instalments = [] } = terms;
  switch (unit) {
    case 'PRICE': {
      const namedInstalments = findTerm(claim, 'instalment', 'instalments') ? instalments : [];
      return [
        terms.perShare,
        terms.pricePerShare,
        terms.amount,
        ...namedInstalments.map(({ perShare }) => perShare),
      ];
    }
    case 'AMOUNT': {
      const capitalChange = cue !== 'to' && oldCapital && newCapital ? newCapital - oldCapital : undefined;
      return isFormerValue
        ? [oldCapital]
        : [newCapital, capitalChange, terms.value, terms.totalAmount, terms.amount];
    }
    case 'PERCENT':
      return [terms.stakePercent, terms.resultingStakePercent, shareRatio && shareRatio * 100];
    case 'RATIO':
      return [shareRatio, terms.action === 'reverse_split' && shareRatio ? 1 / shareRatio : undefined];
  }
}

function listTextFigures({ concept }: MessageTerm, { text }: Evidence): Figure[] {
  return text.listSentences().flatMap((sentence): Figure[] => {
    if (concept === 'PERCENT')
      return findPercentages(sentence).map(({ value }) => ({ unit: concept, value }));
    if (concept === 'NUMBER') return findNumbers(sentence).map(({ value }) => ({ unit: 'PRICE', value }));
    return concept === 'PRICE' || concept === 'AMOUNT'
      ? findAmounts(sentence).map((amount) => ({ ...amount, unit: concept }))
      : [];
  });
}

/** True when `term` is `figure` rounded or truncated to the digits that the message gives. */
function matchesFigure(term: MessageTerm, previousTerm: MessageTerm | undefined, figure: Figure): boolean {
  const { value, currency, isApproximate } = term;
  if (typeof value !== 'number' || (currency && currency !== (figure.currency ?? 'EGP'))) return false;
  const error = figure.value - value;
  const relativeError = Math.abs(error) / figure.value;
  if (previousTerm?.concept === 'above') return error >= 0 && relativeError <= MAX_APPROXIMATION_ERROR;
  if (previousTerm?.concept === 'below') return error < 0 && relativeError <= MAX_APPROXIMATION_ERROR;
  if (isApproximate) return relativeError <= MAX_APPROXIMATION_ERROR;
  const lastDigitValue = 10 ** (Math.floor(Math.log10(value)) - countSignificantDigits(value) + 1);
  const errorInLastDigits = Number((error / lastDigitValue).toFixed(6));
  return (
    errorInLastDigits >= -0.5 && errorInLastDigits < 1 && relativeError <= MAX_ROUNDING_ERRORS[figure.unit]
  );
}

function formatFigure({ unit, value, currency = 'EGP' }: Figure): Localized {
  switch (unit) {
    case 'PRICE':
      return localize((language) => formatMoney(value, currency, language, 'nominative'));
    case 'AMOUNT':
      return localize((language) => formatAmount(value, currency, language, 'nominative'));
    case 'PERCENT':
      return localize(() => formatPercent(value));
    case 'RATIO':
      return { ar: `${formatNumber(value, 3)} لكل سهم`, en: `${formatNumber(value, 3)} for each share` };
  }
}
